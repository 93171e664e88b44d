import { notificationRoutes, type NotificationSettings, type OptionalKind } from '@hanin/contract/notifications';
import { keyOf } from '@/lib/queries';
import { pushService } from '@/services/push';
import type { Push } from '@/services/push-types';
import { queryClient } from '@/services/query-client';

const SETTINGS_KEY = keyOf(notificationRoutes.settings, {});

/** Raises an alert that does not come through the inbox, unless the member has switched its kind off. */
export async function announce(kind: OptionalKind, push: Push): Promise<void> {
  if (queryClient.getQueryData<NotificationSettings>(SETTINGS_KEY)?.[kind] !== false) await pushService.present(push);
}
