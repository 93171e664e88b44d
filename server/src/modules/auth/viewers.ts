import { eq, sql } from 'drizzle-orm';
import { requireAccess, type MemberAccess, type Viewer } from '../../platform/access';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { holdAccountState } from '../members/account-locks';
import { accountStateAt } from '../members/account-state';
import { users } from '../members/tables';
import { signIns } from './tables';

export type ViewerRow = Viewer & { suspendedUntil: Date | null };

const viewersQuery = prepared((db, isOne: boolean) =>
  db
    .select({
      id: users.id,
      signInId: signIns.id,
      role: users.role,
      accountState: users.accountState,
      suspendedUntil: users.suspendedUntil,
      currentRegionId: users.currentRegionId,
    })
    .from(signIns)
    .innerJoin(users, eq(users.id, signIns.userId))
    .where(isOne ? eq(signIns.id, sql.placeholder('id')) : sql`${signIns.id} = any(${sql.placeholder('ids')}::uuid[])`),
);

export function readViewerRows(ctx: Context, signInIds: readonly string[]): Promise<ViewerRow[]> {
  return viewersQuery(ctx, signInIds.length === 1).execute({ id: signInIds[0], ids: signInIds });
}

export function toViewer(ctx: Context, row: ViewerRow | undefined): Viewer | null {
  return row && row.accountState !== 'deleted' ? { ...row, accountState: accountStateAt(ctx.clock.now(), row) } : null;
}

/**
 * Runs a member's write in a transaction that cannot overlap their deletion or a sanction on them.
 * It refuses if their sign-in or their access has ended since the request began.
 */
export function writeAs<Result>(
  ctx: Context,
  { id, signInId }: Viewer,
  access: MemberAccess,
  work: (viewer: Viewer) => Promise<Result>,
): Promise<Result> {
  return ctx.transaction(async () => {
    // A transaction runs its statements in the order in which they were started, so the read follows the lock.
    const [, [row]] = await Promise.all([holdAccountState(ctx, id), readViewerRows(ctx, [signInId])]);
    return work(requireAccess(access, toViewer(ctx, row)));
  });
}
