import { expect, test, vi } from 'vitest';
import { askQuestion } from '../../testing/questions';
import { serverForFile } from '../../testing/suite';
import { POSTGRES_URL } from '../../testing/test-database';

const server = await serverForFile();

test.runIf(POSTGRES_URL)('questions asked at one moment in a city without guides do not deadlock', async () => {
  const warn = vi.spyOn(server.ctx.log, 'warn');
  const residents = await Promise.all(Array.from({ length: 30 }, () => server.member()));
  await Promise.all(residents.map((resident) => askQuestion(resident)));
  expect(warn).not.toHaveBeenCalled();
});
