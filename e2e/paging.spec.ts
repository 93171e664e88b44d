import { askQuestion } from '../server/src/testing/questions';
import { expect, test, text } from './support/fixtures';
import { untilSaved, WITH_SERVICE_WORKER } from './support/offline';

test('a list that opens from its saved copy goes on to its next page', async ({ server, open }) => {
  const asker = await server.member();
  await askQuestion(asker, { title: '가장 오래된 질문이에요' });
  for (let count = 1; count <= 20; count += 1)
    await askQuestion(await server.member(), { title: `질문 ${count}번이에요` });
  const page = await open(asker, '/questions', WITH_SERVICE_WORKER);
  await untilSaved(page, '질문 20번이에요');

  await page.reload({ waitUntil: 'networkidle' });
  await text(page, '질문 1번이에요').scrollIntoViewIfNeeded();
  await text(page, '가장 오래된 질문이에요').scrollIntoViewIfNeeded();
  await expect(text(page, '가장 오래된 질문이에요')).toBeInViewport();
});
