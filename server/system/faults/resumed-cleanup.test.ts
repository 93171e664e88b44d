import { ServerRefusal } from '@hanin/contract/client';
import { meetupRoutes } from '@hanin/contract/meetups';
import { memberRoutes } from '@hanin/contract/members';
import { expect, test, vi } from 'vitest';
import { deleteAccount } from '../../src/testing/accounts';
import { joinMeetup } from '../../src/testing/meetups';
import { createPostgresDatabase } from '../../src/testing/test-database';
import { hostSoon, signUp, startProcess } from '../support/installation';
import { eventually } from '../support/room';

const MEETUPS = 60;

test.concurrent.for(['embedded', 'PostgreSQL'])(
  'a deletion that a kill interrupts frees every seat after the restart on the %s database',
  async (kind, { onTestFinished }) => {
    const DATABASE_URL = kind === 'PostgreSQL' ? await createPostgresDatabase() : '';
    const server = await startProcess(onTestFinished, { DATABASE_URL });
    const [host, leaver] = [await signUp(server), await signUp(server)];
    for (let count = 0; count < MEETUPS; count += 1) await joinMeetup(leaver, await hostSoon(host, 2));

    const deletion = deleteAccount(leaver).catch((error) => error);
    const profile = () => host.call(memberRoutes.profile, { params: { id: leaver.id } });
    await vi.waitFor(() => expect(profile()).rejects.toMatchObject({ status: 404 }), { interval: 1, timeout: 30_000 });
    await server.kill();
    // The request was still waiting for its clean-up, so it lost its connection.
    expect(await deletion).toSatisfy((outcome) => outcome instanceof Error && !(outcome instanceof ServerRefusal));

    await server.start();
    await eventually(async () => {
      const { items } = await host.call(meetupRoutes.mine, { query: { role: 'hosting', limit: 100 } });
      expect(items.map(({ spotsLeft }) => spotsLeft)).toEqual(Array(MEETUPS).fill(1));
    });
  },
);
