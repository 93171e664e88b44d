import { blockRoutes } from '@hanin/contract/blocks';
import { listingRoutes } from '@hanin/contract/listings';
import { destinationRoutes } from '@hanin/contract/plans';
import { expect, test } from 'vitest';
import { postListing } from '../../testing/community';
import { hostMeetup } from '../../testing/meetups';
import { planMove } from '../../testing/plans';
import { answerQuestion, askQuestion, markHelpful } from '../../testing/questions';
import { serverForFile } from '../../testing/suite';

const server = await serverForFile();

test('destinations are compared by what the planner may see in each', async () => {
  const regionId = 'ca-vancouver';
  const [planner, local] = [await server.member(), await server.member({ homeRegionId: regionId })];
  for (const city of [regionId, 'ca-toronto']) await planMove(planner, city);
  await hostMeetup(local, { regionId });
  await hostMeetup(local, { regionId, unlisted: true });
  await markHelpful(planner, await answerQuestion(local, await askQuestion(planner, { regionId, countryWide: true })));
  await answerQuestion(local, await askQuestion(planner, { regionId, topic: 'school' }));
  await askQuestion(planner, { regionId });
  await postListing(local, { regionId, board: 'jobs' });
  const flat = (fields) => postListing(local, { regionId, board: 'realEstate', dealType: 'rent', ...fields });
  for (const price of [1800, 2450.5]) await flat({ price });
  await flat({ price: 900_000, dealType: 'sale' });
  await flat({ price: 2_000_000, currency: 'KRW' });
  await local.call(listingRoutes.update, { params: await flat({ price: 5 }), body: { state: 'closed' } });

  const nothing = { residents: 0, meetups: 0, answeredQuestions: 0, openJobs: 0, rents: null };
  expect((await planner.call(destinationRoutes.facts)).items).toMatchObject([
    {
      ...{ regionId, residents: 1, meetups: 1, answeredQuestions: 2, openJobs: 1 },
      rents: { count: 2, min: 1800, max: 2450.5, currency: 'CAD' },
      helpfulAnswers: { visa: 1, school: 0 },
    },
    { regionId: 'ca-toronto', ...nothing, helpfulAnswers: { visa: 1 } },
  ]);
  await planner.call(blockRoutes.block, { body: { userId: local.id } });
  expect((await planner.call(destinationRoutes.facts)).items[0]).toMatchObject(nothing);
});
