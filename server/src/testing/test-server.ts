import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { authRoutes, type SignUp } from '@hanin/contract/auth';
import type { Me, Role } from '@hanin/contract/members';
import type * as z from 'zod';
import { callerFor, type Caller } from '../api-client';
import { createApp, type App } from '../app';
import { grantRole } from '../commands/grant';
import { changeSettings } from '../modules/notifications/settings';
import type { Environment } from '../platform/settings';
import { createPostgresDatabase, openFromTemplate, POSTGRES_URL } from './test-database';
import { connectSocket, type TestSocket } from './test-socket';

export const TEST_PASSWORD = 'correct horse';

export interface TestMember {
  id: string;
  token: string;
  email: string;
  user: Me;
  call: Caller;
  connect(): Promise<TestSocket>;
}

type SignUpFields = Partial<z.input<typeof SignUp>>;

export interface TestServer extends Pick<App, 'ctx' | 'http' | 'close'> {
  url: string;
  /** Calls without signing in. */
  call: Caller;
  /** Log lines written so far. */
  logs: string[];
  /** A new member: a Berlin resident unless told otherwise. */
  member(fields?: SignUpFields & { role?: Role; hearsOfFirstMeetups?: boolean }): Promise<TestMember>;
  /** Moves the clock without sweeping, as if the sweep were late. */
  setTime(at: string | number | Date): void;
  /** Moves the clock on, then sweeps. */
  advance(milliseconds: number): Promise<void>;
}

export function signUpFields(fields: SignUpFields = {}): z.input<typeof SignUp> {
  const unique = randomUUID().slice(0, 8);
  const homeRegionId = fields.homeRegionId ?? 'de-berlin';
  return {
    email: `${unique}@example.com`,
    password: TEST_PASSWORD,
    nickname: `회원${unique}`,
    birthDate: '1990-05-05',
    status: 'resident',
    homeRegionId,
    currentRegionId: homeRegionId,
    acceptTerms: true,
    ...fields,
  };
}

interface Options {
  now?: string | number;
  environment?: Environment;
  /** For a browser, whose own clock runs. */
  clockRuns?: boolean;
}

/** The real server on a loopback port, with its own database and a clock that is stopped at `now`. */
export async function startTestServer({
  now = '2027-01-06T09:00Z',
  environment = {},
  clockRuns = false,
}: Options = {}): Promise<TestServer> {
  let offset = 0;
  let readings = 0;
  // A stopped clock still gains a millisecond at each reading, so that what happens later is dated later.
  const elapsed = clockRuns ? Date.now : () => (readings += 1);
  const setTime: TestServer['setTime'] = (at) => void (offset = new Date(at).getTime() - elapsed());
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'hanin-test-'));
  const DATABASE_URL = environment.DATABASE_URL ?? (POSTGRES_URL && (await createPostgresDatabase()));
  const logs: string[] = [];
  setTime(now);
  const app = await createApp({
    environment: { PORT: '0', RATE_LIMIT_SCALE: '1000', DATA_DIR, DATABASE_URL, ...environment },
    clock: { now: () => new Date(elapsed() + offset) },
    database: DATABASE_URL ? undefined : openFromTemplate,
    logTo: { write: (line) => void (logs.push(line) && line.startsWith('{"level":50') && process.stderr.write(line)) },
  });
  const url = await app.listen();

  return {
    ctx: app.ctx,
    http: app.http,
    url,
    logs,
    call: callerFor(url),
    setTime,
    async advance(milliseconds) {
      offset += milliseconds;
      await app.sweep();
    },
    async member({ role, hearsOfFirstMeetups, ...fields } = {}) {
      const body = signUpFields(fields);
      const { token, user } = await callerFor(url)(authRoutes.signUp, { body });
      if (role) await grantRole(app.ctx, body.email, role);
      // Otherwise an inbox would depend on whether an earlier test had left a meetup in the city.
      if (!hearsOfFirstMeetups) await changeSettings(app.ctx, user.id, { firstMeetup: false });
      return {
        id: user.id,
        token,
        email: body.email,
        user,
        call: callerFor(url, token),
        connect: () => connectSocket(url, token),
      };
    },
    async close() {
      await app.close();
      rmSync(DATA_DIR, { recursive: true, force: true });
    },
  };
}
