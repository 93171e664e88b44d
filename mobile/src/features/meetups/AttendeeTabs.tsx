import { attendanceRoutes } from '@hanin/contract/attendances';
import type { MeetupDetail } from '@hanin/contract/meetups';
import { useState, type ReactElement } from 'react';
import { Segments } from '@/components/Segments';
import { Blank } from '@/components/state/Blank';
import { PagedList } from '@/components/state/PagedList';
import { defineStrings, useStrings } from '@/i18n/strings';
import { usePagedApi } from '@/lib/queries';
import { shareLink } from '@/services/share';
import { AttendeeTile } from './AttendeeTile';
import { linkTo } from './link';

const strings = defineStrings({
  pending: ['신청', 'Requests'],
  approved: ['참가', 'Attending'],
  waitlisted: ['대기', 'Waitlist'],
  declined: ['거절', 'Declined'],
  removed: ['내보냄', 'Removed'],
  pendingEmpty: ['기다리는 신청이 없어요', 'No requests are waiting'],
  approvedEmpty: ['참가자가 없어요', 'No attendees'],
  waitlistedEmpty: ['대기 중인 회원이 없어요', 'No one is in line'],
  declinedEmpty: ['거절한 신청이 없어요', 'No declined requests'],
  removedEmpty: ['내보낸 회원이 없어요', 'No removed members'],
  inviteHint: ['모임 링크를 보내 함께할 사람을 모아 보세요.', 'Send the link to people who might come.'],
  invite: ['모임 링크 공유', 'Share the link'],
});

const ALWAYS = ['pending', 'approved', 'waitlisted'] as const;
const ONCE_USED = ['declined', 'removed'] as const;
type Tab = (typeof ALWAYS | typeof ONCE_USED)[number];

function firstTab({ viewer, attendees, autoAccept }: MeetupDetail): Tab {
  return viewer.pendingCount > 0 || (attendees.length === 0 && !autoAccept) ? 'pending' : 'approved';
}

/** A meetup's members by state, for its host. */
export function AttendeeTabs({ meetup }: { meetup: MeetupDetail }): ReactElement {
  const t = useStrings(strings);
  const [state, setState] = useState(() => firstTab(meetup));
  const attendees = usePagedApi(attendanceRoutes.list, { query: { meetupId: meetup.id, state } });
  // Every answer counts all states. Taking them from one list keeps them on screen while another loads.
  const counts = usePagedApi(attendanceRoutes.list, { query: { meetupId: meetup.id, state: 'pending' } }).data?.pages[0]
    ?.counts;
  const invitation = meetup.state === 'open' && {
    hint: t('inviteHint'),
    action: { label: t('invite'), onPress: () => void shareLink(meetup.title, linkTo(meetup)) },
  };
  return (
    <>
      <Segments
        values={[...ALWAYS, ...ONCE_USED.filter((each) => each === state || counts?.[each])]}
        value={state}
        onChange={setState}
        labelOf={(each) => (counts ? `${t(each)} ${counts[each] ?? 0}` : t(each))}
      />
      <PagedList
        query={attendees}
        renderItem={(attendee) => <AttendeeTile attendee={attendee} meetup={meetup} />}
        empty={<Blank icon="people-outline" title={t(`${state}Empty`)} {...invitation} />}
      />
    </>
  );
}
