import { and, atMost, not, or } from '@compliance/domain/records/filter';
import { type Screened, screenedFields } from '@compliance/domain/screening/clearance';
import { demandsInHindsight, inHindsight, matchUnamended, pastRowOf } from '@compliance/domain/screening/hindsight';
import type { Circumstances, Standing } from '@compliance/domain/screening/standing';
import {
  filterOf,
  fitsView,
  matchPositions,
  type ScreeningRow,
  type ScreeningView,
} from '@compliance/domain/screening/views';
import type { Day, Instant } from '@compliance/domain/time/dates';
import { keyOf } from '@compliance/domain/workers/kinds';
import { startedBy, workers } from '@compliance/domain/workers/worker';
import type { Reading } from '../context';
import type { Reader } from '../ports/store';
import { inBatches } from '../records/list';
import { loadAhead, prefetchItems } from '../records/prefetch';
import { partitionWorkers } from '../workers/past';
import { loadDemands, loadScreened, supervisorIdsOf } from './circumstances';
import type { Grid } from './grid';

const pageBatchSize = 100;

interface PastDay {
  day: Day;
  asAt: Instant;
  demands: Circumstances['demands'];
  hindsightDemands: Circumstances['demands'];
}

/** Returns the past day's row for each of today's records in `batch`. */
async function loadPastRows(tx: Reader, pastDay: PastDay, batch: Screened[]): Promise<ScreeningRow[]> {
  const { day, asAt, demands, hindsightDemands } = pastDay;
  const changedIds = batch.flatMap(({ id, updatedAt }) => (updatedAt > asAt ? id : []));
  const replaced = await loadScreened({ tx, asAt }, changedIds);
  const supervisorIds = supervisorIdsOf([...batch, ...replaced.values()]);
  const [supervisors, presentSupervisors] = await Promise.all([
    loadScreened({ tx, asAt }, supervisorIds),
    loadScreened({ tx }, supervisorIds),
  ]);
  const hindsightSupervisors = new Map(
    [...presentSupervisors].map(([id, present]) => [id, inHindsight({ past: supervisors.get(id), present }, day)]),
  );
  const hindsight = { day, demands: hindsightDemands, supervisors: hindsightSupervisors };
  return batch.map((present) => {
    const past = present.updatedAt > asAt ? replaced.get(present.id) : present;
    // The list is in the order of today's names, so it shows those.
    return { ...pastRowOf({ past, present }, { day, demands, supervisors }, hindsight), name: present.name };
  });
}

/** No record is ever erased, so today's records include all of a past day's as well as those entered since. */
export async function loadPastGrid({ tx, today: day }: Reading, asAt: Instant, positionKeys: string[]): Promise<Grid> {
  const [demands, presentDemands] = await Promise.all([loadDemands({ tx, asAt }), loadDemands({ tx })]);
  const pastDay = { day, asAt, demands, hindsightDemands: demandsInHindsight(demands, presentDemands, day) };

  const unamendedFilter = matchUnamended(asAt, demands, pastDay.hindsightDemands);
  const recomputedFilter = and(not(unamendedFilter), or(atMost('createdAt', asAt), startedBy(day)));
  const matchUnamendedInView = (view: ScreeningView) =>
    and(unamendedFilter, matchPositions(positionKeys), filterOf(view, pastDay));

  const holdsPosition = ({ position }: Standing) => positionKeys.length === 0 || positionKeys.includes(keyOf(position));
  // A row is in a view by what was recorded then or by what was entered since, so that neither hides anybody.
  const isInView = (view: ScreeningView, row: ScreeningRow) =>
    [row, row.amended].some((standing) => standing && holdsPosition(standing) && fitsView(view, standing, day));

  return {
    async find(view, { where, sort, after, limit }) {
      const candidateFilter = and(where, or(recomputedFilter, matchUnamendedInView(view)));
      const query = { where: candidateFilter, sort, after, fields: screenedFields, limit: pageBatchSize };
      const page: ScreeningRow[] = [];
      for await (const batch of prefetchItems(inBatches(tx, workers, query))) {
        const rows = await loadPastRows(tx, pastDay, batch);
        page.push(...rows.filter((row) => isInView(view, row)));
        if (page.length >= limit) break;
      }
      return page.slice(0, limit);
    },

    async count(views, where) {
      const { idBatches, storedResult } = await partitionWorkers(tx, and(where, recomputedFilter), () =>
        Promise.all(views.map((view) => tx.count(workers, { where: and(where, matchUnamendedInView(view)) }))),
      );
      const loadRows = async (ids: string[]) =>
        loadPastRows(tx, pastDay, [...(await loadScreened({ tx }, ids)).values()]);
      let counts = storedResult;
      for await (const rows of loadAhead(idBatches, 1, loadRows)) {
        counts = views.map((view, index) => (counts[index] ?? 0) + rows.filter((row) => isInView(view, row)).length);
      }
      return counts;
    },
  };
}
