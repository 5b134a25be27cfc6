import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { runCommand } from './runCommand';

const MAX_BYTECODE_MB = 4.3;
const BYTES_PER_MB = 1_000_000;
const FAKE_PATH_PATTERN = /^\/(dev|test|e2e)\//;
const DEVICE_SERVICES_PATH = '/src/services/device/createDeviceServices.ts';

interface Bundle {
  sizeMb: number;
  /** Paths from the repository root, with a leading slash. */
  sourcePaths: string[];
}

export function exportBundle(repositoryDirectory: string, outputDirectory: string): Bundle {
  const exportArgs = ['--platform=ios', '--source-maps', `--output-dir=${outputDirectory}`];
  runCommand(repositoryDirectory, 'npx', ['expo', 'export', ...exportArgs]);

  const metadata = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  const bytecodePath = path.join(outputDirectory, metadata.fileMetadata.ios.bundle);
  const sourceMap = JSON.parse(readFileSync(`${bytecodePath}.map`, 'utf8'));
  return { sizeMb: statSync(bytecodePath).size / BYTES_PER_MB, sourcePaths: sourceMap.sources };
}

export function checkBundleSources({ sourcePaths }: Bundle): string[] {
  // This also fails when the source map's paths change format, which would hide a fake.
  if (!sourcePaths.includes(DEVICE_SERVICES_PATH)) {
    return [`The bundle lacks ${DEVICE_SERVICES_PATH}`];
  }
  return sourcePaths
    .filter((sourcePath) => FAKE_PATH_PATTERN.test(sourcePath))
    .map((sourcePath) => `The bundle contains ${sourcePath}`);
}

export function checkBundleSize({ sizeMb }: Bundle): string[] {
  return sizeMb <= MAX_BYTECODE_MB ? [] : [`The bytecode must be at most ${MAX_BYTECODE_MB} MB`];
}
