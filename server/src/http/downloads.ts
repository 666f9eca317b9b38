import type { Readable } from 'node:stream';
import { Problem } from '@compliance/domain/records/problem';
import { create as contentDisposition } from 'content-disposition';
import type { FastifyReply } from 'fastify';
import { asSignedIn } from '../accounts/authenticate';
import type { Context } from '../context';
import type { Services } from '../services';
import type { Exchange } from './route';

const signedUrlSeconds = 5 * 60;

/** An address that opens `path`, query and all, as this user for a few minutes, for a download that can send no token. */
export function signedUrl({ signer, publicUrl }: Services, ctx: Context, path: string): string {
  const signature = signer.sign('download', { org: ctx.tx.orgId, sid: ctx.signInId, path }, signedUrlSeconds);
  return `${publicUrl}${path}${path.includes('?') ? '&' : '?'}signature=${signature}`;
}

/** One transaction as the user for whom the request's address was signed, if they are still signed in. */
export function asUrlHolder<T>(
  { services, request, query }: Pick<Exchange, 'services' | 'request' | 'query'>,
  work: (ctx: Context) => Promise<T>,
): Promise<T> {
  const claims = services.signer.verify<{ org: string; sid: string; path: string }>(
    'download',
    String(query.signature),
  );
  if (!claims || claims.path !== request.url.replace(/[?&]signature=[^&]*$/, '')) {
    throw new Problem(403, 'This link has expired or is not valid. Open the file again from the app.');
  }
  return asSignedIn(services, claims, work);
}

export function sendFile(
  reply: FastifyReply,
  file: { fileName: string; mimeType: string; bytes: Readable; sizeBytes?: number },
  type: 'inline' | 'attachment',
): FastifyReply {
  if (file.sizeBytes !== undefined) reply.header('content-length', file.sizeBytes);
  const name = file.fileName.replace(/[/\\]/g, '_');
  const fallback = name.replace(/[^\x20-\x7e]/g, '_');
  return reply
    .type(file.mimeType)
    .header('content-disposition', contentDisposition(name, { type, fallback }))
    .send(file.bytes);
}
