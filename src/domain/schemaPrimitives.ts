import * as v from 'valibot';

const DAY_PATTERN = String.raw`\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])`;
const TIME_PATTERN = String.raw`(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}`;

export const singletonIdSchema = v.literal('singleton');
export const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
export const signedMinutesSchema = v.pipe(v.number(), v.finite());
export const minutesSchema = v.pipe(v.number(), v.finite(), v.minValue(0));

/** Exactly the format of `Date.prototype.toISOString`, so that timestamps compare as strings. */
export const timestampSchema = v.pipe(
  v.string(),
  v.regex(new RegExp(`^${DAY_PATTERN}T${TIME_PATTERN}Z$`)),
);
export const dayKeySchema = v.pipe(v.string(), v.regex(new RegExp(`^${DAY_PATTERN}$`)));
export const monthKeySchema = v.pipe(v.string(), v.regex(/^\d{4}-(?:0[1-9]|1[0-2])$/));
