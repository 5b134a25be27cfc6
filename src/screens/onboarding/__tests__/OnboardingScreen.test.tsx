import { screen } from '@testing-library/react-native';

import { FRESH_INSTALL, type DeviceSetup } from '../../../../dev/deviceSetup';
import { pickItems } from '../../../../test/lockSteps';
import {
  pressButton,
  renderApp,
  renderAppOnDevice,
  simulateEvent,
} from '../../../../test/renderApp';
import type { AuthorizationResult } from '../../../services/screenTime';

const HOME_EMPTY_NOTE = 'Nothing is locked yet. Start with one app.';
const APP_PICKER_TITLE = 'What takes your time?';
const NOTIFICATIONS_TITLE = 'A few useful notifications';

async function openScreenTimePage(setup: Partial<DeviceSetup> = {}) {
  const app = await renderApp({ ...FRESH_INSTALL, ...setup });
  await pressButton('Continue');
  await pressButton('I understand');
  return app;
}

async function openNotificationsPage() {
  const app = await openScreenTimePage();
  await pressButton('Continue');
  return app;
}

it('starts a fresh install on the first of four pages', async () => {
  await renderApp(FRESH_INSTALL);

  expect(screen.getByRole('heading', { name: 'Move first. Scroll later.' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Page 1 of 4')).toBeOnTheScreen();
});

it('ends on Home with the chosen app locked', async () => {
  const { device } = await openNotificationsPage();
  await pressButton('Continue');

  await pickItems(device, ['chirp']);

  expect(screen.getByLabelText('Your minutes: 0 min')).toBeOnTheScreen();
  expect(device.screenTime.isShielded('chirp')).toBe(true);
});

describe('health disclaimer', () => {
  it('restarts onboarding at the next launch until it is accepted', async () => {
    const { device } = await renderApp(FRESH_INSTALL);
    await pressButton('Continue');
    screen.unmount();

    await renderAppOnDevice(device);

    expect(screen.getByLabelText('Page 1 of 4')).toBeOnTheScreen();
  });

  it('launches on Home once it is accepted', async () => {
    const { device } = await openScreenTimePage();
    screen.unmount();

    await renderAppOnDevice(device);

    expect(screen.getByText(HOME_EMPTY_NOTE)).toBeOnTheScreen();
  });
});

describe('Screen Time permission', () => {
  it('is explained before it is requested', async () => {
    const { device } = await openScreenTimePage();

    expect(screen.getByText(/needs this access to lock apps/)).toBeOnTheScreen();
    expect(await device.screenTime.getAuthorizationStatus()).toBe('notDetermined');
  });

  it('has no way to skip the prompt', async () => {
    await openScreenTimePage();

    expect(screen.queryByRole('button', { name: 'Not now' })).toBeNull();
  });

  it.each([
    ['declined', /was not allowed/],
    ['noPasscode', /has no passcode/],
    ['invalidAccount', /needs an iCloud account/],
    ['restricted', /restriction or another app/],
    ['offline', /needs the internet/],
    ['unavailable', /is not responding/],
  ] as const)('explains the refusal "%s"', async (authorizationRefusal, expectedReason) => {
    await openScreenTimePage({ authorizationRefusal });

    await pressButton('Continue');

    expect(screen.getByRole('alert', { name: expectedReason })).toBeOnTheScreen();
    expect(screen.getByText(/needs this access to lock apps/)).toBeOnTheScreen();
  });

  it('continues when a retry is approved', async () => {
    const { device } = await openScreenTimePage({ authorizationRefusal: 'declined' });
    await pressButton('Continue');
    device.screenTime.store.setState({ authorizationRefusal: null });

    await pressButton('Retry');

    expect(screen.getByText(NOTIFICATIONS_TITLE)).toBeOnTheScreen();
  });

  it('opens Home on "Not now" after a refusal', async () => {
    await openScreenTimePage({ authorizationRefusal: 'declined' });
    await pressButton('Continue');

    await pressButton('Not now');

    expect(screen.getByText(HOME_EMPTY_NOTE)).toBeOnTheScreen();
  });
});

describe('an unanswered Screen Time request', () => {
  async function startUnansweredRequest() {
    const { device } = await openScreenTimePage();
    let resolveRequest: (result: AuthorizationResult) => void;
    const request = new Promise<AuthorizationResult>((resolve) => (resolveRequest = resolve));
    jest.spyOn(device.screenTime, 'requestAuthorization').mockReturnValueOnce(request);
    await pressButton('Continue');
    return {
      device,
      approveRequest: () => resolveRequest({ status: 'approved' }),
    };
  }

  it('leaves Retry usable', async () => {
    await startUnansweredRequest();

    await pressButton('Retry');

    expect(screen.getByText(NOTIFICATIONS_TITLE)).toBeOnTheScreen();
  });

  it('offers "Not now" when the retry is unanswered too', async () => {
    const { device } = await startUnansweredRequest();
    jest.mocked(device.screenTime.requestAuthorization).mockReturnValueOnce(new Promise(() => {}));
    await pressButton('Retry');

    await pressButton('Not now');

    expect(screen.getByText(HOME_EMPTY_NOTE)).toBeOnTheScreen();
  });

  it('continues when the approval arrives late', async () => {
    const { approveRequest } = await startUnansweredRequest();

    await simulateEvent(approveRequest);

    expect(screen.getByText(NOTIFICATIONS_TITLE)).toBeOnTheScreen();
  });
});

describe('notification permission', () => {
  it.each(['granted', 'denied'] as const)(
    'opens App Picker once it is %s',
    async (promptAnswer) => {
      const { device } = await openNotificationsPage();
      device.notifications.permission.setState({ promptAnswer });

      await pressButton('Continue');

      expect(await device.notifications.getPermission()).toBe(promptAnswer);
      expect(screen.getByText(APP_PICKER_TITLE)).toBeOnTheScreen();
    },
  );

  it('has no way to skip the prompt', async () => {
    await openNotificationsPage();

    expect(screen.queryByRole('button', { name: 'Not now' })).toBeNull();
  });
});
