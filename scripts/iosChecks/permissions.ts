import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import en from '../../src/i18n/en.json';
import es from '../../src/i18n/es.json';
import { checkEqual } from './assertions';
import { APP_TARGET_NAME, readTarget, readTargetPlist } from './xcodeProject';

const LOCALES = { en, es };

/** Each Info.plist key with the name of its text under `permissions` in the locale files. */
const PERMISSIONS = [
  ['NSCameraUsageDescription', 'camera'],
  ['NSMotionUsageDescription', 'motion'],
] as const;

/** expo-dev-client adds this key, and a build phase that removes it from a release build. */
const DEV_CLIENT_KEY = 'NSLocalNetworkUsageDescription';
const DEV_CLIENT_BUILD_PHASE = '[Expo Dev Launcher] Strip Local Network Keys for Release';

/** Prebuild escapes nothing, so a text with a quotation mark gives a line that does not match. */
const STRINGS_LINE_PATTERN = /^(\w+) = "([^"]+)";$/gm;

function readLocalizedStrings(projectDirectory: string, language: string): Record<string, string> {
  const supportingDirectory = path.join(projectDirectory, 'ios', APP_TARGET_NAME, 'Supporting');
  const filePath = path.join(supportingDirectory, `${language}.lproj`, 'InfoPlist.strings');
  if (!existsSync(filePath)) return {};
  const matches = [...readFileSync(filePath, 'utf8').matchAll(STRINGS_LINE_PATTERN)];
  return Object.fromEntries(matches.map(([, key, text]) => [key, text]));
}

export function checkPermissionTexts(projectDirectory: string): string[] {
  const target = readTarget(projectDirectory, APP_TARGET_NAME);
  const { CFBundleLocalizations } = readTargetPlist(projectDirectory, target, 'INFOPLIST_FILE');
  const textFailures = Object.entries(LOCALES).flatMap(([language, { permissions }]) => {
    const strings = readLocalizedStrings(projectDirectory, language);
    return PERMISSIONS.flatMap(([key, name]) =>
      checkEqual(`${key} in ${language}.lproj`, strings[key], permissions[name]),
    );
  });
  return [
    ...checkEqual('CFBundleLocalizations', CFBundleLocalizations, Object.keys(LOCALES)),
    ...textFailures,
  ];
}

export function checkUnusedCapabilities(projectDirectory: string): string[] {
  const target = readTarget(projectDirectory, APP_TARGET_NAME);
  const infoPlist = readTargetPlist(projectDirectory, target, 'INFOPLIST_FILE');
  const releaseKeys = new Set(Object.keys(infoPlist).filter((key) => /UsageDescription/.test(key)));
  if (target.buildPhaseNames.includes(DEV_CLIENT_BUILD_PHASE)) releaseKeys.delete(DEV_CLIENT_KEY);
  return [
    ...checkEqual('Permissions', releaseKeys, new Set(PERMISSIONS.map(([key]) => key))),
    ...checkEqual('UIBackgroundModes', infoPlist.UIBackgroundModes, ['processing']),
  ];
}
