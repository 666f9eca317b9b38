import { and, everything, type Filter, oneOf, type Position, type Sort } from '@compliance/domain/records/filter';
import type { Collection, Row } from '@compliance/domain/records/register';
import type { Queries } from '../../src/ports/queries';
import type { Query, Reader, Selection, SignedIn } from '../../src/ports/store';
import { conditionOf, sourceOf, textQuery, Values } from './conditions';
import { columnOf, namesOf } from './names';
import { namedQueries } from './queries';
import type { Run } from './session';

/** Past this many matches a word is common, and walking the list in its own order finds a page sooner. */
const fewMatches = 1000;

const lockModes = { shared: 'KEY SHARE', true: 'NO KEY UPDATE', exclusive: 'UPDATE' };

const selectList = (collection: Collection, fields: readonly string[]) =>
  fields.map((field) => `t.${columnOf(collection, field)} AS "${field}"`).join(', ');

function sortKey(collection: Collection, { field }: Sort): string {
  const column = `t.${columnOf(collection, field)}`;
  return collection.fields[field]?.kind === 'text' ? `${column} COLLATE reading` : column;
}

function beyond(collection: Collection, sort: Sort, [value, id]: Position, values: Values): string {
  const key = sortKey(collection, sort);
  const past = sort.descending ? '<' : '>';
  if (value === null) {
    const amongNulls = `${key} IS NULL AND t.id ${past} ${values.add(id)}`;
    return sort.descending ? `(${amongNulls} OR ${key} IS NOT NULL)` : amongNulls;
  }
  const amongValues = `(${key}, t.id) ${past} (${values.add(value)}, ${values.add(id)})`;
  const nullsFollow = !sort.descending && collection.fields[sort.field]?.blank === null;
  return nullsFollow ? `(${amongValues} OR ${key} IS NULL)` : amongValues;
}

/** Reads one organisation's rows. No statement names the organisation: row-level security adds it. */
export class PostgresReader implements Reader {
  constructor(
    readonly orgId: string,
    private readonly runQuery: Run,
  ) {}

  get queries(): Queries {
    return namedQueries(this.runQuery);
  }

  find<R extends Row>(collection: Collection<R>, query: Query = {}): Promise<R[]> {
    const { sort, after, limit, fields, lock } = query;
    const names = fields ? [...new Set(['id', ...fields])] : Object.keys(collection.fields);
    const direction = sort?.descending ? 'DESC' : 'ASC';
    return this.select(collection, query, selectList(collection, names), (values) => [
      sort && after && `AND ${beyond(collection, sort, after, values)}`,
      sort && `ORDER BY ${sortKey(collection, sort)} ${direction}, t.id ${direction}`,
      limit !== undefined && `LIMIT ${Math.trunc(limit)}`,
      lock && `FOR ${lockModes[`${lock}`]} OF t`,
    ]);
  }

  async count(collection: Collection, selection: Selection = {}): Promise<number> {
    const [row] = await this.select<{ count: number }>(collection, selection, 'count(*)', () => []);
    return row?.count ?? 0;
  }

  countBy<R extends Row, K extends keyof R & string>(
    collection: Collection<R>,
    fields: readonly K[],
    selection: Selection = {},
  ) {
    return this.select<Pick<R, K> & { count: number }>(
      collection,
      selection,
      `${selectList(collection, fields)}, count(*)`,
      () => [`GROUP BY ${fields.map((_, index) => index + 1)}`],
    );
  }

  async signedIn(signInId: string): Promise<SignedIn | undefined> {
    const [found] = await this.runQuery<SignedIn>(
      `SELECT u.id, u.role, u.active, u.access_ends_on AS "accessEndsOn", u.auth_subject AS "authSubject",
              s.expires_at AS "expiresAt", (SELECT time_zone FROM organisation) AS "timeZone"
       FROM sign_ins s JOIN users u ON u.id = s.user_id WHERE s.id = $1`,
      [signInId],
    );
    return found;
  }

  private async select<R>(
    collection: Collection,
    { where = everything, asAt }: Selection,
    list: string,
    rest: (values: Values) => (string | false | undefined)[],
  ): Promise<R[]> {
    const search = (where.op === 'and' ? where.parts : [where]).find((part) => part.op === 'words');
    const indexed = search && !asAt && namesOf(collection).searched;
    const filter = indexed ? and(await this.narrowToMatches(collection, search), where) : where;
    const values = new Values();
    const from = `FROM ${sourceOf(collection, asAt, values)} t WHERE ${conditionOf(collection, filter, values)}`;
    return this.runQuery<R>(`SELECT ${list} ${from} ${rest(values).filter(Boolean).join(' ')}`, values.list);
  }

  /** Row-level security keeps a query from using the word index, so a function of the owner's reads it. */
  private async narrowToMatches(collection: Collection, search: Filter & { op: 'words' }): Promise<Filter> {
    const [found] = await this.runQuery<{ ids: string }>(`SELECT array_to_string(search_ids($1, $2, $3), ',') AS ids`, [
      namesOf(collection).table,
      textQuery(search),
      fewMatches + 1,
    ]);
    const ids = found?.ids ? found.ids.split(',') : [];
    return ids.length > fewMatches ? everything : oneOf('id', ids);
  }
}
