import { createHash } from 'node:crypto';
import { PassThrough } from 'node:stream';
import { isUint8Array } from 'node:util/types';
import { type FileContent, readFiles } from '../../documents/read-files';
import type { Bag, BagSummary, EntryOptions, StoredFile } from '../../ports/bag';
import type { FileKey, FileStore } from '../../ports/file-store';
import { TextBuffer } from '../text-buffer';
import { manifestPaths } from './manifest-paths';
import { WorkingFile } from './working-file';
import { ZipArchive } from './zip-archive';

const maxBufferedDraftBytes = 1024 * 1024;

/** Sorted by path, because files that are added concurrently arrive in no fixed order. */
const formatManifest = (hashesByPath: ReadonlyMap<string, string>) =>
  [...hashesByPath.keys()]
    .sort()
    .map((path) => `${hashesByPath.get(path)}  ${path}\n`)
    .join('');

const formatTags = (tags: Readonly<Record<string, string>>) =>
  Object.entries(tags)
    .map(([label, value]) => `${label}: ${value.replace(/[\s\p{Cc}]+/gu, ' ')}\n`)
    .join('');

async function* observeChunks(chunks: AsyncIterable<Uint8Array>, onChunk: (chunk: Uint8Array) => void) {
  for await (const chunk of chunks) {
    onChunk(chunk);
    yield chunk;
  }
}

/** Writes a bag on the current thread. */
export class ZippedBag implements Bag {
  private readonly archive: ZipArchive;
  private readonly drafts = new Map<string, WorkingFile>();
  private readonly draftCopies: Promise<void>[] = [];
  private readonly payloadHashes = new Map<string, string>();
  private readonly tagHashes = new Map<string, string>();
  private readonly lineBuffer = new TextBuffer();
  private payloadBytes = 0;
  private isDisposed = false;

  constructor(
    private readonly files: FileStore,
    private readonly wallClock: string,
  ) {
    this.archive = new ZipArchive(files, wallClock);
  }

  async addFile(path: string, bytes: Uint8Array): Promise<void> {
    await this.addEntry(path, bytes);
  }

  async addStoredFiles(storedFiles: readonly StoredFile[]): Promise<string[]> {
    const hashes: string[] = [];
    for await (const { item, content } of readFiles(this.files, storedFiles, ({ key }) => key)) {
      if (!content) throw new Error(`File ${item.key.id} is not in storage.`);
      hashes.push(await this.addEntry(item.path, content, { store: true }));
    }
    return hashes;
  }

  async appendToDraft(path: string, bytes: Uint8Array): Promise<void> {
    const draft = this.openDraft(path);
    await draft.runWrite((callback) => draft.stream.write(bytes, callback));
  }

  appendJsonLines(path: string, values: readonly object[]): Promise<void> {
    for (const value of values) this.lineBuffer.append(`${JSON.stringify(value)}\n`);
    return this.appendToDraft(path, this.lineBuffer.takeBytes());
  }

  async closeDraft(path: string, options?: EntryOptions): Promise<void> {
    const draft = this.openDraft(path);
    draft.stream.end();
    const copy = this.addEntry(path, draft.readChunks(), options).then(() => draft.discard());
    // Prevents an unhandled rejection before `finish` awaits it.
    copy.catch(() => {});
    this.draftCopies.push(copy);
  }

  async finish(tags: Readonly<Record<string, string>>): Promise<BagSummary> {
    await Promise.all(this.draftCopies);
    const addText = (path: string, text: string) => this.addEntry(path, Buffer.from(text));
    const ownTags = {
      'Bagging-Date': this.wallClock.slice(0, 10),
      'Payload-Oxum': `${this.payloadBytes}.${this.payloadHashes.size}`,
    };
    await addText('bagit.txt', formatTags({ 'BagIt-Version': '1.0', 'Tag-File-Character-Encoding': 'UTF-8' }));
    await addText('bag-info.txt', formatTags({ ...tags, ...ownTags }));
    await addText(manifestPaths.manifest, formatManifest(this.payloadHashes));
    const contentsFingerprint = await addText(manifestPaths.tagManifest, formatManifest(this.tagHashes));
    const { sha256, sizeBytes } = await this.archive.finish();
    return { fingerprint: sha256, contentsFingerprint, sizeBytes };
  }

  async keepAs(key: FileKey): Promise<void> {
    await (await this.archive.output.received).keepAs(key);
  }

  async dispose(): Promise<void> {
    this.isDisposed = true;
    await Promise.all([this.archive, ...this.drafts.values()].map((file) => file.discard()));
  }

  private openDraft(path: string): WorkingFile {
    // When one of several concurrent writers fails, the others can still be running.
    if (this.isDisposed) throw new Error(`Cannot write ${path} to a disposed bag.`);
    let draft = this.drafts.get(path);
    if (!draft) {
      const stream = new PassThrough({ highWaterMark: maxBufferedDraftBytes });
      draft = new WorkingFile(this.files, stream, { isTemporary: true });
      this.drafts.set(path, draft);
    }
    return draft;
  }

  /** Returns the SHA-256 of `content`. */
  private async addEntry(path: string, content: FileContent, options: EntryOptions = {}): Promise<string> {
    const isPayload = path.startsWith('data/');
    const hashesByPath = isPayload ? this.payloadHashes : this.tagHashes;
    const hash = createHash('sha256');
    const measureChunk = (chunk: Uint8Array) => {
      hash.update(chunk);
      if (isPayload) this.payloadBytes += chunk.length;
    };
    if (isUint8Array(content)) {
      measureChunk(content);
      await this.archive.addBytes(path, content, options);
    } else await this.archive.addStream(path, observeChunks(content, measureChunk), options);
    const sha256 = hash.digest('hex');
    hashesByPath.set(path, sha256);
    return sha256;
  }
}
