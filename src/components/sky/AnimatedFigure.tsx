import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { ConstellationId } from '../../domain/sky/constellations';
import { useLoopPhase } from '../creature/motion/useLoopPhase';
import { FigureGlow } from './FigureGlow';
import { createFigureLayout, type Size } from './figureLayout';
import { FigureOutline } from './FigureOutline';
import { GrowingLine } from './GrowingLine';
import { createLightingTimeline } from './lightingTimeline';
import { LitStar } from './LitStar';
import { StarFlare } from './StarFlare';
import { StarRipple } from './StarRipple';
import { useElapsedTime } from './useElapsedTime';

interface AnimatedFigureProps extends Size {
  id: ConstellationId;
  litStarCount: number;
  /** How many of the lit stars light on mount. Change the `key` to play again. */
  newStarCount: number;
  isTwinkling: boolean;
}

const TWINKLE_PERIOD_MS = 24_000;

/** A constellation whose new stars light one by one. When it is finished, it ends in a glow. */
export const AnimatedFigure = memo(function AnimatedFigure({
  id,
  litStarCount,
  newStarCount,
  isTwinkling,
  ...frame
}: AnimatedFigureProps) {
  const layout = createFigureLayout(id, frame);
  const firstNewIndex = Math.max(0, litStarCount - newStarCount);
  const { stepMs, getIgnitionMs, finaleMs, durationMs } = createLightingTimeline(
    firstNewIndex,
    litStarCount,
  );
  const elapsedMs = useElapsedTime(durationMs);
  const canMove = !useReducedMotion();
  const twinklePhase = useLoopPhase(TWINKLE_PERIOD_MS, isTwinkling && canMove);

  const isFinished = litStarCount === layout.stars.length;
  const litStars = layout.stars
    .slice(0, litStarCount)
    .map((star, index) => ({ star, ignitionMs: getIgnitionMs(index), elapsedMs }));
  const newStars = litStars.slice(firstNewIndex);
  const newestStar = newStars.at(-1);
  const newLines = layout.lines.filter(
    ({ endIndex }) => endIndex >= firstNewIndex && endIndex < litStarCount,
  );

  return (
    <View aria-hidden style={[styles.figure, frame]}>
      {isFinished && <FigureGlow {...frame} finaleMs={finaleMs} elapsedMs={elapsedMs} />}
      <View>
        <FigureOutline layout={layout} litStarCount={firstNewIndex} />
      </View>
      {newLines.map((line, index) => (
        <GrowingLine
          key={index}
          line={line}
          width={layout.lineWidth}
          startMs={getIgnitionMs(line.endIndex) - stepMs}
          durationMs={stepMs}
          elapsedMs={elapsedMs}
        />
      ))}
      {litStars.map((starProps, index) => (
        <LitStar
          key={index}
          {...starProps}
          twinklePhase={twinklePhase}
          twinkleCycleCount={5 + ((index * 3) % 7)}
        />
      ))}
      {newStars.map((starProps, index) => (
        <StarFlare key={index} {...starProps} finaleMs={isFinished ? finaleMs : null} />
      ))}
      {newestStar && <StarRipple {...newestStar} />}
    </View>
  );
});

const styles = StyleSheet.create({
  figure: { pointerEvents: 'none' },
});
