import { createHash } from 'node:crypto';
import { PassThrough, Readable, Transform } from 'node:stream';
import ZipStream from 'zip-stream';
import type { FileStore, ReceivedFile } from '../../ports/file-store';
import { paths } from './layout';

type Bytes = string | Buffer | AsyncIterable<Buffer>;

const blockBytes = 256 * 1024;

/**
 * Joins small writes into blocks. A ZIP's directory comes all at once, a few bytes at a time, and each piece that had
 * to wait would cost a hundred times its size.
 */
function inBlocks(onBlock: (block: Buffer) => void): Transform {
  let [held, size] = [[] as Buffer[], 0];
  const take = () => {
    const block = (held.length === 1 && held[0]) || Buffer.concat(held, size);
    [held, size] = [[], 0];
    onBlock(block);
    return block;
  };
  return new Transform({
    readableHighWaterMark: blockBytes * 24,
    transform(chunk: Buffer, _, done) {
      held.push(chunk);
      size += chunk.length;
      done(null, size >= blockBytes || held.length >= 2000 ? take() : undefined);
    },
    flush: (done) => done(null, take()),
  });
}

/** A stream on its way to a working file. Whoever waits on it hears at once if the disk fails. */
class Outlet {
  readonly received: Promise<ReceivedFile>;
  private failure?: { error: unknown };
  private abandon?: (error: unknown) => void;

  constructor(
    files: FileStore,
    readonly stream: Transform,
  ) {
    stream.on('error', () => {});
    this.received = files.receive(stream);
    this.received.catch((error: unknown) => {
      this.failure = { error };
      this.abandon?.(error);
    });
  }

  until(start: (done: (error?: Error | null) => void) => void): Promise<void> {
    return new Promise((resolve, reject) => {
      this.abandon = reject;
      if (this.failure) reject(this.failure.error);
      else start((error) => (error ? reject(error) : resolve()));
    });
  }

  async discard(): Promise<void> {
    this.stream.destroy();
    await (await this.received.catch(() => undefined))?.discard();
  }
}

/** A file of the bag that grows while others are written. A ZIP takes one at a time, so it waits on disk. */
export interface Draft {
  write(text: string): Promise<void>;
  /** Puts it in the bag. */
  close(): Promise<void>;
}

/** Writes a BagIt bag (RFC 8493) as a ZIP, a file at a time. Those under `data/` are its payload. */
export class Bag {
  private readonly zip = new ZipStream({ zlib: { level: 3, chunkSize: 64 * 1024 } });
  private readonly whole = createHash('sha256');
  private readonly outlet: Outlet;
  private readonly drafts = new Set<Outlet>();
  private readonly manifest: Draft;
  private readonly payload = { bytes: 0, files: 0 };
  private tagManifest = '';
  private sizeBytes = 0;

  /** A ZIP's times have no zone, so `wallClock` is what the organisation's clocks show. */
  constructor(
    private readonly files: FileStore,
    private readonly wallClock: string,
  ) {
    const blocks = inBlocks((block) => {
      this.whole.update(block);
      this.sizeBytes += block.length;
    });
    this.zip.on('error', (error) => blocks.destroy(error)).pipe(blocks);
    this.outlet = new Outlet(files, blocks);
    this.manifest = this.draft(paths.manifest);
  }

  /** Answers the SHA-256 of what was written. Photos and PDFs gain nothing from deflating, so `store` them. */
  async add(path: string, content: Bytes, { store = false } = {}): Promise<string> {
    const hash = createHash('sha256');
    let size = 0;
    async function* measured() {
      for await (const chunk of typeof content === 'string' || Buffer.isBuffer(content)
        ? [Buffer.from(content)]
        : content) {
        hash.update(chunk);
        size += chunk.length;
        yield chunk;
      }
    }
    const source = Readable.from(measured(), { objectMode: false });
    const entry = { name: path, store, date: new Date(`${this.wallClock}Z`), mode: 0o644 };
    await this.outlet
      .until((done) => this.zip.entry(source.once('error', done), entry, done))
      .finally(() => source.destroy());

    const sha256 = hash.digest('hex');
    if (path.startsWith('data/')) {
      this.payload.bytes += size;
      this.payload.files += 1;
      await this.manifest.write(`${sha256}  ${path}\n`);
    } else this.tagManifest += `${sha256}  ${path}\n`;
    return sha256;
  }

  draft(path: string, start = ''): Draft {
    const outlet = new Outlet(this.files, new PassThrough({ highWaterMark: blockBytes }));
    this.drafts.add(outlet);
    outlet.stream.write(start);
    return {
      write: (text) => outlet.until((done) => outlet.stream.write(text, done)),
      close: async () => {
        outlet.stream.end();
        await this.add(path, (await outlet.received).read());
        await outlet.discard();
        this.drafts.delete(outlet);
      },
    };
  }

  async finish(info: Readonly<Record<string, string>>) {
    const tags = {
      ...info,
      'Bagging-Date': this.wallClock.slice(0, 10),
      'Payload-Oxum': `${this.payload.bytes}.${this.payload.files}`,
    };
    const lines = Object.entries(tags).map(([label, value]) => `${label}: ${value.replace(/[\s\p{Cc}]+/gu, ' ')}\n`);
    await this.add('bagit.txt', 'BagIt-Version: 1.0\nTag-File-Character-Encoding: UTF-8\n');
    await this.add('bag-info.txt', lines.join(''));
    await this.manifest.close();
    const contentsFingerprint = await this.add(paths.tagManifest, this.tagManifest);
    this.zip.finalize();
    const file = await this.outlet.received;
    return { file, fingerprint: this.whole.digest('hex'), contentsFingerprint, sizeBytes: this.sizeBytes };
  }

  /** Leaves nothing on disk. */
  async abandon(): Promise<void> {
    this.zip.destroy();
    await Promise.all([this.outlet, ...this.drafts].map((outlet) => outlet.discard()));
  }
}
