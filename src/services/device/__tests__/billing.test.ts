import { EventEmitter } from 'node:events';

import {
  createFakeLifecycle,
  createFakeOperatingSystem,
} from '../../../../dev/operatingSystem.fake';
import fixture from '../../../../test/fixtures/appStoreBilling.json';
import type { LifecycleState } from '../../operatingSystem';
import { createDeviceBilling } from '../billing';
import { deviceClock } from '../clock';

const { results } = fixture;
const NOW = '2027-02-01T10:00:00.000Z';

function createTestBilling({ isOnline = true } = {}) {
  const events = new EventEmitter();
  const lifecycle = createFakeLifecycle();

  async function setLifecycleState(state: LifecycleState) {
    lifecycle.setState(state);
    await jest.advanceTimersByTimeAsync(0);
  }

  const appStore = {
    getPlans: jest.fn(),
    buyPlan: jest.fn(),
    restorePurchases: jest.fn(),
    getEntitlement: jest.fn().mockResolvedValue(results.offerCode),
    getAppStoreId: jest.fn().mockResolvedValue('1234567890'),
    presentCodeSheet: jest.fn(),
    showManageSubscriptions: jest.fn(),
    addListener(eventName: string, listener: () => void) {
      events.on(eventName, listener);
      return { remove: () => events.off(eventName, listener) };
    },
  };
  const openUrl = jest.fn(async (_url: string) => lifecycle.setState('background'));
  const billing = createDeviceBilling(appStore, {
    clock: deviceClock,
    lifecycle,
    network: { isOnline: async () => isOnline, addOnlineListener: jest.fn() },
    operatingSystem: { ...createFakeOperatingSystem(['en-US']), openUrl },
  });

  /** Returns a mock that receives the result of `redeem`. */
  async function startRedeem(code = 'SPRING27') {
    const onResult = jest.fn();
    billing.redeem(code).then(onResult);
    await jest.advanceTimersByTimeAsync(0);
    return onResult;
  }

  return { billing, appStore, openUrl, events, setLifecycleState, startRedeem };
}

beforeEach(() => jest.setSystemTime(new Date(NOW)));

describe('entitlements', () => {
  it.each([
    ['monthly', 'pro', 'monthly', '2027-03-01T00:00:00.000Z', '18446744073709551615'],
    ['lifetime', 'pro', 'lifetime', null, '2'],
    ['offerCode', 'pro', 'code', '2027-03-01T00:00:00.000Z', '3'],
    ['free', 'free', null, null, null],
  ] as const)(
    'converts the native %s result',
    async (name, tier, source, validUntil, customerRef) => {
      const { billing, appStore } = createTestBilling();
      appStore.getEntitlement.mockResolvedValue(results[name]);

      expect(await billing.currentEntitlement()).toEqual({
        status: 'ok',
        entitlement: {
          id: 'singleton',
          tier,
          source,
          validUntil,
          customerRef,
          lastVerifiedAt: NOW,
        },
      });
    },
  );

  it('tells the native module that the device is offline', async () => {
    const { billing, appStore } = createTestBilling({ isOnline: false });
    appStore.getEntitlement.mockResolvedValue(results.offline);

    await billing.currentEntitlement();

    expect(appStore.getEntitlement).toHaveBeenCalledWith(false);
  });

  it.each(fixture.statuses.filter((status) => status !== 'ok'))(
    'returns no entitlement for the purchase status %s',
    async (status) => {
      const { billing, appStore } = createTestBilling();
      appStore.buyPlan.mockResolvedValue({ status, purchase: null });

      expect(await billing.buy('yearly')).toEqual({ status });
    },
  );

  it('reports an offline restore as offline instead of cancelled', async () => {
    const { billing, appStore } = createTestBilling({ isOnline: false });
    appStore.restorePurchases.mockResolvedValue({ status: 'cancelled', purchase: null });

    expect(await billing.restore()).toEqual({ status: 'offline' });
  });

  it('calls an update listener until it unsubscribes', () => {
    const { billing, events } = createTestBilling();
    const listener = jest.fn();
    const unsubscribe = billing.addUpdateListener(listener);

    events.emit('onTransactionUpdate');
    unsubscribe();
    events.emit('onTransactionUpdate');

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('redeem', () => {
  const proResult = { status: 'ok', entitlement: expect.objectContaining({ source: 'code' }) };

  it('opens the redemption page with the URL-encoded code', async () => {
    const { startRedeem, openUrl } = createTestBilling();

    await startRedeem('AÑO 27&id=1');

    expect(openUrl).toHaveBeenCalledWith(
      'https://apps.apple.com/redeem?ctx=offercodes&id=1234567890&code=A%C3%91O%2027%26id%3D1',
    );
  });

  it('does not resolve while the user is in the App Store', async () => {
    const { startRedeem, events } = createTestBilling();
    const onResult = await startRedeem();
    events.emit('onTransactionUpdate');

    await jest.advanceTimersByTimeAsync(60_000);

    expect(onResult).not.toHaveBeenCalled();
  });

  it('resolves on return when the transaction arrived meanwhile', async () => {
    const { startRedeem, setLifecycleState, events } = createTestBilling();
    const onResult = await startRedeem();
    events.emit('onTransactionUpdate');

    await setLifecycleState('active');

    expect(onResult).toHaveBeenCalledWith(proResult);
  });

  it.each([
    [4999, proResult],
    [5000, { status: 'noCodeApplied' }],
  ])(
    'waits 5 s for a transaction that arrives %i ms after the return',
    async (delayMs, expected) => {
      const { startRedeem, setLifecycleState, events } = createTestBilling();
      const onResult = await startRedeem();
      await setLifecycleState('active');

      await jest.advanceTimersByTimeAsync(delayMs);
      events.emit('onTransactionUpdate');
      await jest.runAllTimersAsync();

      expect(onResult).toHaveBeenCalledWith(expected);
    },
  );

  it('reports no applied code when the transaction grants nothing', async () => {
    const { startRedeem, setLifecycleState, appStore, events } = createTestBilling();
    appStore.getEntitlement.mockResolvedValue(results.free);
    const onResult = await startRedeem();

    events.emit('onTransactionUpdate');
    await setLifecycleState('active');

    expect(onResult).toHaveBeenCalledWith({ status: 'noCodeApplied' });
  });

  it("uses Apple's sheet when the app has no App Store id", async () => {
    const { billing, appStore, openUrl, events } = createTestBilling();
    appStore.getAppStoreId.mockResolvedValue(null);
    appStore.presentCodeSheet.mockImplementation(async () => events.emit('onTransactionUpdate'));

    expect(await billing.redeem('SPRING27')).toEqual(proResult);
    expect(openUrl).not.toHaveBeenCalled();
  });

  it("keeps waiting while Apple's sheet leaves the app inactive", async () => {
    const { startRedeem, setLifecycleState, appStore } = createTestBilling();
    appStore.getAppStoreId.mockResolvedValue(null);
    await setLifecycleState('inactive');
    const onResult = await startRedeem();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(onResult).not.toHaveBeenCalled();
  });

  it('stays in the app while offline', async () => {
    const { billing, openUrl } = createTestBilling({ isOnline: false });

    expect(await billing.redeem('SPRING27')).toEqual({ status: 'offline' });
    expect(openUrl).not.toHaveBeenCalled();
  });

  it('rejects when the page cannot open', async () => {
    const { billing, openUrl } = createTestBilling();
    openUrl.mockRejectedValue(new Error('Unable to open URL'));

    await expect(billing.redeem('SPRING27')).rejects.toThrow('Unable to open URL');
  });

  it('stops listening for transactions after a rejection', async () => {
    const { billing, openUrl, events } = createTestBilling();
    openUrl.mockRejectedValue(new Error('Unable to open URL'));

    await Promise.allSettled([billing.redeem('SPRING27')]);

    expect(events.listenerCount('onTransactionUpdate')).toBe(0);
  });
});
