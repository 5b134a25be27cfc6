import { isSameYear } from 'date-fns/isSameYear';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListHeader } from '../../../components/ListSection';
import type { LedgerDay } from '../../../domain/history/ledgerDays';
import { useTranslator } from '../../../hooks/useTranslator';
import { spacing } from '../../../theme/layout';

interface LedgerDayHeaderProps {
  day: LedgerDay;
  today: Date;
}

export const LedgerDayHeader = memo(function LedgerDayHeader({ day, today }: LedgerDayHeaderProps) {
  const { getText, formatDate } = useTranslator();

  function getDayTitle(): string {
    if (day.ageInDays === 0) return getText('activity.ledger.today');
    if (day.ageInDays === 1) return getText('activity.ledger.yesterday');
    return formatDate(new Date(day.startsAt), {
      weekday: 'long',
      month: 'long',
      day: 'numeric',
      year: isSameYear(day.startsAt, today) ? undefined : 'numeric',
    });
  }

  return (
    <View style={styles.header}>
      <ListHeader title={getDayTitle()} />
    </View>
  );
});

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xl },
});
