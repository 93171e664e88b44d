import { notificationRoutes, type InboxItem, type NotificationKind } from '@hanin/contract/notifications';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/layout/Screen';
import { Column } from '@/components/layout/Stack';
import { TopBar } from '@/components/layout/TopBar';
import { EmptyState } from '@/components/state/EmptyState';
import { PagedList } from '@/components/state/PagedList';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { openNotification } from '@/features/notifications/open';
import { kindStrings } from '@/features/notifications/strings';
import { useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useAction, useApi, usePagedApi } from '@/lib/queries';
import { useNow } from '@/lib/useNow';
import { radius, space } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';

const strings = defineStrings({
  title: ['알림', 'Notifications'],
  settings: ['알림 설정', 'Notification settings'],
  readAll: ['모두 읽음으로 표시', 'Mark all as read'],
  unread: ['읽지 않음', 'Unread'],
  empty: ['아직 알림이 없어요', 'No notifications yet'],
  emptyHint: [
    '모임에 참가하거나 질문을 남기면 소식이 여기에 모여요.',
    'Join a meetup or ask a question, and news of it gathers here.',
  ],
  browse: ['모임 둘러보기', 'Browse meetups'],
});

const ICONS: Record<NotificationKind, IconName> = {
  meetup: 'people-outline',
  reminder: 'alarm-outline',
  question: 'help-circle-outline',
  urgent: 'alert-circle-outline',
  safety: 'shield-outline',
};

function InboxRow({ item }: { item: InboxItem }): ReactElement {
  const styles = useStyles();
  const t = useStrings(strings);
  const age = useDates().ago(item.createdAt, useNow());
  const { id, kind, link, read } = item;
  const isUrgent = kind === 'urgent';
  return (
    <Touchable
      role="link"
      style={styles.row}
      onPress={() => openNotification({ link, inboxId: read ? undefined : id })}
    >
      <View style={[styles.disc, isUrgent && styles.urgent]}>
        <Icon name={ICONS[kind]} tone={isUrgent ? 'danger' : 'accent'} />
      </View>
      <Column fill>
        <Text tone={read ? 'muted' : 'text'}>{item.text}</Text>
        <Text as="caption" tone="muted">
          {useStrings(kindStrings)(kind)} · {age}
        </Text>
      </Column>
      {!read && <View role="img" aria-label={t('unread')} style={styles.dot} />}
    </Touchable>
  );
}

export function Inbox(): ReactElement {
  const styles = useStyles();
  const t = useStrings(strings);
  const inbox = usePagedApi(notificationRoutes.list, { query: {} });
  const hasUnread = !!useApi(notificationRoutes.unread, {}).data?.count;
  const markRead = useAction(notificationRoutes.markRead);
  const settings = (
    <IconButton icon="settings-outline" label={t('settings')} onPress={() => router.push('/settings/notifications')} />
  );
  return (
    <Screen header={<TopBar title={t('title')} actions={settings} />}>
      {hasUnread && (
        <View style={styles.readAll}>
          <Button kind="quiet" needsServer label={t('readAll')} onPress={() => markRead.mutate({ body: {} })} />
        </View>
      )}
      <PagedList
        flush
        query={inbox}
        renderItem={(item) => <InboxRow item={item} />}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('empty')}
            hint={t('emptyHint')}
            action={{ label: t('browse'), onPress: () => router.dismissTo('/meetups') }}
          />
        }
      />
    </Screen>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    gap: space.md,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: palette.hairline,
  },
  disc: { alignSelf: 'flex-start', padding: space.sm, borderRadius: radius.pill, backgroundColor: palette.accentSoft },
  urgent: { backgroundColor: palette.dangerSoft },
  dot: { width: 8, height: 8, marginTop: space.sm, borderRadius: radius.pill, backgroundColor: palette.accent },
  readAll: { alignItems: 'flex-end', paddingHorizontal: space.md, marginBottom: -space.sm, zIndex: 1 },
}));
