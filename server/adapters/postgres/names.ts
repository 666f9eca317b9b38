import { memoiseByIdentity } from '@compliance/domain/records/memoise';
import type { Collection } from '@compliance/domain/records/register';
import { isSearched } from '@compliance/domain/records/words';

// Tables and columns are named after their declarations: `deletion-requests`.`userId` is
// deletion_requests.user_id. No name in any statement comes from a request.

export const snakeCase = (name: string) => name.replace(/-|(?=[A-Z])/g, '_').toLowerCase();

interface Names {
  table: string;
  /** Each field's column, unquoted. */
  columns: ReadonlyMap<string, string>;
  /** Whether the table has a `words` column. */
  searched: boolean;
}

export const namesOf = memoiseByIdentity(
  (collection: Collection): Names => ({
    table: snakeCase(collection.name),
    columns: new Map(Object.keys(collection.fields).map((field) => [field, snakeCase(field)])),
    searched: Object.values(collection.fields).some(isSearched),
  }),
);

/** The quoted column of a declared field. */
export function columnOf(collection: Collection, field: string): string {
  const column = namesOf(collection).columns.get(field);
  if (!column) throw new Error(`${collection.name} has no field ${field}`);
  return `"${column}"`;
}
