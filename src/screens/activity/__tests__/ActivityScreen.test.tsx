import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { measureTopScreen } from '../../../../test/measureScreen';
import {
  pressButton,
  pressControl,
  renderApp,
  simulateEvent,
  skipTime,
} from '../../../../test/renderApp';
import { renderActivity } from './activityHelpers';

describe('empty state', () => {
  it('invites a workout', async () => {
    await renderActivity();

    expect(screen.getByRole('button', { name: 'Start a workout' })).toBeOnTheScreen();
  });

  it('ends with the first earning', async () => {
    const { store } = await renderActivity({ todayStepCount: 2_400 });

    await simulateEvent(() => store.actions.claimSteps());

    expect(screen.getByLabelText('Steps: 10 min')).toBeOnTheScreen();
  });
});

describe('chart', () => {
  it('has a VoiceOver summary', async () => {
    await renderActivity({ historyDayCount: 1 });

    const name = 'Chart, Jan 3 – Jan 9: 24 min earned, apps open 15 min';
    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  });

  it('shows the minutes of a tapped day', async () => {
    await renderActivity({ historyDayCount: 3 });

    await pressButton('Saturday, Jan 9: 24 min earned, apps open 30 min');

    expect(screen.getByLabelText('Workouts: 19 min')).toBeOnTheScreen();
  });

  it('follows a spend', async () => {
    const { store } = await renderActivity({ balanceMinutes: 20 });

    await simulateEvent(() => store.actions.spendMinutes(15));

    expect(screen.getByLabelText('Apps open, daily average: 15 min')).toBeOnTheScreen();
  });

  it('moves to the new week at midnight', async () => {
    const { device } = await renderActivity({ balanceMinutes: 20 });

    await skipTime(device, millisecondsInDay);

    expect(screen.getByRole('heading', { name: 'Jan 4 – Jan 10' })).toBeOnTheScreen();
  });

  it('cannot step before the first day', async () => {
    await renderActivity({ historyDayCount: 1 });

    expect(screen.getByRole('button', { name: 'Previous week' })).toBeDisabled();
  });

  it('opens a month from its bar in the year', async () => {
    await renderActivity({ historyDayCount: 14 });
    await pressControl('radio', 'Year');
    await pressButton('Previous year');
    await pressButton(/^December 2026:/);

    await pressButton('See its days');

    expect(screen.getByRole('img', { name: /^Chart, December 2026:/ })).toBeOnTheScreen();
  });
});

describe('with an archive that does not load', () => {
  beforeEach(async () => {
    const { storage } = (await renderApp({ historyDayCount: 40 })).device;
    storage.store.setState({ isUnreadable: true });
    await pressButton('Activity');
    storage.store.setState({ isUnreadable: false });
    await pressButton('Previous week');
  });

  it('names the month in the chart', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/from December 2026 did not load/);
  });

  it('loads it on Retry', async () => {
    await pressButton('Retry');

    expect(screen.queryByText(/did not load/)).toBeNull();
  });
});

it.each([
  ['Month', 'Previous month'],
  ['Year', 'Previous year'],
])('mounts at most 500 native nodes for a full %s', async (kindTitle, buttonName) => {
  await renderActivity({ historyDayCount: 375 });
  await pressControl('radio', kindTitle);

  await pressButton(buttonName);

  expect(measureTopScreen().nodeCount).toBeLessThanOrEqual(500);
});

it('counts the times that the user kept their minutes', async () => {
  await renderActivity({ historyDayCount: 3 });

  expect(screen.getByLabelText('Times you kept your minutes: 3')).toBeOnTheScreen();
});

it('lists a personal best only for what the user has done', async () => {
  await renderActivity({ historyDayCount: 1 });

  expect(screen.getAllByText(/ in one /).map((text) => text.props.children)).toEqual([
    'Push-ups in one workout',
  ]);
});

it('includes archived records in the lifetime totals', async () => {
  await renderActivity({ historyDayCount: 30 });

  expect(screen.getByLabelText('Daily Resets: 13')).toBeOnTheScreen();
});
