import { readdirSync } from 'node:fs';
import path from 'node:path';

import { CREATURE_FORMS } from '../../src/domain/records';
import { checkEqual, checkFileExists } from './assertions';
import { BUNDLE_ID } from './buildSettings';
import {
  APP_TARGET_NAME,
  readExcludedPaths,
  readTarget,
  readTargetPlist,
  type XcodeTarget,
} from './xcodeProject';

const TARGETS_DIRECTORY = 'modules/screen-time/ios/targets';
const DEPLOYMENT_TARGET = '16.4';
const IPHONE_DEVICE_FAMILY = '1';

const ENTITLEMENTS = {
  'com.apple.developer.family-controls': true,
  'com.apple.security.application-groups': [`group.${BUNDLE_ID}`],
};
const APP_ENTITLEMENTS = {
  ...ENTITLEMENTS,
  'com.apple.developer.usernotifications.time-sensitive': true,
};

/** iOS reports no error for a wrong extension point or class. It does not load the extension. */
const EXTENSIONS = [
  {
    targetName: 'LumovaActivityMonitor',
    directoryName: 'activity-monitor',
    className: 'DeviceActivityMonitorExtension',
    extensionPoint: 'com.apple.deviceactivity.monitor-extension',
  },
  {
    targetName: 'LumovaShieldAction',
    directoryName: 'shield-action',
    className: 'ShieldActionExtension',
    extensionPoint: 'com.apple.ManagedSettings.shield-action-service',
  },
  {
    targetName: 'LumovaShieldConfiguration',
    directoryName: 'shield-configuration',
    className: 'ShieldConfigurationExtension',
    extensionPoint: 'com.apple.ManagedSettingsUI.shield-configuration-service',
  },
  {
    targetName: 'LumovaWidgets',
    directoryName: 'widgets',
    // The entry point is the type that is marked `@main`.
    className: null,
    extensionPoint: 'com.apple.widgetkit-extension',
  },
];

function checkCommonSettings(
  projectDirectory: string,
  target: XcodeTarget,
  expectedEntitlements: object = ENTITLEMENTS,
): string[] {
  const { IPHONEOS_DEPLOYMENT_TARGET } = target.buildSettings;
  const entitlements = readTargetPlist(projectDirectory, target, 'CODE_SIGN_ENTITLEMENTS');
  return [
    ...checkEqual('Deployment target', IPHONEOS_DEPLOYMENT_TARGET, DEPLOYMENT_TARGET),
    ...checkEqual('Entitlements', { ...entitlements }, expectedEntitlements),
  ];
}

export function checkAppTarget(projectDirectory: string): string[] {
  const target = readTarget(projectDirectory, APP_TARGET_NAME);
  const { TARGETED_DEVICE_FAMILY, PRODUCT_BUNDLE_IDENTIFIER } = target.buildSettings;
  const infoPlist = readTargetPlist(projectDirectory, target, 'INFOPLIST_FILE');
  return [
    ...checkCommonSettings(projectDirectory, target, APP_ENTITLEMENTS),
    ...checkEqual('Bundle id', PRODUCT_BUNDLE_IDENTIFIER, BUNDLE_ID),
    ...checkEqual(
      'Status bar set by each screen',
      infoPlist.UIViewControllerBasedStatusBarAppearance,
      true,
    ),
    ...checkEqual('Device family', TARGETED_DEVICE_FAMILY, IPHONE_DEVICE_FAMILY),
    ...checkFileExists(projectDirectory, `ios/${APP_TARGET_NAME}/PrivacyInfo.xcprivacy`),
  ];
}

export function checkExtensionTargets(projectDirectory: string): string[] {
  return EXTENSIONS.flatMap(({ targetName, directoryName, className, extensionPoint }) => {
    const target = readTarget(projectDirectory, targetName);
    const { NSExtension } = readTargetPlist(projectDirectory, target, 'INFOPLIST_FILE');
    const expectedExtension = {
      NSExtensionPointIdentifier: extensionPoint,
      ...(className && { NSExtensionPrincipalClass: `$(PRODUCT_MODULE_NAME).${className}` }),
    };
    const sourceDirectory = `${TARGETS_DIRECTORY}/${directoryName}`;
    return [
      ...checkCommonSettings(projectDirectory, target),
      // Swift finds the App Group by removing the last component.
      ...checkEqual(
        'Bundle id',
        target.buildSettings.PRODUCT_BUNDLE_IDENTIFIER,
        `${BUNDLE_ID}.${directoryName}`,
      ),
      ...checkEqual('Embedded in the app', target.isEmbeddedInApp, true),
      ...checkEqual('NSExtension', { ...NSExtension }, expectedExtension),
      ...checkEqual('Source directories', target.sourceDirectoryNames, [directoryName, '_shared']),
      ...(className
        ? checkFileExists(projectDirectory, `${sourceDirectory}/${className}.swift`)
        : []),
      ...checkFileExists(projectDirectory, `${sourceDirectory}/PrivacyInfo.xcprivacy`),
    ].map((failure) => `${targetName}: ${failure}`);
  });
}

/** apple-targets writes an exclusion for each shared file, with a path that so far matches none. */
export function checkSharedSources(projectDirectory: string): string[] {
  const fileNames = readdirSync(path.join(projectDirectory, TARGETS_DIRECTORY, '_shared'));
  return readExcludedPaths(projectDirectory)
    .filter((excludedPath) => fileNames.includes(excludedPath))
    .map((fileName) => `An exclusion removes _shared/${fileName} from a target`);
}

/** Prebuild only warns about an image that it cannot find. */
export function checkCreatureImages(projectDirectory: string): string[] {
  return ['shield-configuration', 'widgets'].flatMap((directoryName) => {
    const catalogDirectory = `${TARGETS_DIRECTORY}/${directoryName}/Assets.xcassets`;
    return CREATURE_FORMS.flatMap((form) =>
      checkFileExists(projectDirectory, `${catalogDirectory}/form-${form}.imageset/3x.png`),
    );
  });
}
