import { useDerivedValue, useReducedMotion, withTiming } from 'react-native-reanimated';

import { FADE_TIMING } from '../../theme/motion';
import { APPEARANCES, getLightSurfaceY } from './drawing/appearance';
import { CreatureFigure } from './drawing/CreatureFigure';
import { getCreaturePose, IDLE_PERIOD_MS } from './motion/creaturePose';
import { useLoopPhase } from './motion/useLoopPhase';
import { useReaction } from './motion/useReaction';
import { AnimatedCanvas } from './rendering/AnimatedCanvas';
import type { StaticCreatureProps } from './StaticCreature';

const LIGHT_FILL_DURATION_MS = 500;
const DOZE_TRANSITION_MS = 600;

interface AnimatedCreatureProps extends StaticCreatureProps {
  reactionCount: number;
}

export function AnimatedCreature({
  form,
  size,
  progress,
  expression,
  reactionCount,
}: AnimatedCreatureProps) {
  const appearance = APPEARANCES[form];
  const canMove = !useReducedMotion();
  const idlePhase = useLoopPhase(IDLE_PERIOD_MS, canMove);
  const { hopPhase, happiness: reactionHappiness } = useReaction(reactionCount, canMove);
  const expressionHappiness = useDerivedValue<number>(() =>
    withTiming(expression === 'happy' ? 1 : 0, FADE_TIMING),
  );
  const drowsiness = useDerivedValue<number>(() =>
    withTiming(expression === 'dozing' ? 1 : 0, { duration: DOZE_TRANSITION_MS }),
  );
  const pose = useDerivedValue(() =>
    getCreaturePose(appearance, {
      idlePhase: idlePhase.get(),
      hopPhase: hopPhase.get(),
      happiness: Math.max(expressionHappiness.get(), reactionHappiness.get()),
      drowsiness: drowsiness.get(),
    }),
  );

  const targetSurfaceY = getLightSurfaceY(appearance, progress);
  const lightSurfaceY = useDerivedValue(() =>
    withTiming(targetSurfaceY, { duration: LIGHT_FILL_DURATION_MS }),
  );

  return (
    <AnimatedCanvas size={size} pose={pose} lightSurfaceY={lightSurfaceY}>
      <CreatureFigure appearance={appearance} />
    </AnimatedCanvas>
  );
}
