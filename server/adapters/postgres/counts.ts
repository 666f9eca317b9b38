import { and, atLeast, everything, type Filter } from '@compliance/domain/records/filter';
import type { Collection } from '@compliance/domain/records/register';
import type { NamedSelections, Selection } from '../../src/ports/store';
import { isExclusion, type Values } from './conditions';
import { buildScan, listConjuncts, omitConjuncts } from './scans';
import { buildQueryClauses, buildSelectItems } from './statements';
import { usesWordIndex } from './word-index';

/** Returns a statement that subtracts a few hidden records from a count, which is cheaper than testing each row's id. */
function buildCountDifference(collection: Collection, selection: Selection, values: Values): string | undefined {
  const exclusion = listConjuncts(selection.where).find((filter) => isExclusion(filter) && filter.part.field === 'id');
  if (exclusion?.op !== 'not' || selection.asAt || usesWordIndex(collection, selection)) return undefined;
  const { where } = omitConjuncts(selection, [exclusion]);
  const [totalCount, hiddenCount] = [where, and(where, exclusion.part)].map(
    (filter) => `(SELECT count(*) ${buildScan(collection, { where: filter }, values)})`,
  );
  return `SELECT ${totalCount} - ${hiddenCount} AS count`;
}

export function buildCountStatement(
  collection: Collection,
  groupFields: readonly string[],
  { where, asAt }: Selection,
  values: Values,
): string {
  const difference = groupFields.length === 0 && buildCountDifference(collection, { where, asAt }, values);
  if (difference) return difference;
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
    const statement = buildCountStatement(
      collection,
      [],
      { where: addLowerBounds(where, deadlineFields), asAt },
      values,
    );
    return `(${statement}) AS "${name}"`;
  });
  return `SELECT ${items}`;
}
