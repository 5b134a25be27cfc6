import { useEffect } from 'react';

import { useServices } from '../services/ServicesContext';
import { useActions } from '../store/StoreContext';
import { useIsScreenVisible } from './useIsScreenVisible';

/** Disables Auto-Lock while `isEnabled` is true and the enclosing screen is visible. */
export function useKeepAwake(isEnabled: boolean): void {
  const { operatingSystem } = useServices();
  const { reportError } = useActions();
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    if (!isEnabled || !isVisible) return;
    operatingSystem.setKeepAwake(true).catch(reportError);
    return () => {
      operatingSystem.setKeepAwake(false).catch(reportError);
    };
  }, [isEnabled, isVisible, reportError, operatingSystem]);
}
