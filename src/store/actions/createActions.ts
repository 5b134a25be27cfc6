import type { ActionContext } from '../actionContext';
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

export function createActions(context: ActionContext) {
  const actions = {
    ...createAuthorizationActions(context),
    ...createBillingActions(context),
    ...createCreatureActions(context),
    ...createLimitActions(context),
    ...createResetActions(context),
    ...createSelectionActions(context),
    ...createSettingsActions(context),
    ...createStepActions(context),
    ...createStorageActions(context),
    ...createWalletActions(context),
    ...createWorkoutActions(context),
  };
  const foregroundChecks = [
    actions.verifyAuthorization,
    actions.refreshEntitlement,
    actions.refreshSteps,
    actions.refreshNotificationPermission,
  ];
  const launchActions = createLaunchActions(context, foregroundChecks);
  return {
    ...actions,
    ...launchActions,
    ...createTransferActions(context, actions.checkImportAllowed, launchActions.refreshApp),
  };
}
