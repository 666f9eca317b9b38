import { expiryOf } from '@compliance/domain/accounts/sign-in';
import { addMinutes, type Instant } from '@compliance/domain/time/dates';
import type { InjectOptions } from 'fastify';
import type { Server } from '../../server/src/server';

export interface ApiRecord {
  id: string;
  updatedAt: Instant;
}

export interface DemoFile {
  fileName: string;
  mimeType: string;
  bytes: Buffer;
  expiresAt?: string;
}

interface Session {
  accessToken: string;
  refreshToken: string;
  user: { id: string };
}

export type ApiClient = Awaited<ReturnType<typeof createApiClient>>;

const tokenRenewalMinutes = 10;

/** The history of sign-ins shows this as "Chrome on Windows". */
const userAgent = 'Mozilla/5.0 (Windows NT 10.0) Chrome/140.0';

/** Throws on a 4xx or 5xx response. */
export async function sendRequest({ http }: Server, request: InjectOptions) {
  const response = await http.inject({ ...request, headers: { 'user-agent': userAgent, ...request.headers } });
  if (response.statusCode >= 400) {
    throw new Error(`${request.method} ${request.url} returned ${response.statusCode}: ${response.body}`);
  }
  return response;
}

async function requestJson<T>(server: Server, request: InjectOptions): Promise<T> {
  const response = await sendRequest(server, request);
  return response.body ? response.json() : (undefined as T);
}

/** Opens a session by posting `credentials` to `authPath`, and renews it as the demo's clock advances. */
export async function createApiClient<Credentials extends { email: string; password: string }>(
  server: Server,
  authPath: string,
  credentials: Credentials,
) {
  const { clock } = server.services;
  const authenticate = (url: string, body: object) => requestJson<Session>(server, { method: 'POST', url, body });
  let session = await authenticate(authPath, credentials);
  let startedAt = clock.now();
  let renewedAt = startedAt;

  async function getAccessToken(): Promise<string> {
    const now = clock.now();
    if (now < addMinutes(renewedAt, tokenRenewalMinutes)) return session.accessToken;
    const isSessionExpiring = addMinutes(now, 1) > expiryOf('app', startedAt, renewedAt);
    if (isSessionExpiring) {
      session = await authenticate('/auth/sign-in', { email: credentials.email, password: credentials.password });
      startedAt = now;
    } else {
      session = await authenticate('/auth/refresh', { refreshToken: session.refreshToken });
    }
    renewedAt = now;
    return session.accessToken;
  }

  async function send<T = ApiRecord>(method: InjectOptions['method'], url: string, body?: object): Promise<T> {
    const headers = {
      authorization: `Bearer ${await getAccessToken()}`,
      ...(Buffer.isBuffer(body) && { 'content-type': 'application/octet-stream' }),
    };
    return requestJson<T>(server, { method, url, body, headers });
  }

  return {
    userId: session.user.id,
    send,
    post: <T = ApiRecord>(path: string, body: object = {}) => send<T>('POST', path, body),
    listRecords: async <T = ApiRecord>(path: string) => (await send<{ items: T[] }>('GET', path)).items,
    async updateRecord(path: string, changes: object): Promise<ApiRecord> {
      const { updatedAt } = await send('GET', path);
      return send('PATCH', path, { ...changes, updatedAt });
    },
    /** Returns the id of the new document. */
    async uploadFile({ bytes, ...metadata }: DemoFile): Promise<string> {
      const body = { ...metadata, sizeBytes: bytes.length };
      const { id, storageKey } = await send<ApiRecord & { storageKey: string }>('POST', '/documents', body);
      await send('PUT', `/files/${storageKey}`, bytes);
      return id;
    },
  };
}
