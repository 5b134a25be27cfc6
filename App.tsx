import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { ErrorBoundary } from './src/components/ErrorBoundary';
import { AppNavigator } from './src/navigation/AppNavigator';
import { CrashScreen } from './src/screens/CrashScreen';
import { RecoveryScreen } from './src/screens/RecoveryScreen';
import type { Services } from './src/services/services';
import { ServicesContext } from './src/services/ServicesContext';
import type { AppStore } from './src/store/createAppStore';
import { StoreContext } from './src/store/StoreContext';

interface AppProps {
  services: Services;
  /** The entry point creates the store, because the background task uses it without any view. */
  store: AppStore;
}

export function App({ services, store }: AppProps) {
  const { SafeAreaProvider, system } = services;
  const loadStatus = useStore(store, (state) => state.loadStatus);

  useEffect(() => store.connectSystemEvents(), [store]);

  useEffect(() => {
    if (loadStatus !== 'loading') system.hideSplashScreen();
  }, [loadStatus, system]);

  return (
    <ServicesContext value={services}>
      <StoreContext value={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <ErrorBoundary
              Fallback={CrashScreen}
              onError={(error) => system.logError('render', error)}
            >
              {loadStatus === 'ready' && <AppNavigator />}
              {(loadStatus === 'unreadable' || loadStatus === 'newerVersion') && (
                <RecoveryScreen reason={loadStatus} />
              )}
            </ErrorBoundary>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreContext>
    </ServicesContext>
  );
}
