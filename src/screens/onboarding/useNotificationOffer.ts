import { useEffect, useRef } from 'react';

import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useStackNavigation } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { useActions, useAppState } from '../../store/StoreContext';

/**
 * Offers notifications, at most once a launch, to a user who has a lock and has never been asked.
 * The Shield needs them, and a lock can be made without onboarding's last page.
 */
export function useNotificationOffer(): void {
  const navigation = useStackNavigation();
  const { notifications } = useServices();
  const { reportError } = useActions();
  const isVisible = useIsScreenVisible();
  const hasLock = useAppState(({ data }) => data.lockSelection !== null);
  const hasChecked = useRef(false);

  useEffect(() => {
    async function offerNotifications(): Promise<void> {
      const permission = await notifications.getPermission();
      if (hasChecked.current || !navigation.isFocused()) return;
      hasChecked.current = true;
      if (permission === 'notDetermined') navigation.navigate('NotificationOffer');
    }

    if (isVisible && hasLock && !hasChecked.current) offerNotifications().catch(reportError);
  }, [hasLock, isVisible, navigation, notifications, reportError]);
}
