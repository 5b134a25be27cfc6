import { useEffect, useState } from 'react';

import { GroupedScreen } from '../../components/GroupedScreen';
import { exceedsTierLimit, isKeptItemChoicePending } from '../../domain/lock/selection';
import { useActions, useAppState } from '../../store/StoreContext';
import { PendingSelectionSection } from '../limits/PendingChangeRows';
import { ClearSelectionRow } from './ClearSelectionRow';
import { ItemKindGuide } from './ItemKindGuide';
import { KeptItemChoice } from './KeptItemChoice';
import { PickerCard } from './PickerCard';
import { SelectionList } from './SelectionList';

export function AppPickerScreen() {
  const selection = useAppState((state) => state.data.lockSelection);
  const tier = useAppState((state) => state.data.entitlement.tier);
  const [isChangingKeptItem, setIsChangingKeptItem] = useState(false);
  const { discardPendingItems } = useActions();
  useEffect(() => discardPendingItems, [discardPendingItems]);

  // A revocation voids the tokens, so iOS can no longer draw their labels.
  const hasValidItems = selection !== null && !selection.isRevoked;
  const isChoosingKeptItem = isChangingKeptItem || isKeptItemChoicePending(selection, tier);

  if (hasValidItems && isChoosingKeptItem && exceedsTierLimit(selection, tier)) {
    return <KeptItemChoice selection={selection} onDone={() => setIsChangingKeptItem(false)} />;
  }

  return (
    <GroupedScreen>
      {/* The key discards the card's notice once the selection is replaced or cleared. */}
      <PickerCard key={selection?.id} />
      <PendingSelectionSection />
      {hasValidItems ? (
        <SelectionList
          selection={selection}
          tier={tier}
          onChangeKeptItem={() => setIsChangingKeptItem(true)}
        />
      ) : (
        <ItemKindGuide tier={tier} />
      )}
      {selection && <ClearSelectionRow />}
    </GroupedScreen>
  );
}
