import type { Context } from './context';

const INTERVAL_MS = 5000;

export interface Sweeper {
  /** Runs every sweep once, after any pass that is under way. */
  run(): Promise<void>;
  stop(): Promise<void>;
}

export function startSweeper(ctx: Context): Sweeper {
  let pass = Promise.resolve();
  let waiting = 0;

  async function sweepAll(): Promise<void> {
    for (const module of ctx.modules) {
      for (const sweep of module.sweeps ?? []) {
        await sweep(ctx).catch((error: unknown) => ctx.log.error({ error, sweep: sweep.name }, 'sweep failed'));
      }
    }
    waiting -= 1;
  }

  function run(): Promise<void> {
    waiting += 1;
    pass = pass.then(sweepAll);
    return pass;
  }

  const timer = setInterval(() => waiting === 0 && void run(), INTERVAL_MS);
  void run();
  return {
    run,
    stop() {
      clearInterval(timer);
      return pass;
    },
  };
}
