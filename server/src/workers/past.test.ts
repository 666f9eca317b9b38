import { everything } from '@compliance/domain/records/filter';
import { partitionWorkers } from './past';

test('partitionWorkers reads again if a worker changed between its statements', async () => {
  const changedWorkers = [];
  const tx = { find: async () => [...changedWorkers], count: async () => changedWorkers.length };
  let attemptCount = 0;
  async function readOthers() {
    attemptCount += 1;
    if (attemptCount === 1) changedWorkers.push({ id: 'edited' });
    return attemptCount;
  }
  expect(await partitionWorkers(tx, everything, readOthers)).toEqual({ idBatches: [['edited']], storedResult: 2 });
});
