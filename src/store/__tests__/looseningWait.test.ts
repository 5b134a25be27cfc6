import { submitPickerResult } from '../../../test/launchStore';
import { launchWithLimits } from '../../../test/limitSteps';

const RAISE = { kind: 'dailyLimitMinutes', value: 120 } as const;

function launchWithWait(setup = {}) {
  return launchWithLimits('09T09:12', { dailyLimitMinutes: 60, waitHours: 24 }, setup);
}

function getShieldedIds({ device }) {
  return device.screenTime.store.getState().shieldedItemIds;
}

describe('a limit raised from 60 to 120 at 09:12', () => {
  it.each([
    ['10T09:11', 60],
    ['10T09:12', 120],
  ])('applied at %s is %i', async (time, expected) => {
    const { actions, getRules, waitUntil } = await launchWithWait();
    await actions.changeLimit(RAISE);
    await waitUntil(time);

    await actions.applyPendingChange('dailyLimitMinutes');

    expect(getRules().dailyLimitMinutes).toBe(expected);
  });

  it('stays 60 until the user applies it', async () => {
    const { actions, getRules, waitUntil } = await launchWithWait();
    await actions.changeLimit(RAISE);

    await waitUntil('12T09:12');

    expect(getRules().dailyLimitMinutes).toBe(60);
  });

  it('cannot be applied once it is cancelled', async () => {
    const { actions, waitUntil } = await launchWithWait();
    await actions.changeLimit(RAISE);
    await actions.cancelPendingChange('dailyLimitMinutes');
    await waitUntil('12T09:12');

    expect(await actions.applyPendingChange('dailyLimitMinutes')).toBe('notReady');
  });

  it('is refused while the clock cannot be read', async () => {
    const { actions, device } = await launchWithWait();
    jest.spyOn(device.screenTime, 'readClock').mockRejectedValue(new Error('No answer'));

    expect(await actions.changeLimit(RAISE)).toBe('clockUnavailable');
  });
});

describe('the selection', () => {
  it('gains an item at once', async () => {
    const app = await launchWithWait({ plan: 'yearly' });

    await submitPickerResult(app, ['glimpse', 'chirp']);

    expect(getShieldedIds(app)).toEqual(['glimpse', 'chirp']);
  });

  it('replaces an item only after the wait', async () => {
    const app = await launchWithWait();

    expect(await submitPickerResult(app, ['chirp'])).toBe('pending');
    expect(getShieldedIds(app)).toEqual(['glimpse']);
    await app.waitUntil('10T09:12');
    await app.actions.applyPendingChange('selection');
    expect(getShieldedIds(app)).toEqual(['chirp']);
  });

  it('is not cleared at once', async () => {
    const app = await launchWithWait();

    expect(await app.actions.clearSelection()).toBe('pending');
    expect(getShieldedIds(app)).toEqual(['glimpse']);
  });

  it('drops no item through a purchase', async () => {
    const app = await launchWithWait();
    await submitPickerResult(app, ['chirp', 'tiles']);

    const purchase = app.actions.buyPlan('yearly', app.store.getState().pendingItems);
    await jest.advanceTimersByTimeAsync(5_000);

    expect(await purchase).toBe('pro');
    expect(getShieldedIds(app)).toEqual(['glimpse']);
    expect(app.getData().limits.pendingChanges).toMatchObject([{ change: { kind: 'selection' } }]);
  });

  it('takes the first choice after a lapse at once, and defers the second', async () => {
    const { actions } = await launchWithWait({ lockedItemIds: ['glimpse', 'chirp'] });

    expect([await actions.keepItem(1), await actions.keepItem(0)]).toEqual(['applied', 'pending']);
  });

  it('is repaired at once after a lost authorization', async () => {
    const app = await launchWithWait();
    app.device.screenTime.revokeAuthorization();
    await app.actions.requestAuthorization();

    await submitPickerResult(app, ['chirp']);

    expect(getShieldedIds(app)).toEqual(['chirp']);
  });

  it('discards a pending change whose tokens a lost authorization voided', async () => {
    const app = await launchWithWait();
    await submitPickerResult(app, ['chirp']);

    app.device.screenTime.revokeAuthorization();
    await app.actions.refreshApp();

    expect(app.getData().limits.pendingChanges).toEqual([]);
  });
});

describe('an import', () => {
  it('is allowed without a wait', async () => {
    const { actions } = await launchWithLimits('09T09:12', { dailyLimitMinutes: 60 });

    expect(await actions.checkImportAllowed()).toBe(true);
  });

  it.each([
    ['10T09:11', false],
    ['10T09:12', true],
  ])('requested at 09:12 is allowed at %s: %s', async (time, expected) => {
    const { actions, waitUntil } = await launchWithWait();
    await actions.requestImport();
    await waitUntil(time);

    expect(await actions.checkImportAllowed()).toBe(expected);
  });
});
