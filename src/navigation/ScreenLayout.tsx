import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { BannerLayout } from '../components/BannerLayout';
import { ScreenVisibilityContext } from '../hooks/useIsScreenVisible';
import { useLifecycleState } from '../hooks/useLifecycleState';

interface ScreenLayoutProps {
  /** A sheet has no room for the error banner, and shows its failures inline. */
  isSheet: boolean;
  children: ReactNode;
}

/** Wraps each screen. The banner is inside the screen, because a native modal covers the root view. */
export function ScreenLayout({ isSheet, children }: ScreenLayoutProps) {
  const isFocused = useIsFocused();
  const isAppActive = useLifecycleState() === 'active';
  return (
    <ScreenVisibilityContext value={isFocused && isAppActive}>
      <BannerLayout isEnabled={isFocused && !isSheet}>{children}</BannerLayout>
    </ScreenVisibilityContext>
  );
}
