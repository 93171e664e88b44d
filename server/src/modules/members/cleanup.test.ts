import { listingRoutes } from '@hanin/contract/listings';
import { meetupRoutes } from '@hanin/contract/meetups';
import { questionRoutes } from '@hanin/contract/questions';
import { expect, test, vi } from 'vitest';
import { deleteAccount } from '../../testing/accounts';
import { chatter } from '../../testing/chat';
import { postListing } from '../../testing/community';
import { hostMeetup, joinMeetup } from '../../testing/meetups';
import { uploadPhoto } from '../../testing/photos';
import { askQuestion } from '../../testing/questions';
import { serverForFile } from '../../testing/suite';
import { placesWith } from '../../testing/traces';
import { accountCleanups } from './tables';

const server = await serverForFile({ environment: { LOG_LEVEL: 'silent' } });
const MARKER = '곧사라질글';

test('readers lose a deleted member at once, even before a clean-up that failed has been resumed', async () => {
  const [leaver, reader] = [await chatter(server), await chatter(server)];
  const meetup = await hostMeetup(leaver, { description: MARKER, placeName: MARKER });
  await joinMeetup(reader, meetup);
  await leaver.say({ roomId: meetup.chatId }, MARKER);
  const photoUrl = await uploadPhoto(server, leaver);
  await postListing(leaver, { title: MARKER, photoUrls: [photoUrl] });
  await askQuestion(leaver, { title: MARKER });
  const showing = async () =>
    [
      await reader.call(meetupRoutes.detail, { params: meetup }),
      await reader.history(meetup.chatId),
      await reader.call(listingRoutes.list, { query: {} }),
      await reader.call(questionRoutes.list, { query: {} }),
    ]
      .map((answer) => JSON.stringify(answer).includes(MARKER))
      .concat((await fetch(server.url + photoUrl)).ok);
  expect(await showing()).not.toContain(false);

  const first = server.ctx.modules.find((module) => module.withdraw);
  const failure = vi.spyOn(first, 'withdraw').mockRejectedValue(new Error('failing on purpose'));
  await deleteAccount(leaver, { eraseText: true });
  expect(await placesWith(server, MARKER)).toEqual(
    expect.arrayContaining(['listings', 'meetups', 'messages', 'questions']),
  );
  expect(await showing()).toEqual([false, false, false, false, false]);
  expect((await reader.call(meetupRoutes.detail, { params: meetup })).state).toBe('cancelled');
  await expect(joinMeetup(await server.member(), meetup)).rejects.toMatchObject({ status: 404 });

  failure.mockRestore();
  await server.advance(0);
  expect([await placesWith(server, MARKER), await server.ctx.db.$count(accountCleanups)]).toEqual([[], 0]);
});
