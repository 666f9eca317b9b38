import { describeApi } from '../../test/describe-api';
import { acknowledge, approvedPolicy, draftPolicy, publish } from '../../test/policies';

describeApi('who reads a policy', (t) => {
  const toRead = async (user) => (await user.read('/policies', { view: 'toRead' })).items.map(({ title }) => title);
  const readersOf = async (policy, query) => (await t.auditor.read(`/policies/${policy.id}/readers`, query)).readers;
  const standingOf = async (policy, query) =>
    Object.fromEntries((await readersOf(policy, query)).map(({ name, ackAt }) => [name.split(' ')[0], ackAt !== null]));
  const readershipOf = async (policy, query) => (await t.auditor.read('/policies/readership', query))[policy.id];
  const employ = (user, position, more) =>
    t.compliance.create('/workers', { name: 'A worker', position, userId: user?.id, ...more });
  const noonOn = (day) => t.clock.set(`${day}T01:00:00.000Z`);

  test('everyone but auditors can acknowledge, once, and only the version in force', async () => {
    const draft = await draftPolicy(t);
    const path = `/policies/${draft.id}/acknowledgements`;
    await t.compliance.post(path).expect(400);
    await t.staff.post(path).expect(404);
    const policy = await publish(t, draft);

    const given = await Promise.all([t.staff, t.staff, t.staff, t.admin].map((user) => acknowledge(user, policy)));

    expect(new Set(given.map(({ id }) => id)).size).toBe(2);
    await t.auditor.post(path).expect(403);
    expect((await t.staff.read('/acknowledgements')).items).toMatchObject([{ userId: t.staff.id }]);
    await t.staff.get(`/policies/${policy.id}/readers`).expect(403);
    await publish(t, await t.compliance.create(`/policies/${policy.id}/versions`));
    await t.compliance.post(path).expect(400);
  });

  test('a policy waits for everyone, for some positions in any letter case, or for nobody', async () => {
    const left = await t.org.addUser('staff', { name: 'Lee Tran' });
    const worker = await employ(t.staff, 'support worker');
    await employ(left, 'Support worker', { endDate: '2027-01-06' });
    await employ(null, 'Support worker');
    await employ(t.admin, 'Director');
    const all = await approvedPolicy(t, { title: 'All' });
    const some = await approvedPolicy(t, { title: 'Some', audience: 'positions', positions: ['SUPPORT WORKER'] });
    const none = await approvedPolicy(t, { title: 'None', audience: 'nobody', positions: ['Director'] });

    expect(await Promise.all([t.staff, left, t.admin, t.auditor].map(toRead))).toEqual([
      ['All', 'Some'],
      ['All'],
      ['All'],
      [],
    ]);
    for (const user of [t.staff, t.admin]) await acknowledge(user, some);
    expect(await toRead(t.staff)).toEqual(['All']);
    expect(await t.compliance.read(`/policies/${some.id}/readers`)).toMatchObject({
      readers: [
        { userId: t.admin.id, mustRead: false },
        { userId: t.staff.id, mustRead: true },
      ],
      workersWithoutUser: 1,
    });
    expect(await t.auditor.read('/policies/readership')).toEqual({
      [all.id]: { required: 4, acknowledged: 0 },
      [some.id]: { required: 1, acknowledged: 1 },
      [none.id]: { required: 0, acknowledged: 0 },
    });

    noonOn('2027-02-01');
    await t.compliance.change(`/workers/${worker.id}`, { position: 'Driver' });
    expect(await readershipOf(some)).toEqual({ required: 0, acknowledged: 0 });
    expect(await readershipOf(some, { asAt: '2027-01-31' })).toEqual({ required: 1, acknowledged: 1 });
  });

  test('a renamed position keeps its reading list', async () => {
    const { id } = await t.compliance.create('/positions', { title: 'Carer' });
    await employ(t.staff, 'Carer');
    await approvedPolicy(t, { audience: 'positions', positions: ['carer'] });
    await t.compliance.change(`/positions/${id}`, { title: 'Support worker' });
    expect(await toRead(t.staff)).toEqual(['Privacy policy']);
  });

  test('"some positions" needs a position', async () => {
    await expect(draftPolicy(t, { audience: 'positions' })).rejects.toThrow('Choose at least one position.');
  });

  test("a disabled user's acknowledgement stays on record, but stands in for nobody else's", async () => {
    const policy = await approvedPolicy(t);
    await acknowledge(t.staff, policy);
    await t.admin.change(`/users/${t.staff.id}`, { active: false });

    expect(await readershipOf(policy)).toEqual({ required: 2, acknowledged: 0 });
    expect(await standingOf(policy)).toEqual({ Casey: false, Dana: false, Sam: true });
  });

  test('a reminder goes to the rest once a day, with a link and no content', async () => {
    await t.org.addUser('staff', { joinedAt: null });
    const policy = await approvedPolicy(t);
    await t.settle();
    t.mail.messages = [];
    await acknowledge(t.admin, policy);
    const remind = () => t.compliance.create(`/policies/${policy.id}/reminders`);

    expect(await remind()).toEqual({ reminded: 1 });
    await remind();
    await t.settle();
    expect(t.mail.messages).toMatchObject([
      { to: t.staff.email, text: expect.stringContaining(`/app/policies/${policy.id}`) },
    ]);
    expect(JSON.stringify(t.mail.messages)).not.toContain(policy.title);

    noonOn('2027-01-08');
    await remind();
    await t.settle();
    expect(t.mail.messages).toHaveLength(2);
  });

  test('a past day shows which version was in force, and who had read it', async () => {
    const first = await approvedPolicy(t);
    await acknowledge(t.staff, first);
    noonOn('2027-02-01');
    await acknowledge(t.admin, first);
    noonOn('2027-03-01');
    const second = await publish(t, await t.compliance.create(`/policies/${first.id}/versions`));
    noonOn('2027-04-01');
    await t.org.addUser('staff', { name: 'Lee Tran' });
    const january = { asAt: '2027-01-31' };

    expect((await t.admin.read('/policies', { view: 'inForce', ...january })).items).toMatchObject([
      { id: first.id, acknowledged: false },
    ]);
    expect(await standingOf(first, january)).toEqual({ Casey: false, Dana: false, Sam: true });
    expect(await readershipOf(first, january)).toEqual({ required: 3, acknowledged: 1 });
    await t.auditor.get(`/policies/${second.id}/readers`).query(january).expect(404);

    expect(await standingOf(first)).toEqual({ Casey: false, Dana: true, Sam: true });
    expect(await standingOf(second)).toEqual({ Casey: false, Dana: false, Lee: false, Sam: false });
  });

  test('a version that has since been archived is still "to read" on a past day', async () => {
    const { id } = await approvedPolicy(t);
    noonOn('2027-02-01');
    await t.admin.change(`/policies/${id}`, { status: 'archived' });

    expect(await t.admin.read(`/policies/${id}`, { asAt: '2027-01-31' })).toMatchObject({ toRead: true });
  });
});
