import {
  setLimits,
  type Limits,
  type RuleChange,
  type Suggestion,
} from '../../domain/limits/limits';
import {
  addPendingChange,
  findReadyChange,
  isImportAllowed,
  removePendingChange,
} from '../../domain/limits/pendingChanges';
import type { QuietRangeError } from '../../domain/limits/quietHours';
import {
  applyRuleChange,
  requestRuleChange,
  type RuleChangeResult,
} from '../../domain/limits/ruleChanges';
import { dismissSuggestion } from '../../domain/limits/suggestions';
import type { ActionDependencies } from '../actionDependencies';
import { applySelectionChangeNow } from './changeSelection';

/** After an error, nothing has changed. */
export type LimitChangeError = QuietRangeError | 'clockUnavailable' | 'notReady';
type LimitChangeStatus = 'applied' | 'pending' | LimitChangeError;

export function createLimitActions(dependencies: ActionDependencies) {
  const { services, getState, runTransaction, lock } = dependencies;

  function updateLimits(update: (limits: Limits) => Limits): Promise<void> {
    return runTransaction(({ data, commit }) => commit(setLimits(data, update(data.limits))));
  }

  async function updateRules(
    update: (limits: Limits, now: Date) => RuleChangeResult,
  ): Promise<LimitChangeStatus> {
    const changeStatus = await runTransaction(({ data, now, commit }) => {
      const { status, limits } = update(data.limits, now);
      commit(setLimits(data, limits));
      return status;
    });
    // This shortens an open window that the new rules do not allow.
    await lock.synchronizeLock();
    return changeStatus;
  }

  async function changeLimit(change: RuleChange): Promise<LimitChangeStatus> {
    if (!(await lock.synchronizeClock())) return 'clockUnavailable';
    return updateRules((limits, now) => requestRuleChange(limits, change, now));
  }

  /** Applies the rule or selection change that `changeKey` names, once its wait is over. */
  async function applyPendingChange(changeKey: string): Promise<LimitChangeStatus> {
    if (!(await lock.synchronizeClock())) return 'clockUnavailable';
    const change = findReadyChange(
      getState().data.limits,
      changeKey,
      services.clock.getCurrentTime(),
    );
    if (!change || change.kind === 'import') return 'notReady';
    if (change.kind !== 'selection')
      return updateRules((limits) => applyRuleChange(limits, change));
    await applySelectionChangeNow(dependencies, change.selectionChange);
    return 'applied';
  }

  /** Starts the wait for an import, unless it has started already. */
  async function requestImport(): Promise<LimitChangeStatus> {
    if (!(await lock.synchronizeClock())) return 'clockUnavailable';
    return updateRules((limits, now) => ({
      status: 'pending',
      limits: addPendingChange(limits, { kind: 'import' }, now),
    }));
  }

  /** True when no wait is set, or a pending `import` is ready. */
  async function checkImportAllowed(): Promise<boolean> {
    if (getState().data.limits.rules.waitHours === null) return true;
    if (!(await lock.synchronizeClock())) return false;
    return isImportAllowed(getState().data.limits, services.clock.getCurrentTime());
  }

  return {
    changeLimit,
    applyPendingChange,
    requestImport,
    checkImportAllowed,
    cancelPendingChange: (changeKey: string) =>
      updateLimits((limits) => removePendingChange(limits, changeKey)),
    dismissSuggestion: (suggestion: Suggestion) =>
      updateLimits((limits) => dismissSuggestion(limits, suggestion)),
  };
}
