import { randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import type { onRequestHookHandler } from 'fastify';

/** Keeps a proxy's `X-Request-Id`, so that both logs can be joined. The id is logged, so it must be hexadecimal. */
export function getRequestId({ headers }: IncomingMessage): string {
  const header = headers['x-request-id'];
  return typeof header === 'string' && /^[\da-f-]{16,64}$/.test(header) ? header : randomUUID();
}

export const sendRequestId: onRequestHookHandler = (request, reply, done) => {
  reply.header('x-request-id', request.id);
  done();
};
