import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { sizes, spacing } from '../../theme/layout';

interface TransferProgressProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

/** Takes the position of the screen's button while a file is made, checked or imported. */
export function TransferProgress({ label, fraction }: TransferProgressProps) {
  useAnnouncement(label);
  return (
    <View style={styles.progress}>
      <AppText variant="subheadStrong" isCentered>
        {label}
      </AppText>
      <ProgressBar fraction={fraction} label={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { minHeight: sizes.button, justifyContent: 'center', gap: spacing.sm },
});
