import type { AppData } from '../../domain/records';
import type { Translator } from '../../i18n/translator';
import type { ShieldSnapshot, ShieldTexts } from '../../services/screenTime';

export function createShieldSnapshot(
  data: AppData,
  { getText, localeTag }: Translator,
): ShieldSnapshot {
  // The placeholder stays in the text, because the balance changes while the app is closed.
  const getShieldText = (name: keyof ShieldTexts) =>
    getText(`shield.${name}`, { minutes: '%{minutes}' });

  return {
    form: data.creature.form,
    balanceMinutes: data.wallet.balanceMinutes,
    isQuickSpendEnabled: true,
    importedEventIds: data.importedEventIds,
    localeTag,
    texts: {
      balanceTitle: getShieldText('balanceTitle'),
      balanceSubtitle: getShieldText('balanceSubtitle'),
      spendButton: getShieldText('spendButton'),
      quickSpendButton: getShieldText('quickSpendButton'),
      confirmationSubtitle: getShieldText('confirmationSubtitle'),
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
