import { launchStore, launchStoreOnDevice, submitPickerResult } from '../../../test/launchStore';
import { selectLockStatus } from '../selectors';

/** Starts a request that stays pending until the returned function is called with its result. */
function startPendingRequest({ actions, device }) {
  let resolveRequest;
  jest
    .spyOn(device.screenTime, 'requestAuthorization')
    .mockReturnValueOnce(new Promise((resolve) => (resolveRequest = resolve)));
  const request = actions.requestAuthorization();
  return (result) => {
    resolveRequest(result);
    return request;
  };
}

it('is not lost when a cold start reports notDetermined', async () => {
  const { store } = await launchStore();

  expect(selectLockStatus(store.getState())).toBe('locked');
});

it.each(['offline', 'unavailable', 'declined'])(
  'is not lost when a request alone fails as %s',
  async (reason) => {
    const app = await launchStore();
    const completeRequest = startPendingRequest(app);

    await completeRequest({ status: 'refused', reason });

    expect(selectLockStatus(app.store.getState())).toBe('locked');
  },
);

it('keeps the balance and the light when it is lost', async () => {
  const { actions, device, getData, store } = await launchStore({ balanceMinutes: 9, light: 30 });
  device.screenTime.revokeAuthorization();

  await actions.refreshApp();

  expect(selectLockStatus(store.getState())).toBe('revoked');
  expect(getData()).toMatchObject({ wallet: { balanceMinutes: 9 }, creature: { light: 30 } });
});

it('detects a loss while an earlier request is pending', async () => {
  const app = await launchStore();
  startPendingRequest(app);
  app.device.screenTime.revokeAuthorization();

  await app.actions.refreshApp();

  expect(selectLockStatus(app.store.getState())).toBe('revoked');
});

it('does not revoke a selection that was saved after the request started', async () => {
  const app = await launchStore();
  const completeRequest = startPendingRequest(app);
  await submitPickerResult(app, ['chirp']);

  await completeRequest({ status: 'approved' });

  expect(selectLockStatus(app.store.getState())).toBe('locked');
});

it('does not save a revoked over-limit choice after a purchase', async () => {
  const app = await launchStore();
  await submitPickerResult(app, ['glimpse', 'chirp']);
  app.device.screenTime.revokeAuthorization();
  await app.actions.refreshApp();

  await app.actions.buyPlan('monthly');

  expect(selectLockStatus(app.store.getState())).toBe('revoked');
});

it('refunds the rest of an open window', async () => {
  const { actions, device, getData } = await launchStore({ balanceMinutes: 30 });
  await actions.spendMinutes(30);
  device.screenTime.revokeAuthorization();
  device.clock.advanceTime(60_000);

  await actions.refreshApp();

  expect(getData().wallet).toMatchObject({ balanceMinutes: 29, unlockState: 'locked' });
});

describe('when the status hides the loss', () => {
  it('detects it at an offline launch', async () => {
    const { device, killApp } = await launchStore({ authorizationRefusal: 'offline' });
    killApp();
    device.screenTime.revokeAuthorization();

    const { store } = await launchStoreOnDevice(device);

    expect(selectLockStatus(store.getState())).toBe('revoked');
  });

  it('shows no prompt at launch', async () => {
    const { device, killApp } = await launchStore();
    killApp();
    device.screenTime.revokeAuthorization();

    const { screenTimeCalls } = await launchStoreOnDevice(device);

    expect(screenTimeCalls.map((call) => call.name)).not.toContain('requestAuthorization');
  });

  it('charges nothing while the status stays approved', async () => {
    const { actions, device, getData } = await launchStore({ balanceMinutes: 15 });
    device.screenTime.revokeAuthorization();
    device.screenTime.store.setState({ staleStatus: 'approved' });

    await actions.spendMinutes(5);

    expect(getData()).toMatchObject({
      wallet: { balanceMinutes: 15 },
      lockSelection: { isRevoked: true },
    });
  });

  it('detects access that was switched off and on', async () => {
    const { actions, device, store } = await launchStore();
    device.screenTime.revokeAuthorization();
    device.screenTime.store.setState({ authorizationStatus: 'approved' });

    await actions.refreshApp();

    expect(selectLockStatus(store.getState())).toBe('revoked');
  });

  it('detects a new grant after a kill', async () => {
    const { device, killApp } = await launchStore();
    device.screenTime.revokeAuthorization();
    await device.screenTime.requestAuthorization();
    killApp();

    const { store } = await launchStoreOnDevice(device);

    expect(selectLockStatus(store.getState())).toBe('revoked');
  });

  it('keeps the selection that repairs it', async () => {
    const app = await launchStore();
    app.device.screenTime.revokeAuthorization();
    await app.actions.requestAuthorization();
    await submitPickerResult(app, ['glimpse']);

    await app.actions.refreshApp();

    expect(selectLockStatus(app.store.getState())).toBe('locked');
  });
});

describe.each(['denied', 'notDetermined'])('when only the status changes to %s', (staleStatus) => {
  it('ends the window with a refund', async () => {
    const { actions, device, getData } = await launchStore({ balanceMinutes: 30 });
    await actions.spendMinutes(30);
    device.screenTime.store.setState({ staleStatus });

    await actions.refreshApp();

    expect(getData()).toMatchObject({
      wallet: { balanceMinutes: 30 },
      lockSelection: { isRevoked: true },
    });
  });
});
