import '@/shell/watchers';
import { registerRootComponent } from 'expo';
import { openLink } from '@/navigation/navigate';
import { Root } from '@/shell/Root';
import { startUp } from '@/shell/start-up';

// Starting before anything is drawn lets the first requests travel while the screens' code runs.
void startUp().then(() => {
  // From here on, React Navigation follows the address bar.
  openLink(location.pathname + location.search);
  registerRootComponent(Root);
});
