import { cpSync, existsSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { runCommand } from './runCommand';

/**
 * Copies the repository to `projectDirectory` and generates its Xcode project there. Files that Git
 * ignores are left out, so the output of an earlier prebuild cannot hide a failure.
 */
export function prebuildProject(repositoryDirectory: string, projectDirectory: string): void {
  const gitArgs = ['ls-files', '--cached', '--others', '--exclude-standard', '-z'];
  const filePaths = runCommand(repositoryDirectory, 'git', gitArgs).split('\0').filter(Boolean);
  for (const filePath of filePaths) {
    const sourcePath = path.join(repositoryDirectory, filePath);
    // Git also lists a tracked file whose deletion is not staged.
    if (existsSync(sourcePath)) cpSync(sourcePath, path.join(projectDirectory, filePath));
  }
  symlinkSync(
    path.join(repositoryDirectory, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  runCommand(projectDirectory, 'npx', ['expo', 'prebuild', '--platform=ios', '--no-install']);
}
