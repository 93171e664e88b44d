import { setTimeout } from 'node:timers/promises';
import { perServer, type Context } from './context';
import { runInBackground } from './sweeps';

/** A request waits at most this long for its job. A job that takes longer finishes after the response. */
const REQUEST_WAITS_MS = 5000;

interface JobRunner<Job> {
  /** Runs the job, unless this process is running it already. A failure is logged. */
  run(ctx: Context, job: Job): Promise<void>;
  /** Call it in the transaction that stores the job. */
  runAfterCommit(ctx: Context, job: Job): void;
  awaitRunning(ctx: Context): Promise<void>;
}

/** Runs long work that a request starts. Each job is a row that `work` deletes last, so that a sweep can resume it. */
export function jobRunner<Job extends { id: string }>(
  name: string,
  work: (ctx: Context, job: Job) => Promise<void>,
): JobRunner<Job> {
  const runningIn = perServer(() => new Map<string, Promise<void>>());

  function run(ctx: Context, job: Job): Promise<void> {
    const running = runningIn(ctx);
    const result =
      running.get(job.id) ?? runInBackground(ctx, name, () => work(ctx, job)).finally(() => running.delete(job.id));
    running.set(job.id, result);
    return result;
  }

  return {
    run,
    runAfterCommit: (ctx, job) =>
      ctx.afterCommit(() => Promise.race([run(ctx, job), setTimeout(REQUEST_WAITS_MS, null, { ref: false })])),
    awaitRunning: async (ctx) => void (await Promise.all(runningIn(ctx).values())),
  };
}
