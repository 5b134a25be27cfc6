import * as Linking from 'expo-linking';

import type { Unsubscribe } from '../operatingSystem';

export function addUrlListener(listener: (url: string) => void): Unsubscribe {
  function deliverUrl(url: string): void {
    // The native module keeps the last URL, which a JavaScript reload would deliver again.
    Linking.clearInitialURL();
    listener(url);
  }

  const subscription = Linking.addEventListener('url', ({ url }) => deliverUrl(url));
  // Unlike `getInitialURL`, this also works when a background task started the runtime.
  const launchUrl = Linking.getLinkingURL();
  if (launchUrl) deliverUrl(launchUrl);
  return () => subscription.remove();
}
