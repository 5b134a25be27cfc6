import { hasSpendLimit } from '../domain/limits/limits';
import { getTranslator, type Translator } from '../i18n/translator';
import type { AppState } from './appState';

export type LockStatus = 'empty' | 'revoked' | 'failed' | 'locked' | 'unlocked';

export function selectLockStatus({ data, hasJournalError, hasLockError }: AppState): LockStatus {
  if (!data.lockSelection) return 'empty';
  if (data.lockSelection.isRevoked) return 'revoked';
  return hasJournalError || hasLockError ? 'failed' : data.wallet.unlockState;
}

export function selectTranslator({ data, deviceLocale }: AppState): Translator {
  return getTranslator(data.settings.language, deviceLocale);
}

export function selectHasSpendLimit({ data }: AppState): boolean {
  return hasSpendLimit(data.limits.rules);
}
