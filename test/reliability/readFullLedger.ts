import { mergeHistories } from '../../src/domain/archiving';

/** Returns the archived and recent ledger entries of a launched store. */
export async function readFullLedger({ device, actions, getData }) {
  const months = [...device.storage.items.keys()].flatMap((key) => key.match(/\d{4}-\d\d$/) ?? []);
  const archives = await Promise.all(months.map(actions.readArchivedMonth));
  return [...archives, getData()].reduce(mergeHistories).ledger;
}
