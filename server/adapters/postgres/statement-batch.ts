import { memoise } from '@compliance/domain/records/memoise';
import pg from 'pg';
import { getTypeParser } from './connection';
import { compileObjectBuilder } from './object-builder';
import { getPreparedName } from './prepared';

export type EncodedValue = string | Buffer | null;

export interface Statement {
  text: string;
  values: EncodedValue[];
  resolve(rows: unknown[]): void;
  reject(error: unknown): void;
}

type RowParser = (cells: readonly (string | null)[]) => unknown;

/** The statements that one connection has prepared, by name. A statement that returns no rows has no parser. */
export type PreparedStatements = Map<string, RowParser | undefined>;

/** PostgreSQL's name for a statement that lasts only until the next one is parsed. */
const unnamed = '';

const isTransactionEnd = (text: string) => text === 'COMMIT' || text === 'ROLLBACK';

const maxRowBuilderCount = 1000;

/** The key is the column names, each followed by NUL. */
const getRowBuilder = memoise((key) => compileObjectBuilder(key.split('\0').slice(0, -1)), maxRowBuilderCount);

function createRowParser(fields: readonly pg.FieldDef[]): RowParser {
  const buildRow = getRowBuilder(fields.map(({ name }) => `${name}\0`).join(''));
  const cellParsers = fields.map(({ dataTypeID }) => getTypeParser(dataTypeID));
  return (cells) => buildRow(cells.map((cell, index) => (cell === null ? null : cellParsers[index]?.(cell))));
}

/**
 * A pg `Submittable` that sends several statements with one Sync message, so that PostgreSQL answers them with one
 * write. pg's own pipeline mode syncs and describes each statement, which costs a read a fifth more CPU time in Node.
 * pg calls the `handle…` methods with PostgreSQL's messages.
 */
export class StatementBatch implements pg.Submittable {
  private readonly names: string[];
  /** The rows of each completed statement, so its length is the index of the current one. */
  private readonly results: unknown[][] = [];
  private rows: unknown[] = [];
  private parseRow: RowParser | undefined;

  /** An error fails the rest of its transaction's statements. `onEnd` gets those from that transaction's end onwards. */
  constructor(
    private readonly statements: readonly Statement[],
    private readonly prepared: PreparedStatements,
    private readonly onEnd: (unsettled: readonly Statement[]) => void,
  ) {
    this.names = statements.map(({ text }) => getPreparedName(text) ?? unnamed);
  }

  submit(connection: pg.Connection): void {
    connection.stream.cork();
    for (const [index, { text, values }] of this.statements.entries()) {
      const name = this.getName(index);
      const isPrepared = this.prepared.has(name);
      // A statement that failed after it was parsed still holds its name.
      if (!isPrepared && name !== unnamed) connection.close({ type: 'S', name }, true);
      if (!isPrepared) connection.parse({ name, text, types: [] }, true);
      connection.bind({ statement: name, values }, true);
      if (!isPrepared) connection.describe({ type: 'P' }, true);
      connection.execute(null, true);
    }
    connection.sync();
    connection.stream.uncork();
  }

  handleRowDescription({ fields }: { fields: pg.FieldDef[] }): void {
    this.parseRow = createRowParser(fields);
  }

  handleDataRow({ fields }: { fields: (string | null)[] }): void {
    this.parseRow ??= this.prepared.get(this.getName(this.results.length));
    this.rows.push(this.parseRow?.(fields));
  }

  handleCommandComplete(): void {
    const name = this.getName(this.results.length);
    if (name !== unnamed && !this.prepared.has(name)) this.prepared.set(name, this.parseRow);
    this.results.push(this.rows);
    this.rows = [];
    this.parseRow = undefined;
  }

  handleReadyForQuery(): void {
    this.resolveStatements(this.statements.length);
    this.onEnd([]);
  }

  handleError(error: unknown): void {
    // Outside a transaction, the last statement commits at the Sync, and so can fail after it has completed.
    const failedIndex = Math.min(this.results.length, this.statements.length - 1);
    this.prepared.delete(this.getName(failedIndex));
    this.resolveStatements(failedIndex);
    // PostgreSQL skips the rest of the batch. After any other error, it is unknown whether the rest ran.
    const resumeIndex =
      error instanceof pg.DatabaseError
        ? this.statements.findIndex(({ text }, index) => index > failedIndex && isTransactionEnd(text))
        : -1;
    const unsettled = resumeIndex === -1 ? [] : this.statements.slice(resumeIndex);
    for (const { reject } of this.statements.slice(failedIndex, this.statements.length - unsettled.length))
      reject(error);
    this.onEnd(unsettled);
  }

  private getName(index: number): string {
    return this.names[index] ?? unnamed;
  }

  private resolveStatements(count: number): void {
    for (let index = 0; index < count; index++) this.statements[index]?.resolve(this.results[index] ?? []);
  }
}
