import { join } from 'node:path';
import type { FastifyInstance } from 'fastify';
import { createServer } from 'vite';

/** Serves the web app from its source, on the API's own port, reloading as it is edited. */
export async function serveLiveWebApp(http: FastifyInstance): Promise<void> {
  const vite = await createServer({
    configFile: join(import.meta.dirname, '../app/vite.config.mts'),
    // Bundling the config would write a passing file, which the watcher takes for an edit.
    configLoader: 'native',
    clearScreen: false,
    logLevel: 'warn',
    server: { middlewareMode: true, ws: { server: http.server } },
  });
  http.get('/app', (_, reply) => reply.redirect('/app/'));
  http.get('/app/*', (request, reply) => {
    reply.hijack();
    // Live reload needs an inline script.
    reply.raw.removeHeader('content-security-policy');
    vite.middlewares(request.raw, reply.raw);
  });
}
