import { and, everything, nothing, oneOf } from '@compliance/domain/records/filter';
import type { Collection, Row } from '@compliance/domain/records/register';
import type { Queries } from '../../src/ports/queries';
import type { Query, Reader, Selection, SignedIn } from '../../src/ports/store';
import { textQuery, Values } from './conditions';
import { namesOf } from './names';
import { namedQueries } from './queries';
import { type EncodedRow, getRowDecoder } from './rows';
import type { Run } from './session';
import {
  buildCountStatement,
  buildFindStatement,
  hasConflictingChoices,
  listConjuncts,
  type PlannedQuery,
} from './statements';
import { findCandidateIds } from './word-index';

/** Reads one organisation's rows. No statement names the organisation: row-level security adds it. */
export class PostgresReader implements Reader {
  /** The last search that the word index could not narrow, so that its count does not ask again. */
  private lastCommonSearch?: string;

  constructor(
    readonly orgId: string,
    private readonly runQuery: Run,
  ) {}

  get queries(): Queries {
    return namedQueries(this.runQuery);
  }

  async find<R extends Row>(collection: Collection<R>, query: Query = {}): Promise<R[]> {
    const { wrapStatement, decodeRow } = getRowDecoder(collection, query.fields);
    const rows = await this.select<EncodedRow>(collection, query, (narrowed, values) =>
      wrapStatement(buildFindStatement(collection, narrowed, values)),
    );
    return rows.map(decodeRow<R>);
  }

  async count(collection: Collection, selection: Selection = {}): Promise<number> {
    const [row] = await this.countBy(collection, [], selection);
    return row?.count ?? 0;
  }

  countBy<R extends Row, K extends keyof R & string>(
    collection: Collection<R>,
    fields: readonly K[],
    selection: Selection = {},
  ) {
    return this.select<Pick<R, K> & { count: number }>(collection, selection, (narrowed, values) =>
      buildCountStatement(collection, fields, narrowed, values),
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

  /** Without a search, the statement is sent before the first `await`, so calls keep their order. */
  private async select<R>(
    collection: Collection,
    query: Query,
    buildStatement: (query: PlannedQuery, values: Values) => string,
  ): Promise<R[]> {
    let { where = everything } = query;
    const search = listConjuncts(where).find((filter) => filter.op === 'words');
    const searchKey = search && `${collection.name} ${textQuery(search)}`;
    if (search && namesOf(collection).searched && searchKey !== this.lastCommonSearch) {
      const ids = await findCandidateIds(this.runQuery, collection, search, query.asAt);
      if (ids) where = and(oneOf('id', ids), where);
      else this.lastCommonSearch = searchKey;
    }
    if (where === nothing || hasConflictingChoices(collection, where)) return [];
    const isCommonSearch = search !== undefined && searchKey === this.lastCommonSearch;
    const values = new Values();
    return this.runQuery<R>(buildStatement({ ...query, where, isCommonSearch }, values), values.list);
  }
}
