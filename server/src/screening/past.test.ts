import { fitsView, screeningViewNames } from '@compliance/domain/screening/views';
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
  /** Performs one random action a day, and returns each day's grid as it was read on that day. */
  async function createHistory(seed) {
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
    return answers;
  }

  test.each([1, 2])('keeps every answer that was given along random history %i', async (seed) => {
    for (const [asAt, answer] of await createHistory(seed)) {
      const { items } = await t.auditor.read('/screening', { asAt });
      expect(items.flatMap((row) => (row.enteredLater ? [] : { ...row, amended: null }))).toEqual(answer);
    }
  });

  test('counts in each view the rows that fit it, as recorded or as amended', async () => {
    for (const asAt of (await createHistory(3)).keys()) {
      const { items } = await t.auditor.read('/screening', { asAt });
      const countRows = (view) =>
        items.filter((row) => [row, row.amended].some((standing) => standing && fitsView(view, standing, asAt))).length;
      const expected = Object.fromEntries(screeningViewNames.map((view) => [view, countRows(view)]));
      expect((await t.auditor.read('/screening/summary', { asAt })).counts).toEqual(expected);
    }
  });

  describe('counts an unchanged office worker as uncleared', () => {
    const countUncleared = async () =>
      (await t.auditor.read('/screening/summary', { asAt: '2027-01-12' })).counts.uncleared;

    test('if their position was later assessed with effect from that day', async () => {
      const { id } = await t.compliance.create('/positions', anOfficePosition());
      await t.compliance.create('/workers', aWorker({ position: 'Bookkeeper' }));
      t.clock.advance({ days: 10 });
      expect(await countUncleared()).toBe(0);
      const assessment = { ...aRiskAssessedPosition(), title: 'Bookkeeper', assessedOn: '2027-01-10' };
      await t.compliance.change(`/positions/${id}`, assessment);
      expect(await countUncleared()).toBe(1);
    });

    test('if an earlier position of theirs lasted until that day', async () => {
      await t.compliance.create('/positions', anOfficePosition());
      const earlierPositions = [{ position: 'Support worker', until: '2027-01-12' }];
      await t.compliance.create('/workers', aWorker({ position: 'Bookkeeper', earlierPositions }));
      t.clock.advance({ days: 10 });
      expect(await countUncleared()).toBe(1);
    });
  });
});
