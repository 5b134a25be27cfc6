import type { ActionDependencies } from '../actionDependencies';

export function createStorageActions({ database, runTransaction }: ActionDependencies) {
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
