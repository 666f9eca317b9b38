import { waitForRequestQueue } from './job-runner';

test('a job waits until no request is queued', async () => {
  const pollResults = [true, false, true];
  await waitForRequestQueue({ hasQueuedRequestWithin: () => pollResults.shift() });
  expect(pollResults).toEqual([true]);
});

test('a job starts even if requests stay queued', async () => {
  await expect(waitForRequestQueue({ hasQueuedRequestWithin: () => true })).resolves.toBeUndefined();
});
