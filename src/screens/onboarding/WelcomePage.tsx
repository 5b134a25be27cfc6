import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Creature } from '../../components/creature/Creature';
import { HeroMessage } from '../../components/HeroMessage';
import { PillButton } from '../../components/PillButton';
import { useTranslator } from '../../hooks/useTranslator';
import { describeCreature } from '../../i18n/creatureTexts';
import { useStackNavigation } from '../../navigation/routes';
import { OnboardingFeatures } from './OnboardingFeatures';
import { OnboardingPage } from './OnboardingPage';

interface WelcomePageProps {
  onContinue: () => void;
}

const MAX_EGG_SIZE = 290;
/** Height in points of everything other than the egg. */
const RESERVED_HEIGHT = 537;
/** The empty part of the drawing above and below the egg. */
const EGG_MARGIN_RATIO = 0.1;

export function WelcomePage({ onContinue }: WelcomePageProps) {
  const translator = useTranslator();
  const { getText } = translator;
  const navigation = useStackNavigation();
  const eggSize = Math.min(MAX_EGG_SIZE, useSafeAreaFrame().height - RESERVED_HEIGHT);
  return (
    <OnboardingPage
      name="welcome"
      actions={
        <>
          <PillButton title={getText('common.continue')} onPress={onContinue} />
          <PillButton
            title={getText('transfer.welcomeAction')}
            variant="plain"
            isCompact
            onPress={() => navigation.navigate('Import')}
          />
        </>
      }
    >
      <HeroMessage
        illustration={
          <View style={{ marginVertical: -eggSize * EGG_MARGIN_RATIO }}>
            <Creature
              form={1}
              progress={0.4}
              size={eggSize}
              label={describeCreature(translator, 1)}
            />
          </View>
        }
        title={getText('onboarding.welcome.title')}
        titleVariant="largeTitle"
        message={getText('onboarding.welcome.message')}
      />
      <OnboardingFeatures names={['lock', 'earn', 'onDevice']} />
    </OnboardingPage>
  );
}
