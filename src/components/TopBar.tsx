import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../hooks/useTranslator';
import { sizes, spacing } from '../theme/layout';
import { BAR_MAX_FONT_SCALE } from '../theme/typography';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface TopBarProps {
  title?: string;
  /** True for a screen that slides in from the side, which has Back in place of Close. */
  isPushed?: boolean;
  onClose: () => void;
  accessory?: ReactNode;
}

/** The close button and title of a full-screen scene, which has no native header. */
export function TopBar({ title, isPushed, onClose, accessory }: TopBarProps) {
  const { getText } = useTranslator();
  return (
    <View style={styles.bar}>
      <IconButton
        icon={isPushed ? 'chevron-back' : 'close'}
        label={getText(isPushed ? 'common.back' : 'common.close')}
        onPress={onClose}
      />
      <View style={styles.title}>
        {title && (
          <AppText
            role="heading"
            variant="headline"
            isCentered
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          >
            {title}
          </AppText>
        )}
      </View>
      <View style={styles.accessory}>{accessory}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
  accessory: { minWidth: sizes.touchTarget },
});
