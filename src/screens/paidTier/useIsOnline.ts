import { useEffect, useState } from 'react';

import { useServices } from '../../services/ServicesContext';
import { useActions } from '../../store/StoreContext';

/** Follows the network state. It is true until the first reading arrives. */
export function useIsOnline(): boolean {
  const { network } = useServices();
  const { reportError } = useActions();
  const [initialReading, setInitialReading] = useState(true);
  const [latestEvent, setLatestEvent] = useState<boolean | null>(null);

  useEffect(() => {
    network.isOnline().then(setInitialReading, reportError);
    return network.addOnlineListener(setLatestEvent);
  }, [network, reportError]);

  return latestEvent ?? initialReading;
}
