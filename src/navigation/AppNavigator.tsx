import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { useAppState } from '../store/StoreContext';
import { darkPalette, type Palette } from '../theme/colors';
import { usePalette } from '../theme/usePalette';
import { RootStack } from './RootStack';
import type { RouteParameters } from './routes';
import { useRouteRequests } from './useRouteRequests';

const IMPORT_RESULT_STATE = { routes: [{ name: 'Home' }, { name: 'ImportResult' }] };

function createNavigationTheme(palette: Palette): Theme {
  return {
    ...DefaultTheme,
    dark: palette === darkPalette,
    colors: {
      primary: palette.tint,
      background: palette.background,
      card: palette.background,
      text: palette.text,
      border: palette.separator,
      notification: palette.danger,
    },
  };
}

export function AppNavigator() {
  const palette = usePalette();
  const theme = useMemo(() => createNavigationTheme(palette), [palette]);
  const navigation = useNavigationContainerRef<RouteParameters>();
  const hasImportResult = useAppState((state) => state.hasImportResult);
  const [isReady, setIsReady] = useState(false);
  useRouteRequests(navigation, isReady);

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      initialState={hasImportResult ? IMPORT_RESULT_STATE : undefined}
      onReady={() => setIsReady(true)}
    >
      <RootStack />
    </NavigationContainer>
  );
}
