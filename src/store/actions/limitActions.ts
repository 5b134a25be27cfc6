import type { Limits, RuleChange, Suggestion } from '../../domain/limits/limits';
import {
  addPendingChange,
  findReadyChange,
  isImportAllowed,
  removePendingChange,
} from '../../domain/limits/pendingChanges';
import {
  applyRuleChange,
  requestRuleChange,
  type RuleChangeResult,
} from '../../domain/limits/ruleChanges';
import { dismissSuggestion } from '../../domain/limits/suggestions';
import type { ActionContext } from '../actionContext';

/** After `clockUnavailable` and `notReady`, nothing has changed. */
export type LimitChangeStatus = RuleChangeResult['status'] | 'clockUnavailable' | 'notReady';

/** Resolves to whether the limits now follow the device's clock, which a wait depends on. */
export async function synchronizeClock({ lock, getState }: ActionContext): Promise<boolean> {
  await lock.synchronize();
  return !getState().hasJournalError;
}

export function createLimitActions(context: ActionContext) {
  const { services, getState, runTransaction, lock } = context;

  function updateLimits(update: (limits: Limits, now: Date) => Limits): Promise<void> {
    return runTransaction(({ data, now, commit }) => {
      const limits = update(data.limits, now);
      if (limits !== data.limits) commit({ ...data, limits });
    });
  }

  async function updateRules(
    update: (limits: Limits, now: Date) => { status: LimitChangeStatus; limits: Limits },
  ): Promise<LimitChangeStatus> {
    if (!(await synchronizeClock(context))) return 'clockUnavailable';
    const changeStatus = await runTransaction(({ data, now, commit }) => {
      const { status, limits } = update(data.limits, now);
      if (limits !== data.limits) commit({ ...data, limits });
      return status;
    });
    // This shortens an open window that the new rules do not allow.
    await lock.synchronize();
    return changeStatus;
  }

  /** True when no wait is set, or a pending `import` is ready. */
  async function checkImportAllowed(): Promise<boolean> {
    if (getState().data.limits.rules.waitHours === null) return true;
    if (!(await synchronizeClock(context))) return false;
    return isImportAllowed(getState().data.limits, services.clock.getCurrentTime());
  }

  return {
    checkImportAllowed,

    /** Starts the wait for an import, unless it has started already. */
    requestImport: () =>
      updateRules((limits, now) => ({
        status: 'pending',
        limits: addPendingChange(limits, { kind: 'import' }, now),
      })),

    changeLimit: (change: RuleChange) =>
      updateRules((limits, now) => requestRuleChange(limits, change, now)),

    /** Applies the pending change to the rule that `changeKey` names, once its wait is over. */
    applyPendingRuleChange: (changeKey: string) =>
      updateRules((limits, now) => {
        const change = findReadyChange(limits, changeKey, now);
        if (!change || change.kind === 'selection' || change.kind === 'import') {
          return { status: 'notReady', limits };
        }
        return applyRuleChange(limits, change);
      }),

    cancelPendingChange: (changeKey: string) =>
      updateLimits((limits) => removePendingChange(limits, changeKey)),

    dismissSuggestion: (suggestion: Suggestion) =>
      updateLimits((limits) => dismissSuggestion(limits, suggestion)),
  };
}
