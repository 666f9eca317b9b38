import { incidents } from '@compliance/domain/incidents/incident';
import { and, atLeast, between, is, notDeleted } from '@compliance/domain/records/filter';
import { comparePositions, matches, positionOf } from '@compliance/domain/records/matching';
import { searchFor, wordsOf } from '@compliance/domain/records/words';
import { tasks } from '@compliance/domain/tasks/task';
import { addDays } from '@compliance/domain/time/dates';
import fc from 'fast-check';
import { asSystem } from '../../src/context';
import { newId } from '../../src/records/ids';
import { newRecord, save, saveAll } from '../../src/records/save';
import { describeApi, testStart } from '../../test/describe-api';
import { anIncident, aTask } from '../../test/samples';

/** More than a bounded scan reads for a page of one row. */
const taskCount = 1000;

const getDay = (index) => addDays('2027-01-01', Math.floor(index / 3));
const getInstant = (index) => `${getDay(index)}T00:00:00.000Z`;

/** `common` is spread evenly, `rare` is in a few rows, and `early` and `late` are clustered at the two ends. */
function buildTaskValues(index) {
  const hasWord = {
    common: index % 2 === 0,
    rare: index % 300 === 7,
    early: index < 40,
    late: index >= taskCount - 40,
  };
  return {
    title: ['Task', ...Object.keys(hasWord).filter((word) => hasWord[word])].join(' '),
    dueDate: getDay(index),
    doneAt: index > taskCount - 10 ? null : getInstant(index),
    dueAt: index % 100 === 0 ? getInstant(taskCount - index) : null,
    reminderDays: index % 3,
    commissionReference: ['Case 12', '12 case', 'Case 123'][index % 200] ?? '',
  };
}

const searches = ['common', 'rar', 'early', 'late', 'late common', 'absent'].map((typed) => searchFor(typed, true));

const otherFilters = [
  is('commissionReference', 'Case 12'),
  is('reminderDays', 1),
  notDeleted,
  between('doneAt', getInstant(300), getInstant(450)),
  atLeast('dueDate', getDay(400)),
];

describeApi(
  "PostgreSQL's access paths",
  (t) => {
    const runWork = (callback) => asSystem(t.services, t.org.id, callback);

    /** Saves the tasks at `testStart`, then changes some. Returns the versions before and after. */
    async function seedTasks() {
      const pastRows = await runWork((work) => {
        const buildTask = (index) => newRecord(work, tasks, aTask(t.staff, buildTaskValues(index)));
        const changes = Array.from({ length: taskCount }, (_, index) => ({ before: null, after: buildTask(index) }));
        return saveAll(work, tasks, changes);
      });
      t.clock.advance({ hours: 1 });
      const changes = pastRows
        .filter((_, index) => index % 7 === 0)
        .map((before) => ({
          before,
          after: {
            ...before,
            title: 'Renamed rare',
            doneAt: null,
            deletedAt: before.reminderDays === 0 ? null : testStart,
          },
        }));
      await runWork((work) => saveAll(work, tasks, changes));
      return { pastRows, currentRows: await runWork(({ tx }) => tx.find(tasks)) };
    }

    test('return the pages and counts that the rules give', async () => {
      const { pastRows, currentRows } = await seedTasks();
      const queries = fc.record({
        where: fc
          .tuple(fc.subarray(searches, { maxLength: 1 }), fc.subarray(otherFilters, { maxLength: 2 }))
          .map((filters) => and(...filters.flat())),
        sort: fc.record({
          field: fc.constantFrom('id', 'title', 'dueDate', 'createdAt', 'doneAt', 'dueAt', 'reminderDays'),
          descending: fc.boolean(),
        }),
        limit: fc.constantFrom(1, 2, 15),
        asAt: fc.constantFrom(undefined, testStart),
      });

      await fc.assert(
        fc.asyncProperty(queries, fc.integer({ min: -20, max: 20 }), async (query, cursorIndex) => {
          const { where, sort, limit, asAt } = query;
          const rows = (asAt ? pastRows : currentRows)
            .filter((row) => matches(tasks, row, where))
            .sort((a, b) => comparePositions(tasks, sort, positionOf(a, sort), positionOf(b, sort)));
          const cursorRow = rows.at(cursorIndex);
          const after = cursorRow && positionOf(cursorRow, sort);
          const actual = await runWork(({ tx }) =>
            Promise.all([
              tx.find(tasks, query),
              tx.find(tasks, { ...query, after }),
              tx.count(tasks, { where, asAt }),
              tx.count(tasks, query),
            ]),
          );
          const laterRows = rows.slice(rows.indexOf(cursorRow) + 1);
          expect(actual).toEqual([
            rows.slice(0, limit),
            laterRows.slice(0, limit),
            rows.length,
            Math.min(rows.length, limit),
          ]);
        }),
        { seed: 10, numRuns: 200 },
      );
    });

    test('page a date range in the order of its references', async () => {
      for (const day of ['2026-03-01', '2025-03-01', '2026-02-01', '2026-04-01'])
        await t.staff.create('/incidents', anIncident({ occurredAt: `${day}T00:00:00Z` }));
      const params = { occurredAtFrom: '2026-01-01', sort: '-reference', limit: 2 };
      const firstPage = await t.admin.read('/incidents', params);
      const secondPage = await t.admin.read('/incidents', { ...params, cursor: firstPage.nextCursor });
      const references = [firstPage, secondPage].map(({ items }) => items.map(({ reference }) => reference));
      expect(references).toEqual([['INC-0004', 'INC-0003'], ['INC-0001']]);
    });

    test("find a text value that was truncated from the row's words", async () => {
      const incident = await t.staff.create('/incidents', anIncident());
      const text = Array.from({ length: 9000 }, (_, index) => `1${String(index).padStart(39, '0')}`).join(' ');
      const notes = [{ id: newId(), at: testStart, userId: t.admin.id, text }];
      const saved = await runWork(async (work) => {
        const [before] = await work.tx.find(incidents);
        const buildCopy = (index) =>
          newRecord(work, incidents, { ...before, id: newId(), reference: `COPY-${index}`, clientId: null });
        await saveAll(
          work,
          incidents,
          Array.from({ length: 130 }, (_, index) => ({ before: null, after: buildCopy(index) })),
        );
        return save(work, incidents, before, { ...before, notes, oldReference: 'Legacy' });
      });
      expect(wordsOf(incidents.fields, saved)).not.toContain('legacy');
      expect(await t.admin.read('/incidents?oldReference=Legacy&fields=id')).toMatchObject({
        items: [{ id: incident.id }],
      });
    });
  },
  { stores: ['postgres'] },
);
