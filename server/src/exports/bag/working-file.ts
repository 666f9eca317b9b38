import type { Transform } from 'node:stream';
import type { FileStore, ReceivedFile, ReceiveOptions } from '../../ports/file-store';
import { freeBytes } from '../byte-ownership';

/** Receives the output of `stream` into the file store, and frees each chunk once it is written. */
export class WorkingFile {
  /** Resolves after `stream` ends. */
  readonly received: Promise<ReceivedFile>;
  private failure?: { error: unknown };
  private readonly pendingRejects = new Set<(error: unknown) => void>();

  constructor(
    files: FileStore,
    readonly stream: Transform,
    options?: ReceiveOptions,
  ) {
    // `received` reports the stream's errors.
    stream.on('error', () => {});
    this.received = files.receive(stream, { ...options, onWritten: freeBytes });
    this.received.catch((error: unknown) => {
      this.failure = { error };
      for (const reject of this.pendingRejects) reject(error);
    });
  }

  /** Runs a callback-style write. Rejects if the file fails, because the callback would then never run. */
  runWrite(write: (callback: (error?: Error | null) => void) => void): Promise<void> {
    return new Promise((resolve, reject) => {
      if (this.failure) throw this.failure.error;
      this.pendingRejects.add(reject);
      write((error) => {
        this.pendingRejects.delete(reject);
        if (error) reject(error);
        else resolve();
      });
    });
  }

  /** Waits for `stream` to end, and reads the file back. */
  async *readChunks(): AsyncGenerator<Buffer> {
    yield* (await this.received).read();
  }

  async discard(): Promise<void> {
    this.stream.destroy();
    await (await this.received.catch(() => undefined))?.discard();
  }
}
