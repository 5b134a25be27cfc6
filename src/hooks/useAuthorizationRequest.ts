import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import type { AuthorizationRefusal } from '../services/screenTime';
import { useActions } from '../store/StoreContext';

/**
 * Asks for Screen Time access. iOS may never answer a request, so a new one can start at any time.
 * Only the answer to the latest request counts, and only while the screen is focused.
 */
export function useAuthorizationRequest(onApproved: () => void) {
  const navigation = useNavigation();
  const { requestAuthorization, reportError } = useActions();
  const [hasRequested, setHasRequested] = useState(false);
  const [refusal, setRefusal] = useState<AuthorizationRefusal | null>(null);
  const latestRequestId = useRef(0);

  async function sendRequest(): Promise<void> {
    latestRequestId.current += 1;
    const requestId = latestRequestId.current;
    const result = await requestAuthorization();
    if (requestId !== latestRequestId.current || !navigation.isFocused()) return;

    setRefusal(result.status === 'refused' ? result.reason : null);
    if (result.status === 'approved') onApproved();
  }

  function startRequest(): void {
    setHasRequested(true);
    sendRequest().catch(reportError);
  }

  return { startRequest, hasRequested, refusal };
}
