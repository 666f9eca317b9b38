import { holidaysIn, isWeekend } from '@compliance/domain/deadlines/calendar';
import { states } from '@compliance/domain/organisation/places';
import { placeOf } from './place';

// Victoria had not yet set the date of its Grand Final holiday when the lists were read.
const unpublished = { VIC: ['2027-09-24'] };

test.each(Object.keys(states))("the rules that project %s's holidays give its published lists", (state) => {
  const place = placeOf({ state, holidayChanges: [] });
  for (const year of [2026, 2027]) {
    const projected = Object.keys(place.projected(state, year));
    expect(projected.filter((day) => !isWeekend(day) && !unpublished[state]?.includes(day))).toEqual(
      holidaysIn(place, year).map(({ date }) => date),
    );
  }
});
