import { describeApi, testStart } from '../../test/describe-api';
import { aComplaint } from '../../test/samples';

describeApi('complaints', (t) => {
  const log = (values, by = t.staff) => by.create('/complaints', aComplaint(values));

  test('acceptance check 6: an auditor reads a complaint, and every change is refused', async () => {
    const { id, updatedAt } = await log();
    const path = `/complaints/${id}`;
    await t.auditor.patch(path, { status: 'acknowledged', updatedAt }).expect(403);
    await t.auditor.post(`${path}/notes`, { text: 'A note' }).expect(403);
    await t.auditor.post(`${path}/follow-ups`, { text: 'More' }).expect(403);
    await t.auditor.post('/complaints', aComplaint()).expect(403);
    await t.auditor.delete(path).expect(403);
    expect(await t.auditor.read(path)).toMatchObject({ reference: 'CMP-0001', status: 'received', updatedAt });
  });

  test('takes its five steps in order, each with who and when, and resolving needs a resolution', async () => {
    const complaint = await log();
    const path = `/complaints/${complaint.id}`;
    expect(complaint).toMatchObject({ complainantName: '', complainantContact: '' });
    await expect(t.admin.change(path, { status: 'investigating' })).rejects.toThrow('to "Acknowledged"');
    await t.compliance.change(path, { status: 'acknowledged' });
    t.clock.advance({ days: 1 });
    await t.admin.change(path, { status: 'investigating' });
    for (const resolution of [undefined, null, '  ']) {
      await expect(t.admin.change(path, { status: 'resolved', resolution })).rejects.toThrow(
        'Write the resolution first.',
      );
    }
    await t.admin.change(path, { status: 'resolved', resolution: 'Rosters changed.' });
    await expect(t.admin.change(path, { resolution: '' })).rejects.toThrow('resolution');
    expect((await t.admin.read('/complaints', { view: 'open' })).items).toHaveLength(1);

    const now = t.clock.now();
    expect(await t.admin.change(path, { status: 'closed' })).toMatchObject({
      acknowledgedAt: testStart,
      resolvedAt: now,
      closedAt: now,
      steps: [
        { status: 'acknowledged', at: testStart, userId: t.compliance.id },
        ...['investigating', 'resolved', 'closed'].map((status) => ({ status, at: now, userId: t.admin.id })),
      ],
    });
    expect((await t.admin.read('/complaints', { view: 'open' })).items).toEqual([]);
    await t.admin.delete(path).expect(403);
  });

  test('staff see the status of their own, without notes, resolution or history', async () => {
    const [mine, theirs] = [await log(), await log({}, t.compliance)];
    await t.admin.create(`/complaints/${mine.id}/notes`, { text: 'Warned the worker' });
    await t.admin.change(`/complaints/${mine.id}`, { status: 'acknowledged', resolution: 'Warned again' });
    const { items } = await t.staff.read('/complaints');
    expect(items).toMatchObject([{ id: mine.id, status: 'acknowledged' }]);
    expect(JSON.stringify(items)).not.toMatch(new RegExp(`Warned|${t.admin.id}`));
    expect((await t.staff.read('/complaints', { q: 'warned' })).items).toEqual([]);
    await t.staff.post(`/complaints/${theirs.id}/follow-ups`, { text: 'More' }).expect(404);
  });

  test('a complaint or follow-up sent many times is kept once', async () => {
    const copies = await Promise.all([1, 2, 3, 4].map(() => log({ clientId: 'same' })));
    expect(new Set(copies.map(({ id }) => id)).size).toBe(1);
    const path = `/complaints/${copies[0].id}`;
    await Promise.all(copies.map(() => t.staff.create(`${path}/follow-ups`, { text: 'Rang again', clientId: 'f' })));
    expect((await t.staff.read(path)).followUps).toHaveLength(1);
  });

  test.each([
    ['years fast', '2031-01-01T00:00:00Z', '2031-01-01T00:00:00Z'],
    ['at its factory setting until it found a signal', '1970-01-01T00:05:00Z', testStart],
  ])('is accepted from a device whose clock was %s', async (_, reportedAt, clientNow) => {
    expect(await log({ receivedAt: reportedAt, reportedAt, clientNow })).toMatchObject({ reportedAt: testStart });
  });
});
