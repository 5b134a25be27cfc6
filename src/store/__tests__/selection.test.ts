import { launchStore, submitPickerResult } from '../../../test/launchStore';

async function launchWithPicker(setup) {
  const app = await launchStore(setup);
  const { billing, screenTime } = app.device;
  return {
    ...app,
    getShieldedIds: () => screenTime.store.getState().shieldedItemIds,
    pickItems: (itemIds) => submitPickerResult(app, itemIds),
    async changePlan(planId) {
      billing.sendUpdate(planId);
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

function createAppIds(length) {
  return Array.from({ length }, (_, index) => `app-${index}`);
}

describe('on the free tier', () => {
  it('locks the apps and websites of one group', async () => {
    const { device, pickItems } = await launchWithPicker({ lockedItemIds: [] });

    await pickItems(['social']);

    const itemIds = ['glimpse', 'chirp', 'feed-site', 'tiles'];
    expect(itemIds.filter(device.screenTime.isShielded)).toEqual(['glimpse', 'chirp', 'feed-site']);
  });

  it.each([
    ['another app', 'chirp'],
    ['a group', 'games'],
    ['a website', 'news-site'],
  ])('requires Pro for an app and %s, and keeps the old lock', async (_, itemId) => {
    const { getShieldedIds, pickItems } = await launchWithPicker();

    expect(await pickItems(['glimpse', itemId])).toBe('requiresPro');
    expect(getShieldedIds()).toEqual(['glimpse']);
  });

  it.each([
    ['cancelled', null],
    ['empty', []],
  ])('keeps the old lock when the choice is %s', async (expectedResult, itemIds) => {
    const { getShieldedIds, pickItems } = await launchWithPicker();

    expect(await pickItems(itemIds)).toBe(expectedResult);
    expect(getShieldedIds()).toEqual(['glimpse']);
  });
});

describe('the limit per kind', () => {
  it('allows 50 apps beside a group', async () => {
    const { getShieldedIds, pickItems } = await launchWithPicker({ plan: 'yearly' });

    await pickItems([...createAppIds(50), 'games']);

    expect(getShieldedIds()).toHaveLength(51);
  });

  it.each(['yearly', null])('refuses 51 apps and keeps the old lock with plan %s', async (plan) => {
    const { getShieldedIds, pickItems } = await launchWithPicker({ plan });

    expect(await pickItems(createAppIds(51))).toBe('tooManyItems');
    expect(getShieldedIds()).toEqual(['glimpse']);
  });
});

describe('after a lapse', () => {
  async function launchAfterLapse() {
    const app = await launchWithPicker({ plan: 'monthly', lockedItemIds: ['chirp'] });
    await app.pickItems(['glimpse', 'chirp', 'tiles']);
    await app.changePlan(null);
    return app;
  }

  it('locks only the first saved item', async () => {
    const { getShieldedIds } = await launchAfterLapse();

    expect(getShieldedIds()).toEqual(['chirp']);
  });

  it('locks the item that the user keeps', async () => {
    const { actions, getShieldedIds } = await launchAfterLapse();

    await actions.keepItem(2);

    expect(getShieldedIds()).toEqual(['tiles']);
  });

  it.each([
    ['replaces the paused items when the user confirms', true, ['loop']],
    ['keeps the paused items when the user cancels', false, ['chirp', 'glimpse', 'tiles']],
  ])('%s a new selection', async (_, isConfirmed, expectedIds) => {
    const { device, pickItems, changePlan, getShieldedIds } = await launchAfterLapse();
    void pickItems(['loop']);
    await jest.advanceTimersByTimeAsync(0);

    device.alerts.answerConfirmation(isConfirmed);
    await jest.advanceTimersByTimeAsync(0);
    await changePlan('monthly');

    expect(getShieldedIds()).toEqual(expectedIds);
  });

  it('rejects an index outside the selection', async () => {
    const { actions } = await launchAfterLapse();

    await expect(actions.keepItem(3)).rejects.toThrow('itemIndex must be from 0 to 2, received 3');
  });

  it('locks the first saved item again after a second lapse', async () => {
    const { actions, changePlan, getShieldedIds } = await launchAfterLapse();
    await actions.keepItem(2);
    await changePlan('monthly');

    await changePlan(null);

    expect(getShieldedIds()).toEqual(['chirp']);
  });

  it('locks every item again on renewal', async () => {
    const { actions, changePlan, getShieldedIds } = await launchAfterLapse();
    await actions.keepItem(2);

    await changePlan('monthly');

    expect(getShieldedIds()).toEqual(['chirp', 'glimpse', 'tiles']);
  });
});
