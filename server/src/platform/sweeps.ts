import pLimit from 'p-limit';
import type { Context } from './context';
import { pause } from './database/batches';

const INTERVAL_MS = 5000;
/** Enough that one long sweep does not delay the others, and few enough to leave most connections to requests. */
const SWEEPS_AT_ONCE = 3;

export interface Sweeper {
  /** Runs every sweep once, in order. If a sweep is already running, it finishes first and then runs again. */
  run(): Promise<void>;
  stop(): Promise<void>;
}

/** Runs background work, and logs its failure. Work that the server's closing cut short resumes at the next start. */
export async function runInBackground(ctx: Context, name: string, work: () => Promise<void>): Promise<void> {
  await work().catch((error: unknown) => {
    if (!ctx.stopping.aborted) ctx.log.error({ error, sweep: name }, 'sweep failed');
  });
}

export function startSweeper(ctx: Context): Sweeper {
  const inFreeSlot = pLimit(SWEEPS_AT_ONCE);
  const sweeps = ctx.modules
    .flatMap((module) => module.sweeps ?? [])
    .map((sweep) => {
      const queue = pLimit(1);
      const work = (): Promise<void> => pause(ctx).then(() => sweep(ctx));
      return { queue, run: () => queue(() => inFreeSlot(runInBackground, ctx, sweep.name, work)) };
    });

  function startIdleSweeps(): void {
    for (const { queue, run } of sweeps) if (queue.activeCount + queue.pendingCount === 0) void run();
  }

  const timer = setInterval(startIdleSweeps, INTERVAL_MS);
  startIdleSweeps();
  return {
    async run() {
      for (const { run } of sweeps) await run();
    },
    async stop() {
      clearInterval(timer);
      await Promise.all(sweeps.map(({ queue }) => queue(() => undefined)));
    },
  };
}
