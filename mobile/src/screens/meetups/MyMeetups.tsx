import { meetupRoutes, MY_MEETUP_ROLES, type MyMeetupRole } from '@hanin/contract/meetups';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { Segments } from '@/components/Segments';
import { EmptyState } from '@/components/state/EmptyState';
import { PagedList } from '@/components/state/PagedList';
import { MeetupTile } from '@/features/meetups/MeetupTile';
import { meetupStrings } from '@/features/meetups/strings';
import { defineStrings, useStrings } from '@/i18n/strings';
import { usePagedApi } from '@/lib/queries';

const strings = defineStrings({
  hosting: ['내가 연 모임', 'Hosting'],
  joined: ['참가한 모임', 'Joined'],
  pending: ['신청 중', 'Pending'],
  empty: ['여기에는 아직 모임이 없어요', 'Nothing here yet'],
  emptyHint: [
    '모임 탭에서 마음에 드는 모임을 찾거나 직접 열어 보세요.',
    'Find a meetup in the Meetups tab, or start your own.',
  ],
});

export function MyMeetups(): ReactElement {
  const t = useStrings(strings);
  const [role, setRole] = useState<MyMeetupRole>('hosting');
  const meetups = usePagedApi(meetupRoutes.mine, { query: { role } });
  return (
    <Screen header={<TopBar title={useStrings(meetupStrings)('mine')} />}>
      <Segments values={MY_MEETUP_ROLES} value={role} onChange={setRole} labelOf={t} />
      <PagedList
        query={meetups}
        renderItem={(meetup) => <MeetupTile meetup={meetup} />}
        empty={<EmptyState icon="people-outline" title={t('empty')} hint={t('emptyHint')} />}
      />
    </Screen>
  );
}
