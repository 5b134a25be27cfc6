import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { PillButton } from '../../components/PillButton';
import { getSkyProgress, LIGHT_PER_STAR } from '../../domain/sky/sky';
import { useTranslator } from '../../hooks/useTranslator';
import { useStackNavigation } from '../../navigation/routes';
import { spacing } from '../../theme/layout';

interface SkyFooterProps {
  light: number;
}

export function SkyFooter({ light }: SkyFooterProps) {
  const { getText } = useTranslator();
  const navigation = useStackNavigation();
  const ruleKey = getSkyProgress(light).isComplete ? 'sky.completeRule' : 'sky.rule';
  return (
    <View style={styles.footer}>
      <AppText variant="footnote" color="secondaryText" isCentered>
        {getText(ruleKey, { light: LIGHT_PER_STAR })}
      </AppText>
      <PillButton
        title={getText('sky.credits.title')}
        variant="plain"
        isCompact
        onPress={() => navigation.navigate('SkyCredits')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.lg, paddingHorizontal: spacing.md },
});
