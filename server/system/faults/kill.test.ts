import { setTimeout } from 'node:timers/promises';
import { attendanceRoutes } from '@hanin/contract/attendances';
import { ServerRefusal } from '@hanin/contract/client';
import { meetupRoutes } from '@hanin/contract/meetups';
import { expect, test } from 'vitest';
import { joinMeetup } from '../../src/testing/meetups';
import { createPostgresDatabase } from '../../src/testing/test-database';
import { hostSoon, signUp, startProcess } from '../support/installation';
import { busyRoom, eventually } from '../support/room';

const KILLS = 20;

test.concurrent.for(['embedded', 'PostgreSQL'])(
  `${KILLS} kills during joins and chat lose no acknowledged write on the %s database`,
  async (kind, { onTestFinished }) => {
    const DATABASE_URL = kind === 'PostgreSQL' ? await createPostgresDatabase() : '';
    const server = await startProcess(onTestFinished, { DATABASE_URL });
    const room = await busyRoom(onTestFinished, [server.url], 3);
    const joined = [];

    async function joinUntilKilled(host) {
      try {
        for (;;) {
          const meetup = await hostSoon(host, 10);
          const seats = { host, meetup, ids: [] };
          joined.push(seats);
          for (const guest of room.members) seats.ids.push((await joinMeetup(guest, meetup)).id);
        }
      } catch (error) {
        return error;
      }
    }

    for (let kill = 0; kill < KILLS; kill += 1) {
      const before = joined.length;
      const joining = joinUntilKilled(await signUp(server));
      await room.progress(2);
      await eventually(() => expect(joined[before]?.ids.length).toBeGreaterThan(0));
      await setTimeout((kill * 7) % 50);
      await server.kill();
      expect(await joining).not.toBeInstanceOf(ServerRefusal);
      await server.start();
    }

    await room.expectNothingLost();
    for (const { host, meetup, ids } of joined) {
      const { items } = await host.call(attendanceRoutes.list, { query: { meetupId: meetup.id, state: 'approved' } });
      const guests = items.filter(({ userId }) => userId !== host.id).map(({ id }) => id);
      expect(guests).toEqual(expect.arrayContaining(ids));
      // A join that was cut short took its seat whole, or not at all.
      const { spotsLeft } = await host.call(meetupRoutes.detail, { params: { id: meetup.id } });
      expect(spotsLeft).toBe(meetup.spotsLeft - guests.length);
    }
  },
);
