import { useRef, useState } from 'react';

import { useActions } from '../store/StoreContext';

/**
 * Turns `task` into an event handler and its progress flag. The handler ignores calls while `task`
 * runs, and shows the error banner when `task` rejects.
 */
export function useAsyncHandler<Args extends unknown[]>(
  task: (...args: Args) => Promise<unknown>,
): [handler: (...args: Args) => void, isRunning: boolean] {
  const { reportError } = useActions();
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the state above has rendered.
  const isRunningRef = useRef(false);

  function handleEvent(...args: Args): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    task(...args)
      .catch(reportError)
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return [handleEvent, isRunning];
}
