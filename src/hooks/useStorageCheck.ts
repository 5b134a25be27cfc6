import { useEffect } from 'react';

import { useActions } from '../store/StoreContext';

/** Tests storage when the screen opens, so that a full disk is reported before the user earns. */
export function useStorageCheck(): void {
  const { verifyStorage } = useActions();
  useEffect(() => void verifyStorage(), [verifyStorage]);
}
