import { randomUUID } from 'node:crypto';
import { chatEvents } from '@hanin/contract/chat';
import { CONTENT_KINDS, type ContentType } from '@hanin/contract/content';
import { listingRoutes } from '@hanin/contract/listings';
import { articleRoutes } from '@hanin/contract/magazine';
import { postRoutes } from '@hanin/contract/posts';
import { answerRoutes, guideRoutes, questionRoutes } from '@hanin/contract/questions';
import type { Route } from '@hanin/contract/route';
import { hostMeetup, joinMeetup } from './meetups';
import { seekCompany } from './plans';
import type { TestMember, TestServer } from './test-server';

/** An id for each kind of item, under the first segment of its routes. */
export type Scene = Record<string, string>;

/** One item of each kind by `author`, an editor in Berlin, each with `words` in its text. */
export async function writeOneOfEach(server: TestServer, author: TestMember, words: string): Promise<Scene> {
  const regionId = 'de-berlin';
  const meetup = await hostMeetup(author, { title: `${words} 모임입니다`, startLocal: '2027-01-06T22:00' });
  const guest = await server.member();
  const attendance = await joinMeetup(guest, meetup);
  const sent = await (
    await author.connect()
  ).emit(chatEvents.send, { roomId: meetup.chatId ?? '', clientId: randomUUID(), text: words });
  const question = await author.call(questionRoutes.create, {
    body: { regionId, audience: 'residents', title: words },
  });
  const answered = await guest.call(questionRoutes.create, {
    body: { regionId, audience: 'residents', title: '답을 받은 질문' },
  });
  const answer = await author.call(answerRoutes.create, { body: { questionId: answered.id, body: words } });
  await guest.call(questionRoutes.markHelpful, { params: { id: answered.id }, body: { answerId: answer.id } });
  await author.call(guideRoutes.save, { body: { topics: ['visa'] } });
  return {
    users: author.id,
    meetups: meetup.id,
    sessions: meetup.sessions[0]?.id ?? '',
    attendances: attendance.id,
    rooms: meetup.chatId ?? '',
    messages: 'message' in sent ? sent.message.id : '',
    questions: question.id,
    answered: answered.id,
    answers: answer.id,
    companions: (await seekCompany(author, { text: words })).id,
    'quick-posts': (await author.call(postRoutes.create, { body: { regionId, text: words } })).id,
    listings: (
      await author.call(listingRoutes.create, { body: { regionId, board: 'jobs', title: words, body: words } })
    ).id,
    articles: (
      await author.call(articleRoutes.create, {
        body: { regionId, title: '매거진 글', bodyMarkdown: '본문', state: 'published' },
      })
    ).id,
  };
}

export function routesOf({ ctx }: TestServer): Route[] {
  return ctx.modules.flatMap((module) => module.routes ?? []).map(({ route }) => route);
}

/** Path parameters that point a route at the scene. */
export function paramsFor({ path }: Route, scene: Scene): Record<string, string | undefined> {
  return { id: scene[path.split('/')[1] ?? ''] ?? randomUUID(), userId: scene.users };
}

/** The id of the scene's item of a kind. */
export function itemOf(scene: Scene, type: ContentType): string | undefined {
  return scene[CONTENT_KINDS[type].path?.slice(1) ?? `${type}s`];
}
