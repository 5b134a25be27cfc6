import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { MinutesFigure } from '../../components/MinutesFigure';
import { EARNING_KINDS, type WeekSummary } from '../../domain/history/weekSummary';
import { useTranslator } from '../../hooks/useTranslator';
import { spacing } from '../../theme/layout';
import { BAR_MAX_FONT_SCALE } from '../../theme/typography';
import { usePalette } from '../../theme/usePalette';
import { DayColumn, SERIES_COLORS } from './DayColumn';

const SWATCH_SIZE = 8;

/** The totals of the last seven days, above a stacked bar chart of minutes by source. */
export function WeekCard({ days, earnedMinutes, spentMinutes }: WeekSummary) {
  const { getText } = useTranslator();
  const palette = usePalette();
  const scaleMinutes = Math.max(...days.map((day) => day.earnedMinutes));
  return (
    <Card style={styles.card}>
      <View style={styles.figures}>
        <MinutesFigure label={getText('activity.week.earned')} minutes={earnedMinutes} />
        <AppText variant="subhead" color="secondaryText" style={styles.spent}>
          {getText('activity.week.spent', { minutes: spentMinutes })}
        </AppText>
      </View>
      <View style={styles.chart}>
        {days.map((day, index) => (
          <DayColumn
            key={day.startsAt.getTime()}
            day={day}
            scaleMinutes={scaleMinutes}
            isToday={index === days.length - 1}
          />
        ))}
        {earnedMinutes === 0 && (
          <View style={[StyleSheet.absoluteFill, styles.note]}>
            <AppText
              variant="subhead"
              color="secondaryText"
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
              isCentered
            >
              {getText('activity.week.emptyNote')}
            </AppText>
          </View>
        )}
      </View>
      <View aria-hidden style={styles.legend}>
        {EARNING_KINDS.map((kind) => (
          <View key={kind} style={styles.legendItem}>
            <View style={[styles.swatch, { backgroundColor: palette[SERIES_COLORS[kind]] }]} />
            <AppText variant="footnote" color="secondaryText" style={styles.legendLabel}>
              {getText(`activity.sources.${kind}`)}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  spent: { paddingBottom: spacing.xs },
  chart: { flexDirection: 'row', gap: spacing.md },
  note: { justifyContent: 'center', paddingBottom: spacing.xxl },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  legendItem: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  legendLabel: { flexShrink: 1 },
  swatch: { width: SWATCH_SIZE, height: SWATCH_SIZE, borderRadius: SWATCH_SIZE / 2 },
});
