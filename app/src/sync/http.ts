import { Problem, type ProblemDetails } from '@compliance/domain/records/problem';
import { version } from '../../package.json';
import type { Owner, UploadRequest } from '../device';
import type { Context } from './context';
import { connectionChanged } from './state';

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

type Param = string | number | boolean;
export type Params = Readonly<Record<string, Param | readonly Param[] | null | undefined>>;

/** Parameters go in order of name, and empty ones are left out, so that one question has one URL. */
export function urlOf(path: string, params: Params = {}): string {
  const pairs = Object.keys(params)
    .sort()
    .flatMap((name) => [params[name] ?? []].flat().flatMap((value) => (value === '' ? [] : [[name, String(value)]])));
  return pairs.length === 0 ? path : `${path}${path.includes('?') ? '&' : '?'}${new URLSearchParams(pairs)}`;
}

export const unreachable = () => new Problem(0, 'The server cannot be reached. Check your connection and try again.');

export const hasStatus = (error: unknown, ...statuses: number[]): error is Problem =>
  error instanceof Problem && statuses.includes(error.status);

export const isUnreachable = (error: unknown): boolean => hasStatus(error, 0);

interface Reply {
  status: number;
  body: string;
  etag?: string | null;
}

function parse(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Our server answers in JSON, and refuses with problem details. Anything else came from something in between. */
function bodyOf(reply: Reply | null): unknown {
  if (!reply) throw unreachable();
  if (reply.body === '' && (reply.status === 202 || reply.status === 204)) return null;
  const body = parse(reply.body);
  if (reply.status >= 200 && reply.status < 300 && body !== undefined) return body;
  const { type: _type, title: _title, status, detail, ...extras } = (body ?? {}) as Partial<ProblemDetails>;
  throw status === reply.status && typeof detail === 'string' ? new Problem(status, detail, extras) : unreachable();
}

/** The server gives up on its database after 10 s, so a longer silence is the network's. */
const patienceMs = { quick: 15_000, slow: 45_000 };

export interface FileRequest extends Pick<UploadRequest, 'method' | 'onProgress'> {
  path: string;
  keptId: string;
  mimeType: string;
}

/** Single exchanges with the server. Each answers the reply's body or throws a `Problem`. */
export function createHttp({ device, surroundings, dispatch, getState }: Context) {
  const headersFor = (token: string | undefined, contentType: string | undefined) => ({
    accept: 'application/json',
    'x-app-version': version,
    ...(token && { authorization: `Bearer ${token}` }),
    ...(contentType && { 'content-type': contentType }),
  });

  async function exchange(
    method: Method,
    url: string,
    body: unknown,
    token: string | undefined,
    extraHeaders: Record<string, string>,
  ): Promise<Reply | null> {
    const abort = new AbortController();
    const callOff = surroundings.later(
      patienceMs[method === 'GET' || url.startsWith('/auth/') ? 'quick' : 'slow'],
      () => abort.abort(),
    );
    try {
      const response = await surroundings.fetch(device.serverUrl + url, {
        method,
        headers: {
          ...headersFor(token, body === undefined ? undefined : 'application/json'),
          ...extraHeaders,
        },
        body: JSON.stringify(body),
        signal: abort.signal,
      });
      return { status: response.status, body: await response.text(), etag: response.headers.get('etag') };
    } catch {
      return null;
    } finally {
      callOff();
    }
  }

  /** The latest response that had an `ETag`. Only `/people` has one, because it is large and is read on most screens. */
  let tagged: { url: string; etag: string; body: unknown } | undefined;

  async function fetchBody(method: Method, url: string, body: unknown, token?: string, idempotencyKey?: string) {
    const cached = tagged?.url === url ? tagged : undefined;
    const reply = await exchange(method, url, body, token, {
      ...(idempotencyKey && { 'idempotency-key': idempotencyKey }),
      ...(cached && { 'if-none-match': cached.etag }),
    });
    if (cached && reply?.status === 304) return cached.body;
    const responseBody = bodyOf(reply);
    if (reply?.etag) tagged = { url, etag: reply.etag, body: responseBody };
    return responseBody;
  }

  function requireNetwork() {
    if (!getState().connection.connected) throw unreachable();
  }

  return {
    async request<T>(method: Method, url: string, body?: unknown, token?: string, idempotencyKey?: string): Promise<T> {
      requireNetwork();
      try {
        const answer = await fetchBody(method, url, body, token, idempotencyKey);
        dispatch(connectionChanged({ reachable: true, ...(token && { tooOld: false }) }));
        return answer as T;
      } catch (error) {
        dispatch(
          connectionChanged({ reachable: !isUnreachable(error), ...(hasStatus(error, 426) && { tooOld: true }) }),
        );
        throw error;
      }
    },

    /** A large file can fail on a link that still carries small requests, so its failure does not mean offline. */
    async upload<T>(owner: Owner, { path, keptId, mimeType, ...request }: FileRequest, token: string): Promise<T> {
      requireNetwork();
      const whole = { ...request, url: device.serverUrl + path, headers: headersFor(token, mimeType) };
      return bodyOf(await device.files.upload(owner, keptId, whole).catch(() => null)) as T;
    },
  };
}

export type Http = ReturnType<typeof createHttp>;
