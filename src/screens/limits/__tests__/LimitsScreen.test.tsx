import { screen } from '@testing-library/react-native';

import { ALL_LIMITS } from '../../../../dev/sampleLimits';
import { pickItems } from '../../../../test/lockSteps';
import { pressButton, pressControl, renderApp, skipTime } from '../../../../test/renderApp';

async function openLimits(limitRules = {}) {
  const app = await renderApp({
    limitRules,
    balanceMinutes: 42,
    startTime: '2027-01-09T09:12:00Z',
  });
  await pressButton('Settings');
  await pressButton(/^Limits/);
  return app;
}

async function requestTwoHourLimit() {
  await pressButton(/^Daily limit/);
  await pressControl('radio', '2 h');
  await pressButton('Start the wait');
}

it('sets a daily limit', async () => {
  await openLimits();

  await pressButton(/^Daily limit/);
  await pressControl('radio', '45 min');
  await pressButton('Save');

  expect(screen.getByText('45 min left today')).toBeOnTheScreen();
});

it('explains a range without a weekday, and saves nothing', async () => {
  const { getData } = await openLimits();
  await pressButton('Add quiet hours');

  for (const day of ['Mon', 'Tues', 'Wednes', 'Thurs', 'Fri', 'Satur', 'Sun']) {
    await pressControl('checkbox', `${day}day`);
  }
  await pressButton('Save');

  expect(screen.getByRole('alert', { name: /Choose at least one day/ })).toBeOnTheScreen();
  expect(getData().limits.rules.quietRanges).toEqual([]);
});

it('offers to apply a loosening change only once it is ready', async () => {
  const { device } = await openLimits(ALL_LIMITS);
  await requestTwoHourLimit();
  expect(screen.getByText(/^Ready tomorrow at 9:12\sAM$/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Apply now' })).toBeNull();

  await skipTime(device, 24 * 3_600_000);
  await pressButton('Apply now');

  expect(screen.getByText('2 h left today')).toBeOnTheScreen();
});

it('cancels a pending change', async () => {
  await openLimits(ALL_LIMITS);
  await requestTwoHourLimit();

  await pressButton('Cancel: Daily limit to 2 h');

  expect(screen.queryByText('Daily limit to 2 h')).toBeNull();
});

it('shows a selection that waits in App Picker', async () => {
  const { device } = await renderApp({ limitRules: { waitHours: 1 } });
  await pressButton('Settings');
  await pressButton(/^Edit locked apps/);

  await pickItems(device, ['chirp']);

  expect(screen.getByText('Change your locked apps')).toBeOnTheScreen();
});
