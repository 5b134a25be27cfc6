// The page that renderAssets.ts captures. Each element with `data-file-name` becomes one PNG.
import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

import { DEFAULT_PROGRESS } from '../../src/components/creature/drawing/appearance';
import { StaticCreature } from '../../src/components/creature/StaticCreature';
import { AppIcon } from './AppIcon';

const FORMS = [1, 2, 3, 4, 5, 6, 7] as const;
const ICON_SIZE_PX = 1024;
const SPLASH_SIZE_PX = 900;
const SHIELD_SIZE_PX = 300;

interface AssetProps {
  fileName: string;
  children: ReactNode;
}

function Asset({ fileName, children }: AssetProps) {
  return (
    <div data-file-name={fileName} style={{ display: 'flex', width: 'fit-content' }}>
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
  </>,
);
