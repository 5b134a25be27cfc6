import * as v from 'valibot';

export interface ParsedData<Data> {
  data: Data;
  /** How many invalid records were dropped, and invalid fields reset, to obtain `data`. */
  repairCount: number;
}

type JsonObject = Record<string, unknown>;

function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/**
 * Validates `input`, so that one invalid value costs only itself: an invalid item of a list is
 * dropped, and an invalid field takes its value from `defaults`. Throws when an invalid field has
 * no default.
 */
export function parseWithRepair<Data>(
  schema: v.GenericSchema<unknown, Data>,
  input: unknown,
  defaults: object,
): ParsedData<Data> {
  const result = v.safeParse(schema, input);
  if (result.success) return { data: result.output, repairCount: 0 };

  const invalidPaths = result.issues.map(
    (issue) => issue.path?.map(({ key }) => String(key)) ?? [],
  );
  const data = v.parse(schema, repairValue(input, defaults, invalidPaths));
  return { data, repairCount: invalidPaths.length };
}

/** `invalidPaths` are relative to `value`. An empty path means that `value` itself is invalid. */
function repairValue(value: unknown, defaultValue: unknown, invalidPaths: string[][]): unknown {
  const invalidKeys = new Set(invalidPaths.map(([key]) => key));
  if (invalidKeys.has(undefined)) return defaultValue;
  if (Array.isArray(value)) return value.filter((_, index) => !invalidKeys.has(String(index)));
  if (!isJsonObject(value) || !isJsonObject(defaultValue)) return defaultValue;

  const repairedFields = [...invalidKeys].map((key = '') => {
    const fieldPaths = invalidPaths.filter((path) => path[0] === key).map((path) => path.slice(1));
    return [key, repairValue(value[key], defaultValue[key], fieldPaths)];
  });
  return { ...value, ...Object.fromEntries(repairedFields) };
}
