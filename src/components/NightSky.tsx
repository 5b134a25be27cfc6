import { createContext, type PropsWithChildren } from 'react';

import { nightPalette } from '../theme/colors';
import { PaletteContext } from '../theme/usePalette';

export const HasStarsContext = createContext(false);

/** Gives `children` the night palette, and puts stars behind their illustration. */
export function NightSky({ children }: PropsWithChildren) {
  return (
    <PaletteContext value={nightPalette}>
      <HasStarsContext value={true}>{children}</HasStarsContext>
    </PaletteContext>
  );
}
