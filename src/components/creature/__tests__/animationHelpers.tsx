import { act, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { getAnimatedStyle } from 'react-native-reanimated';

import { ScreenVisibilityContext } from '../../../hooks/useIsScreenVisible';
import type { JointName } from '../rendering/figurePose';

export function advanceTime(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

export function withVisibility(isVisible: boolean, element: ReactElement) {
  return <ScreenVisibilityContext value={isVisible}>{element}</ScreenVisibilityContext>;
}

/** Returns the current style of the animated view of the joint `name`. */
export function getJointStyle(name: JointName) {
  const [joint] = screen.UNSAFE_getAllByProps({ name });
  const [view] = joint.findAll((node) => typeof node.type === 'string');
  return getAnimatedStyle(view);
}

export function countSvgViews() {
  return screen.root.findAll((node) => node.type === 'RNSVGSvgView').length;
}
