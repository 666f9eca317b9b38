import { describeApi, testStart } from '../../test/describe-api';
import { files } from '../../test/samples';
import { aWorker } from '../../test/workers';

describeApi('credentials', (t) => {
  const holding = (credentials, values) => t.compliance.create('/workers', aWorker({ credentials, ...values }));
  const kinds = async (view, by = t.admin, more = {}) =>
    (await by.read('/credentials', { view, ...more })).items.map(({ kind }) => kind);

  test("acceptance check 8: the dashboard's expiring count includes a credential that expires in 10 days", async () => {
    expect((await t.compliance.read('/dashboard')).expiringCredentials).toBe(0);
    await holding([{ kind: 'First aid', number: 'FA-1', expiresAt: '2027-01-17' }]);
    expect(await t.compliance.read('/dashboard')).toMatchObject({ expiringCredentials: 1, expiredCredentials: 0 });
    expect(await kinds('expiring')).toEqual(['First aid']);
  });

  test('expiring runs from today to 30 days on, by the day of the organisation', async () => {
    const days = ['2027-01-06', '2027-01-07', '2027-02-06', '2027-02-07'];
    await holding([...days.map((day) => ({ kind: day, expiresAt: day })), { kind: 'Never' }]);
    expect([await kinds('expired'), await kinds('expiring')]).toEqual([days.slice(0, 1), days.slice(1, 3)]);
    t.clock.set('2027-01-07T13:00:00Z');
    expect([await kinds('expired'), await kinds('expiring')]).toEqual([days.slice(0, 2), days.slice(2)]);
  });

  test('renewing keeps the old credential, and only the newest counts, whatever its letter case', async () => {
    const { id } = await holding([{ kind: 'First aid', expiresAt: '2027-01-10' }]);
    await t.compliance.create(`/workers/${id}/credentials`, { kind: 'FIRST  AID', expiresAt: '2030-01-10' });
    const worker = await t.compliance.create(`/workers/${id}/credentials`, {
      kind: 'first aid',
      expiresAt: '2024-01-10',
    });
    expect(worker.credentials.map(({ expiresAt }) => expiresAt)).toEqual(['2027-01-10', '2030-01-10', '2024-01-10']);
    expect([await kinds('expired'), await kinds('expiring')]).toEqual([[], []]);
  });

  test('only current workers count, and staff count only their own', async () => {
    const expiring = (kind, values) => holding([{ kind, expiresAt: '2027-01-20' }], values);
    await expiring('Own', { userId: t.staff.id });
    await expiring('Last day', { endDate: '2027-01-07' });
    await expiring('Left', { endDate: '2027-01-06' });
    const deleted = await expiring('Deleted');
    await t.admin.delete(`/workers/${deleted.id}`).expect(200);
    expect(await kinds('expiring')).toEqual(['Own', 'Last day']);
    expect(await kinds('expiring', t.staff)).toEqual(['Own']);
    await t.admin.create(`/workers/${deleted.id}/restore`);
    expect(await kinds('expiring')).toContain('Deleted');
  });

  test('a past day lists, a page at a time, what counted then', async () => {
    const { id } = await holding(['A', 'B', 'C'].map((kind, at) => ({ kind, expiresAt: `2027-01-2${3 - at}` })));
    t.clock.advance({ days: 60 });
    await t.admin.change(`/workers/${id}`, { credentials: [] });
    const asked = { view: 'expiring', asAt: '2027-01-08', limit: 2 };
    const first = await t.auditor.read('/credentials', { ...asked, count: true });
    expect(first).toMatchObject({ items: [{ kind: 'C' }, { kind: 'B' }], total: 3 });
    expect(await kinds('expiring', t.auditor, { ...asked, cursor: first.nextCursor })).toEqual(['A']);
  });

  test('a past day merges the workers who have changed since with those who have not', async () => {
    await holding([
      { kind: 'A', expiresAt: '2027-01-21' },
      { kind: 'C', expiresAt: '2027-01-23' },
    ]);
    const { id } = await holding([{ kind: 'B', expiresAt: '2027-01-22' }]);
    t.clock.advance({ days: 5 });
    await t.admin.change(`/workers/${id}`, { credentials: [{ kind: 'D', expiresAt: '2027-01-20' }] });
    await holding([{ kind: 'E', expiresAt: '2027-01-20' }]);
    const page = await t.auditor.read('/credentials', { asAt: '2027-01-08', limit: 2, count: true });
    expect(page).toMatchObject({ items: [{ kind: 'A' }, { kind: 'B' }], total: 3 });
  });

  describe('handing in', () => {
    async function handIn() {
      const { id } = await holding([{ kind: 'CPR', expiresAt: '2027-01-01' }], { userId: t.staff.id });
      const sent = { kind: 'CPR', number: 'CP-2', expiresAt: '2082-01-05', documentId: (await t.staff.upload()).id };
      const path = `/workers/${id}/hand-ins`;
      const { handIns } = await t.staff.create(path, sent);
      return { path, sent, handInPath: `${path}/${handIns[0].id}` };
    }
    const waiting = async () => (await t.compliance.read('/workers', { view: 'waiting' })).items;

    test('a certificate counts once a manager has checked it', async () => {
      const { path, sent, handInPath } = await handIn();
      expect((await t.staff.create(path, sent)).handIns).toHaveLength(1);
      expect(await kinds('expired')).toEqual(['CPR']);
      expect(await waiting()).toHaveLength(1);
      await t.staff.post(`${handInPath}/accept`).expect(403);

      const worker = await t.compliance.create(`${handInPath}/accept`, { expiresAt: '2028-01-05' });
      expect(worker.credentials).toMatchObject([{ expiresAt: '2027-01-01' }, { ...sent, expiresAt: '2028-01-05' }]);
      expect(worker.handIns).toMatchObject([{ status: 'accepted', checkedBy: t.compliance.id, checkedAt: testStart }]);
      expect([await kinds('expired'), await waiting()]).toEqual([[], []]);
      await t.admin.post(`${handInPath}/accept`).expect(409);
    });

    test('a declined one never counts, and the worker sees why', async () => {
      const { handInPath } = await handIn();
      await t.compliance.post(`${handInPath}/decline`).expect(400);
      await t.compliance.create(`${handInPath}/decline`, { reason: 'The photo is blurred.' });
      const [own] = (await t.staff.read('/workers')).items;
      expect(own.handIns).toMatchObject([{ status: 'declined', reason: 'The photo is blurred.' }]);
      expect([await kinds('expired'), await waiting()]).toEqual([['CPR'], []]);
    });

    test('the compliance manager is mailed once, even if the request is repeated', async () => {
      const { path, sent } = await handIn();
      await t.staff.create(path, sent);
      await t.settle();

      expect(t.mail.messages).toMatchObject([
        { to: t.compliance.email, subject: 'A certificate is waiting to be checked' },
      ]);
    });

    test('the worker is mailed when it is declined', async () => {
      const { handInPath } = await handIn();
      await t.compliance.create(`${handInPath}/decline`, { reason: 'The photo is blurred.' });
      await t.settle();

      expect(t.mail.to(t.staff)).toMatchObject([{ subject: 'Your certificate was declined' }]);
    });

    test("it needs an uploaded copy, and is for one's own record", async () => {
      const { path, sent } = await handIn();
      const { fileName, mimeType } = files.pdf;
      const awaited = await t.staff.create('/documents', { fileName, mimeType, sizeBytes: 10 });
      await t.staff.post(path, { kind: 'CPR' }).expect(400);
      await t.staff.post(path, { ...sent, documentId: awaited.id }).expect(400);
      await t.compliance.post(path, sent).expect(403);
      await t.staff.post(`/workers/${(await holding([])).id}/hand-ins`, sent).expect(404);
      expect((await waiting())[0].handIns).toHaveLength(1);
    });
  });
});
