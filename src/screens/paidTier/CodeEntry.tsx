import { useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { PillButton } from '../../components/PillButton';
import { normalizeOfferCode } from '../../domain/billing/entitlement';
import { useTranslator } from '../../hooks/useTranslator';
import type { BillingOutcome } from '../../store/actions/billingActions';
import { useActions } from '../../store/StoreContext';
import { spacing } from '../../theme/layout';
import { BillingNotice } from './BillingNotice';
import { CodeField } from './CodeField';
import { PaidTierLayout } from './PaidTierLayout';
import { PurchaseConfirmation } from './PurchaseConfirmation';
import { useAppStoreRequest } from './useAppStoreRequest';
import { useIsOnline } from './useIsOnline';
import { useOverLimitItems } from './useOverLimitItems';

interface CodeEntryProps {
  onBack: () => void;
}

export function CodeEntry({ onBack }: CodeEntryProps) {
  const { getText } = useTranslator();
  const { redeemCode } = useActions();
  const isOnline = useIsOnline();
  const items = useOverLimitItems();
  const { startRequest, isInProgress, result, clearResult } = useAppStoreRequest<BillingOutcome>();
  const [code, setCode] = useState('');
  const canSubmit = isOnline && normalizeOfferCode(code) !== '';
  const idleTitle = getText(result === 'timeout' ? 'common.tryAgain' : 'paidTier.code.submit');

  function changeCode(newCode: string): void {
    setCode(newCode);
    clearResult();
  }

  function submitCode(): void {
    if (canSubmit) startRequest(() => redeemCode(code, items));
  }

  // The tier of a Pro user does not change, so `PaidTierScreen` cannot detect this result.
  if (result === 'pro') return <PurchaseConfirmation />;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <PaidTierLayout
        title={getText('paidTier.redeemCode')}
        message={getText('paidTier.code.message')}
        actions={
          <>
            <PillButton
              title={isInProgress ? getText('paidTier.inProgress') : idleTitle}
              isLoading={isInProgress}
              isDisabled={!canSubmit}
              onPress={submitCode}
            />
            <PillButton
              title={getText('paidTier.code.back')}
              variant="plain"
              isCompact
              onPress={onBack}
            />
          </>
        }
      >
        <View style={styles.form}>
          <CodeField
            code={code}
            hasError={result === 'badCode'}
            onChange={changeCode}
            onSubmit={submitCode}
          />
          <BillingNotice outcome={result} isOnline={isOnline} />
        </View>
      </PaidTierLayout>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  form: { gap: spacing.sm },
});
