import { createFakeDevice } from '../../dev/createFakeDevice';
import { calculateClaimableReward } from '../../src/domain/stepCredits';
import { APP_DATA_KEY } from '../../src/storage/appDataStorage';
import { launchStoreOnDevice } from '../launchStore';
import { FAULT_CASES, INITIAL_STATE } from './faultCases';
import { createFaultInjector } from './injectFault';
import { readFullLedger } from './readFullLedger';

async function observeState(app) {
  const { screenTime, notifications } = app.device;
  await app.actions.archiveHistory();
  const { creature, entitlement, lockSelection, settings, stepDays, wallet } = app.getData();
  return {
    balance: wallet.balanceMinutes,
    light: creature.light,
    entryCount: (await readFullLedger(app)).length,
    shieldedIds: screenTime.store.getState().shieldedItemIds,
    tier: entitlement.tier,
    reminderHour: notifications.store.getState().reminder?.firstDeliveryAt.getHours() ?? null,
    isRevoked: lockSelection?.isRevoked ?? false,
    lastShownForm: creature.lastShownForm,
    claimableMinutes: calculateClaimableReward(stepDays).minutes,
    shieldLocaleTag: screenTime.store.getState().snapshot.localeTag,
    spokenCuesEnabled: settings.spokenCuesEnabled,
    hasAcceptedDisclaimer: settings.disclaimerAcceptedAt !== null,
    hasAcceptedWorkoutDisclaimer: settings.workoutDisclaimerAcceptedAt !== null,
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

  return { restartedApp: await launchStoreOnDevice(device), hasFaulted: wasFaultReached() };
}

/** Returns the restarted app after a fault at each call. The last one ran without a fault. */
async function runWithEachFault(testCase, faultKind) {
  const results = [];
  do {
    results.push(await runWithFault(testCase, faultKind, results.length));
  } while (results.at(-1).hasFaulted);

  expect(results.length).toBeGreaterThan(2);
  return results.map((result) => result.restartedApp);
}

describe.each(['stop', 'failure'])(
  'with a %s at each storage write and native call',
  (faultKind) => {
    it.each(FAULT_CASES)('$name leaves a committed state', async (testCase) => {
      const { before, intermediate = before, after } = testCase;
      const allowedStates = [before, intermediate, after].map((changes) => ({
        ...INITIAL_STATE,
        ...changes,
      }));

      const apps = await runWithEachFault(testCase, faultKind);

      const states = await Promise.all(apps.map(observeState));
      for (const state of states) expect(allowedStates).toContainEqual(state);
      expect(states.at(-1)).toEqual(allowedStates.at(-1));
    });

    it('Start over keeps the invalid data', async () => {
      const invalidJson = '{"broken';
      const testCase = {
        setup: { storedData: 'invalid' },
        prepareState: ({ device }) => device.storage.items.set(APP_DATA_KEY, invalidJson),
        runAction: ({ actions }) => actions.replaceUnreadableData(),
      };

      for (const { device } of await runWithEachFault(testCase, faultKind)) {
        expect([...device.storage.items.values()]).toContain(invalidJson);
      }
    });
  },
);
