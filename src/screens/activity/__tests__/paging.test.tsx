import { screen } from '@testing-library/react-native';

import { archiveLedgerMonths } from '../../../../test/archiveLedgerMonths';
import { launchStore } from '../../../../test/launchStore';
import { pressButton, renderAppOnDevice } from '../../../../test/renderApp';
import { getRowLabels, scrollToListEnd } from './activityHelpers';

const OCTOBER_ROW = '1,000 steps, +5 min, 10:00 AM';
const DECEMBER_ROW = '2,000 steps, +10 min, 10:00 AM';
const RECENT_ROW = '3,000 steps, +15 min, 10:00 AM';

/** Opens Activity with one claim each in October, December and today. November has no archive. */
async function renderArchivedActivity() {
  const { device, actions, killApp } = await launchStore({ startTime: '2026-10-10T09:00Z' });
  for (const [index, date] of ['2026-10-10', '2026-12-15', '2027-02-01'].entries()) {
    device.clock.setTime(new Date(`${date}T10:00Z`));
    device.steps.addSteps((index + 1) * 1_000);
    await actions.refreshSteps();
    await actions.claimSteps();
  }
  killApp();
  await archiveLedgerMonths(device, ['2026-10', '2026-12']);

  const getItem = jest.spyOn(device.storage, 'getItem');
  const getReadMonths = () => getItem.mock.calls.flatMap(([key]) => key.match(/\d{4}-\d\d$/) ?? []);
  const app = await renderAppOnDevice(device);
  await pressButton('Activity');
  return { ...app, getReadMonths };
}

it('reads no archive on opening', async () => {
  const { getReadMonths } = await renderArchivedActivity();

  expect(getReadMonths()).toEqual([]);
  expect(getRowLabels()).toEqual([RECENT_ROW]);
});

it('loads one month at the end of the list', async () => {
  const { getReadMonths } = await renderArchivedActivity();

  await scrollToListEnd();

  expect(getReadMonths()).toEqual(['2026-12']);
  expect(getRowLabels()).toEqual([RECENT_ROW, DECEMBER_ROW]);
});

it('continues past an empty month', async () => {
  await renderArchivedActivity();
  await scrollToListEnd();

  await scrollToListEnd();

  expect(getRowLabels()).toEqual([RECENT_ROW, DECEMBER_ROW, OCTOBER_ROW]);
});

it('reads each month once and stops at the first', async () => {
  const { getReadMonths } = await renderArchivedActivity();

  await scrollToListEnd();
  await scrollToListEnd();
  await scrollToListEnd();

  expect(getReadMonths()).toEqual(['2026-12', '2026-10']);
});

it.each([
  ['damaged', (items, key) => items.set(key, '{')],
  ['missing', (items, key) => items.delete(key)],
])('names a %s month and loads the older one', async (_, damageKey) => {
  const { device } = await renderArchivedActivity();
  const { items } = device.storage;
  for (const key of [...items.keys()]) if (key.includes('2026-12')) damageKey(items, key);

  await scrollToListEnd();

  expect(screen.getByRole('alert')).toHaveTextContent(/from December 2026 did not load/);
  expect(getRowLabels()).toEqual([RECENT_ROW, OCTOBER_ROW]);
});

it('keeps the loaded entries and shows a notice when a read fails', async () => {
  const { device } = await renderArchivedActivity();
  device.storage.store.setState({ isUnreadable: true });

  await scrollToListEnd();

  expect(screen.getByRole('alert')).toHaveTextContent(/from December 2026, October 2026/);
  expect(getRowLabels()).toEqual([RECENT_ROW]);
});

it('loads the failed month on Retry', async () => {
  const { device } = await renderArchivedActivity();
  device.storage.store.setState({ isUnreadable: true });
  await scrollToListEnd();
  device.storage.store.setState({ isUnreadable: false });

  await pressButton('Retry');

  expect(screen.queryByRole('alert')).toBeNull();
  expect(getRowLabels()).toEqual([RECENT_ROW, DECEMBER_ROW]);
});
