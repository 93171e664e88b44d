import type { AttendanceState } from '@hanin/contract/attendances';
import { fill, type Localized } from '@hanin/contract/language';
import { wallClock } from '@hanin/contract/time';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { postSystemLine } from '../chat/posting';
import { notify } from '../notifications/notify';
import { regionOf } from '../regions/catalogue';
import { attendances, OPEN_STATES, type Meetup } from './tables';

/** `{when}` is the coming session's start. None of these may name the place. */
export const NEWS = {
  requested: { ko: '{name} 님이 참가를 신청했어요', en: '{name} asked to join' },
  joined: { ko: '{name} 님이 들어왔어요', en: '{name} joined' },
  // The same line for a removal, so that the group does not learn who was removed.
  left: { ko: '{name} 님이 나갔어요', en: '{name} left' },
  opened: { ko: '{name} 님이 모임을 열었어요', en: '{name} started the meetup' },
  approved: { ko: '참가가 확정됐어요', en: 'You are in' },
  declined: { ko: '이번 신청은 받아들여지지 않았어요', en: 'Your request was not accepted' },
  removed: { ko: '호스트가 참가를 취소했어요', en: 'The host removed you' },
  closed: {
    ko: '모임이 끝나거나 취소되어 신청이 닫혔어요',
    en: 'Your request closed, as the meetup ended or was cancelled',
  },
  seated: { ko: '자리가 나서 참가가 확정됐어요', en: 'A seat opened up and you are in' },
  movedUp: { ko: '자리가 나서 호스트의 승인을 기다려요', en: 'A seat opened up. Your request now waits for the host' },
  moved: { ko: '시간이 바뀌었어요: {when}', en: 'The time changed: {when}' },
  relocated: { ko: '장소가 바뀌었어요. 모임 페이지에서 확인해 주세요', en: 'The place changed. See the meetup page' },
  sessionCancelled: { ko: '{when} 회차가 취소됐어요', en: 'The session on {when} is cancelled' },
  cancelled: { ko: '모임이 취소됐어요', en: 'The meetup is cancelled' },
  handedOver: { ko: '이제 {name} 님이 호스트예요', en: '{name} is now the host' },
  madeHost: { ko: '호스트를 넘겨받았어요', en: 'You are now the host' },
  noticePinned: { ko: '새 공지가 올라왔어요', en: 'There is a new notice' },
  reminder: { ko: '{when}에 시작해요', en: 'Starts on {when}' },
} satisfies Record<string, Localized>;

function dated(news: Localized, meetup: Meetup): Localized {
  if (!news.en.includes('{when}')) return news;
  const local = wallClock(meetup.startAt, regionOf(meetup.regionId).timeZone);
  const [month, day, time] = [Number(local.slice(5, 7)), Number(local.slice(8, 10)), local.slice(11)];
  return fill(news, { when: { ko: `${month}월 ${day}일 ${time}`, en: `${local.slice(0, 10)} at ${time}` } });
}

interface Telling {
  actorId?: string;
  kind?: 'meetup' | 'reminder';
  /** Below the meetup's page. */
  path?: string;
}

export function tell(
  ctx: Context,
  meetup: Meetup,
  to: string[],
  news: Localized,
  { actorId, kind = 'meetup', path = '' }: Telling = {},
): Promise<void> {
  const { ko, en } = dated(news, meetup);
  return notify(ctx, {
    to,
    kind,
    actorId,
    link: `/meetups/${meetup.id}${path}`,
    text: { ko: `‘{title}’ ${ko}`, en: `“{title}”: ${en}` },
    slots: { title: meetup.title },
  });
}

const inStatesQuery = prepared((db, states: AttendanceState[]) =>
  db
    .select({ userId: attendances.userId, skipping: attendances.skipping })
    .from(attendances)
    .where(and(eq(attendances.meetupId, sql.placeholder('id')), inArray(attendances.state, states))),
);

export async function attendeesOf(ctx: Context, meetup: Meetup, { goingOnly = false } = {}): Promise<string[]> {
  const rows = await inStatesQuery(ctx, ['approved']).execute({ id: meetup.id });
  return rows.filter(({ skipping }) => !(goingOnly && skipping)).map(({ userId }) => userId);
}

/** A system line in the chat, and a notification to each attendee. */
export async function tellGroup(ctx: Context, meetup: Meetup, news: Localized): Promise<void> {
  await postSystemLine(ctx, meetup.chatId, dated(news, meetup));
  await tell(ctx, meetup, await attendeesOf(ctx, meetup), news);
}

export function refreshScreens(ctx: Context, userIds: string[]): void {
  ctx.live.refresh(userIds, ['meetups', 'attendances', 'rooms', 'home']);
}

/** Refreshes the screens of everyone who has a stake in the meetup. */
export async function announceMeetupChange(ctx: Context, meetup: Meetup, alsoTo: string[] = []): Promise<void> {
  const involved = await inStatesQuery(ctx, [...OPEN_STATES]).execute({ id: meetup.id });
  refreshScreens(ctx, [meetup.hostId, ...alsoTo, ...involved.map(({ userId }) => userId)]);
}
