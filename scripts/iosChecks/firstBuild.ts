import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PLAN_IDS } from '../../src/domain/records';
import { HOST_START_STATEMENT } from '../configPlugins/withBackgroundLaunch';
import { checkEqual, checkFileExists } from './assertions';
import { BUILD_SETTINGS, BUNDLE_ID } from './buildSettings';
import { runCommand } from './runCommand';
import { APP_TARGET_NAME, readTarget, readTargetPlist } from './xcodeProject';

const CODEGEN_SCRIPT = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const CODEGEN_DIRECTORY = 'ios/build/generated/ios';

function readIosFile(projectDirectory: string, filePath: string): string {
  return readFileSync(path.join(projectDirectory, 'ios', filePath), 'utf8');
}

/**
 * `expo run:ios` passes `-allowProvisioningUpdates` and `-allowProvisioningDeviceRegistration` to
 * Xcode only while a target has no team and no profile.
 */
export function checkProvisioningFlags(projectDirectory: string): string[] {
  const { buildSettings } = readTarget(projectDirectory, APP_TARGET_NAME);
  return ['DEVELOPMENT_TEAM', 'PROVISIONING_PROFILE'].flatMap((name) =>
    checkEqual(name, buildSettings[name], undefined),
  );
}

export function checkAppStoreIdentifiers(projectDirectory: string): string[] {
  const target = readTarget(projectDirectory, APP_TARGET_NAME);
  const { LumovaAppStoreId } = readTargetPlist(projectDirectory, target, 'INFOPLIST_FILE');
  const { products, subscriptionGroups } = JSON.parse(
    readIosFile(projectDirectory, 'Products.storekit'),
  );
  const productIds = [...subscriptionGroups[0].subscriptions, ...products].map(
    (product) => product.productID,
  );
  const expectedProductIds = PLAN_IDS.map((planId) => `${BUNDLE_ID}.pro.${planId}`);
  return [
    ...checkEqual('LumovaAppStoreId', LumovaAppStoreId, BUILD_SETTINGS.APP_STORE_ID),
    ...checkEqual('Test products', productIds, expectedProductIds),
  ];
}

export function checkBackgroundLaunch(projectDirectory: string): string[] {
  const appDelegate = readIosFile(projectDirectory, `${APP_TARGET_NAME}/AppDelegate.swift`);
  return appDelegate.includes(HOST_START_STATEMENT)
    ? []
    : ['AppDelegate.swift does not start the React host without a scene'];
}

/** Runs the step of `pod install` that generates native code from each library's specification. */
export function checkCodegen(projectDirectory: string): string[] {
  const args = ['--path=.', '--outputPath=ios', '--targetPlatform=ios'];
  runCommand(projectDirectory, 'node', [CODEGEN_SCRIPT, ...args]);
  return checkFileExists(
    projectDirectory,
    `${CODEGEN_DIRECTORY}/ReactCodegen/ReactCodegen.podspec`,
  );
}
