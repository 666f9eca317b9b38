import { countCap } from '@compliance/domain/records/listing';
import { tasks } from '@compliance/domain/tasks/task';
import { describeApi } from '../../test/describe-api';
import { anIncident, aTask } from '../../test/samples';
import { asSystem } from '../context';
import { newRecord, saveAll } from './save';

describeApi('every register', (t) => {
  test('answers a stale change with 409 and the current record', async () => {
    const seen = await t.admin.create('/tasks', aTask(t.staff));
    const current = await t.compliance.change(`/tasks/${seen.id}`, { title: 'Theirs' });
    const refused = await t.admin.patch(`/tasks/${seen.id}`, { title: 'Mine', updatedAt: seen.updatedAt }).expect(409);
    expect(refused.body).toMatchObject({ code: 'version_conflict', current });
  });

  test('logs each change with its old and new values, and nothing for a change that changes nothing', async () => {
    const { id } = await t.admin.create('/tasks', aTask(t.staff));
    await t.admin.change(`/tasks/${id}`, { reminderDays: 2 });
    await t.admin.change(`/tasks/${id}`, { reminderDays: 2 });
    await t.staff.change(`/tasks/${id}`, { status: 'done' });
    await t.admin.delete(`/tasks/${id}`).expect(200);

    const { items } = await t.auditor.read('/audit-log', { entity: 'tasks', entityId: id, sort: 'at' });
    expect(items.map(({ action }) => action)).toEqual(['create', 'update', 'status_change', 'delete']);
    expect(items[1]).toMatchObject({ userId: t.admin.id, source: 'user', diff: { reminderDays: { from: 0, to: 2 } } });
  });

  test('lets managers list deleted records and restore them', async () => {
    const { id } = await t.admin.create('/tasks', aTask(t.staff));
    await t.compliance.delete(`/tasks/${id}`).expect(200);
    expect((await t.admin.read('/tasks')).items).toEqual([]);
    expect((await t.admin.read('/tasks', { deleted: true })).items).toMatchObject([{ id }]);
    await t.staff.get(`/tasks/${id}`).expect(404);
    await t.staff.get('/tasks?deleted=true').expect(403);
    await expect(t.admin.change(`/tasks/${id}`, { title: 'x' })).rejects.toThrow('Restore it');

    await t.compliance.create(`/tasks/${id}/restore`);
    expect((await t.staff.read('/tasks')).items).toMatchObject([{ id, deletedAt: null }]);
  });

  test.each([
    [countCap, countCap],
    [countCap + 1, undefined],
  ])('count=capped on %i records gives the total %s', async (recordCount, expectedTotal) => {
    await asSystem(t.services, t.org.id, (work) => {
      const createChange = () => ({ before: null, after: newRecord(work, tasks, aTask(t.staff)) });
      return saveAll(work, tasks, Array.from({ length: recordCount }, createChange));
    });
    expect((await t.admin.read('/tasks', { count: 'capped' })).total).toBe(expectedTotal);
  });

  test('the total on a last page counts the whole list', async () => {
    await Promise.all([1, 2, 3].map(() => t.admin.create('/tasks', aTask(t.staff))));
    const { nextCursor } = await t.admin.read('/tasks', { limit: 2 });
    expect(await t.admin.read('/tasks', { cursor: nextCursor, count: true })).toMatchObject({ total: 3 });
  });

  test.each([
    ['hoist', 1],
    ['vehicle', 0],
  ])('a search of a past instant for "%s" uses the words of that instant', async (q, expectedCount) => {
    const task = await t.admin.create('/tasks', { ...aTask(t.staff), title: 'Service the hoist' });
    await t.admin.change(`/tasks/${task.id}`, { title: 'Inspect the vehicle' });
    expect((await t.admin.read('/tasks', { q, asAt: task.updatedAt })).items).toHaveLength(expectedCount);
  });

  test('pages, sorts, filters and searches a list', async () => {
    const times = ['2027-01-01T23:59:00+11:00', '2027-01-02T00:00:00+11:00', '2027-01-03T08:00:00+11:00'];
    for (const [index, occurredAt] of times.entries()) {
      await t.staff.create(
        '/incidents',
        anIncident({ occurredAt, reportable: index === 2, location: `Van, ${index}` }),
      );
    }
    const numbers = async (query) =>
      (await t.admin.read('/incidents', query)).items.map(({ reference }) => Number(reference.slice(4)));

    const first = await t.admin.read('/incidents', { limit: 2, count: true });
    expect(first).toMatchObject({ total: 3, items: [{ reference: 'INC-0003' }, { reference: 'INC-0002' }] });
    expect(await t.admin.read('/incidents', { cursor: first.nextCursor })).toMatchObject({
      items: [{ reference: 'INC-0001' }],
      nextCursor: null,
    });
    expect(await numbers({ sort: 'reference', fields: 'type' })).toEqual([1, 2, 3]);
    expect(await numbers({ reportable: true })).toEqual([3]);
    expect(await numbers({ location: 'Van, 1', status: 'reported,closed' })).toEqual([2]);
    expect(await numbers({ occurredAtFrom: '2027-01-02', occurredAtTo: '2027-01-02' })).toEqual([2]);
    expect(await numbers({ q: 'inc3' })).toEqual([3]);
  });

  test('refuses a bad list by naming the parameter', async () => {
    const bad = {
      limit: '0',
      sort: 'notes',
      cursor: 'abc',
      status: 'lost',
      reporterId: '7',
      view: 'constructor',
      colour: 'red',
      occurredAtFrom: '2027-02-30',
      reportable: 'maybe',
      fields: 'secret',
      asAt: '2030-01-01',
      q: 'a\0b',
    };
    for (const [field, value] of Object.entries(bad)) {
      const { body } = await t.admin
        .get('/incidents')
        .query({ [field]: value })
        .expect(400);
      expect(body.errors).toMatchObject([{ field }]);
    }
  });

  test('refuses a bad body by naming the field, and saves nothing', async () => {
    for (const [field, value] of [
      ['description', '  '],
      ['description', 'x'.repeat(20_001)],
      ['description', { a: 1 }],
      ['description', { toString: 1 }],
      ['description', 'a\0b'],
      ['description', '\ud83d'],
      ['location', null],
      ['occurredAt', '2027-02-30T10:00:00Z'],
      ['occurredAt', '2027-01-06T09:30:00'],
      ['reportable', 'yes'],
      ['documentIds', 'none'],
      ['descripton', 'A slip of the keyboard'],
    ]) {
      const { body } = await t.staff
        .post('/incidents', anIncident({ [field]: value }))
        .expect(400)
        .expect('content-type', /application\/problem\+json/);
      expect(body.errors).toMatchObject([{ field }]);
    }
    for (const sent of ['{', '[]', 'null', '"text"'])
      await t.staff.post('/incidents').type('json').send(sent).expect(400);
    await t.staff.post('/incidents', anIncident({ description: 'x'.repeat(1_100_000) })).expect(413);
    expect((await t.admin.read('/incidents')).items).toEqual([]);
  });

  test('is described in /openapi.json by the schemas that check it', async () => {
    const { paths } = await t.anonymous.read('/openapi.json');
    const { schema } = paths['/incidents'].post.requestBody.content['application/json'];
    expect(schema.required).toEqual(expect.arrayContaining(['occurredAt', 'description']));
    expect(schema.required).not.toContain('peopleInvolved');
    expect(schema.properties).toMatchObject({
      description: { maxLength: 20_000 },
      occurredAt: { format: 'date-time' },
    });
  });

  test('tells an app that is too old to update', async () => {
    await t.staff.get('/tasks').set('x-app-version', '0.0.9').expect(426);
    await t.staff.get('/tasks').set('x-app-version', '0.10.0').expect(200);
  });
});
