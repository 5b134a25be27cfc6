// No compiler sees both sides of a local module, so these checks compare the names that they share.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { JOINT_NAMES } from '../../src/domain/workout/pose';
import { checkEqual } from './assertions';
import { listFiles } from './listFiles';
import {
  getCallArguments,
  getEventNames,
  getPropertyNames,
  getSignatures,
  parseTypeScript,
} from './typeScriptSource';

function readText(...pathSegments: string[]): string {
  return readFileSync(path.join(...pathSegments), 'utf8');
}

/** Returns the first capture group of each match. Throws without a match, so no check is vacuous. */
function findAll(swiftSource: string, pattern: RegExp): string[] {
  const captures = [...swiftSource.matchAll(pattern)].map((match) => match[1] ?? '');
  if (captures.length === 0) throw new Error(`swiftSource has no match for ${pattern}`);
  return captures;
}

/** Maps each function of a module definition to its parameter names. */
function getSwiftSignatures(swiftSource: string) {
  const matches = [...swiftSource.matchAll(/Function\("(\w+)"\)(?: \{\s*\(([^)]*)\))?/g)];
  return Object.fromEntries(
    matches.map(([, name, parameters]) => [name, parameters?.match(/\w+(?=:)/g) ?? []]),
  );
}

function readModule(directory: string, className: string) {
  const swift = readText(directory, `ios/${className}.swift`);
  const typeScript = parseTypeScript(readText(directory, 'src/index.ts'));
  const config = JSON.parse(readText(directory, 'expo-module.config.json'));
  const moduleNames = findAll(swift, /\bName\("(\w+)"\)/g);
  const linkingFailures = [
    ...checkEqual('Linked classes', config.apple.modules, findAll(swift, /class (\w+): Module/g)),
    ...checkEqual('Module name', getCallArguments(typeScript, 'requireNativeModule'), [
      moduleNames,
    ]),
  ];
  return { swift, typeScript, moduleNames, linkingFailures };
}

function checkBillingModule(directory: string): string[] {
  const { swift, typeScript, linkingFailures } = readModule(directory, 'AppStoreBillingModule');
  // Expo adds `addListener` to a module with events.
  const signatures = { ...getSwiftSignatures(swift), addListener: ['eventName', 'listener'] };
  return [
    ...linkingFailures,
    ...checkEqual('Functions', getSignatures(typeScript, 'AppStoreBillingModule'), signatures),
    ...checkEqual('Events', getEventNames(typeScript), findAll(swift, /Event = "(\w+)"/g)),
  ];
}

function checkPoseModule(directory: string): string[] {
  const { typeScript, linkingFailures } = readModule(directory, 'PoseDetectionModule');
  const plugin = readText(directory, 'ios/PoseDetectionPlugin.swift');
  const joints = readText(directory, 'ios/VisionJoints.swift');
  return [
    ...linkingFailures,
    ...checkEqual(
      'Plugin name',
      getCallArguments(typeScript, 'VisionCameraProxy.initFrameProcessorPlugin'),
      [findAll(plugin, /addFrameProcessorPlugin\(\s*"(\w+)"/g)],
    ),
    ...checkEqual(
      "Joints read from Vision's joint of the same name",
      findAll(joints, /case \.(\w+): return \.\1$/gm),
      JOINT_NAMES,
    ),
  ];
}

function checkPrincipalClass(plistPath: string): string[] {
  const className = /\$\(PRODUCT_MODULE_NAME\)\.(\w+)/.exec(readText(plistPath))?.[1];
  // A widget extension has an `@main` type in place of a principal class.
  if (!className) return [];
  const swift = readText(path.dirname(plistPath), `${className}.swift`);
  return swift.includes(`class ${className}:`) ? [] : [`Class ${className} is not declared`];
}

function checkScreenTimeModule(directory: string): string[] {
  const { swift, typeScript, moduleNames, linkingFailures } = readModule(
    directory,
    'ScreenTimeModule',
  );
  const viewNames = findAll(swift, /\bView\((\w+)\.self\)/g);
  return [
    ...linkingFailures,
    ...checkEqual(
      'Functions',
      getSignatures(typeScript, 'ScreenTimeModule'),
      getSwiftSignatures(swift),
    ),
    ...checkEqual('View', getCallArguments(typeScript, 'requireNativeView'), [
      [...moduleNames, ...viewNames],
    ]),
    ...checkEqual(
      'View props',
      getPropertyNames(typeScript, 'NativeLockedItemLabelProps'),
      findAll(swift, /\bProp\("(\w+)"\)/g),
    ),
    ...listFiles(path.join(directory, 'ios/targets'), 'Info.plist').flatMap(checkPrincipalClass),
  ];
}

const MODULE_CHECKS = {
  'app-store-billing': checkBillingModule,
  'pose-detection': checkPoseModule,
  'screen-time': checkScreenTimeModule,
};

export function checkSharedNames(repositoryDirectory: string): string[] {
  return Object.entries(MODULE_CHECKS).flatMap(([moduleName, checkModule]) =>
    checkModule(path.join(repositoryDirectory, 'modules', moduleName)).map(
      (failure) => `${moduleName}: ${failure}`,
    ),
  );
}
