import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { BannerLayout } from '../components/BannerLayout';
import { ScreenVisibilityContext } from '../hooks/useIsScreenVisible';
import { useLifecycleState } from '../hooks/useLifecycleState';

interface ScreenLayoutProps {
  /** A sheet has no room for the error banner, and shows its failures inline. */
  isSheet: boolean;
  /** Without a native header, the night sky is behind the status bar. */
  hasHeader: boolean;
  children: ReactNode;
}

/** Wraps each screen. The banner is inside the screen, because a native modal covers the root view. */
export function ScreenLayout({ isSheet, hasHeader, children }: ScreenLayoutProps) {
  const isFocused = useIsFocused();
  const isAppActive = useLifecycleState() === 'active';
  return (
    <ScreenVisibilityContext value={isFocused && isAppActive}>
      <BannerLayout isEnabled={isFocused && !isSheet}>{children}</BannerLayout>
      {isFocused && <StatusBar style={hasHeader ? 'auto' : 'light'} />}
    </ScreenVisibilityContext>
  );
}
