import { extname } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Serves the built web app. Any path that is not a file is a screen, and gets the app's one page. */
export async function serveWebApp(http: FastifyInstance, root: string): Promise<void> {
  await http.register(fastifyStatic, { root, serve: false, cacheControl: false, preCompressed: true });
  http.get('/app', (_, reply) => reply.redirect('/app/'));
  http.get<{ Params: { '*': string } }>('/app/*', ({ params }, reply) => {
    const path = params['*'];
    // The build names everything under assets/ after its content.
    reply.header('cache-control', path.startsWith('assets/') ? 'public, max-age=31536000, immutable' : 'no-cache');
    return reply.sendFile(extname(path) ? path : 'index.html');
  });
}
