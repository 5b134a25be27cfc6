import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { InlineNotice } from '../../components/InlineNotice';
import { PillButton } from '../../components/PillButton';
import type { MonthKey } from '../../domain/records';
import { useTranslator } from '../../hooks/useTranslator';
import { spacing } from '../../theme/layout';

interface LedgerFooterProps {
  isLoading: boolean;
  failedMonths: MonthKey[];
  onRetry: () => void;
}

export function LedgerFooter({ isLoading, failedMonths, onRetry }: LedgerFooterProps) {
  const { getText, formatDate } = useTranslator();
  const months = failedMonths
    .map((month) =>
      formatDate(new Date(month), { month: 'long', year: 'numeric', timeZone: 'UTC' }),
    )
    .join(', ');
  return (
    <View style={styles.footer}>
      {isLoading && (
        <ActivityIndicator accessible aria-label={getText('activity.ledger.loading')} />
      )}
      {failedMonths.length > 0 && (
        <>
          <InlineNotice message={getText('activity.ledger.readFailed', { months })} />
          <PillButton title={getText('common.retry')} isCompact onPress={onRetry} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingVertical: spacing.xl },
});
