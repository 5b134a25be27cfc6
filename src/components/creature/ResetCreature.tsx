import { memo, useState } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import type { ResetMove, Stance } from '../../domain/dailyReset/resetMoves';
import type { CreatureForm } from '../../domain/records';
import { CreatureFrame, type CreatureImageProps } from './CreatureFrame';
import { APPEARANCES, DEFAULT_PROGRESS, getLightSurfaceY } from './drawing/appearance';
import { useLoopPhase } from './motion/useLoopPhase';
import { AnimatedCanvas } from './rendering/AnimatedCanvas';
import { MOVE_ANIMATIONS } from './reset/moves';
import { ResetFigure, type ResetFigureProps } from './reset/ResetFigure';
import { getResetPose } from './reset/resetPose';
import { StaticMove } from './StaticMove';

interface MoveProps extends ResetFigureProps {
  size: number;
  isPlaying: boolean;
}

function AnimatedMove({ appearance, animation, stance, size, isPlaying }: MoveProps) {
  const { periodMs, getFrame } = animation;
  const phase = useLoopPhase(periodMs, isPlaying);
  const pose = useDerivedValue(() => getResetPose(appearance, getFrame(phase.get())));
  const surfaceY = getLightSurfaceY(appearance, DEFAULT_PROGRESS);
  const lightSurfaceY = useDerivedValue(() => surfaceY);
  return (
    <AnimatedCanvas size={size} pose={pose} lightSurfaceY={lightSurfaceY}>
      <ResetFigure appearance={appearance} animation={animation} stance={stance} />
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
  stance: Stance;
  /** When false from the start, the creature is one static SVG of the move's key pose. */
  isPlaying: boolean;
}

/** Demonstrates a Daily Reset move. It is an instruction, so it also plays under Reduce Motion. */
export function ResetCreature({ form, move, stance, size, isPlaying, label }: ResetCreatureProps) {
  return (
    <CreatureFrame size={size} label={label}>
      <Move
        key={`${move}.${stance}`}
        appearance={APPEARANCES[form]}
        animation={MOVE_ANIMATIONS[move][stance]}
        stance={stance}
        size={size}
        isPlaying={isPlaying}
      />
    </CreatureFrame>
  );
}
