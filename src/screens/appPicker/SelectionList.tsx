import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { getLockedItemIndexes } from '../../domain/lock/selection';
import type { LockSelection, Tier } from '../../domain/records';
import { useTranslator } from '../../hooks/useTranslator';
import { ItemRow } from './ItemRow';

interface SelectionListProps {
  selection: LockSelection;
  tier: Tier;
  onChangeKeptItem: () => void;
}

/** The saved items. After a lapse, those that are no longer locked are in a section of their own. */
export function SelectionList({ selection, tier, onChangeKeptItem }: SelectionListProps) {
  const { getText } = useTranslator();

  const rows = selection.itemKinds.map((kind, itemIndex) => (
    <ItemRow
      key={itemIndex}
      token={selection.opaqueTokenData}
      itemIndex={itemIndex}
      kindName={getText(`appPicker.kinds.${kind}.name`)}
    />
  ));
  const lockedIndexes = getLockedItemIndexes(selection, tier);
  const lockedRows = rows.filter((_, itemIndex) => lockedIndexes.includes(itemIndex));
  const pausedRows = rows.filter((_, itemIndex) => !lockedIndexes.includes(itemIndex));
  const hasPausedItems = pausedRows.length > 0;

  return (
    <>
      <ListSection
        header={getText('appPicker.selectionHeader')}
        footer={hasPausedItems ? undefined : getText(`appPicker.tierNotes.${tier}`)}
      >
        {lockedRows}
        {hasPausedItems && (
          <ListRow
            title={getText('appPicker.paused.change')}
            titleColor="tint"
            onPress={onChangeKeptItem}
          />
        )}
      </ListSection>
      {hasPausedItems && (
        <ListSection
          header={getText('appPicker.paused.header')}
          footer={getText('appPicker.paused.footer')}
        >
          {pausedRows}
        </ListSection>
      )}
    </>
  );
}
