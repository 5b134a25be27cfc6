import { StyleSheet, View } from 'react-native';

import { InlineNotice } from '../../components/InlineNotice';
import { PillButton } from '../../components/PillButton';
import type { MonthKey } from '../../domain/records';
import { useTranslator } from '../../hooks/useTranslator';
import { spacing } from '../../theme/layout';
import { describeFailedMonths } from './activityTexts';

interface FailedMonthsNoticeProps {
  months: MonthKey[];
  isRetrying?: boolean;
  onRetry: () => void;
}

/** Renders nothing while `months` is empty. */
export function FailedMonthsNotice({ months, isRetrying, onRetry }: FailedMonthsNoticeProps) {
  const translator = useTranslator();
  if (months.length === 0) return null;
  return (
    <View style={styles.notice}>
      <InlineNotice message={describeFailedMonths(translator, months)} />
      <PillButton
        title={translator.getText('common.retry')}
        variant="secondary"
        isCompact
        isLoading={isRetrying}
        onPress={onRetry}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.sm, paddingVertical: spacing.xs },
});
