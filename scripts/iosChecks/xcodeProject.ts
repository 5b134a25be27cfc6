import { readFileSync } from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';

const { getBuildConfigurationForListIdAndName, getPbxproj, unquote } = IOSConfig.XcodeUtils;

export const APP_TARGET_NAME = 'Lumova';

/** An entry of a list in project.pbxproj. `comment` is the name of the object that it refers to. */
interface Reference {
  comment: string;
}

export interface XcodeTarget {
  /** The Release configuration. Paths are relative to ios/. */
  buildSettings: Record<string, string | undefined>;
  buildPhaseNames: string[];
  /** Directories whose files all belong to the target. */
  sourceDirectoryNames: string[];
  isEmbeddedInApp: boolean;
}

function getNames(references: Reference[] = []): string[] {
  return references.map((reference) => reference.comment);
}

/** Throws when the project has no target named `targetName`. */
export function readTarget(projectDirectory: string, targetName: string): XcodeTarget {
  const project = getPbxproj(projectDirectory);
  const target = project.pbxTargetByName(targetName);
  if (!target) throw new Error(`The Xcode project has no target named ${targetName}`);

  const [, configuration] = getBuildConfigurationForListIdAndName(project, {
    configurationListId: target.buildConfigurationList,
    buildConfiguration: 'Release',
  });
  const settingEntries = Object.entries(configuration.buildSettings);
  const buildFileNames = Object.values(project.pbxBuildFileSection());
  return {
    buildSettings: Object.fromEntries(
      settingEntries.map(([name, value]) => [name, unquote(String(value))]),
    ),
    buildPhaseNames: getNames(target.buildPhases),
    sourceDirectoryNames: getNames(target.fileSystemSynchronizedGroups),
    isEmbeddedInApp: buildFileNames.includes(`${targetName}.appex in Embed Foundation Extensions`),
  };
}

/** Reads the property list that a build setting names. Returns no keys when the setting is unset. */
export function readTargetPlist(
  projectDirectory: string,
  target: XcodeTarget,
  settingName: 'INFOPLIST_FILE' | 'CODE_SIGN_ENTITLEMENTS',
) {
  const filePath = target.buildSettings[settingName];
  if (!filePath) return {};
  return plist.parse(readFileSync(path.join(projectDirectory, 'ios', filePath), 'utf8'));
}

/** The paths that any target excludes, each relative to its source directory. */
export function readExcludedPaths(projectDirectory: string): string[] {
  const { objects } = getPbxproj(projectDirectory).hash.project;
  const exceptionSets = Object.values<{ membershipExceptions?: string[] }>(
    objects.PBXFileSystemSynchronizedBuildFileExceptionSet,
  );
  return exceptionSets.flatMap((set) => set.membershipExceptions ?? []).map(unquote);
}
