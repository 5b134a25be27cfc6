import { readdirSync } from 'node:fs';
import path from 'node:path';

/** Returns the path of each file below `directory` whose name ends with `suffix`. */
export function listFiles(directory: string, suffix: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith(suffix))
    .map((filePath) => path.join(directory, filePath));
}
