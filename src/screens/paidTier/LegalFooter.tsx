import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { PressableScale } from '../../components/PressableScale';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useTranslator } from '../../hooks/useTranslator';
import { useStackNavigation } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { sizes, spacing } from '../../theme/layout';

const STANDARD_EULA_URL = 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/';

interface LegalFooterProps {
  renewalTerms?: string;
}

export function LegalFooter({ renewalTerms }: LegalFooterProps) {
  const { getText } = useTranslator();
  const { operatingSystem } = useServices();
  const navigation = useStackNavigation();
  const [openTerms] = useAsyncHandler(() => operatingSystem.openUrl(STANDARD_EULA_URL));
  return (
    <View style={styles.footer}>
      {renewalTerms && (
        <AppText variant="footnote" color="secondaryText" isCentered>
          {renewalTerms}
        </AppText>
      )}
      <View style={styles.links}>
        <LegalLink title={getText('paidTier.terms')} onPress={openTerms} />
        <LegalLink
          title={getText('titles.privacy')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </View>
    </View>
  );
}

interface LegalLinkProps {
  title: string;
  onPress: () => void;
}

function LegalLink({ title, onPress }: LegalLinkProps) {
  return (
    <PressableScale role="link" onPress={onPress} style={styles.link}>
      <AppText variant="footnote" color="secondaryText" style={styles.linkTitle}>
        {title}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  // The touch targets above and below already supply the vertical spacing.
  footer: { marginTop: -spacing.xs, marginBottom: -spacing.md },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { minHeight: sizes.touchTarget, justifyContent: 'center', padding: spacing.md },
  linkTitle: { textDecorationLine: 'underline' },
});
