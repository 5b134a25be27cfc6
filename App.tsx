import { useEffect, useMemo } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { StandaloneScreen } from './src/components/StandaloneScreen';
import { AppNavigator } from './src/navigation/AppNavigator';
import { CrashScreen } from './src/screens/CrashScreen';
import { RecoveryScreen } from './src/screens/RecoveryScreen';
import { addCallTimeouts } from './src/services/callTimeouts';
import type { Services } from './src/services/services';
import { ServicesContext } from './src/services/ServicesContext';
import type { AppStore } from './src/store/createAppStore';
import { StoreContext } from './src/store/StoreContext';

interface AppProps {
  services: Services;
  /** The entry point creates the store, because the background task uses it without any view. */
  store: AppStore;
}

export function App({ services: givenServices, store }: AppProps) {
  const services = useMemo(() => addCallTimeouts(givenServices), [givenServices]);
  const { SafeAreaProvider, operatingSystem } = services;
  const loadStatus = useStore(store, (state) => state.loadStatus);
  // An import changes the id, which discards every screen that shows the replaced data.
  const archiveId = useStore(store, (state) => state.data.archive.id);

  useEffect(() => store.connectSystemEvents(), [store]);

  useEffect(() => {
    if (loadStatus !== 'loading') operatingSystem.hideSplashScreen();
  }, [loadStatus, operatingSystem]);

  return (
    <ServicesContext value={services}>
      <StoreContext value={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <ErrorBoundary
              FallbackComponent={CrashScreen}
              onError={(error) => operatingSystem.logError('render', error)}
            >
              {loadStatus === 'ready' && <AppNavigator key={archiveId} />}
              {loadStatus !== 'ready' && loadStatus !== 'loading' && (
                <StandaloneScreen>
                  <RecoveryScreen reason={loadStatus} />
                </StandaloneScreen>
              )}
            </ErrorBoundary>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreContext>
    </ServicesContext>
  );
}
