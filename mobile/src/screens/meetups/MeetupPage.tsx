import { meetupRoutes, type MeetupDetail } from '@hanin/contract/meetups';
import { isCalendarDate } from '@hanin/contract/time';
import type { ReactElement } from 'react';
import { CoverScreen } from '@/components/layout/CoverScreen';
import { BottomBar } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { LinkedText } from '@/components/LinkedText';
import { shownData, Waiting } from '@/components/state/Loaded';
import { PendingScreen } from '@/components/state/PendingScreen';
import { Text } from '@/components/Text';
import { Cover } from '@/features/media/Cover';
import { PhotoStrip } from '@/features/media/PhotoStrip';
import { FirstInvitation } from '@/features/meetups/page/FirstInvitation';
import { JoinBar } from '@/features/meetups/page/JoinBar';
import { MeetupCallouts, UnderWayCallout } from '@/features/meetups/page/MeetupCallouts';
import { MeetupMenu } from '@/features/meetups/page/MeetupMenu';
import { MeetupPeople } from '@/features/meetups/page/MeetupPeople';
import { MeetupSummary, useZoneNote, WhenRow } from '@/features/meetups/page/MeetupSummary';
import { PlaceSection } from '@/features/meetups/page/PlaceSection';
import { SessionList } from '@/features/meetups/page/SessionList';
import { useJoining } from '@/features/meetups/page/useJoining';
import { isScheduled, useSessions } from '@/features/meetups/sessions';
import { isRunning } from '@/features/meetups/state';
import { meetupStrings } from '@/features/meetups/strings';
import { ScamWarnings } from '@/features/safety/ScamWarning';
import { AfterSession } from '@/features/trust/AfterSession';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useApi } from '@/lib/queries';
import { useAfterFirstFrame } from '@/lib/useAfterFirstFrame';
import { push } from '@/navigation/navigate';
import { useParams } from '@/navigation/params';

const strings = defineStrings({ coming: ['다가오는 일정', 'Coming sessions'] });

const WEEKS_SHOWN = 3;

function Page({ meetup, schedule }: { meetup: MeetupDetail; schedule: ReturnType<typeof useSessions> }): ReactElement {
  const t = useStrings(strings);
  const tMeetup = useStrings(meetupStrings);
  const { session: wantedId, invite, opens } = useParams<'MeetupPage'>();
  const joining = useJoining(meetup, invite);
  const isDrawn = useAfterFirstFrame();
  const { id, regionId } = meetup;
  const sessions = shownData(schedule)?.items ?? [];
  // The page is about the week that a card or a reminder stood for, and otherwise about the viewer's next one.
  const wanted = sessions.find((each) => each.id === wantedId && isScheduled(each));
  const session = wanted ?? sessions.find((each) => each.id === meetup.sessionId);
  const zoneNote = useZoneNote(session ?? meetup, regionId);
  const weeks = sessions.filter(
    (each, index) => index < WEEKS_SHOWN || each.id === wantedId || each === session || each.viewer.guest,
  );

  const footer = (
    <BottomBar>
      <JoinBar
        meetup={meetup}
        joining={joining}
        sessions={sessions}
        laterWeek={wanted?.id === meetup.sessionId ? undefined : wanted}
        opensOn={opens && isCalendarDate(opens) ? opens : undefined}
      />
    </BottomBar>
  );
  return (
    <CoverScreen
      cover={<Cover meetup={meetup} shape="hero" />}
      title={meetup.title}
      actions={<MeetupMenu meetup={meetup} sessions={sessions} session={session} />}
      footer={footer}
    >
      <MeetupSummary meetup={meetup} />
      <MeetupCallouts meetup={meetup} joining={joining} inviteToken={invite} />
      {session && <UnderWayCallout session={session} />}
      <AfterSession meetupId={id} />
      {meetup.type === 'oneOff' && <WhenRow times={meetup} regionId={regionId} />}
      {!!meetup.description && <LinkedText selectable text={meetup.description} />}
      <ScamWarnings
        authorId={meetup.host.id}
        texts={[meetup.title, meetup.description, meetup.feeText ?? '', session?.note ?? '']}
      />
      <FirstInvitation meetup={meetup} />
      {meetup.type === 'recurring' && isRunning(meetup) && !meetup.paused && (
        <Section
          flush
          title={t('coming')}
          action={{ label: tMeetup('allSessions'), onPress: () => push('MeetupSessions', { id, invite }) }}
        >
          {!!zoneNote && (
            <Text as="detail" tone="muted">
              {zoneNote}
            </Text>
          )}
          {schedule.data ? (
            <SessionList meetup={meetup} sessions={weeks} joining={joining} />
          ) : (
            <Waiting bare query={schedule} skeleton="avatarRows" />
          )}
        </Section>
      )}
      <PlaceSection meetup={meetup} session={session} />
      {isDrawn && <PhotoStrip small urls={meetup.photoUrls} />}
      {isDrawn && <MeetupPeople meetup={meetup} />}
      {joining.sheet}
    </CoverScreen>
  );
}

export function MeetupPage(): ReactElement {
  const { id } = useParams<'MeetupPage'>();
  const query = useApi(meetupRoutes.detail, { params: { id } });
  const schedule = useSessions(id);
  const meetup = shownData(query);
  return meetup ? <Page meetup={meetup} schedule={schedule} /> : <PendingScreen query={query} skeleton="coverPage" />;
}
