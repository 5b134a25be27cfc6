import { StyleSheet, View } from 'react-native';

import { nightPalette } from '../theme/colors';
import { corners, spacing } from '../theme/layout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface RewardNoteProps {
  icon: IconName;
  text: string;
}

export function RewardNote({ icon, text }: RewardNoteProps) {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={17} color={nightPalette.highlight} />
      <AppText variant="subheadStrong" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    ...corners.option,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + 2,
    backgroundColor: nightPalette.highlightFill,
  },
  text: { flex: 1 },
});
