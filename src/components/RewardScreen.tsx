import { useState, type ReactNode } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { hasPendingEvolution } from '../domain/creature/creature';
import type { Reward } from '../domain/wallet/ledger';
import { useTranslator } from '../hooks/useTranslator';
import { useAppState } from '../store/StoreContext';
import { CurrentCreature } from './CurrentCreature';
import { EvolutionHero } from './EvolutionHero';
import { HeroMessage } from './HeroMessage';
import { InlineNotice } from './InlineNotice';
import { NightScreen } from './NightScreen';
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

const MAX_CREATURE_SIZE = 290;
/** Height in points of everything other than the creature, with two rows of figures. */
const RESERVED_HEIGHT = 510;

/** Shows a credited reward. A pending evolution plays in place of `title` and `message`. */
export function RewardScreen({
  title,
  message,
  reward,
  note,
  extraStats = [],
  actions,
}: RewardScreenProps) {
  const { getText } = useTranslator();
  const creatureSize = Math.min(MAX_CREATURE_SIZE, useSafeAreaFrame().height - RESERVED_HEIGHT);
  const [isEvolving] = useState(useAppState((state) => hasPendingEvolution(state.data.creature)));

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
    <NightScreen actions={actions}>
      {isEvolving ? (
        <EvolutionHero size={creatureSize} />
      ) : (
        <HeroMessage
          illustration={<CurrentCreature size={creatureSize} expression="happy" />}
          title={title}
          titleVariant="largeTitle"
          message={message}
        />
      )}
      {note && <InlineNotice tone="info" message={note} />}
      <StatGrid stats={[...rewardStats, ...extraStats]} />
    </NightScreen>
  );
}
