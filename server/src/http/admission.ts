import { Problem } from '@compliance/domain/records/problem';
import type { FastifyInstance } from 'fastify';
import { complaintPagePath } from '../complaint-page/address';
import type { Services } from '../services';
import { serviceBusy } from './errors';
import { livenessPath, readinessPath } from './health';
import { createRateLimiter, defaultRequestsPerMinute } from './rate-limit';

/** Limits on the queue for a database connection. Anonymous requests are shed first, so their flood stops no user. */
const maxQueueLength = { authenticated: 500, anonymous: 250 };

const sampleIntervalMs = 100;
const maxDelayMs = 1000;
const maxDelayedSamples = 5;

/** The event loop is overloaded after `maxDelayedSamples` consecutive delays, so that one long pause sheds nothing. */
function monitorEventLoop() {
  let lastSampleMs = performance.now();
  let delayedSampleCount = 0;
  const timer = setInterval(() => {
    const isDelayed = performance.now() - lastSampleMs > maxDelayMs;
    delayedSampleCount = isDelayed ? delayedSampleCount + 1 : 0;
    lastSampleMs = performance.now();
  }, sampleIntervalMs).unref();
  return { timer, isOverloaded: () => delayedSampleCount >= maxDelayedSamples };
}

export function requireAnonymousCapacity({ store }: Services): void {
  if (store.countWaitingRequests() >= maxQueueLength.anonymous) throw serviceBusy;
}

/** Before its body is read, rejects a request with 503 under overload, or with 429 past its user's rate limit. */
export function addAdmissionControl(
  http: FastifyInstance,
  services: Services,
  requestsPerMinute = defaultRequestsPerMinute,
): void {
  const rateLimiter = createRateLimiter(services, requestsPerMinute);
  const pruneTimer = setInterval(rateLimiter.pruneUsage, 60_000).unref();
  const eventLoop = monitorEventLoop();
  http.addHook('onClose', async () => {
    clearInterval(pruneTimer);
    clearInterval(eventLoop.timer);
  });

  http.addHook('onRequest', (request, _reply, done) => {
    const { method, url } = request;
    // A load balancer that removed a busy server would overload the others.
    if (url === livenessPath || url === readinessPath) return done();
    // A JSON error would replace the text that the sender typed. The route calls `requireAnonymousCapacity`.
    if (method === 'POST' && request.routeOptions.url === complaintPagePath) return done();

    const subject = request.claims?.sub;
    const queueLimit = subject ? maxQueueLength.authenticated : maxQueueLength.anonymous;
    if (eventLoop.isOverloaded() || services.store.countWaitingRequests() >= queueLimit) return done(serviceBusy);

    const retryAfterSeconds = subject ? rateLimiter.countRequest(subject) : 0;
    if (retryAfterSeconds > 0) {
      return done(new Problem(429, 'Too many requests. Try again in a minute.', { retryAfterSeconds }));
    }
    done();
  });
}
