import { createHash } from 'node:crypto';
import { PassThrough } from 'node:stream';
import type { FileStore } from '../../ports/file-store';
import { encodeLines } from '../encode-lines';
import { paths } from './layout';
import { WorkingFile } from './working-file';
import { type EntryOptions, ZipArchive } from './zip-archive';

/** A text file that grows while others are added. A ZIP takes one file at a time, so it is buffered on disk. */
export interface Draft {
  write(lines: readonly string[]): Promise<void>;
  /** Adds the file to the bag. */
  close(): Promise<void>;
}

const minLinesPerWrite = 100;
const maxBufferedDraftBytes = 1024 * 1024;

/** Writes a BagIt bag (RFC 8493) as a ZIP, a file at a time. Those under `data/` are its payload. */
export class Bag {
  private readonly archive: ZipArchive;
  private readonly draftFiles = new Set<WorkingFile>();
  private readonly manifest: Draft;
  private readonly payload = { sizeBytes: 0, fileCount: 0 };
  private tagManifest = '';

  /** `wallClock` is the organisation's local time. */
  constructor(
    private readonly files: FileStore,
    private readonly wallClock: string,
  ) {
    this.archive = new ZipArchive(files, wallClock);
    this.manifest = this.createDraft(paths.manifest);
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
    const manifestLine = `${sha256}  ${path}\n`;
    if (path.startsWith('data/')) {
      this.payload.sizeBytes += sizeBytes;
      this.payload.fileCount += 1;
      await this.manifest.write([manifestLine]);
    } else this.tagManifest += manifestLine;
    return sha256;
  }

  createDraft(path: string, header = ''): Draft {
    const stream = new PassThrough({ highWaterMark: maxBufferedDraftBytes });
    const file = new WorkingFile(this.files, stream, { isTemporary: true });
    this.draftFiles.add(file);
    const unwrittenLines = [header];
    return {
      async write(lines) {
        for (const line of lines) unwrittenLines.push(line);
        if (unwrittenLines.length < minLinesPerWrite) return;
        const chunk = encodeLines(unwrittenLines.splice(0));
        await file.runWrite((callback) => stream.write(chunk, callback));
      },
      close: async () => {
        stream.end(encodeLines(unwrittenLines));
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
      'Payload-Oxum': `${this.payload.sizeBytes}.${this.payload.fileCount}`,
    };
    const lines = Object.entries(tags).map(([label, value]) => `${label}: ${value.replace(/[\s\p{Cc}]+/gu, ' ')}\n`);
    await this.add('bagit.txt', 'BagIt-Version: 1.0\nTag-File-Character-Encoding: UTF-8\n');
    await this.add('bag-info.txt', lines.join(''));
    await this.manifest.close();
    const contentsFingerprint = await this.add(paths.tagManifest, this.tagManifest);
    const { file, sha256, sizeBytes } = await this.archive.finish();
    return { file, fingerprint: sha256, contentsFingerprint, sizeBytes };
  }

  /** Removes the bag's working files. */
  async discard(): Promise<void> {
    await Promise.all([this.archive, ...this.draftFiles].map((file) => file.discard()));
  }
}
