import { dayOf } from '@compliance/domain/time/dates';
import { accountSteps, behindProxy, tablesHolding } from '../../test/accounts';
import { describeApi } from '../../test/describe-api';
import { anIncident, aTask } from '../../test/samples';

describeApi(
  'users, their organisation and deletion requests',
  (t) => {
    const { auth, invite, signIn, session, subjectsTo } = accountSteps(t);
    const edit = (by, { id, user }, changes) => by.patch(`/users/${id}`, { updatedAt: user.updatedAt, ...changes });

    /** Gives the compliance manager work, and answers a way to read who has it now. */
    async function giveWork() {
      const owner = t.compliance;
      const [open, done] = [await owner.create('/tasks', aTask(owner)), await owner.create('/tasks', aTask(owner))];
      await owner.change(`/tasks/${done.id}`, { status: 'done' });
      const risk = await owner.create('/risks', {
        title: 'Falls',
        category: 'Safety',
        likelihood: 2,
        consequence: 3,
        ownerId: owner.id,
      });
      await t.admin.change('/organisation', { incidentContactId: owner.id });
      return async () => ({
        open: (await t.admin.read(`/tasks/${open.id}`)).assigneeId,
        done: (await t.admin.read(`/tasks/${done.id}`)).assigneeId,
        risk: (await t.admin.read(`/risks/${risk.id}`)).ownerId,
        contact: (await t.admin.read('/organisation')).incidentContactId,
      });
    }

    test('a new role and disabling take effect on the next request, and enabling revives no sign-in', async () => {
      await t.staff.get('/risks').expect(403);
      await t.admin.patch(`/users/${t.staff.id}`, { role: 'compliance' }).expect(400);
      await edit(t.admin, t.staff, { role: 'compliance' }).expect(200);
      await t.staff.get('/risks').expect(200);
      await edit(t.admin, t.staff, { role: 'admin' }).expect(409);
      await t.admin.patch(`/users/${t.staff.id}`, { active: false }).expect(200);
      await t.staff.get('/me').expect(401);
      await t.admin.change(`/users/${t.staff.id}`, { active: true });
      await t.staff.get('/me').expect(401);
      await signIn(t.staff).expect(200);
    });

    test('disabling hands open work to the admin who asks, and leaves finished work alone', async () => {
      const holders = await giveWork();
      expect((await t.admin.read(`/users/${t.compliance.id}/holdings`)).items.map(({ count }) => count)).toEqual([
        1, 1, 1,
      ]);
      await t.admin.patch(`/users/${t.compliance.id}`, { active: false }).expect(200);
      expect(await holders()).toEqual({
        open: t.admin.id,
        done: t.compliance.id,
        risk: t.admin.id,
        contact: t.admin.id,
      });
    });

    test('a demotion hands over only what the new role cannot hold, to someone who can', async () => {
      const [holders, heir, elsewhere] = [await giveWork(), await t.org.addUser('compliance'), await t.provider()];
      for (const { id: successorId } of [t.staff, t.compliance, elsewhere.admin]) {
        const { body } = await edit(t.admin, t.compliance, { role: 'staff', successorId }).expect(400);
        expect(body.errors[0].field).toBe('successorId');
      }
      await edit(t.admin, t.compliance, { role: 'staff', successorId: heir.id }).expect(200);
      expect(await holders()).toEqual({
        open: t.compliance.id,
        done: t.compliance.id,
        risk: heir.id,
        contact: heir.id,
      });
      expect(await subjectsTo(heir)).toEqual(['Work has been handed over to you']);
    });

    test('the last admin cannot be demoted, disabled or anonymised, and an invited one does not count', async () => {
      await invite({ role: 'admin' });
      const { id, updatedAt } = await t.admin.create('/deletion-requests');
      const refusals = await Promise.all([
        edit(t.admin, t.admin, { role: 'staff' }),
        edit(t.admin, t.admin, { active: false }),
        t.admin.patch(`/deletion-requests/${id}`, { status: 'completed', updatedAt }),
      ]);
      expect(refusals.map(({ body }) => body.detail)).toEqual(
        Array(3).fill('This is the last admin. Make someone else an admin first.'),
      );
    });

    test.each([
      ['each other', { active: false }],
      ['each other', { role: 'staff' }],
      ['themselves', { role: 'staff' }],
    ])('when two admins remove %s at once with %j, one stays', async (whom, changes) => {
      const both = [t.admin, await t.org.addUser('admin')];
      const replies = await Promise.all(
        both.map((by, index) => edit(by, whom === 'themselves' ? by : both[1 - index], changes)),
      );
      expect(replies.filter(({ ok }) => ok)).toHaveLength(1);
      expect(
        (await t.staff.read('/people')).items.filter(({ role, active }) => role === 'admin' && active),
      ).toHaveLength(1);
    });

    test('/people returns 304 for its current ETag', async () => {
      const { headers } = await t.staff.get('/people');
      await t.staff.get('/people').set('if-none-match', headers.etag).expect(304);
    });

    test('/people returns the list for an outdated ETag', async () => {
      const { headers } = await t.staff.get('/people');
      await t.org.addUser('staff');
      await t.staff.get('/people').set('if-none-match', headers.etag).expect(200);
    });

    test("an auditor's access ends with its last day in the organisation's zone", async () => {
      await edit(t.admin, t.staff, { accessEndsOn: '2027-01-08' }).expect(400);
      await edit(t.admin, t.auditor, { accessEndsOn: '2027-01-06' }).expect(400);
      await edit(t.admin, t.auditor, { accessEndsOn: '2027-01-08' }).expect(200);
      t.clock.set('2027-01-08T23:59:59+11:00');
      await t.auditor.get('/incidents').expect(200);
      t.clock.advance({ seconds: 1 });
      await t.auditor.get('/incidents').expect(401);
      expect(await t.admin.change(`/users/${t.auditor.id}`, { role: 'staff' })).toMatchObject({ accessEndsOn: null });
      await t.auditor.get('/me').expect(401);
    });

    test('an auditor edits their own profile', async () => {
      await t.auditor.patch('/me', { notifications: false, updatedAt: t.auditor.user.updatedAt }).expect(200);
      expect((await t.auditor.read('/me')).user.notifications).toBe(false);
    });

    test('nobody changes their own role through their profile', async () => {
      await t.auditor.patch('/me', { role: 'admin', updatedAt: t.auditor.user.updatedAt }).expect(400);
    });

    test("a new time zone keeps each open task's date the day of its deadline", async () => {
      t.clock.set('2027-01-08T00:30:00+11:00');
      await t.staff.create('/incidents', anIncident({ reportable: true }));
      await t.admin.change('/organisation', { timeZone: 'Australia/Perth' });
      const { items } = await t.admin.read('/tasks');
      expect(items[0]).toMatchObject({ dueAt: '2027-01-08T13:30:00.000Z', dueDate: '2027-01-08' });
      for (const { dueAt, dueDate } of items) expect(dueDate).toBe(dayOf(dueAt, 'Australia/Perth'));
    });

    test('a user has one pending deletion request, which only they and admins see, and rejecting takes a reason', async () => {
      const [request, again] = await Promise.all([1, 2].map(() => t.auditor.create('/deletion-requests')));
      const path = `/deletion-requests/${request.id}`;
      expect(again).toMatchObject({ id: request.id, userId: t.auditor.id, status: 'pending' });
      await t.compliance.get(path).expect(404);
      await expect(t.admin.change(path, { status: 'rejected' })).rejects.toThrow('Give a reason');
      await t.admin.change(path, { status: 'rejected', reason: 'The audit is still open.' });
      await expect(t.admin.change(path, { status: 'completed' })).rejects.toThrow('already been decided');
      expect(await t.auditor.read(path)).toMatchObject({ reason: 'The audit is still open.', decidedBy: t.admin.id });
      expect(await subjectsTo(t.admin)).toEqual(['A deletion request is waiting']);
      expect(await subjectsTo(t.auditor)).toEqual(['Your deletion request was rejected']);
    });

    test("a deletion request's log entries are listed only for users who can read it", async () => {
      const { id } = await t.staff.create('/deletion-requests');

      expect((await t.admin.read('/audit-log', { entityId: id })).items).toHaveLength(1);
      expect((await t.compliance.read('/audit-log', { entityId: id })).items).toEqual([]);
    });

    test('completing a deletion request leaves no name or address anywhere, and keeps the records', async () => {
      const leaver = await t.org.addUser('staff', { name: 'Philippa Zwartbol', email: 'pzwartbol@first.example' });
      const incident = await (await session(leaver)).create('/incidents', anIncident());
      await leaver.create('/me/authenticator');
      t.mail.down = true;
      const married = { name: 'Philippa Quarrington', email: 'pquarrington@second.example' };
      await leaver.patch('/me', { ...married, updatedAt: leaver.user.updatedAt }).expect(200);
      await auth('forgot-password', { email: married.email });
      const request = await leaver.create('/deletion-requests');
      await t.settle();
      if (t.sql) expect(await tablesHolding(t, 'Philippa')).toEqual(['public.users']);

      await t.admin.change(`/deletion-requests/${request.id}`, { status: 'completed' });
      t.mail.down = false;
      await t.hurry();
      expect([await subjectsTo(leaver), await subjectsTo(married)]).toEqual([[], []]);
      await leaver.get('/me').expect(401);
      await signIn({ ...leaver, ...married }).expect(401);
      await expect(t.admin.change(`/users/${leaver.id}`, { active: true })).rejects.toThrow('anonymised');
      expect(await t.admin.read(`/incidents/${incident.id}`)).toMatchObject({
        description: incident.description,
        reporterId: leaver.id,
      });
      const shown = await Promise.all(
        ['/users', `/users?asAt=${leaver.user.updatedAt}`, '/audit-log'].map((path) => t.admin.read(path)),
      );
      expect(JSON.stringify(shown)).not.toMatch(/philippa|zwartbol|quarrington/i);
      if (!t.sql) return;
      for (const text of ['Philippa', 'Zwartbol', 'Quarrington', 'first.example', 'second.example'])
        expect(await tablesHolding(t, text)).toEqual([]);
      expect((await tablesHolding(t, leaver.id)).join()).not.toMatch(/passwords|authenticators|sign_ins|codes|mail/);
    });
  },
  behindProxy,
);
