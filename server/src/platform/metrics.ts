import Fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Server } from 'socket.io';
import type { Cluster } from './cluster/cluster';

const BUCKETS = [0.002, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 1, 5];

export interface Metrics {
  /** Serves `/metrics`. It listens on a port of its own, so that no proxy rule can expose it by mistake. */
  server: FastifyInstance;
  observeEvent(event: string, outcome: string, milliseconds: number): void;
}

/** Labels are route patterns and event names, never anything that a client chose. */
export function createMetrics(http: FastifyInstance, io: Server, cluster: Cluster): Metrics {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  const histogram = (name: string, help: string, labelNames: string[]): Histogram =>
    new Histogram({ name, help, labelNames, buckets: BUCKETS, registers: [registry] });
  const gauge = (name: string, help: string, read: () => number): Gauge =>
    new Gauge({
      name,
      help,
      registers: [registry],
      collect() {
        this.set(read());
      },
    });

  const requests = histogram('http_request_duration_seconds', 'Time to answer', ['method', 'route', 'status']);
  const events = histogram('socket_event_duration_seconds', 'Time to acknowledge', ['event', 'outcome']);
  gauge('sockets_connected', 'Signed-in sockets on this process', () => io.of('/').sockets.size);
  gauge('cluster_peers', 'Other processes on this database', () => cluster.peerCount());
  gauge('cluster_linked', '1 while this process can hear the others', () => Number(cluster.isLinked()));

  http.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    requests.observe(
      { method, route: routeOptions.url ?? 'other', status: reply.statusCode },
      reply.elapsedTime / 1000,
    );
    done();
  });

  const server = Fastify({ forceCloseConnections: true });
  server.get('/metrics', async (_request, reply) => reply.type(registry.contentType).send(await registry.metrics()));
  return {
    server,
    observeEvent: (event, outcome, milliseconds) => events.observe({ event, outcome }, milliseconds / 1000),
  };
}
