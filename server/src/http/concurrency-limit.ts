import { serviceBusy } from './errors';

/** Allows `maxCount` concurrent operations in this process, and rejects any more with a 503. */
export function createConcurrencyLimit(maxCount: number) {
  let activeCount = 0;

  function requireCapacity(): void {
    if (activeCount >= maxCount) throw serviceBusy;
  }

  async function runOperation<T>(operation: () => Promise<T>): Promise<T> {
    requireCapacity();
    activeCount += 1;
    try {
      return await operation();
    } finally {
      activeCount -= 1;
    }
  }

  return { requireCapacity, runOperation };
}
