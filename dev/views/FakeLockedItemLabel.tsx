import { StyleSheet, View } from 'react-native';

import { AppText } from '../../src/components/AppText';
import type { LockedItemLabelProps } from '../../src/services/screenTime';
import { sizes, spacing } from '../../src/theme/layout';
import { decodeItemIds, findSampleItem } from '../sampleItems';
import { SampleItemIcon } from './SampleItemIcon';

/** Truncates a long name to one line, as the system's label does. */
export function FakeLockedItemLabel({ token, itemIndex, style }: LockedItemLabelProps) {
  const itemId = decodeItemIds(token)[itemIndex] ?? '';
  const item = findSampleItem(itemId);
  return (
    <View style={[styles.label, style]}>
      {item && <SampleItemIcon item={item} size={sizes.iconTile} />}
      <AppText testID="system-label" numberOfLines={1} style={styles.name}>
        {item?.name ?? itemId}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flexShrink: 1, minWidth: 0 },
});
