import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { getPendingCelebration } from '../domain/creature/celebration';
import { countEarnedStars, getSkyProgress } from '../domain/sky/sky';
import type { Reward } from '../domain/wallet/ledger';
import { useCreatureName } from '../hooks/useCreatureName';
import { useTranslator } from '../hooks/useTranslator';
import { describeConstellation, describeNewStars } from '../i18n/skyTexts';
import { useAppState } from '../store/StoreContext';
import { spacing } from '../theme/layout';
import { ConstellationHero } from './ConstellationHero';
import { CurrentCreature } from './CurrentCreature';
import { EvolutionHero } from './EvolutionHero';
import { HeroMessage } from './HeroMessage';
import { NightScreen } from './NightScreen';
import { RewardNote } from './RewardNote';
import { SkyScene } from './sky/SkyScene';
import { StatGrid, type Stat } from './StatGrid';

interface RewardScreenProps {
  title: string;
  message: string;
  reward: Reward;
  /** An achievement to point out above the figures, such as a personal best. */
  note?: string;
  extraStats?: Stat[];
  actions: ReactNode;
}

const MIN_ILLUSTRATION_SIZE = 150;
const MAX_ILLUSTRATION_SIZE = 290;
/** Height in points of everything other than the illustration, with two rows of figures. */
const RESERVED_HEIGHT = 530;
const NOTE_HEIGHT = 52;

/** Shows a credited reward. With a pending celebration, that plays and `title` becomes a note. */
export function RewardScreen({
  title,
  message,
  reward,
  note,
  extraStats = [],
  actions,
}: RewardScreenProps) {
  const translator = useTranslator();
  const { getText } = translator;
  const name = useCreatureName();
  const [creature] = useState(useAppState((state) => state.data.creature));
  const celebration = getPendingCelebration(creature);
  const sky = getSkyProgress(creature.light);
  const newStarCount =
    countEarnedStars(creature.light) - countEarnedStars(creature.light - reward.light);
  const hasNewStar = newStarCount > 0;

  const notes: ComponentProps<typeof RewardNote>[] = [];
  if (celebration) notes.push({ icon: 'checkmark-circle', text: title });
  if (hasNewStar && celebration !== 'constellation') {
    notes.push({ icon: 'sparkles', text: describeNewStars(translator, sky, name, newStarCount) });
  }
  if (note) notes.push({ icon: 'trophy', text: note });

  const freeHeight = useSafeAreaFrame().height - RESERVED_HEIGHT - notes.length * NOTE_HEIGHT;
  const size = Math.min(MAX_ILLUSTRATION_SIZE, Math.max(MIN_ILLUSTRATION_SIZE, freeHeight));

  const rewardStats = [
    {
      value: getText('common.addedMinutes', { minutes: reward.minutes }),
      label: getText('celebration.minutesAdded'),
      isHighlighted: true,
    },
    {
      value: getText('common.addedAmount', { amount: reward.light }),
      label: getText('celebration.lightAdded'),
      isHighlighted: true,
    },
  ];

  return (
    <NightScreen actions={actions} contentStyle={styles.content}>
      {celebration === 'evolution' && <EvolutionHero size={size} />}
      {celebration === 'constellation' && <ConstellationHero height={size} />}
      {celebration === null && (
        <HeroMessage
          illustration={
            hasNewStar ? (
              <SkyScene
                constellation={sky.current}
                newStarCount={newStarCount}
                height={size}
                expression="happy"
                hasShootingStar={sky.isComplete}
              />
            ) : (
              <CurrentCreature size={size} expression="happy" />
            )
          }
          overline={hasNewStar ? describeConstellation(translator, sky.current) : name}
          title={title}
          titleVariant="largeTitle"
          message={message}
        />
      )}
      <View style={styles.results}>
        {notes.map((noteProps) => (
          <RewardNote key={noteProps.icon} {...noteProps} />
        ))}
        <StatGrid stats={[...rewardStats, ...extraStats]} />
      </View>
    </NightScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  results: { gap: spacing.md },
});
