/** Returns each text of a locale file by its dotted key. */
export function flattenTexts(node: object, keyPrefix = ''): Record<string, string> {
  const entries = Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + key, value]]
      : Object.entries(flattenTexts(value, `${keyPrefix}${key}.`)),
  );
  return Object.fromEntries(entries);
}
