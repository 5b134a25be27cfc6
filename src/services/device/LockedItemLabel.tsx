import { useWindowDimensions } from 'react-native';

import { NativeLockedItemLabel } from '../../../modules/screen-time/src';
import { lightPalette } from '../../theme/colors';
import { usePalette } from '../../theme/usePalette';
import type { LockedItemLabelProps } from '../screenTime';

/** In points, at the default text size. */
const LABEL_HEIGHT = 32;

export function LockedItemLabel({ token, itemIndex, style }: LockedItemLabelProps) {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();

  return (
    <NativeLockedItemLabel
      token={token}
      itemIndex={itemIndex}
      isOnDarkSurface={palette !== lightPalette}
      style={[{ minHeight: LABEL_HEIGHT * fontScale }, style]}
    />
  );
}
