import { describeApi } from '../../test/describe-api';

describeApi(
  'the log of refused requests',
  (t) => {
    const readLastEntry = () => JSON.parse(t.log.at(-1));

    async function logFailedSignIn(email) {
      await t.anonymous.post('/auth/sign-in', { email, password: 'not the password' }).expect(401);
      return readLastEntry();
    }

    test('names the route, the caller and the network address', async () => {
      await t.staff.get('/risks?q=medication').expect(403);
      expect(readLastEntry()).toMatchObject({
        route: 'GET /risks',
        status: 403,
        ip: '127.0.0.1',
        orgId: t.org.id,
        subject: t.staff.user.authSubject,
      });
    });

    test('gives failed sign-ins for one e-mail address the same pseudonym', async () => {
      const { account } = await logFailedSignIn(t.staff.email);
      expect((await logFailedSignIn(t.staff.email.toUpperCase())).account).toBe(account);
      expect((await logFailedSignIn(t.admin.email)).account).not.toBe(account);
    });
  },
  { stores: ['memory'] },
);
