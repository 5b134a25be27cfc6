// The store with the real src/services/device billing code. Only the native module is replaced.
import { EventEmitter } from 'node:events';
import { millisecondsInDay } from 'date-fns/constants';

import { createFakeDevice } from '../../../dev/createFakeDevice';
import fixture from '../../../test/fixtures/appStoreBilling.json';
import { launchStoreOnDevice, submitPickerResult } from '../../../test/launchStore';
import { createDeviceBilling } from '../../services/device/billing';

const { results } = fixture;
const TWO_ITEM_IDS = ['glimpse', 'chirp'];

function createNativeModule(events) {
  return {
    buyPlan: jest.fn(),
    restorePurchases: jest.fn(),
    getEntitlement: jest.fn().mockResolvedValue(results.free),
    getAppStoreId: jest.fn().mockResolvedValue('1234567890'),
    addListener(eventName, listener) {
      events.on(eventName, listener);
      return { remove: () => events.off(eventName, listener) };
    },
  };
}

async function createDevice(setup) {
  const events = new EventEmitter();
  const appStore = createNativeModule(events);
  const fakes = await createFakeDevice(setup);
  const device = { ...fakes, billing: createDeviceBilling(appStore, fakes) };
  return {
    device,
    appStore,
    getShieldedIds: () => device.screenTime.store.getState().shieldedItemIds,
    async setOnline(isOnline) {
      fakes.billing.store.setState({ outcome: isOnline ? 'ok' : 'offline' });
      await jest.advanceTimersByTimeAsync(0);
    },
    async deliverTransaction(result) {
      appStore.getEntitlement.mockResolvedValue(result);
      events.emit('onTransactionUpdate');
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

/** A free user with one app locked has picked a second one. */
async function launchWithChoice() {
  const phone = await createDevice();
  const app = await launchStoreOnDevice(phone.device);
  await submitPickerResult(app, TWO_ITEM_IDS);
  return { ...phone, ...app, items: app.store.getState().pendingItems };
}

describe('a purchase', () => {
  it('locks the over-limit choice', async () => {
    const { actions, appStore, items, getShieldedIds } = await launchWithChoice();
    appStore.buyPlan.mockResolvedValue(results.monthly);

    await actions.buyPlan('monthly', items);

    expect(getShieldedIds()).toEqual(TWO_ITEM_IDS);
  });

  it('locks the choice when it is approved after a relaunch', async () => {
    const app = await launchWithChoice();
    app.appStore.buyPlan.mockResolvedValue({ status: 'pending', purchase: null });
    await app.actions.buyPlan('monthly', app.items);
    app.killApp();
    await launchStoreOnDevice(app.device);

    await app.deliverTransaction(results.monthly);

    expect(app.getShieldedIds()).toEqual(TWO_ITEM_IDS);
  });

  it('leaves no attempt when StoreKit throws', async () => {
    const { actions, appStore, items, getData } = await launchWithChoice();
    appStore.buyPlan.mockRejectedValue(new Error('Simulated StoreKit error'));

    await Promise.allSettled([actions.buyPlan('monthly', items)]);

    expect(getData().purchaseAttempts).toEqual([]);
  });

  it('is withdrawn by a refund', async () => {
    const app = await launchWithChoice();
    app.appStore.buyPlan.mockResolvedValue(results.lifetime);
    await app.actions.buyPlan('lifetime', app.items);

    await app.deliverTransaction(results.free);

    expect(app.getShieldedIds()).toEqual(['glimpse']);
  });

  it('outlasts an offline Restore, which StoreKit reports as cancelled', async () => {
    const { actions, appStore, deliverTransaction, setOnline, getData } = await launchWithChoice();
    await deliverTransaction(results.monthly);
    await setOnline(false);
    appStore.restorePurchases.mockResolvedValue({ status: 'cancelled', purchase: null });

    expect(await actions.restorePurchases()).toBe('offline');
    expect(getData().entitlement.tier).toBe('pro');
  });
});

describe('a code', () => {
  /** Redeems a code, runs `runInAppStore` with the app in the background, and returns to the app. */
  async function redeemCode({ actions, device, items }, runInAppStore?) {
    const outcome = actions.redeemCode(' spring27 ', items);
    await jest.advanceTimersByTimeAsync(0);
    device.lifecycle.setState('background');
    await runInAppStore?.();
    device.lifecycle.setState('active');
    await jest.advanceTimersByTimeAsync(5_000);
    return outcome;
  }

  it('opens the redemption page trimmed and in upper case', async () => {
    const app = await launchWithChoice();

    await redeemCode(app);

    expect(app.device.operatingSystem.store.getState().openedUrls).toEqual([
      'https://apps.apple.com/redeem?ctx=offercodes&id=1234567890&code=SPRING27',
    ]);
  });

  it('grants Pro when its transaction arrives', async () => {
    const app = await launchWithChoice();

    expect(await redeemCode(app, () => app.deliverTransaction(results.offerCode))).toBe('pro');
    expect(app.getData().entitlement).toMatchObject({ tier: 'pro', source: 'code' });
  });

  it('is not called invalid when the user cancels', async () => {
    expect(await redeemCode(await launchWithChoice())).toBe('noCodeApplied');
  });

  it('locks the over-limit choice when its transaction arrives late', async () => {
    const app = await launchWithChoice();
    await redeemCode(app);

    await app.deliverTransaction(results.offerCode);

    expect(app.getShieldedIds()).toEqual(TWO_ITEM_IDS);
  });

  it('is not reported as applied merely because the user has Pro', async () => {
    const app = await launchWithChoice();
    await app.deliverTransaction(results.monthly);

    expect(await redeemCode(app)).toBe('noCodeApplied');
  });
});

describe('a subscriber who returns after 40 days', () => {
  async function createDeviceAfter40Days() {
    const phone = await createDevice({ plan: 'monthly', lockedItemIds: TWO_ITEM_IDS });
    phone.device.clock.advanceTime(40 * millisecondsInDay);
    return phone;
  }

  it('keeps every item locked while the App Store confirms the renewal', async () => {
    const { device, appStore } = await createDeviceAfter40Days();
    const shieldedCounts = new Set();
    device.screenTime.store.subscribe((state) => shieldedCounts.add(state.shieldedItemIds.length));
    appStore.getEntitlement.mockReturnValue(
      new Promise((resolve) => setTimeout(() => resolve(results.monthly), 9_000)),
    );

    await launchStoreOnDevice(device);
    await jest.advanceTimersByTimeAsync(20_000);

    expect([...shieldedCounts]).toEqual([2]);
  });

  it('keeps one item locked when the App Store cannot be reached', async () => {
    const { device, appStore, getShieldedIds } = await createDeviceAfter40Days();
    appStore.getEntitlement.mockResolvedValue(results.offline);

    await launchStoreOnDevice(device);

    expect(getShieldedIds()).toEqual(['glimpse']);
  });

  it('has every item locked again as soon as the phone is online', async () => {
    const { device, appStore, setOnline, getShieldedIds } = await createDeviceAfter40Days();
    appStore.getEntitlement.mockImplementation(async (isOnline) =>
      isOnline ? results.monthly : results.offline,
    );
    await setOnline(false);
    await launchStoreOnDevice(device);

    await setOnline(true);

    expect(getShieldedIds()).toEqual(TWO_ITEM_IDS);
  });
});
