import { addMinutes, type Instant } from '@compliance/domain/time/dates';
import type { Services } from '../services';

export const defaultRequestsPerMinute = 30_000;

interface Usage {
  /** Requests not yet added to the shared counter. */
  pendingCount: number;
  blockedUntil?: Instant;
}

/**
 * Limits requests by user, never by address. A server adds to the counter in the database in batches of
 * `requestsPerMinute / 60`, so the limit holds across servers and ordinary use costs no query.
 */
export function createRateLimiter({ store, clock }: Services, requestsPerMinute: number) {
  const batchSize = Math.ceil(requestsPerMinute / 60);
  const usageBySubject = new Map<string, Usage>();

  async function flushBatch(subject: string, usage: Usage): Promise<void> {
    const now = clock.now();
    const { count, until } = await store.directory.tally(`requests ${subject}`, batchSize, now, addMinutes(now, 1));
    if (count >= requestsPerMinute) usage.blockedUntil = until;
  }

  const getBlockedSeconds = ({ blockedUntil }: Usage) =>
    blockedUntil ? Math.max(0, Math.ceil((Date.parse(blockedUntil) - Date.parse(clock.now())) / 1000)) : 0;

  return {
    /** Returns 0 if the request is allowed, and otherwise the seconds for which `subject` is blocked. */
    countRequest(subject: string): number {
      const usage = usageBySubject.get(subject) ?? { pendingCount: 0 };
      usageBySubject.set(subject, usage);
      const blockedSeconds = getBlockedSeconds(usage);
      if (blockedSeconds > 0) return blockedSeconds;
      usage.pendingCount += 1;
      if (usage.pendingCount === batchSize) {
        usage.pendingCount = 0;
        // A database outage is reported by the request itself.
        flushBatch(subject, usage).catch(() => {});
      }
      return 0;
    },

    pruneUsage(): void {
      for (const [subject, usage] of usageBySubject) {
        if (getBlockedSeconds(usage) === 0) usageBySubject.delete(subject);
      }
    },
  };
}
