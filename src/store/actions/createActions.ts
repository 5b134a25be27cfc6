import type { ActionDependencies } from '../actionDependencies';
import { createAuthorizationActions } from './authorizationActions';
import { createBillingActions } from './billingActions';
import { createCreatureActions } from './creatureActions';
import { createLaunchActions } from './launchActions';
import { createLimitActions } from './limitActions';
import { createResetActions } from './resetActions';
import { createSelectionActions } from './selectionActions';
import { createSettingsActions } from './settingsActions';
import { createStepActions } from './stepActions';
import { createStorageActions } from './storageActions';
import { createTransferActions } from './transferActions';
import { createWalletActions } from './walletActions';
import { createWorkoutActions } from './workoutActions';

export type AppActions = ReturnType<typeof createActions>;

export function createActions(dependencies: ActionDependencies) {
  const actions = {
    ...createAuthorizationActions(dependencies),
    ...createBillingActions(dependencies),
    ...createCreatureActions(dependencies),
    ...createLimitActions(dependencies),
    ...createResetActions(dependencies),
    ...createSelectionActions(dependencies),
    ...createSettingsActions(dependencies),
    ...createStepActions(dependencies),
    ...createStorageActions(dependencies),
    ...createWalletActions(dependencies),
    ...createWorkoutActions(dependencies),
  };
  const foregroundChecks = [
    actions.verifyAuthorization,
    actions.refreshEntitlement,
    actions.refreshSteps,
    actions.refreshNotificationPermission,
  ];
  const launchActions = createLaunchActions(dependencies, foregroundChecks);
  return {
    ...actions,
    ...launchActions,
    ...createTransferActions(dependencies, actions.checkImportAllowed, launchActions.refreshApp),
  };
}
