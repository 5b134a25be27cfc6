import { FRESH_INSTALL } from '../../dev/deviceSetup';
import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';

const TAP_INTERVAL_MS = 160;

/**
 * Taps the button, waits until `nextText` shows its result, and taps the same point again. Each tap
 * carries its own time, as a touch does, so a slow machine cannot stretch the interval.
 */
async function doubleTap(app: AppDriver, name: string, nextText: string | RegExp) {
  await app.findButton(name).click({ trial: true });
  await app.waitForTapInterval();
  const { x, y, width, height } = await app.findButton(name).boundingBox();
  const session = await app.page.context().newCDPSession(app.page);
  const startMs = Date.now();

  async function tapAt(timeMs: number) {
    const tap = { x: x + width / 2, y: y + height / 2, button: 'left', clickCount: 1 } as const;
    for (const type of ['mousePressed', 'mouseReleased'] as const) {
      await session.send('Input.dispatchMouseEvent', { ...tap, type, timestamp: timeMs / 1000 });
    }
  }

  await tapAt(startMs);
  await app.findText(nextText).first().waitFor();
  await tapAt(startMs + TAP_INTERVAL_MS);
  await app.waitForTapInterval();
  await session.detach();
}

const readData = (app: AppDriver) => app.runScript(({ store }) => store.getState().data);

test("Welcome's Continue does not accept the health notice", async ({ app }) => {
  await app.loadSetup(FRESH_INSTALL);

  await doubleTap(app, 'Continue', 'I understand');

  expect((await readData(app)).settings.disclaimerAcceptedAt).toBeNull();
});

test('"I understand" does not skip the next page', async ({ app }) => {
  await app.loadSetup(FRESH_INSTALL);
  await app.pressButton('Continue');
  const nextTitle = app.getText('onboarding.screenTime.title');

  await doubleTap(app, 'I understand', nextTitle);

  await expect(app.findText(nextTitle)).toBeVisible();
});

test("Workout's Start does not press Finish", async ({ app }) => {
  await app.loadSetup();
  await app.pressButton('Workout');

  await doubleTap(app, 'Start', 'Finish');

  await expect(app.findButton('Finish')).toBeVisible();
});

test('Begin does not pause the Reset', async ({ app }) => {
  await app.loadSetup();
  await app.pressButton('Daily Reset');

  await doubleTap(app, app.getText('dailyReset.introduction.beginFree'), /^Move 1 of 9/);

  await expect(app.findButton('Pause')).toBeVisible();
});

test('Finish does not dismiss the evolution', async ({ app }) => {
  await app.loadSetup({ light: 49 });
  await app.pressButton('Workout');
  await app.pressButton('Start');
  await app.runScript(({ store }) => store.actions.recordRep('pushup', 'full'));

  await doubleTap(app, 'Finish', 'Done');

  await expect(app.findText(/^Meet Spark/)).toBeVisible();
});

test('Claim steps does not dismiss the evolution', async ({ app }) => {
  await app.loadSetup({ light: 48, todayStepCount: 1_200 });

  await doubleTap(app, 'Claim steps', 'Continue');

  await expect(app.findText(/^Meet Spark/)).toBeVisible();
});

test('"Open for 5 minutes" does not press Done', async ({ app }) => {
  await app.loadSetup({ balanceMinutes: 15 });
  await app.pressButton('Open locked apps');

  await doubleTap(app, 'Open for 5 minutes', 'Done');

  await expect(app.findButton('Done')).toBeVisible();
});

test('Relock now does not open Spend', async ({ app }) => {
  await app.loadSetup({ balanceMinutes: 15 });
  await app.runScript(({ store }) => store.actions.spendMinutes(5));

  await doubleTap(app, 'Relock now', 'Open locked apps');

  await expect(app.findButton('Open for 5 minutes')).toBeHidden();
});

test('a deliberate tap on the next button counts', async ({ app }) => {
  await app.loadSetup(FRESH_INSTALL);

  await app.pressButton('Continue');
  await app.pressButton('I understand');

  await expect(app.findText(app.getText('onboarding.screenTime.title'))).toBeVisible();
});
