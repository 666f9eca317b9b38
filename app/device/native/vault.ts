import { DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import { ACCESSIBLE, getGenericPassword, STORAGE_TYPE, setGenericPassword } from 'react-native-keychain';
import { createMMKV, deleteMMKV, type MMKV } from 'react-native-mmkv';
import type { Owner, SecureStorage } from '../../src/device';
import { oneAtATime } from '../oneAtATime';
import { randomId, randomKey } from './random';

/**
 * The stored form, whose version starts every name. An owner has a key in the keychain and two stores under it:
 * `texts`, and `files`, which holds the key of each kept file. A file is a store of its own, so that keeping
 * one never rewrites the others.
 */
const nameOf = (...parts: string[]) => ['v1', ...parts].join('.');

// By default MMKV discards a whole store when a write to it was cut short.
const open = (id: string, encryptionKey: string) =>
  createMMKV({ id, encryptionKey, encryptionType: 'AES-256', recoveryStrategy: 'recover-on-error' });

/** A keychain that cannot be read rejects, so a key that exists is never replaced. */
async function keyOf(owner: Owner): Promise<string> {
  const service = nameOf(owner);
  const known = await getGenericPassword({ service });
  if (known) return known.password;
  const key = randomKey();
  const saved = await setGenericPassword(owner, key, {
    service,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!saved) throw new Error('The keychain refused a key.');
  return key;
}

const opened = new Map<Owner, { texts: MMKV; files: MMKV }>();
const inTurn = oneAtATime();

const storesOf = (owner: Owner) =>
  inTurn(owner, async () => {
    const known = opened.get(owner);
    if (known) return known;
    // This is MMKV's own folder. On Android the manifest turns backups off.
    await mkdir(`${DocumentDirectoryPath}/mmkv`, { NSURLIsExcludedFromBackupKey: true });
    const key = await keyOf(owner);
    const stores = { texts: open(nameOf(owner, 'texts'), key), files: open(nameOf(owner, 'files'), key) };
    opened.set(owner, stores);
    return stores;
  });

export const nativeStorage: SecureStorage = {
  read: async (owner, key) => (await storesOf(owner)).texts.getString(key) ?? null,
  write: async (owner, key, value) => (await storesOf(owner)).texts.set(key, value),
  remove: async (owner, key) => void (await storesOf(owner)).texts.remove(key),
  keys: async (owner) => (await storesOf(owner)).texts.getAllKeys(),
};

export async function discardFile(owner: Owner, id: string) {
  const { files } = await storesOf(owner);
  deleteMMKV(nameOf(owner, id));
  files.remove(id);
}

export async function keepFile(owner: Owner, bytes: ArrayBuffer): Promise<string> {
  const [id, key] = [randomId(), randomKey()];
  // Listed first, so that a file which a crash cuts short can still be found and discarded.
  (await storesOf(owner)).files.set(id, key);
  try {
    open(nameOf(owner, id), key).set('bytes', bytes);
    return id;
  } catch (error) {
    await discardFile(owner, id);
    throw error;
  }
}

export async function readKeptFile(owner: Owner, id: string): Promise<ArrayBuffer | undefined> {
  const key = (await storesOf(owner)).files.getString(id);
  return key === undefined ? undefined : open(nameOf(owner, id), key).getBuffer('bytes');
}

export const keptFiles = async (owner: Owner) => (await storesOf(owner)).files.getAllKeys();
