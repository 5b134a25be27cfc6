import { MinutesFigure } from '../../components/MinutesFigure';
import type { PeriodReport } from '../../domain/history/periodReport';
import { useTranslator } from '../../hooks/useTranslator';
import { describeComparison } from './activityTexts';

interface AverageFigureProps {
  report: PeriodReport;
}

/** The daily average of open minutes. Only a fall is colored: a rise is stated neutrally. */
export function AverageFigure({ report }: AverageFigureProps) {
  const translator = useTranslator();
  const { averageMinutes, previousAverageMinutes } = report;
  const isLower = previousAverageMinutes !== null && averageMinutes < previousAverageMinutes;
  const text = describeComparison(translator, report);
  return (
    <MinutesFigure
      label={translator.getText('activity.average.label')}
      minutes={averageMinutes}
      remark={text ? { text, color: isLower ? 'steps' : 'secondaryText' } : undefined}
    />
  );
}
