import type { TextKey } from '../../src/i18n/translator';
import type { AppDriver } from '../support/AppDriver';
import { captureScreenshot } from '../support/captureScreenshot';
import { test } from '../support/fixtures';
import { openSettingsPage } from '../support/settingsNavigation';

/** Waits for the text of `textKey` and scrolls it into view before the capture. */
async function captureSection(app: AppDriver, name: string, textKey: TextKey) {
  await app
    .findText(app.getText(textKey))
    .evaluate((text) => text.scrollIntoView({ block: 'center' }));
  await captureScreenshot(app, `settings-${name}`);
}

test('settings-free', async ({ app }) => {
  await app.loadSetup({ light: 742, balanceMinutes: 30, lockedItemIds: ['social'] });
  await app.runScript(({ store }) => store.actions.spendMinutes(15));
  await app.runScript(({ store }) => store.actions.setReminderEnabled(true));
  await app.pressLocalizedButton('titles.settings');
  await captureSection(app, 'free', 'settings.pro.offer');
  await captureSection(app, 'free-end', 'titles.privacy');
});

test('settings-pro', async ({ app }) => {
  await app.loadSetup({
    light: 1_400,
    plan: 'yearly',
    lockedItemIds: ['social', 'tiles', 'news-site'],
  });
  await app.pressLocalizedButton('titles.settings');
  await captureSection(app, 'pro', 'titles.paidTier');
});

test('settings-notifications-off', async ({ app }) => {
  await app.loadSetup({ light: 20, notificationPermission: 'denied' });
  await app.pressLocalizedButton('titles.settings');
  await captureSection(app, 'notifications-off', 'settings.reminder.denied');
});

test('settings-reminder-failed', async ({ app }) => {
  await app.loadSetup();
  await app.runScript(({ device, store }) => {
    device.nativeCalls.setFault('notifications.scheduleReminder', 'failure');
    return store.actions.setReminderEnabled(true);
  });
  await app.pressLocalizedButton('titles.settings');
  await captureSection(app, 'reminder-failed', 'settings.reminder.failed');
});

test('settings-language', async ({ app }) => {
  await app.loadSetup();
  await openSettingsPage(app, 'titles.language');
  await captureSection(app, 'language', 'languageSettings.title');
});

test('settings-health-notice', async ({ app }) => {
  await app.loadSetup();
  await openSettingsPage(app, 'titles.healthNotice');
  await captureSection(app, 'health-notice', 'healthNotice.title');
});

test('settings-privacy', async ({ app }) => {
  await app.loadSetup();
  await openSettingsPage(app, 'titles.privacy');
  await captureSection(app, 'privacy', 'privacy.title');
});

test('settings-earning-guide', async ({ app }) => {
  await app.loadSetup({ light: 742 });
  await openSettingsPage(app, 'titles.earningGuide');
  await captureSection(app, 'earning-guide', 'earningGuide.title');
  await captureSection(app, 'earning-guide-limits', 'earningGuide.topics.authorization.title');
});
