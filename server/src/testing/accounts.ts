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

/** Returns the id of the member's open case. */
export async function reportMember(server: TestServer, { id }: Pick<TestMember, 'id'>): Promise<string> {
  const reporter = await server.member();
  await reporter.call(safetyRoutes.report, { body: { targetType: 'user', targetId: id, reason: 'spam' } });
  const isTheirs = and(eq(cases.targetId, id), eq(cases.state, 'open'));
  return singleRow(await server.ctx.db.select({ id: cases.id }).from(cases).where(isTheirs)).id;
}

export function banByCase(moderator: Pick<TestMember, 'call'>, id: string): Promise<unknown> {
  return moderator.call(moderationRoutes.decide, { params: { id }, body: { action: 'ban', reason: 'spam' } });
}

export async function banMember(server: TestServer, member: Pick<TestMember, 'id'>): Promise<void> {
  await banByCase(await server.member({ role: 'moderator' }), await reportMember(server, member));
}
