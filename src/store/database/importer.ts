import type { AppData, History, MonthKey } from '../../domain/records';
import { mergeImportedData } from '../../domain/transfer/transfer';
import type { StoreServices } from '../../services/services';
import { preserveAppData, removeHistoryKeys } from '../../storage/appDataStorage';
import { appendToArchive } from '../../storage/archiveStorage';
import { tryOperation } from '../tryOperation';
import type { DataWriter } from './dataWriter';

/** The validated content of an export file. */
export interface ImportSource {
  exportedAt: Date;
  data: AppData;
  archives: Map<MonthKey, History>;
}

/** `fraction` runs from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export function createImporter(services: StoreServices, writer: DataWriter) {
  const { clock, operatingSystem, storage } = services;

  /**
   * The archives get a new id, so nothing refers to them until the one write of the main document.
   * A kill or a failure before that write therefore changes nothing.
   */
  async function importData({ data, archives }: ImportSource, onProgress: ProgressListener) {
    const archive = { ...data.archive, id: operatingSystem.createId() };
    try {
      for (const [index, [month, history]] of [...archives].entries()) {
        await appendToArchive(storage, { ...archive, months: [] }, month, history);
        onProgress((index + 1) / archives.size);
      }
      await preserveAppData(storage, operatingSystem.createId());
    } catch (error) {
      await tryOperation(services, 'removeHistoryKeys', () =>
        removeHistoryKeys(storage, archive.id),
      );
      throw error;
    }
    await writer.replaceData((phoneData) =>
      mergeImportedData(phoneData, { ...data, archive }, clock.getCurrentTime()),
    );
  }

  return { importData };
}
