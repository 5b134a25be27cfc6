import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { GroupedScreen } from '../../components/GroupedScreen';
import { ListSection } from '../../components/ListSection';
import { PillButton } from '../../components/PillButton';
import type { LockSelection } from '../../domain/records';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useTranslator } from '../../hooks/useTranslator';
import { useStackNavigation } from '../../navigation/routes';
import { useActions } from '../../store/StoreContext';
import { spacing } from '../../theme/layout';
import { HeroCard } from './HeroCard';
import { ItemOption } from './ItemOption';

interface KeptItemChoiceProps {
  selection: LockSelection;
  onDone: () => void;
}

/** Asks which item stays locked after Pro has lapsed. */
export function KeptItemChoice({ selection, onDone }: KeptItemChoiceProps) {
  const { getText } = useTranslator();
  const navigation = useStackNavigation();
  const { keepItem } = useActions();
  const [selectedIndex, setSelectedIndex] = useState(selection.keptItemIndex ?? 0);
  const [confirmChoice] = useAsyncHandler(async () => {
    await keepItem(selectedIndex);
    onDone();
  });

  return (
    <GroupedScreen>
      <HeroCard
        title={getText('appPicker.lapse.title')}
        message={getText('appPicker.lapse.message')}
      />
      <ListSection>
        {selection.itemKinds.map((kind, itemIndex) => (
          <ItemOption
            key={itemIndex}
            token={selection.opaqueTokenData}
            itemIndex={itemIndex}
            label={getText('appPicker.lapse.option', {
              kind: getText(`appPicker.kinds.${kind}.name`),
              position: itemIndex + 1,
              total: selection.itemKinds.length,
            })}
            isSelected={itemIndex === selectedIndex}
            onSelect={() => setSelectedIndex(itemIndex)}
          />
        ))}
      </ListSection>
      <View style={styles.actions}>
        <PillButton
          title={getText('appPicker.lapse.confirm')}
          icon="lock-closed"
          onPress={confirmChoice}
        />
        <PillButton
          title={getText('appPicker.seePro')}
          variant="plain"
          onPress={() => navigation.navigate('PaidTier')}
        />
      </View>
    </GroupedScreen>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xs },
});
