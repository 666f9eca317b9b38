import { and, type Filter, notDeleted } from '@compliance/domain/records/filter';
import { comparePositions, matches, positionOf } from '@compliance/domain/records/matching';
import type { Day } from '@compliance/domain/time/dates';
import {
  type CountedCredential,
  countedCredentials,
  countedCredentialsOf,
  credentialListing,
  expiringBetween,
  notLeft,
  ownOrAll,
} from '@compliance/domain/workers/credentials';
import { workers } from '@compliance/domain/workers/worker';
import type { Reading } from '../context';
import type { QueryParams } from '../http/route';
import { inBatches, pageOf, type RowSource, storedRows } from '../records/list';

const ofCurrentWorkers = ({ viewer, today }: Reading) => and(ownOrAll(viewer), notLeft(today));

/** The derived table has no past, so a past day's rows are worked out again from that day's workers. */
function pastRows(reading: Reading): RowSource<CountedCredential> {
  async function* batches(filter: Filter) {
    const fields = ['orgId', 'name', 'userId', 'endDate', 'credentials'];
    const where = and(notDeleted, ofCurrentWorkers(reading));
    for await (const batch of inBatches(reading.tx, workers, { where, fields, asAt: reading.asAt })) {
      yield batch.flatMap(countedCredentialsOf).filter((row) => matches(countedCredentials, row, filter));
    }
  }
  return {
    async find({ where, sort, after, limit }) {
      const place = (row: CountedCredential) => positionOf(row, sort);
      let first: CountedCredential[] = [];
      for await (const rows of batches(where)) {
        first = rows
          .filter((row) => !after || comparePositions(countedCredentials, sort, place(row), after) > 0)
          .concat(first)
          .sort((a, b) => comparePositions(countedCredentials, sort, place(a), place(b)))
          .slice(0, limit);
      }
      return first;
    },
    async count({ where }) {
      let total = 0;
      for await (const rows of batches(where)) total += rows.length;
      return total;
    },
  };
}

const rowsFor = (reading: Reading) => (reading.asAt ? pastRows(reading) : storedRows(reading, countedCredentials));

export const listCredentials = (reading: Reading, params: QueryParams) =>
  pageOf(reading, rowsFor(reading), params, ofCurrentWorkers(reading), credentialListing);

/** The length of `/credentials?view=…` for this viewer. */
export const countCredentials = (reading: Reading, view: 'expiring' | 'expired') =>
  rowsFor(reading).count({ where: and(ofCurrentWorkers(reading), credentialListing.views[view](reading)) });

/** The soonest first. Both days are included. */
export const credentialsExpiring = (reading: Reading, from: Day, to: Day, limit: number) =>
  rowsFor(reading).find({
    where: and(ofCurrentWorkers(reading), expiringBetween(from, to)),
    sort: { field: 'expiresAt' },
    limit,
  });
