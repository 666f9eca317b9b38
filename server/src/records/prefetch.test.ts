import { setTimeout } from 'node:timers/promises';
import { loadAhead } from './prefetch';

test('results keep the order of the items when later loads finish first', async () => {
  const results = [];
  for await (const result of loadAhead([30, 20, 10, 0], 2, (delayMs) => setTimeout(delayMs, delayMs)))
    results.push(result);
  expect(results).toEqual([30, 20, 10, 0]);
});

test('at most aheadCount loads start before the consumer needs them', async () => {
  const startedItems = [];
  await loadAhead([1, 2, 3, 4, 5], 2, async (item) => startedItems.push(item)).next();
  expect(startedItems).toEqual([1, 2, 3]);
});

test('a failed load rejects only after the results before it', async () => {
  const results = loadAhead([1, 2], 1, (item) =>
    item === 1 ? setTimeout(10, item) : Promise.reject(new Error('failed')),
  );
  expect((await results.next()).value).toBe(1);
  await expect(results.next()).rejects.toThrow('failed');
});
