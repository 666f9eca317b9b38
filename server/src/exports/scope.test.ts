import { improvements } from '@compliance/domain/improvements/improvement';
import { risks } from '@compliance/domain/risks/risk';
import { midTermStandardIds } from '@compliance/domain/standards/standards';
import { tasks } from '@compliance/domain/tasks/task';
import { describeApi } from '../../test/describe-api';
import { makePack } from '../../test/packs';
import { textOf } from '../../test/pdf';
import { acknowledge, approvedPolicy } from '../../test/policies';
import { aComplaint, anImprovement, anIncident, aRisk, aTask, files } from '../../test/samples';
import { aClearance, aRiskAssessedPosition, aWorker } from '../../test/workers';
import { asSystem } from '../context';
import { create } from '../records/save';

const column = (pack, name, heading) =>
  pack
    .csv(name)
    .map((row) => row[heading])
    .sort();

describeApi('the scope of an audit export', (t) => {
  test("is both days of the range in the organisation's zone, and whatever was in force", async () => {
    const task = (title) => t.admin.create('/tasks', aTask(t.admin, { title }));
    const finish = async ({ id }, at) => {
      t.clock.set(at);
      await t.admin.change(`/tasks/${id}`, { status: 'done' });
    };
    const risk = (title) => t.admin.create('/risks', { title, category: 'Finance', likelihood: 2, consequence: 2 });
    const [early, first, later, removed, dropped] = [
      await task('Early'),
      await task('First'),
      await task('Later'),
      await task('Removed'),
      await task('Dropped'),
    ];
    await t.admin.delete(`/tasks/${dropped.id}`).expect(200);
    await acknowledge(t.staff, await approvedPolicy(t.org));
    await risk('Open');
    await t.admin.change(`/risks/${(await risk('Closed')).id}`, { status: 'closed' });
    await t.admin.create('/workers', aWorker({ name: 'Current', credentials: [aClearance()] }));
    await t.admin.create('/workers', aWorker({ name: 'Left', endDate: '2027-02-28' }));

    await finish(early, '2027-02-28T23:59:59+11:00');
    await finish(first, '2027-03-01T00:00:00+11:00');
    await t.admin.delete(`/tasks/${removed.id}`).expect(200);
    t.clock.set('2027-04-30T23:59:59+10:00');
    await task('Last');
    await finish(later, '2027-05-01T00:00:00+10:00');
    await task('After');
    await t.admin.create('/workers', aWorker({ name: 'Entered later' }));

    const pack = await makePack(t, t.auditor, { from: '2027-03-01', to: '2027-04-30' });

    expect(column(pack, 'tasks', 'Title')).toEqual(['First', 'Last', 'Later', 'Removed']);
    expect(column(pack, 'tasks', 'Deleted')).toEqual(['', '', '', '2027-03-01 00:00:00+11:00']);
    expect(column(pack, 'risks', 'Title')).toEqual(['Open']);
    expect(column(pack, 'workers', 'Full name')).toEqual(['Current', 'Entered later']);
    expect(pack.csv('workers-credentials')).toMatchObject([{ Worker: 'Current', Number: "'00910041" }]);
    expect(pack.csv('acknowledgements')).toMatchObject([
      { Policy: 'Privacy policy, version 1', 'Acknowledged by': t.staff.name },
    ]);
  });

  test('can be a sample, which discloses nobody else', async () => {
    const shared = await t.admin.upload({ ...files.pdf, fileName: 'Training day.pdf' });
    const hired = [];
    for (const name of ['Ana', 'Ben', 'Cam', 'Dev', 'Eli', 'Zebedee']) {
      const own = await t.admin.upload({ ...files.pdf, fileName: `${name}.pdf` });
      hired.push(await t.admin.create('/workers', aWorker({ name, documentIds: [own.id, shared.id] })));
    }
    const left = hired.pop();

    const pack = await makePack(t, t.auditor, { recordIds: hired.map(({ id }) => id) });

    expect(column(pack, 'workers', 'Full name')).toEqual(['Ana', 'Ben', 'Cam', 'Dev', 'Eli']);
    expect(pack.made).toMatchObject({ recordCount: 5, fileCount: 6, chosenRecords: 5 });
    expect(pack.everything() + (await textOf(pack.files.get('data/report.pdf')))).not.toMatch(
      new RegExp(`Zebedee|${left.id}`, 'i'),
    );
  });

  test('can be chosen standards, with what they link to and the registers that serve them', async () => {
    await t.admin.create('/standards/load', { registrationGroups: ['0107'] });
    const [obligation] = (await t.admin.read('/obligations', { number: '2.6' })).items;
    const policy = await approvedPolicy(t.org, { title: 'Incident policy' });
    await approvedPolicy(t.org, { title: 'Mealtime policy' });
    await t.admin.change(`/obligations/${obligation.id}`, { policyIds: [policy.seriesId] });
    const incident = await t.staff.create('/incidents', anIncident({ reportable: true }));
    await t.admin.create('/risks', { title: 'Cash flow', category: 'Finance', likelihood: 2, consequence: 2 });

    const pack = await makePack(t, t.auditor, { standardIds: [obligation.standardId] });
    expect(column(pack, 'obligations', 'Number')).toEqual(['2.6']);
    expect(column(pack, 'policies', 'Title')).toEqual(['Incident policy']);
    expect(column(pack, 'incidents', 'Reference')).toEqual([incident.reference]);
    expect(column(pack, 'notices-to-the-regulator', 'Title')).toContain('Notify regulator');
    expect(pack.everything()).not.toMatch(/Mealtime policy|Cash flow/);

    const midTerm = await makePack(t, t.auditor, { standardIds: midTermStandardIds });
    expect(midTerm.csv('obligations')).toHaveLength(9);
    expect(midTerm.csv('risks')).toHaveLength(1);
  });

  test('includes the role list with a standard that the workforce serves', async () => {
    await t.admin.create('/positions', aRiskAssessedPosition());

    const pack = await makePack(t, t.auditor, { standardIds: midTermStandardIds });

    expect(column(pack, 'positions', 'Title')).toEqual(['Support worker']);
  });

  test('includes the monthly reports with a standard on restrictive practices', async () => {
    await t.admin.create('/standards/load', { registrationGroups: ['0107'], restrictivePractices: true });
    await t.admin.create('/tasks', aTask(t.admin));
    const [{ standardId }] = (await t.admin.read('/obligations', { number: 'M2A.5' })).items;

    const pack = await makePack(t, t.auditor, { standardIds: [standardId] });

    expect(column(pack, 'tasks', 'Title')).toEqual([
      'Report restrictive practices for December 2026',
      'Report restrictive practices for January 2027',
    ]);
  });

  test('gives only the reference of a linked record whose module was not chosen', async () => {
    const complaint = await t.staff.create('/complaints', aComplaint());
    const worker = await t.admin.create('/workers', aWorker());
    await t.admin.create('/tasks', aTask(t.admin, { linkedType: 'complaints', linkedId: complaint.id }));
    await t.admin.create('/tasks', aTask(t.admin, { linkedType: 'workers', linkedId: worker.id }));

    const pack = await makePack(t, t.auditor, { modules: ['tasks'] });

    expect(column(pack, 'tasks', 'Linked record')).toEqual(['CMP-0001', 'Not shown']);
    expect(pack.everything()).not.toMatch(/afternoon visit|Marnie/);
  });

  test('includes records that were entered later but finished in the period', async () => {
    const finishedAt = '2026-03-10T00:00:00.000Z';
    await asSystem(t.services, t.org.id, async (work) => {
      const rated = { reference: 'RSK-0001', score: 16, level: 'high' };
      await create(work, risks, aRisk({ ...rated, status: 'closed', closedAt: finishedAt }));
      await create(work, tasks, aTask(t.admin, { status: 'done', doneAt: finishedAt }));
      await create(
        work,
        improvements,
        anImprovement({ reference: 'IMP-0001', status: 'closed', doneOn: '2026-03-10' }),
      );
    });

    const pack = await makePack(t, t.auditor, { from: '2026-03-01', to: '2026-03-31' });

    expect(pack.made.recordCount).toBe(3);
  });

  test('shows a bar beside the clearance in the list of workers', async () => {
    const { id } = await t.admin.create('/workers', aWorker({ credentials: [aClearance()] }));
    await t.admin.create(`/workers/${id}/bars`, { kind: 'suspended', imposedOn: '2027-01-05' });

    const pack = await makePack(t, t.auditor, { modules: ['workers'] });

    expect(pack.text('data/pages/workers.html')).toContain('expiry date 1 Jan 2099</td><td>Suspended</td>');
  });
});
