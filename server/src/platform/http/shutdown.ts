import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

/** Well inside the ten seconds that container runtimes allow before they kill. */
const GRACE_MS = 5000;

/**
 * Makes the function that stops serving. Requests under way finish while `closeSockets` runs, and
 * a client that holds on past the grace period is cut off.
 */
export function prepareShutdown(http: FastifyInstance): (closeSockets?: () => Promise<void>) => Promise<void> {
  const connections = new Set<Socket>();
  http.server.on('connection', (connection) => {
    connections.add(connection);
    connection.once('close', () => connections.delete(connection));
  });

  return async (closeSockets) => {
    // Node closes only those that are idle at the start, not those that finish a request later.
    const tidy = setInterval(() => http.server.closeIdleConnections(), 50);
    const deadline = setTimeout(() => connections.forEach((connection) => connection.destroy()), GRACE_MS);
    await Promise.all([http.close(), closeSockets?.()]);
    clearInterval(tidy);
    clearTimeout(deadline);
  };
}
