import { createFakeDevice } from '../../../dev/createFakeDevice';
import { launchStore, launchStoreOnDevice } from '../../../test/launchStore';
import { FREE_ENTITLEMENT } from '../../domain/billing/entitlement';

describe('buying', () => {
  it.each([
    ['monthly', '2027-02-09T10:00:00.000Z'],
    ['yearly', '2028-01-09T10:00:00.000Z'],
    ['lifetime', null],
  ])('grants Pro for the %s plan', async (source, validUntil) => {
    const { actions, getData } = await launchStore();

    expect(await actions.buyPlan(source)).toBe('pro');
    expect(getData().entitlement).toMatchObject({ tier: 'pro', source, validUntil });
  });

  it.each(['offline', 'declined', 'cancelled', 'pending', 'unverified'])(
    'leaves the entitlement unchanged when the outcome is %s',
    async (billingOutcome) => {
      const { actions, getData } = await launchStore({ billingOutcome });
      const previousEntitlement = getData().entitlement;

      expect(await actions.buyPlan('yearly')).toBe(billingOutcome);
      expect(getData().entitlement).toBe(previousEntitlement);
    },
  );

  it('keeps the purchase after an offline restart', async () => {
    const { actions, device, killApp } = await launchStore();
    await actions.buyPlan('yearly');
    killApp();
    device.billing.store.setState({ outcome: 'offline' });

    const { getData } = await launchStoreOnDevice(device);

    expect(getData().entitlement.tier).toBe('pro');
  });
});

describe('redeeming', () => {
  it('trims and upper-cases the code', async () => {
    const { actions, device } = await launchStore();

    await actions.redeemCode(' spring27 ');

    expect(device.billing.store.getState().redeemedCodes).toEqual(['SPRING27']);
  });

  it('stays free after an invalid code', async () => {
    const { actions, getData } = await launchStore({ billingOutcome: 'badCode' });

    expect(await actions.redeemCode('SPRING27')).toBe('badCode');
    expect(getData().entitlement.tier).toBe('free');
  });
});

describe('restoring', () => {
  it('grants the purchase that the App Store has on record', async () => {
    const { actions, device, getData } = await launchStore();
    device.billing.setPurchase('lifetime');

    expect(await actions.restorePurchases()).toBe('pro');
    expect(getData().entitlement.source).toBe('lifetime');
  });

  it.each(['offline', 'cancelled'])('keeps Pro when the outcome is %s', async (billingOutcome) => {
    const { actions, getData } = await launchStore({ plan: 'monthly', billingOutcome });

    expect(await actions.restorePurchases()).toBe(billingOutcome);
    expect(getData().entitlement.tier).toBe('pro');
  });

  it('keeps a purchase that was made while the request was pending', async () => {
    const { actions, device, getData } = await launchStore();
    let resolveRestore;
    device.billing.restore = () => new Promise((resolve) => (resolveRestore = resolve));
    const restore = actions.restorePurchases();
    await jest.advanceTimersByTimeAsync(0);
    await actions.buyPlan('yearly');

    resolveRestore({ status: 'ok', entitlement: FREE_ENTITLEMENT });
    await restore;

    expect(getData().entitlement.tier).toBe('pro');
  });
});

describe('the entitlement check', () => {
  it('runs at launch', async () => {
    const device = await createFakeDevice();
    device.billing.setPurchase('yearly');

    const { getData } = await launchStoreOnDevice(device);

    expect(getData().entitlement.tier).toBe('pro');
  });

  it('applies a confirmed expiry on foreground, without a grace period', async () => {
    const { device, getData } = await launchStore({ plan: 'monthly' });
    device.lifecycle.setState('background');
    device.clock.setTime(new Date('2027-02-09T10:00:00Z'));

    device.lifecycle.setState('active');
    await jest.advanceTimersByTimeAsync(0);

    expect(getData().entitlement.tier).toBe('free');
  });

  it('keeps Pro that the App Store confirms more than 7 days after validUntil', async () => {
    const { actions, device, getData } = await launchStore({ plan: 'monthly' });
    const lastVerifiedAt = '2027-02-20T10:00:00.000Z';
    const entitlement = { ...getData().entitlement, lastVerifiedAt };
    device.clock.setTime(new Date(lastVerifiedAt));
    device.billing.currentEntitlement = async () => ({ status: 'ok', entitlement });
    await actions.refreshEntitlement();

    await actions.reconcileLock();

    expect(getData().entitlement.tier).toBe('pro');
  });

  it('applies a refund when the App Store sends an update', async () => {
    const { device, getData } = await launchStore({ plan: 'lifetime' });

    device.billing.sendUpdate(null);
    await jest.advanceTimersByTimeAsync(0);

    expect(getData().entitlement.tier).toBe('free');
  });

  it('blocks neither launch nor an action while the App Store does not respond', async () => {
    const device = await createFakeDevice({ balanceMinutes: 15 });
    device.billing.currentEntitlement = () => new Promise(() => {});

    const { actions } = await launchStoreOnDevice(device);

    expect(await actions.spendMinutes(5)).toMatchObject({ status: 'unlocked' });
  });

  describe('that throws', () => {
    async function launchWithFailingCheck() {
      const device = await createFakeDevice({ plan: 'monthly' });
      device.billing.currentEntitlement = () =>
        Promise.reject(new Error('Simulated StoreKit error'));
      return launchStoreOnDevice(device);
    }

    it('keeps Pro', async () => {
      const { getData } = await launchWithFailingCheck();

      expect(getData().entitlement.tier).toBe('pro');
    });

    it('is logged', async () => {
      const { device } = await launchWithFailingCheck();

      expect(device.operatingSystem.loggedErrors).toMatchObject([
        { operationName: 'currentEntitlement' },
      ]);
    });
  });

  it('applies the newer of two overlapping checks', async () => {
    const { actions, device, getData } = await launchStore({ plan: 'monthly' });
    const staleResult = { status: 'ok', entitlement: { ...getData().entitlement } };
    jest
      .spyOn(device.billing, 'currentEntitlement')
      .mockReturnValueOnce(new Promise((resolve) => setTimeout(() => resolve(staleResult), 1_000)));
    void actions.refreshEntitlement();
    await jest.advanceTimersByTimeAsync(0);

    device.billing.sendUpdate(null);
    await jest.advanceTimersByTimeAsync(1_000);

    expect(getData().entitlement.tier).toBe('free');
  });

  it('discards a response that was requested before a purchase', async () => {
    const { actions, device, getData } = await launchStore();
    let resolveCheck;
    device.billing.currentEntitlement = () => new Promise((resolve) => (resolveCheck = resolve));
    const check = actions.refreshEntitlement();
    await jest.advanceTimersByTimeAsync(0);
    await actions.buyPlan('yearly');

    resolveCheck({ status: 'ok', entitlement: FREE_ENTITLEMENT });
    await check;

    expect(getData().entitlement.tier).toBe('pro');
  });
});

describe('offline', () => {
  it.each([
    ['monthly', 'pro', '2027-03-07T23:59:00Z'],
    ['monthly', 'free', '2027-03-08T00:00:00Z'],
    ['lifetime', 'pro', '2047-03-08T00:00:00Z'],
  ])('a %s plan from 1 February 2027 is %s at %s', async (plan, expectedTier, launchTime) => {
    const startTime = '2027-02-01T00:00:00Z';
    const device = await createFakeDevice({ plan, startTime, billingOutcome: 'offline' });
    device.clock.setTime(new Date(launchTime));

    const { getData } = await launchStoreOnDevice(device);

    expect(getData().entitlement.tier).toBe(expectedTier);
  });
});
