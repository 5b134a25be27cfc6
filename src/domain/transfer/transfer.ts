import { hasCompletedReset } from '../dailyReset/dailyReset';
import { createInitialData } from '../initialData';
import type { AppData } from '../records';
import { mergeStepCredits } from '../steps/stepDays';
import { NO_UNLOCK_WINDOW } from '../wallet/wallet';

/** The part of `data` that moves. Every other field belongs to one phone, such as tokens and Pro. */
function selectPortableData(data: AppData) {
  const { installDay, settings, creature, archive, transfer } = data;
  const { ledger, workoutSessions, resetRuns, stepDays, keepEvents } = data;
  return {
    installDay,
    settings,
    wallet: { ...data.wallet, ...NO_UNLOCK_WINDOW },
    // A pending change can hold lock tokens, and a clock reading is valid on one phone only.
    limits: {
      ...data.limits,
      pendingChanges: [],
      isExceptionRequested: false,
      clockReference: null,
    },
    creature,
    archive,
    transfer,
    ledger,
    workoutSessions,
    resetRuns,
    stepDays,
    keepEvents,
  };
}

/** Returns `data` with the initial value in each field that does not move. */
export function createExportData(data: AppData, now: Date): AppData {
  return { ...createInitialData(data.archive.id, now), ...selectPortableData(data) };
}

/** Importing a history that is already on the phone would bring back minutes that were spent. */
export function isSameHistory(phoneData: AppData, fileData: AppData): boolean {
  return fileData.transfer.historyIds.some((id) => phoneData.transfer.historyIds.includes(id));
}

/** Replaces the phone's history, but keeps its light, its step credits and its used free Reset. */
export function mergeImportedData(phoneData: AppData, fileData: AppData, now: Date): AppData {
  const isPhoneBrighter = phoneData.creature.light > fileData.creature.light;
  const name = fileData.creature.name ?? phoneData.creature.name;
  return {
    ...phoneData,
    ...selectPortableData(fileData),
    activeWorkout: null,
    hasRepairNotice: false,
    creature: isPhoneBrighter ? { ...phoneData.creature, name } : fileData.creature,
    stepDays: mergeStepCredits(fileData, phoneData.stepDays, now),
    transfer: {
      ...fileData.transfer,
      historyIds: [...fileData.transfer.historyIds, ...phoneData.transfer.historyIds],
      hasReplacedCompletedReset:
        fileData.transfer.hasReplacedCompletedReset || hasCompletedReset(phoneData),
    },
  };
}
