import { everything, nothing } from '@compliance/domain/records/filter';
import type { Collection, Row } from '@compliance/domain/records/register';
import type { Queries } from '../../src/ports/queries';
import type {
  CountQuery,
  NamedCounts,
  NamedSelections,
  Query,
  Reader,
  Selection,
  SignedIn,
} from '../../src/ports/store';
import { Values } from './conditions';
import { buildCountStatement, buildGroupCountStatement, buildNamedCountsStatement } from './counts';
import { namedQueries } from './queries';
import { getRowDecoder, unencodedCollections } from './rows';
import type { Run } from './session';
import { buildFindStatement, hasConflictingChoices } from './statements';

/** Up to this many fields, ordinary columns cost PostgreSQL and pg less than a JSON array does. */
const maxPlainFieldCount = 4;

/** A page of up to this many rows is read as one JSON value. For a longer value, pg reallocates its buffer repeatedly. */
const maxAggregatedRowCount = 101;

/** Reads one organisation's rows. No statement names the organisation: row-level security adds it. */
export class PostgresReader implements Reader {
  constructor(
    readonly orgId: string,
    private readonly runQuery: Run,
  ) {}

  get queries(): Queries {
    return namedQueries(this.runQuery);
  }

  async find<R extends Row>(collection: Collection<R>, query: Query = {}): Promise<R[]> {
    const buildStatement = (values: Values) => buildFindStatement(collection, query, values);
    const isNarrow = query.fields !== undefined && query.fields.length <= maxPlainFieldCount;
    if (isNarrow || unencodedCollections.has(collection)) return this.select(collection, query, buildStatement);
    const { rowExpression, decodeRow } = getRowDecoder(collection, query.fields);
    // A subquery is sorted and limited before any encoding, and an aggregate directly over it keeps its order.
    const selectJson = <T>(expression: string) =>
      this.select<{ json: T }>(
        collection,
        query,
        (values) => `SELECT ${expression} AS json FROM (${buildStatement(values)}) found`,
      );
    if (query.limit !== undefined && query.limit <= maxAggregatedRowCount) {
      const [page] = await selectJson<unknown[][] | null>(`json_agg(${rowExpression})`);
      return (page?.json ?? []).map((cells) => decodeRow<R>(cells));
    }
    const rows = await selectJson<unknown[]>(rowExpression);
    return rows.map(({ json }) => decodeRow<R>(json));
  }

  async count(collection: Collection, query: CountQuery = {}): Promise<number> {
    const [row] = await this.select<{ count: number }>(collection, query, (values) =>
      buildCountStatement(collection, query, values),
    );
    return row?.count ?? 0;
  }

  async countEach<Selections extends NamedSelections>(selections: Selections): Promise<NamedCounts<Selections>> {
    const values = new Values();
    const [counts] = await this.runQuery(buildNamedCountsStatement(selections, values), values.list);
    return counts as NamedCounts<Selections>;
  }

  countBy<R extends Row, K extends keyof R & string>(
    collection: Collection<R>,
    fields: readonly K[],
    selection: Selection = {},
  ) {
    return this.select<Pick<R, K> & { count: number }>(collection, selection, (values) =>
      buildGroupCountStatement(collection, fields, selection, values),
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
    { where = everything }: Selection,
    buildStatement: (values: Values) => string,
  ): Promise<R[]> {
    if (where === nothing || hasConflictingChoices(collection, where)) return [];
    const values = new Values();
    return this.runQuery<R>(buildStatement(values), values.list);
  }
}
