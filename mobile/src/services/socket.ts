import { commonErrors, type ErrorDetail } from '@hanin/contract/errors';
import { staleEvent, type Ack, type ClientEvent, type ServerEvent } from '@hanin/contract/events';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { io } from 'socket.io-client';
import type * as z from 'zod';
import { currentLanguage } from '@/i18n/language';
import { REQUEST_TIMEOUT_MS } from './api';
import { probe } from './connectivity';
import { refreshEverything } from './query-client';
import { refreshSoon } from './refresh-soon';
import { SERVER_URL } from './server-url';
import { currentSignIn, endSignIn } from './sign-in';

const RETRY_MS = 2000;

let sentToken: string | undefined;

/** The one connection, which feeds every room and every live screen. */
export const socket = io(SERVER_URL, {
  autoConnect: false,
  // Without HTTP polling, a load balancer need not send each client to the same server every time.
  transports: ['websocket'],
  auth(send) {
    sentToken = currentSignIn()?.token;
    send({ token: sentToken, language: currentLanguage(), batches: true });
  },
});

/** Returns the function that stops listening. */
export function onServerEvent<E extends ServerEvent>(
  event: E,
  listener: (payload: z.output<E['payload']>) => void,
): () => void {
  const name: string = event.name;
  // Events that were ready together come as one, with their payloads in an array.
  const onBatch = (batch: unknown): void => [batch].flat().forEach((each) => listener(each as z.output<E['payload']>));
  socket.on(name, onBatch);
  return () => void socket.off(name, onBatch);
}

/** Rejects if no acknowledgement comes. A refusal resolves, as `{ error }`. */
export function emit<E extends ClientEvent>(event: E, payload: z.input<E['payload']>): Promise<Ack<E>> {
  if (!socket.connected) return Promise.reject(new Error('Not connected'));
  return socket.timeout(REQUEST_TIMEOUT_MS).emitWithAck(event.name, payload);
}

/** Keeps the socket connected until the returned function is called. */
export function stayConnected(): () => void {
  let retry: ReturnType<typeof setTimeout> | undefined;
  const reconnect = (): void => void (socket.connected || socket.disconnect().connect());
  // socket.io retries a broken transport by itself, but not a connection that the server ended.
  const retryIfGivenUp = (): void => void (socket.active || (retry = setTimeout(reconnect, RETRY_MS)));

  function onConnect(): void {
    if (!onlineManager.isOnline()) void probe();
    // Events sent while the socket was disconnected are lost, so the cached data may be out of date.
    void refreshEverything();
  }
  function onConnectError(error: Error & { data?: ErrorDetail }): void {
    // Another tab may have changed the password, and handed over the new token since.
    if (error.data?.code === commonErrors.unauthenticated.code && sentToken === currentSignIn()?.token)
      void endSignIn();
    else retryIfGivenUp();
  }
  function onDisconnect(reason: string): void {
    if (reason === 'io server disconnect') socket.connect();
  }

  socket.on('connect', onConnect).on('connect_error', onConnectError).on('disconnect', onDisconnect).connect();
  const subscriptions = [
    onServerEvent(staleEvent, ({ topics }) => refreshSoon(topics)),
    onlineManager.subscribe((online) => (online ? reconnect() : socket.io.engine?.close())),
    focusManager.subscribe((focused) => focused && reconnect()),
  ];
  return () => {
    clearTimeout(retry);
    for (const unsubscribe of subscriptions) unsubscribe();
    socket.off('connect', onConnect).off('connect_error', onConnectError).off('disconnect', onDisconnect).disconnect();
  };
}
