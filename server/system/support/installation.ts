import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { authRoutes } from '@hanin/contract/auth';
import type { MeetupDetail } from '@hanin/contract/meetups';
import { addDays, localDay } from '@hanin/contract/time';
import type { TestContext } from 'vitest';
import { launch } from '../../../bench/processes';
import { callerFor, type Caller } from '../../src/api-client';
import { freePort } from '../../src/testing/free-port';
import { hostMeetup } from '../../src/testing/meetups';
import { signUpFields } from '../../src/testing/test-server';

type Finish = TestContext['onTestFinished'];

/** The built server in a process of its own. It keeps its address across restarts. */
export interface ServerProcess {
  url: string;
  pid(): number;
  start(): Promise<void>;
  /** `kill -9`. */
  kill(): Promise<void>;
}

export interface Member {
  id: string;
  token: string;
  url: string;
  call: Caller;
}

export function scratchFolder(onTestFinished: Finish): string {
  const folder = mkdtempSync(join(tmpdir(), 'hanin-system-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export async function startProcess(
  onTestFinished: Finish,
  settings: Record<string, string> = {},
): Promise<ServerProcess> {
  const environment = {
    PORT: String(await freePort()),
    DATA_DIR: settings.DATA_DIR ?? scratchFolder(onTestFinished),
    DATABASE_URL: '',
    S3_URL: '',
    RATE_LIMIT_SCALE: '1000',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    ...settings,
  };
  const run = (): ReturnType<typeof launch> => launch(['server/dist/bin/cli.js'], environment);
  let running = await run();
  onTestFinished(() => running.stop());
  return {
    url: running.url,
    pid: () => running.pid,
    start: async () => void (running = await run()),
    async kill() {
      process.kill(running.pid, 'SIGKILL');
      await running.stop();
    },
  };
}

export async function signUp({ url }: { url: string }): Promise<Member> {
  const { token, user } = await callerFor(url)(authRoutes.signUp, { body: signUpFields() });
  return { id: user.id, token, url, call: callerFor(url, token) };
}

/** These servers run on the real clock, so the meetup is two days from now. */
export function hostSoon(host: Member, capacity = 50): Promise<MeetupDetail> {
  return hostMeetup(host, { capacity, startLocal: `${addDays(localDay(Date.now(), 'UTC'), 2)}T19:00` });
}
