import { RESET_DURATION_MS } from '../src/domain/dailyReset/resetTimeline';
import { selectTranslator } from '../src/store/selectors';
import { waitForReveal } from './celebrationSteps';
import { pressButton, pressControl, simulateEvent, skipTime, swipeBack } from './renderApp';
import { createExportText } from './transferSteps';
import { performPushups } from './workoutSteps';

/** Goes from a fresh install through every route, and calls `inspectScreen` after each step. */
export async function visitEveryScreen({ device, store }, inspectScreen) {
  const { getText } = selectTranslator(store.getState());

  async function pressButtons(...keys) {
    for (const key of keys) {
      inspectScreen();
      await pressButton(new RegExp(`^${getText(key)}`));
    }
    inspectScreen();
  }

  await pressButtons('common.continue', 'healthNotice.accept', 'common.continue');
  await pressButtons('common.continue', 'common.chooseApps');
  await simulateEvent(() => device.screenTime.completePicker(['glimpse']));

  await pressButtons('titles.workout', 'healthNotice.accept', 'workout.start');
  await performPushups(device, 1, 'shallow');
  await pressButtons('workout.finish', 'common.done');

  device.steps.addSteps(10_000);
  await pressButtons('home.steps.allow', 'home.steps.claim');
  await waitForReveal();
  await pressButtons('common.continue');
  await pressButtons('common.openLockedApps', 'common.close');

  await pressButtons('titles.dailyReset', 'dailyReset.introduction.beginFree', 'common.close');
  await simulateEvent(() => device.alerts.answerConfirmation(true));
  await pressButtons('titles.dailyReset', 'dailyReset.introduction.beginFree');
  await skipTime(device, RESET_DURATION_MS);
  await pressButtons('common.done', 'titles.dailyReset', 'common.close');

  await pressButtons('sky.open', 'naming.title', 'common.close', 'constellations.Ari.name');
  await pressButtons('common.back', 'sky.credits.title', 'common.back', 'common.back');

  await pressButtons('titles.activity', 'titles.ledger');
  await swipeBack();
  await pressButtons('titles.forms');
  await swipeBack();
  await swipeBack();

  await pressButtons('titles.settings', 'titles.paidTier', 'paidTier.redeemCode', 'common.close');
  await pressButtons('titles.export', 'common.close', 'titles.import', 'common.close');
  for (const page of ['language', 'healthNotice', 'privacy', 'earningGuide']) {
    await pressButtons(`titles.${page}`);
    await swipeBack();
  }

  await pressButtons('titles.limits', 'limits.settings.pauseSeconds.title');
  await pressControl('radio', '10 s');
  await pressButtons('limits.editor.save', 'limits.quietHours.add', 'limits.editor.save');
  await swipeBack();
  await swipeBack();
  await pressButtons('common.openLockedApps', 'spend.keep');

  // An import ends in App Picker, where a first lock offers notifications.
  const text = await createExportText({ storedData: 'empty' });
  await simulateEvent(store.actions.clearSelection);
  device.notifications.permission.setState({ status: 'notDetermined' });
  await simulateEvent(store.actions.refreshNotificationPermission);
  await pressButtons('titles.settings', 'titles.import', 'transfer.import.choose');
  await simulateEvent(() => device.files.completePicker({ name: 'export', text }));
  await pressButtons('transfer.import.confirm', 'common.chooseApps', 'common.chooseApps');
  await simulateEvent(() => device.screenTime.completePicker(['glimpse']));
  await pressButtons('common.continue');
}
