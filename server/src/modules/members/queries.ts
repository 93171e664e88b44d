import type { Me, Profile } from '@hanin/contract/members';
import { and, eq, ne, sql } from 'drizzle-orm';
import type * as z from 'zod';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { found } from '../../platform/refusal';
import { accountStateAt } from './account-state';
import { trustCard } from './cards';
import { users } from './tables';
import { VIEWER, visibleTo } from './visibility';

const profileColumns = {
  ...trustCard(users.currentRegionId),
  bio: sql<string | null>`case when not ${users.hidden} then ${users.bio} end`,
  homeRegionId: users.homeRegionId,
  currentRegionId: users.currentRegionId,
  status: users.status,
  role: users.role,
  badges: users.badges,
  createdAt: users.createdAt,
};

const profileQuery = prepared((db) =>
  db
    .select(profileColumns)
    .from(users)
    .where(and(eq(users.id, sql.placeholder('id')), ne(users.accountState, 'deleted'), visibleTo(VIEWER))),
);

export async function readProfile(ctx: Context, viewerId: string, id: string): Promise<z.input<typeof Profile>> {
  const [profile] = await profileQuery(ctx).execute({ viewerId, id });
  return found(profile);
}

const meQuery = prepared((db) =>
  db
    .select({
      ...profileColumns,
      photoUrl: users.photoUrl,
      bio: users.bio,
      email: users.email,
      birthDate: sql<string>`${users.birthDate}::text`,
      language: users.language,
      hasPassword: sql<boolean>`${users.passwordHash} is not null`,
      accountState: users.accountState,
      suspendedUntil: users.suspendedUntil,
    })
    .from(users)
    .where(eq(users.id, VIEWER)),
);

export async function readMe(ctx: Context, viewerId: string): Promise<z.input<typeof Me>> {
  const me = found((await meQuery(ctx).execute({ viewerId }))[0]);
  const accountState = accountStateAt(ctx.clock.now(), me);
  return { ...me, accountState, suspendedUntil: accountState === 'suspended' ? me.suspendedUntil : null };
}
