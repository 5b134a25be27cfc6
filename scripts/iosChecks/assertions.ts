import { existsSync } from 'node:fs';
import path from 'node:path';
import { inspect, isDeepStrictEqual } from 'node:util';

export function checkEqual(subject: string, actual: unknown, expected: unknown): string[] {
  if (isDeepStrictEqual(actual, expected)) return [];
  return [`${subject}: expected ${inspect(expected)}, received ${inspect(actual)}`];
}

export function checkFileExists(directory: string, filePath: string): string[] {
  return existsSync(path.join(directory, filePath)) ? [] : [`${filePath} is missing`];
}
