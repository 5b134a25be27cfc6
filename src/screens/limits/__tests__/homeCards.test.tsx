import { screen } from '@testing-library/react-native';

import { ALL_LIMITS } from '../../../../dev/sampleLimits';
import {
  pressButton,
  pressControl,
  renderApp,
  simulateEvent,
  skipTime,
} from '../../../../test/renderApp';

it('says what applies during a window', async () => {
  const { store } = await renderApp({ limitRules: ALL_LIMITS, balanceMinutes: 42 });

  await simulateEvent(() => store.actions.spendMinutes(15));

  expect(
    screen.getByRole('button', { name: /45 min left today · Quiet from 11:00\sPM/ }),
  ).toBeOnTheScreen();
});

it('leads to Limits from that line', async () => {
  await renderApp({ limitRules: ALL_LIMITS, balanceMinutes: 42 });

  await pressButton(/left today/);

  expect(screen.getByText('Stricter changes always apply at once.')).toBeOnTheScreen();
});

describe('suggestions', () => {
  it.each([
    [2, 0],
    [3, 1],
  ])('after %i late spends, shows %i for quiet hours', async (spendCount, expectedCount) => {
    const { device, store } = await renderApp({
      balanceMinutes: 42,
      startTime: '2027-01-09T23:50:00Z',
    });

    for (let index = 0; index < spendCount; index += 1) {
      await simulateEvent(() => store.actions.spendMinutes(5));
      await skipTime(device, 600_000);
    }

    expect(screen.queryAllByText('Calmer nights?')).toHaveLength(expectedCount);
  });

  it.each([
    [180, 0],
    [180.25, 1],
  ])('at a balance of %d, shows %i for the daily limit', async (balanceMinutes, expectedCount) => {
    await renderApp({ balanceMinutes });

    expect(screen.queryAllByText('You have earned plenty')).toHaveLength(expectedCount);
  });

  it('does not show a dismissed one again', async () => {
    const { device, store } = await renderApp({ balanceMinutes: 181, todayStepCount: 3_000 });
    await pressButton('No, thanks');

    await simulateEvent(() => store.actions.spendMinutes(5));
    await skipTime(device, 300_000);
    await pressButton('Claim steps');

    expect(screen.queryByText('You have earned plenty')).toBeNull();
  });

  it('ends on Limits when one is accepted', async () => {
    await renderApp({ balanceMinutes: 900 });

    await pressButton('Set a daily limit');
    await pressControl('radio', '1 h');
    await pressButton('Save');

    expect(screen.getByText('1 h left today')).toBeOnTheScreen();
  });
});

describe('a cleared selection', () => {
  async function renderAfterClearing() {
    const { device, store } = await renderApp({
      plan: 'yearly',
      lockedItemIds: ['glimpse', 'chirp'],
    });
    await simulateEvent(store.actions.clearSelection);
    return device;
  }

  it('is locked again in one tap', async () => {
    const device = await renderAfterClearing();

    await pressButton('Lock again');

    expect(device.screenTime.store.getState().shieldedItemIds).toEqual(['glimpse', 'chirp']);
  });

  it('leads to App Picker when a lost authorization has voided its items', async () => {
    const device = await renderAfterClearing();
    device.screenTime.revokeAuthorization();

    await pressButton('Lock again');

    expect(screen.getByText('What you can lock')).toBeOnTheScreen();
  });
});
