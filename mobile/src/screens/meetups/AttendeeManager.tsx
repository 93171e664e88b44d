import { meetupRoutes, type MeetupDetail } from '@hanin/contract/meetups';
import type { Session } from '@hanin/contract/sessions';
import { useState, type ReactElement } from 'react';
import { Chip, ChipStrip } from '@/components/Chip';
import { useHeaderSearch } from '@/components/form/useHeaderSearch';
import { Body, Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { MenuButton } from '@/components/overlays/MenuButton';
import { openMenu } from '@/components/overlays/store';
import { Blank } from '@/components/state/Blank';
import { shownData } from '@/components/state/Loaded';
import { PendingScreen } from '@/components/state/PendingScreen';
import { HostOnly } from '@/features/meetups/HostOnly';
import { AllMembers } from '@/features/meetups/manager/AllMembers';
import { Requests } from '@/features/meetups/manager/Requests';
import { SessionRoll } from '@/features/meetups/manager/SessionRoll';
import { isScheduled, useSessions } from '@/features/meetups/sessions';
import { isOrganiser } from '@/features/meetups/state';
import { meetupStrings } from '@/features/meetups/strings';
import { useHostActions } from '@/features/meetups/useHostActions';
import { useDayOf } from '@/features/meetups/when';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useApi } from '@/lib/queries';
import { push } from '@/navigation/navigate';
import { useParams } from '@/navigation/params';

const strings = defineStrings({
  searchHint: ['닉네임으로 찾기', 'Find by nickname'],
  everyone: ['전체 회원', 'All members'],
  later: ['다른 날짜', 'Later weeks'],
  alone: ['아직 참가자가 없어요', 'No attendees yet'],
  aloneHint: ['초대 링크를 보내 함께할 사람을 모아 보세요.', 'Send an invitation to people who might come.'],
});

const WEEKS_SHOWN = 3;
const EVERYONE = 'everyone';

function Manager({ meetup, sessions }: { meetup: MeetupDetail; sessions: Session[] }): ReactElement {
  const t = useStrings(strings);
  const tMeetup = useStrings(meetupStrings);
  const dayOf = useDayOf();
  const { q: search, box, button } = useHeaderSearch(t('searchHint'));
  const [chosenId, setChosenId] = useState<string>();
  const weeks = sessions.filter(isScheduled);
  const session = chosenId === EVERYONE ? undefined : (weeks.find(({ id }) => id === chosenId) ?? weeks[0]);
  const { sessionItems, cancelMeetupItem, sheet } = useHostActions(meetup, session);
  const lists = { meetup, sessions, search };
  const isAlone =
    !!session && meetup.attendees.length === 0 && meetup.viewer.pendingCount === 0 && session.goingCount === 1;

  function chooseLaterWeek(): void {
    const later = weeks.slice(WEEKS_SHOWN);
    openMenu(
      later.map((week) => ({ label: dayOf(week), icon: 'calendar-outline', onPress: () => setChosenId(week.id) })),
      t('later'),
    );
  }

  const actions = (
    <>
      {button}
      {(sessionItems.length > 0 || cancelMeetupItem) && <MenuButton items={[...sessionItems, cancelMeetupItem]} />}
    </>
  );
  return (
    <Screen header={<TitleBar title={tMeetup('manage')} actions={actions} />}>
      {box}
      <ChipStrip first>
        {weeks
          .filter((week, index) => index < WEEKS_SHOWN || week === session)
          .map((week) => (
            <Chip key={week.id} label={dayOf(week)} selected={week === session} onPress={() => setChosenId(week.id)} />
          ))}
        <Chip label={t('everyone')} selected={!session} onPress={() => setChosenId(EVERYONE)} />
        {weeks.length > WEEKS_SHOWN && <Chip icon="calendar-outline" label={t('later')} onPress={chooseLaterWeek} />}
      </ChipStrip>
      <Body>
        <Requests {...lists} state="pending" />
        {session ? <SessionRoll meetup={meetup} session={session} search={search} /> : <AllMembers {...lists} />}
        <Requests {...lists} state="waitlisted" />
        {isAlone && (
          <Blank
            icon="people-outline"
            title={t('alone')}
            hint={t('aloneHint')}
            action={{ label: tMeetup('invite'), onPress: () => push('MeetupInvites', { id: meetup.id }) }}
          />
        )}
        {sheet}
      </Body>
    </Screen>
  );
}

export function AttendeeManager(): ReactElement {
  const title = useStrings(meetupStrings)('manage');
  const { id } = useParams<'AttendeeManager'>();
  const query = useApi(meetupRoutes.detail, { params: { id } });
  const schedule = useSessions(id);
  const [meetup, sessions] = [shownData(query), shownData(schedule)?.items];
  if (!meetup || !sessions)
    return <PendingScreen title={title} query={meetup ? schedule : query} skeleton="avatarRows" />;
  if (isOrganiser(meetup)) return <Manager meetup={meetup} sessions={sessions} />;
  return (
    <Screen header={<TitleBar title={title} />}>
      <HostOnly />
    </Screen>
  );
}
