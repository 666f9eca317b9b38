import fc from 'fast-check';
import { addDays } from '../time/dates';
import { getPresetRanges, getPreviousRange, parseDateRange, splitIntoMonths } from './date-range';

const today = '2027-01-07';

test('splitIntoMonths partitions any range at month boundaries', () => {
  const property = fc.property(fc.nat(3000), fc.nat(800), (offset, length) => {
    const from = addDays('2020-01-01', offset);
    const to = addDays(from, length);
    const expected = new Map();
    for (let day = from; day <= to; day = addDays(day, 1)) {
      const month = day.slice(0, 7);
      expected.set(month, { from: expected.get(month)?.from ?? day, to: day });
    }
    expect(splitIntoMonths({ from, to })).toEqual([...expected.values()]);
  });
  fc.assert(property, { seed: 1, numRuns: 50 });
});

test.each([
  ['a quarter', '2026-04-01', '2026-06-30', '2026-01-01', '2026-03-31'],
  ['the month after a leap day', '2024-03-01', '2024-03-31', '2024-02-01', '2024-02-29'],
  ['ten days', '2026-03-05', '2026-03-14', '2026-02-23', '2026-03-04'],
  ['one day', '2026-01-01', '2026-01-01', '2025-12-31', '2025-12-31'],
])('getPreviousRange of %s has the same length', (_, from, to, expectedFrom, expectedTo) => {
  expect(getPreviousRange({ from, to })).toEqual({ from: expectedFrom, to: expectedTo });
});

test.each([
  ['2026-06-30', 'lastFinancialYear', '2024-07-01', '2025-06-30'],
  ['2026-07-01', 'lastFinancialYear', '2025-07-01', '2026-06-30'],
  ['2027-03-31', 'lastQuarter', '2026-10-01', '2026-12-31'],
  ['2027-03-31', 'lastMonth', '2027-02-01', '2027-02-28'],
])('on %s, the preset %s is %s to %s', (day, preset, from, to) => {
  expect(getPresetRanges(day)[preset]).toEqual({ from, to });
});

describe('parseDateRange', () => {
  test('defaults to 12 calendar months', () => {
    expect(parseDateRange({}, today)).toEqual({ from: '2026-02-01', to: today });
  });

  test('clamps `to` to today', () => {
    expect(parseDateRange({ from: '2027-01-01', to: '2027-03-31' }, today).to).toBe(today);
  });

  test.each([
    [{ from: '2026-02-30' }, 'From'],
    [{ from: ['2026-01-01', '2026-02-01'] }, 'From'],
    [{ from: '2027-01-08', to: '2027-02-01' }, 'cannot be in the future'],
    [{ from: '2026-05-02', to: '2026-05-01' }, 'cannot be before From'],
    [{ from: '2007-01-07' }, 'at most 20 years'],
    [{ from: '1900-01-01', to: '1901-01-01' }, 'before the year 2000'],
  ])('rejects %j', (values, message) => {
    expect(() => parseDateRange(values, today)).toThrow(message);
  });
});
