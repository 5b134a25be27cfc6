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
  const limitActions = createLimitActions(context);
  const actions = {
    ...createAuthorizationActions(context),
    ...createBillingActions(context),
    ...createCreatureActions(context),
    ...limitActions,
    ...createResetActions(context),
    ...createSelectionActions(context),
    ...createSettingsActions(context),
    ...createStepActions(context),
    ...createStorageActions(context),
    ...createTransferActions(context, limitActions.checkImportAllowed),
    ...createWalletActions(context),
    ...createWorkoutActions(context),
  };
  const foregroundChecks = [
    actions.verifyAuthorization,
    actions.refreshEntitlement,
    actions.refreshSteps,
    actions.refreshNotificationPermission,
  ];
  return { ...actions, ...createLaunchActions(context, foregroundChecks) };
}
