import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { pressButton, renderApp, simulateEvent, skipTime } from '../../../../../test/renderApp';
import { renderActivity } from '../../__tests__/activityHelpers';
import { getRowLabels } from './getRowLabels';

async function renderLedger(setup) {
  const app = await renderActivity(setup);
  await pressButton('History');
  return app;
}

it('lists the entries of a day, newest first', async () => {
  await renderLedger({ historyDayCount: 1 });

  expect(getRowLabels()).toEqual([
    'Apps opened, −15 min, 9:05 AM',
    '20 push-ups, +19 min, 8:12 AM',
    'Daily Reset, +5 min, 7:41 AM',
  ]);
});

it('labels reps without a session generically', async () => {
  await renderLedger({ balanceMinutes: 7.75 });

  expect(getRowLabels()).toEqual(['Workout, +7.75 min, 10:00 AM']);
});

it('lists a refund', async () => {
  const { device, store } = await renderLedger({ balanceMinutes: 15 });
  await simulateEvent(() => store.actions.spendMinutes(15));
  await skipTime(device, 250_000);

  await simulateEvent(() => store.actions.relockApps());

  expect(getRowLabels()[0]).toBe('Minutes returned, +10 min, 10:04 AM');
});

it('titles the current day "Today"', async () => {
  await renderLedger({ balanceMinutes: 5 });

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

it('renames today to yesterday at midnight', async () => {
  const { device } = await renderLedger({ balanceMinutes: 5 });

  await skipTime(device, millisecondsInDay);

  expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
});

it.each([
  [2, 'Saturday, January 9'],
  [365, 'Saturday, January 9, 2027'],
])('titles a day that is %d days old "%s"', async (ageInDays, expectedTitle) => {
  const { device } = await renderLedger({ balanceMinutes: 5 });

  await skipTime(device, ageInDays * millisecondsInDay);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

it('uses the number and time formats of the locale', async () => {
  await renderApp({ balanceMinutes: 7.75, languageTags: ['es-ES'] });

  await pressButton('Actividad');
  await pressButton('Historial');

  expect(getRowLabels()).toEqual(['Entrenamiento, +7,75 min, 10:00']);
});
