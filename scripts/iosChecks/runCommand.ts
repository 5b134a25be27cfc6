import { execFileSync } from 'node:child_process';

import { BUILD_SETTINGS } from './buildSettings';

/** Returns the command's standard output. Throws when its exit code is not 0. */
export function runCommand(workingDirectory: string, command: string, args: string[]): string {
  return execFileSync(command, args, {
    cwd: workingDirectory,
    encoding: 'utf8',
    env: { ...process.env, ...BUILD_SETTINGS, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
