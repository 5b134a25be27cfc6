import { useEffect } from 'react';

import { useServices } from '../services/ServicesContext';
import { useActions } from '../store/StoreContext';
import { useIsScreenVisible } from './useIsScreenVisible';

/** Disables Auto-Lock while `isEnabled` is true and the enclosing screen is visible. */
export function useKeepAwake(isEnabled: boolean): void {
  const { system } = useServices();
  const { reportError } = useActions();
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    if (!isEnabled || !isVisible) return;
    system.setKeepAwake(true).catch(reportError);
    return () => {
      system.setKeepAwake(false).catch(reportError);
    };
  }, [isEnabled, isVisible, reportError, system]);
}
