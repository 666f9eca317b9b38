import { holidaysIn, isWeekend, yearOf } from '@compliance/domain/deadlines/calendar';
import type { Holiday, HolidayChange, HolidayInput } from '@compliance/domain/deadlines/holidays';
import { type Organisation, organisations } from '@compliance/domain/organisation/organisation';
import { invalid } from '@compliance/domain/records/problem';
import type { Context } from '../context';
import { saveOrganisation } from '../organisation/commands';
import { newId } from '../records/ids';
import { loadToChange } from '../records/load';
import { placeOf } from './place';

type Key = Pick<HolidayChange, 'state' | 'date'>;

/** `decide` is given the day as it stands, and answers how it is to differ from the state's list, if at all. */
async function changeHoliday(
  ctx: Context,
  { state, date }: Key,
  decide: (holiday?: Holiday) => Pick<HolidayChange, 'name' | 'change'> | null,
): Promise<Organisation> {
  const before = await loadToChange(ctx, organisations, ctx.tx.orgId);
  const difference = decide(holidaysIn(placeOf(before, state), yearOf(date)).find((day) => day.date === date));
  const holidayChanges = before.holidayChanges.filter((own) => own.state !== state || own.date !== date);
  if (difference) holidayChanges.push({ id: newId(), state, date, ...difference });
  return saveOrganisation(ctx, before, { ...before, holidayChanges });
}

/** Adds a holiday, or brings back one that was struck out. */
export const addHoliday = (ctx: Context, input: HolidayInput) =>
  changeHoliday(ctx, input, (holiday) => {
    if (isWeekend(input.date)) throw invalid('date', 'That day is on a weekend, so it is never counted.');
    if (!holiday) return { name: input.name, change: 'added' };
    if (holiday.change !== 'struck') throw invalid('date', 'That day is already a holiday.');
    return null;
  });

/** Makes a holiday a business day: a listed one is struck out, and an added one is removed. */
export const strikeHoliday = (ctx: Context, key: Key) =>
  changeHoliday(ctx, key, (holiday) => {
    if (!holiday || holiday.change === 'struck') throw invalid('date', 'That day is not a holiday.');
    return holiday.change === 'added' ? null : { name: holiday.name, change: 'struck' };
  });
