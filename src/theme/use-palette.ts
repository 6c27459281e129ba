import { StyleSheet, useColorScheme } from 'react-native';

import { PALETTES, type Palette } from './palette';

export const useScheme = (): keyof typeof PALETTES =>
  useColorScheme() === 'dark' ? 'dark' : 'light';

export const usePalette = (): Palette => PALETTES[useScheme()];

/** Builds a style sheet once for each scheme, and returns the hook that picks between them. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (palette: Palette) => T,
): () => T {
  const sheets = {
    light: StyleSheet.create(build(PALETTES.light)),
    dark: StyleSheet.create(build(PALETTES.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
