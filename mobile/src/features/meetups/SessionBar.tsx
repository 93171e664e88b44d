import { meetupRoutes } from '@hanin/contract/meetups';
import { sessionRoutes } from '@hanin/contract/sessions';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { shownData } from '@/components/state/Loaded';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { defineStrings, useStrings } from '@/i18n/strings';
import { changeCached, useAction, useApi } from '@/lib/queries';
import { useNow } from '@/lib/useNow';
import { push } from '@/navigation/navigate';
import { spacing, TOUCH_TARGET } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';
import { isTimeFor } from './state';
import { dotted, meetupStrings } from './strings';
import { useStartOf } from './when';

const strings = defineStrings({ here: ['도착했어요', "I'm here"], late: ['늦어요', "I'm late"] });

function ArrivalButtons({ sessionId }: { sessionId: string }): ReactElement[] | ReactElement | null {
  const t = useStrings(strings);
  const now = useNow();
  const params = { id: sessionId };
  const session = shownData(useApi(sessionRoutes.detail, { params }));
  const arrive = useAction(sessionRoutes.arrive, {
    optimistic: ({ body: { arrival = null } }) => [
      changeCached(sessionRoutes.detail, { params }, (saved) => ({ ...saved, viewer: { ...saved.viewer, arrival } })),
    ],
  });
  if (!session?.viewer.going) return null;
  if (session.viewer.arrival === 'here') return <Tag tint="green" icon="checkmark" label={t('here')} />;
  return (['late', 'here'] as const)
    .filter((arrival) => arrival !== session.viewer.arrival && isTimeFor(arrival, session, now))
    .map((arrival) => (
      <Button
        key={arrival}
        small
        needsServer
        kind="outline"
        label={t(arrival)}
        onPress={() => arrive.mutate({ params, body: { arrival } })}
      />
    ));
}

/** When and where, above a meetup's chat. It is there while loading too, so that the messages stay put. */
export function SessionBar({ meetupId }: { meetupId: string }): ReactElement {
  const styles = useStyles();
  const t = useStrings(meetupStrings);
  const startOf = useStartOf();
  const now = useNow();
  const meetup = shownData(useApi(meetupRoutes.detail, { params: { id: meetupId } }));

  function words(): string {
    if (!meetup) return t('details');
    if (meetup.paused) return t('paused');
    if (meetup.state === 'ended' || meetup.state === 'cancelled') return dotted(startOf(meetup), t(meetup.state));
    return dotted(startOf(meetup), meetup.sessionCancelled ? t('cancelled') : meetup.place?.name);
  }
  return (
    <View style={styles.bar}>
      <Touchable role="link" style={styles.link} onPress={() => push('MeetupPage', { id: meetupId })}>
        <Icon name="calendar-outline" size={16} />
        <Text as="detail" numberOfLines={2} fill>
          {words()}
        </Text>
      </Touchable>
      {!!meetup?.sessionId && isTimeFor('late', meetup, now) && <ArrivalButtons sessionId={meetup.sessionId} />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: palette.sunken,
  },
  link: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 140,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
}));
