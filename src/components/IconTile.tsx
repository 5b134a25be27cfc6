import { StyleSheet, View } from 'react-native';

import { fixedColors, iconTileColors } from '../theme/colors';
import { corners, sizes } from '../theme/layout';
import { Icon, type IconName } from './Icon';

export interface IconTileProps {
  name: IconName;
  color: keyof typeof iconTileColors;
  size?: number;
}

const GLYPH_SIZE = 18;

export function IconTile({ name, color, size = sizes.iconTile }: IconTileProps) {
  const scale = size / sizes.iconTile;
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: corners.iconTile.borderRadius * scale,
    backgroundColor: iconTileColors[color],
  };
  return (
    <View style={[styles.tile, tileStyle]}>
      <Icon name={name} size={Math.round(GLYPH_SIZE * scale)} color={fixedColors.white} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { ...corners.iconTile, alignItems: 'center', justifyContent: 'center' },
});
