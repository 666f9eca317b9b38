import pg from 'pg';
import { type EncodedValue, type PreparedStatements, type Statement, StatementBatch } from './statement-batch';

const maxDeferralMs = 20;

/** pg's type declarations omit its `utils` export. */
const { prepareValue } = (pg as unknown as { utils: { prepareValue(value: unknown): EncodedValue } }).utils;

/**
 * Runs one connection's statements in order. Those of one tick, or those added while a batch is in flight, form one
 * batch. Outside a transaction, the statements of a batch commit or fail together.
 */
export class StatementQueue {
  private readonly prepared: PreparedStatements = new Map();
  private readonly statements: Statement[] = [];
  private hasActiveBatch = false;
  private deferralTimer: NodeJS.Timeout | undefined;

  constructor(private readonly client: pg.Client) {}

  /** Returns the statement's rows. One that `isDeferrable` waits up to `maxDeferralMs` for the next statement. */
  run(text: string, values: readonly unknown[] = [], { isDeferrable = false } = {}): Promise<unknown[]> {
    return new Promise((resolve, reject) => {
      this.statements.push({ text, values: values.map((value) => prepareValue(value)), resolve, reject });
      if (!isDeferrable) this.scheduleBatch();
      else if (this.deferralTimer) this.deferralTimer.refresh();
      else this.deferralTimer = setTimeout(() => this.scheduleBatch(), maxDeferralMs);
    });
  }

  private scheduleBatch(): void {
    if (this.hasActiveBatch || this.statements.length === 0) return;
    this.hasActiveBatch = true;
    process.nextTick(() => {
      this.client.query(new StatementBatch(this.statements.splice(0), this.prepared, this.endBatch));
    });
  }

  private readonly endBatch = (unsettled: readonly Statement[]) => {
    this.statements.unshift(...unsettled);
    this.hasActiveBatch = false;
    this.scheduleBatch();
  };
}
