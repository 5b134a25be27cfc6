import { Pressable, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../src/components/AppText';
import { Icon } from '../../src/components/Icon';
import { sizes, spacing } from '../../src/theme/layout';
import { usePalette } from '../../src/theme/usePalette';
import type { FakeDevice } from '../createFakes';
import { SAMPLE_ITEMS } from '../sampleItems';
import { SampleItemIcon } from '../views/SampleItemIcon';
import { SystemDialog } from './SystemDialog';

/** The fake of Screen Time's picker for apps, groups and websites. */
export function SystemPicker({ screenTime }: Pick<FakeDevice, 'screenTime'>) {
  const palette = usePalette();
  const request = useStore(screenTime.store, (state) => state.pickerRequest);
  if (!request) return null;
  const { itemIds, texts } = request;

  function toggleItem(itemId: string): void {
    const toggledIds = itemIds.includes(itemId)
      ? itemIds.filter((id) => id !== itemId)
      : [...itemIds, itemId];
    screenTime.store.setState({ pickerRequest: { texts, itemIds: toggledIds } });
  }

  const buttons = [
    { label: texts.cancelButton, onPress: () => screenTime.completePicker(null) },
    { label: texts.doneButton, onPress: () => screenTime.completePicker(itemIds) },
  ];

  return (
    <SystemDialog title={texts.title} buttons={buttons}>
      {SAMPLE_ITEMS.map((item) => (
        <Pressable
          key={item.id}
          role="checkbox"
          aria-checked={itemIds.includes(item.id)}
          onPress={() => toggleItem(item.id)}
          style={[styles.row, item.groupId !== undefined && styles.groupMember]}
        >
          <Icon
            name={itemIds.includes(item.id) ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            color={palette.tint}
          />
          <SampleItemIcon item={item} size={sizes.iconTile} />
          <AppText>{item.name}</AppText>
        </Pressable>
      ))}
    </SystemDialog>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  groupMember: { paddingLeft: spacing.xl },
});
