import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { authRoutes } from '@hanin/contract/auth';
import { chatEvents } from '@hanin/contract/chat';
import { addDays, localDay } from '@hanin/contract/time';
import { launch, type Running } from '../../bench/processes';
import { SERVER_PROGRAM } from '../../bench/reference';
import { callerFor } from '../../server/src/api-client';
import { postListing } from '../../server/src/testing/community';
import { freePort } from '../../server/src/testing/free-port';
import { hostMeetup, joinMeetup } from '../../server/src/testing/meetups';
import { uploadPhoto } from '../../server/src/testing/photos';
import { changeProfile } from '../../server/src/testing/plans';
import { createPostgresDatabase } from '../../server/src/testing/test-database';
import type { TestMember } from '../../server/src/testing/test-server';
import { connectSocket } from '../../server/src/testing/test-socket';

export const DATABASES = ['embedded', 'PostgreSQL'] as const;

export interface Community {
  /** Signed in before the upgrade, by their part in the demo. */
  members: Record<string, Pick<TestMember, 'token' | 'call'>>;
  /** A meetup that the resident hosts, and its chat. */
  meetupId: string;
  roomId: string;
}

/** One address, database and photo folder, which one release after another serves. */
export class Installation {
  readonly url: string;
  private running?: Running;

  private constructor(private readonly settings: Record<string, string>) {
    this.url = `http://127.0.0.1:${settings.PORT}`;
  }

  static async create(folder: string, database: (typeof DATABASES)[number]): Promise<Installation> {
    return new Installation({
      PORT: String(await freePort()),
      DATA_DIR: folder,
      DATABASE_URL: database === 'PostgreSQL' ? await createPostgresDatabase() : '',
      S3_URL: '',
      RATE_LIMIT_SCALE: '1000',
      LOG_LEVEL: 'error',
    });
  }

  async start(program: string): Promise<void> {
    this.running = await launch([program], this.settings);
  }

  async stop(): Promise<void> {
    await this.running?.stop();
  }

  /** Runs Node with this installation's settings, and returns what it printed. */
  async run(args: string[], cwd?: string): Promise<string> {
    const env = { ...process.env, ...this.settings };
    return (await promisify(execFile)(process.execPath, args, { cwd, env })).stdout;
  }
}

/** Has the release write its demo community and some photos and plans, and leaves it running. */
export async function startWithCommunity(site: Installation, program: string): Promise<Community> {
  const script = join(import.meta.dirname, 'add-demo-content.ts');
  const signIns = await site.run(['--import', 'tsx', script], resolve(program.slice(0, -SERVER_PROGRAM.length)));
  await site.start(program);
  const members: Community['members'] = {};
  for (const { as, ...body } of JSON.parse(signIns)) {
    const { token } = await callerFor(site.url)(authRoutes.signIn, { body });
    members[as] = { token, call: callerFor(site.url, token) };
  }

  const { resident, traveller, planner } = members;
  const inDays = (days: number): string => addDays(localDay(Date.now(), 'Europe/Berlin'), days);
  await changeProfile(resident, { photoUrl: await uploadPhoto(site, resident) });
  await changeProfile(traveller, { trip: { from: inDays(0), to: inDays(9) } });
  await changeProfile(planner, { moveMonth: inDays(90).slice(0, 7) });
  await postListing(resident, { photoUrls: [await uploadPhoto(site, resident)] });
  const photoUrls = [await uploadPhoto(site, resident)];
  const meetup = await hostMeetup(resident, { startLocal: `${inDays(5)}T19:00`, photoUrls });
  await joinMeetup(traveller, meetup);

  const roomId = meetup.chatId ?? '';
  const socket = await connectSocket(site.url, traveller.token);
  for (const content of [{ photoUrl: await uploadPhoto(site, traveller) }, { text: '어디서 만나요?' }])
    await socket.emit(chatEvents.send, { roomId, clientId: randomUUID(), ...content });
  socket.raw.close();
  return { members, meetupId: meetup.id, roomId };
}
