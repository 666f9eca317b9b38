import type { Instant } from '../time/dates';
import type { Collection } from './register';

export type Scalar = string | number | boolean;

/**
 * A condition on rows, as a value. Rules build it; PostgreSQL, the in-memory store and a device's saved
 * lists only apply it. It is never unknown: a comparison with null is false, and its `not` is true.
 */
export type Filter =
  | { op: 'and' | 'or'; parts: readonly Filter[] }
  | { op: 'not'; part: Filter }
  | { op: '=' | '<' | '<=' | '>' | '>='; field: string; value: Scalar }
  | { op: 'null'; field: string }
  | { op: 'noRows'; field: string }
  | { op: 'in'; field: string; values: readonly Scalar[] }
  | { op: 'contains'; field: string; value: Scalar }
  | { op: 'words'; words: readonly string[]; restrictedToo: boolean }
  | {
      op: 'related';
      field: string;
      collection: Collection;
      on: string;
      where: Filter;
      asAt?: Instant;
      sparse?: boolean;
    };

export const everything: Filter = { op: 'and', parts: [] };
export const nothing: Filter = { op: 'or', parts: [] };

function combine(op: 'and' | 'or', given: Filter[], neutral: Filter, decisive: Filter): Filter {
  if (given.includes(decisive)) return decisive;
  const parts: Filter[] = [];
  for (const part of given) {
    if (part.op === op) parts.push(...part.parts);
    else parts.push(part);
  }
  return parts.length > 1 ? { op, parts } : (parts[0] ?? neutral);
}

export const and = (...parts: Filter[]) => combine('and', parts, everything, nothing);
export const or = (...parts: Filter[]) => combine('or', parts, nothing, everything);

export function not(part: Filter): Filter {
  if (part === everything) return nothing;
  return part === nothing ? everything : { op: 'not', part };
}

export const is = (field: string, value: Scalar | null): Filter =>
  value === null ? { op: 'null', field } : { op: '=', field, value };

export const isNot = (field: string, value: Scalar | null) => not(is(field, value));
export const below = (field: string, value: Scalar): Filter => ({ op: '<', field, value });
export const atMost = (field: string, value: Scalar): Filter => ({ op: '<=', field, value });
export const above = (field: string, value: Scalar): Filter => ({ op: '>', field, value });
export const atLeast = (field: string, value: Scalar): Filter => ({ op: '>=', field, value });

/** Both bounds are included. */
export const between = (field: string, min: Scalar, max: Scalar) => and(atLeast(field, min), atMost(field, max));

export function oneOf(field: string, values: readonly Scalar[]): Filter {
  if (values.length > 1) return { op: 'in', field, values };
  return values[0] === undefined ? nothing : is(field, values[0]);
}

/** The list in `field` holds the value. */
export const contains = (field: string, value: Scalar): Filter => ({ op: 'contains', field, value });

/** The child rows in `field` are empty. */
export const hasNoRows = (field: string): Filter => ({ op: 'noRows', field });

/**
 * Some row of another collection has this row's `field` in its `on` and fits `where`. That collection is taken as it
 * stands today, even in a list of a past day, unless it is a register and `asAt` is given.
 */
export const related = (
  field: string,
  collection: Collection,
  on: string,
  where: Filter = everything,
  asAt?: Instant,
): Filter => (where === nothing ? nothing : { op: 'related', field, collection, on, where, asAt });

/** `related`, with a hint to the store that `where` matches few rows however large the collections grow. */
export const matchSparseRelation = (field: string, collection: Collection, on: string, where: Filter): Filter =>
  where === nothing ? nothing : { op: 'related', field, collection, on, where, sparse: true };

export const notDeleted = is('deletedAt', null);

/** Rows are ordered by one field, then by id. Null sorts above every value. */
export interface Sort {
  field: string;
  descending?: boolean;
}

/** A place in a sorted list: a row's sort value and its id. */
export type Position = readonly [value: Scalar | null, id: string];
