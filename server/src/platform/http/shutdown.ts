import type { Socket } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';

/** Well inside the ten seconds that container runtimes allow before they kill. */
const GRACE_MS = 5000;

function trackConnections(http: FastifyInstance): Set<Socket> {
  const connections = new Set<Socket>();
  http.server.on('connection', (connection) => {
    connections.add(connection);
    connection.once('close', () => connections.delete(connection));
  });
  return connections;
}

/** A handler goes on using the database after its client has hung up, when Node no longer waits for it. */
function trackHandlers(http: FastifyInstance): Set<Promise<unknown>> {
  const underWay = new Set<Promise<unknown>>();
  http.addHook('onRoute', (route) => {
    const { handler } = route;
    route.handler = function (request, reply): unknown {
      const result = handler.call(this, request, reply);
      if (result instanceof Promise) {
        const forget = (): boolean => underWay.delete(result);
        underWay.add(result);
        result.then(forget, forget);
      }
      return result;
    };
  });
  return underWay;
}

/**
 * Makes the function that stops serving; call it before any route is added. Requests under way finish
 * while `closeSockets` runs, and a client that holds on past the grace period is cut off.
 */
export function prepareShutdown(http: FastifyInstance): (closeSockets?: () => Promise<void>) => Promise<void> {
  const connections = trackConnections(http);
  const handlers = trackHandlers(http);

  return async (closeSockets) => {
    // Node closes only the connections that are idle now, and not those that finish a request later.
    const tidy = setInterval(() => http.server.closeIdleConnections(), 50);
    const deadline = setTimeout(GRACE_MS, undefined, { ref: false });
    void deadline.then(() => connections.forEach((connection) => connection.destroy()));
    await Promise.all([http.close(), closeSockets?.()]);
    await Promise.race([Promise.allSettled(handlers), deadline]);
    clearInterval(tidy);
  };
}
