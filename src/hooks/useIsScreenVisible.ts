import { createContext, useContext } from 'react';

export const ScreenVisibilityContext = createContext(true);

/** True while the enclosing screen is focused and the app is active. Animations and timers follow it. */
export function useIsScreenVisible(): boolean {
  return useContext(ScreenVisibilityContext);
}
