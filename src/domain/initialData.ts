import { FREE_ENTITLEMENT } from './billing/entitlement';
import { getDayKey } from './calendar';
import { createEmptyHistory } from './history/archiving';
import { EMPTY_TOTALS } from './history/historyTotals';
import { INITIAL_LIMITS } from './limits/limits';
import type { AppData } from './records';
import { NO_UNLOCK_WINDOW } from './wallet/wallet';

export function createInitialData(archiveId: string, now: Date): AppData {
  return {
    installDay: getDayKey(now),
    settings: {
      id: 'singleton',
      disclaimerAcceptedAt: null,
      workoutDisclaimerAcceptedAt: null,
      resetStance: 'standing',
      reminderEnabled: false,
      reminderHour: 8,
      reminderMinute: 0,
      language: 'system',
      spokenCuesEnabled: true,
      workoutExercise: 'pushup',
    },
    lockSelection: null,
    wallet: { id: 'singleton', balanceMinutes: 0, ...NO_UNLOCK_WINDOW },
    creature: {
      id: 'singleton',
      name: null,
      light: 0,
      form: 1,
      lastEvolvedAt: null,
      lastShownForm: 1,
      shownConstellationCount: 0,
    },
    limits: INITIAL_LIMITS,
    clearedItems: null,
    entitlement: FREE_ENTITLEMENT,
    purchaseAttempts: [],
    activeWorkout: null,
    importedEventIds: [],
    archive: { id: archiveId, months: [], totals: EMPTY_TOTALS },
    hasRepairNotice: false,
    transfer: { historyIds: [archiveId], lastExportedAt: null, hasReplacedCompletedReset: false },
    ...createEmptyHistory(),
  };
}
