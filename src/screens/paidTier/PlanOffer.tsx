import { useState } from 'react';

import type { PlanId } from '../../domain/records';
import { useTranslator } from '../../hooks/useTranslator';
import { BenefitList } from './BenefitList';
import { LegalFooter } from './LegalFooter';
import { PaidTierLayout } from './PaidTierLayout';
import { PlanList } from './PlanList';
import { PlanLoadFailure } from './PlanLoadFailure';
import { PlanSkeleton } from './PlanSkeleton';
import { PurchaseControls } from './PurchaseControls';
import { useIsOnline } from './useIsOnline';
import { usePlans } from './usePlans';
import { usePurchase } from './usePurchase';

interface PlanOfferProps {
  hasLapsed: boolean;
  onEnterCode: () => void;
}

export function PlanOffer({ hasLapsed, onEnterCode }: PlanOfferProps) {
  const { getText } = useTranslator();
  const isOnline = useIsOnline();
  const purchase = usePurchase();
  const { plans, hasFailed, loadPlans } = usePlans(isOnline);
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId | null>(null);
  const planId = purchase.requestedPlanId ?? selectedPlanId;
  const selectedPlan = plans.find(({ id }) => id === planId) ?? plans[0];

  const renewalTerms = selectedPlan
    ? getText(`paidTier.plans.${selectedPlan.id}.terms`, { price: selectedPlan.displayPrice })
    : getText('paidTier.generalTerms');
  const placeholder = hasFailed ? <PlanLoadFailure isOnline={isOnline} /> : <PlanSkeleton />;
  return (
    <PaidTierLayout
      title={getText('titles.paidTier')}
      actions={
        <>
          <PurchaseControls
            plan={selectedPlan}
            purchase={purchase}
            isOnline={isOnline}
            hasLapsed={hasLapsed}
            onReloadPlans={hasFailed && isOnline ? loadPlans : undefined}
            onEnterCode={onEnterCode}
          />
          <LegalFooter renewalTerms={renewalTerms} />
        </>
      }
    >
      <BenefitList />
      {selectedPlan ? (
        <PlanList
          plans={plans}
          selectedPlanId={selectedPlan.id}
          isDisabled={purchase.activeRequest !== null || purchase.requestedPlanId !== null}
          onSelect={setSelectedPlanId}
        />
      ) : (
        placeholder
      )}
    </PaidTierLayout>
  );
}
