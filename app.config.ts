import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import en from './src/i18n/en.json';
import es from './src/i18n/es.json';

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
    bundleIdentifier: 'com.lumova.app',
    appleTeamId: process.env.APPLE_TEAM_ID,
    deploymentTarget: '16.4',
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    entitlements: {
      'com.apple.developer.family-controls': true,
      'com.apple.security.application-groups': ['group.com.lumova.app'],
    },
    infoPlist: getPermissionTexts(en),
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
    './scripts/configPlugins/withoutBackgroundFetch.ts',
    './scripts/configPlugins/withStoreKitConfiguration.ts',
    ['@bacons/apple-targets', { root: './modules/screen-time/ios/targets' }],
  ],
};

export default config;
