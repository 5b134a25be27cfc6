import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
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
  useAnnouncement(message);
  return (
    <View accessible role="alert" style={[styles.notice, { backgroundColor: palette[fill] }]}>
      <Icon name={icon} size={20} color={palette[iconColor]} />
      <AppText variant="subhead" style={styles.message} {...textProps}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { ...corners.listGroup, flexDirection: 'row', gap: spacing.sm, padding: spacing.md },
  message: { flex: 1 },
});
