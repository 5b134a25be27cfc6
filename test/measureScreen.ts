import { screen } from '@testing-library/react-native';

import { FRESH_INSTALL, type DeviceSetup } from '../dev/deviceSetup';

export const MAX_NODE_COUNT = 500;

/** A setup for `visitEveryScreen` in which the creature evolves to its most detailed form. */
export const FINAL_FORM_SETUP: Partial<DeviceSetup> = {
  ...FRESH_INSTALL,
  storedData: 'sample',
  isOnboarded: false,
  hasAcceptedWorkoutDisclaimer: false,
  lockedItemIds: [],
  light: 4_960,
};

/** Returns the name of the top route, and the number of native views and SVG elements in it. */
export function measureTopScreen() {
  const topScreen = screen.root
    .findAll((node) => node.props.route?.name !== undefined, { deep: false })
    .at(-1);
  return {
    routeName: topScreen.props.route.name,
    nodeCount: topScreen.findAll((node) => typeof node.type === 'string').length,
  };
}
