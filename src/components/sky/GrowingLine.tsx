import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { skyColors } from '../../theme/skyColors';
import type { LineLayout } from './figureLayout';
import { getIntervalFraction } from './lightingTimeline';

interface GrowingLineProps {
  line: LineLayout;
  width: number;
  startMs: number;
  durationMs: number;
  elapsedMs: DerivedValue<number>;
}

/** A line that grows from a lit star to a new one. It is a view, so no SVG is redrawn. */
export function GrowingLine({ line, width, startMs, durationMs, elapsedMs }: GrowingLineProps) {
  const { start, end } = line;
  const length = Math.hypot(end.x - start.x, end.y - start.y);
  const rotate = `${Math.atan2(end.y - start.y, end.x - start.x).toFixed(4)}rad`;
  const animatedStyle = useAnimatedStyle(() => {
    const fraction = getIntervalFraction(elapsedMs.get(), startMs, durationMs);
    return {
      opacity: fraction > 0 ? 1 : 0,
      transform: [{ rotate }, { translateX: (length * (fraction - 1)) / 2 }, { scaleX: fraction }],
    };
  });
  const lineStyle = {
    position: 'absolute',
    left: (start.x + end.x - length) / 2,
    top: (start.y + end.y - width) / 2,
    width: length,
    height: width,
    backgroundColor: skyColors.litLine,
  } as const;
  return <Animated.View style={[lineStyle, animatedStyle]} />;
}
