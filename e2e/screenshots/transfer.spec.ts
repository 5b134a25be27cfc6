import type { AppDriver } from '../support/AppDriver';
import { captureState } from '../support/captureState';
import { test } from '../support/fixtures';

/** Answers the file picker with the saved export, or with `file`. */
async function chooseFile(app: AppDriver, file?: { text: string; byteCount?: number }) {
  const names = ['transfer.import.choose', 'transfer.import.chooseAnother'] as const;
  await app.pressButton(new RegExp(`^(${names.map((key) => app.getText(key)).join('|')})$`));
  await app.runScript(
    ({ device: { files } }, changes) =>
      files.completePicker({ ...files.store.getState().savedFiles[0], ...changes }),
    file,
  );
}

const setCallDelay = (app: AppDriver, delayMs: number) =>
  app.runScript(({ device }, ms) => device.nativeCalls.store.setState({ delayMs: ms }), delayMs);

test('transfer', async ({ app }) => {
  await app.loadSetup({ historyDayCount: 90, balanceMinutes: 42 });
  await app.pressLocalizedButton('titles.settings');
  await app.pressLocalizedButton('titles.export');
  await captureState(app, 'export', 'transfer.export.start.title');
  await setCallDelay(app, 700);
  await app.pressLocalizedButton('transfer.export.start.action');
  await captureState(app, 'export-progress', 'transfer.export.progress');
  await setCallDelay(app, 0);
  await app.pressButton('Save to Files');
  await captureState(app, 'export-done', 'transfer.export.done.title');
  await app.pressLocalizedButton('transfer.export.done.action');

  await app.pressLocalizedButton('titles.import');
  await captureState(app, 'import', 'transfer.import.messages.start.title');
  const refusedFiles = {
    sameHistory: undefined,
    damaged: { text: '{"format":"lumova-export"' },
    foreign: { text: '[]' },
    newerVersion: { text: '{"format":"lumova-export","schemaVersion":99}' },
    tooLarge: { text: '', byteCount: 1e9 },
  };
  for (const [refusal, file] of Object.entries(refusedFiles)) {
    await chooseFile(app, file);
    await captureState(app, `import-${refusal}`, `transfer.import.messages.${refusal}.title`);
  }

  await app.pressPanelButton('App', 'New iPhone');
  await app.pressLocalizedButton('transfer.welcomeAction');
  await chooseFile(app);
  await captureState(app, 'import-preview', 'transfer.import.replaces.egg');
  await app.pressPanelButton('Faults', 'Disk full');
  await app.pressLocalizedButton('transfer.import.confirm');
  await captureState(app, 'import-disk-full', 'transfer.import.saveFailed');
  await app.pressPanelButton('Faults', 'Disk full');
  await setCallDelay(app, 400);
  await app.pressLocalizedButton('transfer.import.confirm');
  await captureState(app, 'import-progress', 'transfer.import.progress');
  await setCallDelay(app, 0);
  await captureState(app, 'import-done', 'transfer.import.done.message');

  await app.pressPanelButton('App', 'New iPhone');
  await app.runScript(({ store }) => store.actions.changeLimit({ kind: 'waitHours', value: 24 }));
  await app.pressLocalizedButton('transfer.welcomeAction');
  await chooseFile(app);
  await app.pressLocalizedButton('transfer.import.startWait');
  await captureState(app, 'import-waiting', 'common.done');
});
