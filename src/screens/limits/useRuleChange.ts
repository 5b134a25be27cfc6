import { useState } from 'react';

import type { RuleChange } from '../../domain/limits/limits';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useStackNavigation } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import type { LimitChangeError } from '../../store/actions/limitActions';
import { useActions } from '../../store/StoreContext';

export type RuleChangeRequest = ReturnType<typeof useRuleChange>;

/** Submits an editor's change, and returns to Limits unless it is refused. */
export function useRuleChange() {
  const navigation = useStackNavigation();
  const { haptics } = useServices();
  const { changeLimit } = useActions();
  const [error, setError] = useState<LimitChangeError | null>(null);

  const [submitChange, isSubmitting] = useAsyncHandler(async (change: RuleChange) => {
    setError(null);
    const status = await changeLimit(change);
    if (status !== 'applied' && status !== 'pending') return setError(status);
    haptics.playHaptic('success');
    // `popTo` also replaces an editor that a suggestion opened directly from Home.
    if (navigation.isFocused()) navigation.popTo('Limits');
  });

  return { submitChange, isSubmitting, error, clearError: () => setError(null) };
}
