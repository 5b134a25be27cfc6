import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { pressButton, renderApp, simulateEvent, skipTime } from '../../../../test/renderApp';
import { getRowLabels, renderActivity } from './activityHelpers';

describe('empty state', () => {
  it('invites a workout in place of the chart', async () => {
    await renderActivity();

    expect(screen.getByRole('button', { name: 'Start a workout' })).toBeOnTheScreen();
    expect(screen.queryByText('Earned in the last 7 days')).toBeNull();
  });

  it('ends with the first earning', async () => {
    const { store } = await renderActivity({ todayStepCount: 2_400 });

    await simulateEvent(() => store.actions.claimSteps());

    expect(screen.getByLabelText('Earned in the last 7 days: 10 min')).toBeOnTheScreen();
    expect(getRowLabels()).toEqual(['2,000 steps, +10 min, 10:00 AM']);
  });
});

describe('chart', () => {
  it('describes the sources of a day to VoiceOver', async () => {
    await renderActivity({ historyDayCount: 1 });

    expect(
      screen.getByRole('img', { name: 'Saturday: 24 min. Workouts: 19 min. Daily Reset: 5 min' }),
    ).toBeOnTheScreen();
  });

  it('describes a day without earnings by its figure alone', async () => {
    await renderActivity({ historyDayCount: 1 });

    expect(screen.getByRole('img', { name: 'Friday: 0 min' })).toBeOnTheScreen();
  });

  it('shows the minutes spent', async () => {
    await renderActivity({ historyDayCount: 1 });

    expect(screen.getByText('15 min spent')).toBeOnTheScreen();
  });
});

it('includes archived records in the lifetime totals', async () => {
  await renderActivity({ historyDayCount: 30 });

  expect(screen.getByLabelText('Daily Resets: 13')).toBeOnTheScreen();
});

describe('ledger', () => {
  it('lists the entries of a day, newest first', async () => {
    await renderActivity({ historyDayCount: 1 });

    expect(getRowLabels()).toEqual([
      'Apps opened, −15 min, 9:05 AM',
      '20 push-ups, +19 min, 8:12 AM',
      'Daily Reset, +5 min, 7:41 AM',
    ]);
  });

  it('labels reps without a session generically', async () => {
    await renderActivity({ balanceMinutes: 7.75 });

    expect(getRowLabels()).toEqual(['Workout, +7.75 min, 10:00 AM']);
  });

  it('lists a refund', async () => {
    const { device, store } = await renderActivity({ balanceMinutes: 15 });
    await simulateEvent(() => store.actions.spendMinutes(15));
    await skipTime(device, 250_000);

    await simulateEvent(() => store.actions.relockApps());

    expect(getRowLabels()[0]).toBe('Minutes returned, +10 min, 10:04 AM');
  });

  it('renames today to yesterday at midnight', async () => {
    const { device } = await renderActivity({ balanceMinutes: 5 });
    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();

    await skipTime(device, millisecondsInDay);

    expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
  });

  it.each([
    [2, 'Saturday, January 9'],
    [365, 'Saturday, January 9, 2027'],
  ])('titles a day that is %d days old "%s"', async (ageInDays, expectedTitle) => {
    const { device } = await renderActivity({ balanceMinutes: 5 });

    await skipTime(device, ageInDays * millisecondsInDay);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  it('uses the number and time formats of the locale', async () => {
    await renderApp({ balanceMinutes: 7.75, languageTags: ['es-ES'] });

    await pressButton('Actividad');

    expect(getRowLabels()).toEqual(['Entrenamiento, +7,75 min, 10:00']);
  });
});
