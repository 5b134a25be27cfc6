import { createFakeDevice } from '../../dev/createFakeDevice';
import { launchStoreOnDevice } from '../launchStore';
import { createFaultInjector } from './injectFault';
import { readFullLedger } from './readFullLedger';

const INITIAL = {
  balance: 15,
  light: 0,
  entryCount: 1,
  shieldedIds: ['glimpse'],
  tier: 'free',
  hasReminder: false,
};
const UNLOCKED = { balance: 10, entryCount: 2, shieldedIds: [] };

const spendFiveMinutes = ({ actions }) => actions.spendMinutes(5);
const recordPushup = ({ actions }) => actions.recordRep('pushup', 'full');

function pickItems({ actions, device }, itemIds) {
  device.screenTime.setNextPickerResult(itemIds);
  return actions.pickItems();
}

/** After a fault and a restart, the state is `INITIAL` with all of `before` or all of `after`. */
const CASES = [
  { name: 'spending', runAction: spendFiveMinutes, after: UNLOCKED },
  {
    name: 'extending a window',
    prepareState: spendFiveMinutes,
    runAction: spendFiveMinutes,
    waitMinutes: 6,
    before: { balance: 10, entryCount: 2 },
    after: { balance: 5, entryCount: 3, shieldedIds: [] },
  },
  {
    name: 'relocking',
    prepareState: spendFiveMinutes,
    runAction: ({ actions }) => actions.relockApps(),
    before: UNLOCKED,
    after: { entryCount: 3 },
  },
  {
    name: 'importing a Shield spend',
    prepareState: ({ device }) => device.screenTime.pressShieldButton('secondary'),
    runAction: ({ actions }) => actions.refreshApp(),
    before: UNLOCKED,
    after: UNLOCKED,
  },
  {
    name: 'recording a rep',
    runAction: recordPushup,
    after: { balance: 16, light: 1, entryCount: 2 },
  },
  {
    name: 'finishing a workout',
    prepareState: recordPushup,
    runAction: ({ actions }) => actions.finishWorkout(),
    before: { balance: 16, light: 1, entryCount: 2 },
    after: { balance: 16, light: 1, entryCount: 2 },
  },
  {
    name: 'claiming steps',
    runAction: ({ actions }) => actions.claimSteps(),
    after: { balance: 25, light: 10, entryCount: 2 },
  },
  {
    name: 'completing a Daily Reset',
    runAction: async ({ actions }) => actions.recordResetProgress(await actions.startReset(), 9),
    after: { balance: 20, light: 10, entryCount: 2 },
  },
  {
    name: 'changing the selection',
    runAction: (app) => pickItems(app, ['chirp']),
    after: { shieldedIds: ['chirp'] },
  },
  {
    name: 'clearing the selection',
    runAction: ({ actions }) => actions.clearSelection(),
    after: { shieldedIds: [] },
  },
  {
    name: 'keeping an item after a lapse',
    setup: { lockedItemIds: ['glimpse', 'chirp'] },
    runAction: ({ actions }) => actions.keepItem(1),
    after: { shieldedIds: ['chirp'] },
  },
  {
    name: 'buying Pro after a lapse',
    setup: { lockedItemIds: ['glimpse', 'chirp'] },
    runAction: ({ actions }) => actions.buyPlan('monthly'),
    after: { tier: 'pro', shieldedIds: ['glimpse', 'chirp'] },
  },
  {
    name: 'enabling the reminder',
    runAction: ({ actions }) => actions.setReminderEnabled(true),
    after: { hasReminder: true },
  },
  {
    name: 'archiving',
    prepareState: ({ device }) => device.clock.setTime(new Date('2027-03-01T10:00:00Z')),
    runAction: ({ actions }) => actions.archiveHistory(),
    after: {},
  },
];

async function observeState(app) {
  const { screenTime, notifications } = app.device;
  await app.actions.archiveHistory();
  return {
    balance: app.getData().wallet.balanceMinutes,
    light: app.getData().creature.light,
    entryCount: (await readFullLedger(app)).length,
    shieldedIds: ['glimpse', 'chirp'].filter(screenTime.isShielded),
    tier: app.getData().entitlement.tier,
    hasReminder: notifications.store.getState().reminder !== null,
  };
}

async function runWithFault(
  { setup, prepareState, runAction, waitMinutes = 0 },
  faultKind,
  callIndex,
) {
  const device = await createFakeDevice({ balanceMinutes: 15, todayStepCount: 2_400, ...setup });
  const { faultyDevice, armFault, wasFaultReached } = createFaultInjector(device);
  const app = await launchStoreOnDevice(faultyDevice);
  await prepareState?.(app);

  armFault(faultKind, callIndex);
  runAction(app).catch(app.actions.reportError);
  await jest.advanceTimersByTimeAsync(0);
  app.killApp();
  device.clock.advanceTime(waitMinutes * 60_000);

  return {
    state: await observeState(await launchStoreOnDevice(device)),
    hasFaulted: wasFaultReached(),
  };
}

describe.each(['stop', 'failure'])(
  'with a %s at each storage write and native call',
  (faultKind) => {
    it.each(CASES)('$name is applied wholly or not at all', async (testCase) => {
      const stateBefore = { ...INITIAL, ...testCase.before };
      const stateAfter = { ...INITIAL, ...testCase.after };

      const results = [];
      do {
        results.push(await runWithFault(testCase, faultKind, results.length));
      } while (results.at(-1).hasFaulted);

      expect(results.length).toBeGreaterThan(2);
      for (const { state } of results) expect([stateBefore, stateAfter]).toContainEqual(state);
      expect(results.at(-1).state).toEqual(stateAfter);
    });
  },
);
