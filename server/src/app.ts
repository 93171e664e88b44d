import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import type { DestinationStream, Logger } from 'pino';
import { MODULES } from './modules';
import { createAuthenticator } from './modules/auth/authenticator';
import { systemClock, type Clock } from './platform/clock';
import type { Context } from './platform/context';
import type { Database } from './platform/database/database';
import { openDatabase } from './platform/database/open';
import { createHttpServer, registerHttp } from './platform/http/server';
import { createLog } from './platform/log';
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

export interface App {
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
  const http = createHttpServer(log);
  const io = createSocketServer(http.server);
  const localUrl = (): string => {
    const host = /^(0\.0\.0\.0|::)$/.test(settings.HOST) ? '127.0.0.1' : settings.HOST;
    return `http://${host.includes(':') ? `[${host}]` : host}:${(http.server.address() as AddressInfo | null)?.port ?? settings.PORT}`;
  };

  const ctx: Context = {
    db: database.db,
    transaction: database.transaction,
    afterCommit: database.afterCommit,
    settings,
    environment,
    get publicUrl() {
      return settings.PUBLIC_URL ?? localUrl();
    },
    clock,
    log,
    live: createLive(io, database),
    limiter: createRateLimiter(settings.RATE_LIMIT_SCALE),
    modules: MODULES,
  };
  let sweeper: Sweeper | undefined;

  const app: App = {
    ctx,
    http,
    async listen() {
      await http.listen({ port: settings.PORT, host: settings.HOST });
      sweeper = startSweeper(ctx);
      return localUrl();
    },
    sweep: async () => sweeper?.run(),
    async close() {
      await sweeper?.stop();
      // Closing the transports, unlike disconnecting, tells apps to reconnect.
      io.engine.close();
      await http.close();
      await database.close();
    },
  };

  try {
    for (const module of MODULES) await module.start?.(ctx);
    const authenticator = createAuthenticator(ctx);
    registerSockets(io, ctx, authenticator);
    await registerHttp(http, ctx, authenticator);
  } catch (error) {
    await app.close();
    throw error;
  }
  return app;
}
