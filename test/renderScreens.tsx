import { NavigationContainer } from '@react-navigation/native';
import { useEffect, type ComponentProps } from 'react';

import type { App } from '../App';
import type { FakeDevice } from '../dev/createFakes';
import { RootStack } from '../src/navigation/RootStack';
import type { RouteParameters } from '../src/navigation/routes';
import { addCallTimeouts } from '../src/services/callTimeouts';
import { ServicesContext } from '../src/services/ServicesContext';
import { StoreContext, useAppState } from '../src/store/StoreContext';
import { renderAppOnDevice } from './renderApp';

type RouteName = keyof RouteParameters;

function Navigator({ routeNames }: { routeNames: RouteName[] }) {
  const isReady = useAppState((state) => state.loadStatus === 'ready');
  if (!isReady) return null;
  return (
    <NavigationContainer initialState={{ routes: routeNames.map((name) => ({ name })) }}>
      <RootStack />
    </NavigationContainer>
  );
}

/**
 * Launches the real stack and store with only `routeNames` mounted, the last one on top. It is
 * faster than `renderApp` and the taps that lead from Home to the screen.
 */
export function renderScreens(device: FakeDevice, routeNames: RouteName[]) {
  function Root({ services, store }: ComponentProps<typeof App>) {
    useEffect(() => store.connectSystemEvents(), [store]);
    return (
      <ServicesContext value={addCallTimeouts(services)}>
        <StoreContext value={store}>
          <services.SafeAreaProvider>
            <Navigator routeNames={routeNames} />
          </services.SafeAreaProvider>
        </StoreContext>
      </ServicesContext>
    );
  }

  return renderAppOnDevice(device, {}, Root);
}
