import fc from 'fast-check';
import { DateTime } from 'luxon';
import { timeZones } from '../organisation/places';
import { addDays, addMinutes, dayOf, momentAt } from '../time/dates';
import { isOverdue, nextOccurrence } from './rules';

const seeded = { seed: 9 };
const days = fc.nat(3000).map((count) => addDays('2024-01-01', count));
const monthEnds = fc.constantFrom('2024-02-29', '2027-01-29', '2027-01-31', '2027-08-31', '2027-11-30');
const periods = { weekly: ['weeks', 1], monthly: ['months', 1], quarterly: ['months', 3], yearly: ['years', 1] };

test('the nth task of a series is due n periods after the first, however short the months between', () => {
  fc.assert(
    fc.property(fc.oneof(days, monthEnds), fc.constantFrom(...Object.keys(periods)), (first, repeat) => {
      const [unit, size] = periods[repeat];
      let task = { dueDate: first, repeat, repeatDay: null };
      for (let nth = 1; nth <= 14; nth += 1) {
        task = nextOccurrence(task);
        expect(task.dueDate).toBe(
          DateTime.fromISO(first, { zone: 'utc' })
            .plus({ [unit]: size * nth })
            .toISODate(),
        );
      }
    }),
    seeded,
  );
  expect(nextOccurrence({ dueDate: '2027-01-07', repeat: 'none' })).toBeNull();
});

test("an open task is overdue once its day has ended in the organisation's zone, or once its instant has come", () => {
  const instants = fc.nat(2_000_000).map((minutes) => addMinutes('2026-01-01T00:00:00.000Z', minutes));
  const zones = fc.constantFrom(...Object.keys(timeZones));
  fc.assert(
    fc.property(instants, fc.integer({ min: -3000, max: 3000 }), zones, (now, minutesAway, timeZone) => {
      const dueAt = addMinutes(now, minutesAway);
      const [dueDate, moment] = [dayOf(dueAt, timeZone), momentAt(now, timeZone)];
      const localDate = new Date(now).toLocaleDateString('sv', { timeZone });
      expect(isOverdue({ status: 'open', dueDate, dueAt: null }, moment)).toBe(dueDate < localDate);
      expect(isOverdue({ status: 'open', dueDate, dueAt }, moment)).toBe(minutesAway <= 0);
      expect(isOverdue({ status: 'done', dueDate, dueAt }, moment)).toBe(false);
    }),
    seeded,
  );
});
