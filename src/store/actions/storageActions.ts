import type { ActionContext } from '../actionContext';

export function createStorageActions({ database, runTransaction }: ActionContext) {
  return {
    archiveHistory: database.archiveHistory,
    loadHistorySummary: database.loadHistorySummary,
    checkNewBest: database.checkNewBest,
    readArchivedMonth: database.readArchivedMonth,
    verifyStorage: database.verifyStorage,
    dismissRepairNotice: () =>
      runTransaction(({ data, commit }) => commit({ ...data, hasRepairNotice: false })),
  };
}
