import { notificationRoutes } from '@hanin/contract/notifications';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CountBadge } from '@/components/CountBadge';
import { IconButton } from '@/components/IconButton';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useApi } from '@/lib/queries';
import { push } from '@/navigation/navigate';

const strings = defineStrings({
  inbox: ['알림', 'Notifications'],
  unread: ['알림, 읽지 않음 {count}개', 'Notifications, {count} unread'],
});

export function Bell(): ReactElement {
  const t = useStrings(strings);
  const count = useApi(notificationRoutes.unread, {}).data?.count ?? 0;
  return (
    <IconButton
      icon="notifications-outline"
      label={count > 0 ? t('unread', { count }) : t('inbox')}
      onPress={() => push('Inbox')}
    >
      <CountBadge count={count} style={styles.count} />
    </IconButton>
  );
}

const styles = StyleSheet.create({ count: { position: 'absolute', top: 3, right: 1 } });
