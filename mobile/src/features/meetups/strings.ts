import { defineStrings } from '@/i18n/strings';

export const meetupStrings = defineStrings({
  oneOff: ['번개', 'One-off'],
  recurring: ['정기 모임', 'Weekly'],
  culture: ['문화', 'Culture'],
  sports: ['운동', 'Sports'],
  food: ['맛집', 'Food'],
  selfDev: ['자기계발', 'Self-development'],
  social: ['친목', 'Social'],
  study: ['스터디', 'Study'],
  travel: ['여행', 'Travel'],
  spotsLeft: ['{count}자리 남음', '{count} spots left', '1 spot left'],
  full: ['마감', 'Full'],
  cancelled: ['취소됨', 'Cancelled'],
  ended: ['종료', 'Ended'],
  needsApproval: ['승인 필요', 'Approval needed'],
  create: ['모임 만들기', 'Create a meetup'],
  mine: ['내 모임', 'My meetups'],
  manage: ['참가자 관리', 'Manage attendees'],
  every: ['매주 {weekday}', 'Every {weekday}'],
  skipping: ['이번 주 쉬어요', 'Skipping this week'],
  zone: ['{city} 시간', '{city} time'],
});
