import { accountSteps, anEmail, appCode, behindProxy, goodPassword, tablesHolding } from '../../test/accounts';
import { describeApi } from '../../test/describe-api';
import { servicesFrom } from '../services';
import { changeSecretKey } from './change-key';
import { signIn as signInWith } from './sign-in';

describeApi(
  'authenticator apps',
  (t) => {
    const { auth, accept, invite, signIn, session, refresh, lastCode, subjectsTo } = accountSteps(t);
    const codeNow = ({ secret }) => ({ authenticatorCode: appCode(secret, t.clock.now()) });
    async function enrol(user) {
      const enrolment = await user.create('/me/authenticator');
      await user.create('/me/authenticator/confirm', codeNow(enrolment));
      t.clock.advance({ seconds: 30 });
      return enrolment;
    }

    test('a change of key carries secrets and waiting mail over, and signs everyone out', async () => {
      const enrolment = await enrol(t.staff);
      await t.settle();
      t.mail.down = true;
      const invited = await t.admin.create('/users', { email: anEmail(), role: 'staff' });
      await t.settle();
      const [oldKey, secretKey] = [t.services.secretKey, 'the next key'];
      expect(await changeSecretKey(t.store, 'a wrong key', secretKey)).toEqual({ moved: 0, unreadable: 2 });
      expect(await changeSecretKey(t.store, oldKey, secretKey)).toEqual({ moved: 2, unreadable: 0 });
      expect(await changeSecretKey(t.store, oldKey, secretKey)).toEqual({ moved: 0, unreadable: 0 });
      await t.admin.get('/me').expect(401);
      const caller = { address: 'home', kind: 'app', device: 'A phone' };
      const { user } = await signInWith(
        servicesFrom({ ...t.services, secretKey }),
        { ...t.staff, ...codeNow(enrolment) },
        caller,
      );
      expect(user.id).toBe(t.staff.id);

      await changeSecretKey(t.store, secretKey, oldKey);
      t.mail.down = false;
      await t.hurry();
      await accept({ ...invited, code: await lastCode(invited) }).expect(200);
    });

    test('an offer counts only once a code confirms it, and nothing of it is stored in plain', async () => {
      const { secret, uri, recoveryCodes } = await t.staff.create('/me/authenticator');
      expect(new URL(uri).searchParams.get('secret')).toBe(secret);
      await t.staff.post('/me/authenticator/confirm', { authenticatorCode: recoveryCodes[0] }).expect(400);
      const other = await session(t.staff);
      await t.staff.post('/me/authenticator/confirm', codeNow({ secret })).expect(204);
      await other.get('/me').expect(401);
      await t.staff.post('/me/authenticator').expect(400);
      expect((await signIn(t.staff).expect(401)).body.code).toBe('authenticator_code_needed');
      expect(await subjectsTo(t.staff)).toEqual(['An authenticator app was added to your account']);
      for (const text of t.sql ? [secret, recoveryCodes[0].replaceAll('-', '')] : [])
        expect(await tablesHolding(t, text)).toEqual([]);
    });

    test('no code is accepted twice, even in a race, and none after its minute', async () => {
      const enrolment = await enrol(t.staff);
      for (const code of [codeNow(enrolment), { authenticatorCode: enrolment.recoveryCodes[3].toLowerCase() }]) {
        const replies = await Promise.all([signIn(t.staff, code), signIn(t.staff, code)]);
        expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
      }
      expect(await t.staff.read('/me/authenticator')).toEqual({ enrolled: true, recoveryCodesLeft: 7 });
      t.clock.advance({ seconds: 30 });
      const stale = codeNow(enrolment);
      t.clock.advance({ seconds: 60 });
      await signIn(t.staff, stale).expect(400);
    });

    test('five wrong codes stop the guessing, which a password reset neither skips nor restarts', async () => {
      const enrolment = await enrol(t.staff);
      for (const digit of '12345') await signIn(t.staff, { authenticatorCode: digit.repeat(6) }).expect(400);
      await t.settle();
      await auth('forgot-password', { email: t.staff.email });
      await auth('reset-password', { code: await lastCode(t.staff), password: goodPassword }).expect(200);
      const user = { ...t.staff, password: goodPassword };
      await signIn(user).expect(401);
      await signIn(user, codeNow(enrolment)).expect(429);
      await signIn(user, { authenticatorCode: enrolment.recoveryCodes[0] }).expect(200);

      await t.admin.delete(`/users/${user.id}/authenticator`).expect(204);
      await signIn(user, codeNow(await enrol(await session(user)))).expect(200);
    });

    test('new recovery codes replace the old, and removing the app leaves the password', async () => {
      const old = await enrol(t.staff);
      const fresh = await t.staff.create('/me/authenticator/recovery-codes');
      await signIn(t.staff, { authenticatorCode: old.recoveryCodes[0] }).expect(400);
      await signIn(t.staff, { authenticatorCode: fresh.recoveryCodes[0] }).expect(200);
      await t.staff.delete('/me/authenticator').expect(204);
      await signIn(t.staff).expect(200);
    });

    test('a role that requires one enrols at sign-in, and again after an admin resets it', async () => {
      const earlier = await session(t.compliance);
      await t.admin.change('/organisation', { authenticatorRoles: ['compliance'] });
      await refresh(earlier).expect(401);
      await signIn(t.staff).expect(200);
      expect((await accept(await invite({ role: 'compliance' })).expect(401)).body.code).toBe('enrolment_needed');

      const { enrolment } = (await signIn(t.compliance).expect(401)).body;
      const enrolled = await session(t.compliance, codeNow(enrolment));
      expect(enrolled.user.hasAuthenticator).toBe(true);
      await t.admin.delete(`/users/${t.compliance.id}/authenticator`).expect(204);
      await enrolled.get('/me').expect(401);
      await signIn(t.compliance, { authenticatorCode: enrolment.recoveryCodes[0] }).expect(400);
      expect((await signIn(t.compliance)).body.code).toBe('enrolment_needed');
      expect(await subjectsTo(t.compliance)).toContain('The authenticator app was removed from your account');
    });
  },
  behindProxy,
);
