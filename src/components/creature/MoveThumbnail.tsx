import { Image, StyleSheet, View, type ImageRequireSource } from 'react-native';

import { RESET_MOVES, type ResetMove, type Stance } from '../../domain/dailyReset/resetMoves';
import type { CreatureForm } from '../../domain/records';

/** Made by `npm run render:assets`. Each has the key poses of `RESET_MOVES` in one row. */
const SPRITE_SHEETS: Record<Stance, Record<CreatureForm, ImageRequireSource>> = {
  standing: {
    1: require('../../../assets/reset/standing-1.webp'),
    2: require('../../../assets/reset/standing-2.webp'),
    3: require('../../../assets/reset/standing-3.webp'),
    4: require('../../../assets/reset/standing-4.webp'),
    5: require('../../../assets/reset/standing-5.webp'),
    6: require('../../../assets/reset/standing-6.webp'),
    7: require('../../../assets/reset/standing-7.webp'),
  },
  seated: {
    1: require('../../../assets/reset/seated-1.webp'),
    2: require('../../../assets/reset/seated-2.webp'),
    3: require('../../../assets/reset/seated-3.webp'),
    4: require('../../../assets/reset/seated-4.webp'),
    5: require('../../../assets/reset/seated-5.webp'),
    6: require('../../../assets/reset/seated-6.webp'),
    7: require('../../../assets/reset/seated-7.webp'),
  },
};

interface MoveThumbnailProps {
  form: CreatureForm;
  move: ResetMove;
  stance: Stance;
  /** Width and height in points. */
  size: number;
}

/** A bitmap of the key pose of `move`. It mounts 2 native nodes, and the SVG over 100. */
export function MoveThumbnail({ form, move, stance, size }: MoveThumbnailProps) {
  const sheetStyle = {
    width: size * RESET_MOVES.length,
    height: size,
    left: -size * RESET_MOVES.indexOf(move),
  };
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <Image source={SPRITE_SHEETS[stance][form]} style={sheetStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
