import { and, everything, type Filter } from '@compliance/domain/records/filter';
import { invalid } from '@compliance/domain/records/problem';
import { screenedFields } from '@compliance/domain/screening/clearance';
import { standingOf } from '@compliance/domain/screening/standing';
import {
  filterOf,
  gridListing,
  matchPositions,
  rowOf,
  type ScreeningRow,
  type ScreeningSummary,
  type ScreeningView,
  screeningViewNames,
} from '@compliance/domain/screening/views';
import { countedCredentials, notLeft } from '@compliance/domain/workers/credentials';
import { clearanceKind, distinctKinds, keyOf, kindKeyOf } from '@compliance/domain/workers/kinds';
import { workers } from '@compliance/domain/workers/worker';
import { loadOrganisation, type Reading } from '../context';
import type { QueryParams } from '../http/route';
import { pageOf, type RowSource } from '../records/list';
import { loadDemands, loadScreened, supervisorIdsOf } from './circumstances';
import { loadPastGrid } from './past';

/** One day's grid, for the workers of some positions or, given none, for all. */
export interface Grid {
  find(view: ScreeningView, query: Parameters<RowSource<ScreeningRow>['find']>[0]): Promise<ScreeningRow[]>;
  count(views: ScreeningView[], where: Filter): Promise<number[]>;
}

async function presentGrid(reading: Reading, positionKeys: string[]): Promise<Grid> {
  const { tx, today: day } = reading;
  const demands = await loadDemands(reading);
  const inView = (view: ScreeningView, where: Filter) =>
    and(where, matchPositions(positionKeys), filterOf(view, { day, demands }));
  return {
    async find(view, { where, sort, after, limit }) {
      const found = await tx.find(workers, { where: inView(view, where), sort, after, limit, fields: screenedFields });
      const supervisors = await loadScreened(reading, supervisorIdsOf(found));
      return found.map((worker) => rowOf(worker, standingOf(worker, { day, demands, supervisors })));
    },
    count: (views, where) => Promise.all(views.map((view) => tx.count(workers, { where: inView(view, where) }))),
  };
}

const gridOf = async (reading: Reading, positionKeys: string[] = []) =>
  reading.asAt ? loadPastGrid(reading, reading.asAt, positionKeys) : presentGrid(reading, positionKeys);

const rowsIn = (grid: Grid, view: ScreeningView): RowSource<ScreeningRow> => ({
  find: (query) => grid.find(view, query),
  count: async ({ where }) => (await grid.count([view], where))[0] ?? 0,
});

export async function listScreening(reading: Reading, { view: asked, positionKey, ...params }: QueryParams) {
  const view = screeningViewNames.find((name) => name === (asked || 'all'));
  if (!view) throw invalid('view', `view must be one of: ${screeningViewNames.join(', ')}.`);
  const grid = await gridOf(reading, [positionKey || []].flat().map(keyOf));
  return pageOf(reading, rowsIn(grid, view), params, everything, gridListing);
}

/** The length of `/screening?view=uncleared`. That list is closed to staff, so they must not be given this. */
export const countUncleared = async (reading: Reading) =>
  rowsIn(await gridOf(reading), 'uncleared').count({ where: everything });

/** Today's rows of `/screening?view=uncleared`, with the same restriction. */
export const selectUncleared = async (reading: Reading) => ({
  collection: workers,
  where: filterOf('uncleared', { day: reading.today, demands: await loadDemands(reading) }),
  deadlineFields: ['clearedUntil'],
});

/** The kinds that are needed or held, in the order and spelling of the organisation's own list. */
async function columnsOf(reading: Reading): Promise<string[]> {
  const [demands, held, { credentialKinds }] = await Promise.all([
    loadDemands(reading),
    reading.tx.countBy(countedCredentials, ['kind'], { where: notLeft(reading.today) }),
    loadOrganisation(reading),
  ]);
  const needed = [...demands.values()].flatMap(({ requiredCredentials }) => requiredCredentials);
  const inUse = [...needed, ...held.map(({ kind }) => kind)].sort();
  const keys = new Set(inUse.map(kindKeyOf));
  return distinctKinds([clearanceKind, ...credentialKinds.filter((kind) => keys.has(kindKeyOf(kind))), ...inUse]);
}

export async function summariseScreening(reading: Reading): Promise<ScreeningSummary> {
  const [grid, kinds] = await Promise.all([gridOf(reading), columnsOf(reading)]);
  const totals = await grid.count(screeningViewNames, everything);
  const counts = Object.fromEntries(screeningViewNames.map((view, index) => [view, totals[index]]));
  return { day: reading.today, kinds, counts: counts as ScreeningSummary['counts'] };
}
