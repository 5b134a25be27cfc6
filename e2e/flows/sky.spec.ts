import { expect, test } from '../support/fixtures';
import { openSky } from '../support/skyNavigation';

test('names the creature when it hatches', async ({ app }) => {
  await app.loadSetup({ light: 48, todayStepCount: 1_200 });
  await app.pressButton('Claim steps');
  await app.pressButton('Name your creature');
  await app.phone.getByRole('textbox', { name: 'Name' }).fill('$& %{form}');
  await app.page.keyboard.press('Enter');
  await expect(app.findText('Meet $& %{form}')).toBeVisible();

  await app.pressButton('Continue');
  await expect(app.findText('Spark · 2 of 7')).toBeVisible();
  await openSky(app);

  await expect(app.findText('$& %{form}’s sky')).toBeVisible();
});

test('finishes a constellation and reads about it in Sky', async ({ app }) => {
  await app.loadSetup({ light: 1_498, creatureName: 'Pip', todayStepCount: 1_200 });
  await app.pressButton('Claim steps');
  await expect(app.findText('Pip finished a constellation')).toBeVisible();
  await app.pressButton('Continue');

  await openSky(app);
  await expect(app.findText('3 of 88')).toBeVisible();
  await app.pressButton('Lyra · 6 stars');

  await expect(app.findText(/^The light of Vega/)).toBeVisible();
});

test('mounts only the constellations near the visible ones', async ({ app }) => {
  await app.loadSetup({ light: 80_000 });
  await openSky(app);
  await expect(app.findButton('Aries · 4 stars')).toBeVisible();
  await app.findButton('Aries · 4 stars').hover();

  await expect(async () => {
    await app.page.mouse.wheel(0, 600);
    await expect(app.findButton('Eridanus · 27 stars')).toBeVisible({ timeout: 300 });
  }).toPass();

  await expect(app.findButton('Orion · 23 stars')).toHaveCount(0);
});

test('credits the star data and shows its license', async ({ app }) => {
  await app.loadSetup();
  await openSky(app);
  await app.pressButton('About the stars');
  await app.pressButton('Read the license');

  await expect(app.findText(/^Copyright \(c\) 2015, Olaf Frohn/)).toBeVisible();
});
