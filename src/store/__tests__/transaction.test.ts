import { createFakeDevice } from '../../../dev/createFakeDevice';
import { createStateStore } from '../appState';
import { createDatabase } from '../database/createDatabase';

async function openDatabase() {
  const device = await createFakeDevice({ balanceMinutes: 15 });
  const stateStore = createStateStore(device);
  const database = createDatabase(stateStore, device);
  await database.loadData();
  return { ...database, getData: () => stateStore.getState().data };
}

const addNotice = (data) => ({ ...data, hasRepairNotice: true });

it('applies a change before its write has finished', async () => {
  const { runTransaction, getData } = await openDatabase();

  void runTransaction(({ data, commit }) => commit(addNotice(data)));

  expect(getData().hasRepairNotice).toBe(true);
});

it('changes nothing when the callback throws after a commit', async () => {
  const { runTransaction, getData } = await openDatabase();

  const result = runTransaction(({ data, commit }) => {
    commit(addNotice(data));
    throw new Error('Simulated failure');
  });

  await expect(result).rejects.toThrow('Simulated failure');
  expect(getData().hasRepairNotice).toBe(false);
});

it('refuses a commit after the callback has returned', async () => {
  const { runTransaction } = await openDatabase();

  const { data, commit } = await runTransaction((transaction) => transaction);

  expect(() => commit(addNotice(data))).toThrow('after its transaction');
});

it('refuses a nested transaction', async () => {
  const { runTransaction } = await openDatabase();

  await expect(runTransaction(() => runTransaction(() => {}))).rejects.toThrow(
    'inside a transaction',
  );
});

it('refuses a transaction before the data is loaded', async () => {
  const device = await createFakeDevice();
  const { runTransaction } = createDatabase(createStateStore(device), device);

  await expect(runTransaction(() => {})).rejects.toThrow('received "loading"');
});
