import { and, atLeast, everything, type Filter, not } from '@compliance/domain/records/filter';
import type { Collection } from '@compliance/domain/records/register';
import type { CountQuery, NamedSelections, Selection } from '../../src/ports/store';
import { isExclusion, omitsFewRows, type Values } from './conditions';
import { buildScan, isLongRegister, listConjuncts, omitConjuncts } from './scans';
import { buildQueryClauses, buildSelectItems } from './statements';
import { buildWordMatches, isExactInIndex, listIndexedFilters } from './word-index';

const isIdExclusion = (filter: Filter) => isExclusion(filter) && filter.part.field === 'id';

/** Returns terms that subtract the few rows which match `where` but fail some of `filters`. */
function buildSubtrahends(collection: Collection, where: Filter, filters: readonly Filter[], values: Values): string {
  const terms = filters.map((filter, index) => {
    const failingRows = and(where, ...filters.slice(0, index), filter.op === 'not' ? filter.part : not(filter));
    return ` - (SELECT count(*) ${buildScan(collection, { where: failingRows }, values)})`;
  });
  return terms.join('');
}

/**
 * Returns an expression that counts without the conditions that nearly every row passes, and subtracts the rows that fail
 * them. That spares each row a test, and each match of a search a second read. Undefined if a plain count is needed.
 */
function buildCountDifference(collection: Collection, query: Selection, values: Values): string | undefined {
  if (!isLongRegister(collection) || query.asAt) return undefined;
  const searches = listIndexedFilters(collection, query);
  if (searches.length === 0) {
    const exclusions = listConjuncts(query.where).filter(isIdExclusion);
    const { where } = omitConjuncts(query, exclusions);
    const total = `(SELECT count(*) ${buildScan(collection, { where }, values)})`;
    return total + buildSubtrahends(collection, where, exclusions, values);
  }
  const otherFilters = listConjuncts(omitConjuncts(query, searches).where);
  if (!searches.every((filter) => isExactInIndex(collection, filter)) || !otherFilters.every(omitsFewRows))
    return undefined;
  const total = `cardinality(${buildWordMatches(collection, { filters: searches }, values)})`;
  return total + buildSubtrahends(collection, and(...searches), otherFilters, values);
}

function buildLimitedCountStatement(collection: Collection, query: CountQuery, values: Values): string {
  // Any of a search's matches will do, and they can be far apart in the sort's order.
  const sort = listIndexedFilters(collection, query).length > 0 ? undefined : query.sort;
  return `SELECT count(*) FROM (SELECT ${buildQueryClauses(collection, [], { ...query, sort }, values)}) page`;
}

export function buildCountStatement(collection: Collection, query: CountQuery, values: Values): string {
  if (query.limit !== undefined) return buildLimitedCountStatement(collection, query, values);
  const selection = { where: query.where, asAt: query.asAt };
  const difference = buildCountDifference(collection, selection, values);
  return difference ? `SELECT ${difference} AS count` : buildGroupCountStatement(collection, [], selection, values);
}

export function buildGroupCountStatement(
  collection: Collection,
  groupFields: readonly string[],
  { where, asAt }: Selection,
  values: Values,
): string {
  const items = [...buildSelectItems(collection, groupFields), 'count(*)'];
  const groupClause = groupFields.length > 0 ? `GROUP BY ${groupFields.map((_, index) => index + 1)}` : '';
  return `SELECT ${items} ${buildQueryClauses(collection, groupFields, { where, asAt }, values)} ${groupClause}`;
}

/**
 * Adds an infinite lower bound to each upper bound on one of `dateFields`. Of unknown parameters, PostgreSQL estimates
 * that a third of the rows pass one bound and 0.5% pass two. With the first, it plans a prepared statement on every run.
 */
function addLowerBounds(filter: Filter, dateFields: readonly string[]): Filter {
  switch (filter.op) {
    case 'and':
    case 'or':
      return { ...filter, parts: filter.parts.map((part) => addLowerBounds(part, dateFields)) };
    case '<':
    case '<=':
      return dateFields.includes(filter.field) ? and(filter, atLeast(filter.field, '-infinity')) : filter;
    default:
      return filter;
  }
}

export function buildNamedCountsStatement(selections: NamedSelections, values: Values): string {
  const items = Object.entries(selections).map(([name, selection]) => {
    const { collection, where = everything, asAt, deadlineFields = [] } = selection;
    const statement = buildCountStatement(collection, { where: addLowerBounds(where, deadlineFields), asAt }, values);
    return `(${statement}) AS "${name}"`;
  });
  return `SELECT ${items}`;
}
