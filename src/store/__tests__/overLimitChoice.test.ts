import { millisecondsInWeek } from 'date-fns/constants';

import { launchStore, launchStoreOnDevice, submitPickerResult } from '../../../test/launchStore';

const SAVED_IDS = ['glimpse'];
const CHOSEN_IDS = ['chirp', 'tiles'];

/** A free user with `SAVED_IDS` locked has picked `CHOSEN_IDS`. */
async function launchWithChoice(billingOutcome = 'ok') {
  const app = await launchStore({ lockedItemIds: SAVED_IDS, billingOutcome });
  const { billing, screenTime } = app.device;
  await submitPickerResult(app, CHOSEN_IDS);
  return {
    ...app,
    items: app.store.getState().pendingItems,
    getShieldedIds: () => screenTime.store.getState().shieldedItemIds,
    async deliverPurchase(source) {
      billing.sendUpdate(source);
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

describe('is applied', () => {
  it.each([
    ['purchase', ({ actions, items }) => actions.buyPlan('monthly', items)],
    ['code', ({ actions, items }) => actions.redeemCode('SPRING27', items)],
  ])('by a %s that was started for it', async (_, sendRequest) => {
    const app = await launchWithChoice();

    await sendRequest(app);

    expect(app.getShieldedIds()).toEqual(CHOSEN_IDS);
  });

  it('by a Restore that was started for it', async () => {
    const { actions, device, items, getShieldedIds } = await launchWithChoice();
    device.billing.setPurchase('lifetime');

    await actions.restorePurchases(items);

    expect(getShieldedIds()).toEqual(CHOSEN_IDS);
  });

  it.each(['pending', 'slow', 'unverified'])(
    'when its %s purchase completes after a relaunch',
    async (billingOutcome) => {
      const app = await launchWithChoice(billingOutcome);
      void app.actions.buyPlan('yearly', app.items);
      await jest.advanceTimersByTimeAsync(0);
      app.killApp();
      await launchStoreOnDevice(app.device);

      await app.deliverPurchase('yearly');

      expect(app.getShieldedIds()).toEqual(CHOSEN_IDS);
    },
  );

  it('at launch when its purchase was approved a week earlier', async () => {
    const { actions, device, items, killApp, getShieldedIds } = await launchWithChoice('pending');
    await actions.buyPlan('yearly', items);
    killApp();
    device.billing.setPurchase('yearly');
    device.clock.advanceTime(millisecondsInWeek);

    await launchStoreOnDevice(device);

    expect(getShieldedIds()).toEqual(CHOSEN_IDS);
  });

  it('when its purchase completes after a cancelled retry', async () => {
    const app = await launchWithChoice('slow');
    void app.actions.buyPlan('yearly', app.items);
    await jest.advanceTimersByTimeAsync(0);
    app.device.billing.store.setState({ outcome: 'cancelled' });
    await app.actions.buyPlan('yearly', app.items);

    await app.deliverPurchase('yearly');

    expect(app.getShieldedIds()).toEqual(CHOSEN_IDS);
  });
});

describe('is not applied', () => {
  it('by a purchase that was started elsewhere', async () => {
    const { actions, getShieldedIds } = await launchWithChoice();

    await actions.buyPlan('monthly');

    expect(getShieldedIds()).toEqual(SAVED_IDS);
  });

  it('by a later purchase when its own was never approved', async () => {
    const { actions, device, items, getShieldedIds } = await launchWithChoice('pending');
    await actions.buyPlan('yearly', items);
    device.billing.store.setState({ outcome: 'ok' });

    await actions.buyPlan('yearly');

    expect(getShieldedIds()).toEqual(SAVED_IDS);
  });

  it.each([
    ['cancelled', 'yearly'],
    ['declined', 'yearly'],
    ['pending', 'monthly'],
  ])('when a yearly purchase is %s and %s arrives', async (billingOutcome, source) => {
    const app = await launchWithChoice(billingOutcome);
    await app.actions.buyPlan('yearly', app.items);

    await app.deliverPurchase(source);

    expect(app.getShieldedIds()).toEqual(SAVED_IDS);
  });

  it.each([
    ['a later choice', (app) => submitPickerResult(app, ['loop']), ['loop']],
    ['clearing the selection', (app) => app.actions.clearSelection(), []],
  ])('after %s', async (_, changeSelection, expectedIds) => {
    const app = await launchWithChoice('pending');
    await app.actions.buyPlan('yearly', app.items);
    await changeSelection(app);

    await app.deliverPurchase('yearly');

    expect(app.getShieldedIds()).toEqual(expectedIds);
  });

  it('after a revocation, which voids its tokens', async () => {
    const app = await launchWithChoice('pending');
    await app.actions.buyPlan('yearly', app.items);
    app.device.screenTime.revokeAuthorization();
    await app.actions.refreshApp();

    await app.deliverPurchase('yearly');

    expect(app.getData().lockSelection.isRevoked).toBe(true);
  });
});

describe('the picker', () => {
  async function readTickedIds({ actions, device }) {
    void actions.pickItems();
    await jest.advanceTimersByTimeAsync(0);
    return device.screenTime.store.getState().pickerRequest.itemIds;
  }

  it('reopens with the choice ticked', async () => {
    expect(await readTickedIds(await launchWithChoice())).toEqual(CHOSEN_IDS);
  });

  it('reopens with the saved items once the choice is discarded', async () => {
    const app = await launchWithChoice();

    app.actions.discardPendingItems();

    expect(await readTickedIds(app)).toEqual(SAVED_IDS);
  });
});
