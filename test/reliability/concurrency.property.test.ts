import * as fc from 'fast-check';

import { createFakeDevice } from '../../dev/createFakeDevice';
import { calculateClaimableReward } from '../../src/domain/steps/stepCredits';
import { interceptCalls } from '../../src/services/interceptCalls';
import { createAppStore } from '../../src/store/createAppStore';
import { launchStoreOnDevice } from '../launchStore';
import { PROPERTY_PARAMETERS } from './propertyParameters';

const INITIAL_BALANCE_MINUTES = 15;
const CLAIMABLE_MINUTES = 10;

const OPERATIONS = {
  refreshApp: ({ actions }) => actions.refreshApp(),
  refreshSteps: ({ actions }) => actions.refreshSteps(),
  archiveHistory: ({ actions }) => actions.archiveHistory(),
  claimSteps: ({ actions }) => actions.claimSteps(),
  recordRep: ({ actions }) => actions.recordRep('pushup', 'full'),
  finishWorkout: ({ actions }) => actions.finishWorkout(),
  spendInApp: ({ actions }) => actions.spendMinutes(5),
  spendOnShield: ({ device }) => device.screenTime.pressShieldButton('secondary'),
  relockApps: ({ actions }) => actions.relockApps(),
  buyPlan: ({ actions }) => actions.buyPlan('monthly'),
  restorePurchases: ({ actions }) => actions.restorePurchases(),
};

/**
 * Starts the operations and delivers each native response in the order that `scheduler` chooses.
 * Returns the app after an offline restart. The clock is constant, so a refund equals its spend.
 */
async function runConcurrently(scheduler, operationNames) {
  jest.clearAllTimers();
  const device = await createFakeDevice({
    balanceMinutes: INITIAL_BALANCE_MINUTES,
    todayStepCount: 2_400,
  });
  device.clock.setTime(new Date('2027-03-01T10:00:00Z'));
  const { actions } = createAppStore(
    interceptCalls(device, (runCall, _, methodName) => {
      const result = runCall();
      return result instanceof Promise ? scheduler.schedule(result, methodName) : result;
    }),
  );
  await scheduler.waitFor(actions.refreshSteps());

  const operations = operationNames.map((name) =>
    scheduler.schedule(Promise.resolve(), name).then(() => OPERATIONS[name]({ actions, device })),
  );
  await scheduler.waitFor(Promise.all(operations));
  await scheduler.waitIdle();
  device.billing.store.setState({ outcome: 'offline' });
  return launchStoreOnDevice(device);
}

function checkInvariant(assertInvariant) {
  const operationNames = fc.array(fc.constantFrom(...Object.keys(OPERATIONS)), {
    minLength: 2,
    maxLength: 20,
    size: 'max',
  });
  const property = fc.asyncProperty(fc.scheduler(), operationNames, async (scheduler, names) => {
    assertInvariant(await runConcurrently(scheduler, names), names);
  });
  return fc.assert(property, PROPERTY_PARAMETERS);
}

it('neither loses nor duplicates a minute', () =>
  checkInvariant(({ getData }, operationNames) => {
    const { wallet, stepDays } = getData();
    const repCount = operationNames.filter((name) => name === 'recordRep').length;
    expect(
      wallet.balanceMinutes + wallet.unlockStartedWith + calculateClaimableReward(stepDays).minutes,
    ).toBe(INITIAL_BALANCE_MINUTES + CLAIMABLE_MINUTES + repCount);
  }));

it('keeps a purchase', () =>
  checkInvariant(({ getData }, operationNames) => {
    expect(getData().entitlement.tier).toBe(operationNames.includes('buyPlan') ? 'pro' : 'free');
  }));

it('logs no error other than a rejected unlock', () =>
  checkInvariant(({ device }) => {
    // The native layer rejects a deadline that a simultaneous Shield spend has already set.
    expect(
      device.operatingSystem.loggedErrors.filter(({ operationName }) => operationName !== 'unlock'),
    ).toEqual([]);
  }));
