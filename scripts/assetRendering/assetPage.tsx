// The page that renderAssets.ts captures. Each element with `data-file-name` becomes one image.
import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

import { APPEARANCES, DEFAULT_PROGRESS } from '../../src/components/creature/drawing/appearance';
import { MOVE_ANIMATIONS } from '../../src/components/creature/reset/moves';
import { StaticCreature } from '../../src/components/creature/StaticCreature';
import { StaticMove } from '../../src/components/creature/StaticMove';
import { RESET_MOVES, STANCES } from '../../src/domain/dailyReset/resetMoves';
import { AppIcon } from './AppIcon';

const FORMS = [1, 2, 3, 4, 5, 6, 7] as const;
const ICON_SIZE_PX = 1024;
const SPLASH_SIZE_PX = 900;
const SHIELD_SIZE_PX = 300;
const MOVE_SIZE_PX = 240;

interface AssetProps {
  fileName: string;
  children: ReactNode;
}

function Asset({ fileName, children }: AssetProps) {
  return (
    <div data-file-name={fileName} style={{ display: 'flex', width: 'max-content' }}>
      {children}
    </div>
  );
}

const creatureProps = { progress: DEFAULT_PROGRESS, expression: 'calm' } as const;

createRoot(document.body).render(
  <>
    <Asset fileName="icon.png">
      <AppIcon size={ICON_SIZE_PX} />
    </Asset>
    <Asset fileName="splash.png">
      <StaticCreature form={1} size={SPLASH_SIZE_PX} {...creatureProps} />
    </Asset>
    {FORMS.map((form) => (
      <Asset key={form} fileName={`shield/form-${form}.png`}>
        <StaticCreature form={form} size={SHIELD_SIZE_PX} {...creatureProps} />
      </Asset>
    ))}
    {STANCES.flatMap((stance) =>
      FORMS.map((form) => (
        <Asset key={`${stance}-${form}`} fileName={`reset/${stance}-${form}.webp`}>
          {RESET_MOVES.map((move) => (
            <StaticMove
              key={move}
              appearance={APPEARANCES[form]}
              animation={MOVE_ANIMATIONS[move][stance]}
              stance={stance}
              size={MOVE_SIZE_PX}
            />
          ))}
        </Asset>
      )),
    )}
  </>,
);
