import { addDays } from 'date-fns/addDays';

import { addLight } from '../src/domain/creature/creature';
import { createInitialData } from '../src/domain/initialData';
import { createLockSelection } from '../src/domain/lock/selection';
import type { AppData } from '../src/domain/records';
import { countFinishedConstellations } from '../src/domain/sky/sky';
import { appendLedgerEntry } from '../src/domain/wallet/ledger';
import { createProEntitlement } from './billing.fake';
import type { DeviceSetup } from './deviceSetup';
import { addCompletedReset, addSampleHistory, createEntryId } from './sampleHistory';
import { createPickedItems } from './sampleItems';

export function createSampleData(setup: DeviceSetup, now: Date): AppData {
  const at = now.toISOString();
  let data = createInitialData('sample', addDays(now, -setup.historyDayCount));
  data = addSampleHistory(data, setup.historyDayCount, now);
  if (setup.hasCompletedReset) data = addCompletedReset(data, now);
  if (setup.balanceMinutes > 0) {
    data = appendLedgerEntry(data, {
      id: createEntryId(data, now),
      at,
      kind: 'reps',
      minutes: setup.balanceMinutes,
      refId: null,
    });
  }

  const creature = addLight(data.creature, setup.light, at);
  const hasLockedItems = setup.lockedItemIds.length > 0;
  return {
    ...data,
    settings: {
      ...data.settings,
      disclaimerAcceptedAt: setup.isOnboarded ? at : null,
      workoutDisclaimerAcceptedAt: setup.hasAcceptedWorkoutDisclaimer ? at : null,
    },
    lockSelection: hasLockedItems
      ? createLockSelection(createPickedItems(setup.lockedItemIds), 'sample', now)
      : null,
    creature: {
      ...creature,
      name: setup.creatureName,
      lastShownForm: creature.form,
      shownConstellationCount: countFinishedConstellations(creature.light),
    },
    limits: { ...data.limits, rules: { ...data.limits.rules, ...setup.limitRules } },
    entitlement: setup.plan ? createProEntitlement(setup.plan, now) : data.entitlement,
  };
}
