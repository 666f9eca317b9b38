import type { Instant } from '../time/dates';
import type { Filter, Position, Scalar, Sort } from './filter';
import { memoiseOnce } from './memoise';
import { type Collection, type Row, valueAt } from './register';
import { restrictedMark, wordsOf } from './words';

type RowsOf = (collection: Collection, asAt?: Instant) => Iterable<Row>;

/** Applies a filter to a row in memory. `rowsOf` supplies other collections to `related`. */
export function matches(collection: Collection, row: object, filter: Filter, rowsOf: RowsOf = () => []): boolean {
  const fits = (part: Filter) => matches(collection, row, part, rowsOf);
  switch (filter.op) {
    case 'and':
      return filter.parts.every(fits);
    case 'or':
      return filter.parts.some(fits);
    case 'not':
      return !fits(filter.part);
    case 'words': {
      const held = wordsOf(collection.fields, row);
      const begins = (start: string) => held.some((word) => word.startsWith(start));
      return filter.words.every((word) => begins(word) || (filter.restrictedToo && begins(restrictedMark + word)));
    }
  }
  const value = (valueAt(row, filter.field) ?? null) as Scalar | null;
  if (value === null) return filter.op === 'null';
  switch (filter.op) {
    case 'null':
      return false;
    case '=':
      return value === filter.value;
    case '<':
      return value < filter.value;
    case '<=':
      return value <= filter.value;
    case '>':
      return value > filter.value;
    case '>=':
      return value >= filter.value;
    case 'in':
      return filter.values.includes(value);
    case 'contains':
      return Array.isArray(value) && value.includes(filter.value);
    case 'noRows':
      return Array.isArray(value) && value.length === 0;
    case 'related':
      return [...rowsOf(filter.collection, filter.asAt)].some(
        (other) => valueAt(other, filter.on) === value && matches(filter.collection, other, filter.where, rowsOf),
      );
  }
}

export const positionOf = (row: Pick<Row, 'id'>, sort: Sort): Position => [
  (valueAt(row, sort.field) ?? null) as Scalar | null,
  row.id,
];

// Created on first use, because loading the collation data slows a process's start.
const getCollator = memoiseOnce(() => new Intl.Collator('en', { numeric: true }));

const plainOrder = (a: Scalar, b: Scalar) => Number(a > b) - Number(a < b);

/** Orders two places in a list. Text goes as people read it: `a` beside `A`, and `1.9` before `1.10`. */
export function comparePositions(collection: Collection, sort: Sort, [a, aId]: Position, [b, bId]: Position): number {
  const asText = collection.fields[sort.field]?.kind === 'text';
  const byValue =
    a === null || b === null
      ? plainOrder(a === null, b === null)
      : (asText && getCollator().compare(String(a), String(b))) || plainOrder(a, b);
  return (byValue || plainOrder(aId, bId)) * (sort.descending ? -1 : 1);
}
