import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { CurrentCreature } from '../../components/CurrentCreature';
import { FormSummary } from '../../components/FormSummary';
import { GroupedScreen } from '../../components/GroupedScreen';
import { NightCard } from '../../components/NightCard';
import { StarField } from '../../components/StarField';
import { CREATURE_FORMS } from '../../domain/records';
import { useTranslator } from '../../hooks/useTranslator';
import { useAppState } from '../../store/StoreContext';
import { spacing } from '../../theme/layout';
import { FormTile } from './FormTile';

const CREATURE_SIZE = 220;

export function FormsScreen() {
  const { getText } = useTranslator();
  const { light, form: currentForm } = useAppState((state) => state.data.creature);
  return (
    <GroupedScreen>
      <NightCard style={styles.card}>
        <View style={styles.creature}>
          <StarField />
          <CurrentCreature size={CREATURE_SIZE} />
        </View>
        <FormSummary light={light} />
        <View style={styles.grid}>
          {CREATURE_FORMS.map((form) => (
            <FormTile key={form} form={form} currentForm={currentForm} />
          ))}
        </View>
        <AppText variant="footnote" color="secondaryText" isCentered>
          {getText('activity.forms.note')}
        </AppText>
      </NightCard>
    </GroupedScreen>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm },
  creature: { alignItems: 'center' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingVertical: spacing.lg },
});
