import { createHash } from 'node:crypto';
import { Readable, Transform } from 'node:stream';
import ZipStream from 'zip-stream';
import type { FileStore } from '../../ports/file-store';
import { WorkingFile } from './working-file';

const minBlockBytes = 16 * 1024;
const maxBufferedBytes = 4 * 1024 * 1024;

/**
 * Joins chunks smaller than `minBlockBytes`, and passes larger ones on without a copy. zip-stream writes the whole
 * central directory at once, a few bytes at a time, and a buffered chunk takes a hundred times its size in memory.
 */
function createBlockStream(onBlock: (block: Buffer) => void): Transform {
  let [smallChunks, smallBytes] = [[] as Buffer[], 0];
  const pushBlock = (block: Buffer) => {
    onBlock(block);
    stream.push(block);
  };
  const pushSmallChunks = () => {
    if (smallBytes > 0) pushBlock(Buffer.concat(smallChunks, smallBytes));
    [smallChunks, smallBytes] = [[], 0];
  };
  const stream = new Transform({
    readableHighWaterMark: maxBufferedBytes,
    transform(chunk: Buffer, _encoding, callback) {
      if (chunk.length >= minBlockBytes) {
        pushSmallChunks();
        pushBlock(chunk);
      } else {
        smallChunks.push(chunk);
        smallBytes += chunk.length;
        if (smallBytes >= minBlockBytes) pushSmallChunks();
      }
      callback();
    },
    flush(callback) {
      pushSmallChunks();
      callback();
    },
  });
  return stream;
}

export interface EntryOptions {
  /** Skips compression, from which photos and PDFs gain nothing. */
  store?: boolean;
}

/** Writes a ZIP to a working file. Each call must be awaited before the next. */
export class ZipArchive {
  private readonly zip = new ZipStream({ zlib: { level: 1, chunkSize: 256 * 1024 } });
  private readonly hash = createHash('sha256');
  private readonly output: WorkingFile;
  private pendingEntry = Promise.resolve();
  private sizeBytes = 0;

  /** A ZIP's times have no zone, so `wallClock` is the organisation's local time. */
  constructor(
    files: FileStore,
    private readonly wallClock: string,
  ) {
    const blocks = createBlockStream((block) => {
      this.hash.update(block);
      this.sizeBytes += block.length;
    });
    this.zip.on('error', (error) => blocks.destroy(error)).pipe(blocks);
    this.output = new WorkingFile(files, blocks);
  }

  /** Resolves once the entry has started, so that it is compressed while the caller works. The next call reports a failure. */
  async addBuffer(path: string, content: Buffer, options: EntryOptions): Promise<void> {
    await this.pendingEntry;
    this.pendingEntry = this.writeEntry(path, content, options);
    this.pendingEntry.catch(() => {});
  }

  /** Resolves once `chunks` has been read to its end. */
  async addStream(path: string, chunks: AsyncIterable<Buffer>, options: EntryOptions): Promise<void> {
    await this.pendingEntry;
    const source = Readable.from(chunks, { objectMode: false });
    await this.writeEntry(path, source, options).finally(() => source.destroy());
  }

  async finish() {
    await this.pendingEntry;
    this.zip.finalize();
    const file = await this.output.received;
    return { file, sha256: this.hash.digest('hex'), sizeBytes: this.sizeBytes };
  }

  discard(): Promise<void> {
    this.zip.destroy();
    return this.output.discard();
  }

  private async writeEntry(name: string, source: Buffer | Readable, { store = false }: EntryOptions): Promise<void> {
    const { zip, output } = this;
    await output.runWrite((callback) => {
      if (source instanceof Readable) source.once('error', callback);
      zip.entry(source, { name, store, date: new Date(`${this.wallClock}Z`), mode: 0o644 }, callback);
    });
    // zip-stream ignores backpressure when it stores a buffer.
    await output.runWrite((callback) => (zip.writableNeedDrain ? zip.once('drain', callback) : callback()));
  }
}
