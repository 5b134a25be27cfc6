import { StyleSheet, View, type ViewProps } from 'react-native';

import { corners, spacing } from '../theme/layout';
import { usePalette } from '../theme/usePalette';

export function Card({ style, ...viewProps }: ViewProps) {
  const palette = usePalette();
  return <View style={[styles.card, { backgroundColor: palette.card }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { ...corners.card, padding: spacing.lg },
});
