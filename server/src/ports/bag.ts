import type { FileKey } from './file-store';

export interface StoredFile {
  key: FileKey;
  /** Its path in the bag. */
  path: string;
}

export interface DraftOptions {
  /** `store` skips compression. The default is `deflate`. */
  method?: 'store' | 'deflate';
}

export interface BagSummary {
  /** The SHA-256 of the ZIP. */
  fingerprint: string;
  /** The SHA-256 of the tag manifest. */
  contentsFingerprint: string;
  sizeBytes: number;
}

/**
 * A BagIt bag (RFC 8493) that is being written to the file store as a ZIP. The files under `data/` are its payload.
 *
 * `addFile` and a draft's methods may resolve before their work is done, in which case a later call reports
 * their failure. The bag takes ownership of `bytes`.
 */
export interface Bag {
  addFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Copies the files without compression, and returns their SHA-256 hashes. Rejects if one is not in storage. */
  addStoredFiles(storedFiles: readonly StoredFile[]): Promise<string[]>;
  /**
   * A draft is a file that grows while others are added. A ZIP takes one file at a time, so it is buffered on disk.
   * The first call for a `path` sets its `options`.
   */
  appendToDraft(path: string, bytes: Uint8Array, options?: DraftOptions): Promise<void>;
  closeDraft(path: string): Promise<void>;
  /** Writes the manifests, and `bag-info.txt` with `tags`. */
  finish(tags: Readonly<Record<string, string>>): Promise<BagSummary>;
  /** Stores the finished ZIP durably. */
  keepAs(key: FileKey): Promise<void>;
  /** Must be the last call. Removes the working files, and the ZIP unless it was kept. */
  dispose(): Promise<void>;
}

/** A ZIP's times have no zone, so `wallClock` is the organisation's local time. */
export type CreateBag = (wallClock: string) => Bag;
