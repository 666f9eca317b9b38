import { addDays } from '@compliance/domain/time/dates';
import fc from 'fast-check';
import { describeApi } from '../../test/describe-api';
import { aClearance, anOfficePosition, aRiskAssessedPosition, aWorker } from '../../test/workers';

const titles = ['Support worker', 'Bookkeeper', 'Driver'];

/** Things that a manager might do on a day. `n` is from 0 to 5. */
const actions = {
  hire: ({ api, day, n }) => api.create('/workers', aWorker({ name: day, startDate: addDays(day, n - 3) })),
  clear: ({ api, path, day, n }) =>
    api.create(
      `${path}/credentials`,
      aClearance({ issuedAt: n % 2 ? addDays(day, -n) : null, expiresAt: addDays(day, n) }),
    ),
  strike: ({ api, path }) => api.change(path, { credentials: [] }),
  move: ({ api, path, n }) => api.change(path, { position: titles[n % 3] }),
  leave: ({ api, path, day, n }) => api.change(path, { startDate: null, endDate: n ? addDays(day, n - 2) : null }),
  barOrLift({ api, path, worker, day, n }) {
    const bar = worker.bars.find(({ liftedOn }) => !liftedOn);
    if (bar) return api.create(`${path}/bars/${bar.id}/lift`, { liftedOn: day, liftedBecause: 'Review.' });
    return api.create(`${path}/bars`, { kind: 'suspended', imposedOn: addDays(day, -n) });
  },
  reassess: ({ api, position, day, n }) =>
    api.change(`/positions/${position.id}`, {
      riskAssessed: n < 3,
      grounds: n < 3 ? ['contact'] : [],
      assessedOn: addDays(day, -n),
    }),
};

const step = fc.record({ action: fc.constantFrom(...Object.keys(actions)), n: fc.nat(5), who: fc.nat(100) });

describeApi('screening on past days', (t) => {
  test.each([1, 2])('keeps every answer that was given along random history %i', async (seed) => {
    const api = t.compliance;
    const position = await api.create('/positions', aRiskAssessedPosition());
    await api.create('/positions', anOfficePosition());
    await api.create('/workers', aWorker());
    const answers = new Map();
    for (const [index, { action, n, who }] of fc.sample(step, { seed, numRuns: 20 }).entries()) {
      const day = addDays('2027-01-07', index);
      const { items } = await api.read('/workers', { fields: 'bars' });
      const worker = items[who % items.length];
      await actions[action]({ api, path: `/workers/${worker.id}`, worker, position, day, n });
      answers.set(day, (await api.read('/screening')).items);
      t.clock.advance({ days: 1 });
    }

    for (const [asAt, answer] of answers) {
      const { items } = await t.auditor.read('/screening', { asAt });
      expect(items.flatMap((row) => (row.enteredLater ? [] : { ...row, amended: null }))).toEqual(answer);
    }
  });
});
