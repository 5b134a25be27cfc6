import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useColorScheme, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useScrollReset } from '../../hooks/useScrollReset';
import { useTranslator } from '../../hooks/useTranslator';
import { elevatedPalette, lightPalette } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { PaletteContext } from '../../theme/usePalette';

interface SheetBodyProps {
  /** Each step starts at the top. */
  stepName: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * The root of a `fitToContents` sheet. react-native-screens takes the sheet's height from the
 * content, up to the screen's height, and then resizes the screen's first child to the sheet if it
 * is a ScrollView. So the ScrollView has no wrapper and no `flex: 1`, and stays mounted.
 */
export function SheetBody({ stepName, onClose, children }: SheetBodyProps) {
  const { getText } = useTranslator();
  const palette = useColorScheme() === 'dark' ? elevatedPalette : lightPalette;
  const isLargeText = useIsLargeText();
  const scrollViewRef = useScrollReset(stepName);
  return (
    <PaletteContext value={palette}>
      <ScrollView
        ref={scrollViewRef}
        alwaysBounceVertical={false}
        contentInsetAdjustmentBehavior="automatic"
        style={{ backgroundColor: palette.background }}
      >
        <View style={styles.content}>
          <View style={isLargeText ? styles.closeRow : styles.closeCorner}>
            <IconButton icon="close" label={getText('common.close')} onPress={onClose} />
          </View>
          {children}
        </View>
      </ScrollView>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.xl,
  },
  closeRow: { alignSelf: 'flex-end' },
  closeCorner: { position: 'absolute', top: spacing.lg, right: spacing.lg, zIndex: 1 },
});
