import { launchStore, submitPickerResult } from '../../../test/launchStore';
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

it.each(['offline', 'unavailable'])('is not lost when a request fails as %s', async (reason) => {
  const app = await launchStore();
  const completeRequest = startPendingRequest(app);

  await completeRequest({ status: 'refused', reason });

  expect(selectLockStatus(app.store.getState())).toBe('locked');
});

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

  await completeRequest({ status: 'approved', wasPrompted: true });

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
