import * as fc from 'fast-check';

import { CALL_TIMEOUT_MS } from '../../src/services/callTimeouts';
import { APP_DATA_KEY } from '../../src/storage/appDataStorage';
import { launchStoreOnDevice } from '../launchStore';

const MINUTE_MS = 60_000;
const DAY_MS = 1_440 * MINUTE_MS;

const durationMs = fc.oneof(
  { weight: 4, arbitrary: fc.integer({ min: 1, max: 20 * MINUTE_MS }) },
  { weight: 2, arbitrary: fc.integer({ min: 1, max: 2 * DAY_MS }) },
  { weight: 1, arbitrary: fc.integer({ min: 1, max: 40 * DAY_MS }) },
);

async function restartApp(model) {
  model.app.killApp();
  model.app.device.lifecycle.setState('active');
  model.app = await launchStoreOnDevice(model.app.device);
}

/**
 * Each command has an argument generator and an effect on the model, which holds the running `app`
 * and an independent record of what the user did.
 */
const USER_COMMANDS = {
  earnReps: [
    fc.integer({ min: 1, max: 12 }),
    async (model, repCount) => {
      for (let index = 0; index < repCount; index++)
        await model.app.actions.recordRep('pushup', 'full');
      await model.app.actions.recordRep('pushup', 'partial');
      await model.app.actions.finishWorkout();
      model.repMinutes += repCount + 0.5;
    },
  ],
  addSteps: [
    fc.integer({ min: 1, max: 6_000 }),
    (model, stepCount) => {
      model.app.device.steps.addSteps(stepCount);
      model.stepCount += stepCount;
    },
  ],
  claimSteps: [
    fc.constant(null),
    ({ app }) => app.actions.refreshSteps().then(app.actions.claimSteps),
  ],
  completeResetTwice: [
    fc.constant(null),
    async (model) => {
      const run = await model.app.actions.startReset();
      if (!run) return;
      await model.app.actions.recordResetProgress(run, 9);
      await model.app.actions.recordResetProgress(run, 9);
      model.resetCount += 1;
    },
  ],
  spendInApp: [
    fc.constantFrom(5, 15, 30, 'all'),
    ({ app }, choice) => app.actions.spendMinutes(choice),
  ],
  spendOnShield: [
    fc.constant(null),
    ({ app }) => app.device.screenTime.pressShieldButton('secondary'),
  ],
  relockApps: [fc.constant(null), ({ app }) => app.actions.relockApps()],
  advanceTime: [durationMs, ({ app }, elapsedMs) => app.device.clock.advanceTime(elapsedMs)],
  shiftClock: [
    fc.tuple(fc.constantFrom(-1, 1), durationMs),
    ({ app }, [sign, offsetMs]) => {
      const { clock } = app.device;
      clock.setTime(new Date(clock.getCurrentTime().getTime() + sign * offsetMs));
    },
  ],
  changeTimeZone: [
    fc.constantFrom(
      'America/New_York',
      'Europe/Madrid',
      'Asia/Kolkata',
      'Pacific/Kiritimati',
      'Pacific/Pago_Pago',
    ),
    (_, timeZone) => setTimeZone(timeZone),
  ],
  changeSubscription: [
    fc.constantFrom('monthly', null),
    ({ app }, plan) => app.device.billing.sendUpdate(plan),
  ],
  setMonitorRunning: [
    fc.boolean(),
    ({ app }, isMonitorRunning) => app.device.screenTime.store.setState({ isMonitorRunning }),
  ],
  changeLifecycle: [
    fc.constantFrom('background', 'active'),
    ({ app }, state) => app.device.lifecycle.setState(state),
  ],
  restartApp: [fc.constant(null), restartApp],
  rebootPhone: [
    fc.constant(null),
    (model) => {
      model.app.device.clock.reboot();
      return restartApp(model);
    },
  ],
};

const FAULT_COMMANDS = {
  /** One of the calls that the app has made hangs during a command, and then answers again. */
  hangCall: [
    fc.tuple(fc.nat(), createCommandArbitrary(USER_COMMANDS)),
    async (model, [callIndex, command]) => {
      const { nativeCalls } = model.app.device;
      const callNames = [...new Set(nativeCalls.history)].sort();
      const callName = callNames[callIndex % callNames.length];
      nativeCalls.setFault(callName, 'hang');
      let isSettled = false;
      const run = runCommand(model, command)
        .catch(rethrowUnlessTimeout)
        .finally(() => (isSettled = true));
      while (!isSettled) await jest.advanceTimersByTimeAsync(CALL_TIMEOUT_MS);
      await run;
      nativeCalls.setFault(callName, undefined);
      await jest.advanceTimersByTimeAsync(2 * CALL_TIMEOUT_MS);
      await model.app.actions.refreshApp();
    },
  ],
  /** The user taps Retry after the read error. */
  failReadAtLaunch: [
    fc.subarray([`${APP_DATA_KEY}.backup`]),
    async (model, backupKeys) => {
      model.app.device.storage.failNextRead(APP_DATA_KEY, ...backupKeys);
      await restartApp(model);
      await model.app.actions.refreshApp();
    },
  ],
};

function rethrowUnlessTimeout(error) {
  if (error.name !== 'CallTimeoutError') throw error;
}

function createCommandArbitrary(commands) {
  return fc.oneof(
    ...Object.entries(commands).map(([name, [argument]]) =>
      fc.record({ name: fc.constant(name), argument }),
    ),
  );
}

const COMMANDS = { ...USER_COMMANDS, ...FAULT_COMMANDS };

export const userCommandArbitrary = createCommandArbitrary(USER_COMMANDS);
export const commandArbitrary = createCommandArbitrary(COMMANDS);

export async function runCommand(model, { name, argument }) {
  const [, applyEffect] = COMMANDS[name];
  await applyEffect(model, argument);
  await jest.advanceTimersByTimeAsync(0);
}
