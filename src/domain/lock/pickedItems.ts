import * as v from 'valibot';

import { countSchema } from '../schemaPrimitives';

export const LOCK_ITEM_KINDS = ['app', 'group', 'website'] as const;

/** The result of the system picker. */
export const pickedItemsSchema = v.object({
  /** Base64 of the ordered system tokens. Only the native layer can decode it. */
  opaqueTokenData: v.string(),
  /** The kind of each token in `opaqueTokenData`, in the order in which the items were saved. */
  itemKinds: v.pipe(v.array(v.picklist(LOCK_ITEM_KINDS)), v.nonEmpty()),
});

export const selectionChangeSchema = v.variant('kind', [
  v.object({ kind: v.literal('replace'), items: pickedItemsSchema }),
  v.object({ kind: v.literal('clear') }),
  /** After a lapse, keeps the item at `itemIndex` locked and pauses the others. */
  v.object({ kind: v.literal('keep'), itemIndex: countSchema }),
]);
export type SelectionChange = v.InferOutput<typeof selectionChangeSchema>;
