import { attendanceRoutes, JOIN_NOTE_LIMIT } from '@hanin/contract/attendances';
import { blockRoutes } from '@hanin/contract/blocks';
import { MESSAGE_LIMIT } from '@hanin/contract/chat';
import { COMPANION_LIMITS } from '@hanin/contract/companions';
import { NICKNAME_LIMIT } from '@hanin/contract/identity';
import { inviteRoutes } from '@hanin/contract/invites';
import { BOARDS, LISTING_LIMITS } from '@hanin/contract/listings';
import { ARTICLE_LIMITS } from '@hanin/contract/magazine';
import { MEETUP_LIMITS, meetupRoutes } from '@hanin/contract/meetups';
import { BIO_LIMIT, memberRoutes } from '@hanin/contract/members';
import { POST_LIMITS } from '@hanin/contract/posts';
import { guideRoutes, QUESTION_LIMITS, TOPICS } from '@hanin/contract/questions';
import { SAFETY_LIMITS, safetyRoutes } from '@hanin/contract/safety';
import { savedRoutes } from '@hanin/contract/saved';
import { SESSION_LIMITS, sessionRoutes } from '@hanin/contract/sessions';
import { HOUR } from '@hanin/contract/time';
import { RATING_COMMENT_LIMIT, trustRoutes } from '@hanin/contract/trust';
import { WORD_LIMIT, wordFilterRoutes } from '@hanin/contract/word-filter';
import { regionOf } from '../../../server/src/modules/regions/catalogue';
import { chatter, type Chatter } from '../../../server/src/testing/chat';
import { postListing, quickPost, writeArticle } from '../../../server/src/testing/community';
import { hostMeetup, sessionsOf } from '../../../server/src/testing/meetups';
import { uploadPhoto } from '../../../server/src/testing/photos';
import { planMove, planTrip, seekCompany } from '../../../server/src/testing/plans';
import { answerQuestion, askQuestion, markHelpful } from '../../../server/src/testing/questions';
import type { TestServer } from '../../../server/src/testing/test-server';
import { sceneOf, type Scene } from './scenes';

/** The city with the longest name in both languages. */
const regionId = 'do-santiago-de-los-caballeros';

/** Every name and text at its limit, made of `letters` with no space to break at. */
export async function longestScene(server: TestServer, letters: string): Promise<Scene> {
  const longest = ({ max }: { max: number }, start = ''): string => start.padEnd(max, letters);
  let members = 0;
  const join = (fields: Parameters<typeof chatter>[1] = {}): Promise<Chatter> =>
    chatter(server, {
      nickname: longest(NICKNAME_LIMIT, String((members += 1))),
      email: `${String(members).padEnd(64, 'w')}@${'w'.repeat(60)}.example`,
      homeRegionId: fields.status ? 'es-santiago-de-compostela' : regionId,
      currentRegionId: regionId,
      ...fields,
    });
  const [resident, local, blocked] = [await join(), await join(), await join()];
  const [traveller, planner] = [await join({ status: 'traveller' }), await join({ status: 'planning' })];
  const [editor, moderator] = [await join({ role: 'editor' }), await join({ role: 'moderator' })];
  const photoUrl = await uploadPhoto(server, resident);
  await resident.call(memberRoutes.update, { body: { bio: longest(BIO_LIMIT), photoUrl } });
  await resident.call(blockRoutes.block, { body: { userId: blocked.id } });

  const { lat, lng } = regionOf(regionId);
  const meetup = {
    regionId,
    lat,
    lng,
    category: 'selfDev',
    title: longest(MEETUP_LIMITS.title),
    description: longest(MEETUP_LIMITS.description),
    placeName: longest(MEETUP_LIMITS.placeName),
    areaName: longest(MEETUP_LIMITS.areaName),
    feeText: longest(MEETUP_LIMITS.feeText),
    joinQuestion: longest(MEETUP_LIMITS.joinQuestion),
    capacity: MEETUP_LIMITS.capacity.max,
    autoAccept: false,
  } as const;
  await hostMeetup(local, { ...meetup, startLocal: '2027-01-06T22:30', audiences: ['traveller', 'planning'] });
  const group = await hostMeetup(resident, { ...meetup, type: 'recurring', startLocal: '2027-01-06T06:00' });
  for (const member of [local, traveller, planner]) {
    const { id } = await member.call(attendanceRoutes.join, {
      body: { meetupId: group.id, note: longest(JOIN_NOTE_LIMIT) },
    });
    if (member !== planner) await resident.call(attendanceRoutes.approve, { params: { id } });
  }
  await server.advance(5 * HOUR);
  await local.call(trustRoutes.rate, {
    body: { sessionId: group.sessions[0].id, stars: 5, comment: longest(RATING_COMMENT_LIMIT) },
  });
  const [coming, rainedOff] = await sessionsOf(resident, group);
  await resident.call(sessionRoutes.update, {
    params: { id: coming.id },
    body: { note: longest(SESSION_LIMITS.note) },
  });
  await resident.call(meetupRoutes.cancelSession, {
    params: { id: rainedOff.id },
    body: { reason: longest(MEETUP_LIMITS.cancelReason) },
  });
  await resident.call(inviteRoutes.create, { params: { id: group.id }, body: { approves: true } });
  await resident.call(meetupRoutes.pinNotice, {
    params: { id: group.id },
    body: { text: longest(MEETUP_LIMITS.notice) },
  });
  const message = await planner.say({ toUserId: resident.id }, longest(MESSAGE_LIMIT));
  for (const member of [resident, local]) await member.say({ roomId: group.chatId ?? '' }, longest(MESSAGE_LIMIT));
  await resident.call(safetyRoutes.report, {
    body: {
      targetType: 'message',
      targetId: message.id,
      reason: 'inappropriate',
      detail: longest(SAFETY_LIMITS.detail),
    },
  });
  await moderator.call(wordFilterRoutes.add, { body: { word: longest(WORD_LIMIT, '0'), kind: 'refused' } });

  for (const guide of [resident, local]) await guide.call(guideRoutes.save, { body: { topics: [...TOPICS] } });
  const question = { regionId, title: longest(QUESTION_LIMITS.title), body: longest(QUESTION_LIMITS.body) };
  await askQuestion(traveller, { ...question, photoUrl: await uploadPhoto(server, traveller) });
  const asked = await askQuestion(planner, question);
  await markHelpful(planner, await answerQuestion(local, asked, longest(QUESTION_LIMITS.answer)));
  for (const urgent of [true, false])
    await quickPost(resident, { regionId, urgent, photoUrl, text: longest(POST_LIMITS.text) });
  for (const board of BOARDS) {
    await postListing(resident, {
      regionId,
      board,
      title: longest(LISTING_LIMITS.title),
      body: longest(LISTING_LIMITS.body),
      payText: longest(LISTING_LIMITS.payText),
      price: 999_999_999_999,
      dealType: 'sale',
      photoUrls: [photoUrl],
    });
  }
  const line = longest({ max: 200 });
  const article = {
    regionId,
    title: longest(ARTICLE_LIMITS.title),
    coverUrl: await uploadPhoto(server, editor),
    bodyMarkdown: `## ${line}\n\n${line}\n\n- ${line}\n\n> ${line}\n\n\`\`\`\n${line}\n\`\`\`\n\n| ${line} | 2 |\n|-|-|\n| 1 | 2 |`,
  };
  for (const state of ['published', 'draft'] as const) await writeArticle(editor, { ...article, state });

  for (const city of [regionId, 'us-los-angeles', 'de-berlin']) {
    await planTrip(traveller, city, '2027-02-10', '2027-12-28');
    await planMove(planner, city);
  }
  for (const member of [local, traveller])
    await seekCompany(member, { regionId, text: longest(COMPANION_LIMITS.text), activity: 'show', showsAgeBand: true });
  const countryWide = await askQuestion(local, { ...question, countryWide: true });
  const { id } = await answerQuestion(traveller, countryWide, longest(QUESTION_LIMITS.answer));
  await planner.call(savedRoutes.save, { params: { type: 'answer', id } });
  const newcomer = await join({ homeRegionId: 'do-santo-domingo', currentRegionId: 'do-santo-domingo' });
  return sceneOf({ resident, traveller, planner, newcomer, editor, moderator });
}
