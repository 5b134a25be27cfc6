import type { StoreServices } from '../../services/services';
import type { StateStore } from '../appState';
import { createArchiver } from './archiver';
import { createDataLoader } from './dataLoader';
import { createDataWriter } from './dataWriter';
import { createImporter } from './importer';
import { createTransactionRunner } from './transaction';

export type Database = ReturnType<typeof createDatabase>;

/** The only owner of storage and of the state's `data`. */
export function createDatabase(stateStore: StateStore, services: StoreServices) {
  const writer = createDataWriter(stateStore, services);
  const runTransaction = createTransactionRunner(stateStore, services, writer.saveChanges);
  return {
    runTransaction,
    saveChanges: writer.saveChanges,
    verifyStorage: writer.verifyStorage,
    ...createImporter(services, writer),
    ...createDataLoader(stateStore, services, writer),
    ...createArchiver(stateStore, services, runTransaction),
  };
}
