import { setTimeout } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import { serviceBusy } from './errors';
import { readinessPath } from './health';

/**
 * Returns a function that closes `http` without failing a request. For `drainMs` the server still serves everything,
 * but fails its readiness check and closes each connection after the response. It then stops listening and waits for
 * the requests in flight.
 */
export function enableDraining(http: FastifyInstance): (drainMs: number) => Promise<void> {
  let isDraining = false;
  http.addHook('onRequest', (request, reply, done) => {
    if (!isDraining) return done();
    reply.header('connection', 'close');
    done(request.routeOptions.url === readinessPath ? serviceBusy : undefined);
  });

  return async (drainMs) => {
    isDraining = true;
    await setTimeout(drainMs);
    // Node closes idle connections only once. One that becomes idle later would stay open for its keep-alive timeout.
    const timer = setInterval(() => http.server.closeIdleConnections(), 100);
    await http.close().finally(() => clearInterval(timer));
  };
}
