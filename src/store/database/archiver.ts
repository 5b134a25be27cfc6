import { groupArchivableRecords, removeArchivedRecords } from '../../domain/history/archiving';
import type { FullSummary } from '../../domain/history/timeline';
import type { MonthKey, WorkoutSession } from '../../domain/records';
import { countReps } from '../../domain/workout/workout';
import type { StoreServices } from '../../services/services';
import { appendToArchive, readArchive, type Archive } from '../../storage/archiveStorage';
import type { StateStore } from '../appState';
import { coalesceTask, createTaskQueue } from '../taskQueue';
import { tryOperation } from '../tryOperation';
import { loadFullSummary } from './summaryLoader';
import type { RunTransaction } from './transaction';

export function createArchiver(
  stateStore: StateStore,
  services: StoreServices,
  runTransaction: RunTransaction,
) {
  const { clock, storage } = services;
  // Summaries load in the same queue, so that each sees one state of the archives.
  const enqueueTask = createTaskQueue();

  /** Only saved records are archived, and each is removed only after its copy is written. */
  async function archiveSavedRecords(): Promise<void> {
    const { savedData } = stateStore.getState();
    if (!savedData) return;
    for (const [month, records] of groupArchivableRecords(savedData, clock.getCurrentTime())) {
      await tryOperation(services, 'appendToArchive', async () => {
        await appendToArchive(storage, savedData.archive, month, records);
        await runTransaction(({ data, commit }) => {
          // An import may have replaced the history meanwhile.
          if (data.archive.id !== savedData.archive.id) return;
          commit(removeArchivedRecords(data, month, records));
        });
      });
    }
  }

  function summarizeCurrentData(): Promise<FullSummary> {
    const { data, savedData } = stateStore.getState();
    return loadFullSummary(services, data, savedData);
  }

  async function isNewBest(session: WorkoutSession): Promise<boolean> {
    const { data, savedData } = stateStore.getState();
    const workoutSessions = data.workoutSessions.filter(({ id }) => id !== session.id);
    const summary = await loadFullSummary(services, { ...data, workoutSessions }, savedData);
    // A month that did not load may hold a higher count.
    if (summary.failedMonths.length > 0) return false;
    return countReps(session) > (summary.bestRepCounts[session.exercise] ?? Infinity);
  }

  return {
    /** Moves old records to their monthly archives. */
    archiveHistory: coalesceTask(enqueueTask, archiveSavedRecords),

    /** Summarizes the whole history by local day. A damaged month is listed in `failedMonths`. */
    loadHistorySummary: coalesceTask(enqueueTask, summarizeCurrentData),

    /** Whether the recent `session` beats every other workout of its exercise. A first one does not. */
    checkNewBest: (session: WorkoutSession) => enqueueTask(() => isNewBest(session)),

    /** Rejects when the month's archive is damaged or missing. */
    readArchivedMonth: (month: MonthKey): Promise<Archive> =>
      readArchive(storage, stateStore.getState().data.archive, month),
  };
}
