import { createHmac } from 'node:crypto';
import type { FastifyRequest, onResponseHookHandler } from 'fastify';
import { complaintPagePath } from '../complaint-page/address';
import type { Services } from '../services';
import { deriveKey } from '../signer';

/** A keyed hash of the e-mail address in a request under `/auth`, by which attempts on one account can be counted. */
function hashAccount({ secretKey }: Services, { routeOptions, body }: FastifyRequest): string | undefined {
  const { email } = Object(body) as { email?: unknown };
  if (!routeOptions.url?.startsWith('/auth/') || typeof email !== 'string') return undefined;
  const hmac = createHmac('sha256', deriveKey(secretKey, 'refusal-log'));
  return hmac.update(email.trim().toLowerCase()).digest('hex').slice(0, 16);
}

/** An anonymous complainant's browser requests the complaint page, and unknown paths such as icons. */
const mayBeComplainant = ({ routeOptions: { url } }: FastifyRequest) => url === undefined || url === complaintPagePath;

/** Logs each 4xx response by its route's pattern. The URL, the body and the message can hold record content. */
export function createRefusalLogger(services: Services): onResponseHookHandler {
  return (request, { statusCode: status }, done) => {
    if (status >= 400 && status < 500) {
      const entry = {
        route: `${request.method} ${request.routeOptions.url ?? '(unknown)'}`,
        status,
        ip: mayBeComplainant(request) ? undefined : request.ip,
        orgId: request.claims?.org,
        subject: request.claims?.sub,
        account: hashAccount(services, request),
      };
      request.log.warn(entry, 'A request was refused');
    }
    done();
  };
}
