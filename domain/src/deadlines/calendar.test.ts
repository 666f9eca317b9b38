import fc from 'fast-check';
import { DateTime } from 'luxon';
import { states } from '../organisation/places';
import { addDays, addMinutes } from '../time/dates';
import { countBusinessDays } from './calendar';
import { countdown } from './countdown';
import { weekdayHolidays } from './holidays.json';

const everyDay = Array.from({ length: 730 }, (_, days) => DateTime.utc(2026, 1, 1).plus({ days }));
const weekdays = everyDay.filter(({ weekday }) => weekday <= 5).map((day) => day.toISODate());

test.each(Object.keys(states))('business days in %s agree with crossing days off a calendar', (state) => {
  const ownChanges = fc.uniqueArray(
    fc.record({
      away: fc.nat(30),
      state: fc.constantFrom(state, 'NSW', 'WA'),
      change: fc.constantFrom('added', 'struck'),
    }),
    { selector: ({ away }) => away },
  );
  fc.assert(
    fc.property(fc.nat(600), fc.integer({ min: 1, max: 60 }), ownChanges, (start, count, own) => {
      const from = addDays('2026-01-01', start);
      const changes = own.map((change) => ({ ...change, name: 'Show Day', date: addDays(from, change.away) }));
      const holidays = new Set(Object.keys(weekdayHolidays[state]));
      for (const { date, change } of changes.filter((change) => change.state === state)) {
        holidays[change === 'added' ? 'add' : 'delete'](date);
      }
      const later = weekdays.filter((day) => day > from);
      const naive = later.filter((day) => !holidays.has(day)).slice(0, count);

      const { days, last, skipped } = countBusinessDays(from, count, { state, changes });
      expect({ days, last }).toEqual({ days: naive, last: naive.at(-1) });
      expect(skipped.map(({ date }) => date)).toEqual(later.filter((day) => day < last && holidays.has(day)));
    }),
    { seed: 5, numRuns: 200 },
  );
});

test.each([
  [3 * 1440 + 119, '3 days 1 hour left'],
  [1440 + 59, '1 day left'],
  [1439, '23 hours 59 minutes left'],
  [0.5, 'Less than a minute left'],
  [0, 'Less than a minute overdue'],
  [-61, '1 hour 1 minute overdue'],
])('%d minutes before a deadline, the countdown says "%s"', (minutes, words) => {
  const now = '2027-01-07T01:00:00.000Z';
  expect(countdown(addMinutes(now, minutes), now)).toBe(words);
});
