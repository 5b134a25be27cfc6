import * as v from 'valibot';

import { timestampSchema } from '../schemaPrimitives';

export const transferSchema = v.object({
  /** Identifies this history, and each one that an import has joined with it. */
  historyIds: v.array(v.string()),
  lastExportedAt: v.nullable(timestampSchema),
  /** True when a history that an import replaced had completed a Daily Reset. */
  hasReplacedCompletedReset: v.boolean(),
});
