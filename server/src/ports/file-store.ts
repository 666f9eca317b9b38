import type { Readable } from 'node:stream';

export interface FileKey {
  /** Documents are kept for good. The other areas hold working files, which backups leave out. */
  area: 'documents' | 'exports' | 'imports';
  orgId: string;
  id: string;
}

/** Bytes that have arrived whole, and can be inspected before they get a key. */
export interface ReceivedFile {
  read(): Readable;
  /** Resolves once the file would survive a power cut under this key. */
  keepAs(key: FileKey): Promise<void>;
  /** Does nothing to a file that was kept. */
  discard(): Promise<void>;
}

export interface FileStore {
  /** Leaves nothing behind if `bytes` throws. A full volume fails with a 503. */
  receive(bytes: AsyncIterable<Uint8Array | string>): Promise<ReceivedFile>;
  /** Undefined if there is no such file. */
  open(key: FileKey): Promise<{ sizeBytes: number; bytes: Readable } | undefined>;
  remove(key: FileKey): Promise<void>;
  /** Removes what a server was receiving when it died, once nothing has been added to it for a day. */
  removeAbandoned(): Promise<void>;
}
