import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { PressableScale } from '../../components/PressableScale';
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
  footer?: ReactNode;
  /** Makes the ring and the labels a button of their own. */
  summaryAction?: { hint: string; onPress: () => void };
}

/** A ring, two lines of text and an optional button. */
export function StatusCard({
  ring,
  title,
  isTimer,
  detail,
  button,
  footer,
  summaryAction,
}: StatusCardProps) {
  const isLargeText = useIsLargeText();
  const summaryStyle = isLargeText ? styles.column : [styles.row, styles.flexible];
  const summary = (
    <>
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
    </>
  );

  return (
    <Card style={styles.card}>
      <View style={isLargeText ? styles.column : [styles.row, styles.mainRow]}>
        {summaryAction ? (
          <PressableScale
            accessibilityHint={summaryAction.hint}
            onPress={summaryAction.onPress}
            style={summaryStyle}
          >
            {summary}
          </PressableScale>
        ) : (
          <View accessible style={summaryStyle}>
            {summary}
          </View>
        )}
        {button}
      </View>
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  mainRow: { gap: spacing.xs },
  column: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  flexible: { flex: 1 },
  labels: { flexShrink: 1 },
});
