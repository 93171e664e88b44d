// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { checkForNews } from '@/features/alerts/news';
import { pushService } from '@/services/push';
import { App } from '@/shell/App';

// The phone may load this file for the background check alone, without ever drawing the app.
pushService.defineBackgroundCheck(checkForNews);
registerRootComponent(App);
