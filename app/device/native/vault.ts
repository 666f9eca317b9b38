import { DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import { ACCESSIBLE, getGenericPassword, STORAGE_TYPE, setGenericPassword } from 'react-native-keychain';
import { createMMKV, deleteMMKV, type MMKV } from 'react-native-mmkv';
import type { Owner, SecureStorage } from '../../src/device';
import { savedPrefix } from '../../src/sync/saved/savedData';
import { oneAtATime } from '../oneAtATime';
import { type FileStore, openFileStore } from './fileStore';
import { randomId, randomKey } from './random';

/**
 * The stored form, whose version starts every name. An owner has a key in the keychain and three stores under it:
 * `texts`, `cache` for saved server responses, and `files`, which holds the key of each kept file. A file is a store
 * of its own. MMKV compacts a store by re-encrypting it in place, and a process killed meanwhile can lose the whole
 * store, so the large values are kept out of `texts`, which holds the queue.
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

const opened = new Map<Owner, { texts: MMKV; cache: MMKV; files: FileStore }>();
const inTurn = oneAtATime();

const storesOf = (owner: Owner) =>
  inTurn(owner, async () => {
    const known = opened.get(owner);
    if (known) return known;
    // This is MMKV's own folder. On Android the manifest turns backups off.
    await mkdir(`${DocumentDirectoryPath}/mmkv`, { NSURLIsExcludedFromBackupKey: true });
    const key = await keyOf(owner);
    const files = openFileStore({
      index: open(nameOf(owner, 'files'), key),
      openInstance: (fileId, encryptionKey) => open(nameOf(owner, fileId), encryptionKey),
      deleteInstance: (fileId) => deleteMMKV(nameOf(owner, fileId)),
    });
    const stores = { texts: open(nameOf(owner, 'texts'), key), cache: open(nameOf(owner, 'cache'), key), files };
    opened.set(owner, stores);
    return stores;
  });

async function getStoreForKey(owner: Owner, key: string): Promise<MMKV> {
  const { texts, cache } = await storesOf(owner);
  return key.startsWith(savedPrefix) ? cache : texts;
}

export const nativeStorage: SecureStorage = {
  read: async (owner, key) => (await getStoreForKey(owner, key)).getString(key) ?? null,
  write: async (owner, key, value) => (await getStoreForKey(owner, key)).set(key, value),
  remove: async (owner, key) => void (await getStoreForKey(owner, key)).remove(key),
  async keys(owner) {
    const { texts, cache } = await storesOf(owner);
    return [...texts.getAllKeys(), ...cache.getAllKeys()];
  },
};

export const discardFile = async (owner: Owner, id: string) => (await storesOf(owner)).files.discardFile(id);

export async function keepFile(owner: Owner, bytes: ArrayBuffer): Promise<string> {
  const id = randomId();
  (await storesOf(owner)).files.writeFile(id, randomKey(), bytes);
  return id;
}

export const readKeptFile = async (owner: Owner, id: string) => (await storesOf(owner)).files.readFile(id);

export const keptFiles = async (owner: Owner) => (await storesOf(owner)).files.listFileIds();
