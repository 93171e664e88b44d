import type { Server as HttpServer } from 'node:http';
import { commonErrors } from '@hanin/contract/errors';
import type { Language } from '@hanin/contract/language';
import { Server, type Socket } from 'socket.io';
import { requireAccess, type Authenticator, type Viewer } from '../access';
import type { Context } from '../context';
import { languageOf } from '../http/language';
import type { EventHandler } from '../module';
import { EVENT_RATE } from '../rate-limit';
import { parseInput, Refusal, toRefusal } from '../refusal';
import { memberChannel, signInChannel } from './live';

/** A larger frame closes the connection. A smaller one that breaks a limit gets a refusal. */
const FRAME_LIMIT_BYTES = 1024 * 1024;

export function createSocketServer(http: HttpServer): Server {
  return new Server(http, { serveClient: false, maxHttpBufferSize: FRAME_LIMIT_BYTES, cors: { origin: '*' } });
}

function languageOfSocket({ handshake }: Socket): Language {
  return languageOf(handshake.auth.language ?? handshake.headers['accept-language']);
}

export function registerSockets(io: Server, ctx: Context, authenticator: Authenticator): void {
  const handlers = new Map<unknown, EventHandler>(
    ctx.modules.flatMap((module) => module.events ?? []).map((handler) => [handler.event.name, handler]),
  );

  async function admit(socket: Socket): Promise<void> {
    const token: unknown = socket.handshake.auth.token;
    const signInId = typeof token === 'string' && (await authenticator.signInOf(token));
    socket.data = requireAccess('read', signInId ? await authenticator.viewerOf(signInId, true) : null);
  }

  async function answer(socket: Socket, name: unknown, input: unknown): Promise<unknown> {
    const { id, signInId } = socket.data as Viewer;
    const language = languageOfSocket(socket);
    try {
      const handler = handlers.get(name);
      await ctx.limiter.consume(handler?.rate ?? EVENT_RATE, id);
      if (!handler) throw new Refusal(commonErrors.not_found);
      const viewer = requireAccess(handler.event.access, await authenticator.viewerOf(signInId, false));
      const payload = parseInput(handler.event.payload, input, language);
      return handler.event.ack.parse(await handler.run({ ctx, viewer, payload, socket } as never));
    } catch (error) {
      return { error: toRefusal(error, ctx.log).describe(language) };
    }
  }

  io.use((socket, next) => {
    admit(socket).then(
      () => next(),
      (error: unknown) => {
        const detail = toRefusal(error, ctx.log).describe(languageOfSocket(socket));
        next(Object.assign(new Error(detail.code), { data: detail }));
      },
    );
  });

  io.on('connection', (socket) => {
    const { id, signInId } = socket.data as Viewer;
    void socket.join([memberChannel(id), signInChannel(signInId)]);
    // A sign-out between `admit` and the join above found no socket to close. The sign-out wins.
    authenticator.viewerOf(signInId, false).then(
      (viewer) => viewer ?? socket.disconnect(true),
      () => socket.conn.close(),
    );

    socket.onAny((name: unknown, ...args: unknown[]) => {
      const acknowledge = typeof args.at(-1) === 'function' ? (args.pop() as (reply: unknown) => void) : undefined;
      void answer(socket, name, args[0]).then(acknowledge);
    });
  });
}
