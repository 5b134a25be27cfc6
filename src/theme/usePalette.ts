import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';

import { darkPalette, lightPalette, type Palette } from './colors';

/** Overrides the system appearance for a subtree: `<PaletteContext value={nightPalette}>`. */
export const PaletteContext = createContext<Palette | null>(null);

export function usePalette(): Palette {
  const systemPalette = useColorScheme() === 'dark' ? darkPalette : lightPalette;
  return useContext(PaletteContext) ?? systemPalette;
}
