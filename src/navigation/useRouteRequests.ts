import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { isResetLocked } from '../domain/dailyReset/dailyReset';
import { useExitConfirmation } from '../hooks/useExitConfirmation';
import type { RouteRequest } from '../store/appState';
import { useActions, useAppState } from '../store/StoreContext';
import type { RouteParameters } from './routes';

/** A request opens above these routes, whose content is in progress, and closes all others. */
const RETAINED_ROUTES = ['Workout', 'ResetRun', 'Celebration'];

/** Opens the screen that the Shield, the reminder or a link asked for. */
export function useRouteRequests(
  navigation: NavigationContainerRef<RouteParameters>,
  isReady: boolean,
): void {
  const { clearRouteRequest, reportError } = useActions();
  const confirmExit = useExitConfirmation();
  const routeRequest = useAppState((state) => state.routeRequest);
  const isResetAvailable = useAppState((state) => !isResetLocked(state.data));

  function popToRoute(routeName: string): void {
    navigation.dispatch(StackActions.popTo(routeName, undefined, { merge: true }));
  }

  // A native stack cannot be reordered, so returning to one exercise closes another above it.
  async function openWorkout(retainedNames: string[]): Promise<void> {
    const closesReset = retainedNames.includes('Workout') && retainedNames.at(-1) === 'ResetRun';
    if (closesReset && !(await confirmExit('dailyReset'))) return;
    navigation.navigate('Workout', { offersSpend: true }, { pop: true });
  }

  async function openDailyReset(retainedNames: string[]): Promise<void> {
    if (!retainedNames.includes('ResetRun')) return navigation.navigate('DailyReset');
    const closesWorkout = retainedNames.at(-1) === 'Workout';
    if (closesWorkout && !(await confirmExit('workout'))) return;
    popToRoute('ResetRun');
  }

  const openRequestedRoute = useEffectEvent(async (request: RouteRequest) => {
    const routeNames = navigation.getRootState()?.routes.map((route) => route.name) ?? [];
    if (routeNames.includes('Onboarding')) return;
    const retainedNames = routeNames.filter((name) => RETAINED_ROUTES.includes(name));
    // This also closes Spend: iOS presents any screen above a sheet as a modal.
    popToRoute(retainedNames.at(-1) ?? 'Home');

    switch (request) {
      case 'home':
        return;
      case 'spend':
        return navigation.navigate('Spend');
      case 'workout':
        return openWorkout(retainedNames);
      case 'dailyReset':
        return openDailyReset(retainedNames);
      case 'reminder':
        if (isResetAvailable) await openDailyReset(retainedNames);
    }
  });

  useEffect(() => {
    if (!isReady || routeRequest === null) return;
    clearRouteRequest();
    openRequestedRoute(routeRequest).catch(reportError);
  }, [clearRouteRequest, isReady, reportError, routeRequest]);
}
