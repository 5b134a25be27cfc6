import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';

import { ErrorBanner } from '../components/ErrorBanner';
import { ScreenVisibilityContext } from '../hooks/useIsScreenVisible';
import { useLifecycleState } from '../hooks/useLifecycleState';

/** Wraps each screen. The banner is inside the screen, because a native modal covers the root view. */
export function ScreenLayout({ children }: PropsWithChildren) {
  const isFocused = useIsFocused();
  const isAppActive = useLifecycleState() === 'active';
  return (
    <ScreenVisibilityContext value={isFocused && isAppActive}>
      {children}
      {isFocused && <ErrorBanner />}
    </ScreenVisibilityContext>
  );
}
