import { accountRoutes } from '@hanin/contract/account';
import { attendanceRoutes } from '@hanin/contract/attendances';
import { audienceRoutes } from '@hanin/contract/audiences';
import { blockRoutes } from '@hanin/contract/blocks';
import { listingRoutes } from '@hanin/contract/listings';
import { articleRoutes } from '@hanin/contract/magazine';
import { PHOTO_PATH } from '@hanin/contract/media';
import { meetupRoutes } from '@hanin/contract/meetups';
import { memberRoutes } from '@hanin/contract/members';
import { moderationRoutes } from '@hanin/contract/moderation';
import { postRoutes } from '@hanin/contract/posts';
import { answerRoutes, guideRoutes, questionRoutes } from '@hanin/contract/questions';
import { SAFETY_LIMITS, safetyRoutes } from '@hanin/contract/safety';
import { DAY, HOUR } from '@hanin/contract/time';
import { trustRoutes } from '@hanin/contract/trust';
import { expect, onTestFinished, test } from 'vitest';
import { printResetLink } from '../../commands/reset-link';
import { filesOf } from '../../platform/files/store';
import { chatter } from '../../testing/chat';
import { handOver, hostMeetup, joinMeetup } from '../../testing/meetups';
import { uploadPhoto } from '../../testing/photos';
import { startTestServer, TEST_PASSWORD } from '../../testing/test-server';
import { placesWith } from '../../testing/traces';

const regionId = 'de-berlin';
const PERSON = { email: 'leaver@example.com', nickname: '떠나는사람', birthDate: '1987-04-23' };
/** Words in what always goes, and in what goes only when the member asks. */
const [PERSONAL, SPOKEN] = ['개인적인글', '남기는말'];

/** A member who has used every part of the app. */
async function busyMember() {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const trip = { from: '2027-01-03', to: '2027-02-17' };
  const whereabouts = { status: 'traveller', homeRegionId: 'us-honolulu', currentRegionId: regionId, trip } as const;
  const member = await chatter(server, { ...PERSON, ...whereabouts, role: 'editor' });
  const [friend, stranger] = [await chatter(server), await server.member()];
  const photoIds: string[] = [];
  const photo = async () => {
    const url = await uploadPhoto(server, member);
    photoIds.push(PHOTO_PATH.exec(url)![1]!);
    return url;
  };
  await photo();
  await member.call(memberRoutes.update, { body: { bio: PERSONAL, photoUrl: await photo() } });
  await printResetLink(server.ctx, member.email);
  await member.call(blockRoutes.block, { body: { userId: stranger.id } });
  await member.call(guideRoutes.save, { body: { topics: ['visa'] } });

  const past = await hostMeetup(friend, { startLocal: '2027-01-06T11:00', autoAccept: false });
  const request = await member.call(attendanceRoutes.join, { body: { meetupId: past.id, note: PERSONAL } });
  await friend.call(attendanceRoutes.approve, { params: { id: request.id } });
  await member.say({ roomId: past.chatId! }, SPOKEN);
  await server.advance(5 * HOUR);
  await member.call(trustRoutes.rate, { body: { sessionId: past.sessions[0]!.id, stars: 5, comment: PERSONAL } });

  const hosted = await hostMeetup(member, { description: PERSONAL, placeName: PERSONAL, photoUrls: [await photo()] });
  await joinMeetup(friend, hosted);
  await member.call(meetupRoutes.pinNotice, { params: { id: hosted.id }, body: { text: PERSONAL } });
  const handedOver = await hostMeetup(member, { photoUrls: [await photo()] });
  await joinMeetup(friend, handedOver);
  await handOver(member, handedOver, friend);

  await member.call(postRoutes.create, { body: { text: PERSONAL, urgent: true, photoUrl: await photo() } });
  const listing = await member.call(listingRoutes.create, {
    body: { board: 'secondhand', regionId, title: PERSONAL, body: PERSONAL, price: 5, photoUrls: [await photo()] },
  });
  await member.call(articleRoutes.create, {
    body: {
      regionId,
      title: '소식',
      bodyMarkdown: `![](${await photo()})`,
      coverUrl: await photo(),
      state: 'published',
    },
  });
  const magazinePhotoIds = photoIds.slice(-2);
  await friend.say({ toUserId: member.id, about: { type: 'listing', id: listing.id } }, '아직 있나요?');
  await member.say({ toUserId: friend.id, photoUrl: await photo() }, SPOKEN);
  await member.say(await member.call(audienceRoutes.enterLounge, { body: { regionId } }), SPOKEN);

  await friend.call(guideRoutes.save, { body: { topics: ['other'] } });
  const asked = await member.call(questionRoutes.create, {
    body: { regionId, audience: 'residents', title: SPOKEN, body: SPOKEN, photoUrl: await photo() },
  });
  const reply = await friend.call(answerRoutes.create, { body: { questionId: asked.id, body: '이렇게 해 보세요' } });
  await member.call(questionRoutes.markHelpful, { params: { id: asked.id }, body: { answerId: reply.id } });
  const question = await friend.call(questionRoutes.create, {
    body: { regionId, audience: 'travellers', title: '어디가 좋았나요?' },
  });
  const answer = await member.call(answerRoutes.create, { body: { questionId: question.id, body: SPOKEN } });
  await friend.call(questionRoutes.markHelpful, { params: { id: question.id }, body: { answerId: answer.id } });
  await friend.say({ toUserId: member.id, about: { type: 'answer', id: answer.id } }, '고마워요');
  await server.advance(0);

  async function close(eraseText: boolean) {
    await member.call(accountRoutes.close, { body: { password: TEST_PASSWORD, eraseText } });
    await server.advance(0);
  }
  const identifying = [...Object.values(PERSON), whereabouts.homeRegionId, trip.to, ...photoIds];
  return { server, member, friend, identifying, magazinePhotoIds, close };
}

test('after deletion, no table, file or log holds the email, nickname, photos or erased text', async () => {
  const { server, identifying, close } = await busyMember();
  for (const text of identifying) expect(await placesWith(server, text), text).not.toEqual([]);
  await close(true);
  expect.soft(await placesWith(server, ...identifying)).toEqual([]);
  expect.soft(await placesWith(server, PERSONAL)).toEqual([]);
  expect.soft(await placesWith(server, SPOKEN)).toEqual([]);
  expect(await filesOf(server.ctx).keys()).toEqual([]);
});

test.each([
  ['suspend', ['answers', 'messages', 'questions']],
  ['ban', []],
])('after a %s, only what the privacy page names is kept, and evidence goes in time', async (action, kept) => {
  const { server, member, friend, identifying: everything, magazinePhotoIds, close } = await busyMember();
  // A published article keeps its photos, unless its editor was banned.
  const identifying = everything.filter((text) => action === 'ban' || !magazinePhotoIds.includes(text));
  const moderator = await server.member({ role: 'moderator' });
  await friend.call(safetyRoutes.report, { body: { targetType: 'user', targetId: member.id, reason: 'scam' } });
  const [{ id }] = (await moderator.call(moderationRoutes.queue, { query: {} })).items;
  await moderator.call(moderationRoutes.decide, { params: { id }, body: { action, reason: 'scam' } });
  await close(false);

  expect(await placesWith(server, PERSON.email, PERSON.birthDate)).toEqual([]);
  // A ban for a scam also keeps the nickname for the warning, and the conversations that its victims can save.
  const forVictims = action === 'ban' ? ['former_nicknames', 'kept_messages', 'kept_senders', 'notifications'] : [];
  expect(await placesWith(server, ...identifying)).toEqual(
    ['files', 'photo_uses', 'photos', 'reports', ...forVictims].sort(),
  );
  await server.advance(SAFETY_LIMITS.evidenceDays * DAY + HOUR);
  await server.advance(0);
  expect(await placesWith(server, ...identifying, PERSONAL)).toEqual([]);
  expect(await placesWith(server, SPOKEN)).toEqual(kept);
});

test("the download has what the member wrote, and neither a secret nor another member's words", async () => {
  const { member, friend, identifying } = await busyMember();
  const data = await member.call(accountRoutes.download);
  for (const text of identifying) expect(JSON.stringify(data)).toContain(text);
  for (const area of ['chat', 'questions']) expect(JSON.stringify(data.areas[area]), area).toContain(SPOKEN);
  for (const area of ['listings', 'meetups', 'posts', 'trust'])
    expect(JSON.stringify(data.areas[area]), area).toContain(PERSONAL);
  for (const text of ['$argon2', friend.email, '아직 있나요?']) expect(JSON.stringify(data)).not.toContain(text);
});
