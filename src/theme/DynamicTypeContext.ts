import { createContext, type ComponentType } from 'react';
import { Text, type TextProps } from 'react-native';

export interface DynamicType {
  /** Draws text at the font scale, up to its `maxFontSizeMultiplier`. */
  ScaledText: ComponentType<TextProps>;
  /** Defaults to the window's font scale. */
  fontScale?: number;
}

/** The system's text scaling, unless an entry point provides another. */
export const DynamicTypeContext = createContext<DynamicType>({ ScaledText: Text });
