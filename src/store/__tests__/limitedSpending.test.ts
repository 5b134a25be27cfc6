import { ALL_LIMITS, NIGHT_RANGE } from '../../../dev/sampleLimits';
import { launchStoreOnDevice } from '../../../test/launchStore';
import { launchWithLimits, parseTime } from '../../../test/limitSteps';

const REFUSED = { status: 'nothingToSpend' };
const QUIET_NIGHTS = { quietRanges: [NIGHT_RANGE] };

/** Resolves at 12:00 with a limit of 60, of which 50 are spent. */
async function launchWith50Spent() {
  const app = await launchWithLimits('09T10:00', { dailyLimitMinutes: 60 });
  for (const choice of [30, 15, 5] as const) await app.actions.spendMinutes(choice);
  await app.waitUntil('09T12:00');
  return app;
}

describe('the daily limit', () => {
  it('opens 10 for a choice of 15 with 50 of 60 spent', async () => {
    const { actions } = await launchWith50Spent();

    expect(await actions.spendMinutes(15)).toMatchObject({ minutes: 10 });
  });

  it.each([
    ['10T00:01', REFUSED],
    ['10T03:59', REFUSED],
    ['10T04:00', { minutes: 15 }],
  ])('once reached, answers a spend at %s with %o', async (time, expected) => {
    const { actions, waitUntil } = await launchWith50Spent();
    await actions.spendMinutes(15);
    await waitUntil(time);

    expect(await actions.spendMinutes(15)).toMatchObject(expected);
  });

  it('leaves 8 minutes after a relock 2 minutes into the last 10', async () => {
    const { actions, waitUntil } = await launchWith50Spent();
    await actions.spendMinutes(15);
    await waitUntil('09T12:02');
    await actions.relockApps();

    expect(await actions.spendMinutes('all')).toMatchObject({ minutes: 8 });
  });

  it('counts a spend and its refund on the day on which the spend starts', async () => {
    const { actions, waitUntil } = await launchWithLimits('09T03:50', { dailyLimitMinutes: 60 });
    await actions.spendMinutes(30);
    await waitUntil('09T04:05');
    await actions.relockApps();

    expect(await actions.spendMinutes('all')).toMatchObject({ minutes: 60 });
  });

  it('counts what the Shield spent before the limit was set', async () => {
    const { actions, device } = await launchWithLimits('09T10:00', {});
    device.screenTime.pressShieldButton('secondary');
    await actions.changeLimit({ kind: 'dailyLimitMinutes', value: 15 });

    expect(await actions.spendMinutes(15)).toMatchObject({ minutes: 10 });
  });
});

describe('quiet hours', () => {
  it('cut 30 minutes at 22:50 to 10, and charge 10', async () => {
    const { actions, getData } = await launchWithLimits('09T22:50', QUIET_NIGHTS);

    expect(await actions.spendMinutes(30)).toMatchObject({ endsAt: parseTime('09T23:00') });
    expect(getData().wallet.balanceMinutes).toBe(490);
  });

  it('refuse an extension into them', async () => {
    const { actions } = await launchWithLimits('09T22:50', QUIET_NIGHTS);
    await actions.spendMinutes(30);

    expect(await actions.spendMinutes(5)).toEqual(REFUSED);
  });

  it('end an open window after a change of time zone', async () => {
    const { actions, getData } = await launchWithLimits('09T22:10', QUIET_NIGHTS);
    await actions.spendMinutes(30);

    setTimeZone('Europe/Madrid');
    await actions.refreshApp();

    expect(getData().wallet).toMatchObject({ unlockState: 'locked', balanceMinutes: 500 });
  });
});

describe('the exception', () => {
  it('opens 6 minutes at a balance of 6', async () => {
    const { actions, device } = await launchWithLimits('09T01:00', QUIET_NIGHTS, {
      balanceMinutes: 6,
    });

    expect(await actions.spendMinutes('exception')).toMatchObject({ minutes: 6 });
    expect(device.screenTime.isShielded('glimpse')).toBe(false);
  });

  it('opens 15 minutes beyond the daily limit', async () => {
    const { actions, getData, waitUntil } = await launchWith50Spent();
    await actions.spendMinutes(15);
    await waitUntil('09T13:00');

    await actions.spendMinutes('exception');

    expect(getData().wallet.unlockEndsAt).toBe(parseTime('09T13:15').toISOString());
  });

  it('is not used up at a balance of 0', async () => {
    const { actions, getData } = await launchWithLimits('09T01:00', QUIET_NIGHTS, {
      balanceMinutes: 0,
    });

    expect(await actions.spendMinutes('exception')).toEqual(REFUSED);
    expect(getData().limits.lastException).toBeNull();
  });

  it('is not used up by a failed unlock or by the ordinary spend after it', async () => {
    const { actions, device, getData, waitUntil } = await launchWithLimits(
      '09T01:00',
      QUIET_NIGHTS,
    );
    device.screenTime.store.setState({ isSchedulingBroken: true });
    await actions.spendMinutes('exception');
    device.screenTime.store.setState({ isSchedulingBroken: false });

    await waitUntil('09T10:00');
    await actions.spendMinutes(5);

    expect(getData().limits.lastException).toBeNull();
  });

  it('is used, and stays open, when the app is killed right after the unlock', async () => {
    const { actions, device, killApp } = await launchWithLimits('09T01:00', QUIET_NIGHTS);
    const { unlock } = device.screenTime;
    jest.spyOn(device.screenTime, 'unlock').mockImplementation((endsAt, minutes) => {
      killApp();
      return unlock(endsAt, minutes);
    });
    void actions.spendMinutes('exception');
    await jest.advanceTimersByTimeAsync(0);

    const { getData } = await launchStoreOnDevice(device);

    expect(getData().limits.lastException).toMatchObject({ minutes: 15 });
    expect(getData().wallet.unlockState).toBe('unlocked');
  });

  it.each([
    ['16T00:59', REFUSED],
    ['16T01:00', { minutes: 15 }],
  ])('used on the 9th at 01:00, answers at %s with %o', async (time, expected) => {
    const { actions, waitUntil } = await launchWithLimits('09T01:00', QUIET_NIGHTS);
    await actions.spendMinutes('exception');
    await waitUntil(time);

    expect(await actions.spendMinutes('exception')).toMatchObject(expected);
  });
});

describe('a stricter change during a window', () => {
  it('locks and refunds 10 for a limit of 30 with 45 used and 10 left', async () => {
    const { actions, getData, waitUntil } = await launchWithLimits('09T10:00', {
      dailyLimitMinutes: 60,
    });
    await actions.spendMinutes(30);
    await actions.spendMinutes(15);
    await waitUntil('09T10:35');

    await actions.changeLimit({ kind: 'dailyLimitMinutes', value: 30 });

    expect(getData().wallet).toMatchObject({ unlockState: 'locked', balanceMinutes: 465 });
  });

  it.each([
    ['a daily limit', { kind: 'dailyLimitMinutes', value: 15 }],
    ['quiet hours', { kind: 'setQuietRange', range: NIGHT_RANGE }],
  ])('shortens the window to %s, with a refund', async (_, change) => {
    const { actions, device, getData } = await launchWithLimits('09T22:45', {});
    await actions.spendMinutes(30);

    await actions.changeLimit(change);
    device.clock.advanceTime(15 * 60_000);

    expect(getData().wallet.balanceMinutes).toBe(485);
    expect(device.screenTime.isShielded('glimpse')).toBe(true);
  });
});

describe('the Shield', () => {
  it('names the limits, and offers "Not now"', async () => {
    const { device } = await launchWithLimits('09T10:00', ALL_LIMITS);

    expect(device.screenTime.getShieldContent()).toMatchObject({
      subtitle: 'This app is locked. Your limits: 1 h a day, quiet hours, a 10 s pause.',
      secondaryButton: 'Not now',
    });
  });

  it('spends nothing under a limit that a full disk kept from being saved', async () => {
    const { actions, device } = await launchWithLimits('09T10:00', {});
    jest.spyOn(device.storage, 'setItem').mockRejectedValue(new Error('The disk is full'));

    await actions.changeLimit({ kind: 'pauseSeconds', value: 10 });
    device.screenTime.pressShieldButton('secondary');

    expect(device.screenTime.isShielded('glimpse')).toBe(true);
  });
});
