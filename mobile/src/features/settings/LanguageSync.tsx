import { memberRoutes } from '@hanin/contract/members';
import { useEffect, useEffectEvent } from 'react';
import { useLanguage } from '@/i18n/language';
import { useApi } from '@/lib/queries';
import { api } from '@/services/api';
import { useIsOnline } from '@/services/connectivity';

/**
 * Keeps the member's stored language in step with the app's. It does not react to the stored one
 * changing, or two devices in different languages would overwrite each other without end.
 */
export function LanguageSync(): null {
  const language = useLanguage();
  const isOnline = useIsOnline();
  const { data: me, isFetchedAfterMount } = useApi(memberRoutes.me, {});
  const store = useEffectEvent(() => {
    // A failure is put right at the next start.
    if (me && me.language !== language) api(memberRoutes.update, { body: { language } }).catch(() => undefined);
  });

  useEffect(() => {
    if (isOnline && isFetchedAfterMount) store();
  }, [language, isOnline, isFetchedAfterMount]);
  return null;
}
