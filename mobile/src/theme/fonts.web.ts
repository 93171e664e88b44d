/// <reference types="expo/types/metro-require" />
import { ICON_FONT, TITLE_FONT } from './metrics';

const files = require.context('../../assets/fonts/cut', false, /\.woff2$/);

function addFont(family: string, file: string, descriptors: FontFaceDescriptors): FontFace {
  const face = new FontFace(family, `url("${files<string>(file)}")`, descriptors);
  document.fonts.add(face);
  return face;
}

/** Nothing waits for a font. The browser fetches a piece of the title font when a title needs it, and swaps it in. */
export async function loadFonts(): Promise<void> {
  for (const file of files.keys()) {
    const range = /title-(\w+-\w+)/.exec(file)?.[1];
    if (range) addFont(TITLE_FONT, file, { display: 'swap', unicodeRange: `U+${range}` });
  }
  // The piece that is added last is tried first.
  addFont(TITLE_FONT, './title.woff2', { display: 'swap' });
  addFont(ICON_FONT, './icons.woff2', { display: 'block' })
    .load()
    .catch(() => undefined);
}
