import type { LimitRules, Limits, RuleChange } from './limits';
import { addPendingChange, getChangeKey, removePendingChange } from './pendingChanges';
import { dropsQuietTime, findQuietRangeError, type QuietRangeError } from './quietHours';
import { dismissSuggestion } from './suggestions';

export interface RuleChangeResult {
  status: 'applied' | 'pending' | QuietRangeError;
  /** Unchanged when `status` is an error. */
  limits: Limits;
}

function changeRules(rules: LimitRules, change: RuleChange): LimitRules {
  if ('value' in change) return { ...rules, [change.kind]: change.value };

  const { range } = change;
  const quietRanges = rules.quietRanges.filter(({ id }) => id !== range.id);
  if (change.kind === 'removeQuietRange') return { ...rules, quietRanges };
  const rangeIndex = rules.quietRanges.findIndex(({ id }) => id === range.id);
  quietRanges.splice(rangeIndex === -1 ? quietRanges.length : rangeIndex, 0, range);
  return { ...rules, quietRanges };
}

/** True when `change` loosens anything while a wait is set. */
export function requiresWait(rules: LimitRules, change: RuleChange): boolean {
  if (rules.waitHours === null) return false;
  const newRules = changeRules(rules, change);
  return (
    (newRules.dailyLimitMinutes ?? Infinity) > (rules.dailyLimitMinutes ?? Infinity) ||
    (newRules.pauseSeconds ?? 0) < (rules.pauseSeconds ?? 0) ||
    (newRules.waitHours ?? 0) < rules.waitHours ||
    ('range' in change && dropsQuietTime(rules.quietRanges, newRules.quietRanges))
  );
}

/** Applies `change` without a wait, in place of a pending change to the same setting. */
export function applyRuleChange(limits: Limits, change: RuleChange): RuleChangeResult {
  const rules = changeRules(limits.rules, change);
  const error = findQuietRangeError(rules.quietRanges);
  if (error) return { status: error, limits };

  let newLimits: Limits = {
    ...removePendingChange(limits, getChangeKey(change)),
    rules,
    isExceptionRequested: false,
  };
  // A user who has set a limit needs no suggestion of it, even after turning it off.
  if (rules.dailyLimitMinutes !== null) newLimits = dismissSuggestion(newLimits, 'dailyLimit');
  if (rules.quietRanges.length > 0) newLimits = dismissSuggestion(newLimits, 'quietHours');
  return { status: 'applied', limits: newLimits };
}

/** Applies a stricter change at once, and stores a loosening one as pending while a wait is set. */
export function requestRuleChange(limits: Limits, change: RuleChange, now: Date): RuleChangeResult {
  const result = applyRuleChange(limits, change);
  if (result.status !== 'applied' || !requiresWait(limits.rules, change)) return result;
  return { status: 'pending', limits: addPendingChange(limits, change, now) };
}
