import type { Run } from './session';

/** Past this many characters of values, `add` sends the buffer and waits, which gives a bulk save backpressure. */
const maxBufferedLength = 64_000;

/**
 * Holds back statements that return nothing, and sends them in order with the transaction's next statement or its
 * commit. A command's writes then cost no round trip of their own.
 */
export class WriteBuffer {
  private statements: Parameters<Run>[] = [];
  private bufferedLength = 0;

  constructor(private readonly runStatement: Run) {}

  async add(text: string, values: readonly unknown[]): Promise<void> {
    this.statements.push([text, values]);
    for (const value of values) this.bufferedLength += String(value).length;
    if (this.bufferedLength > maxBufferedLength) await this.flush();
  }

  flush(): Promise<unknown> {
    this.bufferedLength = 0;
    return Promise.all(this.statements.splice(0).map((statement) => this.runStatement(...statement)));
  }

  /** Runs a statement after the buffered ones, in the same round trip. */
  readonly run: Run = async <R>(text: string, values?: readonly unknown[]) => {
    if (this.statements.length === 0) return this.runStatement<R>(text, values);
    const [, rows] = await Promise.all([this.flush(), this.runStatement<R>(text, values)]);
    return rows;
  };
}
