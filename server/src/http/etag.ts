import { createHash } from 'node:crypto';
import type { FastifyReply, FastifyRequest } from 'fastify';

/** Sends `body` as JSON with an `ETag`, or sends 304 if the request's `If-None-Match` is that tag. */
export function sendWithEtag(request: FastifyRequest, reply: FastifyReply, body: object): FastifyReply {
  const json = JSON.stringify(body);
  // Weak, because a proxy that compresses the response would change a strong tag.
  const etag = `W/"${createHash('sha256').update(json).digest('base64url')}"`;
  reply.header('etag', etag);
  if (request.headers['if-none-match'] === etag) return reply.code(304).send();
  return reply.type('application/json').send(json);
}
