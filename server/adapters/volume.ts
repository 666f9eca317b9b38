import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat, statfs } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { unavailable } from '@compliance/domain/records/problem';
import { isId } from '@compliance/domain/records/schemas';
import type { FileKey, FileStore } from '../src/ports/file-store';
import { createFileWriter } from './file-writer';

const getErrorCode = (error: unknown) => (error as NodeJS.ErrnoException).code ?? '';

/** Maps the errors of a full, failing or unmounted volume to a 503, so that the client retries. */
const mapVolumeError = (error: unknown) =>
  ['ENOSPC', 'EDQUOT', 'EIO', 'EROFS', 'ESTALE', 'ENOENT'].includes(getErrorCode(error)) ? unavailable(error) : error;

/** Makes the entries of the directory at `path` durable. */
export async function syncDirectory(path: string): Promise<void> {
  const handle = await open(path, 'r');
  await handle.sync().finally(() => handle.close());
}

function ignoreMissingFile(error: unknown): undefined {
  if (getErrorCode(error) !== 'ENOENT') throw mapVolumeError(error);
}

const largeReads = { highWaterMark: 256 * 1024 };

/** Creates `root` if necessary, and returns its file store. */
export async function volumeFileStore(root: string): Promise<FileStore> {
  await mkdir(join(root, 'incoming'), { recursive: true, mode: 0o700 });
  return createFileStore(root);
}

/** Files under an existing `root`, which any number of servers may share: `<area>/<organisation>/<id>`. */
export function createFileStore(root: string): FileStore {
  const incoming = join(root, 'incoming');

  const pathOf = ({ area, orgId, id }: FileKey) => {
    if (!isId(orgId) || !isId(id)) throw new Error('A file key is made of ids');
    return join(root, area, orgId, id);
  };

  return {
    async receive(bytes, { isTemporary = false, onWritten } = {}) {
      const path = join(incoming, randomUUID());
      const discard = () => rm(path, { force: true });
      try {
        const file = await open(path, 'wx', 0o600);
        try {
          await pipeline(bytes, createFileWriter(file, onWritten));
          if (!isTemporary) await file.sync();
        } finally {
          await file.close();
        }
      } catch (error) {
        await discard();
        throw mapVolumeError(error);
      }
      return {
        path,
        read: () => createReadStream(path, largeReads),
        discard,
        async keepAs(key) {
          const directory = dirname(pathOf(key));
          try {
            await mkdir(directory, { recursive: true, mode: 0o700 });
            await rename(path, pathOf(key));
            // A name is durable once the directory that holds it is, and any of these may be new.
            await Promise.all([directory, dirname(directory), root].map(syncDirectory));
          } catch (error) {
            throw mapVolumeError(error);
          }
        },
      };
    },

    async open(key) {
      try {
        const file = await open(pathOf(key), 'r');
        const { size } = await file.stat();
        // Without `end`, the stream allocates a whole buffer for the last part, and another to detect the end of the file.
        return { sizeBytes: size, bytes: file.createReadStream({ ...largeReads, end: Math.max(size - 1, 0) }) };
      } catch (error) {
        return ignoreMissingFile(error);
      }
    },

    findPath: (key) => stat(pathOf(key)).then(() => pathOf(key), ignoreMissingFile),

    remove: (key) => rm(pathOf(key), { force: true }),

    async removeOlderThan(area, cutoff) {
      const directory = join(root, area);
      const names = (await readdir(directory, { recursive: true }).catch(ignoreMissingFile)) ?? [];
      for (const path of names.map((name) => join(directory, name))) {
        // Another server can move or remove the file after it is listed.
        const stats = await stat(path).catch(ignoreMissingFile);
        if (stats?.isFile() && stats.mtimeMs < Date.parse(cutoff)) await rm(path, { force: true });
      }
    },

    async getFreeBytes() {
      const { bavail, bsize } = await statfs(incoming).catch((error: unknown) => {
        throw unavailable(error);
      });
      return bavail * bsize;
    },
  };
}
