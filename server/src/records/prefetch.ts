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
