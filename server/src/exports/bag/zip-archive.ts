import { createHash } from 'node:crypto';
import { PassThrough } from 'node:stream';
import { Zip, type ZipInputFile } from 'fflate';
import type { FileStore } from '../../ports/file-store';
import type { Checksums } from './checksums';
import { WorkingFile } from './working-file';

export interface ZipEntry {
  path: string;
  /** The content as a raw DEFLATE stream. */
  chunks: AsyncIterable<Uint8Array> | Iterable<Uint8Array>;
  /** Of the uncompressed content. It must be complete once `chunks` ends. */
  checksums: Checksums;
}

/** fflate writes sizes after the data, so a sequential reader could not find the end of an entry of method 0. */
const deflateMethod = 8;

/** A regular file with mode 644, made on Unix. */
const fileAttributes = { os: 3, attrs: 0o100644 * 2 ** 16 };

const maxBufferedBytes = 1024 * 1024;

/** Writes a ZIP to a working file. Entries are queued, and written one at a time. */
export class ZipArchive {
  private readonly zip: Zip;
  private readonly hash = createHash('sha256');
  readonly output: WorkingFile;
  private lastEntry = Promise.resolve();
  private sizeBytes = 0;

  constructor(
    files: FileStore,
    private readonly wallClock: string,
  ) {
    const stream = new PassThrough({ highWaterMark: maxBufferedBytes });
    this.output = new WorkingFile(files, stream);
    this.zip = new Zip((error, chunk) => {
      if (error) throw error;
      this.hash.update(chunk);
      this.sizeBytes += chunk.length;
      stream.write(chunk);
    });
  }

  /** After an entry fails, every later one rejects with the same error. */
  addEntry(entry: ZipEntry): Promise<void> {
    this.lastEntry = this.lastEntry.then(() => this.writeEntry(entry));
    return this.lastEntry;
  }

  async finish() {
    await this.lastEntry;
    this.zip.end();
    this.output.stream.end();
    await this.output.received;
    return { sha256: this.hash.digest('hex'), sizeBytes: this.sizeBytes };
  }

  private async writeEntry({ path, chunks, checksums }: ZipEntry): Promise<void> {
    const { stream } = this.output;
    const file: ZipInputFile = {
      filename: path,
      compression: deflateMethod,
      mtime: this.wallClock,
      size: 0,
      crc: 0,
      ...fileAttributes,
    };
    this.zip.add(file);
    for await (const chunk of chunks) {
      file.ondata?.(null, chunk as Uint8Array<ArrayBuffer>, false);
      await this.output.runWrite((callback) =>
        stream.writableNeedDrain ? stream.once('drain', callback) : callback(),
      );
    }
    file.size = checksums.sizeBytes;
    file.crc = checksums.crc;
    file.ondata?.(null, new Uint8Array(), true);
  }
}
