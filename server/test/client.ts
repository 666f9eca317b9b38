import supertest from 'supertest';
import { files } from './samples';

const requestTimeoutMs = 120_000;

/**
 * Calls the API with the token that `token()` gives, if any. `get`, `post`, `put`, `patch` and `delete` answer
 * supertest's request. `read`, `create`, `change` and `upload` expect success, and answer the body.
 */
export function apiClient(url, token = () => undefined) {
  const call = (method) => (path, body) => {
    const request = supertest(url)[method](path.replace(url, '')).timeout(requestTimeoutMs);
    const accessToken = token();
    if (accessToken) request.auth(accessToken, { type: 'bearer' });
    return body === undefined ? request : request.send(body);
  };
  const bodyOf = async (request) => {
    const { ok, status, body } = await request;
    if (!ok) throw new Error(`${request.method} ${request.url} answered ${status}: ${body.detail}`);
    return body;
  };
  const [get, post, put, patch] = ['get', 'post', 'put', 'patch'].map(call);
  const sendBytes = ({ storageKey }, bytes) => put(`/files/${storageKey}`).type('application/octet-stream').send(bytes);

  return {
    token,
    get,
    post,
    put,
    patch,
    delete: call('delete'),
    sendBytes,
    read: (path, query = {}) => bodyOf(get(path).query(query)),
    create: (path, body = {}) => bodyOf(post(path, body)),
    /** Changes the record at `path` as it now stands. */
    change: async (path, changes) =>
      bodyOf(patch(path, { updatedAt: (await bodyOf(get(path))).updatedAt, ...changes })),
    async upload({ bytes, ...file } = files.pdf) {
      return bodyOf(sendBytes(await bodyOf(post('/documents', { ...file, sizeBytes: bytes.length })), bytes));
    },
  };
}
