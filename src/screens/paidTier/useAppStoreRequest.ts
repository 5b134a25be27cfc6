import { useRef, useState } from 'react';

import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import type { Clock } from '../../services/operatingSystem';
import { useServices } from '../../services/ServicesContext';
import { useActions } from '../../store/StoreContext';

const REQUEST_TIMEOUT_MS = 20_000;

interface AppStoreRequest<Result> {
  /** Ignored while a request is in progress. */
  startRequest: (sendRequest: () => Promise<Result>) => void;
  isInProgress: boolean;
  /** The result of the latest request; null until it has one. */
  result: Result | 'timeout' | null;
  clearResult: () => void;
}

/** Resolves to whether `request` resolved before the timeout. */
function waitForResponse(request: Promise<unknown>, clock: Clock): Promise<boolean> {
  return new Promise((resolve) => {
    const cancelTimeout = clock.startTimer(() => resolve(false), REQUEST_TIMEOUT_MS);
    void request.then(cancelTimeout).then(() => resolve(true));
  });
}

/**
 * Tracks one App Store request at a time. StoreKit cannot cancel a request, so the timeout ends only
 * the progress state, and a result that arrives later replaces `timeout`.
 */
export function useAppStoreRequest<Result>(): AppStoreRequest<Result> {
  const { clock } = useServices();
  const { reportError } = useActions();
  const [result, setResult] = useState<Result | 'timeout' | null>(null);
  const latestRequest = useRef<Promise<unknown>>(null);

  async function runRequest(sendRequest: () => Promise<Result>): Promise<void> {
    const request = sendRequest().catch((error: unknown) => {
      reportError(error);
      return null;
    });
    latestRequest.current = request;
    const response = await request;
    if (latestRequest.current === request) setResult(response);
  }

  const [startRequest, isInProgress] = useAsyncHandler(
    async (sendRequest: () => Promise<Result>) => {
      setResult(null);
      const hasResponse = await waitForResponse(runRequest(sendRequest), clock);
      if (!hasResponse) setResult('timeout');
    },
  );

  return { startRequest, isInProgress, result, clearResult: () => setResult(null) };
}
