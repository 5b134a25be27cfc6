import { StyleSheet, View } from 'react-native';

import { Icon } from '../../src/components/Icon';
import { fixedColors } from '../../src/theme/colors';
import type { SampleItem } from '../sampleItems';

interface SampleItemIconProps {
  item: SampleItem;
  size: number;
}

export function SampleItemIcon({ item, size }: SampleItemIconProps) {
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * 0.23,
    backgroundColor: item.color,
  };
  return (
    <View style={[styles.tile, tileStyle]}>
      <Icon name={item.icon} size={size * 0.6} color={fixedColors.white} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
