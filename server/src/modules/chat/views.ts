// A message as one member sees it: their own reaction and vote are marked, and those across a block are left out.
import type { Message, Share } from '@hanin/contract/messages';
import { and, eq, not, sql } from 'drizzle-orm';
import type * as z from 'zod';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { singleRow } from '../../platform/database/rows';
import { signPhotoUrl } from '../media/photos';
import { users } from '../members/tables';
import { isGone } from '../members/visibility';
import { blockersOf, hiddenByBlockFrom } from './blocks';
import { cardInRoom, type MessageRow } from './message-rows';
import { billShares, messages, responses, rooms, type StoredPoll } from './tables';

export type MessageView = z.input<typeof Message>;

interface Attached {
  messageId: string;
  hiddenFrom: string[];
}
type Response = Attached & Pick<typeof responses.$inferSelect, 'userId' | 'emoji' | 'choices'>;

/** What members have added to a message. */
interface Additions {
  responses: Response[];
  shares: (Attached & Share)[];
}

const IDS = sql`any(${sql.placeholder('ids')}::uuid[])`;

const responsesQuery = prepared((db) =>
  db
    .select({
      messageId: responses.messageId,
      userId: responses.userId,
      emoji: responses.emoji,
      choices: responses.choices,
      hiddenFrom: sql<
        string[]
      >`${responses.withheldFrom} || ${hiddenByBlockFrom(responses.userId, responses.createdAt)}`,
    })
    .from(responses)
    .innerJoin(messages, eq(messages.id, responses.messageId))
    .where(and(eq(responses.messageId, IDS), not(isGone(responses.userId))))
    .orderBy(responses.createdAt, responses.userId),
);

const sharesQuery = prepared((db) =>
  db
    .select({
      messageId: billShares.messageId,
      userId: billShares.userId,
      member: cardInRoom,
      amount: billShares.amount,
      state: billShares.state,
      hiddenFrom: blockersOf(billShares.userId),
    })
    .from(billShares)
    .innerJoin(users, eq(users.id, billShares.userId))
    .innerJoin(messages, eq(messages.id, billShares.messageId))
    .innerJoin(rooms, eq(rooms.id, messages.roomId))
    .where(eq(billShares.messageId, IDS))
    .orderBy(billShares.position),
);

/** A reaction raises its message's revision, so most pages need no query here. */
export async function readAdditions(ctx: Context, rows: MessageRow[]): Promise<Additions> {
  const changedIds = rows.filter(({ revision, state }) => revision > 0 && state === 'shown').map(({ id }) => id);
  const billIds = rows.filter(({ bill }) => bill).map(({ id }) => id);
  return {
    responses: changedIds.length > 0 ? await responsesQuery(ctx).execute({ ids: changedIds }) : [],
    shares: billIds.length > 0 ? await sharesQuery(ctx).execute({ ids: billIds }) : [],
  };
}

export function isClosed(ctx: Context, { closesAt }: StoredPoll): boolean {
  return closesAt !== null && new Date(closesAt) <= ctx.clock.now();
}

function tallyReactions(visible: Response[], viewerId: string): Message['reactions'] {
  const tally = new Map<string, Message['reactions'][number]>();
  for (const { emoji, userId } of visible) {
    if (!emoji) continue;
    const { count = 0, mine = false } = tally.get(emoji) ?? {};
    tally.set(emoji, { emoji, count: count + 1, mine: mine || userId === viewerId });
  }
  return [...tally.values()];
}

function tallyPoll(ctx: Context, poll: StoredPoll, visible: Response[], viewerId: string): MessageView['poll'] {
  const votes = visible.filter(({ choices }) => choices);
  return {
    choices: poll.choices.map((text, position) => {
      const voters = votes.filter(({ choices }) => choices?.includes(position));
      return { text, count: voters.length, mine: voters.some(({ userId }) => userId === viewerId) };
    }),
    multiple: poll.multiple,
    closesAt: poll.closesAt === null ? null : new Date(poll.closesAt),
    closed: isClosed(ctx, poll),
    voterCount: votes.length,
  };
}

const NO_ADDITIONS: Additions = { responses: [], shares: [] };

/** Without the last two arguments, it gives a message to which nothing has been added, which all members see alike. */
export function toView(ctx: Context, row: MessageRow, additions = NO_ADDITIONS, viewerId = ''): MessageView {
  const isShown = row.state === 'shown';
  const photoUrls = row.photoUrls?.map((url) => signPhotoUrl(ctx, url)) ?? [];
  const visible = additions.responses.filter(
    (each) => each.messageId === row.id && !each.hiddenFrom.includes(viewerId),
  );
  const shares = additions.shares
    .filter(({ messageId }) => messageId === row.id)
    .map(({ userId, member, amount, state, hiddenFrom }) => ({
      userId,
      member: member?.nickname && !hiddenFrom.includes(viewerId) ? member : null,
      amount,
      state,
    }));
  return {
    photoUrl: photoUrls[0] ?? null,
    reactions: tallyReactions(visible, viewerId),
    ...row,
    kind: row.kind ?? undefined,
    takenDown: row.takenDown || undefined,
    photoUrls,
    mentions: (isShown && row.mentions) || [],
    mentionsEveryone: (isShown && row.mentionsEveryone) || undefined,
    poll: row.poll ? tallyPoll(ctx, row.poll, visible, viewerId) : undefined,
    bill: row.bill ? { ...row.bill, shares } : undefined,
  };
}

export async function viewsFor(ctx: Context, viewerId: string, rows: MessageRow[]): Promise<MessageView[]> {
  const additions = await readAdditions(ctx, rows);
  return rows.map((row) => toView(ctx, row, additions, viewerId));
}

export async function viewFor(ctx: Context, viewerId: string, row: MessageRow): Promise<MessageView> {
  return singleRow(await viewsFor(ctx, viewerId, [row]));
}

/** Sorts members into groups that see a message alike, so that an event is made once for each group. */
export function viewsByGroup(
  ctx: Context,
  row: MessageRow,
  additions: Additions,
  userIds: string[],
): { userIds: string[]; view: MessageView }[] {
  // A member's view depends only on what they added themselves and on what is hidden from them.
  const differences = new Map<string, string>();
  const note = (userId: string, what: string): unknown => differences.set(userId, `${differences.get(userId)} ${what}`);
  for (const { userId, emoji, choices } of additions.responses) note(userId, `gave ${emoji ?? choices}`);
  for (const [index, { hiddenFrom }] of [...additions.responses, ...additions.shares].entries())
    for (const userId of hiddenFrom) note(userId, `lacks ${index}`);

  const groups = new Map<string | undefined, { userIds: string[]; view: MessageView }>();
  for (const userId of userIds) {
    const key = differences.get(userId);
    const group = groups.get(key) ?? { userIds: [], view: toView(ctx, row, additions, userId) };
    group.userIds.push(userId);
    groups.set(key, group);
  }
  return [...groups.values()];
}
