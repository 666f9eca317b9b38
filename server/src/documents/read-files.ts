import type { Document } from '@compliance/domain/documents/document';
import type { FileKey, FileStore } from '../ports/file-store';
import { loadAhead } from '../records/prefetch';
import { fileKeyOf } from './commands';

const prefetchedFileCount = 16;

/** A larger file is streamed when its turn comes. */
export const maxPrefetchedFileBytes = 512 * 1024;

export interface DocumentFile {
  document: Document;
  /** Undefined if the file is not in storage. */
  content?: Buffer | AsyncIterable<Buffer>;
}

/** Opens the file only when it is iterated, so that a consumer that stops early leaves no descriptor open. */
async function* streamFile(files: FileStore, key: FileKey): AsyncGenerator<Buffer> {
  const file = await files.open(key);
  if (!file) throw new Error(`File ${key.id} was removed from storage between two reads.`);
  yield* file.bytes;
}

async function prefetchContent(files: FileStore, key: FileKey): Promise<DocumentFile['content']> {
  const file = await files.open(key);
  if (!file) return undefined;
  if (file.sizeBytes > maxPrefetchedFileBytes) {
    file.bytes.destroy();
    return streamFile(files, key);
  }
  const chunks: Buffer[] = await file.bytes.toArray();
  return chunks.length === 1 ? chunks[0] : Buffer.concat(chunks);
}

/** Yields each document with its file, in order. Small files are read ahead, because their cost is mostly latency. */
export const readDocumentFiles = (files: FileStore, documents: readonly Document[]): AsyncGenerator<DocumentFile> =>
  loadAhead(documents, prefetchedFileCount, async (document) => ({
    document,
    content: await prefetchContent(files, fileKeyOf(document)),
  }));
