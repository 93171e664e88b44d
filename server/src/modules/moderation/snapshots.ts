import type { Snapshot, SnapshotLine } from '@hanin/contract/content';
import { safetyErrors, type TargetInRoom } from '@hanin/contract/safety';
import { HOUR } from '@hanin/contract/time';
import { and, desc, eq, gt, inArray, lte, type SQL } from 'drizzle-orm';
import { later } from '../../platform/clock';
import { kindOf } from '../../platform/content';
import type { Context } from '../../platform/context';
import { forEachBatch, ITEMS_PER_BATCH } from '../../platform/database/batches';
import { singleRow } from '../../platform/database/rows';
import { Refusal } from '../../platform/refusal';
import { recentConversation, recentGroupChat } from '../chat/evidence';
import { holdPhotos, releasePhotos } from '../media/photos';
import { sessionTexts, sessionTextsOfRoom } from '../meetups/session-evidence';
import { nicknameOf } from '../members/nicknames';
import type { Target } from './cases';
import { reportHolds, reports, type CaseRow, type Evidence } from './tables';

/** Long enough to find screenshots and write what happened. */
const HELD_FOR = HOUR;

export const photosIn = ({ photoUrls, conversation = [] }: Snapshot): string[] => [
  ...photoUrls,
  ...conversation.flatMap((line) => line.photoUrl ?? []),
];

/**
 * Several members can write a meetup's session notes. A report of the meetup shows the others' under their own names,
 * and a report of one of them from the meetup's chat holds theirs.
 */
async function sessionLines(
  ctx: Context,
  reporterId: string,
  { targetType, targetId, roomId }: TargetInRoom,
  authorId: string,
): Promise<SnapshotLine[]> {
  if (targetType === 'meetup')
    return (await sessionTexts(ctx, reporterId, targetId)).filter(({ senderId }) => senderId !== authorId);
  if (targetType !== 'user' || !roomId) return [];
  return (await sessionTextsOfRoom(ctx, reporterId, roomId)).filter(({ senderId }) => senderId === authorId);
}

async function takeSnapshot(ctx: Context, reporterId: string, target: TargetInRoom): Promise<Evidence | null> {
  const { targetType, targetId, roomId } = target;
  const snapshot = await kindOf(ctx, targetType).moderation.snapshot(ctx, { id: reporterId }, targetId);
  if (!snapshot) return null;
  if (snapshot.authorId === reporterId) throw new Refusal(safetyErrors.own_content);
  if (roomId && targetType === 'user')
    snapshot.conversation = await recentConversation(ctx, reporterId, targetId, roomId);
  if (roomId && targetType === 'meetup')
    snapshot.conversation = await recentGroupChat(ctx, reporterId, targetId, roomId);
  const notes = await sessionLines(ctx, reporterId, target, snapshot.authorId);
  if (notes.length > 0) snapshot.conversation = [...(snapshot.conversation ?? []), ...notes];
  return { ...snapshot, nickname: await nicknameOf(ctx, snapshot.authorId) };
}

const holdOf = (reporterId: string, { targetType, targetId }: Target): SQL | undefined =>
  and(
    eq(reportHolds.reporterId, reporterId),
    eq(reportHolds.targetType, targetType),
    eq(reportHolds.targetId, targetId),
  );

/** The lines of `lines` that `known` lacks. */
export function linesNotIn(known: SnapshotLine[] = [], lines: SnapshotLine[] = []): SnapshotLine[] {
  return lines.filter(
    ({ sentAt, senderId, text }) =>
      !known.some((line) => line.sentAt === sentAt && line.senderId === senderId && line.text === text),
  );
}

/** The item as the reporter had it when they opened the form, with the messages that have come since. */
export async function gatherEvidence(ctx: Context, reporterId: string, target: TargetInRoom): Promise<Evidence | null> {
  const fresh = await takeSnapshot(ctx, reporterId, target);
  const [hold] = await ctx.db
    .select()
    .from(reportHolds)
    .where(and(holdOf(reporterId, target), gt(reportHolds.expiresAt, ctx.clock.now())));
  if (!hold) return fresh;
  // A form that was opened from a chat and then abandoned must not send that chat along with a later report.
  const heldLines = target.targetType === 'message' || hold.roomId === target.roomId ? hold.evidence.conversation : [];
  const lines = [...(heldLines ?? []), ...linesNotIn(heldLines, fresh?.conversation)];
  return { ...hold.evidence, conversation: lines.sort((a, b) => a.sentAt.localeCompare(b.sentAt)) };
}

async function dropHolds(ctx: Context, which: SQL | undefined): Promise<void> {
  const ids = (await ctx.db.delete(reportHolds).where(which).returning({ id: reportHolds.id })).map(({ id }) => id);
  if (ids.length > 0) await releasePhotos(ctx, 'evidence', ids);
}

export function dropHold(ctx: Context, reporterId: string, target: Target): Promise<void> {
  return dropHolds(ctx, holdOf(reporterId, target));
}

/** Holds the item as it is now. If it is gone, an earlier hold that has not expired stands in for it. */
export async function holdEvidence(ctx: Context, reporterId: string, target: TargetInRoom): Promise<Evidence | null> {
  const evidence = await takeSnapshot(ctx, reporterId, target);
  if (!evidence) return gatherEvidence(ctx, reporterId, target);
  const held = { evidence, roomId: target.roomId ?? null, expiresAt: later(ctx.clock.now(), HELD_FOR) };
  const { id } = singleRow(
    await ctx.db
      .insert(reportHolds)
      .values({ reporterId, targetType: target.targetType, targetId: target.targetId, ...held })
      .onConflictDoUpdate({ target: [reportHolds.reporterId, reportHolds.targetType, reportHolds.targetId], set: held })
      .returning({ id: reportHolds.id }),
  );
  await holdPhotos(ctx, { kind: 'evidence', id }, photosIn(evidence));
  return evidence;
}

export function dropExpiredHolds(ctx: Context): Promise<void> {
  const isExpired = lte(reportHolds.expiresAt, ctx.clock.now());
  return forEachBatch(ctx, { key: reportHolds.id, where: isExpired, size: ITEMS_PER_BATCH }, (ids) =>
    dropHolds(ctx, and(inArray(reportHolds.id, ids), isExpired)),
  );
}

/** A case's item as it is now, read with the rights of its latest reporter. Null if it is gone. */
export async function currentItem(ctx: Context, { id, targetType, targetId }: CaseRow): Promise<Snapshot | null> {
  const [latest] = await ctx.db
    .select()
    .from(reports)
    .where(eq(reports.caseId, id))
    .orderBy(desc(reports.createdAt))
    .limit(1);
  // Moderators read no chat beyond snapshots, so a message is closed to them once its snapshot is purged.
  if (!latest || (targetType === 'message' && !latest.snapshot)) return null;
  return kindOf(ctx, targetType).moderation.snapshot(ctx, { id: latest.reporterId }, targetId);
}
