import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { InlineNotice } from '../../components/InlineNotice';
import { PillButton } from '../../components/PillButton';
import { useTranslator } from '../../i18n/useTranslator';
import { spacing } from '../../theme/layout';

interface LedgerFooterProps {
  isLoading: boolean;
  hasReadError: boolean;
  onRetry: () => void;
}

export function LedgerFooter({ isLoading, hasReadError, onRetry }: LedgerFooterProps) {
  const { getText } = useTranslator();
  return (
    <View style={styles.footer}>
      {isLoading && (
        <ActivityIndicator accessible aria-label={getText('activity.ledger.loading')} />
      )}
      {hasReadError && (
        <>
          <InlineNotice message={getText('activity.ledger.readFailed')} />
          <PillButton title={getText('common.retry')} isCompact onPress={onRetry} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingVertical: spacing.xl },
});
