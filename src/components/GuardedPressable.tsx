import { useId, type Ref } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type View,
} from 'react-native';

import { sizes } from '../theme/layout';
import { DOUBLE_TAP_INTERVAL_MS } from '../theme/tapTiming';

interface GuardedPressableProps extends Omit<PressableProps, 'onPress'> {
  onPress: () => void;
  ref?: Ref<View>;
}

interface Tap {
  controlId: string;
  /** The time of the touch itself, which a slow render does not delay. */
  timeMs: number;
  x: number;
  y: number;
}

/** Shared by all controls, because the two taps of a double tap can reach different screens. */
let previousTap: Tap | null = null;

function isDoubleTap(first: Tap, second: Tap): boolean {
  const distance = Math.hypot(second.x - first.x, second.y - first.y);
  return second.timeMs - first.timeMs < DOUBLE_TAP_INTERVAL_MS && distance < sizes.touchTarget;
}

/** Records the tap, and returns whether it only reached a control that the previous tap revealed. */
function isStrayTap(controlId: string, { timeStamp, nativeEvent }: GestureResponderEvent): boolean {
  const tap = { controlId, timeMs: timeStamp, x: nativeEvent.pageX, y: nativeEvent.pageY };
  if (previousTap && previousTap.controlId !== controlId && isDoubleTap(previousTap, tap)) {
    previousTap.timeMs = tap.timeMs;
    return true;
  }
  previousTap = tap;
  return false;
}

/**
 * The base of every control. It ignores the second tap of a double tap when another control has
 * taken the first one's position. Repeated taps on one control, and quick taps elsewhere, all count.
 */
export function GuardedPressable({ onPress, ...pressableProps }: GuardedPressableProps) {
  // A control whose label changes, such as Pause to Resume, is a different control.
  const controlId = `${useId()}/${pressableProps['aria-label']}`;

  function handlePress(event?: GestureResponderEvent): void {
    if (!event || !isStrayTap(controlId, event)) onPress();
  }

  // eslint-disable-next-line no-restricted-syntax
  return <Pressable {...pressableProps} onPress={handlePress} />;
}
