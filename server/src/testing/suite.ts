import { afterAll } from 'vitest';
import { startTestServer, type TestServer } from './test-server';

/** One server for a test file: `const server = await serverForFile()`. */
export async function serverForFile(options?: Parameters<typeof startTestServer>[0]): Promise<TestServer> {
  const server = await startTestServer(options);
  afterAll(() => server.close());
  return server;
}
