import { useFonts } from 'expo-font';
import titleFont from '../../assets/fonts/Hahmlet-SemiBold.ttf';
import { TITLE_FONT } from './metrics';

export function useFontsReady(): boolean {
  const [loaded, error] = useFonts({ [TITLE_FONT]: titleFont });
  return loaded || error !== null;
}
