import { memo, useState } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import type { ResetMove } from '../../domain/dailyReset/resetMoves';
import type { CreatureForm } from '../../domain/records';
import { CreatureFrame, type CreatureImageProps } from './CreatureFrame';
import {
  APPEARANCES,
  DEFAULT_PROGRESS,
  getLightSurfaceY,
  type PartProps,
} from './drawing/appearance';
import { useLoopPhase } from './motion/useLoopPhase';
import { AnimatedCanvas } from './rendering/AnimatedCanvas';
import { StaticCanvas } from './rendering/StaticCanvas';
import type { MoveAnimation } from './reset/moveAnimation';
import { MOVE_ANIMATIONS } from './reset/moves';
import { ResetFigure } from './reset/ResetFigure';
import { getResetPose } from './reset/resetPose';

interface MoveProps extends PartProps {
  animation: MoveAnimation;
  size: number;
  isPlaying: boolean;
}

function StaticMove({ appearance, animation, size }: MoveProps) {
  return (
    <StaticCanvas
      size={size}
      pose={getResetPose(appearance, animation.getFrame(animation.thumbnailPhase))}
      lightSurfaceY={getLightSurfaceY(appearance, DEFAULT_PROGRESS)}
    >
      <ResetFigure appearance={appearance} animation={animation} />
    </StaticCanvas>
  );
}

function AnimatedMove({ appearance, animation, size, isPlaying }: MoveProps) {
  const { periodMs, getFrame } = animation;
  const phase = useLoopPhase(periodMs, isPlaying);
  const pose = useDerivedValue(() => getResetPose(appearance, getFrame(phase.get())));
  const surfaceY = getLightSurfaceY(appearance, DEFAULT_PROGRESS);
  const lightSurfaceY = useDerivedValue(() => surfaceY);
  return (
    <AnimatedCanvas size={size} pose={pose} lightSurfaceY={lightSurfaceY}>
      <ResetFigure appearance={appearance} animation={animation} />
    </AnimatedCanvas>
  );
}

/** A move is static until it first plays. After that, a pause holds the current frame. */
const Move = memo(function Move(props: MoveProps) {
  const [hasPlayed, setHasPlayed] = useState(props.isPlaying);
  if (props.isPlaying && !hasPlayed) setHasPlayed(true);
  return hasPlayed ? <AnimatedMove {...props} /> : <StaticMove {...props} />;
});

interface ResetCreatureProps extends CreatureImageProps {
  form: CreatureForm;
  move: ResetMove;
  /** When false from the start, the creature is one static SVG of the move's key pose. */
  isPlaying: boolean;
}

/** Demonstrates a Daily Reset move. It is an instruction, so it also plays under Reduce Motion. */
export function ResetCreature({ form, move, size, isPlaying, label }: ResetCreatureProps) {
  return (
    <CreatureFrame size={size} label={label}>
      <Move
        key={move}
        appearance={APPEARANCES[form]}
        animation={MOVE_ANIMATIONS[move]}
        size={size}
        isPlaying={isPlaying}
      />
    </CreatureFrame>
  );
}
