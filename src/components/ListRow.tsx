import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { useIsLargeText } from '../hooks/useIsLargeText';
import type { Palette } from '../theme/colors';
import { sizes, spacing } from '../theme/layout';
import { usePalette } from '../theme/usePalette';
import { AppText } from './AppText';
import { GuardedPressable } from './GuardedPressable';
import { Icon } from './Icon';
import { IconTile, type IconTileProps } from './IconTile';

interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  title: string;
  titleColor?: keyof Palette;
  subtitle?: string;
  value?: string;
  icon?: IconTileProps;
  /** A small view at the trailing edge. */
  accessory?: ReactNode;
  /** A switch or a picker. In a row without `onPress`, VoiceOver reaches it separately. */
  control?: ReactNode;
  hasChevron?: boolean;
  hasSeparator?: boolean;
  onPress?: () => void;
}

export function ListRow({
  onPress,
  role = 'button',
  'aria-checked': isChecked,
  ...content
}: ListRowProps) {
  const palette = usePalette();
  if (!onPress) return <RowContent {...content} accessible={!content.control} />;
  return (
    <GuardedPressable
      role={role}
      aria-checked={isChecked}
      onPress={onPress}
      style={({ pressed }) => pressed && { backgroundColor: palette.fill }}
    >
      <RowContent {...content} />
    </GuardedPressable>
  );
}

function RowContent({
  title,
  titleColor,
  subtitle,
  value,
  icon,
  accessory,
  control,
  hasChevron,
  hasSeparator = true,
  accessible,
}: ListRowProps & Pick<AccessibilityProps, 'accessible'>) {
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  const valueText = value && <AppText color="secondaryText">{value}</AppText>;
  return (
    <View accessible={accessible} style={styles.row}>
      {icon && !isLargeText && <IconTile {...icon} />}
      <View
        style={[
          styles.body,
          isLargeText && styles.wideBody,
          hasSeparator && styles.separator,
          { borderColor: palette.separator },
        ]}
      >
        <View style={styles.labels}>
          <AppText color={titleColor}>{title}</AppText>
          {subtitle && (
            <AppText variant="footnote" color="secondaryText">
              {subtitle}
            </AppText>
          )}
          {isLargeText && valueText}
          {isLargeText && control && <View style={styles.stackedControl}>{control}</View>}
        </View>
        {!isLargeText && valueText}
        {!isLargeText && control}
        {accessory}
        {hasChevron && <Icon name="chevron-forward" size={16} color={palette.secondaryText} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingLeft: spacing.lg },
  body: {
    flex: 1,
    minHeight: sizes.touchTarget + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.lg,
  },
  wideBody: { paddingRight: spacing.xs },
  separator: { borderTopWidth: StyleSheet.hairlineWidth },
  stackedControl: { alignItems: 'flex-end', padding: spacing.md },
  labels: { flex: 1, paddingVertical: spacing.sm },
});
