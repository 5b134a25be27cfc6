import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../src/components/AppText';
import { Card } from '../../src/components/Card';
import { corners, sizes, spacing } from '../../src/theme/layout';
import { usePalette } from '../../src/theme/usePalette';

interface SystemDialogProps {
  title: string;
  buttons: { label: string; onPress: () => void }[];
  children: ReactNode;
}

/** A modal card that takes the role of a view which iOS presents above the app. */
export function SystemDialog({ title, buttons, children }: SystemDialogProps) {
  const palette = usePalette();
  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Card role="dialog" style={styles.card}>
        <AppText variant="headline">{title}</AppText>
        {children}
        <View style={styles.buttons}>
          {buttons.map(({ label, onPress }) => (
            <Pressable
              key={label}
              role="button"
              onPress={onPress}
              style={[styles.button, { backgroundColor: palette.fill }]}
            >
              <AppText variant="subheadStrong" isCentered>
                {label}
              </AppText>
            </Pressable>
          ))}
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    justifyContent: 'center',
    padding: spacing.xxl,
    backgroundColor: 'rgba(0, 0, 0, 0.5)',
  },
  card: { gap: spacing.md },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { ...corners.pill, flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
