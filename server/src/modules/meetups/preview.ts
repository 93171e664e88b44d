import type { MeetupPreview } from '@hanin/contract/invites';
import { and, eq, sql } from 'drizzle-orm';
import type * as z from 'zod';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { users } from '../members/tables';
import { VIEWER, visibleTo } from '../members/visibility';
import { regionOf } from '../regions/catalogue';
import { isActive } from './audience';
import { isComingSession, meetupColumns, sessionColumns, toCard } from './cards';
import { findInvite } from './invites';
import { meetups, sessions } from './tables';
import { hasComingSession } from './upcoming';

const previewQuery = prepared((db) =>
  db
    .select({
      ...meetupColumns,
      session: sessionColumns,
      description: meetups.description,
      hasPublicPage: meetups.hasPublicPage,
    })
    .from(meetups)
    .innerJoin(users, eq(users.id, meetups.hostId))
    .leftJoin(sessions, isComingSession())
    .where(
      and(
        eq(meetups.id, sql.placeholder('id')),
        isActive,
        hasComingSession,
        visibleTo(VIEWER, meetups.hostId, { hidden: meetups.hidden }),
      ),
    ),
);

/** What a meetup's link shows to someone who is not signed in. The contract drops every field that it does not name. */
export async function readPreview(
  ctx: Context,
  id: string,
  token: string | undefined,
): Promise<z.input<typeof MeetupPreview>> {
  const now = ctx.clock.now();
  const [row] = await previewQuery(ctx).execute({ id, now, viewerId: null });
  if (!row || row.womenOnly) return { status: row ? 'womenOnly' : 'unavailable', meetup: null, invite: null };
  const { city, cityKo } = regionOf(row.regionId);
  return {
    status: 'shown',
    meetup: {
      ...toCard(now, row, row.session),
      city: { ko: cityKo, en: city },
      ...(!row.hasPublicPage && { description: '', photoUrls: [] }),
    },
    invite: (token && (await findInvite(ctx, id, token, null))) || null,
  };
}
