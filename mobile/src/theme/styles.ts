import { StyleSheet, useColorScheme } from 'react-native';
import { DARK, LIGHT, type Palette } from './palette';

export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? DARK : LIGHT;
}

/** A hook that gives a style sheet for the system's light or dark scheme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (palette: Palette) => Styles,
): () => Styles {
  const light = StyleSheet.create(describe(LIGHT));
  const dark = StyleSheet.create(describe(DARK));
  return function useThemedStyles() {
    return usePalette() === DARK ? dark : light;
  };
}
