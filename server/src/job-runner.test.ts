import { waitForRequestQueue } from './job-runner';

test('a job waits until no request is queued', async () => {
  const queueLengths = [3, 0, 7];
  await waitForRequestQueue({ countWaitingRequests: () => queueLengths.shift() });
  expect(queueLengths).toEqual([7]);
});

test('a job starts even if requests stay queued', async () => {
  await expect(waitForRequestQueue({ countWaitingRequests: () => 100 })).resolves.toBeUndefined();
});
