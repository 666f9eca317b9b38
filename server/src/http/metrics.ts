import fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Parts } from '../services';

/**
 * Instruments `http`, and returns a separate server for Prometheus, so that the public port never exposes metrics.
 * Labels hold a route's pattern and no value from a request.
 */
export function createMetricsServer(http: FastifyInstance, { store, files }: Parts): FastifyInstance {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });

  const requestDuration = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Response time',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.25, 1, 2.5, 10],
    registers,
  });
  http.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    requestDuration.observe({ method, route: routeOptions.url ?? 'unknown', status: statusCode }, elapsedTime / 1000);
    done();
  });

  const createGauge = (name: string, help: string, labelNames: string[] = []) =>
    new Gauge({ name, help, labelNames, registers });
  const dependencyUp = createGauge('compliance_up', 'Whether the database or the volume responds', ['dependency']);
  const waitingRequests = createGauge('compliance_requests_waiting', 'Requests waiting for a database connection');
  const jobCounts = createGauge('compliance_jobs', 'Jobs in the queue that all servers share', ['state']);
  const freeBytes = createGauge('compliance_volume_free_bytes', 'Free space on the file volume');

  return fastify().get('/metrics', async (_request, reply) => {
    waitingRequests.set(store.countWaitingRequests());
    const [jobs, volume] = await Promise.allSettled([store.countJobs(), files.getFreeBytes()]);
    dependencyUp.set({ dependency: 'database' }, Number(jobs.status === 'fulfilled'));
    dependencyUp.set({ dependency: 'volume' }, Number(volume.status === 'fulfilled'));
    if (jobs.status === 'fulfilled') {
      for (const [state, count] of Object.entries(jobs.value)) jobCounts.set({ state }, count);
    }
    if (volume.status === 'fulfilled') freeBytes.set(volume.value);
    return reply.type(registry.contentType).send(await registry.metrics());
  });
}
