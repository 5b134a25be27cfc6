import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { spacing } from '../theme/layout';
import { AppText } from './AppText';
import { Card } from './Card';

export interface Stat {
  value: string;
  label: string;
  isHighlighted?: boolean;
}

interface StatGridProps {
  stats: Stat[];
}

/** Figures in two columns, or in one at large text sizes. */
export function StatGrid({ stats }: StatGridProps) {
  const flexBasis = useIsLargeText() ? '100%' : '40%';
  return (
    <View style={styles.grid}>
      {stats.map(({ value, label, isHighlighted }) => (
        <Card
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={[styles.tile, { flexBasis }]}
        >
          <AppText variant="title" color={isHighlighted ? 'highlight' : 'text'}>
            {value}
          </AppText>
          <AppText variant="footnote" color="secondaryText">
            {label}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { flexGrow: 1, paddingVertical: spacing.md, paddingRight: spacing.xs },
});
