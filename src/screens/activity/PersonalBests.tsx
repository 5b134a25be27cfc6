import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { findBestStepCount } from '../../domain/history/historySummary';
import type { FullSummary } from '../../domain/history/timeline';
import { EXERCISES } from '../../domain/records';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTranslator } from '../../hooks/useTranslator';
import { describeFailedMonths } from './activityTexts';

interface PersonalBestsProps {
  summary: FullSummary;
}

/** Lists only what the user has done, and renders nothing before the first best. */
export function PersonalBests({ summary }: PersonalBestsProps) {
  const translator = useTranslator();
  const { getText, formatNumber } = translator;
  const isLargeText = useIsLargeText();
  const { bestRepCounts, failedMonths } = summary;
  const bests = [
    ...EXERCISES.map((exercise) => ({
      icon: { name: exercise, color: 'coral' } as const,
      title: getText('activity.bests.reps', { exercise: getText(`exercises.${exercise}`) }),
      count: bestRepCounts[exercise] ?? 0,
    })),
    {
      icon: { name: 'footsteps', color: 'green' } as const,
      title: getText('activity.bests.steps'),
      count: findBestStepCount(summary),
    },
  ].filter(({ count }) => count > 0);
  if (bests.length === 0) return null;

  return (
    <ListSection
      header={getText('activity.bests.title')}
      footer={failedMonths.length > 0 ? describeFailedMonths(translator, failedMonths) : undefined}
    >
      {bests.map(({ icon, title, count }) => (
        <ListRow
          key={icon.name}
          icon={icon}
          title={title}
          value={isLargeText ? formatNumber(count) : undefined}
          accessory={!isLargeText && <AppText variant="headline">{formatNumber(count)}</AppText>}
        />
      ))}
    </ListSection>
  );
}
