import { and, everything, type Filter } from '@compliance/domain/records/filter';
import { pick } from '@compliance/domain/records/input';
import type { Listable } from '@compliance/domain/records/listing';
import { invalid } from '@compliance/domain/records/problem';
import { screenedFields } from '@compliance/domain/screening/clearance';
import { standingOf } from '@compliance/domain/screening/standing';
import {
  filterOf,
  fitsView,
  rowOf,
  type ScreeningRow,
  type ScreeningSummary,
  type ScreeningView,
  screeningViewNames,
} from '@compliance/domain/screening/views';
import { clearanceKind, distinctKinds } from '@compliance/domain/workers/kinds';
import { workers } from '@compliance/domain/workers/worker';
import { loadOrganisation, type Reading } from '../context';
import type { QueryParams } from '../http/route';
import { pageOf, type RowSource } from '../records/list';
import { loadDemands, loadScreened, supervisorIdsOf } from './circumstances';
import { pastRows } from './past';

export const gridListing: Listable = { name: 'screening', fields: pick(workers.own, ['name']), defaultSort: 'name' };

/** A past day's row is in a view by what was recorded then or by what was entered since, so neither hides anybody. */
const inView = (view: ScreeningView, row: ScreeningRow, { today }: Reading) =>
  fitsView(view, row, today) || fitsView(view, row.amended, today);

async function countViews(reading: Reading, views: ScreeningView[], where: Filter = everything): Promise<number[]> {
  if (!reading.asAt) {
    const known = { day: reading.today, demands: await loadDemands(reading) };
    return Promise.all(views.map((view) => reading.tx.count(workers, { where: and(where, filterOf(view, known)) })));
  }
  const tallies = views.map((view) => ({ view, count: 0 }));
  for await (const row of pastRows(reading, reading.asAt, { where })) {
    for (const tally of tallies) if (inView(tally.view, row, reading)) tally.count += 1;
  }
  return tallies.map(({ count }) => count);
}

function gridRows(reading: Reading, view: ScreeningView): RowSource<ScreeningRow> {
  const { tx, asAt, today: day } = reading;
  return {
    count: async ({ where }) => (await countViews(reading, [view], where))[0] ?? 0,
    async find({ where, sort, after, limit }) {
      if (asAt) {
        const rows: ScreeningRow[] = [];
        for await (const row of pastRows(reading, asAt, { where, sort, after })) {
          if (inView(view, row, reading) && rows.push(row) === limit) break;
        }
        return rows;
      }
      const demands = await loadDemands(reading);
      const inGrid = and(where, filterOf(view, { day, demands }));
      const found = await tx.find(workers, { where: inGrid, sort, after, limit, fields: screenedFields });
      const supervisors = await loadScreened(reading, supervisorIdsOf(found));
      return found.map((worker) => rowOf(worker, standingOf(worker, { day, demands, supervisors })));
    },
  };
}

export function listScreening(reading: Reading, { view: asked, ...params }: QueryParams) {
  const view = screeningViewNames.find((name) => name === (asked || 'all'));
  if (!view) throw invalid('view', `view must be one of: ${screeningViewNames.join(', ')}.`);
  return pageOf(reading, gridRows(reading, view), params, everything, gridListing);
}

/** The length of `/screening?view=uncleared`. That list is closed to staff, so they must not be given this. */
export const countUncleared = (reading: Reading) => gridRows(reading, 'uncleared').count({ where: everything });

export async function summariseScreening(reading: Reading): Promise<ScreeningSummary> {
  const [counts, demands, { credentialKinds }] = await Promise.all([
    countViews(reading, screeningViewNames),
    loadDemands(reading),
    loadOrganisation(reading),
  ]);
  const needed = [...demands.values()].flatMap(({ requiredCredentials }) => requiredCredentials);
  return {
    day: reading.today,
    kinds: distinctKinds([clearanceKind, ...needed, ...credentialKinds]),
    counts: Object.fromEntries(screeningViewNames.map((view, at) => [view, counts[at]])) as ScreeningSummary['counts'],
  };
}
