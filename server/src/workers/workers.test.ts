import { describeApi, testStart } from '../../test/describe-api';
import { aWorker } from '../../test/workers';

describeApi('workers', (t) => {
  const add = (values) => t.compliance.create('/workers', aWorker(values));
  const pathOf = ({ id }) => `/workers/${id}`;
  const idsOf = (rows) => rows.map(({ id }) => id);

  test('plain arrays without ids are taken, and each row keeps its id from then on', async () => {
    const checklist = [
      { item: 'Contract', done: true, doneAt: '2026-02-01T00:00:00Z' },
      { item: 'Induction', done: false },
      { item: 'Buddy shift', done: false, doneAt: null },
    ];
    const credentials = [{ kind: 'First aid', number: 'FA-1', expiresAt: '2028-01-01' }, { kind: 'Orientation' }];
    const made = await add({ checklist, credentials });
    expect(made.onboardingPercentage).toBe(33);
    expect(made.credentials[1]).toMatchObject({ number: '', issuedAt: null, expiresAt: null, documentId: null });
    expect((await t.compliance.change(pathOf(made), { checklist, credentials })).updatedAt).toBe(made.updatedAt);

    const changed = await t.compliance.change(pathOf(made), {
      checklist: [checklist[0], { item: 'Induction', done: true }, checklist[2]],
      credentials: [credentials[1], { ...credentials[0], expiresAt: '2028-02-02' }],
    });
    expect(idsOf(changed.checklist)).toEqual(idsOf(made.checklist));
    expect(idsOf(changed.credentials)).toEqual(idsOf(made.credentials).reverse());
    expect(changed.checklist.map(({ doneAt }) => doneAt)).toEqual(['2026-02-01T00:00:00.000Z', testStart, null]);
    expect(changed.onboardingPercentage).toBe(67);
  });

  test("a row cannot take the id of another worker's", async () => {
    const first = await add({ credentials: [{ kind: 'CPR', expiresAt: '2027-01-10' }] });
    const second = await add({ credentials: [...first.credentials, ...first.credentials] });
    expect(new Set(idsOf([...first.credentials, ...second.credentials])).size).toBe(3);
    expect((await t.admin.read('/credentials')).items).toHaveLength(2);
  });

  test("a name is enough, and the checklist starts from the organisation's template", async () => {
    await t.admin.change('/organisation', { onboardingChecklist: ['Contract', 'Keys'] });
    const made = await t.compliance.create('/workers', { name: 'Hemi Valdersen' });
    expect(made).toMatchObject({ startDate: null, onboardingPercentage: 0 });
    expect(made.checklist).toMatchObject([{ item: 'Contract', done: false }, { item: 'Keys' }]);
    expect((await add({ checklist: [] })).onboardingPercentage).toBeNull();

    const tick = ({ id }, done) => t.compliance.put(`${pathOf(made)}/checklist/${id}`, { done }).expect(200);
    await Promise.all(made.checklist.map((item) => tick(item, true)));
    expect((await t.admin.read(pathOf(made))).onboardingPercentage).toBe(100);
    expect((await tick(made.checklist[0], false)).body.checklist[0]).toMatchObject({ done: false, doneAt: null });
    expect(idsOf((await t.admin.read('/workers', { view: 'onboarding' })).items)).toEqual([made.id]);
  });

  test('staff see their own record alone, without what is restricted, and auditors change nothing', async () => {
    const [certificate, allegation] = [await t.compliance.upload(), await t.compliance.upload()];
    const own = await add({
      userId: t.staff.id,
      credentials: [{ kind: 'CPR', documentId: certificate.id }],
      conductNotes: 'An allegation',
      conductDocumentIds: [allegation.id],
    });
    const other = await add({ name: 'Jory Maddern' });

    const { items } = await t.staff.read('/workers');
    expect(idsOf(items)).toEqual([own.id]);
    expect(items[0]).not.toHaveProperty('conductNotes');
    await t.staff.get(pathOf(other)).expect(404);
    await t.staff.get(`/documents/${certificate.id}/url`).expect(200);
    await t.staff.get(`/documents/${allegation.id}/url`).expect(404);
    expect((await t.auditor.read('/workers')).items).toHaveLength(2);
    for (const user of [t.staff, t.auditor]) {
      await user.patch(pathOf(own), { name: 'X', updatedAt: own.updatedAt }).expect(403);
      await user.post(`${pathOf(own)}/credentials`, { kind: 'CPR' }).expect(403);
    }
  });

  test('a user is linked to one record, also when two are made at once or one is restored', async () => {
    const linked = aWorker({ userId: t.staff.id });
    const replies = await Promise.all([t.admin.post('/workers', linked), t.compliance.post('/workers', linked)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 400]);
    const first = replies.find(({ ok }) => ok).body;
    await t.admin.delete(pathOf(first)).expect(200);
    await add({ name: 'Sam Okoro', userId: t.staff.id });
    const refused = await t.admin.post(`${pathOf(first)}/restore`).expect(400);
    expect(refused.body.detail).toBe('This user is already linked to the record of Sam Okoro.');
  });

  test("another organisation's user, document or worker is refused like an unknown one", async () => {
    const { admin: outsider } = await t.provider();
    const [document, supervisor] = [await outsider.upload(), await outsider.create('/workers', aWorker())];
    for (const values of [
      { userId: outsider.id },
      { supervisorId: supervisor.id },
      { credentials: [{ kind: 'CPR', documentId: document.id }] },
    ]) {
      const refused = await t.admin.post('/workers', aWorker(values)).expect(400);
      expect(refused.body.detail).toMatch(/was not found in your organisation/);
    }
  });

  test.each([
    [{ endDate: '2026-01-01' }, 'endDate'],
    [{ dateOfBirth: '2027-01-08' }, 'dateOfBirth'],
    [{ credentials: [{ kind: 'CPR', issuedAt: '2027-01-08' }] }, 'credentials[0].issuedAt'],
    [{ credentials: [{ kind: 'CPR', issuedAt: '2026-05-05', expiresAt: '2026-05-04' }] }, 'credentials[0].expiresAt'],
    [{ credentials: [{ number: '1' }] }, 'credentials[0].kind'],
    [{ checklist: [null] }, 'checklist[0]'],
    [{ exception: 'pending_application' }, 'exceptionStart'],
  ])('%j is refused by name', async (values, field) => {
    expect((await t.admin.post('/workers', aWorker(values)).expect(400)).body.errors).toMatchObject([{ field }]);
  });

  test('a change of position keeps the earlier one, unless it corrects what was entered today', async () => {
    const path = pathOf(await add({ position: 'Suport worker' }));
    expect((await t.admin.change(path, { position: 'Support worker' })).earlierPositions).toEqual([]);
    t.clock.advance({ days: 10 });
    await t.admin.change(path, { position: 'Team leeder' });
    expect((await t.admin.change(path, { position: 'Team leader' })).earlierPositions).toMatchObject([
      { position: 'Support worker', until: '2027-01-16' },
    ]);
  });
});
