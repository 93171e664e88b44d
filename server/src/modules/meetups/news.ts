import type { Localized } from '@hanin/contract/language';

/**
 * The wording of notifications and system lines. None may name the place. `{when}` is a session's start, `{name}` a
 * nickname, and `{words}` what a host wrote to go with it.
 */
export const NEWS = {
  // Joining and leaving
  opened: { ko: '{name} 님이 모임을 열었어요', en: '{name} started the meetup' },
  requested: { ko: '{name} 님이 참가를 신청했어요', en: '{name} asked to join' },
  guestRequested: { ko: '{name} 님이 게스트로 참가를 신청했어요', en: '{name} asked to come as a guest' },
  joined: { ko: '{name} 님이 들어왔어요', en: '{name} joined' },
  guestJoined: { ko: '{name} 님이 게스트로 들어왔어요', en: '{name} joined as a guest' },
  // A removal has the same line, so that the group does not learn who was removed.
  left: { ko: '{name} 님이 나갔어요', en: '{name} left' },
  approved: { ko: '참가가 확정됐어요', en: 'You are in' },
  declined: { ko: '이번 신청은 받아들여지지 않았어요{words}', en: 'Your request was not accepted{words}' },
  removed: { ko: '호스트가 참가를 취소했어요', en: 'The host removed you' },
  closed: {
    ko: '모임이 끝나거나 취소되어 신청이 닫혔어요',
    en: 'Your request closed, as the meetup ended or was cancelled',
  },
  weekFull: {
    ko: '{when} 회차는 자리가 다 차서 참석 명단에 들지 못했어요',
    en: 'The session on {when} is full, so you have no seat that week',
  },
  blockedJoined: {
    ko: '차단한 회원이 이 모임에 들어왔어요. 그 회원에게는 알리지 않았어요',
    en: 'Someone you blocked has joined. They have not been told',
  },
  becomeMember: {
    ko: '와 주셔서 고마워요. 회원으로 계속 함께할까요?',
    en: 'Thank you for coming. Would you like to join as a member?',
  },

  // The waitlist
  seated: { ko: '자리가 나서 참가가 확정됐어요', en: 'A seat opened up and you are in' },
  movedUp: { ko: '자리가 나서 호스트의 승인을 기다려요', en: 'A seat opened up. Your request now waits for the host' },
  requestMovedUp: {
    ko: '대기하던 {name} 님의 차례가 되어 승인을 기다려요',
    en: '{name} moved up from the waitlist and awaits approval',
  },
  backInLine: {
    ko: '자리가 다시 차서 대기 맨 앞으로 돌아갔어요',
    en: 'The seat was taken, so you are back at the head of the line',
  },

  // The schedule
  moved: { ko: '시간이 바뀌었어요: {when}', en: 'The time changed: {when}' },
  relocated: { ko: '장소가 바뀌었어요. 모임 페이지에서 확인해 주세요', en: 'The place changed. See the meetup page' },
  sessionMoved: {
    ko: '{before} 회차의 시간이 바뀌었어요: {when}',
    en: 'The time changed for the session on {before}: {when}',
  },
  sessionRelocated: {
    ko: '{when} 회차의 장소가 바뀌었어요. 모임 페이지에서 확인해 주세요',
    en: 'The place changed for the session on {when}. See the meetup page',
  },
  sessionCancelled: { ko: '{when} 회차가 취소됐어요{words}', en: 'The session on {when} is cancelled{words}' },
  sessionRestored: { ko: '{when} 회차가 다시 열려요', en: 'The session on {when} is on again' },
  cancelled: { ko: '모임이 취소됐어요{words}', en: 'The meetup is cancelled{words}' },
  cancelledUntitled: { ko: '{when} 모임이 취소됐어요', en: 'The meetup on {when} is cancelled' },
  paused: {
    ko: '4주 동안 활동이 없어 모임을 잠시 쉬어요. 운영진이 언제든 다시 시작할 수 있어요',
    en: 'The group is paused after four quiet weeks. Its hosts can resume it at any time',
  },
  takenDown: {
    ko: '운영팀이 {when} 모임을 가렸어요. 돈이나 개인 정보를 보내지 마세요',
    en: 'A moderator has hidden the meetup on {when}. Send no money or personal details',
  },
  resumed: { ko: '모임을 다시 시작해요. 다음 모임: {when}', en: 'The group meets again. Next session: {when}' },
  optIn: {
    ko: '{when} 다음 회차부터는 참석을 눌러야 자리가 잡혀요',
    en: 'After the session on {when}, you have a seat only if you say that you are going',
  },
  optOut: {
    ko: '이제 불참을 누르지 않으면 매주 참석으로 처리돼요',
    en: 'From now on you are going each week unless you say otherwise',
  },

  // Hosts
  madeCohost: { ko: '운영진이 되었어요', en: 'You are now a co-host' },
  noLongerCohost: { ko: '이제 운영진이 아니에요', en: 'You are no longer a co-host' },
  cohostAdded: { ko: '{name} 님이 운영진이 되었어요', en: '{name} is now a co-host' },
  handoverOffered: { ko: '{name} 님이 호스트를 맡아 달라고 해요', en: '{name} asks you to take over as the host' },
  handoverDeclined: { ko: '{name} 님이 호스트를 맡지 않기로 했어요', en: '{name} decided not to take over' },
  handedOver: { ko: '이제 {name} 님이 호스트예요', en: '{name} is now the host' },
  noticePinned: { ko: '새 공지가 올라왔어요', en: 'There is a new notice' },

  // Before a session, and on the day
  reminder: { ko: '{when}에 시작해요', en: 'Starts on {when}' },
  pleaseAnswer: {
    ko: '{when} 모임에 오시나요? 참석 여부를 알려 주세요',
    en: 'Are you coming on {when}? Please answer',
  },
  here: { ko: '{name} 님이 도착했어요', en: '{name} is here' },
  late: { ko: '{name} 님이 조금 늦어요', en: '{name} is running late' },
} satisfies Record<string, Localized>;
