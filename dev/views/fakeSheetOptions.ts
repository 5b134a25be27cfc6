import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import { spacing } from '../../src/theme/layout';

/** A card at the bottom of a dimmed screen, since only iOS draws a form sheet. */
export const fakeSheetOptions: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: 'transparentModal',
  contentStyle: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.sm,
    maxHeight: '94%',
    borderRadius: 40,
    overflow: 'hidden',
    boxShadow: '0 0 0 1000px rgba(0, 0, 0, 0.45)',
  },
};
