import { renderHook } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';

import { createFakeServices } from '../../../../dev/createFakeServices';
import { launchStore } from '../../../../test/launchStore';
import { runTimers, simulateEvent, skipTime } from '../../../../test/renderApp';
import { ServicesContext } from '../../../services/ServicesContext';
import { StoreContext } from '../../../store/StoreContext';
import { useResetPlayback } from '../useResetPlayback';

/** Starts a run on the real store, without any view. */
async function renderPlayback(setup?) {
  const app = await launchStore(setup);
  const services = createFakeServices(app.device);
  const options = { run: await app.actions.startReset(), onCredited: jest.fn(), onExit: jest.fn() };
  const { result } = renderHook(() => useResetPlayback(options), {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <StoreContext value={app.store}>{children}</StoreContext>
      </ServicesContext>
    ),
  });
  return {
    ...app,
    ...options,
    getProgress: () => result.current.progress,
    togglePause: () => simulateEvent(() => result.current.togglePause()),
    requestExit: () => simulateEvent(() => result.current.confirmExit()),
  };
}

describe('timing', () => {
  it('counts down each second', async () => {
    const { getProgress } = await renderPlayback();

    await runTimers(2_000);

    expect(getProgress().remainingMoveMs).toBe(58_000);
  });

  it('ignores a change of the date', async () => {
    const { device, getProgress } = await renderPlayback();

    device.clock.setTime(addHours(device.clock.getCurrentTime(), 1));
    await runTimers(1_000);

    expect(getProgress()).toMatchObject({ moveIndex: 0, remainingMoveMs: 59_000 });
  });

  it('stores the number of finished moves', async () => {
    const { device, getData } = await renderPlayback();

    await skipTime(device, 200_000);

    expect(getData().resetRuns).toMatchObject([{ stepsDone: 3, completedAt: null }]);
  });
});

describe('pausing', () => {
  it('holds the time', async () => {
    const { device, getProgress, togglePause } = await renderPlayback();
    await skipTime(device, 22_000);

    await togglePause();
    await skipTime(device, 600_000);

    expect(getProgress()).toMatchObject({ moveIndex: 0, remainingMoveMs: 38_000 });
  });

  it('keeps a fraction of a second', async () => {
    const { device, getProgress, togglePause } = await renderPlayback();
    await skipTime(device, 600);
    await togglePause();

    await togglePause();
    await skipTime(device, 400);

    expect(getProgress().remainingMoveMs).toBe(59_000);
  });
});

describe('the exit alert', () => {
  it('names Daily Reset', async () => {
    const { device, requestExit } = await renderPlayback();

    await requestExit();

    expect(device.alerts.store.getState().confirmation?.title).toBe('Leave Daily Reset?');
  });

  it('holds the time while it is open', async () => {
    const { device, getProgress, requestExit } = await renderPlayback();
    await skipTime(device, 539_000);

    await requestExit();
    await skipTime(device, 10_000);

    expect(getProgress()).toMatchObject({ moveIndex: 8, remainingMoveMs: 1_000 });
  });

  it('continues the run when it is cancelled', async () => {
    const { device, getProgress, requestExit } = await renderPlayback();
    await requestExit();

    await simulateEvent(() => device.alerts.answerConfirmation(false));
    await skipTime(device, 5_000);

    expect(getProgress().remainingMoveMs).toBe(55_000);
  });
});

describe('completion', () => {
  it('credits the run when the write fails', async () => {
    const { device, getData } = await renderPlayback();
    device.storage.store.setState({ isFull: true });

    await skipTime(device, 540_000);

    expect(getData().wallet.balanceMinutes).toBe(5);
  });

  it('is reported when the write fails', async () => {
    const { device, onCredited } = await renderPlayback();
    device.storage.store.setState({ isFull: true });

    await skipTime(device, 540_000);

    expect(onCredited).toHaveBeenCalledTimes(1);
  });

  it('credits a run whose Pro lapsed at move 5', async () => {
    const { device, actions, getData } = await renderPlayback({
      plan: 'monthly',
      hasCompletedReset: true,
    });
    await skipTime(device, 250_000);
    device.billing.setPurchase(null);
    await simulateEvent(actions.refreshEntitlement);

    await skipTime(device, 290_000);

    expect(getData()).toMatchObject({
      entitlement: { tier: 'free' },
      wallet: { balanceMinutes: 10 },
    });
  });
});
