import { setTimeout } from 'node:timers/promises';

/** Polls `getValue` until it returns a truthy value, and returns that value. Throws after `timeoutMs`. */
export async function waitUntil<T>(
  getValue: () => Promise<T | false | undefined> | T,
  { timeoutMs = 120_000, intervalMs = 100 } = {},
): Promise<T> {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await setTimeout(intervalMs);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting for: ${getValue}`);
}
