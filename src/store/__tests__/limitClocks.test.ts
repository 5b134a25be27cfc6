import { NIGHT_RANGE } from '../../../dev/sampleLimits';
import { launchStoreOnDevice } from '../../../test/launchStore';
import { launchWithLimits, parseTime } from '../../../test/limitSteps';

const RAISE = { kind: 'dailyLimitMinutes', value: 120 } as const;
const WAIT_RULES = { dailyLimitMinutes: 60, waitHours: 24 } as const;
const NEXT_YEAR = new Date('2028-01-09T01:00Z');

describe('a clock that is set forward', () => {
  it('does not shorten the wait, also across a restart of the app', async () => {
    const { actions, device, killApp } = await launchWithLimits('09T09:12', WAIT_RULES);
    await actions.changeLimit(RAISE);
    killApp();

    device.clock.setTime(parseTime('11T09:12'));
    const app = await launchStoreOnDevice(device);

    expect(await app.actions.applyPendingChange('dailyLimitMinutes')).toBe('notReady');
  });

  it('does not refill the daily limit', async () => {
    const { actions, setClock, waitUntil } = await launchWithLimits('09T10:00', WAIT_RULES);
    await actions.spendMinutes('all');
    await waitUntil('09T12:00');

    await setClock(parseTime('10T12:00'));

    expect(await actions.spendMinutes(5)).toEqual({ status: 'nothingToSpend' });
  });

  it('does not renew the exception', async () => {
    const { actions, setClock } = await launchWithLimits('09T01:00', {
      quietRanges: [NIGHT_RANGE],
    });
    await actions.spendMinutes('exception');

    await setClock(NEXT_YEAR);

    expect(await actions.spendMinutes('exception')).toEqual({ status: 'nothingToSpend' });
  });
});

it('does not refill the daily limit after a change of time zone', async () => {
  const { actions, waitUntil } = await launchWithLimits('09T20:00', WAIT_RULES);
  await actions.spendMinutes('all');
  await waitUntil('09T22:00');

  setTimeZone('Asia/Tokyo');

  expect(await actions.spendMinutes(5)).toEqual({ status: 'nothingToSpend' });
});

it('does not shorten a wait that started under a date in the past', async () => {
  const { actions, setClock } = await launchWithLimits('09T09:12', WAIT_RULES);
  await setClock(parseTime('01T09:12'));
  await actions.changeLimit(RAISE);

  await setClock(parseTime('09T09:12'));

  expect(await actions.applyPendingChange('dailyLimitMinutes')).toBe('notReady');
});

it.each([
  ['just before 04:00', '10T03:50'],
  ['just after 04:00', '10T04:10'],
])('ends the day at the real 04:00 after a spend under a clock set to %s', async (_, wrongTime) => {
  const { actions, setClock, waitUntil } = await launchWithLimits('09T10:00', WAIT_RULES);
  await setClock(parseTime(wrongTime));
  await actions.spendMinutes(5);
  await jest.advanceTimersByTimeAsync(5 * 60_000);
  await setClock(parseTime('09T10:05'));

  await waitUntil('10T02:00');
  expect(await actions.spendMinutes('all')).toMatchObject({ minutes: 55 });
  await waitUntil('10T04:00');
  expect(await actions.spendMinutes('all')).toMatchObject({ minutes: 60 });
});

describe.each([
  ['corrected', false],
  ['corrected after a reboot', true],
])('a date one year ahead that is %s', (_, isRebooted) => {
  /** Runs `runLimitActions` under the wrong date, and resolves on the 9th at 01:00. */
  async function runUnderWrongDate(rules, runLimitActions) {
    const app = await launchWithLimits('09T01:00', rules);
    await app.setClock(NEXT_YEAR);
    await runLimitActions(app.actions);
    if (isRebooted) app.device.clock.reboot();
    await app.setClock(parseTime('09T01:00'));
    return app;
  }

  it('leaves a wait of one day', async () => {
    const { actions, waitUntil } = await runUnderWrongDate(WAIT_RULES, ({ changeLimit }) =>
      changeLimit(RAISE),
    );

    await waitUntil('10T00:59');
    expect(await actions.applyPendingChange('dailyLimitMinutes')).toBe('notReady');
    await waitUntil('10T01:00');
    expect(await actions.applyPendingChange('dailyLimitMinutes')).toBe('applied');
  });

  it('refills the daily limit at the next 04:00', async () => {
    const { actions, waitUntil } = await runUnderWrongDate(WAIT_RULES, ({ spendMinutes }) =>
      spendMinutes('all'),
    );

    await waitUntil('09T04:00');

    expect(await actions.spendMinutes('all')).toMatchObject({ minutes: 60 });
  });

  it('renews the exception after 7 days', async () => {
    const { actions, waitUntil } = await runUnderWrongDate(
      { quietRanges: [NIGHT_RANGE] },
      ({ spendMinutes }) => spendMinutes('exception'),
    );

    await waitUntil('16T01:00');

    expect(await actions.spendMinutes('exception')).toMatchObject({ minutes: 15 });
  });
});
