import { screen } from '@testing-library/react-native';

import { NIGHT_RANGE } from '../../../../dev/sampleLimits';
import { parseTime } from '../../../../test/limitSteps';
import {
  pressButton,
  pressControl,
  renderApp,
  runInBackground,
  skipTime,
} from '../../../../test/renderApp';

const QUIET_NIGHTS = { quietRanges: [NIGHT_RANGE] };

async function openSpend(dayAndTime, limitRules, setup = {}) {
  const startTime = parseTime(dayAndTime).toISOString();
  const app = await renderApp({ startTime, limitRules, balanceMinutes: 42.5, ...setup });
  await pressButton(/^(Open locked apps|Abrir tus apps)$/);
  return app;
}

describe('the pause', () => {
  it('leads to the choice only after its duration', async () => {
    const { device } = await openSpend('09T10:00', { pauseSeconds: 10 });

    await skipTime(device, 9_000);
    expect(screen.queryByRole('button', { name: /^Continue/ })).toBeNull();
    await skipTime(device, 1_000);
    await pressButton('Continue');

    expect(screen.getByRole('heading', { name: 'How long?' })).toBeOnTheScreen();
  });

  it.each([6_000, 10_000])('restarts when the user leaves after %i ms', async (durationMs) => {
    const { device } = await openSpend('09T10:00', { pauseSeconds: 10 });
    await skipTime(device, durationMs);

    await runInBackground(device, () => {});

    expect(screen.getByText('Continue in 10')).toBeOnTheScreen();
  });

  it('counts "Keep my minutes" and returns Home', async () => {
    const { getData } = await openSpend('09T10:00', { pauseSeconds: 30 });

    await pressButton('Keep my minutes');

    expect(getData().keepEvents).toHaveLength(1);
    expect(screen.getByRole('button', { name: 'Open locked apps' })).toBeOnTheScreen();
  });

  it('also precedes the exception', async () => {
    await openSpend('09T01:00', { ...QUIET_NIGHTS, pauseSeconds: 10 });

    await pressButton('Make an exception');

    expect(screen.getByRole('heading', { name: 'Breathe in' })).toBeOnTheScreen();
  });
});

it.each([
  ['quiet hours', QUIET_NIGHTS, 10, /because your quiet hours begin/],
  ['the daily limit', { dailyLimitMinutes: 15 }, 15, /left of your daily limit/],
])('names the real amount and %s as its cause', async (_, rules, minutes, expectedNote) => {
  await openSpend('09T22:50', rules);

  await pressControl('radio', '30 min');

  expect(screen.getByRole('button', { name: `Open for ${minutes} minutes` })).toBeOnTheScreen();
  expect(screen.getByText(expectedNote)).toBeOnTheScreen();
});

describe('a refusal', () => {
  it('names the end of quiet hours that follow the end of the day', async () => {
    const { device } = await openSpend('09T10:00', { ...QUIET_NIGHTS, dailyLimitMinutes: 15 });
    await pressControl('radio', '15 min');
    await pressButton('Open for 15 minutes');
    await skipTime(device, 15 * 60_000);

    await pressButton('Open locked apps');

    expect(screen.getByText('Daily limit reached')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: /^Resting until 7:00\sAM$/ })).toBeOnTheScreen();
  });

  it('says when the used exception is available again', async () => {
    const { device } = await openSpend('09T01:00', QUIET_NIGHTS);
    await pressButton('Make an exception');
    await pressButton('Open for 15 minutes');
    await skipTime(device, 15 * 60_000);

    await pressButton('Open locked apps');

    expect(screen.getByText(/Next exception on January 16 at 1:00/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Make an exception' })).toBeNull();
  });

  it('uses the singular Spanish article for one o’clock', async () => {
    const quietRanges = [{ ...NIGHT_RANGE, endMinute: 90 }];
    await openSpend('09T00:10', { quietRanges }, { languageTags: ['es-ES'] });

    expect(screen.getByRole('heading', { name: /^Descanso hasta la 1:30/ })).toBeOnTheScreen();
  });
});
