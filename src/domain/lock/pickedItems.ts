import * as v from 'valibot';

export const LOCK_ITEM_KINDS = ['app', 'group', 'website'] as const;

/** The result of the system picker. */
export const pickedItemsSchema = v.object({
  /** Base64 of the ordered system tokens. Only the native layer can decode it. */
  opaqueTokenData: v.string(),
  /** The kind of each token in `opaqueTokenData`, in the order in which the items were saved. */
  itemKinds: v.pipe(v.array(v.picklist(LOCK_ITEM_KINDS)), v.nonEmpty()),
});
