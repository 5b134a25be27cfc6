import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { sizes, spacing } from '../../theme/layout';
import { usePalette } from '../../theme/usePalette';

interface ItemRowProps {
  token: string;
  itemIndex: number;
  accessory: ReactNode;
}

/** The row is not one VoiceOver element, because only the native label knows the item's name. */
export function ItemRow({ token, itemIndex, accessory }: ItemRowProps) {
  const { LockedItemLabel } = useServices();
  const palette = usePalette();
  return (
    <View style={[styles.row, { borderColor: palette.separator }]}>
      <LockedItemLabel token={token} itemIndex={itemIndex} style={styles.label} />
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
  // The native view has no intrinsic size, so it takes the row's height and free width.
  label: { flex: 1, alignSelf: 'stretch' },
});
