import type { FileKey, FileStore } from '../ports/file-store';
import { loadAhead } from '../records/prefetch';

const prefetchedFileCount = 8;

/** A larger file is streamed when its turn comes. */
export const maxPrefetchedFileBytes = 512 * 1024;

export type FileContent = Uint8Array | AsyncIterable<Uint8Array>;

/** Opens the file only when it is iterated, so that a consumer that stops early leaves no descriptor open. */
async function* streamFile(files: FileStore, key: FileKey): AsyncGenerator<Buffer> {
  const file = await files.open(key);
  if (!file) throw new Error(`File ${key.id} was removed from storage between two reads.`);
  yield* file.bytes;
}

async function prefetchContent(files: FileStore, key: FileKey): Promise<FileContent | undefined> {
  const file = await files.open(key);
  if (!file) return undefined;
  if (file.sizeBytes > maxPrefetchedFileBytes) {
    file.bytes.destroy();
    return streamFile(files, key);
  }
  const chunks: Buffer[] = await file.bytes.toArray();
  return chunks.length === 1 ? chunks[0] : Buffer.concat(chunks);
}

/**
 * Yields each item in order with its file's content, which is undefined if the file is not in storage. Small files are
 * read ahead, because their cost is mostly latency.
 */
export const readFiles = <T>(files: FileStore, items: readonly T[], getKey: (item: T) => FileKey) =>
  loadAhead(items, prefetchedFileCount, async (item) => ({
    item,
    content: await prefetchContent(files, getKey(item)),
  }));
