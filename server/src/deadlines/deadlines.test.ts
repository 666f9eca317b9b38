import { describeApi, testStart } from '../../test/describe-api';
import { anIncident } from '../../test/samples';
import { cases } from './fixtures/cases.json';

describeApi('deadlines', (t) => {
  const report = async (values) =>
    `/incidents/${(await t.staff.create('/incidents', anIncident({ reportable: true, ...values }))).id}`;
  const dutiesOf = async (path) => {
    const { items } = await t.admin.read('/tasks', { linkedId: path.split('/')[2] });
    return Object.fromEntries(items.map((task) => [task.duty, task]));
  };
  const daysDue = async (path) =>
    Object.fromEntries(Object.entries(await dutiesOf(path)).map(([duty, task]) => [duty, task.dueDate]));
  const give = (task, notice, by = t.compliance) => by.change(`/tasks/${task.id}`, { status: 'done', ...notice });
  const lastEntry = async ({ id }) => (await t.admin.read('/audit-log', { entityId: id })).items[0];
  const preview = (values) => t.compliance.create('/deadlines/preview', values);
  const injury = { category: 'serious-injury', harm: true };
  const harmlessPractice = { category: 'unauthorised-restrictive-practice', harm: false };

  test('the preview answers every worked case', async () => {
    expect(cases).toHaveLength(14);
    for (const worked of cases) {
      const { deadlines, ...answer } = await preview(worked);
      expect({ id: worked.id, ...answer }).toEqual({ id: worked.id, ...worked.expect });
      const shown = deadlines.map(({ working }) => working).join(' ');
      for (const day of worked.working.match(/(Mon|Tue|Wed|Thu|Fri) \d+ \w{3}/g)) expect(shown).toContain(day);
    }
    expect((await preview(cases[0])).deadlines[1].working).toContain('skips Mon 5 Oct, Labour Day');
  });

  test("the preview takes the organisation's place by default, says when holidays are projected, and names bad input", async () => {
    const later = await preview({ ...injury, awareAt: '2028-01-24T09:00:00+11:00' });
    expect(later.followUpBy).toBe('2028-02-01');
    expect(later.deadlines[1].working).toMatch(/in NSW .*Australia Day.*not from a published list/);
    await expect(preview(injury)).rejects.toThrow('became aware');
    await expect(preview({ ...cases[0], category: 'fall' })).rejects.toThrow('Category must be one of');
    await expect(preview({ ...cases.at(-1), month: '2027-13' })).rejects.toThrow('Month must be');
  });

  test('"Not sure" counts as reportable until a manager decides', async () => {
    const path = await report({ reportable: false, reportableUnsure: true });
    expect(await t.admin.change(path, { location: 'Van' })).toMatchObject({ reportable: true, reportableUnsure: true });
    expect(await daysDue(path)).toEqual({ notify: '2027-01-08' });
    expect(await t.admin.change(path, { reportable: true })).toMatchObject({ reportableUnsure: false });
    expect(await daysDue(path)).toEqual({ notify: '2027-01-08' });
  });

  test('the review adds the five-day notice, and corrections move or withdraw it, logged', async () => {
    const path = await report();
    expect(await t.compliance.change(path, injury)).toMatchObject({
      reviewedAt: testStart,
      reviewedBy: t.compliance.id,
    });
    expect(await daysDue(path)).toEqual({ notify: '2027-01-08', follow_up: '2027-01-14' });

    await t.compliance.change(path, { awareAt: '2026-12-30T09:00:00+11:00', reason: 'Phoned in last week' });
    expect(await daysDue(path)).toEqual({ notify: '2026-12-31', follow_up: '2027-01-07' });
    const { follow_up: followUp } = await dutiesOf(path);
    expect(followUp.working).toContain("skips Fri 1 Jan, New Year's Day");
    expect(await lastEntry(followUp)).toMatchObject({
      userId: t.compliance.id,
      diff: { dueDate: { from: '2027-01-14', to: '2027-01-07' } },
      particulars: { reason: 'Phoned in last week' },
    });

    await t.compliance.change(path, harmlessPractice);
    expect(await daysDue(path)).toEqual({ notify: '2027-01-07' });
    await t.compliance.change(path, { harm: null });
    expect(await dutiesOf(path)).toMatchObject({ notify: { dueDate: '2026-12-31' }, follow_up: { id: followUp.id } });
  });

  test('the review is hidden from staff, in the record, in search and in filters', async () => {
    const path = await report();
    const contacts = [{ name: 'Priya Raman', part: 'witness', contact: '0400 000 000' }];
    const reviewed = await t.compliance.change(path, { ...injury, contacts, outcome: 'Retraining' });
    expect(JSON.stringify(await t.staff.read(path))).not.toMatch(/Priya|Retraining|serious-injury|reviewed|steps/);
    expect((await t.staff.read('/incidents', { q: 'Priya' })).items).toEqual([]);
    expect((await t.auditor.read('/incidents', { q: 'Priya' })).items).toHaveLength(1);
    await t.staff.get('/incidents?category=serious-injury').expect(400);

    const [kept] = reviewed.contacts;
    const again = await t.compliance.change(path, { contacts: [kept, { ...kept, name: 'Lee Tran' }] });
    expect(again.contacts.map(({ id }) => id === kept.id)).toEqual([true, false]);
  });

  test("an incident's own state decides its holidays", async () => {
    t.clock.set('2027-02-26T01:00:00Z');
    const path = await report();
    await t.compliance.change(path, injury);
    expect((await daysDue(path)).follow_up).toBe('2027-03-05');
    await t.compliance.change(path, { state: 'WA' });
    expect((await daysDue(path)).follow_up).toBe('2027-03-08');
  });

  test('completing a deadline records when, by whom and the reference, and whether it was late', async () => {
    const path = await report();
    await t.compliance.change(path, injury);
    const { notify, follow_up: followUp } = await dutiesOf(path);
    t.clock.advance({ days: 10 });

    await expect(give(notify, { noticeGivenAt: '2027-02-01T00:00:00Z' })).rejects.toThrow('future');
    await expect(t.admin.change(`/tasks/${notify.id}`, { commissionReference: 'X' })).rejects.toThrow('marked done');
    const notice = { noticeGivenAt: notify.dueAt, noticeGivenBy: t.admin.id, commissionReference: 'RI-4471' };
    expect(await give(notify, notice)).toMatchObject({ ...notice, noticeLate: false, doneBy: t.compliance.id });
    expect(await give(followUp)).toMatchObject({
      noticeGivenAt: t.clock.now(),
      noticeGivenBy: t.compliance.id,
      noticeLate: true,
    });

    await t.compliance.change(path, { awareAt: '2027-01-06T09:00:00+11:00', reason: 'Phoned in' });
    expect((await dutiesOf(path)).notify.noticeLate).toBe(true);
    await t.compliance.change(path, { reportable: false, reason: 'The Commission agreed' });
    expect(Object.keys(await dutiesOf(path))).toHaveLength(2);
  });

  test('only a manager corrects a notice, and its time only with a reason', async () => {
    const { notify } = await dutiesOf(await report());
    await t.admin.change(`/tasks/${notify.id}`, { assigneeId: t.staff.id });
    t.clock.advance({ days: 2 });
    expect((await give(notify, { commissionReference: 'RI-1' }, t.staff)).noticeLate).toBe(true);
    await expect(give(notify, { noticeGivenAt: testStart }, t.staff)).rejects.toThrow('403');
    await expect(give(notify, { noticeGivenAt: testStart })).rejects.toThrow('reason');
    expect((await give(notify, { noticeGivenAt: testStart, reason: 'Phoned that day' })).noticeLate).toBe(false);
  });

  test.each([
    [injury, 'follow_up'],
    [harmlessPractice, 'notify'],
  ])('the final report runs from the day the five-day notice was given (%j)', async (review, fiveDay) => {
    const path = await report();
    await t.compliance.change(path, { ...review, finalReportRequired: true });
    expect(await daysDue(path)).not.toHaveProperty('final_report');
    t.clock.advance({ days: 5 });
    await give((await dutiesOf(path))[fiveDay], { noticeGivenAt: '2027-01-11T08:00:00+11:00' });
    expect((await daysDue(path)).final_report).toBe('2027-04-08');
    await t.compliance.change(path, { finalReportDueOn: '2027-05-03' });
    expect((await daysDue(path)).final_report).toBe('2027-05-03');
  });

  test('a review and a notice at the same moment still raise the final report', async () => {
    for (let round = 0; round < 4; round += 1) {
      const path = await report();
      await t.compliance.change(path, injury);
      const { follow_up: followUp } = await dutiesOf(path);
      await Promise.all([give(followUp), t.admin.change(path, { finalReportRequired: true })]);
      expect(await daysDue(path)).toHaveProperty('final_report');
    }
  });

  test('adding or striking a holiday, or changing state, moves the open deadlines and logs why', async () => {
    t.clock.set('2027-01-21T01:00:00Z');
    const [open, given] = [await report(), await report()];
    for (const path of [open, given]) await t.compliance.change(path, injury);
    await give((await dutiesOf(given)).follow_up);
    const due = async (path = open) => (await daysDue(path)).follow_up;
    expect(await due()).toBe('2027-01-29');

    const showDay = { state: 'NSW', date: '2027-01-27', name: 'Show Day' };
    await t.compliance.post('/holidays', showDay).expect(403);
    await t.admin.create('/holidays', showDay);
    expect([await due(), await due(given)]).toEqual(['2027-02-01', '2027-01-29']);
    expect(await lastEntry((await dutiesOf(open)).follow_up)).toMatchObject({
      userId: t.admin.id,
      particulars: { reason: "The organisation's holidays changed" },
    });
    await expect(t.admin.create('/holidays', showDay)).rejects.toThrow('already a holiday');
    await expect(t.admin.create('/holidays', { ...showDay, date: '2027-01-30' })).rejects.toThrow('weekend');

    await t.admin.delete('/holidays/NSW/2027-01-26').expect(200);
    await t.admin.delete('/holidays/NSW/2027-01-28').expect(400);
    await t.admin.delete('/holidays/Narnia/2027-01-26').expect(400);
    expect((await t.auditor.read('/holidays')).items.slice(1, 3)).toEqual([
      { date: '2027-01-26', name: 'Australia Day', change: 'struck' },
      { date: '2027-01-27', name: 'Show Day', change: 'added' },
    ]);
    await t.admin.delete('/holidays/NSW/2027-01-27').expect(200);
    expect(await due()).toBe('2027-01-28');

    await t.admin.change('/organisation', { state: 'VIC' });
    expect(await due()).toBe('2027-01-29');
    const restored = await t.admin.create('/holidays', { state: 'NSW', date: '2027-01-26', name: 'Australia Day' });
    expect(restored.holidayChanges).toEqual([]);

    await t.admin.change('/organisation', { timeZone: 'Australia/Perth' });
    expect((await dutiesOf(open)).follow_up.dueAt).toBe('2027-01-29T15:59:59.000Z');
  });
});
