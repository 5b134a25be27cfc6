import { useRef, useState } from 'react';

import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useServices } from '../../services/ServicesContext';
import { useActions } from '../../store/StoreContext';

const REQUEST_TIMEOUT_MS = 20_000;

interface AppStoreRequest<Result> {
  /** Ignored while a request is in progress. */
  startRequest: (sendRequest: () => Promise<Result>) => void;
  isInProgress: boolean;
  /** The result of the latest request; null until it has one. */
  result: Result | 'timeout' | null;
}

/**
 * Tracks one App Store request at a time. StoreKit cannot cancel a request, so the timeout ends only
 * the progress state, and a result that arrives later replaces `timeout`.
 */
export function useAppStoreRequest<Result>(): AppStoreRequest<Result> {
  const { clock } = useServices();
  const { reportError } = useActions();
  const [result, setResult] = useState<Result | 'timeout' | null>(null);
  const latestRequestId = useRef(0);

  function waitForResult(sendRequest: () => Promise<Result>): Promise<void> {
    latestRequestId.current += 1;
    const requestId = latestRequestId.current;
    setResult(null);

    return new Promise((endProgress) => {
      const cancelTimeout = clock.startTimer(() => {
        setResult('timeout');
        endProgress();
      }, REQUEST_TIMEOUT_MS);

      function finishRequest(response: Result | null): void {
        cancelTimeout();
        if (requestId === latestRequestId.current) setResult(response);
        endProgress();
      }

      sendRequest().then(finishRequest, (error: unknown) => {
        finishRequest(null);
        reportError(error);
      });
    });
  }

  const [startRequest, isInProgress] = useAsyncHandler(waitForResult);
  return { startRequest, isInProgress, result };
}
