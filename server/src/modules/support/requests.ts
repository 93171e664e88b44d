import { commonErrors } from '@hanin/contract/errors';
import type { Localized } from '@hanin/contract/language';
import type { Page } from '@hanin/contract/route';
import {
  SUPPORT_LIMITS,
  SUPPORT_INBOX_PATH,
  type NewSupportRequest,
  type SupportRequest,
} from '@hanin/contract/support';
import { eq, lte } from 'drizzle-orm';
import type * as z from 'zod';
import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { deleteInBatches } from '../../platform/database/batches';
import { pagedList } from '../../platform/lists';
import { ascending, type Paging } from '../../platform/paging';
import { Refusal } from '../../platform/refusal';
import { users } from '../members/tables';
import { notify, retractNotifications } from '../notifications/notify';
import { supportRequests } from './tables';

const ARRIVED: Localized = { ko: '운영팀에 새 문의가 왔어요.', en: 'There is a new support request.' };

const notificationKey = (id: string): string => `support-request ${id}`;

async function moderatorIds(ctx: Context): Promise<string[]> {
  return (await ctx.db.select({ id: users.id }).from(users).where(eq(users.role, 'moderator'))).map(({ id }) => id);
}

export function storeRequest(ctx: Context, request: z.output<typeof NewSupportRequest>): Promise<void> {
  return ctx.transaction(async () => {
    const [stored] = await ctx.db
      .insert(supportRequests)
      .values({ ...request, createdAt: ctx.clock.now() })
      .onConflictDoNothing()
      .returning({ id: supportRequests.id });
    if (!stored) return;
    const to = await moderatorIds(ctx);
    if (to.length === 0) return ctx.log.warn('A support request is waiting. Use `admin grant` to name a moderator.');
    await notify(ctx, {
      to,
      kind: 'safety',
      text: ARRIVED,
      link: SUPPORT_INBOX_PATH,
      about: notificationKey(stored.id),
    });
    ctx.live.refresh(to, ['support-requests']);
  });
}

const openRequests = pagedList((db) => ({
  select: db.select().from(supportRequests),
  scope: [],
  order: ascending(supportRequests, 'createdAt'),
}));

export async function listRequests(ctx: Context, paging: Paging): Promise<Page<z.input<typeof SupportRequest>>> {
  return openRequests(ctx, paging, {});
}

export async function closeRequest(ctx: Context, id: string): Promise<void> {
  const closed = await ctx.db
    .delete(supportRequests)
    .where(eq(supportRequests.id, id))
    .returning({ id: supportRequests.id });
  if (closed.length === 0) throw new Refusal(commonErrors.not_found);
  await retractNotifications(ctx, notificationKey(id));
  ctx.live.refresh(await moderatorIds(ctx), ['support-requests']);
}

export async function dropOldRequests(ctx: Context): Promise<void> {
  await deleteInBatches(
    ctx,
    supportRequests,
    lte(supportRequests.createdAt, later(ctx.clock.now(), -SUPPORT_LIMITS.keptFor)),
  );
}
