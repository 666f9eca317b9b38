import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { unavailable } from '@compliance/domain/records/problem';
import { isId } from '@compliance/domain/records/schemas';
import type { FileKey, FileStore } from '../src/ports/file-store';

const codeOf = (error: unknown) => (error as NodeJS.ErrnoException).code ?? '';

/** A full or failing volume is the operator's to mend, and the sender's to try again. */
const asOutage = (error: unknown) =>
  ['ENOSPC', 'EDQUOT', 'EIO', 'EROFS', 'ESTALE'].includes(codeOf(error)) ? unavailable(error) : error;

async function syncFolder(path: string): Promise<void> {
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}

const largeReads = { highWaterMark: 256 * 1024 };

const abandonedAfterMs = 24 * 60 * 60_000;

/** Files under `root`, which any number of servers may share: `<area>/<organisation>/<id>`. */
export async function volumeFileStore(root: string): Promise<FileStore> {
  const incoming = join(root, 'incoming');
  await mkdir(incoming, { recursive: true, mode: 0o700 });

  const pathOf = ({ area, orgId, id }: FileKey) => {
    if (!isId(orgId) || !isId(id)) throw new Error('A file key is made of ids');
    return join(root, area, orgId, id);
  };

  return {
    async receive(bytes) {
      const path = join(incoming, randomUUID());
      const discard = () => rm(path, { force: true });
      try {
        await writeFile(path, bytes, { flag: 'wx', mode: 0o600, flush: true });
      } catch (error) {
        await discard();
        throw asOutage(error);
      }
      return {
        read: () => createReadStream(path, largeReads),
        discard,
        async keepAs(key) {
          const folder = dirname(pathOf(key));
          try {
            await mkdir(folder, { recursive: true, mode: 0o700 });
            await rename(path, pathOf(key));
            // A name is durable once the folder that holds it is, and any of these may be new.
            await Promise.all([folder, dirname(folder), root].map(syncFolder));
          } catch (error) {
            throw asOutage(error);
          }
        },
      };
    },

    async open(key) {
      try {
        const file = await open(pathOf(key), 'r');
        return { sizeBytes: (await file.stat()).size, bytes: file.createReadStream(largeReads) };
      } catch (error) {
        if (codeOf(error) === 'ENOENT') return undefined;
        throw asOutage(error);
      }
    },

    remove: (key) => rm(pathOf(key), { force: true }),

    async removeAbandoned() {
      for (const path of (await readdir(incoming)).map((name) => join(incoming, name))) {
        // It may have been kept or discarded since it was listed.
        const found = await stat(path).catch(() => undefined);
        if (found && found.mtimeMs < Date.now() - abandonedAfterMs) await rm(path, { force: true });
      }
    },
  };
}
