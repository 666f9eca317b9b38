import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Document } from '@compliance/domain/documents/document';
import type { Instant } from '@compliance/domain/time/dates';
import type pg from 'pg';
import { syncDirectory } from '../adapters/volume';
import { sha256Of } from '../src/integrity/files';
import type { FileKey, FileStore } from '../src/ports/file-store';

export const backupFormat = 1;

/** Each copy waits for fsync, so several run in parallel. */
const copyConcurrency = 8;

export const getBackupPaths = (directory: string) => ({
  manifest: join(directory, 'backup.json'),
  dump: join(directory, 'database.dump'),
  files: join(directory, 'files'),
});

/** Written last: a directory without a manifest is an incomplete backup. */
interface Manifest {
  format: number;
  takenAt: Instant;
  migrations: string[];
  dumpSha256: string;
}

export const hashDump = (directory: string) => sha256Of(createReadStream(getBackupPaths(directory).dump));

export async function writeManifest(directory: string, takenAt: Instant, migrations: string[]): Promise<void> {
  const manifest: Manifest = { format: backupFormat, takenAt, migrations, dumpSha256: await hashDump(directory) };
  await writeFile(getBackupPaths(directory).manifest, `${JSON.stringify(manifest, null, 2)}\n`, { flush: true });
  await syncDirectory(directory);
}

export async function readManifest(directory: string): Promise<Manifest> {
  try {
    return JSON.parse(await readFile(getBackupPaths(directory).manifest, 'utf8'));
  } catch (error) {
    throw new Error(
      `${directory} is not a complete backup. Its backup.json cannot be read: ${(error as Error).message}`,
    );
  }
}

type StoredFile = Pick<Document, 'id' | 'orgId' | 'storageKey' | 'sha256'> & { isDeleted: boolean };

export async function listStoredFiles(owner: pg.Client): Promise<StoredFile[]> {
  const { rows } = await owner.query<StoredFile>(`
    SELECT id, org_id AS "orgId", storage_key AS "storageKey", sha256, deleted_at IS NOT NULL AS "isDeleted"
    FROM documents WHERE uploaded_at IS NOT NULL`);
  return rows;
}

async function copyFile(source: FileStore, target: FileStore, key: FileKey): Promise<string | undefined> {
  const file = await source.open(key);
  if (!file) return undefined;
  const hash = createHash('sha256');
  async function* hashChunks(chunks: AsyncIterable<Buffer>) {
    for await (const chunk of chunks) {
      hash.update(chunk);
      yield chunk;
    }
  }
  const received = await target.receive(hashChunks(file.bytes));
  await received.keepAs(key);
  return hash.digest('hex');
}

/** Returns the SHA-256 of each copied file in the order of `keys`, or undefined for a file that `source` lacks. */
export async function copyFiles(source: FileStore, target: FileStore, keys: readonly FileKey[]) {
  const hashes: (string | undefined)[] = [];
  const sharedIterator = keys.entries();
  const copyRemainingFiles = async () => {
    for (const [index, key] of sharedIterator) hashes[index] = await copyFile(source, target, key);
  };
  await Promise.all(Array.from({ length: copyConcurrency }, copyRemainingFiles));
  return hashes;
}
