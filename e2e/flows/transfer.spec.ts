import { expect, test } from '../support/fixtures';

test('moves a creature to a new iPhone and locks an app there', async ({ app }) => {
  await app.loadSetup({ historyDayCount: 90, balanceMinutes: 40 });
  const readProgress = () =>
    app.runScript(({ store }) => {
      const { creature, wallet, archive } = store.getState().data;
      return { creature, minutes: wallet.balanceMinutes, months: archive.months };
    });
  const expectedProgress = await readProgress();
  await app.pressButton('Settings');
  await app.pressButton('Export your creature');
  await app.pressButton('Export');
  await app.pressButton('Save to Files');
  await expect(app.findText('Your file is ready')).toBeVisible();

  await app.pressPanelButton('App', 'New iPhone');
  await app.pressButton('I already have a creature');
  await app.pressButton('Choose a file');
  await app.pressButton('Lumova 2027-01-09.json');
  await app.pressButton('Import');
  await expect(app.findText(/ is home$/)).toBeVisible();
  await app.pressButton('Choose apps');
  await app.pressButton('Choose apps');
  await app.togglePickerItems(['Glimpse']);

  await app.pressPanelButton('Open', 'Glimpse');
  await expect(app.findButton('Open with my minutes')).toBeVisible();
  expect(await readProgress()).toEqual(expectedProgress);
});
