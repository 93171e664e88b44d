import { attendanceRoutes } from '@hanin/contract/attendances';
import { meetupRoutes } from '@hanin/contract/meetups';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { Segments } from '@/components/Segments';
import { EmptyState } from '@/components/state/EmptyState';
import { Loaded } from '@/components/state/Loaded';
import { PagedList } from '@/components/state/PagedList';
import { AttendeeTile } from '@/features/meetups/AttendeeTile';
import { MeetupMenu } from '@/features/meetups/MeetupMenu';
import { meetupStrings } from '@/features/meetups/strings';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useApi, usePagedApi } from '@/lib/queries';

const strings = defineStrings({
  pending: ['신청', 'Requests'],
  approved: ['참가', 'Attending'],
  waitlisted: ['대기', 'Waitlist'],
  declined: ['거절함', 'Declined'],
  removed: ['내보냄', 'Removed'],
  empty: ['여기에는 아무도 없어요', 'No one here'],
  emptyHint: ['새 신청이 오면 이 화면에 바로 나타나요.', 'New requests appear here as they arrive.'],
});

const STATES = ['pending', 'approved', 'waitlisted', 'declined', 'removed'] as const;

export function AttendeeManager(): ReactElement {
  const t = useStrings(strings);
  const { id } = useLocalSearchParams<{ id: string }>();
  const [state, setState] = useState<(typeof STATES)[number]>('pending');
  const attendees = usePagedApi(attendanceRoutes.list, { query: { meetupId: id, state } });
  const counts = useApi(attendanceRoutes.list, { query: { meetupId: id, limit: 1 } }).data?.counts;
  const detail = useApi(meetupRoutes.detail, { params: { id } });
  // The last two matter only once someone is in them.
  const tabs = STATES.filter((each, index) => index < 3 || each === state || counts?.[each]);
  return (
    <Screen
      header={
        <TopBar
          title={useStrings(meetupStrings)('manage')}
          actions={detail.data && <MeetupMenu meetup={detail.data} />}
        />
      }
    >
      <Segments
        values={tabs}
        value={state}
        onChange={setState}
        labelOf={(each) => `${t(each)} ${counts?.[each] ?? 0}`}
      />
      <Loaded query={detail}>
        {(meetup) => (
          <PagedList
            query={attendees}
            renderItem={(attendee) => <AttendeeTile attendee={attendee} meetup={meetup} />}
            empty={<EmptyState icon="people-outline" title={t('empty')} hint={t('emptyHint')} />}
          />
        )}
      </Loaded>
    </Screen>
  );
}
