import { startTestServer } from '../../../../server/test/server';
import { simulate } from '../../../test/simulation/simulate';

test.each([
  ['memory', 1, 40],
  ['postgres', 191, 200],
])(
  'each report arrives once, with all its files, under its author (%s, seeds %i to %i)',
  async (store, first, last) => {
    const happened = await simulate(await startTestServer({ store }), first, last);
    expect(happened['report arrived']).toBeGreaterThan(2 * (last - first));
  },
  600_000,
);
