import { createHmac } from 'node:crypto';
import { Problem } from '@compliance/domain/records/problem';
import { addMilliseconds } from '@compliance/domain/time/dates';
import { networkOf } from '../accounts/caller';
import type { Services } from '../services';
import { deriveKey } from '../signer';

export const hourlyLimits = { bucket: 10, organisation: 100 };

/**
 * Whoever holds SECRET_KEY can reverse a full hash of an IPv4 address by brute force. So senders are counted in
 * buckets, each shared by 1/64 of all addresses, and a row's expiry is the end of the hour, not the time of a request.
 */
const bucketCount = 64;
const hourMs = 3_600_000;

/** Counts one submission across all servers. Throws a 429 above either of `hourlyLimits`. */
export async function enforceRateLimit(
  { store, clock, secretKey }: Services,
  orgId: string,
  ip: string,
): Promise<void> {
  const now = clock.now();
  const remainingMs = hourMs - (Date.parse(now) % hourMs);
  const windowEnd = addMilliseconds(now, remainingMs);
  const digest = createHmac('sha256', deriveKey(secretKey, 'complaint-page'))
    .update(`${orgId} ${windowEnd} ${networkOf(ip)}`)
    .digest();
  const counters = [
    { key: `complaint-page/${orgId}/${digest.readUInt8(0) % bucketCount}`, limit: hourlyLimits.bucket },
    { key: `complaint-page/${orgId}`, limit: hourlyLimits.organisation },
  ];
  for (const { key, limit } of counters) {
    const { count } = await store.directory.tally(key, 1, now, windowEnd);
    if (count <= limit) continue;
    const minutes = Math.max(2, Math.ceil(remainingMs / 60_000));
    throw new Problem(429, `This page has had too many complaints for now. Send yours again in ${minutes} minutes.`, {
      retryAfterSeconds: Math.ceil(remainingMs / 1000),
    });
  }
}
