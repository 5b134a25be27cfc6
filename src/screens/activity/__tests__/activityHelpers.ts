import { fireEvent, screen } from '@testing-library/react-native';

import type { DeviceSetup } from '../../../../dev/deviceSetup';
import { pressButton, renderApp, simulateEvent } from '../../../../test/renderApp';

/** Launches the app and opens Activity. */
export async function renderActivity(setup: Partial<DeviceSetup> = {}) {
  const app = await renderApp(setup);
  await pressButton('Activity');
  return app;
}

/** Returns the VoiceOver label of each rendered ledger row, with plain spaces. */
export function getRowLabels(): string[] {
  return screen
    .queryAllByLabelText(/ min, \d+:\d\d/)
    .map((row) => row.props['aria-label'].replace(/\s/g, ' '));
}

export async function scrollToListEnd() {
  await simulateEvent(() => fireEvent(screen.getByText('Forms'), 'endReached'));
}
