import './watchers';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { followIncomingLinks } from '@/navigation/incoming-links';
import { openLink } from '@/navigation/navigate';
import { Root } from './Root';
import { startUp } from './start-up';

void SplashScreen.preventAutoHideAsync();

/** The phone's app. It holds the splash screen until start-up is done. */
export function App(): ReactElement | null {
  const [hasStarted, setStarted] = useState(false);
  useEffect(() => followIncomingLinks(openLink), []);
  useEffect(() => {
    if (hasStarted) SplashScreen.hide();
    else void startUp().then(() => setStarted(true));
  }, [hasStarted]);
  return hasStarted ? <Root /> : null;
}
