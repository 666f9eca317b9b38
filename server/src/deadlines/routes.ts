import { holidaysIn, sourceOfHolidays, yearOf } from '@compliance/domain/deadlines/calendar';
import { type HolidayYear, holidayInput, holidayKey, holidayYearInput } from '@compliance/domain/deadlines/holidays';
import { previewDeadlines, previewInput } from '@compliance/domain/deadlines/preview';
import { organisations } from '@compliance/domain/organisation/organisation';
import { check } from '@compliance/domain/records/input';
import { overseers } from '@compliance/domain/users/roles';
import { loadOrganisation } from '../context';
import type { Feature } from '../feature';
import { route } from '../http/route';
import { escalationsJob } from './escalations';
import { addHoliday, strikeHoliday } from './holidays';
import { morningsJob } from './mornings';
import { placeOf } from './place';

const changingHolidays = { roles: organisations.permissions.update, answers: { one: organisations } };

export const deadlinesFeature: Feature = {
  jobs: [escalationsJob, morningsJob],
  routes: [
    route({
      method: 'POST',
      path: '/deadlines/preview',
      summary: "Work out the regulator's deadlines for some circumstances, saving nothing",
      roles: overseers,
      body: previewInput,
      serverKept: ['id', 'expect', 'working'],
      async handle(ctx, { body }) {
        const place = placeOf(await loadOrganisation(ctx), body.state);
        return previewDeadlines(body, { ...place, timeZone: body.timeZone ?? place.timeZone });
      },
    }),
    route({
      method: 'GET',
      path: '/holidays',
      summary: "List a year's weekday holidays, with those that the organisation has added or struck out",
      roles: overseers,
      query: { state: "A state or territory. The organisation's if left out.", year: 'This year if left out.' },
      async handle(ctx, { query }): Promise<HolidayYear> {
        const organisation = await loadOrganisation(ctx);
        const { state, year } = check(holidayYearInput, {
          state: query.state || organisation.state,
          year: Number(query.year || yearOf(ctx.today)),
        });
        return { state, year, source: sourceOfHolidays(year), items: holidaysIn(placeOf(organisation, state), year) };
      },
    }),
    route({
      ...changingHolidays,
      method: 'POST',
      path: '/holidays',
      summary: 'Add a holiday or bring one back, and move the open deadlines',
      body: holidayInput,
      status: 201,
      handle: (ctx, { body }) => addHoliday(ctx, body),
    }),
    route({
      ...changingHolidays,
      method: 'DELETE',
      path: '/holidays/:state/:date',
      summary: 'Strike out a holiday, and move the open deadlines',
      handle: (ctx, { params }) => strikeHoliday(ctx, check(holidayKey, { ...params })),
    }),
  ],
};
