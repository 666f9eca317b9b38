import { createHash } from 'node:crypto';
import { PassThrough } from 'node:stream';
import type { FileStore } from '../../ports/file-store';
import { TextBuffer } from '../text-buffer';
import { paths } from './layout';
import { WorkingFile } from './working-file';
import { type EntryOptions, ZipArchive } from './zip-archive';

/** A text file that grows while others are added. A ZIP takes one file at a time, so it is buffered on disk. */
export interface Draft {
  /** Buffers `text` in memory, until `flush`. */
  append(text: string): void;
  flush(): Promise<void>;
  /** Adds the file to the bag. */
  close(): Promise<void>;
}

const maxBufferedDraftBytes = 1024 * 1024;

/** Sorted by path, because files that are added concurrently arrive in no fixed order. */
const formatManifest = (hashesByPath: ReadonlyMap<string, string>) =>
  [...hashesByPath.keys()]
    .sort()
    .map((path) => `${hashesByPath.get(path)}  ${path}\n`)
    .join('');

/** Writes a BagIt bag (RFC 8493) as a ZIP. The files under `data/` are its payload. */
export class Bag {
  private readonly archive: ZipArchive;
  private readonly draftFiles = new Set<WorkingFile>();
  private readonly payloadHashes = new Map<string, string>();
  private readonly tagHashes = new Map<string, string>();
  private payloadBytes = 0;
  private isDiscarded = false;

  /** `wallClock` is the organisation's local time. */
  constructor(
    private readonly files: FileStore,
    private readonly wallClock: string,
  ) {
    this.archive = new ZipArchive(files, wallClock);
  }

  /** Returns the SHA-256 of `content`. */
  async add(
    path: string,
    content: string | Buffer | AsyncIterable<Buffer>,
    options: EntryOptions = {},
  ): Promise<string> {
    const hash = createHash('sha256');
    let sizeBytes = 0;
    const measureChunk = (chunk: Buffer) => {
      hash.update(chunk);
      sizeBytes += chunk.length;
      return chunk;
    };
    async function* measureChunks(chunks: AsyncIterable<Buffer>) {
      for await (const chunk of chunks) yield measureChunk(chunk);
    }
    const bytes = typeof content === 'string' ? Buffer.from(content) : content;
    if (Buffer.isBuffer(bytes)) await this.archive.addBuffer(path, measureChunk(bytes), options);
    else await this.archive.addStream(path, measureChunks(bytes), options);

    const sha256 = hash.digest('hex');
    const isPayload = path.startsWith('data/');
    (isPayload ? this.payloadHashes : this.tagHashes).set(path, sha256);
    if (isPayload) this.payloadBytes += sizeBytes;
    return sha256;
  }

  createDraft(path: string, header = ''): Draft {
    if (this.isDiscarded) throw new Error(`Cannot create ${path} in a discarded bag.`);
    const stream = new PassThrough({ highWaterMark: maxBufferedDraftBytes });
    const file = new WorkingFile(this.files, stream, { isTemporary: true });
    this.draftFiles.add(file);
    const buffer = new TextBuffer();
    buffer.append(header);
    return {
      append: (text) => buffer.append(text),
      flush: () => file.runWrite((callback) => stream.write(buffer.takeBytes(), callback)),
      close: async () => {
        stream.end(buffer.takeBytes());
        await this.add(path, file.readChunks());
        await file.discard();
        this.draftFiles.delete(file);
      },
    };
  }

  async finish(info: Readonly<Record<string, string>>) {
    const tags = {
      ...info,
      'Bagging-Date': this.wallClock.slice(0, 10),
      'Payload-Oxum': `${this.payloadBytes}.${this.payloadHashes.size}`,
    };
    const lines = Object.entries(tags).map(([label, value]) => `${label}: ${value.replace(/[\s\p{Cc}]+/gu, ' ')}\n`);
    await this.add('bagit.txt', 'BagIt-Version: 1.0\nTag-File-Character-Encoding: UTF-8\n');
    await this.add('bag-info.txt', lines.join(''));
    await this.add(paths.manifest, formatManifest(this.payloadHashes));
    const contentsFingerprint = await this.add(paths.tagManifest, formatManifest(this.tagHashes));
    const { file, sha256, sizeBytes } = await this.archive.finish();
    return { file, fingerprint: sha256, contentsFingerprint, sizeBytes };
  }

  /** Removes the bag's working files. A writer that is still running fails at its next call. */
  async discard(): Promise<void> {
    this.isDiscarded = true;
    await Promise.all([this.archive, ...this.draftFiles].map((file) => file.discard()));
  }
}
