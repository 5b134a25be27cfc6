import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export interface CreatureImageProps {
  /** Width and height in points. */
  size: number;
  /** Makes the creature an accessible image. Without it, VoiceOver skips the creature. */
  label?: string;
}

interface CreatureFrameProps extends CreatureImageProps {
  children: ReactNode;
}

/** The square that a creature occupies. Its content may overflow, and never takes a touch. */
export function CreatureFrame({ size, label, children }: CreatureFrameProps) {
  const accessibilityProps = label
    ? ({ accessible: true, role: 'img', 'aria-label': label } as const)
    : { 'aria-hidden': true };
  return (
    <View style={{ width: size, height: size }} {...accessibilityProps}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, pointerEvents: 'none' },
});
