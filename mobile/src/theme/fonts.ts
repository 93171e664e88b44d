import { loadAsync } from 'expo-font';
import iconFont from '../../assets/fonts/cut/icons.ttf';
import titleFont from '../../assets/fonts/Hahmlet-SemiBold.ttf';
import { ICON_FONT, TITLE_FONT } from './metrics';

export function loadFonts(): Promise<void> {
  return loadAsync({ [TITLE_FONT]: titleFont, [ICON_FONT]: iconFont });
}
