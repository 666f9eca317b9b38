import { execFileSync } from 'node:child_process';
import { createReadStream } from 'node:fs';
import { mkdtemp, rm, rmdir, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Mounts a tmpfs of `sizeMegabytes` on a new temporary directory, so that it can be filled. Needs root on Linux. */
export async function mountVolume(sizeMegabytes) {
  const directory = await mkdtemp(join(tmpdir(), 'compliance-volume-'));
  execFileSync('mount', ['-t', 'tmpfs', '-o', `size=${sizeMegabytes}m`, 'tmpfs', directory]);
  const fillerPath = join(directory, 'filler');
  return {
    directory,
    async fillFreeSpace() {
      try {
        await writeFile(fillerPath, createReadStream('/dev/zero', { end: sizeMegabytes * 2 ** 20 }));
      } catch (error) {
        if (error.code !== 'ENOSPC') throw error;
      }
    },
    releaseFreeSpace: () => rm(fillerPath),
    async unmount() {
      execFileSync('umount', [directory]);
      await rmdir(directory);
    },
  };
}
