import { randomUUID } from 'node:crypto';
import { notificationRoutes } from '@hanin/contract/notifications';
import { SUPPORT_LIMITS, supportRoutes } from '@hanin/contract/support';
import { expect, test } from 'vitest';
import { serverForFile } from '../../testing/suite';
import { supportRequests } from './tables';

const server = await serverForFile();
const request = { contact: '카카오톡 minji92', account: '민지', message: '비밀번호를 잊었어요' };

test('a request from someone signed out reaches the moderators once, and closing it erases it', async () => {
  const moderator = await server.member({ role: 'moderator' });
  const itemsOf = async (route) => (await moderator.call(route, { query: {} })).items;
  const body = { ...request, id: randomUUID() };
  await Promise.all([server.call(supportRoutes.send, { body }), server.call(supportRoutes.send, { body })]);
  expect(await itemsOf(supportRoutes.list)).toMatchObject([body]);
  expect(await itemsOf(notificationRoutes.list)).toMatchObject([{ link: '/support-requests' }]);

  await moderator.call(supportRoutes.close, { params: { id: body.id } });
  expect([await itemsOf(supportRoutes.list), await itemsOf(notificationRoutes.list)]).toEqual([[], []]);
});

test('a request needs a way to answer it, and one that nobody closes is erased after 90 days', async () => {
  await expect(server.call(supportRoutes.send, { body: { ...request, contact: ' ' } })).rejects.toHaveProperty(
    'fields.contact',
  );
  await server.call(supportRoutes.send, { body: request });
  await server.advance(SUPPORT_LIMITS.keptFor / 2);
  expect(await server.ctx.db.$count(supportRequests)).toBe(1);
  await server.advance(SUPPORT_LIMITS.keptFor / 2);
  expect(await server.ctx.db.$count(supportRequests)).toBe(0);
});

test('the support page leads to the form when the operator has set no contact', async () => {
  expect((await server.http.inject('/policies/support')).body).toContain('<a href="/contact">');
});
