import { expect, test } from '../support/fixtures';

for (const exerciseName of ['Jumping jacks', 'Arm raises']) {
  test(`${exerciseName} earn a minute that opens a locked app`, async ({ app }) => {
    await app.loadSetup();

    await test.step('earn 1 minute', async () => {
      await app.pressButton('Workout');
      await app.phone.getByRole('radio', { name: exerciseName }).click();
      await app.pressButton('Start');
      await app.pressPanelButton(exerciseName, '5 full');
      await expect(app.phone.getByLabel('5 reps')).toBeVisible({ timeout: 20_000 });
      await app.pressButton('Finish');
      await expect(app.phone.getByLabel('Minutes added: +1 min')).toBeVisible();
      await app.pressButton('Done');
    });

    await test.step('spend it from the Shield', async () => {
      await app.pressPanelButton('Open', 'Glimpse');
      await app.pressButton('Open with my minutes');
      await app.pressButton('Open for 1 minute');
      await expect(app.findText('Your apps are open')).toBeVisible();
      await app.pressPanelButton('Open', 'Glimpse');
      await expect(app.findText('Glimpse is open')).toBeVisible();
    });
  });
}
