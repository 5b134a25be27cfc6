import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile, type IconTileProps } from '../../components/IconTile';
import { PillButton } from '../../components/PillButton';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTranslator } from '../../hooks/useTranslator';
import { sizes, spacing } from '../../theme/layout';

interface PromptCardProps {
  icon: IconTileProps;
  title: string;
  message: string;
  actionTitle: string;
  onAccept: () => void;
  onDismiss: () => void;
}

/** An offer on Home that the user accepts or dismisses. */
export function PromptCard({
  icon,
  title,
  message,
  actionTitle,
  onAccept,
  onDismiss,
}: PromptCardProps) {
  const { getText } = useTranslator();
  const isLargeText = useIsLargeText();
  const groupStyle = [styles.group, !isLargeText && styles.row];
  return (
    <Card style={styles.group}>
      <View accessible style={groupStyle}>
        <IconTile {...icon} size={sizes.touchTarget} />
        <View style={styles.labels}>
          <AppText variant="headline">{title}</AppText>
          <AppText variant="footnote" color="secondaryText">
            {message}
          </AppText>
        </View>
      </View>
      <View style={groupStyle}>
        <PillButton
          title={actionTitle}
          variant="secondary"
          isCompact
          onPress={onAccept}
          style={styles.action}
        />
        <PillButton
          title={getText('limits.suggestions.dismiss')}
          variant="plain"
          isCompact
          onPress={onDismiss}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  labels: { flexShrink: 1 },
  action: { flexGrow: 1, flexShrink: 1 },
});
