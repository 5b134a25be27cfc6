import type { ScreenProps } from '../../navigation/routes';
import { NotificationsPage } from './NotificationsPage';

export function NotificationOfferScreen({ navigation }: ScreenProps<'NotificationOffer'>) {
  function handleContinue(): void {
    // A Shield or a link can open another screen while the system prompt is showing.
    if (navigation.isFocused()) navigation.goBack();
  }

  return <NotificationsPage isStandalone onContinue={handleContinue} />;
}
