import { openFileStore } from './fileStore';

const bytes = new Uint8Array([1, 2, 3]).buffer;

const createInstance = (values = new Map()) => ({
  set: (key, value) => values.set(key, value),
  getString: (key) => values.get(key),
  getBuffer: (key) => values.get(key),
  remove: (key) => values.delete(key),
  getAllKeys: () => [...values.keys()],
  clearAll: () => values.clear(),
});

/** Returns an in-memory disk that holds the file `photo`. Each `startRuntime` call stands for a start of the app. */
function createDiskWithPhoto() {
  const index = createInstance();
  const instances = new Map();
  function openInstance(fileId) {
    if (!instances.has(fileId)) instances.set(fileId, createInstance());
    return instances.get(fileId);
  }
  const startRuntime = () => openFileStore({ index, openInstance, deleteInstance: (id) => instances.delete(id) });
  const store = startRuntime();
  store.writeFile('photo', 'key', bytes);
  return { store, instances, startRuntime };
}

test('a file is readable in the next runtime', () => {
  const { startRuntime } = createDiskWithPhoto();
  expect(startRuntime().readFile('photo')).toBe(bytes);
});

test('a discarded file is not listed', () => {
  const { store } = createDiskWithPhoto();
  store.discardFile('photo');
  expect(store.listFileIds()).toEqual([]);
});

test('discarding a file empties its instance without deleting it', () => {
  const { store, instances } = createDiskWithPhoto();
  store.discardFile('photo');
  expect(instances.get('photo').getAllKeys()).toEqual([]);
});

test('the next runtime deletes the instance of a discarded file', () => {
  const { store, instances, startRuntime } = createDiskWithPhoto();
  store.discardFile('photo');
  startRuntime();
  expect(instances.has('photo')).toBe(false);
});
