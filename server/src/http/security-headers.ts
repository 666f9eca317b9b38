import type { FastifyReply, FastifyRequest } from 'fastify';
import helmet from 'helmet';

// Built once. Fastify's plugin for helmet would build it again for every request.
const setHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      // react-native-web writes its styles at run time.
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", 'data:', 'blob:'],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
    },
  },
});

export const setSecurityHeaders = (request: FastifyRequest, reply: FastifyReply, done: () => void) =>
  setHeaders(request.raw, reply.raw, () => done());
