import { StyleSheet } from 'react-native';

import { HeroMessage } from '../../components/HeroMessage';
import { IconTile } from '../../components/IconTile';
import { PillButton } from '../../components/PillButton';
import { MAX_WINDOW_HOURS } from '../../domain/wallet/wallet';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useTranslator } from '../../hooks/useTranslator';
import { useStackNavigation } from '../../navigation/routes';
import { useActions } from '../../store/StoreContext';
import { sizes, spacing } from '../../theme/layout';

const REASON_ICONS = {
  zero: { name: 'barbell', color: 'coral' },
  windowLimit: { name: 'time', color: 'amber' },
  empty: { name: 'apps', color: 'violet' },
  revoked: { name: 'lock-open', color: 'amber' },
  failed: { name: 'hourglass', color: 'violet' },
} as const;

interface SpendUnavailableProps {
  reason: keyof typeof REASON_ICONS;
}

/** Says why no minutes can be spent, and offers the next step. */
export function SpendUnavailable({ reason }: SpendUnavailableProps) {
  const { getText } = useTranslator();
  const navigation = useStackNavigation();
  const [retryLock] = useAsyncHandler(useActions().reconcileLock);
  const title = getText(`spend.${reason}.title`);
  useAnnouncement(title);

  // `popTo` removes the sheet. A screen that is pushed above a sheet would become a modal.
  const openWorkout = () => navigation.popTo('Workout', { offersSpend: true });
  const openAppPicker = () => navigation.popTo('AppPicker');
  const buttons = {
    zero: { title: getText('shield.workoutButton'), onPress: openWorkout },
    windowLimit: { title: getText('common.done'), onPress: navigation.goBack },
    empty: { title: getText('common.chooseApps'), onPress: openAppPicker },
    revoked: { title: getText('home.repairLock'), onPress: openAppPicker },
    failed: { title: getText('common.retry'), onPress: retryLock },
  };

  return (
    <>
      <HeroMessage
        illustration={<IconTile {...REASON_ICONS[reason]} size={sizes.heroIconTile} />}
        title={title}
        message={getText(`spend.${reason}.message`, { hours: MAX_WINDOW_HOURS })}
      />
      <PillButton {...buttons[reason]} style={styles.button} />
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.sm },
});
