import { type SealedEntry, sealedLog } from '@compliance/domain/audit-log/chain';
import { type Filter, nothing } from '@compliance/domain/records/filter';
import {
  type BaseRecord,
  type Collection,
  type Register,
  type Row,
  type Table,
  valueAt,
} from '@compliance/domain/records/register';
import { wordsOf } from '@compliance/domain/records/words';
import type { Instant } from '@compliance/domain/time/dates';
import type { Transaction, Version } from '../../src/ports/store';
import { conditionOf, Values } from './conditions';
import { addToBacklog, backlogBatchSize } from './log-backlog';
import { columnOf, namesOf } from './names';
import { PostgresReader } from './reader';
import type { Run } from './session';

/** Rows travel as one JSON value, which PostgreSQL reads by the table's own column types. A missing key is NULL. */
function asJson(collection: Collection, rows: readonly Row[]): string {
  const { columns, searched } = namesOf(collection);
  return JSON.stringify(
    rows.map((row) => {
      const stored: Record<string, unknown> = {};
      for (const [field, column] of columns) {
        const value = valueAt(row, field);
        if (value !== null) stored[column] = value;
      }
      if (searched) stored.words = wordsOf(collection.fields, row).join(' ');
      return stored;
    }),
  );
}

function storedColumns(collection: Collection, fields = Object.keys(collection.fields)): string[] {
  const whole = fields.length === Object.keys(collection.fields).length;
  return [
    ...fields.map((field) => columnOf(collection, field)),
    ...(whole && namesOf(collection).searched ? ['words'] : []),
  ];
}

function insertInto(collection: Collection): string {
  const [{ table }, columns] = [namesOf(collection), storedColumns(collection)];
  return `INSERT INTO ${table} (${columns}) SELECT ${columns} FROM json_populate_recordset(NULL::${table}, $1)`;
}

function upsertInto(collection: Collection): string {
  const changing = storedColumns(collection).filter((column) => !['"id"', '"org_id"'].includes(column));
  const assignments = changing.map((column) => `${column} = excluded.${column}`);
  return `${insertInto(collection)} ON CONFLICT (org_id, id) DO UPDATE SET ${assignments}`;
}

/** Copies the stored versions into the past table, less anything personal, and counts those that were still current. */
function keepPastOf(register: Register): string {
  const { table } = namesOf(register);
  const columns = storedColumns(
    register,
    Object.keys(register.fields).filter((name) => !register.fields[name]?.personal),
  );
  return `WITH kept AS (
    INSERT INTO ${table}_past (held_until, ${columns})
    SELECT change.until, stored.* FROM unnest($1::uuid[], $2::timestamptz[], $3::timestamptz[]) change (id, seen, until),
      LATERAL (SELECT ${columns} FROM ${table} t WHERE t.id = change.id AND t.updated_at IS NOT DISTINCT FROM change.seen FOR NO KEY UPDATE) stored
    RETURNING 1
  ) SELECT count(*) FROM kept`;
}

export class PostgresTransaction extends PostgresReader implements Transaction {
  /** Whether `linkBacklog` must follow the commit. */
  hasBacklog = false;
  /** False while the transaction has used only `PostgresReader`'s methods. */
  mayHaveWritten = false;
  private readonly unlinked = { ids: [] as string[], digests: [] as string[] };

  private readonly run: Run = (text, values) => {
    this.mayHaveWritten = true;
    return this.runStatement(text, values);
  };

  constructor(
    orgId: string,
    private readonly runStatement: Run,
    readonly reserveReferences: Transaction['reserveReferences'],
  ) {
    super(orgId, runStatement);
  }

  async put<R extends Row>(table: Table<R>, rows: readonly R[]): Promise<void> {
    if (rows.length > 0) await this.run(upsertInto(table), [asJson(table, rows)]);
  }

  async putIfAbsent<R extends Row>(table: Table<R>, row: R): Promise<boolean> {
    const added = await this.run(`${insertInto(table)} ON CONFLICT (org_id, id) DO NOTHING RETURNING 1`, [
      asJson(table, [row]),
    ]);
    return added.length > 0;
  }

  async remove(table: Table, where: Filter): Promise<void> {
    if (where === nothing) return;
    const values = new Values();
    await this.run(`DELETE FROM ${namesOf(table).table} t WHERE ${conditionOf(table, where, values)}`, values.list);
  }

  async lock(name: string): Promise<void> {
    await this.run('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [`${this.orgId}/${name}`]);
  }

  async enqueue(job: string, payload: object, { runAt }: { runAt?: Instant } = {}): Promise<void> {
    await this.run('SELECT enqueue($1, $2, $3)', [job, JSON.stringify(payload), runAt]);
  }

  async writeVersions<R extends BaseRecord>(register: Register<R>, versions: readonly Version<R>[]): Promise<boolean> {
    const added = versions.filter(({ before }) => !before).map(({ after }) => after);
    const changed = versions.filter(({ before }) => before);
    const afters = changed.map(({ after }) => after);
    const [kept] = await Promise.all([
      changed.length > 0 &&
        this.run<{ count: number }>(keepPastOf(register), [
          afters.map(({ id }) => id),
          changed.map(({ before }) => before?.updatedAt),
          afters.map(({ updatedAt }) => updatedAt),
        ]),
      changed.length > 0 && this.run(upsertInto(register), [asJson(register, afters)]),
      added.length > 0 && this.run(insertInto(register), [asJson(register, added)]),
    ]);
    return !kept || kept[0]?.count === changed.length;
  }

  async appendLog(entries: readonly (SealedEntry & { digest: string })[]): Promise<void> {
    for (const { id, digest } of entries) {
      this.unlinked.ids.push(id);
      this.unlinked.digests.push(digest);
    }
    await Promise.all([
      this.run(insertInto(sealedLog), [asJson(sealedLog, entries)]),
      this.unlinked.ids.length >= backlogBatchSize && this.moveToBacklog(),
    ]);
  }

  /** Locks the chain's head, so it is sent with the commit and holds the lock for no round trip. */
  linkLog(): Promise<unknown> | undefined {
    const { ids, digests } = this.unlinked;
    if (ids.length === 0) return undefined;
    return this.hasBacklog ? this.moveToBacklog() : this.run('SELECT link_log($1, $2)', [ids, digests]);
  }

  private moveToBacklog(): Promise<unknown> {
    const { ids, digests } = this.unlinked;
    this.hasBacklog = true;
    return addToBacklog(this.run, ids.splice(0), digests.splice(0));
  }
}
