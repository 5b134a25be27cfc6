import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { HaloIcon } from '../../components/HaloIcon';
import { HeroMessage } from '../../components/HeroMessage';
import { NightScreen } from '../../components/NightScreen';
import { PillButton } from '../../components/PillButton';
import { TopBar } from '../../components/TopBar';
import { FIGURES_LICENSE } from '../../domain/sky/figures.generated';
import { useTranslator } from '../../hooks/useTranslator';
import type { ScreenProps } from '../../navigation/routes';

/** The license must be reproduced in its own English, so it appears only on request. */
export function SkyCreditsScreen({ navigation }: ScreenProps<'SkyCredits'>) {
  const { getText } = useTranslator();
  const [isLicenseShown, setIsLicenseShown] = useState(false);
  return (
    <NightScreen
      topBar={<TopBar isPushed onClose={navigation.goBack} />}
      contentStyle={styles.content}
    >
      <HeroMessage
        illustration={<HaloIcon name="telescope" />}
        title={getText('sky.credits.title')}
        message={getText('sky.credits.drawing')}
      />
      <Card>
        <AppText variant="subhead">{getText('sky.credits.sources')}</AppText>
      </Card>
      {isLicenseShown ? (
        <AppText variant="footnote" color="secondaryText" accessibilityLanguage="en">
          {FIGURES_LICENSE}
        </AppText>
      ) : (
        <PillButton
          title={getText('sky.credits.showLicense')}
          variant="plain"
          isCompact
          onPress={() => setIsLicenseShown(true)}
        />
      )}
    </NightScreen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'flex-start' },
});
