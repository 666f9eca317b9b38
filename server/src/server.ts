import cookie from '@fastify/cookie';
import fastify, { type FastifyInstance } from 'fastify';
import { addTokenVerification } from './accounts/authenticate';
import { describeFailure } from './failure';
import { features } from './features';
import { addAdmissionControl } from './http/admission';
import { enableDraining } from './http/draining';
import { answerError, answerUnknownRoute } from './http/errors';
import { requireCurrentApp, requireTls } from './http/gates';
import { maxBodyBytes } from './http/guards';
import { openApiRoute } from './http/openapi';
import { createRefusalLogger } from './http/refusal-log';
import { getRequestId, sendRequestId } from './http/request-ids';
import { addRoutes, type Route } from './http/route';
import { setSecurityHeaders } from './http/security-headers';
import { serveWebApp } from './http/web-app';
import { closeParserPool } from './imports/parser-pool';
import { startJobRunner } from './job-runner';
import { type PhoneApps, servePhoneLinks } from './phone-links/routes';
import { type Parts, type Services, servicesFrom } from './services';

export interface ServerOptions extends Parts {
  tls?: { cert: Buffer; key: Buffer };
  /** The addresses or ranges of the proxies whose forwarding headers are believed. */
  trustedProxies?: string[];
  phoneApps?: PhoneApps;
  /** The limit for each user, across all servers. */
  requestsPerMinute?: number;
  /** The built web app, to serve under `/app/`. */
  webAppDir?: string;
  /** Takes the log, one line of JSON at a time. */
  logTo: { write(line: string): void };
}

export interface Server {
  http: FastifyInstance;
  services: Services;
  routes: readonly Route[];
  startJobs(): Promise<{ stop(): Promise<void> }>;
  /** Fails the readiness check for `drainMs`, then closes `http` once the requests in flight have finished. */
  drainRequests(drainMs: number): Promise<void>;
}

export async function buildServer(options: ServerOptions): Promise<Server> {
  const { tls, trustedProxies, phoneApps = {}, requestsPerMinute, webAppDir, logTo, ...parts } = options;
  const services = servicesFrom(parts);
  const http: FastifyInstance = fastify({
    ...(tls && { https: tls }),
    trustProxy: trustedProxies ?? false,
    bodyLimit: maxBodyBytes,
    // Long enough for 20 MB over a poor mobile signal.
    requestTimeout: 15 * 60_000,
    // At `info`, fastify would log each URL, and a URL can hold a search.
    logger: { level: 'warn', stream: logTo, serializers: { err: describeFailure as never } },
    // A malformed URL is refused before any hook runs.
    frameworkErrors: (error, request, reply) =>
      setSecurityHeaders(request, reply, () => answerError(error, request, reply)),
    genReqId: getRequestId,
    return503OnClosing: false,
  });
  http.setErrorHandler(answerError);
  http.setNotFoundHandler(answerUnknownRoute);

  await http.register(cookie);
  http.addHook('onRequest', setSecurityHeaders);
  http.addHook('onRequest', sendRequestId);
  addTokenVerification(http, services);
  const drainRequests = enableDraining(http);
  if (trustedProxies) http.addHook('onRequest', requireTls);
  http.addHook('onRequest', requireCurrentApp);
  addAdmissionControl(http, services, requestsPerMinute);
  http.addHook('onClose', () => closeParserPool(services));
  http.addHook('onResponse', createRefusalLogger(services));

  const featureRoutes = features.flatMap((feature) => feature.routes ?? []);
  const routes = [...featureRoutes, openApiRoute(featureRoutes)];
  await addRoutes(http, services, routes);
  http.get('/', (_, reply) => reply.redirect('/app/'));
  servePhoneLinks(http, phoneApps);
  if (webAppDir) await serveWebApp(http, webAppDir);

  const jobs = features.flatMap((feature) => feature.jobs ?? []);
  const startJobs = () => startJobRunner(services, jobs, http.log);

  return { http, services, routes, startJobs, drainRequests };
}
