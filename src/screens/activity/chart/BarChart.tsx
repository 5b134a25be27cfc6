import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import type { DayNumber } from '../../../domain/history/dayNumbers';
import type { PeriodReport, RangeTotals } from '../../../domain/history/periodReport';
import { useTranslator } from '../../../hooks/useTranslator';
import { useServices } from '../../../services/ServicesContext';
import { spacing } from '../../../theme/layout';
import { BAR_MAX_FONT_SCALE } from '../../../theme/typography';
import { usePalette } from '../../../theme/usePalette';
import { describeTotals } from '../activityTexts';
import { BarColumn } from './BarColumn';
import { ChartLabel, LABEL_HEIGHT } from './ChartLabel';

interface BarChartProps {
  report: PeriodReport;
  title: string;
  today: DayNumber;
  selectedBar: RangeTotals | undefined;
  /** Receives the first day of the tapped bar, or null when that bar was already selected. */
  onSelect: (day: DayNumber | null) => void;
}

/** The tallest earned bar and the tallest open bar share this height, on one scale. */
const PLOT_HEIGHT = 156;
const PLOT_TOP = LABEL_HEIGHT + spacing.xs;
const PLOT_BOTTOM = PLOT_TOP + PLOT_HEIGHT;
const CHART_HEIGHT = PLOT_BOTTOM + 2 * LABEL_HEIGHT + spacing.xs;

export function BarChart({ report, title, today, selectedBar, onSelect }: BarChartProps) {
  const translator = useTranslator();
  const { getText } = translator;
  const { haptics } = useServices();
  const palette = usePalette();
  const { period, bars, totals, failedMonths } = report;
  const maxEarnedMinutes = Math.max(...bars.map((bar) => bar.earnedMinutes));
  const maxOpenMinutes = Math.max(...bars.map((bar) => bar.minutes.open));
  const isEmpty = maxEarnedMinutes + maxOpenMinutes === 0;
  const pointsPerMinute = isEmpty ? 0 : PLOT_HEIGHT / (maxEarnedMinutes + maxOpenMinutes);
  const baselineY = PLOT_BOTTOM - maxOpenMinutes * pointsPerMinute;

  function toggleBar(bar: RangeTotals): void {
    haptics.playHaptic('selection');
    onSelect(bar === selectedBar ? null : bar.firstDay);
  }

  function getTimeState({ firstDay, lastDay }: RangeTotals) {
    if (firstDay > today) return 'future';
    return lastDay < today ? 'past' : 'current';
  }

  function getSelectionState(bar: RangeTotals) {
    if (!selectedBar) return 'none';
    return bar === selectedBar ? 'selected' : 'unselected';
  }

  const renderLine = (top: number) => (
    <View style={[styles.line, { top, backgroundColor: palette.separator }]} />
  );

  // A month's bars are too narrow for values, so it has a line at the maximum of each direction.
  const renderScale = (direction: 'earned' | 'open', minutes: number) =>
    period.kind === 'month' &&
    minutes > 0 && (
      <>
        {renderLine(direction === 'earned' ? PLOT_TOP : PLOT_BOTTOM)}
        <ChartLabel
          text={getText(`activity.chart.${direction}`, { minutes })}
          style={[styles.scaleLabel, { top: direction === 'earned' ? spacing.xs : PLOT_BOTTOM }]}
        />
      </>
    );

  return (
    <View style={styles.chart}>
      <View
        accessible
        role="img"
        aria-label={describeTotals(translator, getText('activity.chart.title', { title }), totals)}
        style={StyleSheet.absoluteFill}
      >
        {renderLine(baselineY)}
        {renderScale('earned', maxEarnedMinutes)}
        {renderScale('open', maxOpenMinutes)}
        {isEmpty && failedMonths.length === 0 && (
          <AppText
            variant="subhead"
            color="secondaryText"
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            isCentered
            style={styles.emptyNote}
          >
            {getText(period.lastDay < today ? 'activity.chart.emptyPast' : 'activity.chart.empty')}
          </AppText>
        )}
      </View>
      {bars.map((bar, index) => (
        <BarColumn
          key={index}
          bar={bar}
          period={period}
          pointsPerMinute={pointsPerMinute}
          baselineY={baselineY}
          timeState={getTimeState(bar)}
          selectionState={getSelectionState(bar)}
          onPress={() => toggleBar(bar)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, flexDirection: 'row' },
  line: { position: 'absolute', left: 0, right: 0, height: StyleSheet.hairlineWidth },
  scaleLabel: { position: 'absolute', right: 0 },
  emptyNote: { marginTop: PLOT_BOTTOM / 2 },
});
