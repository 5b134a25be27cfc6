import { fireEvent, screen } from '@testing-library/react-native';

import { archiveLedgerMonths } from '../../../../../test/archiveLedgerMonths';
import { launchStore } from '../../../../../test/launchStore';
import { pressButton, renderAppOnDevice, simulateEvent } from '../../../../../test/renderApp';
import { getRowLabels } from './getRowLabels';

const OCTOBER_ROW = '1,000 steps, +5 min, 10:00 AM';
const DECEMBER_ROW = '2,000 steps, +10 min, 10:00 AM';
const RECENT_ROW = '3,000 steps, +15 min, 10:00 AM';

async function scrollToListEnd() {
  await simulateEvent(() => fireEvent(screen.getByText('Today'), 'endReached'));
}

/** Opens History with one claim each in October, December and today. November has no archive. */
async function renderArchivedLedger() {
  const { device, actions, killApp } = await launchStore({ startTime: '2026-10-10T09:00Z' });
  for (const [index, date] of ['2026-10-10', '2026-12-15', '2027-02-01'].entries()) {
    device.clock.setTime(new Date(`${date}T10:00Z`));
    device.steps.addSteps((index + 1) * 1_000);
    await actions.refreshSteps();
    await actions.claimSteps();
  }
  killApp();
  await archiveLedgerMonths(device, ['2026-10', '2026-12']);

  const app = await renderAppOnDevice(device);
  await pressButton('Activity');

  const getItem = jest.spyOn(device.storage, 'getItem');
  const getReadMonths = () => getItem.mock.calls.flatMap(([key]) => key.match(/\d{4}-\d\d$/) ?? []);
  await pressButton('History');
  return { ...app, getReadMonths };
}

it('reads no archive on opening', async () => {
  const { getReadMonths } = await renderArchivedLedger();

  expect(getReadMonths()).toEqual([]);
});

it('loads one month at the end of the list', async () => {
  await renderArchivedLedger();

  await scrollToListEnd();

  expect(getRowLabels()).toEqual([RECENT_ROW, DECEMBER_ROW]);
});

it('continues past an empty month', async () => {
  await renderArchivedLedger();
  await scrollToListEnd();

  await scrollToListEnd();

  expect(getRowLabels()).toEqual([RECENT_ROW, DECEMBER_ROW, OCTOBER_ROW]);
});

it('reads each month once and stops at the first', async () => {
  const { getReadMonths } = await renderArchivedLedger();

  await scrollToListEnd();
  await scrollToListEnd();
  await scrollToListEnd();

  expect(getReadMonths()).toEqual(['2026-12', '2026-10']);
});

describe.each([
  ['damaged', (items, key) => items.set(key, '{')],
  ['missing', (items, key) => items.delete(key)],
])('with a %s month', (_, damageKey) => {
  beforeEach(async () => {
    const { items } = (await renderArchivedLedger()).device.storage;
    for (const key of [...items.keys()]) if (key.includes('2026-12')) damageKey(items, key);
    await scrollToListEnd();
  });

  it('names the month', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/from December 2026 did not load/);
  });

  it('loads the older month', () => {
    expect(getRowLabels()).toEqual([RECENT_ROW, OCTOBER_ROW]);
  });
});

describe('after a failed read', () => {
  beforeEach(async () => {
    const { storage } = (await renderArchivedLedger()).device;
    storage.store.setState({ isUnreadable: true });
    await scrollToListEnd();
    storage.store.setState({ isUnreadable: false });
  });

  it('keeps the loaded entries', () => {
    expect(getRowLabels()).toEqual([RECENT_ROW]);
  });

  it('loads the failed months on Retry', async () => {
    await pressButton('Retry');

    expect(getRowLabels()).toEqual([RECENT_ROW, DECEMBER_ROW, OCTOBER_ROW]);
  });

  it('removes the notice on Retry', async () => {
    await pressButton('Retry');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});
