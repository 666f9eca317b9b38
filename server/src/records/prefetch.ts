import { setImmediate } from 'node:timers/promises';

/** Requests the next item of `source` before yielding the current one, so that the database and the consumer overlap. */
export async function* prefetchItems<T>(source: AsyncGenerator<T>): AsyncGenerator<T> {
  let current = await source.next();
  while (!current.done) {
    const next = source.next();
    // A consumer that stops early never awaits `next`.
    next.catch(() => {});
    // Lets the query reach the socket before the consumer occupies the thread.
    await setImmediate();
    yield current.value;
    current = await next;
  }
}

/** Yields `load(item)` for each of `items` in order, while the loads of the next `aheadCount` items are in progress. */
export async function* loadAhead<T, R>(
  items: Iterable<T> | AsyncIterable<T>,
  aheadCount: number,
  load: (item: T) => Promise<R>,
): AsyncGenerator<R> {
  const pendingLoads: Promise<R>[] = [];
  for await (const item of items) {
    const pendingLoad = load(item);
    // A consumer that stops early never awaits `pendingLoad`.
    pendingLoad.catch(() => {});
    if (pendingLoads.push(pendingLoad) <= aheadCount) continue;
    // Lets the pending loads advance before the consumer occupies the thread.
    await setImmediate();
    yield pendingLoads.shift() as Promise<R>;
  }
  yield* pendingLoads;
}
