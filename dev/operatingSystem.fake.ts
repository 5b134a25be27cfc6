import { createStore } from 'zustand/vanilla';

import { version } from '../package.json';
import type { LifecycleState } from '../src/services/operatingSystem';

export function createFakeLifecycle() {
  const store = createStore<LifecycleState>(() => 'active');
  return {
    getState: store.getState,
    setState: (state: LifecycleState) => store.setState(state),
    addStateListener: (listener: (state: LifecycleState) => void) => store.subscribe(listener),
  };
}

interface FakeOperatingSystemState {
  languageTags: string[];
  isKeptAwake: boolean;
  isTimeZoneOutdated: boolean;
  isSplashVisible: boolean;
  /** System settings appear as `app-settings:`. */
  openedUrls: string[];
}

/** Shared by all fake devices, so that ids are unique across phones as UUIDs are. */
let idCount = 0;

export function createFakeOperatingSystem(languageTags: string[]) {
  const store = createStore<FakeOperatingSystemState>(() => ({
    languageTags,
    isKeptAwake: false,
    isTimeZoneOutdated: false,
    isSplashVisible: true,
    openedUrls: [],
  }));
  const loggedErrors: { operationName: string; error: unknown }[] = [];
  const urlListeners = new Set<(url: string) => void>();
  let launchUrl: string | null = null;

  async function openUrl(url: string): Promise<void> {
    store.setState(({ openedUrls }) => ({ openedUrls: [...openedUrls, url] }));
  }

  return {
    store,
    loggedErrors,
    appVersion: version,
    createId: () => formatSequentialId('0', ++idCount),
    getLocale() {
      const currentTags = store.getState().languageTags;
      return { languageTags: currentTags, uses24HourClock: currentTags[0] !== 'en-US' };
    },
    openUrl,
    isTimeZoneOutdated: () => store.getState().isTimeZoneOutdated,
    openSettings: () => openUrl('app-settings:'),
    addUrlListener(listener: (url: string) => void) {
      urlListeners.add(listener);
      if (launchUrl) listener(launchUrl);
      launchUrl = null;
      return () => void urlListeners.delete(listener);
    },
    /** Opens a link to the app. While the app is not running, its next launch receives it. */
    receiveUrl(url: string) {
      if (urlListeners.size === 0) launchUrl = url;
      urlListeners.forEach((listener) => listener(url));
    },
    hideSplashScreen: () => store.setState({ isSplashVisible: false }),
    setKeepAwake: async (isKeptAwake: boolean) => store.setState({ isKeptAwake }),
    logError(operationName: string, error: unknown) {
      loggedErrors.push({ operationName, error });
    },
  };
}

/** Returns an id with the length of a UUID. `prefix` separates the sequences. */
export function formatSequentialId(prefix: string, index: number): string {
  return `${prefix.padStart(8, '0')}-0000-4000-8000-${String(index).padStart(12, '0')}`;
}
