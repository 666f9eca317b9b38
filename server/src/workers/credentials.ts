import { and, between, type Filter, notDeleted, type Position } from '@compliance/domain/records/filter';
import { comparePositions, matches, positionOf } from '@compliance/domain/records/matching';
import type { Day } from '@compliance/domain/time/dates';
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
import { inBatches, pageOf, type RowSource, storedRows } from '../records/list';
import { prefetchItems } from '../records/prefetch';

const pastBatchSize = 250;

const ofCurrentWorkers = ({ viewer, today }: Reading) => and(ownOrAll(viewer), notLeft(today));

/** The derived table has no history, so a past day's rows are recomputed from that day's workers. */
async function* readPastBatches(reading: Reading, filter: Filter) {
  const fields = ['orgId', 'name', 'userId', 'endDate', 'credentials'];
  const where = and(notDeleted, ofCurrentWorkers(reading));
  const workerBatches = inBatches(reading.tx, workers, { where, fields, asAt: reading.asAt, limit: pastBatchSize });
  for await (const batch of prefetchItems(workerBatches)) {
    yield batch.flatMap(countedCredentialsOf).filter((row) => matches(countedCredentials, row, filter));
  }
}

function createPastRowSource(reading: Reading): RowSource<CountedCredential> {
  // `find` reads every matching row, so the same request's `count` needs no second pass.
  const rowCounts = new Map<Filter, number>();
  return {
    async find({ where, sort, after, limit }) {
      const compareToPosition = (row: CountedCredential, position: Position) =>
        comparePositions(countedCredentials, sort, positionOf(row, sort), position);
      let page: CountedCredential[] = [];
      let rowCount = 0;
      for await (const rows of readPastBatches(reading, where)) {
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
      let rowCount = 0;
      for await (const rows of readPastBatches(reading, where)) rowCount += rows.length;
      return rowCount;
    },
  };
}

const rowsFor = (reading: Reading) =>
  reading.asAt ? createPastRowSource(reading) : storedRows(reading, countedCredentials);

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
