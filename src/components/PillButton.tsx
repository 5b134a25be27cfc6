import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { fixedColors, gradients, type Palette } from '../theme/colors';
import { corners, sizes, spacing } from '../theme/layout';
import { usePalette } from '../theme/usePalette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

type PillVariant = 'primary' | 'secondary' | 'steps' | 'plain';

interface PillButtonProps {
  title: string;
  onPress: () => void;
  variant?: PillVariant;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The largest scale at which the longest word in a title fits a 375-point screen. */
const MAX_FONT_SCALE = 2.5;

function getPillColors(variant: PillVariant, palette: Palette): { label: string; fill?: string } {
  return {
    primary: { label: fixedColors.onAmber },
    secondary: { label: palette.text, fill: palette.fill },
    steps: { label: palette.steps, fill: palette.stepsFill },
    plain: { label: palette.tint },
  }[variant];
}

export function PillButton({
  title,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isLoading,
  style,
}: PillButtonProps) {
  // Dimmed amber turns brown on a dark surface.
  const shownVariant = isDisabled && variant === 'primary' ? 'secondary' : variant;
  const colors = getPillColors(shownVariant, usePalette());
  const isLargeText = useIsLargeText();
  return (
    <PressableScale
      aria-label={title}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={style}
    >
      <View
        style={[
          styles.pill,
          isCompact && styles.compact,
          isDisabled && styles.disabled,
          { backgroundColor: colors.fill },
        ]}
      >
        {shownVariant === 'primary' && (
          <LinearGradient {...gradients.primaryButton} style={StyleSheet.absoluteFill} />
        )}
        <View style={styles.content}>
          {isLoading && <ActivityIndicator color={colors.label} />}
          {icon && !isLoading && !isLargeText && (
            <Icon name={icon} size={isCompact ? 16 : 18} color={colors.label} />
          )}
          <AppText
            variant={isCompact ? 'subheadStrong' : 'headline'}
            isCentered
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[styles.title, { color: colors.label }]}
          >
            {title}
          </AppText>
        </View>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...corners.pill,
    minHeight: sizes.button,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    overflow: 'hidden',
  },
  compact: { minHeight: sizes.touchTarget },
  disabled: { opacity: 0.45 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  title: { flexShrink: 1 },
});
