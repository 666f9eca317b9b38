import { describeApi } from '../../test/describe-api';
import { approvedPolicy, draftPolicy } from '../../test/policies';
import { aComplaint, anIncident, aTask, files } from '../../test/samples';
import { aWorker } from '../../test/workers';

const lists = {
  overdueTasks: '/tasks?view=overdue',
  openIncidents: '/incidents?view=open',
  openComplaints: '/complaints?view=open',
  highRisks: '/risks?view=high',
  expiringCredentials: '/credentials?view=expiring',
  expiredCredentials: '/credentials?view=expired',
};

describeApi('the dashboard', (t) => {
  const addRisk = (values) =>
    t.admin.create('/risks', { title: 'Fire', category: 'Safety', likelihood: 4, consequence: 4, ...values });
  const credential = (kind, expiresAt) => ({ kind, number: '1', expiresAt });

  test('each count is the length of the list that it opens, and staff count only their own', async () => {
    await t.staff.create('/incidents', anIncident());
    await t.admin.create('/incidents', anIncident());
    await t.admin.create('/complaints', aComplaint());
    for (const dueDate of ['2027-01-06', '2027-01-07']) {
      await t.admin.create('/tasks', aTask(t.staff, { dueDate }));
      await t.admin.create('/tasks', aTask(t.admin, { dueDate }));
    }
    await addRisk();
    await addRisk({ likelihood: 2 });
    await t.admin.change(`/risks/${(await addRisk()).id}`, { status: 'closed' });
    await t.admin.delete(`/risks/${(await addRisk()).id}`).expect(200);
    await t.admin.create('/workers', aWorker({ userId: t.staff.id, credentials: [credential('CPR', '2027-02-06')] }));
    await t.admin.create(
      '/workers',
      aWorker({ credentials: [credential('CPR', '2027-01-06'), credential('First aid', '2027-01-07')] }),
    );

    const all = {
      overdueTasks: 2,
      openIncidents: 2,
      openComplaints: 1,
      highRisks: 1,
      expiringCredentials: 2,
      expiredCredentials: 1,
    };
    expect(await t.auditor.read('/dashboard')).toEqual({ ...all, lateComplaints: 0, unclearedWorkers: 2 });
    for (const [count, path] of Object.entries(lists))
      expect((await t.auditor.read(path)).items).toHaveLength(all[count]);
    expect(await t.staff.read('/dashboard')).toEqual({
      overdueTasks: 1,
      openIncidents: 1,
      openComplaints: 0,
      highRisks: 0,
      expiringCredentials: 1,
      expiredCredentials: 0,
    });
  });

  test("a task is overdue from the organisation's midnight", async () => {
    await t.admin.create('/tasks', aTask(t.staff, { dueDate: '2027-01-07' }));
    t.clock.set('2027-01-07T23:59:59+11:00');
    expect(await t.admin.read('/dashboard')).toMatchObject({ overdueTasks: 0 });
    t.clock.advance({ seconds: 1 });
    expect(await t.admin.read('/dashboard')).toMatchObject({ overdueTasks: 1 });
  });

  test("lists the next 30 days' key dates from every register that the viewer can see", async () => {
    const evidence = await t.admin.upload({ ...files.pdf, expiresAt: '2027-01-20' });
    const obligation = {
      module: 'Core',
      requirement: 'Hold insurance',
      reviewDate: '2027-01-21',
      evidenceIds: [evidence.id],
    };
    const { id } = await t.admin.create('/obligations', obligation);
    await addRisk({ reviewDate: '2027-02-06' });
    await addRisk({ reviewDate: '2027-02-07' });
    await approvedPolicy(t.org, { nextReviewDate: '2027-01-10' });
    await draftPolicy(t.org, { nextReviewDate: '2027-01-10' });
    await t.admin.create('/tasks', aTask(t.staff, { dueDate: '2027-01-07' }));
    await t.admin.create('/tasks', aTask(t.staff, { dueDate: '2027-01-06' }));
    await t.admin.create('/workers', aWorker({ credentials: [credential('CPR', '2027-01-15')] }));
    await t.admin.change('/organisation', { registrationEndsOn: '2027-08-01' });

    const { items, later, more } = await t.compliance.read('/dashboard/key-dates');
    expect(items.map(({ day, what }) => `${day} ${what}`)).toEqual([
      '2027-01-07 Task due',
      '2027-01-10 Policy review',
      '2027-01-15 Credential expires',
      '2027-01-20 Evidence expires',
      '2027-01-21 Obligation review',
      '2027-02-01 Registration',
      '2027-02-06 Risk review',
    ]);
    expect(items[3].path).toBe(`/obligations/${id}`);
    expect({ later, more }).toMatchObject({ later: [{ day: '2027-08-01' }], more: false });
    expect(await t.staff.read('/dashboard/key-dates')).toMatchObject({
      items: [{ what: 'Task due' }],
      later: [],
    });
  });

  test("a complaint's targets are key dates for managers and not for its reporter", async () => {
    await t.admin.change('/organisation', { complaintAcknowledgeDays: 1, complaintResolveDays: 5 });
    await t.staff.create('/complaints', aComplaint({ receivedAt: '2027-01-07T00:00:00Z' }));

    expect((await t.compliance.read('/dashboard/key-dates')).items).toMatchObject([
      { day: '2027-01-08', what: 'Complaint to acknowledge' },
      { day: '2027-01-14', what: 'Complaint to resolve' },
    ]);
    expect((await t.staff.read('/dashboard/key-dates')).items).toEqual([]);
  });

  test('a review moves from the key dates to the overdue lists when its day has passed', async () => {
    await addRisk({ reviewDate: '2027-01-07' });
    expect(await t.admin.read('/dashboard/key-dates')).toMatchObject({ items: [{ what: 'Risk review' }], overdue: [] });

    t.clock.set('2027-01-08T00:00:00+11:00');

    expect(await t.admin.read('/dashboard/key-dates')).toMatchObject({
      items: [],
      overdue: [{ title: '1 risk review', path: '/risks?view=reviewOverdue' }],
    });
  });

  test('expired evidence is overdue until it is removed from its obligation', async () => {
    const evidence = await t.admin.upload({ ...files.pdf, expiresAt: '2027-01-06' });
    const { id } = await t.admin.create('/obligations', {
      module: 'Core',
      requirement: 'Insure',
      evidenceIds: [evidence.id],
    });
    expect((await t.admin.read('/dashboard/key-dates')).overdue).toMatchObject([
      { title: '1 obligation with expired evidence' },
    ]);

    await t.admin.change(`/obligations/${id}`, { evidenceIds: [] });

    expect((await t.admin.read('/dashboard/key-dates')).overdue).toEqual([]);
  });

  test('staff are not shown overdue policy reviews', async () => {
    await approvedPolicy(t.org, { nextReviewDate: '2027-01-10' });
    t.clock.set('2027-01-11T09:00:00+11:00');

    expect((await t.admin.read('/dashboard/key-dates')).overdue).toMatchObject([{ title: '1 policy review' }]);
    expect((await t.staff.read('/dashboard/key-dates')).overdue).toEqual([]);
  });

  test('a reportable incident stays in the toReview view until its review begins', async () => {
    const { id } = await t.staff.create('/incidents', anIncident({ reportable: true }));
    await t.staff.create('/incidents', anIncident());
    await t.admin.change(`/incidents/${id}`, { status: 'under_investigation' });
    expect((await t.admin.read('/incidents?view=toReview')).items).toMatchObject([{ id }]);

    await t.admin.change(`/incidents/${id}`, { awareAtConfirmed: true });

    expect((await t.admin.read('/incidents?view=toReview')).items).toEqual([]);
  });

  test('the toReview view does not tell a reporter whether the review has begun', async () => {
    await t.staff.create('/incidents', anIncident({ reportable: true }));
    expect((await t.staff.read('/incidents?view=toReview')).items).toEqual([]);
  });

  test('the sentBack view lists only the drafts that a director returned', async () => {
    await draftPolicy(t.org);
    const { id } = await draftPolicy(t.org);
    await t.compliance.change(`/policies/${id}`, { status: 'pending_approval' });
    await t.admin.change(`/policies/${id}`, { status: 'draft', comment: 'Add a section.' });

    expect((await t.compliance.read('/policies?view=sentBack')).items).toMatchObject([{ id }]);
  });

  test('a regulator deadline among the key dates names its incident', async () => {
    await t.staff.create('/incidents', anIncident({ reportable: true }));
    const { items } = await t.admin.read('/dashboard/key-dates');
    expect(items).toMatchObject([{ title: 'Notify regulator: INC-0001' }]);
  });
});
