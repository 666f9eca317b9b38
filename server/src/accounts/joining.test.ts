import { accountSteps, anEmail, behindProxy, codeIn, goodPassword, tablesHolding } from '../../test/accounts';
import { describeApi } from '../../test/describe-api';
import { createSetUpLink } from './set-up';

describeApi(
  'setting up and joining',
  (t) => {
    const { auth, accept, invite, signIn, clientOf, lastCode, mailTo } = accountSteps(t);
    const setUpBody = async (values = {}) => ({
      code: codeIn({ text: await createSetUpLink(t.services) }),
      organisation: { name: 'Jarrah Community Care', state: 'WA' },
      name: 'Morgan Featherstonehaugh',
      email: anEmail(),
      password: goodPassword,
      ...values,
    });
    const invitationOf = async ({ id }) => (await t.admin.read(`/users/${id}`)).invitation;
    const successes = async (requests) => (await Promise.all(requests)).filter(({ ok }) => ok);

    test('a set-up link makes one organisation and its admin, however many race for it', async () => {
      const body = await setUpBody();
      const [won, ...others] = await successes([1, 2, 3].map(() => auth('set-up', body)));
      expect(others).toEqual([]);
      expect(await clientOf(won.body).read('/me')).toMatchObject({
        user: { role: 'admin', email: body.email, notifications: true },
        organisation: { name: 'Jarrah Community Care', timeZone: 'Australia/Perth' },
      });
      await auth('set-up/check', { code: body.code }).expect(400);
      await signIn(body).expect(200);
    });

    test('a set-up link lasts 7 days', async () => {
      const body = await setUpBody();
      t.clock.advance({ days: 7 });
      await auth('set-up', body).expect(400);
    });

    test('short and very guessable passwords are refused, and do not spend the code', async () => {
      const body = await setUpBody();
      const weak = [
        'k7#qPz9!vB2xL0',
        'passwordpassword',
        'a'.repeat(200),
        '123456789012345',
        'qwertyuiopasdfgh',
        'JarrahCommunityCare1',
        'Featherstonehaugh1',
        body.email,
      ];
      for (const password of weak) {
        const reply = await auth('set-up', { ...body, password });
        expect([password, reply.body.errors?.[0].field]).toEqual([password, 'password']);
      }
      await auth('set-up', { ...body, password: ' crème brûlée on mondays ' }).expect(200);
      await signIn({ ...body, password: ' crème brûlée on mondays '.normalize('NFD') }).expect(200);
      await signIn({ ...body, password: 'crème brûlée on mondays' }).expect(401);
    });

    test('an invitation works once, for its own address, in any letter case', async () => {
      const invited = await invite({ role: 'compliance' });
      await accept({ ...invited, email: anEmail() }).expect(400);
      await auth('reset-password', { code: invited.code, password: goodPassword }).expect(400);
      const tries = [1, 2, 3, 4].map(() => accept({ ...invited, email: ` ${invited.email.toUpperCase()} ` }));
      expect((await successes(tries)).map(({ body }) => body.user)).toMatchObject([
        { id: invited.id, role: 'compliance' },
      ]);
      expect(await invitationOf(invited)).toBeNull();
    });

    test('an invitation lasts 7 days, and only the newest works', async () => {
      const invited = await invite();
      await t.admin.create(`/users/${invited.id}/invitation`);
      const code = await lastCode(invited);
      await accept(invited).expect(400);
      t.clock.advance({ days: 7, seconds: -1 });
      await auth('accept-invite/check', { code }).expect(200);
      t.clock.advance({ seconds: 1 });
      await accept({ ...invited, code }).expect(400);
      expect(await invitationOf(invited)).toBeNull();
    });

    test('a cancelled invitation is dead, and the address can be invited again', async () => {
      const invited = await invite();
      await t.admin.post('/users', { email: invited.email, role: 'staff' }).expect(400);
      await t.admin.patch(`/users/${invited.id}`, { active: false }).expect(200);
      const again = await invite({ email: invited.email, role: 'auditor' });
      await accept(invited).expect(400);
      expect((await accept(again)).body.user).toMatchObject({ id: invited.id, role: 'auditor' });
    });

    test('correcting the address moves the invitation to it', async () => {
      const invited = await invite();
      const corrected = await t.admin.change(`/users/${invited.id}`, { email: anEmail() });
      await accept({ ...corrected, code: invited.code }).expect(400);
      await accept({ ...corrected, code: await lastCode(corrected) }).expect(200);
    });

    test('an admin sees that the mail has not left, and every try carries the same code', async () => {
      const tries = jest.spyOn(t.mail, 'send');
      t.mail.down = true;
      const invited = await t.admin.create('/users', { email: anEmail(), role: 'staff' });
      await t.settle();
      const [[failed]] = tries.mock.calls;
      tries.mockRestore();
      expect(await invitationOf(invited)).toMatchObject({ mail: 'failed' });
      expect(JSON.stringify([invited, await t.admin.read('/users'), t.log])).not.toContain(codeIn(failed));
      if (t.sql) expect(await tablesHolding(t, codeIn(failed))).toEqual([]);

      t.mail.down = false;
      await t.hurry();
      expect(await mailTo(invited)).toEqual([failed]);
      expect(await invitationOf(invited)).toMatchObject({ mail: 'sent' });
      await accept({ ...invited, code: codeIn(failed) }).expect(200);
    });

    test("inviting another organisation's user looks like inviting a stranger", async () => {
      const { email } = (await t.provider()).auditor;
      const [known, stranger] = [await invite({ email }), await invite()];
      const { id, authSubject, code } = known;
      expect(known).toEqual({ ...stranger, id, authSubject, code, email, name: email.split('@')[0] });
    });

    test('one address joins two organisations, each with its own password', async () => {
      const elsewhere = await t.provider();
      const { email } = elsewhere.auditor;
      await accept(await invite({ email, role: 'auditor' })).expect(200);
      expect((await signIn({ email, password: goodPassword })).body.organisation.id).toBe(t.org.id);
      expect((await signIn(elsewhere.auditor)).body.organisation.id).toBe(elsewhere.id);
    });
  },
  behindProxy,
);
