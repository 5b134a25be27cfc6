import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useServices } from '../../services/ServicesContext';
import { sizes, spacing } from '../../theme/layout';
import { usePalette } from '../../theme/usePalette';

interface ItemRowProps {
  token: string;
  itemIndex: number;
  kindName?: string;
  accessory?: ReactNode;
}

/** The row is not one VoiceOver element, because only the native label knows the item's name. */
export function ItemRow({ token, itemIndex, kindName, accessory }: ItemRowProps) {
  const { LockedItemLabel } = useServices();
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  const kindText = kindName && <AppText color="secondaryText">{kindName}</AppText>;
  return (
    <View style={[styles.row, { borderColor: palette.separator }]}>
      <View style={styles.labels}>
        <LockedItemLabel token={token} itemIndex={itemIndex} style={styles.nativeLabel} />
        {isLargeText && kindText}
      </View>
      {!isLargeText && kindText}
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginLeft: spacing.lg,
    paddingRight: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  labels: { flex: 1, alignSelf: 'stretch' },
  // The native view has a minimum height but no intrinsic size, so it fills `labels`.
  nativeLabel: { flexGrow: 1 },
});
