import { profileRoutes, type ActivityKind } from '@hanin/contract/profiles';
import { trustRoutes } from '@hanin/contract/trust';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { hostMeetup, joinMeetup } from '../../testing/meetups';
import { serverForFile } from '../../testing/suite';
import type { TestMember } from '../../testing/test-server';
import { endSession } from '../../testing/trust';
import { meetups } from '../meetups/tables';
import { blocks } from '../members/tables';

const server = await serverForFile();
const { ctx } = server;

const activity = async (viewer: TestMember, { id }: TestMember, kind: ActivityKind) =>
  (await viewer.call(profileRoutes.activity, { params: { id }, query: { kind } })).items;

async function scene() {
  const [host, guest, viewer] = [await server.member(), await server.member(), await server.member()];
  const meetup = await hostMeetup(host);
  await joinMeetup(guest, meetup);
  return { host, guest, viewer, meetup, end: () => endSession(server, host, [guest], { meetupId: meetup.id }) };
}

test('a profile lists past sessions only, and does not lead to a group that the member still attends', async () => {
  const { host, guest, viewer, meetup, end } = await scene();
  expect([await activity(viewer, host, 'hosted'), await activity(viewer, guest, 'joined')]).toEqual([[], []]);
  const id = await end();
  const link = `/meetups/${meetup.id}`;
  expect(await activity(viewer, host, 'hosted')).toMatchObject([{ id, type: 'meetup', link }]);
  expect(await activity(viewer, guest, 'joined')).toMatchObject([{ id, link: null }]);
  expect(await activity(guest, guest, 'joined')).toMatchObject([{ id, link }]);
});

test('missed sessions, hidden meetups and blocked members leave the history', async () => {
  const { host, guest, viewer, meetup, end } = await scene();
  const [missed, attended] = [await end(), await end()];
  await host.call(trustRoutes.markNoShow, { params: { id: missed, userId: guest.id }, body: { noShow: true } });
  expect(await activity(viewer, guest, 'joined')).toMatchObject([{ id: attended }]);

  await ctx.db.insert(blocks).values({ blockerId: viewer.id, blockedId: host.id, createdAt: ctx.clock.now() });
  expect(await activity(viewer, guest, 'joined')).toEqual([]);
  await expect(activity(host, viewer, 'joined')).rejects.toMatchObject({ status: 404 });

  await ctx.db.update(meetups).set({ hidden: true }).where(eq(meetups.id, meetup.id));
  expect(await activity(guest, host, 'hosted')).toEqual([]);
});
