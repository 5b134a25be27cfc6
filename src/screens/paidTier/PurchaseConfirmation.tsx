import { useEffect } from 'react';

import { PillButton } from '../../components/PillButton';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useTranslator } from '../../hooks/useTranslator';
import { useStackNavigation } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { EntitlementDetails } from './EntitlementDetails';
import { PaidTierLayout } from './PaidTierLayout';

const DISPLAY_DURATION_MS = 3_000;

/** Shows the new paid state, then returns to the previous screen. */
export function PurchaseConfirmation() {
  const { getText } = useTranslator();
  const { clock, haptics } = useServices();
  const navigation = useStackNavigation();
  const isVisible = useIsScreenVisible();
  const title = getText('paidTier.status.title');
  useAnnouncement(title);

  useEffect(() => haptics.playHaptic('success'), [haptics]);

  // Apple's payment sheet or the App Store can still cover the app when the purchase arrives.
  useEffect(() => {
    if (isVisible) return clock.startTimer(navigation.goBack, DISPLAY_DURATION_MS);
  }, [clock, isVisible, navigation]);

  return (
    <PaidTierLayout
      title={title}
      message={getText('paidTier.status.thanks')}
      actions={<PillButton title={getText('common.continue')} onPress={navigation.goBack} />}
    >
      <EntitlementDetails />
    </PaidTierLayout>
  );
}
