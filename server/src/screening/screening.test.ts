import { describeApi } from '../../test/describe-api';
import { aClearance, anOfficePosition, aRiskAssessedPosition, aWorker } from '../../test/workers';

describeApi('screening', (t) => {
  const add = async (name, values) => `/workers/${(await t.admin.create('/workers', aWorker({ name, ...values }))).id}`;
  const grid = async (query) => (await t.auditor.read('/screening', query)).items;
  const statuses = async (query) => (await grid(query)).map(({ name, status }) => `${name}: ${status}`);
  const statusOf = async (path) => (await t.admin.read(path)).screening.status;

  test('only an assessment or a dated clearance takes a worker off the list of the uncleared', async () => {
    await t.admin.create('/positions', anOfficePosition());
    await t.admin.create('/positions', { title: 'Driver' });
    await add('Ana', { credentials: [aClearance({ kind: 'ndis worker screening', expiresAt: '2027-01-07' })] });
    await add('Bo', { position: 'BOOKKEEPER' });
    await add('Cy', { position: 'Driver', applicationOutcome: 'cleared', notRequired: [aClearance().kind] });
    await add('Di', { position: '', credentials: [aClearance({ expiresAt: null })] });
    await add('Ed', { startDate: null, credentials: [aClearance({ expiresAt: '2027-01-06' })] });
    await add('Left', { endDate: '2027-01-06' });
    await add('Not started', { startDate: '2027-01-08' });

    expect(await statuses({ view: 'uncleared' })).toEqual(['Cy: none', 'Di: no_expiry', 'Ed: expired']);
    const { counts } = await t.auditor.read('/screening/summary');
    expect(counts).toEqual({ all: 5, riskAssessed: 4, uncleared: 3, gaps: 3, renewals: 2 });
    for (const [view, count] of Object.entries(counts)) expect(await grid({ view })).toHaveLength(count);
    expect(await statuses({ positionKey: 'Bookkeeper' })).toEqual(['Bo: none']);
    expect(await statuses({ q: 'an' })).toEqual(['Ana: cleared']);
    await t.admin.get('/screening?view=nonsense').expect(400);
    await t.staff.get('/screening').expect(403);
  });

  test('the grid tells current, expiring, expired, missing and not required apart', async () => {
    const requiredCredentials = ['CPR', 'First aid', 'Police check', 'Driver licence'];
    await t.admin.create('/positions', aRiskAssessedPosition({ requiredCredentials }));
    const credentials = [
      aClearance(),
      { kind: 'cpr', expiresAt: '2027-02-06' },
      { kind: 'First aid', expiresAt: '2027-01-06' },
      { kind: 'Manual handling' },
    ];
    await add('Ana', { credentials, notRequired: ['driver licence'] });

    expect((await grid())[0].cells.map(({ kind, state }) => `${kind}: ${state}`)).toEqual([
      'NDIS Worker Screening Check: current',
      'CPR: expiring',
      'First aid: expired',
      'Police check: missing',
      'Driver licence: not_required',
      'Manual handling: current',
    ]);
    const { kinds } = await t.auditor.read('/screening/summary');
    expect(kinds.slice(1)).toEqual(['Police check', 'First aid', 'CPR', 'Driver licence', 'Manual handling']);
  });

  test('a bar outlasts a new clearance and a new application, and ends only by being lifted', async () => {
    const path = await add('Ana', { credentials: [aClearance()] });
    const { bars, updatedAt } = await t.compliance.create(`${path}/bars`, {
      kind: 'suspended',
      imposedOn: '2027-01-05',
    });
    await t.admin.patch(path, { bars: [], updatedAt }).expect(400);
    await t.admin.create(`${path}/credentials`, aClearance({ issuedAt: '2027-01-07', expiresAt: '2099-06-06' }));
    await t.admin.change(path, { applicationOutcome: 'cleared' });
    expect(await statuses({ view: 'uncleared' })).toEqual(['Ana: suspended']);

    const lift = (liftedOn) => t.admin.post(`${path}/bars/${bars[0].id}/lift`, { liftedOn, liftedBecause: 'Review.' });
    await lift('2027-01-08').expect(400);
    await lift('2027-01-04').expect(400);
    await lift('2027-01-07').expect(200);
    await lift('2027-01-06').expect(409);
    expect([await statuses({ view: 'uncleared' }), await statusOf(path)]).toEqual([[], 'cleared']);
  });

  test('an exclusion stands when a newer application replaces the one that it ended', async () => {
    const path = await add('Ana', { applicationOutcome: 'excluded' });
    await t.admin.change(path, { applicationOutcome: 'pending' });
    expect(await statusOf(path)).toBe('excluded');
  });

  test('supervision ends when the supervisor is suspended, and the worker is not told why', async () => {
    const supervisor = await add('Ana', { credentials: [aClearance()] });
    const path = await add('Bo', {
      userId: t.staff.id,
      applicationOutcome: 'pending',
      exception: 'pending_application',
      exceptionStart: '2027-01-04',
      supervisorId: supervisor.split('/').at(-1),
      riskPlanId: (await t.admin.upload()).id,
      stateLawPermits: true,
    });
    expect(await statuses({ view: 'uncleared' })).toEqual(['Bo: supervised']);

    t.clock.advance({ days: 2 });
    await t.admin.create(`${supervisor}/bars`, { kind: 'suspended', imposedOn: '2027-01-08' });
    expect((await grid({ q: 'Bo' }))[0]).toMatchObject({
      status: 'pending',
      obstacles: ['The supervisor is not cleared.'],
    });
    expect((await t.staff.read(path)).screening).toMatchObject({ status: 'pending', obstacles: [] });
    expect(await grid({ q: 'Bo', asAt: '2027-01-07' })).toMatchObject([{ status: 'supervised', amended: null }]);
    expect(await grid({ q: 'Bo', asAt: '2027-01-08' })).toMatchObject([
      { status: 'supervised', amended: { status: 'pending' } },
    ]);
  });

  describe('who was in a risk-assessed role on 12 March, and were they cleared?', () => {
    const asked = { asAt: '2027-03-12', view: 'riskAssessed' };
    const inJune = () => t.clock.set('2027-06-01T00:00:00Z');

    test('is answered by what was recorded then, with expiry judged as of that day', async () => {
      const position = await t.admin.create('/positions', aRiskAssessedPosition());
      await t.admin.create('/positions', anOfficePosition());
      await add('Ana', { credentials: [aClearance({ expiresAt: '2027-03-12' })] });
      const lapsed = await add('Bo', { credentials: [aClearance({ expiresAt: '2027-03-11' })] });
      const [moved, deleted] = [await add('Cy'), await add('Di')];
      await add('Office', { position: 'Bookkeeper' });

      inJune();
      await t.admin.change(lapsed, { credentials: [aClearance()] });
      await t.admin.change(moved, { position: 'Bookkeeper', endDate: '2027-05-01' });
      await t.admin.delete(deleted).expect(200);
      const reassessed = { title: 'Aide', riskAssessed: false, grounds: [], assessedOn: '2027-06-01' };
      await t.admin.change(`/positions/${position.id}`, reassessed);

      expect(await statuses(asked)).toEqual(['Ana: cleared', 'Bo: expired', 'Cy: none', 'Di: none']);
      expect(await grid({ ...asked, positionKey: 'support worker' })).toMatchObject(
        Array(4).fill({ position: 'Support worker', enteredLater: false, amended: null }),
      );
      const first = await t.auditor.read('/screening', { ...asked, view: 'uncleared', limit: 2, count: true });
      expect(first.total).toBe(3);
      expect(await statuses({ ...asked, view: 'uncleared', cursor: first.nextCursor })).toEqual(['Di: none']);
    });

    test('also uses the dates of records entered later, and marks them', async () => {
      const late = await add('Ana');
      const barred = await add('Bo', { credentials: [aClearance()] });

      inJune();
      await t.admin.create('/positions', anOfficePosition());
      await t.admin.create(`${late}/credentials`, aClearance({ issuedAt: '2027-02-01' }));
      await t.admin.create(`${barred}/bars`, { kind: 'suspended', imposedOn: '2027-03-10' });
      const moved = await add('Cy', { credentials: [aClearance({ issuedAt: '2027-03-12' })] });
      await add('Di', { credentials: [aClearance({ issuedAt: '2027-03-13' })] });
      await add('Ed', { credentials: [aClearance()] });
      await add('Office', { position: 'Bookkeeper' });
      await add('Started after', { startDate: '2027-03-13' });
      await add('Left before', { endDate: '2027-03-11' });
      t.clock.advance({ days: 30 });
      await t.admin.change(moved, { position: 'Bookkeeper' });

      expect(await grid(asked)).toMatchObject([
        { name: 'Ana', status: 'none', enteredLater: false, amended: { status: 'cleared' } },
        { name: 'Bo', status: 'cleared', enteredLater: false, amended: { status: 'suspended' } },
        { name: 'Cy', status: 'cleared', enteredLater: true, position: 'Support worker' },
        { name: 'Di', status: 'none', enteredLater: true },
        { name: 'Ed', status: 'undated', enteredLater: true },
      ]);
      const { counts } = await t.auditor.read('/screening/summary', { asAt: asked.asAt });
      expect(counts).toMatchObject({ all: 6, riskAssessed: 5, uncleared: 4 });
    });
  });
});
