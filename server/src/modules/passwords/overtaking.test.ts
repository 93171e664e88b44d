import { accountRoutes } from '@hanin/contract/account';
import { authRoutes } from '@hanin/contract/auth';
import { passwordRoutes } from '@hanin/contract/passwords';
import { verify } from '@node-rs/argon2';
import { expect, test, vi } from 'vitest';
import { printResetLink } from '../../commands/reset-link';
import { serverForFile } from '../../testing/suite';
import { TEST_PASSWORD, type TestMember } from '../../testing/test-server';

// Test files share loaded modules, and a copy that an earlier file loaded would not see the mock.
vi.hoisted(() => vi.resetModules());
vi.mock('@node-rs/argon2', { spy: true });

const server = await serverForFile();
const newPassword = '주인의 새 비밀번호';

const signIn = ({ email }: TestMember, password: string) =>
  server.call(authRoutes.signIn, { body: { email, password } });

async function reset({ email }: TestMember) {
  const token = new URL(await printResetLink(server.ctx, email)).hash.slice(1);
  await server.call(passwordRoutes.reset, { body: { token, newPassword } });
}

/** The next password that is checked is right, and `meanwhile` runs to its end during the check. */
function duringNextCheck(meanwhile: () => Promise<unknown>) {
  vi.mocked(verify).mockImplementationOnce(() => meanwhile().then(() => true));
}

test.each([
  ['a reset', reset],
  ['a deletion', ({ call }: TestMember) => call(accountRoutes.close, { body: { password: TEST_PASSWORD } })],
])('a sign-in with the old password loses to %s that overtakes it', async (_name, overtake) => {
  const member = await server.member();
  duringNextCheck(() => overtake(member));
  await expect(signIn(member, TEST_PASSWORD)).rejects.toMatchObject({ code: 'wrong_credentials' });
});

test('a change from the old password loses to a reset that overtakes it', async () => {
  const member = await server.member();
  duringNextCheck(() => reset(member));
  const body = { password: TEST_PASSWORD, newPassword: '다른 사람의 비밀번호' };
  await expect(member.call(passwordRoutes.change, { body })).rejects.toMatchObject({ status: 401 });
  expect((await signIn(member, newPassword)).user.id).toBe(member.id);
});
