import type { MeetupDetail } from '@hanin/contract/meetups';
import { sessionRoutes, type Session, type SessionAttendee } from '@hanin/contract/sessions';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { Section } from '@/components/layout/Section';
import { toast } from '@/components/overlays/store';
import { shownData, Waiting } from '@/components/state/Loaded';
import { Touchable } from '@/components/Touchable';
import { useNameOf } from '@/features/members/strings';
import { defineStrings, useStrings } from '@/i18n/strings';
import { changeCached, useAction, useApi } from '@/lib/queries';
import { useNow } from '@/lib/useNow';
import { useIsOnline } from '@/services/connectivity';
import { TOUCH_TARGET } from '@/theme/metrics';
import { SessionAttendeeRow } from '../SessionAttendeeRow';
import { hasStarted, isTimeFor } from '../state';
import { AttendeeMenu } from './AttendeeMenu';
import { matching } from './useAttendances';

const strings = defineStrings({
  going: ['참석', 'Going'],
  none: ['아직 답이 없어요', 'No answer yet'],
  notGoing: ['불참', 'Not going'],
  remind: ['알림 보내기', 'Remind them'],
  reminded: [
    '{count}명에게 알림을 보냈어요. 회차마다 한 번 보낼 수 있어요.',
    'Reminded {count}. You can do this once for each session.',
  ],
  arrived: ['{name} 도착', '{name} has arrived'],
});

function ArrivalTick({
  sessionId,
  attendee: { member, arrival },
}: {
  sessionId: string;
  attendee: SessionAttendee;
}): ReactElement {
  const label = useStrings(strings)('arrived', { name: useNameOf()(member) });
  const isHere = arrival === 'here';
  const checkIn = useAction(sessionRoutes.checkIn, {
    optimistic: ({ body }) => [
      changeCached(sessionRoutes.attendees, { params: { id: sessionId } }, (page) => ({
        ...page,
        items: page.items.map((each): SessionAttendee =>
          each.member.id === member.id ? { ...each, arrival: body.arrived ? 'here' : null } : each,
        ),
      })),
    ],
  });
  return (
    <Touchable
      role="checkbox"
      aria-checked={isHere}
      aria-label={label}
      disabled={!useIsOnline()}
      style={styles.tick}
      onPress={() => checkIn.mutate({ params: { id: sessionId, userId: member.id }, body: { arrived: !isHere } })}
    >
      <Icon name={isHere ? 'checkbox' : 'square-outline'} size={24} tone={isHere ? 'accent' : 'muted'} />
    </Touchable>
  );
}

interface Props {
  meetup: MeetupDetail;
  session: Session;
  search: string | undefined;
}

/** One session's people by their answer. Near the start, those going can be ticked off as they arrive. */
export function SessionRoll({ meetup, session, search }: Props): ReactElement | (ReactElement | false)[] {
  const t = useStrings(strings);
  const now = useNow();
  const params = { id: session.id };
  const query = useApi(sessionRoutes.attendees, { params });
  const reminder = useAction(sessionRoutes.remind, { onDone: (result) => toast(t('reminded', result)) });
  const roll = shownData(query);
  if (!roll) return <Waiting bare query={query} skeleton="avatarRows" />;

  const canRemind = !roll.reminded && !reminder.isPending && !hasStarted(session, now);
  const remind = canRemind ? { label: t('remind'), onPress: () => reminder.mutate({ params }) } : undefined;
  return (['going', 'none', 'notGoing'] as const).map((answer) => {
    const people = matching(roll.items, search).filter((each) => each.answer === answer);
    const canTick = answer === 'going' && isTimeFor('here', session, now);
    return (
      (people.length > 0 || answer === 'going') && (
        <Section
          key={answer}
          flush
          title={t(answer)}
          count={people.length}
          action={answer === 'none' ? remind : undefined}
        >
          {people.map((attendee) => (
            <SessionAttendeeRow
              key={attendee.member.id}
              attendee={attendee}
              end={
                <>
                  {canTick && attendee.role !== 'host' && <ArrivalTick sessionId={session.id} attendee={attendee} />}
                  <AttendeeMenu meetup={meetup} attendee={attendee} />
                </>
              }
            />
          ))}
        </Section>
      )
    );
  });
}

const styles = StyleSheet.create({
  tick: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
