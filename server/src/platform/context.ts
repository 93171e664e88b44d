import type { SampleSignIn } from '@hanin/contract/account';
import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { Cluster } from './cluster/cluster';
import type { Database } from './database/database';
import type { Module } from './module';
import type { RateLimiter } from './rate-limit';
import type { Live } from './realtime/live';
import type { Environment, Settings } from './settings';

/** One running server. Every rule and query takes it as its first argument. */
export interface Context extends Pick<Database, 'db' | 'transaction' | 'snapshot' | 'afterCommit'> {
  settings: Settings;
  /** For modules that have settings of their own; see `readEnvironment`. */
  environment: Environment;
  /** Where members reach this server, without a trailing slash. */
  publicUrl: string;
  clock: Clock;
  log: Logger;
  live: Live;
  /** Modules reach other processes through `live`. */
  cluster: Pick<Cluster, 'isLinked' | 'peerCount'>;
  limiter: RateLimiter;
  modules: readonly Module[];
  /** The sign-ins that Welcome offers. Only the `demo` command sets them, and no setting can. */
  sampleSignIns?: SampleSignIn[];
  /** Aborts when the server begins to close, which ends work that runs in batches. */
  stopping: AbortSignal;
}

/** State that a module keeps once per server, such as a cache. */
export function perServer<Value>(create: (ctx: Context) => Value): (ctx: Context) => Value {
  const values = new WeakMap<Context, Value>();
  return (ctx) => {
    if (!values.has(ctx)) values.set(ctx, create(ctx));
    return values.get(ctx) as Value;
  };
}
