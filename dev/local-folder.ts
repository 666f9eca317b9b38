import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { volumeFileStore } from '../server/adapters/volume';

export const localFolderOf = (name: string) => join(import.meta.dirname, '..', '.dev', name);

/** What production takes from its settings, kept in a folder of the checkout: the files and a generated key. */
export async function openLocalFolder(folder: string) {
  const files = await volumeFileStore(join(folder, 'files'));
  const keyFile = join(folder, 'secret-key');
  if (!existsSync(keyFile)) await writeFile(keyFile, randomBytes(32).toString('base64'), { mode: 0o600 });
  return { files, secretKey: await readFile(keyFile, 'utf8') };
}
