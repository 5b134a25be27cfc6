import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile, type IconTileProps } from '../../components/IconTile';
import { RESET_REWARD } from '../../domain/dailyReset/dailyReset';
import { EXERCISES } from '../../domain/records';
import { STEP_CREDIT_REWARD, STEPS_PER_CREDIT } from '../../domain/steps/stepCredits';
import type { Reward } from '../../domain/wallet/ledger';
import { calculateFullRepReward } from '../../domain/workout/workout';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTranslator } from '../../hooks/useTranslator';
import { spacing } from '../../theme/layout';

export function EarningRates() {
  const { getText } = useTranslator();
  return (
    <View style={styles.grid}>
      {EXERCISES.map((exercise) => (
        <RateCard
          key={exercise}
          icon={{ name: exercise, color: 'coral' }}
          title={getText(`earningGuide.rates.${exercise}`)}
          reward={calculateFullRepReward(exercise)}
        />
      ))}
      <RateCard
        icon={{ name: 'footsteps', color: 'green' }}
        title={getText('home.steps.count', { count: STEPS_PER_CREDIT })}
        reward={STEP_CREDIT_REWARD}
      />
      <RateCard
        icon={{ name: 'sunny', color: 'violet' }}
        title={getText('titles.dailyReset')}
        reward={RESET_REWARD}
      />
    </View>
  );
}

interface RateCardProps {
  icon: IconTileProps;
  title: string;
  reward: Reward;
}

function RateCard({ icon, title, reward }: RateCardProps) {
  const { getText } = useTranslator();
  const flexBasis = useIsLargeText() ? '100%' : '40%';
  const minutesText = getText('common.addedMinutes', { minutes: reward.minutes });
  const lightText = getText('earningGuide.rates.light', { light: reward.light });
  return (
    <Card
      accessible
      aria-label={`${title}: ${minutesText}, ${lightText}`}
      style={[styles.card, { flexBasis }]}
    >
      <View style={styles.titleRow}>
        <IconTile {...icon} />
        <AppText variant="subheadStrong">{title}</AppText>
      </View>
      <AppText variant="title">{minutesText}</AppText>
      <AppText variant="footnoteStrong" color="highlight">
        {lightText}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  card: { flexGrow: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.md,
  },
});
