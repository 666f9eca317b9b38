import { type DBSchema, type IDBPDatabase, openDB } from 'idb';
import type { Owner } from '../../src/device';
import { oneAtATime } from '../oneAtATime';

export type Shelf = 'texts' | 'files';

type EntryPath = [shelf: Shelf, owner: Owner, name: string];

/** The stored form. Version 1 is AES-256-GCM under the owner's key, bound to the place where it is stored. */
interface Sealed {
  version: number;
  iv: Uint8Array<ArrayBuffer>;
  data: ArrayBuffer;
}

const storedVersion = 1;

interface Schema extends DBSchema {
  keys: { key: Owner; value: CryptoKey };
  texts: { key: [Owner, string]; value: Sealed };
  files: { key: [Owner, string]; value: Sealed };
}

const durably = { durability: 'strict' } as const;

const cipher = (iv: Sealed['iv'], place: string[]): AesGcmParams => ({
  name: 'AES-GCM',
  iv,
  additionalData: new TextEncoder().encode(JSON.stringify(place)),
});

async function keyOf(database: IDBPDatabase<Schema>, owner: Owner): Promise<CryptoKey> {
  const known = await database.get('keys', owner);
  if (known) return known;
  const fresh = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, ['encrypt', 'decrypt']);
  // Another tab may have made one meanwhile, and may already have used it.
  const transaction = database.transaction('keys', 'readwrite', durably);
  const rival = await transaction.store.get(owner);
  await Promise.all([rival ?? transaction.store.add(fresh, owner), transaction.done]);
  return rival ?? fresh;
}

/** Bytes in IndexedDB, encrypted under a key for each owner that no script can read out. */
export function openVault() {
  let connection: Promise<IDBPDatabase<Schema>> | undefined;
  const keysByOwner = new Map<Owner, CryptoKey>();
  const inTurn = oneAtATime();

  function disconnect() {
    void connection?.then((database) => database.close());
    connection = undefined;
    // The database may be about to be deleted, with its keys.
    keysByOwner.clear();
  }

  function connect() {
    connection ??= openDB<Schema>('provider-compliance', 1, {
      upgrade(database) {
        for (const name of ['keys', 'texts', 'files'] as const) database.createObjectStore(name);
      },
      blocking: disconnect,
      terminated: disconnect,
    }).catch((error: unknown) => {
      connection = undefined;
      throw error;
    });
    return connection;
  }

  async function getKey(database: IDBPDatabase<Schema>, owner: Owner): Promise<CryptoKey> {
    const key = keysByOwner.get(owner) ?? (await keyOf(database, owner));
    keysByOwner.set(owner, key);
    return key;
  }

  // Encrypting takes a varying time, so without turns a later write could land before an earlier one.
  const onShelf = <T>(shelf: Shelf, work: (database: IDBPDatabase<Schema>) => Promise<T>) =>
    inTurn(shelf, () => connect().then(work));

  /** A read waits only for earlier changes to its own entry, so reads of different entries run concurrently. */
  const readEntry = <T>(path: EntryPath, read: (database: IDBPDatabase<Schema>) => Promise<T>) =>
    inTurn(JSON.stringify(path), () => connect().then(read));

  function changeEntry(path: EntryPath, change: (database: IDBPDatabase<Schema>) => Promise<void>) {
    const [shelf] = path;
    const result = onShelf(shelf, change);
    return inTurn(JSON.stringify(path), () => result);
  }

  // Opens the database while the app's first render runs. After a failure, the first operation tries again.
  connect().catch(() => {});

  return {
    read: (shelf: Shelf, owner: Owner, name: string) =>
      readEntry([shelf, owner, name], async (database) => {
        const sealed = await database.get(shelf, [owner, name]);
        if (!sealed) return null;
        if (sealed.version !== storedVersion) throw new Error('This was saved by a newer version of the app.');
        return crypto.subtle.decrypt(
          cipher(sealed.iv, [shelf, owner, name]),
          await getKey(database, owner),
          sealed.data,
        );
      }),

    write: (shelf: Shelf, owner: Owner, name: string, bytes: BufferSource) =>
      changeEntry([shelf, owner, name], async (database) => {
        const iv = crypto.getRandomValues(new Uint8Array(12));
        const data = await crypto.subtle.encrypt(
          cipher(iv, [shelf, owner, name]),
          await getKey(database, owner),
          bytes,
        );
        const transaction = database.transaction(shelf, 'readwrite', durably);
        await Promise.all([
          transaction.store.put({ version: storedVersion, iv, data }, [owner, name]),
          transaction.done,
        ]);
      }),

    remove: (shelf: Shelf, owner: Owner, name: string) =>
      changeEntry([shelf, owner, name], async (database) => {
        const transaction = database.transaction(shelf, 'readwrite', durably);
        await Promise.all([transaction.store.delete([owner, name]), transaction.done]);
      }),

    names: (shelf: Shelf, owner: Owner) =>
      onShelf(shelf, async (database) => {
        // An array sorts after every string.
        const places = await database.getAllKeys(shelf, IDBKeyRange.bound([owner], [owner, []]));
        return places.map(([, name]) => name);
      }),
  };
}

export type Vault = ReturnType<typeof openVault>;
