import type { Server as HttpServer } from 'node:http';
import { setImmediate } from 'node:timers/promises';
import { commonErrors } from '@hanin/contract/errors';
import type { Language } from '@hanin/contract/language';
import { Server, type Socket } from 'socket.io';
import { requireAccess, type Authenticator, type Viewer } from '../access';
import { compiled } from '../compiled';
import type { Context } from '../context';
import { languageOf } from '../http/language';
import type { Metrics } from '../metrics';
import type { EventHandler } from '../module';
import { CONNECT_RATE, EVENT_RATE } from '../rate-limit';
import { parseInput, Refusal, toRefusal } from '../refusal';
import { memberChannel } from './emitter';
import { signInChannel } from './live';

/** A larger frame closes the connection. A smaller one that breaks a limit gets a refusal. */
const FRAME_LIMIT_BYTES = 1024 * 1024;
const OVER_RATE_PAUSE_MS = 1000;

/** The `ws` connection under a WebSocket transport. */
interface Pausable {
  isPaused: boolean;
  pause(): void;
  resume(): void;
}

export function createSocketServer(http: HttpServer): Server {
  return new Server(http, { serveClient: false, maxHttpBufferSize: FRAME_LIMIT_BYTES, cors: { origin: '*' } });
}

function languageOfSocket({ handshake }: Socket): Language {
  return languageOf(handshake.auth.language ?? handshake.headers['accept-language']);
}

/** Stops reading from a client that is over its rate, because even refusing its events takes the server's time. */
function pauseReading({ conn }: Socket): void {
  const { socket } = conn.transport as unknown as { socket?: Pausable };
  if (!socket || socket.isPaused) return;
  socket.pause();
  setTimeout(() => socket.resume(), OVER_RATE_PAUSE_MS).unref();
}

/** Returns the function that answers the events under way and then closes every socket. */
export function registerSockets(
  io: Server,
  ctx: Context,
  authenticator: Authenticator,
  metrics?: Metrics,
): () => Promise<void> {
  const handlers = new Map<unknown, EventHandler>(
    ctx.modules.flatMap((module) => module.events ?? []).map((handler) => [handler.event.name, handler]),
  );
  const underWay = new Set<Promise<unknown>>();
  let isClosing = false;

  function track(work: Promise<unknown>): void {
    underWay.add(work);
    void work.then(() => underWay.delete(work));
  }

  async function admit(socket: Socket): Promise<void> {
    const token: unknown = socket.handshake.auth.token;
    const signInId = typeof token === 'string' && (await authenticator.signInOf(token));
    if (signInId) await ctx.limiter.consume(CONNECT_RATE, signInId);
    socket.data = requireAccess('read', signInId ? await authenticator.viewerOf(signInId, true) : null);
  }

  async function answer(
    socket: Socket,
    language: Language,
    handler: EventHandler | undefined,
    input: unknown,
  ): Promise<unknown> {
    const { id, signInId } = socket.data as Viewer;
    const start = performance.now();
    let outcome = 'ok';
    try {
      await ctx.limiter.consume(handler?.rate ?? EVENT_RATE, id);
      if (!handler) throw new Refusal(commonErrors.not_found);
      const viewer = requireAccess(handler.event.access, await authenticator.viewerOf(signInId, false));
      const payload = parseInput(handler.event.payload, input, language);
      return compiled(handler.event.ack).parse(await handler.run({ ctx, viewer, payload, socket } as never));
    } catch (error) {
      const refusal = toRefusal(error, ctx.log);
      if (refusal.kind === commonErrors.rate_limited) pauseReading(socket);
      outcome = refusal.kind.code;
      return { error: refusal.describe(language) };
    } finally {
      metrics?.observeEvent(handler?.event.name ?? 'other', outcome, performance.now() - start);
    }
  }

  io.use((socket, next) => {
    // A closed transport, unlike a refusal, tells the app to try again.
    if (isClosing) return void socket.conn.close();
    track(
      admit(socket).then(
        () => next(),
        (error: unknown) => {
          const detail = toRefusal(error, ctx.log).describe(languageOfSocket(socket));
          next(Object.assign(new Error(detail.code), { data: detail }));
        },
      ),
    );
  });

  io.on('connection', (socket) => {
    const { id, signInId } = socket.data as Viewer;
    const language = languageOfSocket(socket);
    void socket.join([memberChannel(id), signInChannel(signInId)]);
    // A sign-out or a ban between `admit` and the join above found no socket to close, so it is closed here.
    authenticator.viewerOf(signInId, false).then(
      (viewer) => (!viewer || viewer.accountState === 'banned') && socket.disconnect(true),
      () => socket.conn.close(),
    );

    socket.onAny((name: unknown, ...args: unknown[]) => {
      // The event is left unacknowledged, so the app sends it again after it has reconnected.
      if (isClosing) return;
      const acknowledge = typeof args.at(-1) === 'function' ? (args.pop() as (reply: unknown) => void) : undefined;
      track(answer(socket, language, handlers.get(name), args[0]).then(acknowledge));
    });
  });

  return async () => {
    isClosing = true;
    await Promise.all(underWay);
    // Apps reconnect after a closed transport, but not after a disconnect. A transport sends its queued events before
    // it closes.
    for (const { conn } of io.of('/').sockets.values()) conn.close();
    await setImmediate();
    io.engine.close();
  };
}
