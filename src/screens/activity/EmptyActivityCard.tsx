import { StyleSheet } from 'react-native';

import { CurrentCreature } from '../../components/CurrentCreature';
import { HeroMessage } from '../../components/HeroMessage';
import { NightCard } from '../../components/NightCard';
import { PillButton } from '../../components/PillButton';
import { useTranslator } from '../../hooks/useTranslator';
import { useStackNavigation } from '../../navigation/routes';
import { spacing } from '../../theme/layout';

const CREATURE_SIZE = 200;

export function EmptyActivityCard() {
  const { getText } = useTranslator();
  const navigation = useStackNavigation();
  return (
    <NightCard style={styles.card}>
      <HeroMessage
        illustration={<CurrentCreature size={CREATURE_SIZE} />}
        title={getText('activity.empty.title')}
        message={getText('activity.empty.message')}
      />
      <PillButton
        title={getText('activity.empty.action')}
        onPress={() => navigation.navigate('Workout', { offersSpend: false })}
      />
    </NightCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xl, padding: spacing.xl },
});
