import { memo } from 'react';

import type { CreatureForm } from '../../domain/records';
import { APPEARANCES, getLightSurfaceY } from './drawing/appearance';
import { CreatureFigure } from './drawing/CreatureFigure';
import { getFacePose, type CreatureExpression } from './motion/facePose';
import { StaticCanvas } from './rendering/StaticCanvas';

export interface StaticCreatureProps {
  form: CreatureForm;
  size: number;
  progress: number;
  expression: CreatureExpression;
}

export const StaticCreature = memo(function StaticCreature({
  form,
  size,
  progress,
  expression,
}: StaticCreatureProps) {
  const appearance = APPEARANCES[form];
  return (
    <StaticCanvas
      size={size}
      pose={getFacePose(
        appearance,
        expression === 'happy' ? 1 : 0,
        expression === 'dozing' ? 1 : 0,
      )}
      lightSurfaceY={getLightSurfaceY(appearance, progress)}
    >
      <CreatureFigure appearance={appearance} />
    </StaticCanvas>
  );
});
