import { homeRoutes } from '@hanin/contract/home';
import { memberRoutes } from '@hanin/contract/members';
import { prefetchRegions } from '@/features/regions/regions';
import { restoreLanguage } from '@/i18n/language';
import { keyOf, prefetch } from '@/lib/queries';
import { api } from '@/services/api';
import { queryClient, restoreQueries } from '@/services/query-client';
import { currentSignIn, restoreSignIn } from '@/services/sign-in';
import { loadFonts } from '@/theme/fonts';

/** With no saved account, the screens would ask for it first and for Home afterwards. This asks for all at once. */
async function fetchFirstScreen(): Promise<void> {
  const signIn = currentSignIn();
  if (!signIn || queryClient.getQueryData(keyOf(memberRoutes.me, {}))) return;
  prefetch(memberRoutes.me, {});
  prefetchRegions();
  const home = await api(homeRoutes.read, { query: {} });
  const key = keyOf(homeRoutes.read, { query: { regionId: home.regionId } });
  if (signIn === currentSignIn() && !queryClient.getQueryData(key)) queryClient.setQueryData(key, home);
}

/** Reads what the device has kept, so that the first screen that is drawn is the right one, with its content. */
export async function startUp(): Promise<void> {
  await Promise.allSettled([loadFonts(), restoreSignIn(), restoreLanguage(), restoreQueries()]);
  // If this fails, Home asks for itself and shows the failure.
  fetchFirstScreen().catch(() => undefined);
}
