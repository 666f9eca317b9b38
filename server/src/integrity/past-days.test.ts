import { modules } from '@compliance/domain/modules';
import { addDays, dayOf, endOfDay } from '@compliance/domain/time/dates';
import fc from 'fast-check';
import { describeApi, testStart } from '../../test/describe-api';
import { aConflict, anIncident, aTask } from '../../test/samples';
import { aClearance, aRiskAssessedPosition, aWorker } from '../../test/workers';
import { examine } from './examine';

const zone = 'Australia/Sydney';

/** Each takes a random number, a day within a few of today, and the provider. */
const bodies = {
  obligations: (n, day) => ({ module: 'Core', requirement: `Requirement ${n}`, reviewDate: day }),
  policies: (n, day, { document }) => ({ title: `Policy ${n}`, documentId: document.id, nextReviewDate: day }),
  risks: (n, day) => ({
    title: `Risk ${n}`,
    category: 'Finance',
    likelihood: 1 + (n % 5),
    consequence: 4,
    reviewDate: day,
  }),
  incidents: (n) => anIncident({ location: `House ${n}`, reportable: n % 2 === 0 }),
  complaints: (n) => ({
    receivedAt: testStart,
    channel: 'phone',
    complainantKind: 'Participant',
    summary: `Late ${n} times`,
  }),
  workers: (n, day) =>
    aWorker({ name: `Worker ${n}`, endDate: n % 3 ? null : day, credentials: [aClearance({ expiresAt: day })] }),
  improvements: (n, day) => ({ title: `Improvement ${n}`, dueDate: day }),
  conflicts: (n, day) => aConflict({ person: `Person ${n}`, reviewDate: day }),
  positions: (n) => aRiskAssessedPosition({ title: `Position ${n}` }),
  tasks: (n, day, { staff }) => aTask(staff, { dueDate: day, repeat: n % 2 ? 'weekly' : 'none' }),
};

const step = fc.record({
  act: fc.constantFrom('create', 'edit', 'advance', 'advance', 'note', 'deleteOrRestore'),
  n: fc.nat(999),
  hours: fc.constantFrom(0, 0, 5, 30),
});

/** Some steps are refused, as some of a person's would be. They must leave no trace either. */
async function take(provider, { name, fields }, { act, n }, today) {
  const { admin } = provider;
  const body = bodies[name](n, addDays(today, (n % 5) - 1), provider);
  const all = [...(await admin.read(`/${name}`)).items, ...(await admin.read(`/${name}`, { deleted: true })).items];
  const record = all[n % all.length];
  if (!record) return admin.create(`/${name}`, body);
  const [path, { updatedAt }] = [`/${name}/${record.id}`, record];
  const statuses = Object.keys(fields.status?.choices ?? {});
  if (act === 'create') return admin.post(`/${name}`, body);
  if (act === 'advance') return admin.patch(path, { updatedAt, status: statuses[statuses.indexOf(record.status) + 1] });
  if (act === 'note' && fields.notes) return admin.post(`${path}/notes`, { text: `Note ${n}` });
  if (act === 'deleteOrRestore') return record.deletedAt ? admin.post(`${path}/restore`) : admin.delete(path);
  return admin.patch(path, { updatedAt, ...body });
}

/** A register's list, deleted list, named lists and records, by address. */
async function snapshot(user, { name, views = {} }) {
  const lists = [
    'count=true',
    'deleted=true',
    'sort=-updatedAt&limit=2',
    ...Object.keys(views).map((view) => `view=${view}`),
  ];
  const read = (paths) => Promise.all(paths.map(async (path) => [path, await user.read(path)]));
  const listed = await read(lists.map((query) => `/${name}?${query}`));
  const ids = new Set(listed.flatMap(([, { items }]) => items.map(({ id }) => id)));
  return [...listed, ...(await read([...ids].map((id) => `/${name}/${id}`)))];
}

describeApi('?asAt=', (t) => {
  test.each(modules.filter(({ name }) => name in bodies))(
    'answers $name as they stood along a random history',
    async (register) => {
      await fc.assert(
        fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 8 }), async (steps) => {
          // The clocks go back on 4 April.
          t.clock.set('2027-04-02T01:00:00Z');
          const provider = await t.provider();
          provider.document = await provider.admin.upload();
          const snapshots = [];
          for (const one of steps) {
            const today = dayOf(t.clock.now(), zone);
            await take(provider, register, one, today);
            t.clock.advance({ seconds: 1 });
            if (one.hours > 24) t.clock.set(endOfDay(today, zone));
            snapshots.push([one.hours > 24 ? today : t.clock.now(), await snapshot(provider.auditor, register)]);
            t.clock.advance({ hours: one.hours, seconds: 0.001 });
          }
          for (const [asAt, answers] of snapshots) {
            const again = await Promise.all(
              answers.map(async ([path]) => [path, await provider.auditor.read(path, { asAt })]),
            );
            expect(again).toEqual(answers);
          }
          if (t.sql) expect((await examine(t.services, provider.id)).findings).toEqual([]);
        }),
        { seed: register.name.length, numRuns: 2, endOnFailure: true },
      );
    },
  );
});
