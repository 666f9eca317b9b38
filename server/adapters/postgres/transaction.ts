import type { SealedEntry } from '@compliance/domain/audit-log/chain';
import { type Filter, nothing } from '@compliance/domain/records/filter';
import type { BaseRecord, Collection, Register, Row, Table } from '@compliance/domain/records/register';
import type { Instant } from '@compliance/domain/time/dates';
import type { Query, Transaction, Version } from '../../src/ports/store';
import { conditionOf, Values } from './conditions';
import { addToBacklog, backlogBatchSize } from './log-backlog';
import { namesOf } from './names';
import { PostgresReader } from './reader';
import { encodeRows } from './rows';
import type { Run } from './session';
import type { WriteBuffer } from './write-buffer';
import { encodeLogEntries, getWriteStatements, insertLogStatement } from './write-statements';

export class PostgresTransaction extends PostgresReader implements Transaction {
  /** Whether `linkBacklog` must follow the commit. */
  hasBacklog = false;
  /** False while the transaction has only read, and without `lock`. */
  private mayHoldLocks = false;
  private isFinished = false;
  private readonly unlinked = { ids: [] as string[], digests: [] as string[] };

  constructor(
    orgId: string,
    private readonly buffer: WriteBuffer,
    readonly reserveReferences: Transaction['reserveReferences'],
  ) {
    super(orgId, buffer.run);
  }

  override find<R extends Row>(collection: Collection<R>, query?: Query): Promise<R[]> {
    if (query?.lock) this.mayHoldLocks = true;
    return super.find(collection, query);
  }

  insert<R extends Row>(table: Table<R>, rows: readonly R[]): Promise<void> {
    return this.writeRows('insert', table, rows);
  }

  put<R extends Row>(table: Table<R>, rows: readonly R[]): Promise<void> {
    return this.writeRows('upsert', table, rows);
  }

  async putIfAbsent<R extends Row>(table: Table<R>, row: R): Promise<boolean> {
    const text = `${getWriteStatements(table).insert} ON CONFLICT (org_id, id) DO NOTHING RETURNING 1`;
    const inserted = await this.run(text, [encodeRows(table, [row])]);
    return inserted.length > 0;
  }

  async remove(table: Table, where: Filter): Promise<void> {
    if (where === nothing) return;
    const values = new Values();
    await this.write(`DELETE FROM ${namesOf(table).table} t WHERE ${conditionOf(table, where, values)}`, values.list);
  }

  async lock(name: string): Promise<void> {
    await this.run('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [`${this.orgId}/${name}`]);
  }

  enqueue(job: string, payload: object, { runAt }: { runAt?: Instant } = {}): Promise<void> {
    return this.write('SELECT enqueue($1, $2, $3)', [job, JSON.stringify(payload), runAt]);
  }

  async writeVersions<R extends BaseRecord>(register: Register<R>, versions: readonly Version<R>[]): Promise<void> {
    const added = versions.filter(({ before }) => !before).map(({ after }) => after);
    const changed = versions.filter(({ before }) => before).map(({ after }) => after);
    const replaced = versions.flatMap(({ before, after }) =>
      before ? { id: after.id, seen: before.updatedAt, until: after.updatedAt } : [],
    );
    const { keepPast } = getWriteStatements(register);
    await Promise.all([
      replaced.length > 0 && this.write(keepPast, [JSON.stringify(replaced), replaced.length]),
      this.writeRows('upsert', register, changed),
      this.writeRows('insert', register, added),
    ]);
  }

  async appendLog(entries: readonly (SealedEntry & { digest: string })[]): Promise<void> {
    for (const { id, digest } of entries) {
      this.unlinked.ids.push(id);
      this.unlinked.digests.push(digest);
    }
    await Promise.all([
      entries.length > 0 && this.write(insertLogStatement, encodeLogEntries(entries)),
      this.unlinked.ids.length >= backlogBatchSize && this.moveToBacklog(),
    ]);
  }

  /**
   * Sends the buffered writes and links the log, or returns undefined if the transaction has neither written nor locked.
   * Linking locks the chain's head, so the commit must follow in the same round trip.
   */
  finishWrites(): Promise<unknown> | undefined {
    this.isFinished = true;
    if (!this.mayHoldLocks) return undefined;
    const { ids, digests } = this.unlinked;
    if (ids.length === 0) return this.buffer.flush();
    return this.hasBacklog ? this.moveToBacklog() : this.run('SELECT link_log($1, $2)', [ids, digests]);
  }

  private readonly run: Run = (text, values) => {
    this.mayHoldLocks = true;
    return this.buffer.run(text, values);
  };

  private async write(text: string, values: readonly unknown[]): Promise<void> {
    if (this.isFinished) throw new Error('The transaction is over');
    this.mayHoldLocks = true;
    return this.buffer.add(text, values);
  }

  private async writeRows(mode: 'insert' | 'upsert', collection: Collection, rows: readonly Row[]): Promise<void> {
    if (rows.length > 0) await this.write(getWriteStatements(collection)[mode], [encodeRows(collection, rows)]);
  }

  private moveToBacklog(): Promise<unknown> {
    const { ids, digests } = this.unlinked;
    this.hasBacklog = true;
    return addToBacklog(this.run, ids.splice(0), digests.splice(0));
  }
}
