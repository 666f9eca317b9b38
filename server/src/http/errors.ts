import { STATUS_CODES } from 'node:http';
import { Problem, type ProblemDetails } from '@compliance/domain/records/problem';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { describeFailure } from '../failure';

const frameworkMessages: Readonly<Record<string, string>> = {
  FST_ERR_CTP_BODY_TOO_LARGE: 'The request is too large (max 1 MB).',
  FST_ERR_CTP_INVALID_MEDIA_TYPE: 'The body must be JSON, sent as application/json.',
  FST_ERR_CTP_INVALID_JSON_BODY: 'The body is not valid JSON.',
  FST_ERR_BAD_URL: 'The address is not a valid URL.',
};

/** A shared instance that is never logged, so that shedding a request costs almost nothing. */
export const serviceBusy = new Problem(503, 'The service is busy. Try again shortly.', { retryAfterSeconds: 5 });

function asProblem(error: unknown): Problem {
  if (error instanceof Problem) return error;
  const { statusCode = 500, code = '' } = Object(error) as Partial<FastifyError>;
  if (statusCode < 500) return new Problem(statusCode, frameworkMessages[code] ?? 'The request could not be read.');
  return new Problem(500, 'Something went wrong on the server.');
}

/** Logs a server error and sets the status and headers of `reply`. Returns the problem for the caller to send. */
export function prepareErrorReply(error: unknown, request: FastifyRequest, reply: FastifyReply): Problem {
  const problem = asProblem(error);
  const { status, extras, cause } = problem;
  if (status >= 500 && error !== serviceBusy) {
    const failure = describeFailure(cause ?? error);
    request.log.error({ route: `${request.method} ${request.routeOptions.url}`, status, failure }, 'A request failed');
  }
  if (extras.retryAfterSeconds) reply.header('retry-after', extras.retryAfterSeconds);
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  reply.code(status).header('cache-control', 'no-store');
  return problem;
}

/** Sends `error` as RFC 9457 problem details. */
export function answerError(error: unknown, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const { status, message, extras } = prepareErrorReply(error, request, reply);
  const title = STATUS_CODES[status] ?? 'Error';
  const details: ProblemDetails = { type: 'about:blank', title, status, detail: message, ...extras };
  return reply.type('application/problem+json').send(details);
}

export const answerUnknownRoute = (request: FastifyRequest, reply: FastifyReply) =>
  answerError(new Problem(404, 'There is nothing at this address.'), request, reply);
