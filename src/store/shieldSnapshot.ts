import type { ShieldSnapshot, ShieldTexts } from '../services/screenTime';
import type { AppState } from './appState';
import { selectTranslator } from './selectors';

export function createShieldSnapshot(state: AppState): ShieldSnapshot {
  const { getText, localeTag } = selectTranslator(state);
  // The placeholder stays in the text, because the balance changes while the app is closed.
  const getShieldText = (name: keyof ShieldTexts) =>
    getText(`shield.${name}`, { minutes: '%{minutes}' });

  return {
    form: state.data.creature.form,
    balanceMinutes: state.data.wallet.balanceMinutes,
    importedEventIds: state.data.importedEventIds,
    localeTag,
    texts: {
      balanceTitle: getShieldText('balanceTitle'),
      balanceSubtitle: getShieldText('balanceSubtitle'),
      spendButton: getShieldText('spendButton'),
      quickSpendButton: getShieldText('quickSpendButton'),
      emptyTitle: getShieldText('emptyTitle'),
      emptySubtitle: getShieldText('emptySubtitle'),
      workoutButton: getShieldText('workoutButton'),
      dismissButton: getShieldText('dismissButton'),
      handOffTitle: getShieldText('handOffTitle'),
      handOffSubtitle: getShieldText('handOffSubtitle'),
      handOffNotificationTitle: getShieldText('handOffNotificationTitle'),
      handOffNotificationBody: getShieldText('handOffNotificationBody'),
      endingNoticeTitle: getShieldText('endingNoticeTitle'),
      endingNoticeBody: getShieldText('endingNoticeBody'),
    },
  };
}
