import { PassThrough } from 'node:stream';
import { isUint8Array } from 'node:util/types';
import { createDeflateRaw, deflateRawSync } from 'node:zlib';
import { type FileContent, readFiles } from '../../documents/read-files';
import type { Bag, BagSummary, DraftOptions, StoredFile } from '../../ports/bag';
import type { FileKey, FileStore } from '../../ports/file-store';
import { freeBytes } from '../byte-ownership';
import { Checksums } from './checksums';
import { manifestPaths } from './manifest-paths';
import { encodeStoredBlocks } from './stored-blocks';
import { WorkingFile } from './working-file';
import { ZipArchive, type ZipEntry } from './zip-archive';

const zlibOptions = { level: 1, chunkSize: 64 * 1024 };

/** A draft is compressed as it grows, so that little work is left when it is closed. */
interface Draft extends Required<DraftOptions> {
  checksums: Checksums;
  file: WorkingFile;
}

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

async function* measureContent(content: FileContent, checksums: Checksums) {
  for await (const chunk of isUint8Array(content) ? [content] : content) {
    checksums.addChunk(chunk);
    yield chunk;
  }
}

/** Writes a bag on the current thread. */
export class ZippedBag implements Bag {
  private readonly archive: ZipArchive;
  private readonly drafts = new Map<string, Draft>();
  private readonly draftCopies: Promise<void>[] = [];
  private readonly payloadHashes = new Map<string, string>();
  private readonly tagHashes = new Map<string, string>();
  private payloadBytes = 0;
  private isDisposed = false;

  constructor(
    private readonly files: FileStore,
    private readonly wallClock: string,
  ) {
    this.archive = new ZipArchive(files, wallClock);
  }

  async addFile(path: string, bytes: Uint8Array): Promise<void> {
    await this.addBytes(path, bytes);
  }

  async addStoredFiles(storedFiles: readonly StoredFile[]): Promise<string[]> {
    const hashes: string[] = [];
    for await (const { item, content } of readFiles(this.files, storedFiles, ({ key }) => key)) {
      if (!content) throw new Error(`File ${item.key.id} is not in storage.`);
      const checksums = new Checksums();
      const chunks = encodeStoredBlocks(measureContent(content, checksums));
      hashes.push(await this.addEntry({ path: item.path, chunks, checksums }));
    }
    return hashes;
  }

  async appendToDraft(path: string, bytes: Uint8Array, options?: DraftOptions): Promise<void> {
    const { file, method, checksums } = this.openDraft(path, options);
    checksums.addChunk(bytes);
    await file.runWrite((callback) => file.stream.write(bytes, callback));
    // With `store`, `file` still holds `bytes`, and frees it after writing it.
    if (method === 'deflate') freeBytes(bytes);
  }

  async closeDraft(path: string): Promise<void> {
    const { file, method, checksums } = this.openDraft(path);
    file.stream.end();
    const chunks = method === 'store' ? encodeStoredBlocks(file.readChunks()) : file.readChunks();
    const copy = this.addEntry({ path, chunks, checksums }).then(() => file.discard());
    // Prevents an unhandled rejection before `finish` awaits it.
    copy.catch(() => {});
    this.draftCopies.push(copy);
  }

  async finish(tags: Readonly<Record<string, string>>): Promise<BagSummary> {
    await Promise.all(this.draftCopies);
    const addText = (path: string, text: string) => this.addBytes(path, Buffer.from(text));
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
    const draftFiles = [...this.drafts.values()].map(({ file }) => file);
    await Promise.all([this.archive.output, ...draftFiles].map((file) => file.discard()));
  }

  private openDraft(path: string, { method = 'deflate' }: DraftOptions = {}): Draft {
    // When one of several concurrent writers fails, the others can still be running.
    if (this.isDisposed) throw new Error(`Cannot write ${path} to a disposed bag.`);
    let draft = this.drafts.get(path);
    if (!draft) {
      const stream = method === 'deflate' ? createDeflateRaw(zlibOptions) : new PassThrough();
      draft = { file: new WorkingFile(this.files, stream, { isTemporary: true }), method, checksums: new Checksums() };
      this.drafts.set(path, draft);
    }
    return draft;
  }

  /** Returns the SHA-256 of `bytes`. */
  private addBytes(path: string, bytes: Uint8Array): Promise<string> {
    const checksums = new Checksums();
    checksums.addChunk(bytes);
    const chunks = [deflateRawSync(bytes, zlibOptions)];
    freeBytes(bytes);
    return this.addEntry({ path, chunks, checksums });
  }

  /** Returns the SHA-256 of the entry's content. */
  private async addEntry(entry: ZipEntry): Promise<string> {
    await this.archive.addEntry(entry);
    const { path, checksums } = entry;
    const sha256 = checksums.finishSha256();
    if (path.startsWith('data/')) {
      this.payloadHashes.set(path, sha256);
      this.payloadBytes += checksums.sizeBytes;
    } else this.tagHashes.set(path, sha256);
    return sha256;
  }
}
