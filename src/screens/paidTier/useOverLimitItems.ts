import { useRoute } from '@react-navigation/native';

import type { PickedItems } from '../../domain/records';
import type { ScreenProps } from '../../navigation/routes';
import { useAppState } from '../../store/StoreContext';

/** Returns the over-limit choice that opened this visit to Paid Tier; null for any other visit. */
export function useOverLimitItems(): PickedItems | null {
  const { params } = useRoute<ScreenProps<'PaidTier'>['route']>();
  return useAppState((state) => (params?.isForPendingItems ? state.pendingItems : null));
}
