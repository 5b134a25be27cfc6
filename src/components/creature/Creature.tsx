import type { CreatureForm } from '../../domain/records';
import { AnimatedCreature } from './AnimatedCreature';
import { CreatureFrame, type CreatureImageProps } from './CreatureFrame';
import { DEFAULT_PROGRESS } from './drawing/appearance';
import type { CreatureExpression } from './motion/facePose';
import { StaticCreature } from './StaticCreature';

interface CreatureProps extends CreatureImageProps {
  form: CreatureForm;
  /** Level of the light fill, 0 to 1. A change is animated. */
  progress?: number;
  expression?: CreatureExpression;
  /** Each increase plays the happy face, a hop and a pulse of the aura. */
  reactionCount?: number;
  /** When false, the creature is a single static SVG that ignores `reactionCount`. */
  isAnimated?: boolean;
}

export function Creature({
  form,
  size,
  progress = DEFAULT_PROGRESS,
  expression = 'calm',
  reactionCount = 0,
  isAnimated = true,
  label,
}: CreatureProps) {
  const drawingProps = { form, size, progress, expression };
  return (
    <CreatureFrame size={size} label={label}>
      {isAnimated ? (
        <AnimatedCreature {...drawingProps} reactionCount={reactionCount} />
      ) : (
        <StaticCreature {...drawingProps} />
      )}
    </CreatureFrame>
  );
}
