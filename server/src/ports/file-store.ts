import type { Readable } from 'node:stream';
import type { Instant } from '@compliance/domain/time/dates';

export interface FileKey {
  /** Documents are kept for good. The other areas hold working files, which backups leave out. */
  area: 'documents' | 'exports' | 'imports';
  orgId: string;
  id: string;
}

/** Bytes that have arrived whole, and can be inspected before they get a key. */
export interface ReceivedFile {
  /** Where a child process can read the file, until it is kept or discarded. */
  path: string;
  read(): Readable;
  /** Resolves once the file would survive a power cut under this key. */
  keepAs(key: FileKey): Promise<void>;
  /** Does nothing to a file that was kept. */
  discard(): Promise<void>;
}

export interface ReceiveOptions {
  /** The file will be read back and discarded, never kept, so it need not be flushed to disk. */
  isTemporary?: boolean;
  /** Called with each chunk once the store no longer needs it. */
  onWritten?(chunk: Uint8Array): void;
}

export interface FileStore {
  /** Leaves nothing behind if `bytes` throws. A full volume fails with a 503. */
  receive(bytes: AsyncIterable<Uint8Array | string>, options?: ReceiveOptions): Promise<ReceivedFile>;
  /** Undefined if there is no such file. */
  open(key: FileKey): Promise<{ sizeBytes: number; bytes: Readable } | undefined>;
  /** Where a child process can read the file, or undefined if there is no such file. */
  findPath(key: FileKey): Promise<string | undefined>;
  remove(key: FileKey): Promise<void>;
  /** Removes the working files of `area` last modified before `cutoff`. `incoming` holds those that have no key yet. */
  removeOlderThan(area: Exclude<FileKey['area'], 'documents'> | 'incoming', cutoff: Instant): Promise<void>;
  /** Rejects with a 503 if the volume is unreachable. */
  getFreeBytes(): Promise<number>;
}
