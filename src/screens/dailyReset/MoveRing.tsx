import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { ResetCreature } from '../../components/creature/ResetCreature';
import { Icon, type IconName } from '../../components/Icon';
import { ProgressRing } from '../../components/ProgressRing';
import type { ResetMove } from '../../domain/dailyReset/resetMoves';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTranslator } from '../../hooks/useTranslator';
import { useAppState } from '../../store/StoreContext';
import { fixedColors, nightPalette } from '../../theme/colors';
import { corners, floatingShadow, spacing } from '../../theme/layout';
import { BAR_MAX_FONT_SCALE } from '../../theme/typography';

interface MoveRingProps {
  move: ResetMove;
  /** From 0 to 1. */
  fraction: number;
  isPlaying: boolean;
  /** A status that sits on the bottom of the ring. */
  badge?: { icon: IconName; label: string };
}

const MAX_RING_SIZE = 320;
/** Leaves room for the first lines of the instruction at large text sizes. */
const LARGE_TEXT_MAX_RING_SIZE = 220;
/** Height in points of everything other than the ring, on the smallest iPhone. */
const RESERVED_HEIGHT = 410;
const RING_STROKE_WIDTH = 8;
const CREATURE_SIZE_RATIO = 0.86;

/** The user's creature performing `move` inside a progress ring. */
export function MoveRing({ move, fraction, isPlaying, badge }: MoveRingProps) {
  const { getText } = useTranslator();
  const form = useAppState((state) => state.data.creature.form);
  const stance = useAppState((state) => state.data.settings.resetStance);
  const maxSize = useIsLargeText() ? LARGE_TEXT_MAX_RING_SIZE : MAX_RING_SIZE;
  const size = Math.min(maxSize, useSafeAreaFrame().height - RESERVED_HEIGHT);
  const name = getText(`dailyReset.moves.${move}.name`);
  return (
    <View style={styles.container}>
      <ProgressRing
        size={size}
        strokeWidth={RING_STROKE_WIDTH}
        color={nightPalette.highlight}
        fraction={fraction}
      >
        <ResetCreature
          form={form}
          move={move}
          stance={stance}
          size={size * CREATURE_SIZE_RATIO}
          isPlaying={isPlaying}
          label={getText('dailyReset.demonstration', { name })}
        />
      </ProgressRing>
      {badge && (
        <View style={styles.badge}>
          <Icon name={badge.icon} size={16} color={fixedColors.ink} />
          <AppText
            variant="subheadStrong"
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            style={styles.badgeLabel}
          >
            {badge.label}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
  badge: {
    ...corners.pill,
    position: 'absolute',
    bottom: -spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: fixedColors.white,
    boxShadow: floatingShadow,
  },
  badgeLabel: { color: fixedColors.ink },
});
