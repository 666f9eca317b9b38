import { addHours } from '@compliance/domain/time/dates';
import { buildListParams, metrics, trendTopics } from '@compliance/domain/trends/metrics';
import fc from 'fast-check';
import { describeApi, testStart } from '../../test/describe-api';
import { aComplaint, anIncident } from '../../test/samples';

describeApi('trends', (t) => {
  const createIncident = (values) => t.compliance.create('/incidents', anIncident(values));
  const createComplaint = (values) => t.compliance.create('/complaints', aComplaint(values));
  const acknowledge = ({ id }) => t.compliance.change(`/complaints/${id}`, { status: 'acknowledged' });
  const dismiss = (register, { id }) =>
    t.compliance.create(`/${register}/${id}/dismiss`, { closedAs: 'duplicate', reason: 'Sent twice.' });
  const getSeries = async (topic, query) => (await t.admin.read(`/trends/${topic}`, query)).series;

  async function closeIncident({ id }) {
    await t.compliance.create(`/incidents/${id}/notes`, { text: 'Investigated.' });
    await t.compliance.change(`/incidents/${id}`, { status: 'under_investigation' });
    await t.compliance.change(`/incidents/${id}`, { status: 'closed' });
  }

  async function giveNotice({ id }) {
    const [task] = (await t.compliance.read('/tasks', { linkedId: id, duty: 'notify' })).items;
    await t.compliance.change(`/tasks/${task.id}`, { status: 'done' });
  }

  test("splits months at midnight in the organisation's time zone, across a daylight saving change", async () => {
    await createIncident({ occurredAt: '2026-09-30T23:59:59.999+10:00' });
    await createIncident({ occurredAt: '2026-10-01T00:00:00+10:00' });
    await createIncident({ occurredAt: '2026-10-31T23:59:59.999+11:00' });
    await createIncident({ occurredAt: '2026-11-01T00:00:00+11:00' });
    const { incidents } = await getSeries('incidents', { from: '2026-09-01', to: '2026-12-31' });
    expect(incidents.months.map(({ count }) => count)).toEqual([1, 2, 1, 0]);
  });

  test('compares each group with the previous range', async () => {
    await createIncident({ type: 'Illness', occurredAt: '2026-11-30T23:59:00+11:00' });
    await createIncident({ type: 'Medication', occurredAt: '2026-12-01T00:00:00+11:00' });
    await createIncident({ type: 'Near miss', occurredAt: '2026-10-31T23:59:00+11:00' });
    const { groups } = await t.auditor.read('/trends/incidents', { from: '2026-12-01', to: '2026-12-31' });
    expect(groups.type).toEqual([
      { value: 'Medication', count: 1, previousCount: 0 },
      { value: 'Illness', count: 0, previousCount: 1 },
    ]);
  });

  test('reports the median time to acknowledge, over acknowledged complaints only', async () => {
    for (const hours of [1, 2, 4, 100])
      await acknowledge(await createComplaint({ receivedAt: addHours(testStart, -hours) }));
    await createComplaint();
    expect((await getSeries('complaints')).complaintsAcknowledged.months.at(-1)).toMatchObject({
      count: 4,
      medianHours: 3,
    });
  });

  test('assigns the time to close to the month of closing', async () => {
    const incident = await createIncident();
    t.clock.advance({ days: 30 });
    await closeIncident(incident);
    const { incidentsClosed } = await getSeries('incidents', { from: '2027-01-01' });
    expect(incidentsClosed.months.map(({ medianHours }) => medianHours)).toEqual([null, 30 * 24]);
  });

  test('counts a notice as on time, late or overdue, and not before it is given or due', async () => {
    await giveNotice(await createIncident({ reportable: true }));
    const lateIncident = await createIncident({ reportable: true });
    await createIncident({ reportable: true });
    t.clock.advance({ hours: 25 });
    await giveNotice(lateIncident);
    await createIncident({ reportable: true });
    t.clock.advance({ hours: 23 });
    expect(await getSeries('notices')).toMatchObject({
      noticesDue: { count: 3 },
      noticesOnTime: { count: 1 },
      noticesLate: { count: 1 },
      noticesOverdue: { count: 1 },
    });
  });

  async function expectEmptyTrends(user) {
    for (const topic of Object.keys(trendTopics)) {
      const { series, groups } = await user.read(`/trends/${topic}`);
      expect(Object.values(series).filter(({ count }) => count > 0)).toEqual([]);
      expect(Object.values(groups).flat()).toEqual([]);
    }
  }

  test('omits duplicates and their notices', async () => {
    const incident = await createIncident({ reportable: true });
    const complaint = await createComplaint();
    await giveNotice(incident);
    await acknowledge(complaint);
    await dismiss('incidents', incident);
    await dismiss('complaints', complaint);
    await expectEmptyTrends(t.admin);
  });

  test('omits reports that are hidden from the viewer, and their notices', async () => {
    const concernsUserIds = [t.admin.id];
    await giveNotice(await createIncident({ reportable: true, concernsUserIds }));
    await acknowledge(await createComplaint({ concernsUserIds }));
    await expectEmptyTrends(t.admin);
  });

  test("omits another organisation's records", async () => {
    await giveNotice(await createIncident({ reportable: true }));
    await createComplaint();
    await expectEmptyTrends((await t.provider()).admin);
  });

  test('is forbidden to staff', () => t.staff.get('/trends/incidents').expect(403));

  test('every count equals the length of the list that it opens', async () => {
    const scenario = fc.record({
      ageHours: fc.nat(24 * 60),
      text: fc.constantFrom('Injury', 'injury', 'Slip, trip & fall', 'none'),
      reportable: fc.boolean(),
      handlingHours: fc.option(fc.nat(100)),
    });
    for (const { ageHours, text, reportable, handlingHours } of fc.sample(scenario, { seed: 8, numRuns: 14 })) {
      const at = addHours(t.clock.now(), -ageHours);
      const incident = await createIncident({ occurredAt: at, type: text, location: text, reportable });
      const complaint = await createComplaint({ receivedAt: at, complainantKind: text });
      if (handlingHours === null) continue;
      t.clock.advance({ hours: handlingHours });
      await Promise.all([closeIncident(incident), acknowledge(complaint)]);
      if (reportable) await giveNotice(incident);
    }

    async function getListLength(metric, range, extraParams) {
      const params = { ...buildListParams(metric, range), ...extraParams };
      return (await t.admin.read(`/${metric.register.name}`, params)).items.length;
    }
    for (const [topic, { metricNames }] of Object.entries(trendTopics)) {
      const { range, series, groups } = await t.admin.read(`/trends/${topic}`, { from: '2026-12-10' });
      expect(series[metricNames[0]].count).toBeGreaterThan(0);
      for (const name of metricNames) {
        for (const month of series[name].months) expect(await getListLength(metrics[name], month)).toBe(month.count);
      }
      for (const [field, fieldGroups] of Object.entries(groups)) {
        for (const { value, count } of fieldGroups) {
          expect(await getListLength(metrics[metricNames[0]], range, { [field]: value })).toBe(count);
        }
      }
    }
  });
});
