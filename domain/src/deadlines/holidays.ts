import { type State, states } from '../organisation/places';
import * as field from '../records/fields';
import { type InputOf, input } from '../records/input';
import type { Day } from '../time/dates';

const holidayFields = {
  name: field.text('Name', { max: 100 }),
  date: field.date('Date'),
  state: field.choice('State or territory', states),
};

/** Where an organisation's holidays differ from its state's list. At most one row for each state and date. */
export const holidayChanges = field.rows(
  'Holidays',
  { ...holidayFields, change: field.choice('Change', { added: 'Added', struck: 'Struck out' }) },
  { restricted: true },
);

export type HolidayChange = field.ValueOf<typeof holidayChanges>[number];

export const holidayInput = input(holidayFields);
export type HolidayInput = InputOf<typeof holidayInput>;

export const holidayKey = input({ state: holidayFields.state, date: holidayFields.date });

export const holidayYearInput = input({
  state: holidayFields.state,
  year: field.integer('Year', { min: 2000, max: 2100 }),
});

export interface Holiday {
  date: Day;
  name: string;
  change: HolidayChange['change'] | null;
}

/** What `GET /holidays` answers. */
export interface HolidayYear {
  state: State;
  year: number;
  source: string;
  items: Holiday[];
}
