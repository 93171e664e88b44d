import { meetupRoutes, MY_MEETUP_ROLES, type MyMeetupRole } from '@hanin/contract/meetups';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { Segments } from '@/components/Segments';
import { Blank } from '@/components/state/Blank';
import { PagedList } from '@/components/state/PagedList';
import { MeetupRow } from '@/features/meetups/MeetupRow';
import { meetupStrings } from '@/features/meetups/strings';
import { defineStrings, useStrings } from '@/i18n/strings';
import { usePagedApi } from '@/lib/queries';
import { backTo, push } from '@/navigation/navigate';

const strings = defineStrings({
  hosting: ['내가 연 모임', 'Hosting'],
  joined: ['참가한 모임', 'Joined'],
  pending: ['신청 중', 'Pending'],
  hostingEmpty: ['아직 직접 연 모임이 없어요', 'You have not hosted yet'],
  joinedEmpty: ['아직 참가한 모임이 없어요', 'You have not joined a meetup yet'],
  pendingEmpty: ['승인을 기다리는 신청이 없어요', 'No requests are waiting'],
});

export function MyMeetups(): ReactElement {
  const t = useStrings(strings);
  const tMeetup = useStrings(meetupStrings);
  const [chosen, setChosen] = useState<MyMeetupRole>();
  // Most members never host, and start with what they joined.
  const hosting = usePagedApi(meetupRoutes.mine, { query: { role: 'hosting' } });
  const role = chosen ?? (hosting.data?.pages[0]?.items.length === 0 ? 'joined' : 'hosting');
  const meetups = usePagedApi(meetupRoutes.mine, { query: { role } });
  const create = { label: tMeetup('create'), needsServer: true, onPress: () => push('CreateMeetup') };
  const browse = { label: tMeetup('browse'), onPress: () => backTo('Meetups') };
  return (
    <Screen header={<TitleBar title={tMeetup('mine')} />}>
      <Segments values={MY_MEETUP_ROLES} value={role} onChange={setChosen} labelOf={t} />
      <PagedList
        flush
        skeleton="coverRows"
        query={meetups}
        renderItem={(meetup) => <MeetupRow meetup={meetup} />}
        empty={<Blank icon="people-outline" title={t(`${role}Empty`)} action={role === 'hosting' ? create : browse} />}
      />
    </Screen>
  );
}
