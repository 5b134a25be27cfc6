import { StyleSheet, View } from 'react-native';

import { fixedColors } from '../theme/colors';
import { sizes } from '../theme/layout';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface HaloIconProps {
  name: IconName;
}

const OUTER_HALO_SIZE = 184;
const INNER_HALO_SIZE = 136;

/** The illustration of a night screen that has little else on it. */
export function HaloIcon({ name }: HaloIconProps) {
  return (
    <View style={styles.halo}>
      <View style={[styles.halo, styles.innerHalo]}>
        <IconTile name={name} color="violet" size={sizes.heroIconTile} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: {
    width: OUTER_HALO_SIZE,
    height: OUTER_HALO_SIZE,
    borderRadius: OUTER_HALO_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: fixedColors.violetHalo,
  },
  innerHalo: { width: INNER_HALO_SIZE, height: INNER_HALO_SIZE },
});
