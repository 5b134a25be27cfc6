import { getDayKey } from '../../domain/calendar';
import type { History, MonthKey } from '../../domain/records';
import { createExportData, isSameHistory } from '../../domain/transfer/transfer';
import type { PickedFile } from '../../services/files';
import {
  createPart,
  encodeExport,
  FileDefectError,
  MAX_FILE_BYTE_COUNT,
  openExport,
  type FileDefect,
} from '../../storage/exportFile';
import type { ActionDependencies } from '../actionDependencies';
import type { ImportSource, ProgressListener } from '../database/importer';
import { tryOperation } from '../tryOperation';

export interface PreparedExport {
  text: string;
  /** The months whose archive is damaged, which the file lacks in whole or in part. */
  incompleteMonths: MonthKey[];
}

export type ImportRefusal = FileDefect | 'sameHistory' | 'readFailed' | 'mustWait';

export type FileCheck =
  | { status: 'valid'; source: ImportSource }
  | { status: 'refused'; refusal: ImportRefusal }
  | { status: 'cancelled' };

export function createTransferActions(
  dependencies: ActionDependencies,
  checkImportAllowed: () => Promise<boolean>,
  refreshApp: () => Promise<void>,
) {
  const { services, getState, setSessionState, runTransaction, database, lock } = dependencies;
  const { clock, files, operatingSystem } = services;

  /** Resolves to null when the file would be too large to import. */
  async function prepareExport(onProgress: ProgressListener): Promise<PreparedExport | null> {
    await lock.synchronizeLock();
    const data = createExportData(getState().data, clock.getCurrentTime());
    const archives: Parameters<typeof encodeExport>[1] = {};
    const incompleteMonths: MonthKey[] = [];

    for (const [index, month] of data.archive.months.entries()) {
      const archive = await database
        .readArchivedMonth(month)
        .catch((error: unknown) => operatingSystem.logError('readArchivedMonth', error));
      if (archive) archives[month] = createPart(archive.data);
      if (!archive || archive.isIncomplete) incompleteMonths.push(month);
      onProgress((index + 1) / data.archive.months.length);
    }

    const archive = { ...data.archive, months: Object.keys(archives) };
    const text = encodeExport({ ...data, archive }, archives, clock.getCurrentTime());
    return text.length > MAX_FILE_BYTE_COUNT ? null : { text, incompleteMonths };
  }

  /** Opens the share sheet. Only a file that the user sent or saved counts as an export. */
  async function shareExport({ text }: PreparedExport): Promise<boolean> {
    const fileName = `Lumova ${getDayKey(clock.getCurrentTime())}.json`;
    if (!(await files.shareFile(fileName, text))) return false;
    await runTransaction(({ data, now, commit }) =>
      commit({ ...data, transfer: { ...data.transfer, lastExportedAt: now.toISOString() } }),
    );
    return true;
  }

  async function readSource(file: PickedFile, onProgress: ProgressListener): Promise<ImportSource> {
    if (file.byteCount > MAX_FILE_BYTE_COUNT) throw new FileDefectError('tooLarge');
    onProgress(0);
    const { exportedAt, data, readMonth } = openExport(await files.readText(file));
    const archives = new Map<MonthKey, History>();
    for (const month of data.archive.months) {
      archives.set(month, readMonth(month));
      onProgress(archives.size / data.archive.months.length);
      // Lets the screen draw its progress.
      await new Promise<void>((resolve) => clock.startTimer(resolve, 0));
    }
    return { exportedAt, data, archives };
  }

  async function findRefusal({ data }: ImportSource): Promise<ImportRefusal | null> {
    if (isSameHistory(getState().data, data)) return 'sameHistory';
    return (await checkImportAllowed()) ? null : 'mustWait';
  }

  /** Opens the file picker and validates the whole file. It changes nothing. */
  async function checkImportFile(onProgress: ProgressListener): Promise<FileCheck> {
    const file = await files.pickFile();
    if (!file) return { status: 'cancelled' };
    try {
      const source = await readSource(file, onProgress);
      const refusal = await findRefusal(source);
      return refusal ? { status: 'refused', refusal } : { status: 'valid', source };
    } catch (error) {
      operatingSystem.logError('readImportFile', error);
      const refusal = error instanceof FileDefectError ? error.defect : 'readFailed';
      return { status: 'refused', refusal };
    } finally {
      await tryOperation(services, 'deleteFile', () => files.deleteFile(file));
    }
  }

  /** Resolves to false, with nothing changed, when storage cannot take the data. */
  async function importFile(source: ImportSource, onProgress: ProgressListener): Promise<boolean> {
    const refusal = await findRefusal(source);
    if (refusal) throw new Error(`importFile received a source with the refusal "${refusal}"`);
    setSessionState({ hasImportResult: true });
    const isImported = await tryOperation(services, 'importData', () =>
      database.importData(source, onProgress),
    );
    // The refresh ends the replaced data's unlock window, and after Recovery loads the purchase.
    if (isImported) await refreshApp();
    else setSessionState({ hasImportResult: false });
    return isImported;
  }

  return {
    prepareExport,
    shareExport,
    checkImportFile,
    importFile,
    clearImportResult: () => setSessionState({ hasImportResult: false }),
  };
}
