import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { corners, spacing } from '../theme/layout';
import { usePalette } from '../theme/usePalette';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface InlineNoticeProps {
  message: string;
  tone?: keyof typeof TONES;
  maxFontSizeMultiplier?: number;
}

const TONES = {
  error: { icon: 'alert-circle', iconColor: 'danger', fill: 'dangerFill' },
  info: { icon: 'information-circle', iconColor: 'highlight', fill: 'highlightFill' },
} as const;

/** A message beside the control that it concerns. VoiceOver reads it when it appears. */
export function InlineNotice({ message, tone = 'error', ...textProps }: InlineNoticeProps) {
  const palette = usePalette();
  const { icon, iconColor, fill } = TONES[tone];
  const isLargeText = useIsLargeText();
  useAnnouncement(message);
  return (
    <View
      accessible
      role="alert"
      style={[styles.notice, !isLargeText && styles.row, { backgroundColor: palette[fill] }]}
    >
      <Icon name={icon} size={20} color={palette[iconColor]} />
      <AppText variant="subhead" style={!isLargeText && styles.rowMessage} {...textProps}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { ...corners.listGroup, gap: spacing.sm, padding: spacing.md },
  row: { flexDirection: 'row' },
  rowMessage: { flex: 1 },
});
