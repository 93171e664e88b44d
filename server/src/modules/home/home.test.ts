import { homeRoutes } from '@hanin/contract/home';
import { expect, test, vi } from 'vitest';
import { postListing, quickPost, writeArticle } from '../../testing/community';
import { hostMeetup, joinMeetup } from '../../testing/meetups';
import { answerQuestion, askQuestion, markHelpful } from '../../testing/questions';
import { serverForFile } from '../../testing/suite';
import { ANYONE } from './shared-sections';

const server = await serverForFile();
const visitor = (status, fields = {}) =>
  server.member({ status, homeRegionId: 'kr-seoul', currentRegionId: 'de-berlin', ...fields });
const homeOf = (member, regionId?) => member.call(homeRoutes.read, { query: { regionId } });
const ids = (items) => items.map(({ id }) => id);

test('one city gives each audience its own Home', async () => {
  const [host, resident, planner, otherPlanner] = [
    await server.member(),
    await server.member(),
    await visitor('planning'),
    await visitor('planning'),
  ];
  const traveller = await visitor('traveller', { trip: { from: '2027-01-15', to: '2027-01-17' } });
  const tonight = await hostMeetup(host, { startLocal: '2027-01-06T19:00' });
  const weekly = await hostMeetup(host, { type: 'recurring' });
  await joinMeetup(resident, weekly);
  const solved = await askQuestion(planner);
  await markHelpful(planner, await answerQuestion(host, solved));
  const waiting = await askQuestion(otherPlanner);
  const amongTravellers = await askQuestion(traveller, { audience: 'travellers' });

  const forResident = await homeOf(resident);
  expect([forResident.myMeetups, forResident.todayMeetups, forResident.unansweredQuestions].map(ids)).toEqual([
    [weekly.id],
    [tonight.id],
    [waiting.id],
  ]);
  expect(forResident).toMatchObject({ standing: 'resident', lounge: null, nearbyRegions: [] });
  expect(await homeOf(traveller)).toMatchObject({
    duringTrip: true,
    upcomingMeetups: [{ id: weekly.id, startAt: '2027-01-16T18:00:00.000Z' }],
    peerQuestions: [{ id: amongTravellers.id }],
    lounge: { roomId: null, memberCount: 0 },
  });
  expect(await homeOf(planner)).toMatchObject({
    helpfulQuestions: [{ id: solved.id }],
    peerQuestions: [{ id: waiting.id }],
    lounge: null,
  });
  expect((await homeOf(traveller, 'fr-paris')).duringTrip).toBe(false);
});

test('Home pins urgent posts, carries the magazine, and shows planners housing and jobs', async () => {
  const regionId = 'fr-paris';
  const editor = await server.member({ homeRegionId: regionId, role: 'editor' });
  const urgent = await quickPost(editor, { regionId, urgent: true });
  const chatter = await quickPost(editor, { regionId });
  const article = await writeArticle(editor, { regionId });
  await writeArticle(editor, { regionId, state: 'draft' });
  const flat = await postListing(editor, { regionId, board: 'realEstate', dealType: 'rent' });
  const job = await postListing(editor, { regionId, board: 'jobs', price: undefined });
  const sections = ({ quickPosts, articles, housing, jobs }) => [quickPosts, articles, housing, jobs].map(ids);
  expect(sections(await homeOf(editor))).toEqual([[urgent.id, chatter.id], [article.id], [], []]);
  expect(sections(await homeOf(await visitor('planning', { currentRegionId: regionId }))).slice(2)).toEqual([
    [flat.id],
    [job.id],
  ]);
});

test("a quiet city shows its neighbours, meetups within a day trip and its country's questions", async () => {
  const [member, neighbour] = await Promise.all([1, 2].map(() => server.member({ homeRegionId: 'us-ann-arbor' })));
  const near = await hostMeetup(neighbour, { regionId: 'us-detroit' });
  await hostMeetup(neighbour, { regionId: 'us-detroit', unlisted: true });
  await hostMeetup(neighbour, { regionId: 'us-new-york' });
  const question = await askQuestion(neighbour, { regionId: 'us-new-york', countryWide: true });
  await askQuestion(neighbour, { regionId: 'us-new-york' });
  expect(await homeOf(member)).toMatchObject({
    quiet: { neighbourCount: 1, hasMetBefore: false },
    nearbyRegions: [{ regionId: 'us-detroit', count: 1, distanceKm: 57 }],
    nearbyMeetups: [{ id: near.id, distanceKm: 57 }],
    countryQuestions: [{ id: question.id }],
  });
});

test('Home makes the same number of queries however much a city holds', async () => {
  const regionId = 'gb-london';
  const readers = await Promise.all([
    server.member({ homeRegionId: regionId }),
    ...['traveller', 'planning'].map((status) => visitor(status, { currentRegionId: regionId })),
  ]);
  const addContent = async () => {
    const author = await visitor('planning', { currentRegionId: regionId });
    await joinMeetup(readers[0], await hostMeetup(author, { regionId, startLocal: '2027-01-06T20:00' }));
    await askQuestion(author, { regionId });
    await quickPost(author, { regionId });
    await postListing(author, { regionId, board: 'realEstate', dealType: 'rent' });
    await markHelpful(
      author,
      await answerQuestion(readers[0], await askQuestion(author, { regionId, audience: 'travellers' })),
    );
  };
  const countQueries = async () => {
    const counts = [];
    for (const reader of readers) {
      await homeOf(reader);
      const query = vi.spyOn(server.ctx.db.$client, 'query');
      await homeOf(reader);
      // The timed sweeps share the connection, and only a request's queries name a viewer.
      const namesViewer = ([, values = []]) => values.includes(reader.id) || values.includes(ANYONE);
      counts.push(query.mock.calls.filter(namesViewer).length);
      query.mockRestore();
    }
    return counts;
  };
  await addContent();
  const few = await countQueries();
  for (let round = 0; round < 6; round += 1) await addContent();
  expect(await countQueries()).toEqual(few);
  // One query for the member's plans, and one for each section. A planner's helpful answers take two.
  expect(few).toEqual([7, 10, 13]);
});
