import { CONSTELLATION_IDS } from '../../src/domain/sky/constellations';
import { LIGHT_PER_STAR, TOTAL_STAR_COUNT } from '../../src/domain/sky/sky';
import { captureScreenshot } from '../support/captureScreenshot';
import { captureState } from '../support/captureState';
import { test } from '../support/fixtures';
import { scrollUntilVisible } from '../support/scrollUntilVisible';
import { openSky, waitForLighting } from '../support/skyNavigation';

const FULL_SKY_LIGHT = TOTAL_STAR_COUNT * LIGHT_PER_STAR;
const PIP = { light: 1_962, creatureName: 'Pip', balanceMinutes: 142 };
const LONGEST_NAME = 'Wolfgang Amadeus';
const LONGEST_ONE_WORD_NAME = 'Rumpelstiltskins';

const HOME_SETUPS = {
  'home-named': PIP,
  'home-long-name': { light: 7_250, creatureName: LONGEST_NAME },
  'home-one-word-name': { ...PIP, creatureName: LONGEST_ONE_WORD_NAME },
  'home-dozing': { ...PIP, startTime: '2027-01-09T23:30:00Z' },
};

for (const [name, setup] of Object.entries(HOME_SETUPS)) {
  test(name, async ({ app }) => {
    await app.loadSetup(setup);
    await app.page.waitForTimeout(500);
    await captureScreenshot(app, name);
  });
}

test('home-new-star', async ({ app }) => {
  await app.loadSetup({ ...PIP, light: 1_998, todayStepCount: 1_200 });
  await app.pressLocalizedButton('home.steps.claim');
  await app.findText(app.getText('creature.lines.newStar')).scrollIntoViewIfNeeded();
  await captureState(app, 'home-new-star', 'creature.lines.newStar');
});

const SKY_SETUPS = {
  'sky-no-star': { light: 34 },
  'sky-in-progress': PIP,
  'sky-just-finished': { light: 2_200, creatureName: LONGEST_NAME },
  'sky-complete': { ...PIP, light: FULL_SKY_LIGHT + 1_240 },
};

for (const [name, setup] of Object.entries(SKY_SETUPS)) {
  test(name, async ({ app }) => {
    await app.loadSetup(setup);
    await openSky(app);
    await waitForLighting(app);
    await captureScreenshot(app, name);
  });
}

test('sky-all-constellations', async ({ app }) => {
  test.skip(app.options.fontScale > 1, 'Large text has no grid; sky-complete captures its list.');
  await app.loadSetup({ ...PIP, light: FULL_SKY_LIGHT });
  await openSky(app);
  await app.phone.hover();
  const tilesPerPage = 12;
  for (let index = 0; index < CONSTELLATION_IDS.length; index += 3) {
    const name = app.getText(`constellations.${CONSTELLATION_IDS[index]}.name`);
    await app
      .findButton(new RegExp(`^${name} ·`))
      .evaluate((tile) => tile.scrollIntoView({ block: 'start' }));
    if (index % tilesPerPage === 0) await captureScreenshot(app, `sky-all-${index / tilesPerPage}`);
  }
});

for (const [name, id, light] of [
  ['sky-detail', 'Ori', 10_000],
  ['sky-detail-unfinished', 'Cas', 620],
] as const) {
  test(name, async ({ app }) => {
    await app.loadSetup({ light });
    await openSky(app);
    const tileName = new RegExp(`^${app.getText(`constellations.${id}.name`)} ·`);
    await scrollUntilVisible(app, app.findButton(tileName));
    await app.pressButton(tileName);
    await waitForLighting(app);
    await captureScreenshot(app, name);
  });
}

test('sky-credits', async ({ app }) => {
  await app.loadSetup(PIP);
  await openSky(app);
  await app.pressLocalizedButton('sky.credits.title');
  await app.pressLocalizedButton('sky.credits.showLicense');
  await captureScreenshot(app, 'sky-credits');
});

test('naming', async ({ app }) => {
  await app.loadSetup({ light: 60 });
  await openSky(app);
  await app.pressLocalizedButton('naming.title');
  await captureScreenshot(app, 'naming-empty');
  await app.phone.getByRole('textbox').fill(`${LONGEST_NAME} Mozart`);
  await captureScreenshot(app, 'naming-too-long');
});

test('celebration-hatching', async ({ app }) => {
  await app.loadSetup({ light: 48, todayStepCount: 1_200 });
  await app.pressLocalizedButton('home.steps.claim');
  await captureState(app, 'celebration-hatching', 'celebration.hatching');
  await app.waitForEvolution();
  await captureScreenshot(app, 'celebration-hatched');
});

test('celebration-constellation', async ({ app }) => {
  await app.loadSetup({ ...PIP, light: 2_198, todayStepCount: 1_200 });
  await app.pressLocalizedButton('home.steps.claim');
  await captureState(app, 'celebration-constellation-drawing', 'constellations.UMi.fact');
  await waitForLighting(app);
  await captureScreenshot(app, 'celebration-constellation');
});

const LIGHT_BEFORE_REWARD = {
  'reward-named': 1_962,
  'reward-star': 1_995,
  'reward-constellation': 1_495,
  'reward-hatching': 45,
  'reward-evolution-and-star': 995,
  'reward-shooting-star': FULL_SKY_LIGHT + 95,
};

for (const [name, light] of Object.entries(LIGHT_BEFORE_REWARD)) {
  test(name, async ({ app }) => {
    await app.loadSetup({
      light,
      creatureName: name === 'reward-hatching' ? null : LONGEST_ONE_WORD_NAME,
    });
    await app.pressButton(new RegExp(`^${app.getText('titles.dailyReset')}`));
    await app.pressLocalizedButton('dailyReset.introduction.beginFree');
    await app.page.waitForTimeout(500);
    await app.runScript(({ device }) => device.clock.advanceTime(540_000));
    await waitForLighting(app);
    await captureState(app, name, 'dailyReset.completed.title');
  });
}
