import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import type decode from 'heic-decode';
import pLimit from 'p-limit';

type Pixels = Awaited<ReturnType<typeof decode>>;

const TIMEOUT_MS = 30_000;
const oneAtATime = pLimit(1);

/** The worker's code is a string, because the server is bundled into one file. */
const WORKER = `
  const { parentPort, workerData: { library, buffer } } = require('node:worker_threads');
  require(library)({ buffer }).then((pixels) => parentPort.postMessage(pixels, [pixels.data.buffer]));`;

/**
 * The decoder is WebAssembly that holds its thread for seconds and never gives memory back.
 * So each photo gets a thread of its own, and one runs at a time.
 */
export function decodeHeic(buffer: Buffer): Promise<Pixels> {
  return oneAtATime(async () => {
    const library = createRequire(import.meta.url).resolve('heic-decode');
    const worker = new Worker(WORKER, { eval: true, execArgv: [], workerData: { library, buffer } });
    try {
      const [pixels] = await once(worker, 'message', { signal: AbortSignal.timeout(TIMEOUT_MS) });
      return pixels as Pixels;
    } finally {
      await worker.terminate();
    }
  });
}
