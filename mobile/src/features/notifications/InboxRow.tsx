import type { InboxItem, NotificationKind } from '@hanin/contract/notifications';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/components/Icon';
import { IconDisc } from '@/components/IconDisc';
import { Column } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useNow } from '@/lib/useNow';
import { corner, spacing } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';
import { openNotification } from './open';
import { kindStrings } from './strings';

const strings = defineStrings({ unread: ['읽지 않음', 'Unread'] });

const ICONS: Record<NotificationKind, IconName> = {
  meetup: 'people-outline',
  reminder: 'alarm-outline',
  question: 'help-circle-outline',
  urgent: 'alert-circle-outline',
  companion: 'airplane-outline',
  firstMeetup: 'sparkles-outline',
  category: 'calendar-outline',
  lounge: 'chatbubbles-outline',
  safety: 'shield-outline',
};

/** `children` are buttons that act on the notification without opening it. */
export function InboxRow({ item, children }: { item: InboxItem; children?: ReactNode }): ReactElement {
  const styles = useStyles();
  const t = useStrings(strings);
  const age = useDates().ago(item.createdAt, useNow());
  const { id, kind, link, read } = item;
  return (
    <View style={styles.lined}>
      <Touchable
        role="link"
        feedback="row"
        style={styles.row}
        onPress={() => openNotification({ link, inboxId: read ? undefined : id })}
      >
        <IconDisc name={ICONS[kind]} danger={kind === 'urgent'} />
        <Column fill>
          <Text tone={read ? 'muted' : 'text'}>{item.text}</Text>
          <Text as="caption" tone="muted">
            {useStrings(kindStrings)(kind)} · {age}
          </Text>
        </Column>
        {!read && <View role="img" aria-label={t('unread')} style={styles.dot} />}
      </Touchable>
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  lined: { borderBottomWidth: 1, borderColor: palette.hairline },
  dot: { width: 8, height: 8, marginTop: spacing.sm, borderRadius: corner.round, backgroundColor: palette.accent },
}));
