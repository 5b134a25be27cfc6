import { View } from 'react-native';

import { GuardedPressable } from '../../components/GuardedPressable';
import { Icon } from '../../components/Icon';
import { useServices } from '../../services/ServicesContext';
import { usePalette } from '../../theme/usePalette';
import { ItemRow } from './ItemRow';

interface ItemOptionProps {
  token: string;
  itemIndex: number;
  /** Names the radio button, which VoiceOver reaches after the item's native label. */
  label: string;
  isSelected: boolean;
  onSelect: () => void;
}

export function ItemOption({ token, itemIndex, label, isSelected, onSelect }: ItemOptionProps) {
  const palette = usePalette();
  const { haptics } = useServices();

  function handlePress(): void {
    haptics.playHaptic('selection');
    onSelect();
  }

  const radioButton = (
    <View accessible role="radio" aria-label={label} aria-checked={isSelected}>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        color={isSelected ? palette.tint : palette.secondaryText}
      />
    </View>
  );

  return (
    <GuardedPressable
      accessible={false}
      onPress={handlePress}
      style={({ pressed }) => pressed && { backgroundColor: palette.fill }}
    >
      <ItemRow token={token} itemIndex={itemIndex} accessory={radioButton} />
    </GuardedPressable>
  );
}
