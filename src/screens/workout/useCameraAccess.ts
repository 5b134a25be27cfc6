import { useEffect, useState } from 'react';

import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import type { PermissionStatus } from '../../services/permission';
import { useServices } from '../../services/ServicesContext';
import { useActions } from '../../store/StoreContext';

/**
 * The status is `notDetermined` until `requestAccess` is called. From then on it is read whenever
 * the screen becomes visible: after the system prompt has closed, and on return from Settings.
 */
export function useCameraAccess(): [status: PermissionStatus, requestAccess: () => void] {
  const { camera } = useServices();
  const { reportError } = useActions();
  const isVisible = useIsScreenVisible();
  const [status, setStatus] = useState<PermissionStatus>('notDetermined');
  const [requestCount, setRequestCount] = useState(0);

  const [requestAccess] = useAsyncHandler(async () => {
    await camera.requestPermission();
    setRequestCount((count) => count + 1);
  });

  useEffect(() => {
    if (isVisible && requestCount > 0) camera.getPermission().then(setStatus).catch(reportError);
  }, [camera, isVisible, reportError, requestCount]);

  return [status, requestAccess];
}
