import { useState } from 'react';

import { useAppState } from '../../store/StoreContext';
import { CodeEntry } from './CodeEntry';
import { PlanOffer } from './PlanOffer';
import { ProStatus } from './ProStatus';
import { PurchaseConfirmation } from './PurchaseConfirmation';

/** The stored tier selects the view, so a purchase or a lapse is shown whenever it happens. */
export function PaidTierScreen() {
  const tier = useAppState((state) => state.data.entitlement.tier);
  const [initialTier] = useState(tier);
  const [hasTierChanged, setHasTierChanged] = useState(false);
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  if (tier !== initialTier && !hasTierChanged) setHasTierChanged(true);

  const isPro = tier === 'pro';
  const showCodeEntry = () => setIsEnteringCode(true);

  if (isPro && hasTierChanged) return <PurchaseConfirmation />;
  if (isEnteringCode) return <CodeEntry onBack={() => setIsEnteringCode(false)} />;
  if (isPro) return <ProStatus onEnterCode={showCodeEntry} />;
  return <PlanOffer hasLapsed={hasTierChanged} onEnterCode={showCodeEntry} />;
}
