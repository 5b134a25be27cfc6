import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { corners, spacing } from '../theme/layout';
import { usePalette } from '../theme/usePalette';
import { AppText } from './AppText';
import { calculateFontScaleLimit } from './fontScaleLimit';

interface ListSectionProps {
  header?: string;
  footer?: string;
  children: ReactNode;
}

export function ListSection({ header, footer, children }: ListSectionProps) {
  const palette = usePalette();
  return (
    <View>
      {header && <ListHeader title={header} />}
      <View style={[styles.group, { backgroundColor: palette.card }]}>
        <View style={styles.rows}>{children}</View>
      </View>
      {footer && (
        <AppText variant="footnote" color="secondaryText" style={styles.footer}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

export function ListHeader({ title }: { title: string }) {
  return (
    <AppText
      role="heading"
      variant="footnote"
      color="secondaryText"
      maxFontSizeMultiplier={calculateFontScaleLimit('footnote', title.toUpperCase())}
      style={styles.header}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm, textTransform: 'uppercase' },
  group: { ...corners.listGroup, overflow: 'hidden' },
  // Each row draws a separator above itself. The offset clips the first one.
  rows: { marginTop: -StyleSheet.hairlineWidth },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
