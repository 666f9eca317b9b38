import type { MMKV } from 'react-native-mmkv';

interface FileStoreOptions {
  /** Maps each file's id to its encryption key. */
  index: MMKV;
  openInstance(fileId: string, encryptionKey: string): MMKV;
  deleteInstance(fileId: string): void;
}

/** Replaces the encryption key of a discarded file whose instance has not been deleted yet. */
const tombstone = 'discarded';

/**
 * One owner's encrypted files, each in its own MMKV instance. Call it once per owner in a JavaScript runtime.
 *
 * `deleteMMKV` frees the native instance, but the `AppState` listeners that `createMMKV` added still call it, which
 * crashes the app on its next return to the foreground. A discarded instance is therefore emptied at once, and
 * deleted only here, in the next runtime, which has not opened it.
 */
export function openFileStore({ index, openInstance, deleteInstance }: FileStoreOptions) {
  const instances = new Map<string, MMKV>();
  const isDiscarded = (fileId: string) => index.getString(fileId) === tombstone;

  for (const fileId of index.getAllKeys().filter(isDiscarded)) {
    deleteInstance(fileId);
    index.remove(fileId);
  }

  function getInstance(fileId: string): MMKV | undefined {
    const encryptionKey = index.getString(fileId);
    if (encryptionKey === undefined || encryptionKey === tombstone) return undefined;
    const instance = instances.get(fileId) ?? openInstance(fileId, encryptionKey);
    instances.set(fileId, instance);
    return instance;
  }

  function discardFile(fileId: string): void {
    // `clearAll` also truncates the file, which makes room for the tombstone on a full disk.
    getInstance(fileId)?.clearAll();
    instances.delete(fileId);
    index.set(fileId, tombstone);
  }

  function writeFile(fileId: string, encryptionKey: string, bytes: ArrayBuffer): void {
    // Indexed first, so that a file truncated by a crash can still be found and discarded.
    index.set(fileId, encryptionKey);
    try {
      const instance = openInstance(fileId, encryptionKey);
      instances.set(fileId, instance);
      instance.set('bytes', bytes);
    } catch (error) {
      discardFile(fileId);
      throw error;
    }
  }

  return {
    writeFile,
    discardFile,
    readFile: (fileId: string) => getInstance(fileId)?.getBuffer('bytes'),
    listFileIds: () => index.getAllKeys().filter((fileId) => !isDiscarded(fileId)),
  };
}

export type FileStore = ReturnType<typeof openFileStore>;
