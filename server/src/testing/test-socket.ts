import type { Ack, ClientEvent, ServerEvent } from '@hanin/contract/events';
import { io, type Socket } from 'socket.io-client';
import type * as z from 'zod';

export interface TestSocket {
  raw: Socket;
  emit<E extends ClientEvent>(event: E, payload: z.input<E['payload']>): Promise<Ack<E>>;
  /** Every such event that the server has sent up to now. */
  received<E extends ServerEvent>(event: E): Promise<z.output<E['payload']>[]>;
  /** Everything that has arrived, as `[name, payload]`. */
  log: [string, unknown][];
}

/** By default it connects as the app does. */
export async function connectSocket(
  url: string,
  token: string,
  options: object = { batches: true },
): Promise<TestSocket> {
  const raw = io(url, { auth: { token, ...options }, transports: ['websocket'], reconnection: false, forceNew: true });
  const log: TestSocket['log'] = [];
  raw.onAny((name: string, batch: unknown) => [batch].flat().forEach((payload) => log.push([name, payload])));
  await new Promise<void>((resolve, reject) => raw.once('connect', resolve).once('connect_error', reject));
  return {
    raw,
    log,
    emit: (event, payload) => raw.emitWithAck(event.name, payload),
    async received(event) {
      // An answer travels behind whatever the server sent earlier, so no test has to sleep.
      if (raw.connected) await raw.emitWithAck('flush');
      return log
        .filter(([name]) => name === event.name)
        .map(([, payload]) => payload as z.output<(typeof event)['payload']>);
    },
  };
}
