import type { AppData } from '../../domain/records';
import type { StoreServices } from '../../services/services';
import type { StateStore } from '../appState';

/** Everything that a change to the stored data may use. */
export interface Transaction {
  data: AppData;
  now: Date;
  createId(): string;
  /** Replaces the data when the callback returns. A callback that throws changes nothing. */
  commit(data: AppData): void;
}

/** Rejects an asynchronous callback at compile time. */
type Synchronous<Result> = Result extends PromiseLike<unknown> ? never : Result;

/**
 * The only way to change the stored data. `callback` runs at once and cannot wait, so transactions
 * never interleave or block each other. The promise resolves after the write. If that fails, the
 * change stays in memory, `hasSaveError` is set, and the write is retried.
 */
export type RunTransaction = <Result>(
  callback: (transaction: Transaction) => Synchronous<Result>,
) => Promise<Result>;

export function createTransactionRunner(
  stateStore: StateStore,
  { clock, operatingSystem }: StoreServices,
  saveChanges: () => Promise<unknown>,
): RunTransaction {
  let openTransaction: Transaction | null = null;

  function runCallback<Result>(callback: (transaction: Transaction) => Result) {
    const { loadStatus, data } = stateStore.getState();
    if (loadStatus !== 'ready') {
      throw new Error(`runTransaction requires loadStatus "ready", received "${loadStatus}"`);
    }
    if (openTransaction) throw new Error('runTransaction was called inside a transaction');

    let committedData = data;
    const transaction: Transaction = {
      data,
      now: clock.getCurrentTime(),
      createId: operatingSystem.createId,
      commit(newData) {
        if (openTransaction !== transaction)
          throw new Error('commit was called after its transaction');
        committedData = newData;
      },
    };
    openTransaction = transaction;
    try {
      const result = callback(transaction);
      return { result, committedData };
    } finally {
      openTransaction = null;
    }
  }

  return async function runTransaction(callback) {
    const { result, committedData } = runCallback(callback);
    if (committedData !== stateStore.getState().data) {
      stateStore.setState({ data: committedData });
      await saveChanges();
    }
    return result;
  };
}
