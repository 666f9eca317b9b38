import { createHash } from 'node:crypto';
import { Readable, Transform } from 'node:stream';
import ZipStream from 'zip-stream';
import type { EntryOptions } from '../../ports/bag';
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

/** Writes a ZIP to a working file. Entries are queued, and written one at a time. */
export class ZipArchive {
  private readonly zip = new ZipStream({ zlib: { level: 1, chunkSize: 256 * 1024 } });
  private readonly hash = createHash('sha256');
  readonly output: WorkingFile;
  private lastEntry = Promise.resolve();
  private queuedBytes = 0;
  private sizeBytes = 0;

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

  /** Resolves at once while the queue has room, so that the caller can continue. A later call reports any failure. */
  async addBytes(path: string, content: Uint8Array, options: EntryOptions): Promise<void> {
    this.queuedBytes += content.length;
    const entry = this.enqueueEntry(async () => {
      await this.writeEntry(path, Buffer.from(content.buffer, content.byteOffset, content.length), options);
      this.queuedBytes -= content.length;
    });
    if (this.queuedBytes > maxBufferedBytes) await entry;
  }

  /** Resolves once `chunks` has been read to its end. */
  addStream(path: string, chunks: AsyncIterable<Uint8Array>, options: EntryOptions): Promise<void> {
    return this.enqueueEntry(() => {
      const source = Readable.from(chunks, { objectMode: false });
      return this.writeEntry(path, source, options).finally(() => source.destroy());
    });
  }

  async finish() {
    await this.lastEntry;
    this.zip.finalize();
    await this.output.received;
    return { sha256: this.hash.digest('hex'), sizeBytes: this.sizeBytes };
  }

  discard(): Promise<void> {
    this.zip.destroy();
    return this.output.discard();
  }

  /** After an entry fails, every later one rejects with the same error. */
  private enqueueEntry(write: () => Promise<void>): Promise<void> {
    this.lastEntry = this.lastEntry.then(write);
    this.lastEntry.catch(() => {});
    return this.lastEntry;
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
