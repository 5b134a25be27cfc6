import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsScreenVisible } from './useIsScreenVisible';

/** Has VoiceOver read `message` when it appears or changes on a visible screen. */
export function useAnnouncement(message: string | null): void {
  const isVisible = useIsScreenVisible();
  useEffect(() => {
    if (isVisible && message) AccessibilityInfo.announceForAccessibility(message);
  }, [isVisible, message]);
}
