import { useState } from 'react';

import { useAppState } from '../../store/StoreContext';
import { CodeEntry } from './CodeEntry';
import { PlanOffer } from './PlanOffer';
import { ProStatus } from './ProStatus';
import { PurchaseConfirmation } from './PurchaseConfirmation';

/** The stored tier selects the view, so a purchase is confirmed whenever it completes. */
export function PaidTierScreen() {
  const isPro = useAppState((state) => state.data.entitlement.tier === 'pro');
  const [hasShownOffer, setHasShownOffer] = useState(!isPro);
  if (!isPro && !hasShownOffer) setHasShownOffer(true);

  if (!isPro) return <UpgradeFlow />;
  return hasShownOffer ? <PurchaseConfirmation /> : <ProStatus />;
}

function UpgradeFlow() {
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  return isEnteringCode ? (
    <CodeEntry onShowPlans={() => setIsEnteringCode(false)} />
  ) : (
    <PlanOffer onEnterCode={() => setIsEnteringCode(true)} />
  );
}
