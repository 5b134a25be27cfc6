import { useContext } from 'react';
import { useWindowDimensions } from 'react-native';

import { DynamicTypeContext } from '../theme/DynamicTypeContext';

/** Between Dynamic Type's largest standard size (1.35) and its first accessibility size (1.79). */
const LARGE_TEXT_FONT_SCALE = 1.5;

/** True at the accessibility text sizes, where content that is side by side must stack. */
export function useIsLargeText(): boolean {
  const windowFontScale = useWindowDimensions().fontScale;
  const { fontScale = windowFontScale } = useContext(DynamicTypeContext);
  return fontScale >= LARGE_TEXT_FONT_SCALE;
}
