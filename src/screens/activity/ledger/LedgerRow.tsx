import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import type { IconTileProps } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { countCreditedSteps, type LedgerItem } from '../../../domain/history/ledgerDays';
import type { LedgerKind } from '../../../domain/records';
import { countReps } from '../../../domain/workout/workout';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useTranslator } from '../../../hooks/useTranslator';
import type { Translator } from '../../../i18n/translator';
import { corners } from '../../../theme/layout';
import { usePalette } from '../../../theme/usePalette';

const KIND_ICONS: Record<LedgerKind, IconTileProps> = {
  reps: { name: 'barbell', color: 'coral' },
  steps: { name: 'footsteps', color: 'green' },
  reset: { name: 'sunny', color: 'violet' },
  spend: { name: 'lock-open', color: 'amber' },
  refund: { name: 'arrow-undo', color: 'blue' },
};

function describeEntry({ getText }: Translator, { entry, session }: LedgerItem): string {
  switch (entry.kind) {
    case 'reps':
      return session
        ? getText(`activity.ledger.${session.exercise}`, { count: countReps(session) })
        : getText('activity.ledger.workout');
    case 'steps':
      return getText('home.steps.count', { count: countCreditedSteps(entry) });
    case 'reset':
      return getText('titles.dailyReset');
    case 'spend':
    case 'refund':
      return getText(`activity.ledger.${entry.kind}`);
  }
}

interface LedgerRowProps extends LedgerItem {
  /** The first and the last row of a day round the corners of its group. */
  isFirst: boolean;
  isLast: boolean;
}

export const LedgerRow = memo(function LedgerRow({ isFirst, isLast, ...item }: LedgerRowProps) {
  const translator = useTranslator();
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  const { at, kind, minutes } = item.entry;
  const title = describeEntry(translator, item);
  const time = translator.formatTime(new Date(at));
  const amount = translator.getText(
    minutes < 0 ? 'activity.ledger.subtractedMinutes' : 'common.addedMinutes',
    { minutes: Math.abs(minutes) },
  );
  return (
    <View
      accessible
      aria-label={[title, amount, time].join(', ')}
      style={[
        styles.row,
        { backgroundColor: palette.card },
        !isFirst && styles.squareTop,
        !isLast && styles.squareBottom,
      ]}
    >
      <ListRow
        icon={{ ...KIND_ICONS[kind], ...(item.session && { name: item.session.exercise }) }}
        title={title}
        subtitle={time}
        value={isLargeText ? amount : undefined}
        accessory={!isLargeText && <AppText variant="headline">{amount}</AppText>}
        hasSeparator={!isFirst}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: corners.listGroup,
  squareTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  squareBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
