import type { MeetupDetail } from '@hanin/contract/meetups';
import { sessionRoutes, type Session } from '@hanin/contract/sessions';
import type { ReactElement } from 'react';
import { Callout } from '@/components/Callout';
import { HairlineRow } from '@/components/HairlineRow';
import { Body, Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { Column } from '@/components/layout/Stack';
import { TitleBar } from '@/components/layout/TitleBar';
import { Loaded } from '@/components/state/Loaded';
import { IconTile } from '@/components/Tiles';
import { Cover } from '@/features/media/Cover';
import { UnderWayCallout } from '@/features/meetups/page/MeetupCallouts';
import { WhenRow } from '@/features/meetups/page/MeetupSummary';
import { PlaceSection } from '@/features/meetups/page/PlaceSection';
import { SessionControl, SessionMenu } from '@/features/meetups/page/SessionList';
import { useJoining } from '@/features/meetups/page/useJoining';
import { SessionAttendeeRow } from '@/features/meetups/SessionAttendeeRow';
import { isScheduled } from '@/features/meetups/sessions';
import { meetupStrings } from '@/features/meetups/strings';
import { useDayOf } from '@/features/meetups/when';
import { WithSession } from '@/features/meetups/WithSession';
import { ScamWarnings } from '@/features/safety/ScamWarning';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useApi } from '@/lib/queries';
import { backTo } from '@/navigation/navigate';
import { useParams } from '@/navigation/params';

const strings = defineStrings({
  going: ['함께 가는 사람', 'Who is going'],
  cancelled: ['취소된 회차예요. {reason}', 'This session is cancelled. {reason}'],
  done: ['지난 회차예요.', 'This session is over.'],
});

function WhoIsGoing({ sessionId }: { sessionId: string }): ReactElement {
  const query = useApi(sessionRoutes.attendees, { params: { id: sessionId } });
  return (
    <Section flush title={useStrings(strings)('going')}>
      <Loaded query={query} skeleton="avatarRows">
        {({ items }) =>
          items
            .filter(({ answer }) => answer === 'going')
            .map((each) => <SessionAttendeeRow key={each.member.id} attendee={each} />)
        }
      </Loaded>
    </Section>
  );
}

function Page({ meetup, session }: { meetup: MeetupDetail; session: Session }): ReactElement {
  const t = useStrings(strings);
  const tMeetup = useStrings(meetupStrings);
  const day = useDayOf()(session);
  const joining = useJoining(meetup);
  const { state, spotsLeft, viewer } = session;
  return (
    <Screen header={<TitleBar title={day} actions={<SessionMenu meetup={meetup} session={session} />} />}>
      <Body>
        <Column>
          <HairlineRow
            serif
            start={<Cover meetup={meetup} size={44} />}
            title={meetup.title}
            detail={tMeetup('details')}
            onPress={() => backTo('MeetupPage', { id: meetup.id })}
          />
          <WhenRow times={session} regionId={meetup.regionId} />
          {isScheduled(session) && (
            <HairlineRow
              unlined
              start={<IconTile name="people-outline" />}
              title={tMeetup('goingCount', { count: session.goingCount })}
              detail={tMeetup(spotsLeft > 0 ? 'spotsLeft' : 'full', { count: spotsLeft })}
              end={<SessionControl meetup={meetup} session={session} joining={joining} />}
            />
          )}
        </Column>
        <UnderWayCallout session={session} />
        {state !== 'scheduled' && (
          <Callout tint={state === 'done' ? 'grey' : 'red'} text={t(state, { reason: session.cancelReason ?? '' })} />
        )}
        {state !== 'cancelled' && <PlaceSection meetup={meetup} session={session} />}
        <ScamWarnings authorId={meetup.host.id} texts={[session.note ?? '']} />
        {isScheduled(session) && (viewer.going || viewer.canAnswer) && <WhoIsGoing sessionId={session.id} />}
        {joining.sheet}
      </Body>
    </Screen>
  );
}

/** One week of a group: its time, place, note and people. */
export function SessionPage(): ReactElement {
  return <WithSession id={useParams<'SessionPage'>().id} screen={Page} />;
}
