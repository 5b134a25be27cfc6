import { FRESH_INSTALL } from '../dev/deviceSetup';
import { launchStore } from './launchStore';

/** Longer than the pauses between the months of any test file. */
const CHECK_DURATION_MS = 1_000;
const ignoreProgress = () => {};

export async function exportText({ actions }) {
  return (await actions.prepareExport(ignoreProgress)).text;
}

/** Returns the export of a phone with `setup`. */
export async function createExportText(setup = {}) {
  const app = await launchStore(setup);
  const text = await exportText(app);
  app.killApp();
  return text;
}

export function launchNewPhone(setup = {}) {
  return launchStore({ ...FRESH_INSTALL, stepsPermission: 'granted', ...setup });
}

export async function checkFile({ actions, device }, text: string, byteCount?: number) {
  const check = actions.checkImportFile(ignoreProgress);
  device.files.completePicker({ name: 'picked', text, byteCount });
  await jest.advanceTimersByTimeAsync(CHECK_DURATION_MS);
  return check;
}

/** Resolves to whether the import succeeded. */
export async function importText(app, text: string) {
  const { source } = await checkFile(app, text);
  return app.actions.importFile(source, ignoreProgress);
}
