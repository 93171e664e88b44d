import { CATEGORIES, CATEGORY_NAMES, type Category } from '@hanin/contract/meetups';
import { defineStrings } from '@/i18n/strings';

const categories = Object.fromEntries(
  CATEGORIES.map((category) => [category, [CATEGORY_NAMES[category].ko, CATEGORY_NAMES[category].en]]),
) as Record<Category, [string, string]>;

export const meetupStrings = defineStrings({
  ...categories,
  oneOff: ['번개', 'One-off'],
  recurring: ['정기 모임', 'Weekly'],
  every: ['매주 {weekday}', 'Every {weekday}'],
  womenOnly: ['여성만', 'Women only'],
  unlisted: ['링크로만', 'By link only'],
  spotsLeft: ['{count}자리 남음', '{count} spots left', '1 spot left'],
  goingCount: ['{count}명 참석', '{count} going'],
  full: ['마감', 'Full'],
  cancelled: ['취소됨', 'Cancelled'],
  ended: ['종료', 'Ended'],
  paused: ['쉬는 중', 'Paused'],
  underWay: ['진행 중', 'Under way'],
  going: ['참석', 'Going'],
  notGoing: ['불참', 'Not going'],
  here: ['도착했어요', 'Here'],
  late: ['늦어요', 'Running late'],
  host: ['호스트', 'Host'],
  cohost: ['운영진', 'Co-host'],
  guest: ['게스트', 'Guest'],
  meantFor: ['{audiences} 대상', 'For: {audiences}'],
  create: ['모임 만들기', 'Create a meetup'],
  hostAgain: ['다시 열기', 'Host again'],
  browse: ['모임 둘러보기', 'Browse meetups'],
  details: ['모임 정보', 'Meetup details'],
  mine: ['내 모임', 'My meetups'],
  manage: ['참가자 관리', 'Manage attendees'],
  invite: ['친구 초대', 'Invite'],
  allSessions: ['전체 일정', 'All sessions'],
  editSession: ['회차 수정', 'Edit this session'],
  leave: ['나가기', 'Leave'],
  keep: ['그대로 두기', 'Keep it'],
  share: ['공유', 'Share'],
  notice: ['채팅방 공지', 'Chat notice'],
  zone: ['{city} 시간', '{city} time'],
});

/** Joins the facts that are present into one line. */
export function dotted(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}
