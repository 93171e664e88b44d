// Importing this file starts what runs for as long as the app's code is loaded, also in a background check.
import { cleanUpOnSignOut } from '@/features/auth/after-sign-out';
import { watchConnectivity } from '@/services/connectivity';
import { followOtherTabs } from '@/services/sign-in';

watchConnectivity();
followOtherTabs();
cleanUpOnSignOut();
