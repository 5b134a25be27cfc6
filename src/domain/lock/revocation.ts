import { discardStoredChoices } from '../limits/selectionWait';
import type { AppData } from '../records';

/** Invalidates every stored token, which is what a revoked Screen Time authorization does. */
export function invalidateTokens(data: AppData): AppData {
  const lockSelection = data.lockSelection && { ...data.lockSelection, isRevoked: true };
  return discardStoredChoices({ ...data, lockSelection });
}
