import fc from 'fast-check';
import { DateTime } from 'luxon';
import { addDays, atTime } from '../time/dates';
import { createInstantConverter, getDateOrder, parseDateTime, parseTime } from './dates';

const anyDay = fc.integer({ min: 0, max: 20_000 }).map((dayCount) => addDays('1990-01-01', dayCount));

const dateFormats = [
  'd/M/yy',
  'dd/MM/yyyy',
  'd.M.yyyy',
  'dd-MM-yy',
  'd-MMM-yy',
  'd MMMM yyyy',
  'cccc, d MMMM yyyy',
  'MMM d, yyyy',
  'yyyy-MM-dd',
  'yyyy/M/d',
  'yyyyMMdd',
  'ddMMMyyyy',
];

test('parses a date in each common format', () => {
  fc.assert(
    fc.property(anyDay, fc.constantFrom(...dateFormats), (day, format) => {
      expect(parseDateTime(DateTime.fromISO(day, { locale: 'en-US' }).toFormat(format))).toEqual({ value: { day } });
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  ['5/3/2026 2:15 pm', { day: '2026-03-05', time: '14:15:00' }],
  ['2.15pm on 5th of March 2026', { day: '2026-03-05', time: '14:15:00' }],
  ['2026-03-05 14:15:30+11:00', { day: '2026-03-05', time: '14:15:30', offset: '+11:00' }],
  ['2026-03-05T03:15:00.000Z', { day: '2026-03-05', time: '03:15:00', offset: 'Z' }],
  ['46086.59375', { day: '2026-03-05', time: '14:15:00' }],
])('parses the date and time %s', (text, expected) => expect(parseDateTime(text).value).toEqual(expected));

test.each([
  ['TBC', 'is not a date'],
  ['5/3/26?', 'is not a date'],
  ['5/3/26 or 6/3/26', 'is not a date'],
  ['31/11/2026', 'is not a day in the calendar'],
  ['29 Feb 2027', 'is not a day in the calendar'],
  ['March 2026', 'is a month with no day'],
  ['03/2026', 'is a month with no day'],
  ['31/11', 'needs a day, a month and a year'],
  ['12/25/2026', 'has the month first, but this column is read day first'],
  ['1/1/1900', 'has an unlikely year'],
])('rejects the date %s', (text, error) => expect(parseDateTime(text)).toEqual({ error }));

test.each([
  ['12:10 am', '00:10:00'],
  ['12.10 P.M.', '12:10:00'],
  ['7pm', '19:00:00'],
  ['0730 hrs', '07:30:00'],
  ['approx. 3pm', '15:00:00'],
  ['0.395833', '09:30:00'],
])('parses the time %s', (text, value) => expect(parseTime(text)).toEqual({ value }));

test.each(['morning', '7', '9.3', '25:00', '14:00 am', '2-3pm'])('rejects the time %s', (text) => {
  expect(parseTime(text)).toHaveProperty('error');
});

test.each(['Australia/Adelaide', 'Australia/Lord_Howe', 'Australia/Perth'])(
  'converts local times on each day of a year in %s as the time zone library does',
  (timeZone) => {
    const toInstant = createInstantConverter(timeZone);
    const days = Array.from({ length: 365 }, (_, index) => addDays('2026-01-01', index));
    const localTimes = days.flatMap((day) => ['00:30:00', '23:30:00'].map((time) => ({ day, time })));
    expect(localTimes.map(toInstant)).toEqual(localTimes.map(({ day, time }) => atTime(day, time, timeZone)));
  },
);

test.each([
  ['13/12/2026', 'dayFirst'],
  ['12/13/2026', 'monthFirst'],
  ['03-31-26', 'monthFirst'],
  ['3/12/2026', 'ambiguous'],
  ['03/3/2026', undefined],
  ['13/14/2026', undefined],
  ['2026-12-13', undefined],
])('gives the order of %s as %s', (text, expected) => expect(getDateOrder(text)).toBe(expected));
