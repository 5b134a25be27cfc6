import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { CurrentCreature } from '../../components/CurrentCreature';
import { HeroMessage } from '../../components/HeroMessage';
import { NightCard } from '../../components/NightCard';
import { spacing } from '../../theme/layout';

interface HeroCardProps {
  title: string;
  message: string;
  children?: ReactNode;
}

const CREATURE_TO_SCREEN_HEIGHT_RATIO = 0.19;

export function HeroCard({ title, message, children }: HeroCardProps) {
  const creatureSize = Math.round(useSafeAreaFrame().height * CREATURE_TO_SCREEN_HEIGHT_RATIO);
  return (
    <NightCard style={styles.card}>
      <HeroMessage
        illustration={
          <View style={styles.creature}>
            <CurrentCreature size={creatureSize} />
          </View>
        }
        title={title}
        message={message}
      />
      {children}
    </NightCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  // The drawing has an empty margin of its own.
  creature: { marginVertical: -spacing.md },
});
