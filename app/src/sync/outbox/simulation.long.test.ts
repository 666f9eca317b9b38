import { startTestServer } from '../../../../server/test/server';
import { simulate } from '../../../test/simulation/simulate';

const [firstSeed, lastSeed] = [41, 190];

test('each report arrives once, with all its files, under its author, for the seeds that npm test omits', async () => {
  const eventCounts = await simulate(await startTestServer({ store: 'memory' }), firstSeed, lastSeed);
  expect(eventCounts['report arrived']).toBeGreaterThan(2 * (lastSeed - firstSeed));
});
