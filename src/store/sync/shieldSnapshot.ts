import { hasSpendLimit } from '../../domain/limits/limits';
import type { AppData } from '../../domain/records';
import { calculateClaimableReward } from '../../domain/steps/stepCredits';
import { describeSpendLimits } from '../../i18n/limitTexts';
import type { Translator } from '../../i18n/translator';
import type { ShieldSnapshot, ShieldTexts } from '../../services/screenTime';
import { createWidgetSnapshot } from './widgetSnapshot';

export function createShieldSnapshot(data: AppData, translator: Translator): ShieldSnapshot {
  const { getText, localeTag } = translator;
  const hasLimit = hasSpendLimit(data.limits.rules);
  // The placeholder stays in the text, because the balance changes while the app is closed.
  const getShieldText = (name: keyof ShieldTexts) =>
    getText(`shield.${name}`, { minutes: '%{minutes}' });
  const stepMinutes = calculateClaimableReward(data.stepDays).minutes;

  return {
    form: data.creature.form,
    balanceMinutes: data.wallet.balanceMinutes,
    isQuickSpendEnabled: !hasLimit,
    importedEventIds: data.importedEventIds,
    localeTag,
    texts: {
      balanceTitle: getShieldText('balanceTitle'),
      balanceSubtitle: hasLimit
        ? describeSpendLimits(translator, data.limits.rules)
        : getShieldText('balanceSubtitle'),
      spendButton: getShieldText('spendButton'),
      quickSpendButton: getShieldText('quickSpendButton'),
      confirmationSubtitle: getShieldText('confirmationSubtitle'),
      emptyTitle: getShieldText('emptyTitle'),
      emptySubtitle:
        stepMinutes > 0
          ? getText('stepOffer.waiting', { minutes: stepMinutes })
          : getShieldText('emptySubtitle'),
      workoutButton:
        stepMinutes > 0 ? getText('shield.claimButton') : getShieldText('workoutButton'),
      dismissButton: getShieldText('dismissButton'),
      handOffTitle: getShieldText('handOffTitle'),
      handOffSubtitle: getShieldText('handOffSubtitle'),
      handOffNotificationTitle: getShieldText('handOffNotificationTitle'),
      handOffNotificationBody: getShieldText('handOffNotificationBody'),
      endingNoticeTitle: getShieldText('endingNoticeTitle'),
      endingNoticeBody: getShieldText('endingNoticeBody'),
    },
    widget: createWidgetSnapshot(data.creature, translator),
  };
}
