import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { NightCard } from '../../components/NightCard';
import { PressableScale } from '../../components/PressableScale';
import { CREATURE_FORMS } from '../../domain/records';
import { useTranslator } from '../../hooks/useTranslator';
import { useStackNavigation } from '../../navigation/routes';
import { useAppState } from '../../store/StoreContext';
import { nightPalette } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { FormImage } from './FormImage';

/** Seven images of this size fit across the narrowest iPhone. */
const IMAGE_SIZE = 46;

export function FormsCard() {
  const { getText } = useTranslator();
  const navigation = useStackNavigation();
  const currentForm = useAppState((state) => state.data.creature.form);
  const title = getText('titles.forms');
  const reachedCount = getText('activity.forms.reachedCount', { form: currentForm });
  return (
    <PressableScale
      aria-label={`${title}: ${reachedCount}`}
      onPress={() => navigation.navigate('Forms')}
    >
      <NightCard style={styles.card}>
        <View style={styles.header}>
          <AppText variant="headline" style={styles.title}>
            {title}
          </AppText>
          <AppText variant="subhead" color="secondaryText">
            {reachedCount}
          </AppText>
          <Icon name="chevron-forward" size={16} color={nightPalette.secondaryText} />
        </View>
        <View style={styles.forms}>
          {CREATURE_FORMS.map((form) => (
            <FormImage key={form} form={form} size={IMAGE_SIZE} />
          ))}
        </View>
      </NightCard>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.md },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  title: { flexGrow: 1 },
  forms: { flexDirection: 'row', justifyContent: 'space-between', marginHorizontal: -spacing.sm },
});
