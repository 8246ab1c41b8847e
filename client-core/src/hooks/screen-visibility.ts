import { createContext, useContext } from 'react';

/** False in a hidden browser tab, on a covered phone screen, and while the app is in the background. */
export const ScreenVisibilityContext = createContext(true);

export function useIsScreenVisible(): boolean {
  return useContext(ScreenVisibilityContext);
}
