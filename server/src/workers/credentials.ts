import {
  above,
  and,
  atMost,
  between,
  type Filter,
  oneOf,
  type Position,
  related,
} from '@compliance/domain/records/filter';
import { comparePositions, matches, positionOf } from '@compliance/domain/records/matching';
import type { Day, Instant } from '@compliance/domain/time/dates';
import {
  type CountedCredential,
  countedCredentials,
  countedCredentialsOf,
  credentialListing,
  notLeft,
  ownOrAll,
} from '@compliance/domain/workers/credentials';
import { workers } from '@compliance/domain/workers/worker';
import type { Reading } from '../context';
import type { QueryParams } from '../http/route';
import type { Reader, Selection } from '../ports/store';
import { pageOf, type RowSource, storedRows } from '../records/list';
import { loadAhead } from '../records/prefetch';
import { partitionWorkers } from './past';

const ofCurrentWorkers = ({ viewer, today }: Reading) => and(ownOrAll(viewer), notLeft(today));

/**
 * The derived table has no history. Returns the result of `readStored` for the workers who have not changed since `asAt`,
 * and batches of the other workers' matching rows, which are recomputed from their versions at `asAt`.
 */
async function readPastRows<T>(
  tx: Reader,
  { where, asAt }: Required<Selection>,
  readStored: (where: Filter) => Promise<T>,
) {
  const { idBatches, storedResult } = await partitionWorkers(
    tx,
    and(above('updatedAt', asAt), atMost('createdAt', asAt)),
    () => readStored(and(where, related('recordId', workers, 'id', atMost('updatedAt', asAt)))),
  );
  const fields = ['orgId', 'name', 'userId', 'endDate', 'credentials', 'deletedAt'];
  const recomputedBatches = loadAhead(idBatches, 1, async (ids) => {
    const versions = await tx.find(workers, { where: oneOf('id', ids), fields, asAt });
    return versions.flatMap(countedCredentialsOf).filter((row) => matches(countedCredentials, row, where));
  });
  return { storedResult, recomputedBatches };
}

function createPastRowSource(tx: Reader, asAt: Instant): RowSource<CountedCredential> {
  const countStored = (where: Filter) => tx.count(countedCredentials, { where });
  // `find` recomputes every row that `count` would, so the same request needs no second pass.
  const rowCounts = new Map<Filter, number>();
  return {
    async find({ where, sort, after, limit }) {
      const compareToPosition = (row: CountedCredential, position: Position) =>
        comparePositions(countedCredentials, sort, positionOf(row, sort), position);
      const { storedResult, recomputedBatches } = await readPastRows(tx, { where, asAt }, (storedFilter) =>
        Promise.all([
          tx.find(countedCredentials, { where: storedFilter, sort, after, limit }),
          countStored(storedFilter),
        ]),
      );
      let [page, rowCount] = storedResult;
      for await (const rows of recomputedBatches) {
        const lastRow = page[limit - 1];
        const end = lastRow && positionOf(lastRow, sort);
        rowCount += rows.length;
        page = rows
          .filter((row) => (!after || compareToPosition(row, after) > 0) && (!end || compareToPosition(row, end) < 0))
          .concat(page)
          .sort((a, b) => compareToPosition(a, positionOf(b, sort)))
          .slice(0, limit);
      }
      rowCounts.set(where, rowCount);
      return page;
    },
    async count({ where }) {
      const knownCount = rowCounts.get(where);
      if (knownCount !== undefined) return knownCount;
      const { storedResult, recomputedBatches } = await readPastRows(tx, { where, asAt }, countStored);
      let rowCount = storedResult;
      for await (const rows of recomputedBatches) rowCount += rows.length;
      return rowCount;
    },
  };
}

const rowsFor = (reading: Reading) =>
  reading.asAt ? createPastRowSource(reading.tx, reading.asAt) : storedRows(reading, countedCredentials);

export const listCredentials = (reading: Reading, params: QueryParams) =>
  pageOf(reading, rowsFor(reading), params, ofCurrentWorkers(reading), credentialListing);

type CredentialView = keyof typeof credentialListing.views;

/** The rows of `/credentials?view=…` for this viewer. The collection holds only today's. */
export const selectCredentials = (reading: Reading, view: CredentialView) => ({
  collection: countedCredentials,
  where: and(ofCurrentWorkers(reading), credentialListing.views[view](reading)),
  deadlineFields: ['expiresAt'],
});

/** The length of `/credentials?view=…` for this viewer. */
export const countCredentials = (reading: Reading, view: CredentialView) =>
  rowsFor(reading).count(selectCredentials(reading, view));

/** The soonest first. Both days are included. */
export const credentialsExpiring = (reading: Reading, from: Day, to: Day, limit: number) =>
  rowsFor(reading).find({
    where: and(ofCurrentWorkers(reading), between('expiresAt', from, to)),
    sort: { field: 'expiresAt' },
    limit,
  });
