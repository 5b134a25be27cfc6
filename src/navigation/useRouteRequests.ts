import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { isResetLocked } from '../domain/dailyReset/dailyReset';
import { useActions, useAppState } from '../store/StoreContext';
import type { RouteParameters } from './routes';

/** A request opens above these screens, so that it discards no exercise and no evolution. */
const RETAINED_ROUTES = ['Workout', 'DailyReset', 'Evolution'];

/** Opens the screen that the Shield or the reminder asked for. */
export function useRouteRequests(
  navigation: NavigationContainerRef<RouteParameters>,
  isReady: boolean,
): void {
  const { clearRouteRequest } = useActions();
  const routeRequest = useAppState((state) => state.routeRequest);
  const isResetAvailable = useAppState((state) => !isResetLocked(state.data));

  useEffect(() => {
    if (!isReady || routeRequest === null) return;
    clearRouteRequest();

    const routeNames = navigation.getRootState()?.routes.map((route) => route.name) ?? [];
    if (routeNames.includes('Onboarding')) return;
    // This also closes Spend: iOS presents any screen above a sheet as a modal.
    const baseRouteName = routeNames.findLast((name) => RETAINED_ROUTES.includes(name)) ?? 'Home';
    navigation.dispatch(StackActions.popTo(baseRouteName, undefined, { merge: true }));

    if (routeRequest === 'spend') {
      navigation.navigate('Spend');
    } else if (routeRequest === 'workout') {
      navigation.navigate('Workout', { offersSpend: true }, { pop: true });
    } else if (isResetAvailable) {
      navigation.navigate('DailyReset', undefined, { pop: true });
    }
  }, [clearRouteRequest, isReady, isResetAvailable, navigation, routeRequest]);
}
