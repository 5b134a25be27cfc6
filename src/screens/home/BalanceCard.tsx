import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { InlineNotice } from '../../components/InlineNotice';
import { MinutesFigure } from '../../components/MinutesFigure';
import { PillButton } from '../../components/PillButton';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useTranslator } from '../../hooks/useTranslator';
import { useStackNavigation } from '../../navigation/routes';
import type { LockStatus } from '../../store/selectors';
import { useActions, useAppState } from '../../store/StoreContext';
import { spacing } from '../../theme/layout';
import { LimitStatusLine } from '../limits/LimitStatusLine';

interface BalanceCardProps {
  lockStatus: Exclude<LockStatus, 'unlocked'>;
}

export function BalanceCard({ lockStatus }: BalanceCardProps) {
  const { getText } = useTranslator();
  const navigation = useStackNavigation();
  const [retryLock] = useAsyncHandler(useActions().reconcileLock);
  const balanceMinutes = useAppState((state) => state.data.wallet.balanceMinutes);
  const status = lockStatus === 'locked' && balanceMinutes === 0 ? 'zero' : lockStatus;

  const openAppPicker = () => navigation.navigate('AppPicker');
  const openWorkout = () => navigation.navigate('Workout', { offersSpend: false });
  const openSpend = () => navigation.navigate('Spend');
  const buttons = {
    empty: { title: getText('common.chooseApps'), icon: 'add', onPress: openAppPicker },
    zero: { title: getText('home.earnMinutes'), icon: 'flash', onPress: openWorkout },
    locked: { title: getText('common.openLockedApps'), icon: 'lock-open', onPress: openSpend },
    revoked: { title: getText('home.repairLock'), icon: 'lock-closed', onPress: openAppPicker },
    failed: { title: getText('common.retry'), icon: 'refresh', onPress: retryLock },
  } as const;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.flexible}>
          <MinutesFigure label={getText('home.balance')} minutes={balanceMinutes} />
        </View>
        <PillButton isCompact {...buttons[status]} style={styles.flexible} />
      </View>
      {(status === 'empty' || status === 'zero') && (
        <AppText variant="footnote" color="secondaryText">
          {getText(`home.${status}Note`)}
        </AppText>
      )}
      {(status === 'revoked' || status === 'failed') && (
        <InlineNotice message={getText(`home.${status}Note`)} />
      )}
      {lockStatus === 'locked' && <LimitStatusLine />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    gap: spacing.sm,
  },
  flexible: { flexGrow: 1, flexShrink: 1 },
});
