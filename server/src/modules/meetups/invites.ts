import { randomBytes, randomUUID } from 'node:crypto';
import { linkTo } from '@hanin/contract/content';
import { commonErrors } from '@hanin/contract/errors';
import { inviteErrors, INVITES_PER_MEMBER } from '@hanin/contract/invites';
import { and, desc, eq, isNotNull, not, or, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { insertOnce } from '../../platform/database/insert-once';
import { prepared } from '../../platform/database/prepared';
import { orRefuse, Refusal } from '../../platform/refusal';
import { memberCard } from '../members/cards';
import { users } from '../members/tables';
import { isGone, notBlocked, VIEWER } from '../members/visibility';
import { roleIn } from '../trust/organisers';
import { isInGoodStanding } from './audience';
import { withMeetupLock } from './lock';
import { attendancesOf } from './seats';
import { isOrganiser, requireOrganiser, requireRunning } from './state';
import { attendances, invites, isMembership, meetups } from './tables';

const { placeholder } = sql;

type Invite = typeof invites.$inferSelect;
type LinkedInvite = Invite & { url: string };

function withUrl(ctx: Context, invite: Invite): LinkedInvite {
  return { ...invite, url: `${ctx.publicUrl}${linkTo('meetup', invite.meetupId)}?invite=${invite.token}` };
}

/** A member's invitation, and any to a women-only meetup, leads to the usual request whatever was asked for. */
export function createInvite(
  ctx: Context,
  authorId: string,
  meetupId: string,
  { id = randomUUID(), approves }: { id?: string; approves: boolean },
): Promise<LinkedInvite> {
  return withMeetupLock(ctx, meetupId, async (meetup) => {
    const canApprove = await isOrganiser(ctx, authorId, meetup);
    if (!canApprove && !(await ctx.db.$count(attendances, and(attendancesOf(meetupId, authorId), isMembership))))
      throw new Refusal(commonErrors.forbidden);
    requireRunning(meetup);
    await insertOnce(ctx, invites, {
      ...{ id, meetupId, authorId },
      // Hexadecimal, because messengers cut a link that ends in a dash or an underscore.
      token: randomBytes(16).toString('hex'),
      approves: approves && canApprove && !meetup.womenOnly,
      createdAt: ctx.clock.now(),
    });
    const own = await ctx.db
      .select()
      .from(invites)
      .where(and(eq(invites.meetupId, meetupId), eq(invites.authorId, authorId)));
    if (own.length > INVITES_PER_MEMBER) throw new Refusal(inviteErrors.too_many_invites);
    return withUrl(
      ctx,
      orRefuse(
        own.find((invite) => invite.id === id),
        commonErrors.id_taken,
      ),
    );
  });
}

export async function listInvites(ctx: Context, viewerId: string, meetupId: string): Promise<LinkedInvite[]> {
  const rows = await ctx.db
    .select()
    .from(invites)
    .where(
      and(eq(invites.meetupId, meetupId), or(eq(invites.authorId, viewerId), isNotNull(roleIn(meetupId, viewerId)))),
    )
    .orderBy(desc(invites.createdAt));
  return rows.map((invite) => withUrl(ctx, invite));
}

export async function revokeInvite(ctx: Context, viewerId: string, id: string): Promise<void> {
  const { meetupId, authorId } = orRefuse((await ctx.db.select().from(invites).where(eq(invites.id, id)))[0]);
  await withMeetupLock(ctx, meetupId, async (meetup) => {
    if (authorId !== viewerId) await requireOrganiser(ctx, viewerId, meetup);
    await ctx.db.delete(invites).where(eq(invites.id, id));
    ctx.live.refresh([authorId], ['meetups']);
  });
}

const inviteQuery = prepared((db) =>
  db
    .select({
      from: memberCard(meetups.regionId).nickname,
      // It approves only for as long as its author could approve this member by hand.
      approves: sql<boolean>`${invites.approves} and not ${meetups.womenOnly} and ${roleIn(meetups.id, invites.authorId)} is not null
        and ${isInGoodStanding(invites.authorId)} and ${notBlocked(VIEWER, invites.authorId)}`,
    })
    .from(invites)
    .innerJoin(meetups, eq(meetups.id, invites.meetupId))
    .innerJoin(users, eq(users.id, invites.authorId))
    .where(
      and(
        eq(invites.meetupId, placeholder('meetupId')),
        eq(invites.token, placeholder('token')),
        not(isGone(invites.authorId)),
      ),
    ),
);

/** The invitation behind a token, if it still works. `viewerId` is null for someone who is signed out. */
export async function findInvite(
  ctx: Context,
  meetupId: string,
  token: string,
  viewerId: string | null,
): Promise<{ from: string | null; approves: boolean } | undefined> {
  if (!/^\w+$/.test(token)) return undefined;
  return (await inviteQuery(ctx).execute({ meetupId, token, viewerId, now: ctx.clock.now() }))[0];
}
