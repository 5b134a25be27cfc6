import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { ProgressRing } from '../../components/ProgressRing';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../theme/layout';

interface StatusCardProps {
  ring: { icon: IconName; color: string; fraction: number };
  title: string;
  /** Shows `title` larger and in tabular digits. */
  isTimer?: boolean;
  detail: string;
  button?: ReactNode;
  /** Shown below the summary, at the card's full width. */
  children?: ReactNode;
}

/** A ring, two lines of text and an optional button. */
export function StatusCard({ ring, title, isTimer, detail, button, children }: StatusCardProps) {
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.column}>
      <View style={isLargeText ? styles.column : styles.row}>
        <View accessible style={isLargeText ? styles.column : styles.summaryRow}>
          <ProgressRing size={52} color={ring.color} fraction={ring.fraction}>
            <Icon name={ring.icon} size={20} color={ring.color} />
          </ProgressRing>
          <View style={styles.labels}>
            <AppText variant={isTimer ? 'smallTitle' : 'headline'} isTabular={isTimer}>
              {title}
            </AppText>
            <AppText variant="footnote" color="secondaryText">
              {detail}
            </AppText>
          </View>
        </View>
        {button}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  summaryRow: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flexShrink: 1 },
});
