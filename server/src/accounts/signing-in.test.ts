import {
  accountSteps,
  anAddress,
  anEmail,
  behindProxy,
  codeIn,
  goodPassword,
  tablesHolding,
} from '../../test/accounts';
import { describeApi } from '../../test/describe-api';
import { startTestServer } from '../../test/server';
import { asSystem } from '../context';
import { codes } from './codes';
import { minRefusalMs } from './sign-in';
import { signIns } from './sign-ins';

describeApi(
  'signing in',
  (t) => {
    const { auth, accept, invite, signIn, session, clientOf, refresh, lastCode, mailTo, subjectsTo } = accountSteps(t);
    const guess = ({ email }, from) => signIn({ email, password: 'a wrong guess' }, { from });
    const statusesOf = async (count, request) =>
      (await Promise.all(Array.from({ length: count }, request))).map(({ status }) => status).sort();
    const renew = async (tokens) => (await refresh(tokens).expect(200)).body;

    test('acceptance check 1: a user who was never invited gets the access message and no data', async () => {
      const { status, body } = await signIn({ email: anEmail(), password: goodPassword });
      expect([status, body.detail]).toEqual([401, 'Your organisation has not given you access.']);
      expect(Object.keys(body).sort()).toEqual(['detail', 'status', 'title', 'type']);
      await t.anonymous.get('/incidents').expect(401);
    });

    test('wrong, unknown, invited, disabled and ended all get the same reply', async () => {
      await t.admin.patch(`/users/${t.staff.id}`, { active: false }).expect(200);
      await t.admin.change(`/users/${t.auditor.id}`, { accessEndsOn: '2027-01-07' });
      t.clock.advance({ days: 1 });
      const tries = [
        guess({ email: anEmail() }),
        guess(t.admin),
        guess(await invite()),
        signIn(t.staff),
        signIn(t.auditor),
      ];
      expect(new Set((await Promise.all(tries)).map(({ text }) => text)).size).toBe(1);
    });

    test('a sign-in is logged, and the password is kept only as an Argon2id hash', async () => {
      await signIn({ ...t.staff, email: ` ${t.staff.email.toUpperCase()}` })
        .set('user-agent', 'okhttp/4')
        .expect(200);
      expect((await t.admin.read('/audit-log', { action: 'sign_in' })).items).toMatchObject([
        { userId: t.staff.id, particulars: { device: 'The Android app' } },
      ]);
      const [{ passwordHash }] = await t.store.directory.accountsOf(t.staff.email);
      expect(passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
    });

    test('a password that fits two organisations asks which', async () => {
      const elsewhere = await t.provider({ name: 'Wren Care' });
      await accept(await invite({ email: elsewhere.auditor.email }), elsewhere.auditor.password).expect(200);
      const { code, organisations } = (await signIn(elsewhere.auditor).expect(401)).body;
      expect([code, organisations.map(({ name }) => name).sort()]).toEqual([
        'organisation_needed',
        ['Banksia Supports', 'Wren Care'],
      ]);
      expect((await session(elsewhere.auditor, { orgId: elsewhere.id })).user.id).toBe(elsewhere.auditor.id);
      await signIn(t.staff, { orgId: elsewhere.id }).expect(401);
    });

    test('refresh tokens rotate, and an old one ends that sign-in alone', async () => {
      const [first, other] = [await session(t.staff), await session(t.staff)];
      t.clock.advance({ minutes: 15 });
      await first.get('/me').expect(401);
      const third = await renew(await renew(first));
      await refresh(first).expect(401);
      await refresh(third).expect(401);
      await t.anonymous.get('/me').auth(third.accessToken, { type: 'bearer' }).expect(401);
      await renew(other);
    });

    test('lost replies, however long ago, and two tabs end nothing', async () => {
      const first = await session(t.staff);
      await renew(first);
      t.clock.advance({ days: 25 });
      await renew(first);
      t.clock.advance({ days: 25 });
      const [one, two] = await Promise.all([renew(first), renew(first)]);
      await renew(one);
      await renew(await renew(two));
    });

    test('a stolen token is found out once thief and owner have both gone on', async () => {
      const first = await session(t.staff);
      const owners = await renew(first);
      t.clock.advance({ minutes: 2 });
      const thiefs = await renew(await renew(first));
      await refresh(owners).expect(401);
      await refresh(thiefs).expect(401);
    });

    test('signing out needs no access token, ends that one too, and can be repeated', async () => {
      const mine = await session(t.staff);
      await refresh({ refreshToken: mine.accessToken }).expect(401);
      expect(await statusesOf(2, () => auth('sign-out', { refreshToken: mine.refreshToken }))).toEqual([204, 204]);
      await mine.get('/me').expect(401);
      await refresh(mine).expect(401);
    });

    const cookieIn = ({ headers }) => headers['set-cookie'][0].split(';')[0];
    const withCookie = (path, reply) => auth(path, { cookie: true }).set('cookie', cookieIn(reply));

    test("a browser's token is in an HttpOnly cookie that no other site can use", async () => {
      const reply = await signIn(t.staff, { cookie: true }).expect(200);
      expect(Object.keys(reply.body).sort()).toEqual(['accessToken', 'organisation', 'user']);
      expect(reply.headers['set-cookie'][0]).toMatch(/HttpOnly; SameSite=Strict/);
      await withCookie('sign-out', reply).set('sec-fetch-site', 'same-site').expect(403);
      await withCookie('refresh', reply).set('origin', 'https://elsewhere.example').expect(403);
      await signIn(t.staff, { cookie: true }).set('sec-fetch-site', 'cross-site').expect(403);
      await t.anonymous
        .post('/auth/sign-out')
        .set('cookie', cookieIn(reply))
        .type('text')
        .send('{"cookie":true}')
        .expect(415);
      const renewed = await withCookie('refresh', reply).set('origin', t.url).expect(200);
      expect(cookieIn(await withCookie('sign-out', renewed).expect(204))).toBe('sign-in=');
      await withCookie('refresh', renewed).expect(401);
    });

    test.each([
      { cookie: true, idle: 12, absolute: 7 * 24 },
      { cookie: false, idle: 30 * 24, absolute: 90 * 24 },
    ])('a sign-in ends after $idle idle hours, or $absolute in all', async ({ cookie, idle, absolute }) => {
      const again = (reply) => (cookie ? withCookie('refresh', reply) : refresh(reply.body));
      const idler = await signIn(t.staff, { cookie });
      t.clock.advance({ hours: idle });
      await again(idler).expect(401);
      let busy = await signIn(t.staff, { cookie });
      for (let hours = idle - 1; busy.ok; hours += idle - 1) {
        t.clock.advance({ hours: idle - 1 });
        busy = await again(busy).expect(hours < absolute ? 200 : 401);
      }
    });

    test('a refusal is held back, so that its timing does not show how many accounts an address has', async () => {
      const startMs = performance.now();
      await signIn({ email: 'nobody@example.org', password: t.staff.password }).expect(401);
      // A lower bound, which a slow machine cannot fail. Timers may fire a little early.
      expect(performance.now() - startMs).toBeGreaterThan(minRefusalMs * 0.9);
    });

    test('an address gets ten guesses at an account, known or not, and shuts nobody else out', async () => {
      const office = anAddress();
      for (const target of [t.staff, { email: anEmail() }]) {
        expect(await statusesOf(12, () => guess(target, office))).toEqual([...Array(10).fill(401), 429, 429]);
      }
      await signIn(t.staff, { from: office.replace('::1', '::2') })
        .expect(429)
        .expect('retry-after', '900');
      await signIn(t.staff).expect(200);
      await signIn(t.compliance, { from: office }).expect(200);
      t.clock.advance({ minutes: 15 });
      await signIn(t.staff, { from: office }).expect(200);
    });

    test('a reset link works once, ends every sign-in, and lets its owner past the throttle', async () => {
      const [from, before] = [anAddress(), await session(t.staff)];
      await statusesOf(10, () => guess(t.staff, from));
      await auth('forgot-password', { email: t.staff.email }).expect(202);
      const body = { code: await lastCode(t.staff), password: goodPassword };
      expect(await statusesOf(2, () => auth('reset-password', body, from))).toEqual([200, 400]);
      await before.get('/me').expect(401);
      await signIn(t.staff).expect(401);
      await signIn({ ...t.staff, password: goodPassword }, { from }).expect(200);
      expect(await subjectsTo(t.staff)).toEqual(['Reset your password', 'Your password was changed']);
    });

    test('reset links last 30 minutes, go three at most, and never to someone without access', async () => {
      await t.admin.patch(`/users/${t.auditor.id}`, { active: false });
      const emails = [anEmail(), t.auditor.email, ...Array(5).fill(t.staff.email)];
      await Promise.all(emails.map((email) => auth('forgot-password', { email }).expect(202, '')));
      const sent = (await mailTo(t.staff)).map(codeIn);
      expect(t.mail.messages).toHaveLength(3);
      t.clock.advance({ minutes: 29 });
      for (const code of sent) await auth('reset-password/check', { code }).expect(200);
      t.clock.advance({ minutes: 1 });
      await auth('reset-password', { code: sent[0], password: goodPassword }).expect(400);
    });

    test('changing a password takes the old one, and ends the other sign-ins', async () => {
      const [here, there] = [await session(t.auditor), await session(t.auditor)];
      await here.post('/me/password', { currentPassword: 'not it', password: goodPassword }).expect(400);
      await here.post('/me/password', { currentPassword: t.auditor.password, password: goodPassword }).expect(204);
      await there.get('/me').expect(401);
      expect((await here.read('/me/sign-ins')).items).toMatchObject([{ current: true }]);
      await signIn({ ...t.auditor, password: goodPassword }).expect(200);
      expect(await subjectsTo(t.auditor)).toEqual(['Your password was changed']);
    });

    test('after 30 minutes a sensitive change asks for the password again', async () => {
      const admin = await session(t.admin);
      await admin.post('/users', { email: anEmail(), role: 'admin' }).expect(201);
      t.clock.advance({ minutes: 30 });
      const later = clientOf(await renew(admin));
      const refusals = await Promise.all([
        later.post('/users', { email: anEmail(), role: 'admin' }),
        later.patch(`/users/${t.staff.id}`, { active: false }),
        later.patch('/me', { email: anEmail(), updatedAt: later.user.updatedAt }),
        later.patch('/organisation', { authenticatorRoles: ['staff'], updatedAt: later.organisation.updatedAt }),
        later.post('/me/authenticator'),
      ]);
      expect(refusals.map(({ body }) => body.code)).toEqual(Array(5).fill('password_needed'));
      await later.post('/me/confirm-password', { password: 'not it' }).expect(400);
      await later.post('/me/confirm-password', { password: t.admin.password }).expect(204);
      await later.patch(`/users/${t.staff.id}`, { active: false }).expect(200);
    });

    test("users end their own sign-ins, and an admin ends another's", async () => {
      const phone = await session(t.staff);
      const { id } = (await phone.read('/me/sign-ins')).items.find(({ current }) => current);
      await t.compliance.delete(`/me/sign-ins/${id}`).expect(404);
      await t.staff.delete(`/me/sign-ins/${id}`).expect(204);
      await phone.get('/me').expect(401);
      expect((await t.admin.read(`/users/${t.staff.id}/sign-ins`)).items).toHaveLength(1);
      await t.admin.delete(`/users/${t.staff.id}/sign-ins`).expect(204);
      await t.staff.get('/me').expect(401);
    });

    test('the sweep removes what has run out, and nothing else', async () => {
      const ghost = { email: anEmail() };
      await Promise.all([session(t.staff), invite(), guess(ghost)]);
      if (t.sql) expect(await tablesHolding(t, ghost.email)).toEqual([]);
      t.clock.advance({ days: 1000 });
      const fresh = await invite();
      await t.runJob('sweep-accounts');
      const left = await asSystem(t.services, t.org.id, ({ tx }) => Promise.all([tx.count(signIns), tx.count(codes)]));
      expect(left).toEqual([4, 1]);
      if (t.sql) expect(await t.sql('TABLE tallies')).toEqual([]);
      await accept(fresh).expect(200);
    });
  },
  behindProxy,
);

test('over HTTPS the cookie is secure and bound to the host', async () => {
  const t = await startTestServer({ store: 'memory', publicUrl: 'https://compliance.example' });
  try {
    const { headers } = await accountSteps(t).signIn((await t.provider()).staff, { cookie: true });
    expect(headers['set-cookie'][0]).toMatch(
      /^__Host-sign-in=[^;]+; Max-Age=43200; Path=\/; HttpOnly; Secure; SameSite=Strict$/,
    );
  } finally {
    await t.close();
  }
});
