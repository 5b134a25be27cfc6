import { StyleSheet } from 'react-native';

import { sizes } from '../theme/layout';
import { usePalette } from '../theme/usePalette';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function IconButton({ icon, label, onPress }: IconButtonProps) {
  const palette = usePalette();
  return (
    <PressableScale
      aria-label={label}
      onPress={onPress}
      style={[iconButtonStyles.circle, { backgroundColor: palette.fill }]}
    >
      <Icon name={icon} size={22} color={palette.text} />
    </PressableScale>
  );
}

export const iconButtonStyles = StyleSheet.create({
  circle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: sizes.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
