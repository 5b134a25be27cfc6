import type { ShieldSnapshot, ShieldTexts } from '../services/screenTime';
import type { AppState } from './appState';
import { selectTranslator } from './selectors';

export function createShieldSnapshot(state: AppState): ShieldSnapshot {
  const { getText, localeTag } = selectTranslator(state);
  // The placeholder stays in the text, because the balance changes while the app is closed.
  const getTemplate = (name: keyof ShieldTexts) =>
    getText(`shield.${name}`, { minutes: '%{minutes}' });

  return {
    form: state.data.creature.form,
    balanceMinutes: state.data.wallet.balanceMinutes,
    importedEventIds: state.data.importedEventIds,
    localeTag,
    texts: {
      balanceTitle: getTemplate('balanceTitle'),
      balanceSubtitle: getTemplate('balanceSubtitle'),
      spendButton: getTemplate('spendButton'),
      quickSpendButton: getTemplate('quickSpendButton'),
      emptyTitle: getTemplate('emptyTitle'),
      emptySubtitle: getTemplate('emptySubtitle'),
      workoutButton: getTemplate('workoutButton'),
      dismissButton: getTemplate('dismissButton'),
      handOffTitle: getTemplate('handOffTitle'),
      handOffSubtitle: getTemplate('handOffSubtitle'),
      handOffNotificationTitle: getTemplate('handOffNotificationTitle'),
      handOffNotificationBody: getTemplate('handOffNotificationBody'),
      endingNoticeTitle: getTemplate('endingNoticeTitle'),
      endingNoticeBody: getTemplate('endingNoticeBody'),
    },
  };
}
