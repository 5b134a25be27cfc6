import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import en from './src/i18n/en.json';
import es from './src/i18n/es.json';

// Expo's CLI reads both settings from the environment or from .env.local.
const BUNDLE_ID_PREFIX = process.env.BUNDLE_ID_PREFIX || 'com.lumova';
const APP_STORE_ID = process.env.APP_STORE_ID;
/** The App Group, the extensions' ids and the product ids derive from it, here and in Swift. */
const BUNDLE_ID = `${BUNDLE_ID_PREFIX}.app`;

const NIGHT_COLOR = '#0D0B2B';

function getPermissionTexts({ permissions }: typeof en | typeof es) {
  return {
    NSCameraUsageDescription: permissions.camera,
    NSMotionUsageDescription: permissions.motion,
  };
}

const locales = { en: { ios: getPermissionTexts(en) }, es: { ios: getPermissionTexts(es) } };

/** Apple's reason codes for the APIs that React Native, Expo and AsyncStorage call. */
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryDiskSpace: 'E174.1',
  NSPrivacyAccessedAPICategoryFileTimestamp: 'C617.1',
  NSPrivacyAccessedAPICategorySystemBootTime: '35F9.1',
  NSPrivacyAccessedAPICategoryUserDefaults: 'CA92.1',
};

const config: ExpoConfig = {
  name: 'Lumova',
  slug: 'lumova',
  scheme: 'lumova',
  version,
  platforms: ['ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: NIGHT_COLOR,
  icon: './assets/icon.png',
  locales,
  ios: {
    // `appleTeamId` must stay unset: `expo run:ios` lets Xcode create provisioning profiles only
    // for a project that has no team.
    bundleIdentifier: BUNDLE_ID,
    deploymentTarget: '16.4',
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    entitlements: {
      'com.apple.developer.family-controls': true,
      'com.apple.developer.usernotifications.time-sensitive': true,
      'com.apple.security.application-groups': [`group.${BUNDLE_ID}`],
    },
    infoPlist: {
      ...getPermissionTexts(en),
      ...(APP_STORE_ID && { LumovaAppStoreId: APP_STORE_ID }),
      NSSupportsLiveActivities: true,
      // The iOS 27 SDK ignores the UIApplication calls that expo-status-bar makes.
      UIViewControllerBasedStatusBarAppearance: true,
      UIStatusBarStyle: 'UIStatusBarStyleLightContent',
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reason]) => ({
        NSPrivacyAccessedAPIType: category,
        NSPrivacyAccessedAPITypeReasons: [reason],
      })),
    },
  },
  plugins: [
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-font', { fonts: ['./assets/fonts'] }],
    ['expo-localization', { supportedLocales: Object.keys(locales) }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 300, backgroundColor: NIGHT_COLOR },
    ],
    ['react-native-vision-camera', { enableLocation: false }],
    'expo-background-task',
    './scripts/configPlugins/withBackgroundLaunch.ts',
    './scripts/configPlugins/withoutBackgroundFetch.ts',
    './scripts/configPlugins/withStoreKitConfiguration.ts',
    ['./scripts/configPlugins/withWidgetTexts.ts', { en: en.widgets, es: es.widgets }],
    ['@bacons/apple-targets', { root: './modules/screen-time/ios/targets' }],
  ],
};

export default config;
