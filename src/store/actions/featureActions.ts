import type { Runtime } from '../runtime';
import { createAuthorizationActions } from './authorizationActions';
import { createBillingActions } from './billingActions';
import { createCreatureActions } from './creatureActions';
import { createHistoryActions } from './historyActions';
import { createResetActions } from './resetActions';
import { createSelectionActions } from './selectionActions';
import { createSettingsActions } from './settingsActions';
import { createStepActions } from './stepActions';
import { createWalletActions } from './walletActions';
import { createWorkoutActions } from './workoutActions';

export type FeatureActions = ReturnType<typeof createFeatureActions>;

export function createFeatureActions(runtime: Runtime) {
  return {
    ...createAuthorizationActions(runtime),
    ...createBillingActions(runtime),
    ...createCreatureActions(runtime),
    ...createHistoryActions(runtime),
    ...createResetActions(runtime),
    ...createSelectionActions(runtime),
    ...createSettingsActions(runtime),
    ...createStepActions(runtime),
    ...createWalletActions(runtime),
    ...createWorkoutActions(runtime),
  };
}
