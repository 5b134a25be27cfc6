import { expect, test } from '../support/fixtures';

test('the Shield has the minutes of a workout that was not finished', async ({ app }) => {
  await app.loadSetup();
  await app.pressButton('Workout');
  await app.pressButton('Start');
  await app.pressPanelButton('Push-ups', '5 full');
  await expect(app.phone.getByLabel('5 reps')).toBeVisible();

  await app.pressPanelButton('Open', 'Glimpse');

  await expect(app.findText('You have 5 min')).toBeVisible();
});

test.describe('on a small phone', () => {
  test.use({ phoneModelName: 'small' });

  test('Home offers unclaimed steps without scrolling', async ({ app }) => {
    await app.loadSetup({ todayStepCount: 8_400, light: 742 });

    await expect(app.findButton('Claim steps')).toBeInViewport({ ratio: 1 });
  });
});
