import { randomUUID } from 'node:crypto';
import { authRoutes } from '@hanin/contract/auth';
import { callerFor } from '../../../server/src/api-client';
import { addSampleContent } from '../../../server/src/demo/sample-content';
import type { TestMember, TestServer } from '../../../server/src/testing/test-server';
import { findItems, type Items, type Member } from '.';

type Cast = Record<Member, Pick<TestMember, 'token' | 'call'>>;

export interface Scene extends Items {
  cast: Cast;
}

export async function sceneOf(cast: Cast): Promise<Scene> {
  return { cast, ...(await findItems(cast.resident.call, cast.moderator.call, cast.traveller.call)) };
}

/** What `npm run demo` shows. */
export async function sampleScene(server: TestServer): Promise<Scene> {
  const present = server.ctx.clock.now().getTime();
  const rewind = (milliseconds: number): Promise<void> => (server.setTime(present - milliseconds), server.advance(0));
  const cast: Partial<Cast> = {};
  for (const { as, email, password } of await addSampleContent({ ...server, rewind })) {
    const { token } = await server.call(authRoutes.signIn, { body: { email, password } });
    cast[as as Member] = { token, call: callerFor(server.url, token) };
  }
  return sceneOf(cast as Cast);
}

/** New members in a city where nothing has been written, so that every link to an item leads to one that is gone. */
export async function emptyScene(server: TestServer): Promise<Scene> {
  const visitor = { homeRegionId: 'kr-seoul', currentRegionId: 'de-berlin' };
  const cast = {
    resident: await server.member({ nickname: '서아' }),
    traveller: await server.member({ ...visitor, nickname: '태오', status: 'traveller' }),
    planner: await server.member({ ...visitor, nickname: '민지', status: 'planning' }),
    newcomer: await server.member({ nickname: '은우', homeRegionId: 'us-ann-arbor' }),
    editor: await server.member({ nickname: '윤슬', role: 'editor' }),
    moderator: await server.member({ nickname: '도윤', role: 'moderator' }),
  };
  const gone = [
    'meetups',
    'sessions',
    'comingSession',
    'rooms',
    'questions',
    'listings',
    'articles',
    'quick-posts',
    'companions',
    'moderation',
  ];
  const ids = { ...Object.fromEntries(gone.map((kind) => [kind, randomUUID()])), users: cast.resident.id };
  return { cast, ids, stranger: cast.traveller.id };
}
