import { screen } from '@testing-library/react-native';

import { createFakeDevice } from '../../../dev/createFakeDevice';
import { FRESH_INSTALL } from '../../../dev/deviceSetup';
import { renderApp, renderAppOnDevice, simulateEvent } from '../../../test/renderApp';

function openLink({ device }, url: string) {
  return simulateEvent(() => device.operatingSystem.receiveUrl(url));
}

it('opens Workout from the link that launched the app', async () => {
  const device = await createFakeDevice({});
  device.operatingSystem.receiveUrl('lumova://workout');

  await renderAppOnDevice(device);

  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

it('opens Spend and spends nothing', async () => {
  const app = await renderApp({ balanceMinutes: 30 });

  await openLink(app, 'lumova://spend?minutes=30');

  expect(screen.getByRole('button', { name: /^Open for/ })).toBeOnTheScreen();
  expect(app.getData().wallet).toMatchObject({ balanceMinutes: 30, unlockState: 'locked' });
});

it("leads from the Live Activity's link to Relock now", async () => {
  const app = await renderApp({ balanceMinutes: 30 });
  await simulateEvent(() => app.store.actions.spendMinutes(15));
  await openLink(app, 'lumova://spend');

  await openLink(app, 'lumova://home');

  expect(screen.getByRole('button', { name: 'Relock now' })).toBeOnTheScreen();
});

it('does not skip onboarding', async () => {
  const app = await renderApp(FRESH_INSTALL);

  await openLink(app, 'lumova://daily-reset');

  expect(screen.getByLabelText('Page 1 of 4')).toBeOnTheScreen();
});
