import { addMinutes, type Instant } from '@compliance/domain/time/dates';
import { nanoid } from '@reduxjs/toolkit';
import { hasStatus } from './http';
import type { Surroundings } from './surroundings';

/** After this long, an identical request is treated as a new action instead of a retry. */
const retryWindowMinutes = 60;

/** With these statuses the server may have committed the request. 0 means that no response arrived. */
const indeterminateStatuses = [0, 500, 503];

/**
 * Returns a function that gives each POST an `Idempotency-Key`, and reuses the key when the user repeats a request
 * whose outcome is unknown.
 */
export function createIdempotentSender(surroundings: Surroundings) {
  const unconfirmedRequests = new Map<string, { key: string; expiresAt: Instant }>();

  return async function sendWithKey<T>(fingerprint: string, send: (key: string) => Promise<T>): Promise<T> {
    const previous = unconfirmedRequests.get(fingerprint);
    const key = previous && surroundings.now() < previous.expiresAt ? previous.key : nanoid();
    try {
      const response = await send(key);
      unconfirmedRequests.delete(fingerprint);
      return response;
    } catch (error) {
      if (hasStatus(error, ...indeterminateStatuses)) {
        unconfirmedRequests.set(fingerprint, { key, expiresAt: addMinutes(surroundings.now(), retryWindowMinutes) });
      }
      throw error;
    }
  };
}
