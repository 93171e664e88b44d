import { randomUUID } from 'node:crypto';
import { recordSessionEnd, type SessionEnd } from '../modules/trust/records';
import type { TestServer } from './test-server';

/** Records a session that has just ended, without a meetup behind it unless one is named. Returns its id. */
export async function endSession(
  { ctx }: TestServer,
  host: { id: string },
  attendees: { id: string }[],
  fields: Partial<SessionEnd> = {},
): Promise<string> {
  const { endedAt = ctx.clock.now() } = fields;
  const session = {
    sessionId: randomUUID(),
    meetupId: randomUUID(),
    hostId: host.id,
    title: '토요일 아침 등산',
    regionId: 'de-berlin',
    startedAt: endedAt,
    endedAt,
    attendeeIds: attendees.map(({ id }) => id),
    ...fields,
  };
  await recordSessionEnd(ctx, session);
  return session.sessionId;
}
