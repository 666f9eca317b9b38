import { useLayoutEffect, useMemo, useState } from 'react';
import { draftKey } from './drafts';
import { useSession } from './hooks';
import { useSync } from './SyncProvider';
import { succeeds } from './shelf';

export interface Draft<T> {
  /** The device has been asked for the draft. Show the form only then. */
  ready: boolean;
  /** What had been typed when the form was opened. */
  draft: T | undefined;
  /** The latest change could not be saved, as on a full device. */
  failed: boolean;
  save(value: T): void;
  clear(): Promise<void>;
}

/**
 * Keeps what is typed on the device, under the signed-in user or the given `author`. With a null key, or
 * with nobody to own it, nothing is kept.
 */
export function useDraft<T>(key: string | null, author?: string): Draft<T> {
  const { shelf } = useSync();
  const { user } = useSession();
  const owner = author ?? user?.id;
  const place = owner && key ? `${owner} ${key}` : null;
  const [opened, setOpened] = useState<{ place: string | null; draft?: T }>({ place: null });
  const [failed, setFailed] = useState(false);

  // A layout effect, so that storage is read while the loading state is painted.
  useLayoutEffect(() => {
    if (!owner || !key) return;
    let wanted = true;
    void shelf
      .read<T>(owner, draftKey(key))
      .catch(() => null)
      .then((draft) => wanted && setOpened({ place, draft: draft ?? undefined }));
    return () => {
      wanted = false;
    };
  }, [shelf, owner, key, place]);

  const actions = useMemo(() => {
    // One write is under way at a time, and of the changes made meanwhile only the last is written.
    let next: { value: T } | undefined;
    let writing = false;
    return {
      async save(value: T) {
        if (!owner || !key) return;
        next = { value };
        if (writing) return;
        writing = true;
        while (next) {
          const write = shelf.write(owner, draftKey(key), next.value);
          next = undefined;
          setFailed(!(await succeeds(write)));
        }
        writing = false;
      },
      async clear() {
        next = undefined;
        if (owner && key) await succeeds(shelf.remove(owner, draftKey(key)));
      },
    };
  }, [shelf, owner, key]);

  const current = opened.place === place;
  return { ready: current || place === null, draft: current ? opened.draft : undefined, failed, ...actions };
}
