import { admissionOf } from '../../../server/src/accounts/refresh';
import { startSignIn } from '../../../server/src/accounts/sign-ins';
import { asSystem, loadOrganisation } from '../../../server/src/context';

export const problem = (status, detail = 'Made up by the test.', more = {}) => ({
  status,
  body: JSON.stringify({ type: 'about:blank', title: 'Error', status, detail, ...more }),
});

const page = (status) => ({ status, body: '<!doctype html><title>Sign in to Guest Wi-Fi</title>' });

/** What can befall a request. Each is given the way to the server, and answers a reply or null for none. */
export const mishaps = {
  'lost request': async () => null,
  'lost reply': (serve) => serve().then(() => null),
  '401': async (serve, { headers }) => (headers.authorization ? problem(401) : serve()),
  '503': async () => problem(503, 'The service is unavailable. Try again shortly.', { retryAfterSeconds: 5 }),
  'Wi-Fi sign-in page': async () => page(200),
  'Wi-Fi sign-in page with 401': async () => page(401),
  "someone else's JSON": async () => ({ status: 200, body: '{"id":"portal","ok":true}' }),
  'proxy timing out': (serve) => serve().then(() => page(504)),
};

/** The way from one device to the real server, with the device's cookie jar. It opens no socket. */
export function createNetwork(server, people) {
  const { services } = server;
  let cookie = '';

  /** Hashing a password would take most of a schedule's time, so a sign-in starts from a new refresh token. */
  async function withoutPassword(request) {
    const { email, cookie: wantsCookie } = JSON.parse(request.body);
    const { user } = people.find((person) => person.email === email);
    const { refreshToken } = await asSystem(services, user.orgId, async (work) => {
      const signIn = await startSignIn(work, user, { kind: wantsCookie ? 'browser' : 'app', device: 'Simulated' });
      return admissionOf(services, signIn, user, await loadOrganisation(work));
    });
    const body = JSON.stringify(wantsCookie ? { cookie: true } : { refreshToken });
    return { ...request, path: '/auth/refresh', body, cookie: refreshToken };
  }

  return {
    describe: (url, { method, headers, body }) => ({
      path: url.replace(server.url, ''),
      method,
      headers,
      body,
      cookie,
    }),

    async serve(sent) {
      const request = sent.path === '/auth/sign-in' ? await withoutPassword(sent) : sent;
      const { method, path: url, headers, body: payload } = request;
      const reply = await server.http.inject({ method, url, headers, payload, cookies: { 'sign-in': request.cookie } });
      return { status: reply.statusCode, body: reply.body, etag: reply.headers.etag, cookie: reply.cookies[0]?.value };
    },

    receive(reply) {
      cookie = reply.cookie ?? cookie;
      return {
        status: reply.status,
        headers: new Headers(reply.etag && { etag: reply.etag }),
        text: async () => reply.body,
      };
    },
  };
}
