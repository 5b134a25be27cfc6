import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import {
  EARNING_KINDS,
  type DayEarnings,
  type EarningKind,
} from '../../domain/history/weekSummary';
import { useTranslator } from '../../hooks/useTranslator';
import type { Palette } from '../../theme/colors';
import { corners, spacing } from '../../theme/layout';
import { BAR_MAX_FONT_SCALE } from '../../theme/typography';
import { usePalette } from '../../theme/usePalette';

export const SERIES_COLORS: Record<EarningKind, keyof Palette> = {
  reps: 'workoutSeries',
  steps: 'steps',
  reset: 'resetSeries',
};

interface DayColumnProps {
  day: DayEarnings;
  /** The minutes at which a bar fills the plot. */
  scaleMinutes: number;
  isToday: boolean;
}

const PLOT_HEIGHT = 120;
const MIN_SEGMENT_HEIGHT = 4;

export function DayColumn({ day, scaleMinutes, isToday }: DayColumnProps) {
  const { getText, formatDate } = useTranslator();
  const palette = usePalette();
  const { startsAt, minutesByKind, earnedMinutes } = day;
  const earnedKinds = EARNING_KINDS.filter((kind) => minutesByKind[kind] > 0);

  const describeMinutes = (name: string, minutes: number) =>
    `${name}: ${getText('common.minutes', { minutes })}`;
  const label = [
    describeMinutes(formatDate(startsAt, { weekday: 'long' }), earnedMinutes),
    ...earnedKinds.map((kind) =>
      describeMinutes(getText(`activity.sources.${kind}`), minutesByKind[kind]),
    ),
  ].join('. ');

  return (
    <View accessible role="img" aria-label={label} style={styles.column}>
      <View style={styles.plot}>
        <View style={[styles.bar, earnedMinutes === 0 && { backgroundColor: palette.fill }]}>
          {earnedKinds.map((kind) => (
            <View
              key={kind}
              style={[
                styles.segment,
                {
                  height: (PLOT_HEIGHT * minutesByKind[kind]) / scaleMinutes,
                  backgroundColor: palette[SERIES_COLORS[kind]],
                },
              ]}
            />
          ))}
        </View>
      </View>
      <AppText
        variant={isToday ? 'footnoteStrong' : 'footnote'}
        color={isToday ? 'text' : 'secondaryText'}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        isCentered
      >
        {formatDate(startsAt, { weekday: 'narrow' })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: spacing.sm },
  plot: { height: PLOT_HEIGHT, justifyContent: 'flex-end' },
  bar: {
    ...corners.iconTile,
    minHeight: MIN_SEGMENT_HEIGHT,
    maxHeight: PLOT_HEIGHT,
    flexDirection: 'column-reverse',
    gap: 2,
    overflow: 'hidden',
  },
  segment: { flexShrink: 1, minHeight: MIN_SEGMENT_HEIGHT },
});
