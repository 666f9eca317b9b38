import { createRequire } from 'node:module';
import type { Calendar } from '@compliance/domain/deadlines/calendar';
import type { Place } from '@compliance/domain/deadlines/deadlines';
import type { Organisation } from '@compliance/domain/organisation/organisation';
import type { State } from '@compliance/domain/organisation/places';
import { memoise } from '@compliance/domain/records/memoise';
import type DateHolidays from 'date-holidays';

// The library holds every country's holidays, so it is loaded only when a year without a published list is met.
const load = createRequire(import.meta.url);

function computeHolidays(state: string, year: number): Record<string, string> {
  const Holidays: typeof DateHolidays = load('date-holidays');
  const wholeDays = new Holidays('AU', state, { languages: ['en'], types: ['public'] })
    .getHolidays(year)
    .filter(({ date }) => date.includes(' 00:00:00'));
  return Object.fromEntries(wholeDays.map(({ date, name }) => [date.slice(0, 10), name]));
}

const getStateHolidays = memoise((state) => memoise((year) => computeHolidays(state, Number(year))));

const projected: Calendar['projected'] = (state, year) => getStateHolidays(state)(String(year));

/** An incident's own state changes the holidays alone: days and times are always the organisation's. */
export const placeOf = (organisation: Organisation, state?: State | null): Place => ({
  state: state ?? organisation.state,
  timeZone: organisation.timeZone,
  changes: organisation.holidayChanges,
  projected,
});
