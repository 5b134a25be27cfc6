import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StatGrid } from '../../components/StatGrid';
import type { DayNumber } from '../../domain/history/dayNumbers';
import { createPeriodReport } from '../../domain/history/periodReport';
import {
  findEarlierDay,
  findLaterDay,
  getPeriod,
  PERIOD_KINDS,
  type PeriodKind,
} from '../../domain/history/periods';
import type { Timeline } from '../../domain/history/timeline';
import { useTranslator } from '../../hooks/useTranslator';
import { spacing } from '../../theme/layout';
import { getPeriodTitle } from './activityTexts';
import { AverageFigure } from './AverageFigure';
import { BarChart } from './chart/BarChart';
import { ChartReadout } from './chart/ChartReadout';
import { FailedMonthsNotice } from './FailedMonthsNotice';
import { Stepper } from './Stepper';

interface PeriodBrowserProps {
  timeline: Timeline;
  isRetrying: boolean;
  onRetry: () => void;
}

interface Selection {
  kind: PeriodKind;
  /** A day of the shown period; null for the current period, which follows the date. */
  periodDay: DayNumber | null;
  /** The first day of the selected bar. */
  barDay: DayNumber | null;
}

/** The figures and the chart of one week, month or year, with the controls that choose it. */
export function PeriodBrowser({ timeline, isRetrying, onRetry }: PeriodBrowserProps) {
  const translator = useTranslator();
  const { getText, formatNumber } = translator;
  const { today } = timeline;
  const [selection, setSelection] = useState<Selection>({
    kind: 'week',
    periodDay: null,
    barDay: null,
  });
  const { kind, periodDay, barDay } = selection;
  const report = useMemo(
    () => createPeriodReport(timeline, getPeriod(kind, Math.min(periodDay ?? today, today), today)),
    [timeline, kind, periodDay, today],
  );
  const title = getPeriodTitle(translator, report.period, today);
  const selectedBar = report.bars.find(({ firstDay }) => firstDay === barDay);

  function showPeriod(newKind: PeriodKind, day: DayNumber | null): void {
    const isCurrent = day === null || getPeriod(newKind, day, today).lastDay >= today;
    setSelection({ kind: newKind, periodDay: isCurrent ? null : day, barDay: null });
  }

  function selectBar(day: DayNumber | null): void {
    setSelection({ ...selection, barDay: day });
  }

  return (
    <View style={styles.section}>
      <SegmentedControl
        label={getText('activity.periods.label')}
        options={PERIOD_KINDS}
        getTitle={(option) => getText(`activity.periods.${option}`)}
        value={kind}
        isCompact
        onChange={(newKind) => showPeriod(newKind, null)}
      />
      <Card style={styles.card}>
        <Stepper
          title={title}
          unit={kind}
          earlierDay={findEarlierDay(timeline, report.period)}
          laterDay={findLaterDay(timeline, report.period)}
          onStep={(day) => showPeriod(kind, day)}
        />
        <AverageFigure report={report} />
        <FailedMonthsNotice
          months={report.failedMonths}
          isRetrying={isRetrying}
          onRetry={onRetry}
        />
        <BarChart
          report={report}
          title={title}
          today={today}
          selectedBar={selectedBar}
          onSelect={selectBar}
        />
        <ChartReadout
          report={report}
          today={today}
          selectedBar={selectedBar}
          onSelect={selectBar}
          onOpenMonth={(day) => showPeriod('month', day)}
        />
      </Card>
      <StatGrid
        stats={(['openCount', 'keepCount'] as const).map((countKey) => ({
          value: formatNumber(report.totals[countKey]),
          label: getText(`activity.${countKey}`),
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  card: { gap: spacing.xs, paddingTop: spacing.xs },
});
