import type { DeviceSetup } from '../../dev/deviceSetup';
import { ALL_LIMITS, NIGHT_RANGE } from '../../dev/sampleLimits';
import type { AppDriver } from '../support/AppDriver';
import { captureScreenshot } from '../support/captureScreenshot';
import { captureState } from '../support/captureState';
import { test } from '../support/fixtures';
import { selectOption, skipMinutes } from '../support/limitSteps';
import { openSettingsPage, pressSettingsRow } from '../support/settingsNavigation';

async function loadHome(app: AppDriver, setup: Partial<DeviceSetup>) {
  await app.loadSetup({ balanceMinutes: 77.5, light: 742, ...setup });
  await app.findButton(app.getText('common.openLockedApps')).waitFor();
}

async function spendMinutes(app: AppDriver, choices: (5 | 15 | 30)[]) {
  for (const choice of choices) {
    await app.runScript(({ store }, argument) => store.actions.spendMinutes(argument), choice);
  }
}

test('limits-editors', async ({ app }) => {
  await loadHome(app, {});
  await openSettingsPage(app, 'titles.limits');
  await captureState(app, 'limits-off', 'limits.status.off');
  await pressSettingsRow(app, 'limits.settings.pauseSeconds.title');
  await selectOption(app, '10 s');
  await captureScreenshot(app, 'limits-pause-editor');
  await app.pressLocalizedButton('limits.editor.save');
  await pressSettingsRow(app, 'limits.settings.waitHours.title');
  await selectOption(app, app.getText('time.oneDay'));
  await captureScreenshot(app, 'limits-wait-editor');
  await app.pressLocalizedButton('limits.editor.save');
  await app.pressLocalizedButton('limits.quietHours.add');
  await app.phone.getByRole('checkbox').last().click();
  await app.phone.getByRole('textbox').last().fill('23:00');
  await app.pressLocalizedButton('limits.editor.save');
  await captureState(app, 'limits-quiet-editor-error', 'limits.errors.noLength');
});

test('limits-pending', async ({ app }) => {
  await loadHome(app, { limitRules: ALL_LIMITS });
  await spendMinutes(app, [30, 5]);
  await captureScreenshot(app, 'limits-home-open');
  await skipMinutes(app, 35);
  await captureScreenshot(app, 'limits-home');
  await openSettingsPage(app, 'titles.limits');
  await pressSettingsRow(app, 'limits.settings.dailyLimitMinutes.title');
  await selectOption(app, '2 h');
  await captureScreenshot(app, 'limits-daily-editor');
  await app.pressLocalizedButton('limits.editor.startWait');
  await captureState(app, 'limits-pending', 'limits.changesFooter');
  await app.phone.getByRole('button', { name: app.getText('limits.quietHours.workdays') }).click();
  await captureState(app, 'limits-quiet-editor', 'limits.quietHours.remove');
  await app.pressLocalizedButton('limits.quietHours.remove');
  await app.findText(app.getText('limits.changesFooter')).waitFor();
  await skipMinutes(app, 24 * 60);
  await app.findButton(app.getText('limits.pending.apply')).last().waitFor();
  await app.findText(app.getText('limits.changesFooter')).scrollIntoViewIfNeeded();
  await captureScreenshot(app, 'limits-ready');
});

test('limits-selection', async ({ app }) => {
  await loadHome(app, { limitRules: { waitHours: 24 } });
  await openSettingsPage(app, 'settings.lock.edit');
  await app.runScript(({ store }) => store.actions.clearSelection());
  await captureState(app, 'limits-selection-waits', 'limits.pending.clear');
});

test('limits-home-cards', async ({ app }) => {
  await loadHome(app, { balanceMinutes: 900, startTime: '2027-01-09T01:00:00Z' });
  await app.findButton(app.getText('limits.suggestions.dismiss')).scrollIntoViewIfNeeded();
  await captureState(app, 'limits-suggest-daily', 'limits.suggestions.dailyLimit.title');
  await spendMinutes(app, [5, 5, 5]);
  await skipMinutes(app, 15);
  await captureState(app, 'limits-suggest-quiet', 'limits.suggestions.quietHours.title');
  await app.runScript(({ store }) => store.actions.clearSelection());
  await captureState(app, 'limits-lock-again', 'limits.lockAgain.title');
});

test('limits-spend', async ({ app }) => {
  await loadHome(app, { limitRules: { dailyLimitMinutes: 60, pauseSeconds: 30 } });
  await spendMinutes(app, [15, 15, 5]);
  await skipMinutes(app, 35);
  await app.pressLocalizedButton('common.openLockedApps');
  await captureState(app, 'limits-spend-pause', 'spend.pause.message');
  await skipMinutes(app, 1);
  await app.pressLocalizedButton('common.continue');
  await selectOption(app, '30 min');
  await captureState(app, 'limits-spend-capped', 'spend.notes.dailyLimit');
  await app.pressLocalizedButton('spend.open.confirm', { count: 25 });
  await captureState(app, 'limits-spend-opened', 'spend.opened.title');
  await skipMinutes(app, 25);
  await app.pressLocalizedButton('common.openLockedApps');
  await captureState(app, 'limits-spend-daily-reached', 'limits.blocks.dailyLimit');
});

test('limits-exception', async ({ app }) => {
  await loadHome(app, {
    limitRules: { quietRanges: [NIGHT_RANGE] },
    startTime: '2027-01-09T01:00:00Z',
  });
  await app.pressLocalizedButton('common.openLockedApps');
  await captureState(app, 'limits-spend-quiet', 'spend.exception.offer');
  await app.pressLocalizedButton('spend.exception.offer');
  await captureState(app, 'limits-spend-exception', 'spend.exception.title');
  await app.pressLocalizedButton('spend.open.confirm', { count: 15 });
  await app.findText(app.getText('spend.opened.title')).waitFor();
  await skipMinutes(app, 15);
  await app.pressLocalizedButton('common.openLockedApps');
  await captureState(app, 'limits-spend-exception-used', 'spend.keep');
});
