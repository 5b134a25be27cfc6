import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { RESET_MOVES } from '../../domain/dailyReset/resetMoves';
import type { ResetProgress } from '../../domain/dailyReset/resetTimeline';
import { useTranslator } from '../../hooks/useTranslator';
import { gradients, nightPalette } from '../../theme/colors';
import { sizes, spacing } from '../../theme/layout';

type MoveSegmentsProps = Pick<ResetProgress, 'moveIndex' | 'moveFraction'>;

/** A progress bar with one segment per move. */
export function MoveSegments({ moveIndex, moveFraction }: MoveSegmentsProps) {
  const { getText } = useTranslator();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={getText('dailyReset.progress')}
      aria-valuemin={0}
      aria-valuemax={RESET_MOVES.length}
      aria-valuenow={moveIndex}
      style={styles.bar}
    >
      {RESET_MOVES.map((move, index) => (
        <View key={move} style={styles.segment}>
          {index <= moveIndex && (
            <LinearGradient
              {...gradients.lightProgress}
              style={[styles.fill, index === moveIndex && { width: `${moveFraction * 100}%` }]}
            />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.md,
  },
  segment: {
    flex: 1,
    borderRadius: sizes.progressBar / 2,
    overflow: 'hidden',
    backgroundColor: nightPalette.fill,
  },
  fill: { height: sizes.progressBar, borderRadius: sizes.progressBar / 2 },
});
