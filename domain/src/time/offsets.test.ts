import fc from 'fast-check';
import { DateTime } from 'luxon';
import { timeZones } from '../organisation/places';
import { wallClockOf } from './dates';
import { formatInstant } from './format';

const near = (day) => fc.integer({ min: 0, max: 48 * 4 }).map((quarters) => Date.parse(day) + quarters * 900_000);
const anyTime = fc.integer({ min: Date.parse('1971-01-01'), max: Date.parse('2100-01-01') });

test('local times agree with luxon in every zone, also as the clocks change', () => {
  const times = fc.oneof(anyTime, near('2026-04-04'), near('2026-10-03'));
  fc.assert(
    fc.property(times, fc.constantFrom(...Object.keys(timeZones)), (ms, zone) => {
      const [at, local] = [new Date(ms).toISOString(), DateTime.fromMillis(ms, { zone, locale: 'en-US' })];
      expect(wallClockOf(at, zone)).toBe(local.toFormat("yyyy-LL-dd'T'HH:mm:ss"));
      expect(formatInstant(at, zone)).toBe(local.toFormat('d LLL yyyy, h:mm ') + local.toFormat('a').toLowerCase());
    }),
    { seed: 6, numRuns: 1000 },
  );
});
