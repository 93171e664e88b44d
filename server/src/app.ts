import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import type { DestinationStream, Logger } from 'pino';
import { MODULES } from './modules';
import { createAuthenticator } from './modules/auth/authenticator';
import { systemClock, type Clock } from './platform/clock';
import { ALONE } from './platform/cluster/cluster';
import { joinCluster } from './platform/cluster/postgres-cluster';
import type { Context } from './platform/context';
import type { Database } from './platform/database/database';
import { openDatabase } from './platform/database/open';
import { filesOf } from './platform/files/store';
import { createHttpServer, registerHttp } from './platform/http/server';
import { prepareShutdown } from './platform/http/shutdown';
import { createLog } from './platform/log';
import { createMetrics } from './platform/metrics';
import { createRateLimiter } from './platform/rate-limit';
import { createLive } from './platform/realtime/live';
import { createSocketServer, registerSockets } from './platform/realtime/sockets';
import { readEnvironment, Settings, type Environment } from './platform/settings';
import { startSweeper, type Sweeper } from './platform/sweeps';

export interface AppOptions {
  environment: Environment;
  clock?: Clock;
  /** In place of the database that the settings name. */
  database?: (log: Logger) => Promise<Database>;
  logTo?: DestinationStream;
}

export interface App extends Pick<Database, 'answerCalls'> {
  ctx: Context;
  http: FastifyInstance;
  /** Starts serving and sweeping. Returns the local address. */
  listen(): Promise<string>;
  sweep(): Promise<void>;
  /** Finishes the requests under way, then closes the database. */
  close(): Promise<void>;
}

/** Puts the server together. Admin commands use it without listening. */
export async function createApp({
  environment,
  clock = systemClock,
  database: openOther,
  logTo,
}: AppOptions): Promise<App> {
  const settings = readEnvironment(Settings, environment);
  const log = createLog(settings, logTo);
  const database = await (openOther ? openOther(log) : openDatabase(settings, log));
  const http = createHttpServer(settings, log);
  const shutDown = prepareShutdown(http);
  const io = createSocketServer(http.server);
  const cluster = settings.DATABASE_URL ? await joinCluster(io, settings.DATABASE_URL, log) : ALONE;
  const metrics = settings.METRICS_PORT === undefined ? undefined : createMetrics(http, io, cluster);
  const localUrl = (): string => {
    const host = /^(0\.0\.0\.0|::)$/.test(settings.HOST) ? '127.0.0.1' : settings.HOST;
    return `http://${host.includes(':') ? `[${host}]` : host}:${(http.server.address() as AddressInfo | null)?.port ?? settings.PORT}`;
  };

  const stopper = new AbortController();
  const ctx: Context = {
    get db() {
      return database.db;
    },
    transaction: database.transaction,
    snapshot: database.snapshot,
    afterCommit: database.afterCommit,
    settings,
    environment,
    get publicUrl() {
      return settings.PUBLIC_URL ?? localUrl();
    },
    clock,
    log,
    live: createLive(io, database, cluster),
    cluster,
    limiter: createRateLimiter(settings, cluster, log),
    modules: MODULES,
    stopping: stopper.signal,
  };
  let sweeper: Sweeper | undefined;
  let closeSockets: (() => Promise<void>) | undefined;

  const app: App = {
    ctx,
    http,
    answerCalls: database.answerCalls,
    async listen() {
      await metrics?.server.listen({ port: settings.METRICS_PORT, host: settings.METRICS_HOST });
      await http.listen({ port: settings.PORT, host: settings.HOST });
      sweeper = startSweeper(ctx);
      return localUrl();
    },
    sweep: async () => sweeper?.run(),
    async close() {
      stopper.abort();
      await Promise.all([sweeper?.stop(), shutDown(closeSockets), metrics?.server.close()]);
      for (const module of MODULES) await module.stop?.(ctx);
      await cluster.close();
      await Promise.all([ctx.limiter.close(), database.close()]);
    },
  };

  try {
    // The photo store is checked now, and not at the first upload.
    await filesOf(ctx).check?.(log);
    for (const module of MODULES) await module.start?.(ctx);
    const authenticator = createAuthenticator(ctx);
    closeSockets = registerSockets(io, ctx, authenticator, metrics);
    await registerHttp(http, ctx, authenticator);
  } catch (error) {
    await app.close();
    throw error;
  }
  return app;
}
