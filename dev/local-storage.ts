import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { volumeFileStore } from '../server/adapters/volume';

export const getStorageDirectory = (name: string) => join(import.meta.dirname, '..', '.dev', name);

/** Returns a file store and a generated key, both kept in `directory`, in place of `FILES_DIR` and `SECRET_KEY`. */
export async function openLocalStorage(directory: string) {
  const files = await volumeFileStore(join(directory, 'files'));
  const keyFile = join(directory, 'secret-key');
  if (!existsSync(keyFile)) await writeFile(keyFile, randomBytes(32).toString('base64'), { mode: 0o600 });
  return { files, secretKey: await readFile(keyFile, 'utf8') };
}
