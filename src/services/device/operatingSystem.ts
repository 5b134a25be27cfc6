import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Linking from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';

import type { OperatingSystem } from '../operatingSystem';
import { addUrlListener } from './addUrlListener';
import { canReloadSafely } from './lazyCamera';
import { logError } from './logError';
import { watchTimeZone } from './reloadOnTimeZoneChange';

const hasTimeZoneChanged = watchTimeZone();

export const deviceOperatingSystem: OperatingSystem = {
  appVersion: Constants.expoConfig?.version ?? '',
  createId: randomUUID,
  getLocale: () => ({
    languageTags: getLocales().map((locale) => locale.languageTag),
    uses24HourClock: getCalendars()[0].uses24hourClock === true,
  }),
  isTimeZoneOutdated: () => hasTimeZoneChanged() && !canReloadSafely(),
  openSettings: Linking.openSettings,
  async openUrl(url) {
    await Linking.openURL(url);
  },
  addUrlListener,
  hideSplashScreen: SplashScreen.hide,
  setKeepAwake: (isEnabled) => (isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake()),
  logError,
};
