const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

function hashText(text: string, seed: number): number {
  let hash = seed;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return hash;
}

function hashValue(value: unknown, seed: number): number {
  if (typeof value !== 'object' || value === null) return hashText(`${String(value)},`, seed);
  if (Array.isArray(value))
    return value.reduce<number>((hash, item) => hashValue(item, hash), seed);
  const fields = value as Record<string, unknown>;
  return Object.keys(fields)
    .sort()
    .reduce((hash, key) => hashValue(fields[key], hash), seed);
}

/**
 * Returns the FNV-1a hash of the values in `json`, which detects accidental damage. White space and
 * the order of keys do not affect it. Released exports depend on it, so it never changes.
 */
export function calculateChecksum(json: unknown): number {
  return hashValue(json, FNV_OFFSET_BASIS) >>> 0;
}
