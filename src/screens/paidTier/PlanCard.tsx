import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { corners, spacing } from '../../theme/layout';
import { usePalette } from '../../theme/usePalette';

interface PlanCardProps {
  isSelected?: boolean;
  isDimmed?: boolean;
  children: ReactNode;
}

/** The card of one plan, or of its skeleton. */
export function PlanCard({ isSelected, isDimmed, children }: PlanCardProps) {
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  const selectedStyle = {
    backgroundColor: palette.highlightFill,
    borderColor: palette.highlightBorder,
  };
  return (
    <Card
      style={[
        styles.card,
        !isLargeText && styles.row,
        isSelected && selectedStyle,
        isDimmed && styles.dimmed,
      ]}
    >
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    ...corners.option,
    minHeight: 60,
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  dimmed: { opacity: 0.5 },
  row: { flexDirection: 'row', alignItems: 'center' },
});
