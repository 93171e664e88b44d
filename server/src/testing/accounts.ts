import { accountRoutes } from '@hanin/contract/account';
import { moderationRoutes } from '@hanin/contract/moderation';
import { safetyRoutes } from '@hanin/contract/safety';
import { and, eq } from 'drizzle-orm';
import { cases } from '../modules/moderation/tables';
import { singleRow } from '../platform/database/rows';
import { TEST_PASSWORD, type TestMember, type TestServer } from './test-server';

export function deleteAccount(member: Pick<TestMember, 'call'>, { eraseText = false } = {}): Promise<unknown> {
  return member.call(accountRoutes.close, { body: { password: TEST_PASSWORD, eraseText } });
}

/** Reports the member, and returns the one call by which a moderator then bans them. */
export async function prepareBan(server: TestServer, { id }: Pick<TestMember, 'id'>): Promise<() => Promise<unknown>> {
  const [reporter, moderator] = await Promise.all([server.member(), server.member({ role: 'moderator' })]);
  await reporter.call(safetyRoutes.report, { body: { targetType: 'user', targetId: id, reason: 'spam' } });
  const params = singleRow(
    await server.ctx.db
      .select({ id: cases.id })
      .from(cases)
      .where(and(eq(cases.targetId, id), eq(cases.state, 'open'))),
  );
  return () => moderator.call(moderationRoutes.decide, { params, body: { action: 'ban', reason: 'spam' } });
}

export async function banMember(server: TestServer, member: Pick<TestMember, 'id'>): Promise<void> {
  const ban = await prepareBan(server, member);
  await ban();
}
