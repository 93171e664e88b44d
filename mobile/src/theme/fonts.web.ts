import { FontDisplay, useFonts } from 'expo-font';
import titleFont from '../../assets/fonts/Hahmlet-SemiBold.woff2';
import { TITLE_FONT } from './metrics';

/** A browser swaps the font in when it arrives, so nothing waits for it. */
export function useFontsReady(): boolean {
  useFonts({ [TITLE_FONT]: { uri: titleFont, display: FontDisplay.SWAP } });
  return true;
}
