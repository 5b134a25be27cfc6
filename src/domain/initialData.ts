import { createEmptyHistory } from './archiving';
import { getDayKey } from './calendar';
import { FREE_ENTITLEMENT } from './entitlement';
import { EMPTY_TOTALS } from './historyTotals';
import type { AppData } from './records';
import { NO_UNLOCK_WINDOW } from './wallet';

export function createInitialData(archiveId: string, now: Date): AppData {
  return {
    installDay: getDayKey(now),
    settings: {
      id: 'singleton',
      disclaimerAcceptedAt: null,
      workoutDisclaimerAcceptedAt: null,
      reminderEnabled: false,
      reminderHour: 8,
      reminderMinute: 0,
      language: 'system',
      spokenCuesEnabled: true,
    },
    lockSelection: null,
    wallet: { id: 'singleton', balanceMinutes: 0, ...NO_UNLOCK_WINDOW },
    creature: { id: 'singleton', light: 0, form: 1, lastEvolvedAt: null, lastShownForm: 1 },
    entitlement: FREE_ENTITLEMENT,
    activeWorkout: null,
    importedEventIds: [],
    archive: { id: archiveId, monthRange: null, totals: EMPTY_TOTALS, stepsCreditedUntil: null },
    ...createEmptyHistory(),
  };
}
