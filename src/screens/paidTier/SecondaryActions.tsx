import { StyleSheet, View } from 'react-native';

import { PillButton } from '../../components/PillButton';
import { useTranslator } from '../../hooks/useTranslator';
import { spacing } from '../../theme/layout';
import type { PurchaseState } from './usePurchase';

interface SecondaryActionsProps {
  purchase: PurchaseState;
  isOnline: boolean;
  onEnterCode: () => void;
}

/** Restore and Redeem code, which both tiers offer. */
export function SecondaryActions({ purchase, isOnline, onEnterCode }: SecondaryActionsProps) {
  const { getText } = useTranslator();
  const { activeRequest, hasRestoreTimedOut, restorePurchases } = purchase;
  return (
    <View style={styles.buttons}>
      <PillButton
        title={getText(hasRestoreTimedOut ? 'common.tryAgain' : 'paidTier.restore')}
        variant="plain"
        isCompact
        isLoading={activeRequest === 'restore'}
        isDisabled={activeRequest === 'buy'}
        onPress={restorePurchases}
      />
      <PillButton
        title={getText('paidTier.redeemCode')}
        variant="plain"
        isCompact
        isDisabled={!isOnline || activeRequest !== null}
        onPress={onEnterCode}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    marginTop: spacing.xs,
  },
});
