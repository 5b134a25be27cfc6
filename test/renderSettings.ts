import { fireEvent, screen } from '@testing-library/react-native';

import type { DeviceSetup } from '../dev/deviceSetup';
import { pressButton, renderApp, simulateEvent } from './renderApp';

/** Launches the app and opens Settings. */
export async function renderSettings(setup: Partial<DeviceSetup> = {}) {
  const app = await renderApp(setup);
  await pressButton('Settings');
  return app;
}

export async function enterReminderTime(timeText: string) {
  fireEvent.changeText(screen.getByLabelText('Reminder time'), timeText);
  await simulateEvent(() => fireEvent(screen.getByLabelText('Reminder time'), 'blur'));
}
