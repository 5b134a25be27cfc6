import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { parsePoseClip, type PoseClip } from '../../dev/pose/poseClip';

export interface NamedClip extends PoseClip {
  id: string;
}

function loadClip(filePath: string): NamedClip {
  try {
    const clip = parsePoseClip(JSON.parse(readFileSync(filePath, 'utf8')));
    return { ...clip, id: clip.id ?? basename(filePath, '.json') };
  } catch (cause) {
    throw new Error(`Cannot load ${filePath}. ${cause}`, { cause });
  }
}

/** Loads every `.json` file of `directory`, in the order of their names. */
export function loadClips(directory: string): NamedClip[] {
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.json'));
  if (fileNames.length === 0) throw new Error(`No .json files in ${directory}`);
  return fileNames.sort().map((fileName) => loadClip(join(directory, fileName)));
}
