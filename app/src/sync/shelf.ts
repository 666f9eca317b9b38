import type { Owner, SecureStorage } from '../device';

/** The version of everything that this release stores. A later release must still read it. */
const version = 1;

/** The owner of what belongs to no user. */
export const nobody: Owner = 'device';

/** Values in the device's encrypted storage, each wrapped as `{ version, value }`. */
export function createShelf(storage: SecureStorage) {
  const keys = async (owner: Owner, prefix: string) =>
    (await storage.keys(owner)).filter((key) => key.startsWith(prefix));

  // What is asked of one key happens in the order asked, so a slow write cannot undo a later removal.
  const turns = new Map<string, Promise<unknown>>();
  function inTurn<T>(owner: Owner, key: string, work: () => Promise<T>): Promise<T> {
    const place = `${owner} ${key}`;
    const turn = (turns.get(place) ?? Promise.resolve()).then(work, work);
    turns.set(place, turn);
    return turn.finally(() => turns.get(place) === turn && turns.delete(place));
  }

  const remove = (owner: Owner, key: string) => inTurn(owner, key, () => storage.remove(owner, key));

  return {
    keys,
    remove,
    /** Answers null for what is missing, and for what a later release wrote, which is left as it is. */
    async read<T>(owner: Owner, key: string): Promise<T | null> {
      const text = await inTurn(owner, key, () => storage.read(owner, key));
      const stored: { version: number; value: T } | null = JSON.parse(text ?? 'null');
      return stored?.version === version ? stored.value : null;
    },
    write: (owner: Owner, key: string, value: unknown) =>
      inTurn(owner, key, () => storage.write(owner, key, JSON.stringify({ version, value }))),
    async removeAll(owner: Owner, prefix: string) {
      await Promise.allSettled(turns.values());
      await Promise.all((await keys(owner, prefix)).map((key) => remove(owner, key)));
    },
  };
}

export type Shelf = ReturnType<typeof createShelf>;

/** For a write that the app can do without when the device is full. */
export const succeeds = (work: Promise<unknown>) =>
  work.then(
    () => true,
    () => false,
  );
