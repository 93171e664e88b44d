import type { Scheme } from '@hanin/contract/drawings/inks';
import { createContext, use } from 'react';
import {
  Appearance,
  StyleSheet,
  type ColorSchemeName,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { DARK, LIGHT, type Palette, type Tone } from './palette';

export const paletteFor = (scheme: ColorSchemeName | null | undefined): Palette => (scheme === 'dark' ? DARK : LIGHT);

/** The app's frame follows the system's scheme once, which spares every text and icon a listener of its own. */
export const PaletteContext = createContext(paletteFor(Appearance.getColorScheme()));

export function usePalette(): Palette {
  return use(PaletteContext);
}

export function useScheme(): Scheme {
  return usePalette() === DARK ? 'dark' : 'light';
}

/** A hook that gives a style sheet for the system's light or dark scheme. */
export function themedStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  describe: (palette: Palette) => Styles,
): () => Styles {
  const light = StyleSheet.create(describe(LIGHT));
  const dark = StyleSheet.create(describe(DARK));
  return function useThemedStyles() {
    return usePalette() === DARK ? dark : light;
  };
}

/** A style for each tone. A browser applies these much faster than a colour that is written inline. */
export const useTextColours = themedStyles(
  (palette) =>
    Object.fromEntries(Object.entries(palette).map(([tone, color]) => [tone, { color }])) as Record<Tone, TextStyle>,
);
