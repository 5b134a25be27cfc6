import * as fc from 'fast-check';

import { calculateClaimableReward } from '../../src/domain/steps/stepCredits';
import { sumMinutes } from '../../src/domain/wallet/minutes';
import { readAppData } from '../../src/storage/appDataStorage';
import { launchStore } from '../launchStore';
import { commandArbitrary, runCommand, userCommandArbitrary } from './commands';
import { PROPERTY_PARAMETERS } from './propertyParameters';
import { readFullLedger } from './readFullLedger';

/** An ordinary day, and 10 minutes before New York repeats an hour. */
const START_TIMES = ['2027-01-09T10:00:00Z', '2027-11-07T05:50:00Z'];

/** Runs random command sequences and calls `assertInvariant` after each batch of 1 to 4 commands. */
function checkInvariant(assertInvariant, command = commandArbitrary) {
  const batch = fc.array(command, { minLength: 1, maxLength: 4 });
  const batches = fc.array(batch, { maxLength: 30, size: 'max' });

  const property = fc.asyncProperty(
    fc.constantFrom(...START_TIMES),
    batches,
    async (startTime, commandBatches) => {
      jest.clearAllTimers();
      setTimeZone('America/New_York');
      const app = await launchStore({
        startTime,
        plan: 'monthly',
        lockedItemIds: ['glimpse', 'chirp'],
      });
      const model = { app, repMinutes: 0, stepCount: 0, resetCount: 0 };
      for (const commands of commandBatches) {
        const previousData = model.app.getData();
        for (const nextCommand of commands) await runCommand(model, nextCommand);
        await assertInvariant({ ...model, previousData });
      }
    },
  );
  return fc.assert(property, PROPERTY_PARAMETERS);
}

function sumEntries(ledger, kind) {
  return sumMinutes(ledger.filter((entry) => entry.kind === kind).map((entry) => entry.minutes));
}

function calculateLightAfterClaim({ creature, stepDays }) {
  return creature.light + calculateClaimableReward(stepDays).light;
}

it('keeps the balance equal to the sum of the ledger', () =>
  checkInvariant(async ({ app }) => {
    const ledger = await readFullLedger(app);
    expect(app.getData().wallet.balanceMinutes).toBe(
      sumMinutes(ledger.map((entry) => entry.minutes)),
    );
  }));

it('never has a negative balance', () =>
  checkInvariant(({ app }) => {
    expect(app.getData().wallet.balanceMinutes).toBeGreaterThanOrEqual(0);
  }));

it('never lowers the light or the form', () =>
  checkInvariant(({ app, previousData }) => {
    expect(app.getData().creature.light).toBeGreaterThanOrEqual(previousData.creature.light);
    expect(app.getData().creature.form).toBeGreaterThanOrEqual(previousData.creature.form);
  }));

it('credits nothing twice', () =>
  checkInvariant(async ({ app, repMinutes, stepCount, resetCount }) => {
    const ledger = await readFullLedger(app);
    expect(sumEntries(ledger, 'reps')).toBe(repMinutes);
    expect(sumEntries(ledger, 'reset')).toBe(resetCount * 5);
    expect(sumEntries(ledger, 'steps')).toBeLessThanOrEqual(Math.floor(stepCount / 1_000) * 5);
  }));

it('never loses a recorded thousand steps', () =>
  checkInvariant(({ app, previousData }) => {
    expect(calculateLightAfterClaim(app.getData())).toBeGreaterThanOrEqual(
      calculateLightAfterClaim(previousData),
    );
  }));

it('stores only data that loads unchanged', () =>
  checkInvariant(async ({ app }) => {
    expect(await readAppData(app.device.storage, new Date())).toMatchObject({
      repairCount: 0,
      status: 'valid',
      data: app.getData(),
    });
  }));

it('never overlaps two step days', () =>
  checkInvariant(({ app }) => {
    const boundaries = app
      .getData()
      .stepDays.toSorted((first, second) => first.date.localeCompare(second.date))
      .flatMap((day) => [day.startsAt, day.endsAt]);
    expect(boundaries).toEqual([...boundaries].sort());
  }));

it('never refunds more than was spent since the previous refund', () =>
  checkInvariant(async ({ app }) => {
    // Event ids end in a sequence number. Timestamps are out of order after a clock change.
    const getSequence = (entry) => Number(entry.id.split('-').at(-1));
    const ledger = (await readFullLedger(app)).toSorted(
      (first, second) => getSequence(first) - getSequence(second),
    );
    let refundableMinutes = 0;
    for (const { kind, minutes } of ledger) {
      if (kind === 'spend') refundableMinutes -= minutes;
      if (kind !== 'refund') continue;
      expect(minutes).toBeLessThanOrEqual(refundableMinutes);
      refundableMinutes = 0;
    }
  }));

it('leaves apps open after a reconcile only during a paid window', () =>
  checkInvariant(async ({ app }) => {
    await app.actions.reconcileLock();
    const { unlockStartedAt, unlockStartedWith } = app.getData().wallet;
    const isOpen = !app.device.screenTime.isShielded('glimpse');
    expect(isOpen).toBe(unlockStartedAt !== null);
    if (!isOpen) return;
    const elapsedMs = app.device.clock.getCurrentTime() - new Date(unlockStartedAt);
    expect(elapsedMs).toBeGreaterThanOrEqual(0);
    expect(elapsedMs).toBeLessThan(unlockStartedWith * 60_000);
  }));

it('logs no error without a fault', () =>
  checkInvariant(({ app }) => {
    expect(app.device.operatingSystem.loggedErrors).toEqual([]);
  }, userCommandArbitrary));
