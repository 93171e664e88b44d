import { notificationRoutes, type InboxItem } from '@hanin/contract/notifications';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { Blank } from '@/components/state/Blank';
import { itemsOf, PagedList } from '@/components/state/PagedList';
import { ReminderAnswer } from '@/features/meetups/ReminderAnswer';
import { meetupStrings } from '@/features/meetups/strings';
import { InboxRow } from '@/features/notifications/InboxRow';
import { settingsStrings } from '@/features/settings/strings';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useAction, useApi, usePagedApi } from '@/lib/queries';
import { backTo, push } from '@/navigation/navigate';
import { spacing } from '@/theme/metrics';

const strings = defineStrings({
  title: ['알림', 'Notifications'],
  readAll: ['모두 읽음으로 표시', 'Mark all as read'],
  empty: ['아직 알림이 없어요', 'No notifications yet'],
  emptyHint: [
    '모임과 질문의 새 소식이 여기에 모여요.',
    'Join a meetup or ask a question, and news of it gathers here.',
  ],
});

export function Inbox(): ReactElement {
  const t = useStrings(strings);
  const tMeetup = useStrings(meetupStrings);
  const inbox = usePagedApi(notificationRoutes.list, { query: {} });
  const hasUnread = !!useApi(notificationRoutes.unread, {}).data?.count;
  const markRead = useAction(notificationRoutes.markRead);
  const items = itemsOf({ query: inbox });
  const isLatestWithLink = (item: InboxItem): boolean => items?.find(({ link }) => link === item.link)?.id === item.id;
  const settings = (
    <IconButton
      icon="settings-outline"
      label={useStrings(settingsStrings)('notifications')}
      onPress={() => push('NotificationSettings')}
    />
  );
  return (
    <Screen header={<TitleBar title={t('title')} actions={settings} />}>
      {hasUnread && (
        <View style={styles.readAll}>
          <Button small kind="quiet" needsServer label={t('readAll')} onPress={() => markRead.mutate({ body: {} })} />
        </View>
      )}
      <PagedList
        flush
        skeleton="avatarRows"
        query={inbox}
        renderItem={(item) => (
          <InboxRow item={item}>{isLatestWithLink(item) && <ReminderAnswer link={item.link} />}</InboxRow>
        )}
        empty={
          <Blank
            icon="notifications-outline"
            title={t('empty')}
            hint={t('emptyHint')}
            action={{ label: tMeetup('browse'), onPress: () => backTo('Meetups') }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  readAll: { alignItems: 'flex-end', paddingHorizontal: spacing.md, marginBottom: -spacing.sm, zIndex: 1 },
});
