// Checks the iOS bundle and the generated Xcode project. Needs no Mac, and writes its output to a
// temporary directory, so an existing ios/ directory stays as it is.
import { mkdtempSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAutolinking } from './iosChecks/autolinking';
import { checkBundleSize, checkBundleSources, exportBundle } from './iosChecks/bundle';
import {
  checkAppStoreIdentifiers,
  checkBackgroundLaunch,
  checkCodegen,
  checkProvisioningFlags,
} from './iosChecks/firstBuild';
import { checkSharedNames } from './iosChecks/nativeModules';
import { checkPermissionTexts, checkUnusedCapabilities } from './iosChecks/permissions';
import { prebuildProject } from './iosChecks/prebuild';
import { checkSwiftPrivacy } from './iosChecks/swiftPrivacy';
import {
  checkAppTarget,
  checkExtensionTargets,
  checkSharedSources,
  checkCreatureImages,
} from './iosChecks/targets';
import { checkWidgets } from './iosChecks/widgets';

const REPOSITORY_DIRECTORY = path.join(__dirname, '..');

/** Each check returns one message for each failure. */
function reportCheck(title: string, failures: string[]): void {
  console.log(`${failures.length === 0 ? 'PASS' : 'FAIL'} ${title}`);
  failures.forEach((failure) => console.log(`     ${failure}`));
  if (failures.length > 0) process.exitCode = 1;
}

reportCheck('Swift and TypeScript use the same names', checkSharedNames(REPOSITORY_DIRECTORY));
reportCheck('No networking or recording in Swift', checkSwiftPrivacy(REPOSITORY_DIRECTORY));

const outputDirectory = realpathSync(mkdtempSync(path.join(tmpdir(), 'lumova-ios-')));
try {
  const projectDirectory = path.join(outputDirectory, 'project');
  prebuildProject(REPOSITORY_DIRECTORY, projectDirectory);
  reportCheck('App target', checkAppTarget(projectDirectory));
  reportCheck('Extension targets', checkExtensionTargets(projectDirectory));
  reportCheck('No shared Swift file is excluded', checkSharedSources(projectDirectory));
  reportCheck('Xcode may create provisioning profiles', checkProvisioningFlags(projectDirectory));
  reportCheck('App Store id and product ids', checkAppStoreIdentifiers(projectDirectory));
  reportCheck('JavaScript starts without a scene', checkBackgroundLaunch(projectDirectory));
  reportCheck('Codegen', checkCodegen(projectDirectory));
  reportCheck('Widgets and Live Activity', checkWidgets(projectDirectory));
  reportCheck('Creature images', checkCreatureImages(projectDirectory));
  reportCheck('Local modules are autolinked', checkAutolinking(projectDirectory));
  reportCheck('Permission texts in each language', checkPermissionTexts(projectDirectory));
  reportCheck('No unused permission or background mode', checkUnusedCapabilities(projectDirectory));

  const bundle = exportBundle(REPOSITORY_DIRECTORY, path.join(outputDirectory, 'bundle'));
  reportCheck(`No fake among ${bundle.sourcePaths.length} modules`, checkBundleSources(bundle));
  reportCheck(`Bytecode size: ${bundle.sizeMb.toFixed(2)} MB`, checkBundleSize(bundle));
} finally {
  rmSync(outputDirectory, { recursive: true });
}
