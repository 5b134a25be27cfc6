import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { MonthKey } from '../../../domain/records';
import { useTranslator } from '../../../hooks/useTranslator';
import { spacing } from '../../../theme/layout';
import { FailedMonthsNotice } from '../FailedMonthsNotice';

interface LedgerFooterProps {
  isLoading: boolean;
  failedMonths: MonthKey[];
  onRetry: () => void;
}

export function LedgerFooter({ isLoading, failedMonths, onRetry }: LedgerFooterProps) {
  const { getText } = useTranslator();
  return (
    <View style={styles.footer}>
      {isLoading && <ActivityIndicator accessible aria-label={getText('activity.loading')} />}
      <FailedMonthsNotice months={failedMonths} onRetry={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingVertical: spacing.xl },
});
