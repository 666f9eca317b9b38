import { describeApi, testStart } from '../../test/describe-api';
import { anIncident, aRisk, aTask } from '../../test/samples';
import { aWorker } from '../../test/workers';

describeApi('the digest', (t) => {
  /** Runs the job twice at once, as two servers would. */
  async function runMorningsAt(now) {
    t.clock.set(now);
    await Promise.all([t.runJob('mornings'), t.runJob('mornings')]);
  }
  const findDigests = (user) => t.mail.to(user).filter(({ subject }) => subject.startsWith('What is due'));
  const listSubjects = (user) => findDigests(user).map(({ subject }) => subject);
  const reportIncident = (values) => t.staff.create('/incidents', anIncident(values));

  test('goes once each morning to those with something due, and the toggle silences it', async () => {
    const quiet = await t.org.addUser('staff', { notifications: false });
    const task = (user, dueDate, reminderDays = 0) => t.admin.create('/tasks', aTask(user, { dueDate, reminderDays }));
    await Promise.all([
      task(t.compliance, '2027-01-05'),
      task(t.compliance, '2027-01-07'),
      task(t.compliance, '2027-01-11', 3),
      task(t.compliance, '2027-01-12', 3),
      task(t.staff, '2027-03-01'),
      task(quiet, '2027-01-08'),
      reportIncident({ reportable: true }),
    ]);
    await runMorningsAt(testStart);
    await runMorningsAt('2027-01-08T06:59:00+11:00');
    expect(listSubjects(t.compliance)).toEqual([]);
    await runMorningsAt('2027-01-08T07:00:00+11:00');
    await runMorningsAt('2027-01-08T07:15:00+11:00');
    const { text } = t.mail.to(t.compliance).at(-1);
    expect(text).toContain('Overdue: 2 tasks\nDue today: 1 task\nComing up: 1 task');
    expect(text).toContain('Notify regulator: INC-0001, due 8 Jan 2027, 12:00 pm');
    expect(text).not.toContain('smoke');

    await runMorningsAt('2027-01-11T02:00:00+11:00');
    await runMorningsAt('2027-01-12T10:30:00+11:00');
    expect(listSubjects(t.compliance)).toEqual(['What is due: 8 Jan 2027', 'What is due: 12 Jan 2027']);
    expect([t.staff, quiet, t.admin].flatMap((user) => listSubjects(user))).toEqual([]);
  });

  test('tells managers of reviews due today, and of a notified incident whose review has not begun', async () => {
    const incident = await reportIncident({ reportable: true });
    await t.compliance.change(`/tasks/${(await t.admin.read('/tasks')).items[0].id}`, { status: 'done' });
    await t.compliance.create('/risks', aRisk({ reviewDate: '2027-01-08' }));
    await runMorningsAt('2027-01-08T07:00:00+11:00');
    expect(t.mail.to(t.compliance).at(-1).text).toMatch(/today: 1.*five-day notice.*INC-0001/s);
    expect(t.mail.to(t.admin)).toMatchObject([{ text: expect.stringMatching(/^Risk review.* today: 1/) }]);
    expect([...listSubjects(t.staff), ...listSubjects(t.auditor)]).toEqual([]);

    await t.compliance.change(`/incidents/${incident.id}`, { awareAtConfirmed: true });
    await runMorningsAt('2027-01-09T07:00:00+11:00');
    expect(listSubjects(t.compliance)).toHaveLength(1);
  });

  test('calls a passed deadline overdue', async () => {
    await reportIncident({ reportable: true });
    await runMorningsAt('2027-01-09T07:00:00+11:00');
    expect(findDigests(t.compliance)[0].text).toContain('INC-0001, overdue since 8 Jan 2027, 12:00 pm');
  });

  test('names a registration date', async () => {
    await t.admin.change('/organisation', { registrationEndsOn: '2027-07-08' });
    await runMorningsAt('2027-01-08T07:00:00+11:00');
    expect(findDigests(t.admin)[0].text).toContain('Today: Renewal window opens');
  });

  test('warns a worker 30 days and 7 days before their credential expires, and on its last day', async () => {
    const credentials = [{ kind: 'First aid', expiresAt: '2027-02-07' }];
    await t.admin.create('/workers', aWorker({ userId: t.staff.id, credentials }));

    for (const day of ['01-08', '01-09', '01-31', '02-07', '02-08']) await runMorningsAt(`2027-${day}T07:00:00+11:00`);

    const text = expect.stringContaining('One expires on 7 Feb 2027');
    expect(findDigests(t.staff)).toMatchObject([
      { subject: 'What is due: 8 Jan 2027', text },
      { subject: 'What is due: 31 Jan 2027', text },
      { subject: 'What is due: 7 Feb 2027', text },
    ]);
  });

  test('counts a deadline that passed earlier that morning as overdue', async () => {
    await t.admin.create('/tasks', aTask(t.staff, { dueDate: '2027-01-08', dueAt: '2027-01-08T03:00:00+11:00' }));

    await runMorningsAt('2027-01-08T07:00:00+11:00');

    expect(findDigests(t.staff)[0].text).toMatch(/^Overdue: 1 task\n\n/);
  });

  test('says when there are more key dates than it counts', async () => {
    const credentials = Array.from({ length: 101 }, (_, index) => ({ kind: `Kind ${index}`, expiresAt: '2027-01-08' }));
    await t.admin.create('/workers', aWorker({ credentials }));

    await runMorningsAt('2027-01-08T07:00:00+11:00');

    expect(findDigests(t.admin)[0].text).toContain('Credential expires today: at least 100');
  });

  test("goes in the organisation's own morning", async () => {
    const { admin } = await t.provider({ state: 'WA', timeZone: 'Australia/Perth' });
    await admin.create('/tasks', aTask(admin, { dueDate: '2027-01-08' }));
    await runMorningsAt('2027-01-08T07:00:00+11:00');
    expect(listSubjects(admin)).toEqual([]);
    await runMorningsAt('2027-01-08T07:00:00+08:00');
    expect(listSubjects(admin)).toEqual(['What is due: 8 Jan 2027']);
  });
});
