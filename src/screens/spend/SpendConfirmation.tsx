import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { CurrentCreature } from '../../components/CurrentCreature';
import { FeatureList } from '../../components/FeatureList';
import { NightCard } from '../../components/NightCard';
import { PillButton } from '../../components/PillButton';
import { StarField } from '../../components/StarField';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTranslator } from '../../hooks/useTranslator';
import { useStackNavigation } from '../../navigation/routes';
import { useAppState } from '../../store/StoreContext';
import { spacing } from '../../theme/layout';
import { formatEndTime } from './formatEndTime';
import { SheetTitle } from './SheetTitle';

interface SpendConfirmationProps {
  endsAt: Date;
  now: Date;
}

const CREATURE_SIZE = 128;

/** iOS cannot launch an app from its opaque token, so this tells the user how to switch back. */
export function SpendConfirmation({ endsAt, now }: SpendConfirmationProps) {
  const translator = useTranslator();
  const { getText } = translator;
  const navigation = useStackNavigation();
  const minutes = useAppState((state) => state.data.wallet.balanceMinutes);
  const title = getText('spend.opened.title');
  useAnnouncement(title);

  return (
    <>
      <SheetTitle
        title={title}
        titleVariant="smallTitle"
        subtitle={getText(minutes > 0 ? 'home.stillToSpend' : 'spend.opened.allSpent', { minutes })}
      />
      <NightCard style={styles.card}>
        <View style={styles.creature}>
          <StarField />
          <CurrentCreature size={CREATURE_SIZE} expression="happy" />
        </View>
        <View accessible>
          <AppText variant="subhead" color="secondaryText" isCentered>
            {getText('spend.endTime')}
          </AppText>
          <AppText variant="largeTitle" color="highlight" isCentered>
            {formatEndTime(translator, endsAt, now)}
          </AppText>
        </View>
      </NightCard>
      <FeatureList
        features={[
          {
            icon: { name: 'arrow-undo', color: 'violet' },
            title: getText('spend.opened.switchBack'),
            detail: getText('spend.opened.switchBackDetail'),
          },
        ]}
      />
      <PillButton title={getText('common.done')} onPress={navigation.goBack} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  creature: { alignItems: 'center' },
});
