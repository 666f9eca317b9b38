import { visible, visibleFields } from '@compliance/domain/records/access';
import { and, type Filter, notDeleted, type Position, type Sort } from '@compliance/domain/records/filter';
import {
  countCap,
  type Listable,
  type ListParams,
  listSortableFields,
  type Page,
  readListParams,
} from '@compliance/domain/records/listing';
import { positionOf } from '@compliance/domain/records/matching';
import { invalid } from '@compliance/domain/records/problem';
import type { Collection, Register, Row } from '@compliance/domain/records/register';
import { isId } from '@compliance/domain/records/schemas';
import type { Reading } from '../context';
import { requireStorable } from '../http/guards';
import type { QueryParams } from '../http/route';
import type { CountQuery, Query, Reader } from '../ports/store';

const usualLimit = 50;
const maxLimit = 1000;

function readLimit(given: QueryParams[string]): number {
  const limit = Number(given || usualLimit);
  if (Number.isInteger(limit) && limit >= 1 && limit <= maxLimit) return limit;
  throw invalid('limit', `limit must be a whole number from 1 to ${maxLimit}.`);
}

export function readFlag(name: string, given: QueryParams[string]): boolean {
  if (given && given !== 'true' && given !== 'false') throw invalid(name, `${name} must be true or false.`);
  return given === 'true';
}

const writeCursor = (position: Position) => Buffer.from(JSON.stringify(position)).toString('base64url');

function readCursor({ fields }: Collection, sort: Sort, cursor: string): Position {
  try {
    const [value, id] = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    requireStorable(value);
    const field = fields[sort.field];
    const fits =
      field?.kind === 'text' ? typeof value === 'string' : field?.getSchema().isValidSync(value, { strict: true });
    if (isId(id) && (value === null || fits)) return [value, id];
  } catch {
    // Refused below, like a cursor of the wrong shape.
  }
  throw invalid('cursor', 'cursor must be the nextCursor of a list with the same sort.');
}

function readFieldNames(ctx: Reading, listing: Listable, given: string, sort: Sort): string[] {
  const names = given.split(',');
  const stray = names.find((name) => !Object.hasOwn(listing.fields, name));
  if (stray !== undefined) throw invalid('fields', `This list has no field "${stray.slice(0, 60)}".`);
  const known = Object.keys(visibleFields(listing.fields, ctx.viewer));
  return known.filter((name) => name === sort.field || names.includes(name));
}

/** The filter that the list route of `register` applies for `params` and the reading's viewer. */
export const buildListFilter = (reading: Reading, register: Register, params: ListParams): Filter =>
  and(visible(register, reading.viewer), notDeleted, readListParams(register, params, reading.viewer, reading).where);

/** Where a list's rows come from: a stored collection, or code that works them out. */
export interface RowSource<R> {
  find(query: Pick<Query, 'after' | 'fields'> & { where: Filter; sort: Sort; limit: number }): Promise<R[]>;
  /** May stop counting at `limit`. */
  count(query: Pick<CountQuery, 'sort' | 'limit'> & { where: Filter }): Promise<number>;
}

export const storedRows = <R extends Row>({ tx, asAt }: Reading, collection: Collection<R>): RowSource<R> => ({
  find: (query) => tx.find(collection, { ...query, asAt }),
  count: (query) => tx.count(collection, { ...query, asAt }),
});

export const listPage = <R extends Row>(
  ctx: Reading,
  collection: Collection<R>,
  params: QueryParams,
  within: Filter,
  listing: Listable,
) => pageOf(ctx, storedRows(ctx, collection), params, within, listing);

function readCountMode(value: QueryParams[string]) {
  const mode = (['true', 'false', 'capped'] as const).find((name) => name === (value || 'false'));
  if (!mode) throw invalid('count', 'count must be true, false or capped.');
  return mode;
}

/** Returns undefined if more than `countCap` rows match, without reading the rest of them. */
async function countUpToCap(rows: RowSource<unknown>, where: Filter, sort: Sort): Promise<number | undefined> {
  const rowCount = await rows.count({ where, sort, limit: countCap + 1 });
  return rowCount > countCap ? undefined : rowCount;
}

/** One page of the rows `within` a filter, as the query parameters ask. */
export async function pageOf<R extends Pick<Row, 'id'>>(
  ctx: Reading,
  rows: RowSource<R>,
  { limit: givenLimit, cursor, count, fields: givenFields, ...params }: QueryParams,
  within: Filter,
  listing: Listable,
): Promise<Page<R>> {
  const { where: asked, sort } = readListParams(listing, params, ctx.viewer, ctx);
  const where = and(within, asked);
  const limit = readLimit(givenLimit);
  const after = cursor ? readCursor(listing, sort, String(cursor)) : undefined;
  const fields = givenFields ? readFieldNames(ctx, listing, String(givenFields), sort) : undefined;
  const countMode = readCountMode(count);

  const found = await rows.find({ where, sort, after, fields, limit: limit + 1 });
  const items = found.slice(0, limit);
  const last = found.length > limit && items.at(-1);
  const page = { items, nextCursor: last ? writeCursor(positionOf(last, sort)) : null };
  if (countMode === 'false') return page;
  if (!after && !last) return { ...page, total: items.length };
  return { ...page, total: await (countMode === 'capped' ? countUpToCap(rows, where, sort) : rows.count({ where })) };
}

/** Every row that a query finds, a batch at a time, so that memory does not grow with the register. */
export async function* inBatches<R extends Row>(
  tx: Reader,
  collection: Collection<R>,
  { sort = { field: 'id' }, limit = 1000, after: start, ...query }: Query = {},
): AsyncGenerator<R[]> {
  let after = start;
  for (;;) {
    const rows = await tx.find(collection, { ...query, sort, after, limit });
    const last = rows.at(-1);
    if (last) yield rows;
    if (!last || rows.length < limit) return;
    after = positionOf(last, sort);
  }
}

/** A list's query parameters, for the API's description. */
export function describeListParams({ fields, views }: Listable): Record<string, string> {
  const sortable = listSortableFields(fields);
  const params: Record<string, string> = {
    q: 'Words to find. Each must begin a word of the record.',
    sort: `One of ${sortable.join(', ')}, with "-" in front for descending order.`,
    limit: `The length of a page, from 1 to ${maxLimit}. ${usualLimit} if left out.`,
    cursor: 'The nextCursor of the page before.',
    count: `true adds total, the length of the whole list. capped adds it only if it is at most ${countCap}.`,
    fields: 'The fields to send, separated by commas. All if left out.',
    ...(views && { view: `A named list: ${Object.keys(views).join(', ')}.` }),
  };
  for (const [name, { kind, label }] of Object.entries(fields)) {
    if (kind !== 'rows' && kind !== 'json') params[name] = `${label} is, or holds, this value.`;
    if (kind === 'date' || kind === 'instant' || kind === 'integer') {
      params[`${name}From`] = `${label} is this or later.`;
      params[`${name}To`] = `${label} is this or earlier.`;
    }
  }
  return params;
}
