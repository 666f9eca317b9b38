import { chainStart, logChain, sealedLog, unseal } from '@compliance/domain/audit-log/chain';
import * as filter from '@compliance/domain/records/filter';
import { comparePositions, matches, positionOf } from '@compliance/domain/records/matching';
import { searchFor } from '@compliance/domain/records/words';
import { tasks } from '@compliance/domain/tasks/task';
import { users } from '@compliance/domain/users/user';
import fc from 'fast-check';
import { signIns } from '../src/accounts/sign-ins';
import { digestOf, linkAfter } from '../src/audit-log/log';
import { asSystem } from '../src/context';
import { newId } from '../src/records/ids';
import { inBatches } from '../src/records/list';
import { create, newRecord, save, saveAll } from '../src/records/save';
import { describeApi, testStart } from './describe-api';
import { aTask } from './samples';

const { is } = filter;

describeApi('every store', (t) => {
  const work = (run, org = t.org) => asSystem(t.services, org.id, run);
  const read = (collection, query, org) => work(({ tx }) => tx.find(collection, query), org);
  const addTask = (values) => work((w) => create(w, tasks, aTask(t.staff, values)));
  const edit = (task, changes) => work((w) => save(w, tasks, task, { ...task, ...changes }));

  test('gives back exactly what was saved', async () => {
    const task = await addTask({ title: `"Zoë" \\ 陈 '😀' %_`, dueAt: '2027-02-28T13:00:00.120Z', reminderDays: 3 });
    expect(await read(tasks)).toEqual([task]);
    expect(await read(tasks, { fields: ['dueDate'] })).toEqual([{ id: task.id, dueDate: '2027-03-01' }]);
  });

  test('keeps each organisation to itself', async () => {
    const other = await t.provider();
    const task = await addTask();
    expect(await read(tasks, { where: is('id', task.id) }, other)).toEqual([]);
    expect(await read(tasks, { where: searchFor('smoke', true) }, other)).toEqual([]);
    await expect(work(({ tx }) => tx.writeVersions(tasks, [{ before: null, after: task }]), other)).rejects.toThrow();
  });

  test.each([
    [['create', 'update'], 1],
    [['delete', 'update'], 0],
  ])('intersects an equality on a choice with the list %j', async (actions, expectedCount) => {
    const task = await addTask();
    const where = filter.and(is('entityId', task.id), is('action', 'create'), filter.oneOf('action', actions));
    expect(await read(sealedLog, { where })).toHaveLength(expectedCount);
  });

  test('pages live records by id when they are sorted by deletedAt', async () => {
    const expectedIds = (await read(users)).map(({ id }) => id).sort();
    const query = { where: filter.notDeleted, sort: { field: 'deletedAt' }, after: [null, expectedIds[0]], limit: 2 };
    expect((await read(users, query)).map(({ id }) => id)).toEqual(expectedIds.slice(1, 3));
  });

  test('stops counting at a limit', async () => {
    await Promise.all([addTask(), addTask(), addTask()]);
    expect(await work(({ tx }) => tx.count(tasks, { sort: { field: 'dueDate' }, limit: 2 }))).toBe(2);
  });

  test("leaves deleted and excluded rows out of a search's count, once each", async () => {
    const [, deleted, excluded, both] = await Promise.all([addTask(), addTask(), addTask(), addTask()]);
    await Promise.all([deleted, both].map((task) => edit(task, { deletedAt: testStart })));
    const isExcluded = filter.matchSparseRelation('id', tasks, 'id', filter.oneOf('id', [excluded.id, both.id]));
    const where = filter.and(filter.not(isExcluded), filter.notDeleted, searchFor('smoke', true));
    expect(await work(({ tx }) => tx.count(tasks, { where }))).toBe(1);
  });

  test('returns each of several named counts', async () => {
    await Promise.all(['2027-01-31', '2027-02-01', '2027-02-02'].map((dueDate) => addTask({ dueDate })));
    const selections = {
      earlierTasks: { collection: tasks, where: filter.below('dueDate', '2027-02-01') },
      laterTasks: { collection: tasks, where: filter.atLeast('dueDate', '2027-02-01') },
      noUsers: { collection: users, where: filter.nothing },
    };
    expect(await work(({ tx }) => tx.countEach(selections))).toEqual({ earlierTasks: 1, laterTasks: 2, noUsers: 0 });
  });

  test('keeps nothing of a transaction that fails, but its reference numbers', async () => {
    const entries = await read(sealedLog);
    const failing = work(async (w) => {
      await create(w, tasks, aTask(t.staff));
      await w.tx.reserveReferences(tasks, 5);
      throw new Error('Changed my mind');
    });
    await expect(failing).rejects.toThrow('Changed my mind');
    expect(await read(tasks)).toEqual([]);
    expect(await read(sealedLog)).toHaveLength(entries.length);
    expect(await work(({ tx }) => tx.reserveReferences(tasks, 1))).toBe(6);
  });

  test('refuses a change made from a version that has been replaced, even with no lock taken', async () => {
    const task = await addTask();
    const outcomes = await Promise.allSettled(['a', 'b', 'c', 'd'].map((title) => edit(task, { title })));
    expect(outcomes.map(({ reason }) => reason?.status ?? 'saved').sort()).toEqual([409, 409, 409, 'saved']);
    expect(await read(sealedLog, { where: is('entityId', task.id) })).toHaveLength(2);
  });

  test('reads its own writes', async () => {
    const [task, found] = await work(async (w) => [await create(w, tasks, aTask(t.staff)), await w.tx.find(tasks)]);
    expect(found).toEqual([task]);
  });

  test('reports a version conflict, not the failure of the statements after it', async () => {
    const task = await addTask();
    await edit(task, { title: 'Second' });
    const staleEdit = work(async (w) => {
      await save(w, tasks, task, { ...task, title: 'Third' });
      await Promise.all([w.tx.find(tasks), w.tx.count(tasks)]);
    });
    await expect(staleEdit).rejects.toMatchObject({ status: 409 });
  });

  test('keeps none of the writes that came before a version conflict', async () => {
    const task = await addTask();
    const edited = await edit(task, { title: 'Second' });
    await work(async (w) => {
      await create(w, tasks, aTask(t.staff));
      await save(w, tasks, task, { ...task, title: 'Third' });
    }).catch(() => {});
    expect(await read(tasks)).toEqual([edited]);
  });

  test('reads each version at the time when it held', async () => {
    const first = await addTask();
    const second = await edit(first, { title: 'Second' });
    t.clock.advance({ hours: 1 });
    const third = await edit(second, { title: 'Third' });

    expect(second.updatedAt).toBe('2027-01-07T01:00:00.001Z');
    expect(await read(tasks, { asAt: '2027-01-07T00:59:59.999Z' })).toEqual([]);
    expect(await read(tasks, { asAt: testStart })).toEqual([first]);
    expect(await read(tasks, { asAt: '2027-01-07T01:59:59.999Z', where: searchFor('sec', true) })).toEqual([second]);
    expect(await read(tasks, { asAt: third.updatedAt })).toEqual([third]);
  });

  test("keeps a user's name out of the log and past versions", async () => {
    await work((w) => save(w, users, t.staff.user, { ...t.staff.user, name: 'Renamed' }));
    expect(await read(users, { asAt: testStart, where: is('id', t.staff.id) })).toMatchObject([{ name: 'Renamed' }]);
    const entries = await read(sealedLog, { where: is('entityId', t.staff.id), sort: { field: 'at' } });
    expect(unseal(entries[1]).diff).toEqual({ name: { changed: true } });
    expect(JSON.stringify(entries)).not.toMatch(/Okoro|Renamed|example\.org/);
  });

  test('links every entry into one chain, however many write at once', async () => {
    await Promise.all(Array.from({ length: 10 }, () => addTask()));
    const entries = new Map((await read(sealedLog)).map((entry) => [entry.id, entry]));
    const chain = await read(logChain, { sort: { field: 'seq' } });
    expect(chain).toHaveLength(entries.size);
    for (const [index, { id, seq, digest, link }] of chain.entries()) {
      const expected = [index + 1, digestOf(entries.get(id)), linkAfter(chain[index - 1]?.link ?? chainStart, digest)];
      expect([seq, digest, link]).toEqual(expected);
    }
  });

  test('shows a snapshot nothing that is saved after it began', async () => {
    const counts = await t.store.snapshot(t.org.id, async (reader) => {
      const before = await reader.count(tasks);
      await addTask();
      return [before, await reader.count(tasks)];
    });
    expect(counts).toEqual([0, 0]);
  });

  test('adds, replaces and removes the rows of a table', async () => {
    const [row] = await read(signIns, { where: is('userId', t.staff.id) });
    const changed = { ...row, expiresAt: '2030-01-01T00:00:00.000Z' };
    expect(await work(({ tx }) => tx.putIfAbsent(signIns, changed))).toBe(false);
    await work(({ tx }) => tx.put(signIns, [changed]));
    expect(await work(({ tx }) => tx.signedIn(row.id))).toMatchObject({ id: t.staff.id, expiresAt: changed.expiresAt });
    await work(({ tx }) => tx.remove(signIns, is('id', row.id)));
    expect(await work(({ tx }) => tx.signedIn(row.id))).toBeUndefined();
    expect(await work(({ tx }) => tx.putIfAbsent(signIns, { ...row, id: newId() }))).toBe(true);
  });

  test('refuses to insert a row whose id is taken', async () => {
    const [row] = await read(signIns, { where: is('userId', t.staff.id) });
    await expect(work(({ tx }) => tx.insert(signIns, [row]))).rejects.toThrow();
  });

  test('filters, sorts, counts and pages as the rules do', async () => {
    const choices = {
      title: ['item 9', 'Item 10', 'item 10', 'Éclair', 'eclair', 'Zebra crossing', '陈思远', 'a-b', 'ab'],
      dueDate: ['2027-01-31', '2027-02-01', '2028-02-29'],
      dueAt: [null, testStart, '2027-01-07T01:00:00.500Z'],
      repeatDay: [null, 2, 10],
      assigneeId: [t.staff.id, t.admin.id],
    };
    const values = fc.record(
      Object.fromEntries(Object.entries(choices).map(([name, all]) => [name, fc.constantFrom(...all)])),
    );
    const samples = fc.sample(values, { seed: 7, numRuns: 30 });
    const rows = await work((w) =>
      saveAll(
        w,
        tasks,
        samples.map((task) => ({ before: null, after: newRecord(w, tasks, task) })),
      ),
    );
    const people = await read(users);

    const simple = Object.entries(choices).flatMap(([name, all]) => [
      ...all.map((value) => is(name, value)),
      filter.oneOf(name, all.slice(-2)),
      ...(name === 'title'
        ? []
        : [filter.below, filter.atMost, filter.above, filter.atLeast].map((op) => op(name, all[1]))),
    ]);
    const searches = ['ITEM 01', 'écl', 'cross zeb', '思', "' | !x"].map((typed) => searchFor(typed, true));
    const ofStaff = filter.related('assigneeId', users, 'id', is('role', 'staff'));
    const { any } = fc.letrec((tie) => ({
      any: fc.oneof(
        { maxDepth: 3 },
        fc.constantFrom(...simple, ...searches, ofStaff),
        tie('any').map(filter.not),
        fc
          .tuple(fc.constantFrom(filter.and, filter.or), fc.array(tie('any'), { maxLength: 3 }))
          .map(([join, parts]) => join(...parts)),
      ),
    }));
    const sorts = fc.record({ field: fc.constantFrom(...Object.keys(choices)), descending: fc.boolean() });

    await work(({ tx }) =>
      fc.assert(
        fc.asyncProperty(any, sorts, async (where, sort) => {
          const expected = rows
            .filter((row) => matches(tasks, row, where, () => people))
            .sort((a, b) => comparePositions(tasks, sort, positionOf(a, sort), positionOf(b, sort)));
          const paged = [];
          for await (const batch of inBatches(tx, tasks, { where, sort, limit: 8 })) paged.push(...batch);
          expect(paged).toEqual(expected);
          expect(await tx.count(tasks, { where })).toBe(expected.length);
          for (const { repeatDay, count } of await tx.countBy(tasks, ['repeatDay'], { where })) {
            expect(count).toBe(expected.filter((row) => row.repeatDay === repeatDay).length);
          }
        }),
        { seed: 11, numRuns: 120 },
      ),
    );
  });
});
