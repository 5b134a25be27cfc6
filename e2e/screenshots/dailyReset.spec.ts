import type { DeviceSetup } from '../../dev/deviceSetup';
import { RESET_MOVES, STANCES, type Stance } from '../../src/domain/dailyReset/resetMoves';
import type { AppDriver } from '../support/AppDriver';
import { captureState } from '../support/captureState';
import { test } from '../support/fixtures';

async function openReset(app: AppDriver, setup: Partial<DeviceSetup>) {
  await app.loadSetup(setup);
  await app.pressLocalizedButton('titles.dailyReset');
}

async function chooseStance(app: AppDriver, stance: Stance) {
  await app.phone.getByRole('radio', { name: app.getText(`dailyReset.stance.${stance}`) }).click();
}

async function advanceTime(app: AppDriver, durationMs: number) {
  await app.runScript(({ device }, skippedMs) => device.clock.advanceTime(skippedMs), durationMs);
}

async function runReset(app: AppDriver, durationMs: number) {
  await app.pressLocalizedButton('dailyReset.introduction.beginFree');
  await app.phone.getByRole('timer').waitFor();
  await advanceTime(app, durationMs);
}

test('reset-introduction', async ({ app }) => {
  await openReset(app, { light: 742 });
  await captureState(app, 'reset-introduction', 'dailyReset.introduction.title');
});

test('reset-introduction-seated', async ({ app }) => {
  await openReset(app, { light: 1_200 });
  await chooseStance(app, 'seated');
  await captureState(app, 'reset-introduction-seated', 'dailyReset.introduction.title');
});

for (const stance of STANCES) {
  for (const [index, move] of RESET_MOVES.entries()) {
    const name = `reset-${stance}-${index + 1}`;
    test(name, async ({ app }) => {
      await openReset(app, { light: 742 });
      await chooseStance(app, stance);
      await runReset(app, index * 60_000 + 4_000 * (index + 1));
      // Each move starts from a neutral pose.
      await app.page.waitForTimeout(1_000);
      await captureState(app, name, `dailyReset.moves.${move}.${stance}`);
    });
  }
}

test('reset-paused', async ({ app }) => {
  await openReset(app, { light: 3_120 });
  await runReset(app, 200_000);
  await app.pressLocalizedButton('dailyReset.pause');
  await captureState(app, 'reset-paused', 'dailyReset.paused');
});

test('reset-confirm-exit', async ({ app }) => {
  await openReset(app, { light: 742 });
  await runReset(app, 200_000);
  await app.pressLocalizedButton('common.close');
  await captureState(app, 'reset-confirm-exit', 'dailyReset.exit.title');
});

test('reset-completed', async ({ app }) => {
  await openReset(app, { light: 742 });
  await runReset(app, 540_000);
  await captureState(app, 'reset-completed', 'dailyReset.completed.title');
});

test('reset-evolution', async ({ app }) => {
  await openReset(app, { light: 195 });
  await runReset(app, 540_000);
  await app.waitForEvolution();
  const name = app.getText('creature.forms.3');
  await captureState(app, 'reset-evolution', 'celebration.meet', { name });
});

test('reset-locked', async ({ app }) => {
  await openReset(app, { light: 320, hasCompletedReset: true });
  await captureState(app, 'reset-locked', 'dailyReset.locked.title');
});
