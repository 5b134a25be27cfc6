import { createFakeDevice } from '../../dev/createFakeDevice';
import { calculateClaimableReward } from '../../src/domain/steps/stepCredits';
import { CALL_TIMEOUT_MS } from '../../src/services/callTimeouts';
import { APP_DATA_KEY } from '../../src/storage/appDataStorage';
import { launchStoreOnDevice } from '../launchStore';
import { FAULT_CASES, INITIAL_STATE } from './faultCases';
import { createFaultInjector } from './faultInjector';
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

/** Without `fault`, the run only records the action's native calls. */
async function runWithFault({ setup, prepareState, runAction, waitMinutes = 0 }, fault?) {
  jest.clearAllTimers();
  const device = await createFakeDevice({ balanceMinutes: 15, todayStepCount: 2_400, ...setup });
  const { faultyDevice, startRecording, callNames } = createFaultInjector(device);
  const app = await launchStoreOnDevice(faultyDevice);
  await prepareState?.(app);
  await jest.advanceTimersByTimeAsync(0);

  startRecording(fault);
  runAction(app).catch(app.actions.reportError);
  await jest.advanceTimersByTimeAsync(fault?.kind === 'hang' ? CALL_TIMEOUT_MS : 0);
  app.killApp();
  device.clock.advanceTime(waitMinutes * 60_000);

  return { restartedApp: await launchStoreOnDevice(device), callNames };
}

/** Observes the restarted app after a fault at each call. The last one ran without a fault. */
async function runWithEachFault(testCase, kind, observeApp) {
  const { restartedApp, callNames } = await runWithFault(testCase);
  expect(callNames.length).toBeGreaterThan(1);

  const faultlessObservation = await observeApp(restartedApp);

  const observations = [];
  for (const [callIndex, callName] of callNames.entries()) {
    const run = await runWithFault(testCase, {
      kind,
      callIndex,
      callName,
      asyncCallNames: callNames,
    });
    observations.push(await observeApp(run.restartedApp));
  }
  return [...observations, faultlessObservation];
}

describe.each(['stop', 'failure', 'hang'])(
  'with a %s at each storage write and native call',
  (faultKind) => {
    it.each(FAULT_CASES)('$name leaves a committed state', async (testCase) => {
      const { before, intermediate = before, after } = testCase;
      const allowedStates = [before, intermediate, after].map((changes) => ({
        ...INITIAL_STATE,
        ...changes,
      }));

      const states = await runWithEachFault(testCase, faultKind, observeState);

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

      const readValues = ({ device }) => [...device.storage.items.values()];
      for (const values of await runWithEachFault(testCase, faultKind, readValues)) {
        expect(values).toContain(invalidJson);
      }
    });
  },
);
