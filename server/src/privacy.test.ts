import { audienceRoutes } from '@hanin/contract/audiences';
import { requestFor } from '@hanin/contract/client';
import { followRoutes } from '@hanin/contract/follows';
import { savedRoutes } from '@hanin/contract/saved';
import { expect, test } from 'vitest';
import { chatter } from './testing/chat';
import { postListing } from './testing/community';
import { joinMeetup } from './testing/meetups';
import { changeProfile, planMove, planTrip, seekCompany } from './testing/plans';
import { askQuestion } from './testing/questions';
import { paramsFor, routesOf, writeOneOfEach } from './testing/scene';
import { serverForFile } from './testing/suite';

const server = await serverForFile();

test('trips, gender, saved items and the city looked at change nothing that another member can read', async () => {
  const [owner, other] = [await chatter(server, { role: 'editor' }), await chatter(server)];
  const scene = await writeOneOfEach(server, owner, '주인의 글');
  await joinMeetup(other, { id: scene.meetups });
  const direct = await owner.say({ toUserId: other.id }, '안녕하세요');
  await planMove(owner, 'ca-vancouver');
  const [listing, question] = [await postListing(other), await askQuestion(other)];
  const [lounge] = await Promise.all(
    [owner, other].map((member) => member.call(audienceRoutes.enterLounge, { body: { regionId: 'fr-paris' } })),
  );

  const query = { questionId: scene.answered, meetupId: scene.meetups, userId: owner.id, role: 'joined', q: '주인' };
  const requests = routesOf(server)
    .filter(({ method, access }) => method === 'GET' && access !== 'public')
    .flatMap((route) =>
      [scene.rooms, direct.roomId, lounge.roomId].map((rooms) =>
        requestFor(route, { params: paramsFor(route, { ...scene, rooms }), query }, other),
      ),
    );

  /** Every answer that the other member can get, with the clock's last digits blanked. */
  async function readEverything() {
    const answers = {};
    for (const { path, ...options } of requests)
      answers[path] ??= (await (await fetch(server.url + path, options)).text()).replace(/\d\d\.\d{3}Z/g, '');
    return answers;
  }

  const before = await readEverything();
  expect(Object.values(before).join()).toContain('"currentRegionId":"ca-vancouver"');
  await other.heard();
  const eventsBefore = other.socket.log.length;

  await planTrip(owner, 'fr-paris', '2027-01-05', '2027-01-29');
  await planMove(owner, 'ca-vancouver', '2027-11');
  await planMove(owner, 'ca-toronto');
  await changeProfile(owner, { gender: 'female', currentRegionId: 'jp-tokyo' });
  await owner.call(savedRoutes.save, { params: { type: 'listing', id: listing.id } });
  await owner.call(followRoutes.followQuestion, { params: { questionId: question.id } });
  expect(await readEverything()).toEqual(before);
  await other.heard();
  expect(other.socket.log.slice(eventsBefore)).toEqual([]);

  await seekCompany(owner, { from: '2027-05-17', to: '2027-05-29', showsGender: true });
  const published = JSON.stringify(await readEverything());
  for (const fact of ['2027-05-29', 'female']) expect(published).toContain(fact);
  for (const secret of ['2027-01-29', '2027-11', 'jp-tokyo', 'ca-toronto']) expect(published).not.toContain(secret);
});
