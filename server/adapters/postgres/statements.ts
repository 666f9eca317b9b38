import { and, atMost, everything, type Filter, notDeleted } from '@compliance/domain/records/filter';
import type { Collection } from '@compliance/domain/records/register';
import type { Query } from '../../src/ports/store';
import { buildPastSource, type Values } from './conditions';
import { buildDeferredJoinScan } from './deferred-join';
import { columnOf } from './names';
import { buildPaging, buildScan, getIdPaging, listConjuncts } from './scans';
import { buildSearchScan } from './search-scan';
import { listIndexedFilters } from './word-index';

const lockModes = { shared: 'KEY SHARE', true: 'NO KEY UPDATE', exclusive: 'UPDATE' };

/**
 * Whether `where` requires a choice field both to equal a value and to be in a list without that value.
 * PostgreSQL does not detect this, and would read every row that has the value.
 */
export function hasConflictingChoices(collection: Collection, where: Filter): boolean {
  const conjuncts = listConjuncts(where);
  const equalities = conjuncts.flatMap((filter) => (filter.op === '=' ? filter : []));
  const lists = conjuncts.filter((filter) => filter.op === 'in');
  return equalities.some(
    ({ field, value }) =>
      collection.fields[field]?.kind === 'choice' &&
      lists.some((list) => list.field === field && !list.values.includes(value)),
  );
}

export const buildSelectItems = (collection: Collection, fields: readonly string[]) =>
  fields.map((field) => `t.${columnOf(collection, field)} AS "${field}"`);

/** No live record has a `deletedAt`, so that sort is by id alone, which has an index. */
function simplifySort(query: Query): Query {
  const { where, sort, after } = query;
  if (sort?.field !== 'deletedAt' || after?.[0] || !listConjuncts(where).includes(notDeleted)) return query;
  return { ...query, ...getIdPaging(sort, after) };
}

function buildCurrentRowScan(collection: Collection, query: Query, values: Values): string {
  const indexedFilters = listIndexedFilters(collection, query);
  if (indexedFilters.length > 0) return buildSearchScan(collection, query, indexedFilters, values);
  return buildDeferredJoinScan(collection, query, values) ?? buildScan(collection, simplifySort(query), values);
}

/** Returns the clauses from FROM onwards that select `fields` of the rows of `query`, under the alias `t`. */
export function buildQueryClauses(
  collection: Collection,
  fields: readonly string[],
  query: Query,
  values: Values,
): string {
  const { where = everything, asAt, sort, lock } = query;
  // A locking read follows a concurrent update to the row's new ctid, so it cannot select by ctid.
  if (lock) return `${buildScan(collection, query, values)} FOR ${lockModes[`${lock}`]} OF t`;
  if (!asAt) return buildCurrentRowScan(collection, query, values);

  // PostgreSQL would sort the whole union. A page from each of its tables can use that table's indexes.
  const scans = [
    buildCurrentRowScan(collection, { ...query, where: and(where, atMost('updatedAt', asAt)) }, values),
    buildScan(collection, query, values, buildPastSource(collection, asAt, values)),
  ];
  const columns = [...new Set(sort ? [...fields, sort.field, 'id'] : fields)].map((field) =>
    columnOf(collection, field),
  );
  const union = scans.map((scan) => `(SELECT ${columns} ${scan})`).join(' UNION ALL ');
  return `FROM (${union}) t ${buildPaging(collection, query)}`;
}

/** Returns `fields` and the id, or every field. */
export const listSelectedFields = (collection: Collection, fields?: readonly string[]) =>
  fields ? [...new Set(['id', ...fields])] : Object.keys(collection.fields);

export function buildFindStatement(collection: Collection, query: Query, values: Values): string {
  const fieldNames = listSelectedFields(collection, query.fields);
  return `SELECT ${buildSelectItems(collection, fieldNames)} ${buildQueryClauses(collection, fieldNames, query, values)}`;
}
