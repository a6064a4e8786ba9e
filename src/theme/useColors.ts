import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';

import { darkColors, lightColors, type Colors } from './tokens';

/** True inside the board panel, which is dark in both themes. */
export const ForceDarkContext = createContext(false);

export function useIsDark(): boolean {
  const isSystemDark = useColorScheme() === 'dark';
  return use(ForceDarkContext) || isSystemDark;
}

export function useColors(): Colors {
  return useIsDark() ? darkColors : lightColors;
}
