import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PillButton } from '../../../components/PillButton';
import type { DayNumber } from '../../../domain/history/dayNumbers';
import {
  EARNING_KINDS,
  type PeriodReport,
  type RangeTotals,
} from '../../../domain/history/periodReport';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useTranslator } from '../../../hooks/useTranslator';
import { sizes, spacing } from '../../../theme/layout';
import { usePalette } from '../../../theme/usePalette';
import { formatAmount, getBarTitle } from '../activityTexts';
import { Stepper } from '../Stepper';
import { SERIES_STYLES, type SeriesName } from './series';

interface ChartReadoutProps {
  report: PeriodReport;
  today: DayNumber;
  selectedBar: RangeTotals | undefined;
  onSelect: (day: DayNumber) => void;
  onOpenMonth: (day: DayNumber) => void;
}

/** The chart's legend, with the exact minutes of the selected bar or else of the whole period. */
export function ChartReadout({
  report,
  today,
  selectedBar,
  onSelect,
  onOpenMonth,
}: ChartReadoutProps) {
  const translator = useTranslator();
  const { getText } = translator;
  const palette = usePalette();
  const { kind } = report.period;
  const barUnit = kind === 'year' ? 'month' : 'day';
  const { minutes } = selectedBar ?? report.totals;
  const barDays = report.bars.map((bar) => bar.firstDay).filter((day) => day <= today);

  return (
    <View style={[styles.readout, { borderColor: palette.separator }]}>
      {selectedBar ? (
        // The buttons give a full-size target for the narrow bars of a month or a year.
        <Stepper
          title={getBarTitle(translator, kind, selectedBar)}
          unit={barUnit}
          earlierDay={barDays[barDays.indexOf(selectedBar.firstDay) - 1] ?? null}
          laterDay={barDays[barDays.indexOf(selectedBar.firstDay) + 1] ?? null}
          onStep={onSelect}
        />
      ) : (
        <View style={styles.header}>
          <AppText role="heading" variant="subheadStrong">
            {getText('activity.chart.total')}
          </AppText>
          <AppText variant="footnote" color="secondaryText">
            {getText(`activity.chart.hint.${barUnit}`)}
          </AppText>
        </View>
      )}
      <View style={styles.grid}>
        {[...EARNING_KINDS, 'open' as const].map((name) => (
          <SeriesFigure key={name} name={name} minutes={minutes[name]} />
        ))}
      </View>
      {selectedBar && kind === 'year' && (
        <PillButton
          title={getText('activity.chart.openMonth')}
          variant="secondary"
          isCompact
          onPress={() => onOpenMonth(selectedBar.firstDay)}
          style={styles.button}
        />
      )}
    </View>
  );
}

interface SeriesFigureProps {
  name: SeriesName;
  minutes: number;
}

function SeriesFigure({ name, minutes }: SeriesFigureProps) {
  const translator = useTranslator();
  const palette = usePalette();
  const width = useIsLargeText() ? '100%' : '50%';
  const { icon, color } = SERIES_STYLES[name];
  const label = translator.getText(`activity.series.${name}`);
  const value = formatAmount(translator, minutes);
  return (
    <View accessible aria-label={`${label}: ${value}`} style={[styles.figure, { width }]}>
      <Icon name={icon} size={18} color={palette[color]} />
      <View style={styles.figureTexts}>
        <AppText variant="footnote" color="secondaryText">
          {label}
        </AppText>
        <AppText variant="subheadStrong">{value}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { marginTop: spacing.xs, borderTopWidth: StyleSheet.hairlineWidth },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  figure: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  figureTexts: { flex: 1 },
  button: { marginTop: spacing.md },
});
