import { everything, nothing } from '@compliance/domain/records/filter';
import type { Collection, Row } from '@compliance/domain/records/register';
import type { Queries } from '../../src/ports/queries';
import type { NamedCounts, NamedSelections, Query, Reader, Selection, SignedIn } from '../../src/ports/store';
import { Values } from './conditions';
import { buildCountStatement, buildNamedCountsStatement } from './counts';
import { namedQueries } from './queries';
import { type EncodedRow, getRowDecoder, unencodedCollections } from './rows';
import type { Run } from './session';
import { buildFindStatement, hasConflictingChoices } from './statements';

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
    if (unencodedCollections.has(collection)) {
      return this.select<R>(collection, query, (values) => buildFindStatement(collection, query, values));
    }
    const { wrapStatement, decodeRow } = getRowDecoder(collection, query.fields);
    const rows = await this.select<EncodedRow>(collection, query, (values) =>
      wrapStatement(buildFindStatement(collection, query, values)),
    );
    return rows.map(decodeRow<R>);
  }

  async count(collection: Collection, selection: Selection = {}): Promise<number> {
    const [row] = await this.countBy(collection, [], selection);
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
      buildCountStatement(collection, fields, selection, values),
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
