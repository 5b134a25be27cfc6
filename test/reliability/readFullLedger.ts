import { mergeHistories } from '../../src/domain/history/archiving';

/** Returns the archived and recent ledger entries of a launched store. */
export async function readFullLedger({ actions, getData }) {
  const archives = await Promise.all(getData().archive.months.map(actions.readArchivedMonth));
  return [...archives.map((archive) => archive.data), getData()].reduce(mergeHistories).ledger;
}
