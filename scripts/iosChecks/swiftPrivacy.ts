// The Swift counterpart of the privacy rules in eslint.config.js.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { listFiles } from './listFiles';

const FORBIDDEN_PATTERNS = {
  'a networking API': /\bfetch\(|WebSocket|URLSession|NWConnection|CloudKit/,
  'a web address': /https?:\/\//,
  'an API that records the camera':
    /takePhoto|takeSnapshot|startRecording|AVAssetWriter|(png|jpeg)Data/,
};

export function checkSwiftPrivacy(repositoryDirectory: string): string[] {
  const modulesDirectory = path.join(repositoryDirectory, 'modules');
  const sourcePaths = readdirSync(modulesDirectory).flatMap((moduleName) =>
    listFiles(path.join(modulesDirectory, moduleName, 'ios'), '.swift'),
  );
  if (sourcePaths.length === 0) return [`${repositoryDirectory} has no Swift source`];

  return sourcePaths.flatMap((sourcePath) => {
    const source = readFileSync(sourcePath, 'utf8');
    return Object.entries(FORBIDDEN_PATTERNS)
      .filter(([, pattern]) => pattern.test(source))
      .map(([description]) => `${sourcePath} contains ${description}`);
  });
}
