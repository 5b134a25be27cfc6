import { memo } from 'react';

import { useRenderer } from '../rendering/RendererContext';
import type { PartProps } from './appearance';
import { Aura } from './Aura';
import { Egg } from './Egg';
import { Hatchling } from './Hatchling';
import { Sparkles } from './Sparkles';
import { StandingBody } from './StandingBody';

const BODY_BY_STAGE = { egg: Egg, hatchling: Hatchling, standing: StandingBody };

/** The complete drawing of a form. It is memoized, so that a rep renders none of its parts. */
export const CreatureFigure = memo(function CreatureFigure({ appearance }: PartProps) {
  const { Joint } = useRenderer();
  const Body = BODY_BY_STAGE[appearance.stage];
  return (
    <>
      <Aura appearance={appearance} />
      <Joint name="figure" pivot={[160, 266]}>
        <Body appearance={appearance} />
      </Joint>
      <Sparkles appearance={appearance} />
    </>
  );
});
