import { isInForce } from '@hanin/contract/case-rules';
import type { Localized } from '@hanin/contract/language';
import { CONSULAR_PHONE, SAFETY_LIMITS } from '@hanin/contract/safety';
import { DAY } from '@hanin/contract/time';
import { and, desc, eq, gt, inArray, ne, or, sql } from 'drizzle-orm';
import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { deleteInBatches, forEachBatch, ITEMS_PER_BATCH, repeatInBatches } from '../../platform/database/batches';
import { messagedSince } from '../chat/evidence';
import { roomMembers } from '../chat/tables';
import { organisedBy } from '../meetups/member-data';
import { attendances, meetups } from '../meetups/tables';
import { holdAccountState } from '../members/account-locks';
import { formerNicknamesOf, nicknameOf, reserveNickname } from '../members/nicknames';
import { notify } from '../notifications/notify';
import { notifications } from '../notifications/tables';
import { accountSanctionsOf } from './enforcement';
import { reports, type CaseRow } from './tables';

const ADVICE_PAGE = '/safety?about=scam';
const WHAT_TO_DO: Localized = {
  ko: `돈이나 개인정보를 보내지 마세요. 이미 보냈다면 바로 은행과 경찰에 알리세요. 영사콜센터: ${CONSULAR_PHONE}`,
  en: `Send no money or personal details. If you already have, tell your bank and the police now. Consular call centre: ${CONSULAR_PHONE}`,
};
const WARNINGS = {
  messaged: {
    ko: `최근 대화한 ‘{nickname}’ 님이 사기로 이용 정지됐어요. ${WHAT_TO_DO.ko}`,
    en: `“{nickname}”, who recently messaged you, was banned for a scam. ${WHAT_TO_DO.en}`,
  },
  joined: {
    ko: `내가 신청한 모임을 운영하던 ‘{nickname}’ 님이 사기로 이용 정지됐어요. ${WHAT_TO_DO.ko}`,
    en: `“{nickname}”, whose meetup you joined or asked to join, was banned for a scam. ${WHAT_TO_DO.en}`,
  },
} satisfies Record<string, Localized>;
const CORRECTION: Localized = {
  ko: '바로잡아요. 다시 검토한 결과 ‘{nickname}’ 님에 대한 사기 경고를 취소했어요.',
  en: 'A correction: we looked again, and have withdrawn the scam warning about “{nickname}”.',
};
const UNNAMED: Localized = { ko: '이름을 알 수 없는 회원', en: 'a member whose name is not known' };

export const isScamBan = (item: CaseRow): boolean =>
  isInForce(item) && item.action === 'ban' && item.sanctionReason === 'scam';

/** Both the `once` and the `about` of a warning, so that a member gets one and a correction can find it. */
const warningKey = (userId: string): string => `scam ${userId}`;
const correctionKey = (userId: string): string => `scam corrected ${userId}`;

/** The ban that stands. In a transaction, no decision can change it until the commit. */
async function holdScamBan(ctx: Context, userId: string): Promise<CaseRow | undefined> {
  await holdAccountState(ctx, userId);
  return (await accountSanctionsOf(ctx, userId)).find(isScamBan);
}

/** Gives the nicknames that the banned member had at some moments, followed by their last one. */
async function nicknameHistory(ctx: Context, ban: CaseRow): Promise<(moments: Date[]) => string[]> {
  const former = await formerNicknamesOf(ctx, ban.authorId);
  const reportedName = sql<string | null>`${reports.snapshot} ->> 'nickname'`;
  const [reported] = await ctx.db
    .select({ nickname: reportedName })
    .from(reports)
    .where(and(eq(reports.caseId, ban.id), sql`${reportedName} is not null`))
    .orderBy(desc(reports.createdAt))
    .limit(1);
  const last = (await nicknameOf(ctx, ban.authorId)) ?? former.at(-1)?.nickname ?? reported?.nickname;
  return (moments) => {
    const known = moments.map((at) => former.find(({ usedUntil }) => usedUntil >= at)?.nickname);
    return [...new Set([...known, last].flatMap((nickname) => nickname ?? []))];
  };
}

interface Contact {
  userId: string;
  /** When they dealt with the member, which decides the nicknames that they knew. */
  moments: Date[];
  link: string;
}

async function directContacts(ctx: Context, userId: string, roomIds: string[], since: Date): Promise<Contact[]> {
  const rows = await messagedSince(ctx, userId, roomIds, since);
  return rows.map((row) => ({
    userId: row.userId,
    moments: [row.firstAt, row.lastAt],
    link: `/rooms/${row.roomId}/saved`,
  }));
}

/** Those who asked lately, those who still held a seat at the ban, and the host, if that is someone else. */
async function meetupContacts(ctx: Context, ban: CaseRow, meetupIds: string[], since: Date): Promise<Contact[]> {
  const isAhead = gt(meetups.endAt, ban.decidedAt ?? since);
  const joiners = await ctx.db
    .select({ userId: attendances.userId, at: attendances.joinedAt })
    .from(attendances)
    .innerJoin(meetups, eq(meetups.id, attendances.meetupId))
    .where(
      and(
        inArray(attendances.meetupId, meetupIds),
        ne(attendances.userId, ban.authorId),
        or(gt(attendances.joinedAt, since), and(eq(attendances.state, 'approved'), isAhead)),
      ),
    );
  const heirs = await ctx.db
    .select({ userId: meetups.hostId, at: meetups.createdAt })
    .from(meetups)
    .where(and(inArray(meetups.id, meetupIds), ne(meetups.hostId, ban.authorId), gt(meetups.endAt, since)));
  return [...joiners, ...heirs].map(({ userId, at }) => ({ userId, moments: [at], link: ADVICE_PAGE }));
}

async function warnEveryone(ctx: Context, ban: CaseRow): Promise<void> {
  const { authorId } = ban;
  const since = later(ban.decidedAt ?? ctx.clock.now(), -SAFETY_LIMITS.warningDays * DAY);
  const nicknamesAt = await nicknameHistory(ctx, ban);
  const key = warningKey(authorId);

  async function warn(text: Localized, findContacts: () => Promise<Contact[]>): Promise<void> {
    if (!(await holdScamBan(ctx, authorId))) return;
    const alike = new Map<string, { nicknames: string[]; link: string; to: string[] }>();
    for (const { userId, moments, link } of await findContacts()) {
      const nicknames = nicknamesAt(moments);
      const likeness = JSON.stringify([link, nicknames]);
      const group = alike.get(likeness) ?? { nicknames, link, to: [] };
      group.to.push(userId);
      alike.set(likeness, group);
    }
    const groups = [...alike.values()];
    for (const nickname of new Set(groups.flatMap(({ nicknames }) => nicknames)))
      await reserveNickname(ctx, nickname, { caseId: ban.id, allowedUserId: authorId });
    for (const { nicknames, link, to } of groups)
      await notify(ctx, {
        to,
        kind: 'safety',
        text,
        slots: { nickname: nicknames.join(' → ') || UNNAMED },
        link,
        once: key,
        about: key,
      });
  }

  await deleteInBatches(ctx, notifications, eq(notifications.about, correctionKey(authorId)));
  const size = ITEMS_PER_BATCH;
  await forEachBatch(ctx, { key: roomMembers.roomId, where: eq(roomMembers.peerId, authorId), size }, (roomIds) =>
    warn(WARNINGS.messaged, () => directContacts(ctx, authorId, roomIds, since)),
  );
  // A deletion erases the record of what the member organised, but a meetup that they handed over still names them.
  const hasLeft = (await nicknameOf(ctx, authorId)) === null;
  const where = hasLeft ? or(eq(meetups.hostId, authorId), eq(meetups.writerId, authorId)) : organisedBy(authorId);
  await forEachBatch(ctx, { key: meetups.id, where, size }, (meetupIds) =>
    warn(WARNINGS.joined, () => meetupContacts(ctx, ban, meetupIds, since)),
  );
}

/** Replaces each warning with a correction that gives the same nickname. */
function correctWarnings(ctx: Context, userId: string): Promise<void> {
  const isWarning = eq(notifications.about, warningKey(userId));
  return repeatInBatches(ctx, async () => {
    if (await holdScamBan(ctx, userId)) return false;
    const batch = ctx.db
      .select({ id: notifications.userId })
      .from(notifications)
      .where(isWarning)
      .limit(ITEMS_PER_BATCH);
    const withdrawn = await ctx.db
      .delete(notifications)
      .where(and(isWarning, inArray(notifications.userId, batch)))
      .returning();
    for (const warning of withdrawn)
      await notify(ctx, {
        to: [warning.userId],
        kind: 'safety',
        text: CORRECTION,
        slots: { nickname: warning.wording.slots?.nickname ?? UNNAMED },
        link: '/chats',
        about: correctionKey(userId),
      });
    return withdrawn.length > 0;
  });
}

/** Makes the warnings follow the member's sanctions: sent while a ban for a scam stands, and corrected otherwise. */
export async function settleScamWarnings(ctx: Context, userId: string): Promise<void> {
  const ban = (await accountSanctionsOf(ctx, userId)).find(isScamBan);
  await (ban ? warnEveryone(ctx, ban) : correctWarnings(ctx, userId));
}
