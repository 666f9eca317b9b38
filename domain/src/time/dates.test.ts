import fc from 'fast-check';
import { timeZones } from '../organisation/places';
import { addDays, addMilliseconds, dayOf, endOfDay, isDay, momentAt, parseInstant, startOfDay } from './dates';
import { formatInstant, formatNearInstant } from './format';

const instants = fc
  .date({ min: new Date('2020-01-01'), max: new Date('2035-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());
const zones = fc.constantFrom(...Object.keys(timeZones));

test('"today" is the date on the organisation\'s wall', () => {
  fc.assert(
    fc.property(instants, zones, (at, timeZone) => {
      expect(dayOf(at, timeZone)).toBe(new Date(at).toLocaleDateString('sv', { timeZone }));
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a day runs from its start to its end, and no further', () => {
  fc.assert(
    fc.property(instants, zones, (at, zone) => {
      const day = dayOf(at, zone);
      const [start, end] = [startOfDay(day, zone), endOfDay(day, zone)];
      const around = [addMilliseconds(start, -1), start, end, addMilliseconds(end, 1)];
      expect(around.map((edge) => dayOf(edge, zone))).toEqual([addDays(day, -1), day, day, addDays(day, 1)]);
    }),
    { seed: 2, numRuns: 300, examples: [['2026-10-04T02:00:00.000Z', 'Australia/Sydney']] },
  );
});

test('only real dates, and times that state their offset, are read', () => {
  expect(['2028-02-29', '2027-02-29', '2027-11-31', '2027-1-1', '0001-01-01'].filter(isDay)).toEqual(['2028-02-29']);
  expect(parseInstant('2027-01-07T12:00+10:30')).toBe('2027-01-07T01:30:00.000Z');
  expect(['2027-01-07T12:00:00', '2027-01-07', '2027-01-07T24:00:00Z'].map(parseInstant)).toEqual([null, null, null]);
});

test("times are written day first, in the organisation's zone", () => {
  expect(formatInstant('2026-10-05T04:15:00.000Z', 'Australia/Sydney')).toBe('5 Oct 2026, 3:15 pm');
  const moment = momentAt('2027-01-07T15:59:00.000Z', 'Australia/Perth');
  expect(formatNearInstant('2027-01-07T16:00:00.000Z', moment)).toBe('tomorrow, 12:00 am');
});
