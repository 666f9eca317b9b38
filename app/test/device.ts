import { randomUUID } from 'node:crypto';
import { oneAtATime } from '../device/oneAtATime';
import { createTaps } from '../device/taps';
import type { Device, Owner, PickResult, Reminder, RemoteFile } from '../src/device';

export interface TestFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** What survives a restart. Hand the same disk to a second device to start the app again. */
export const createDisk = () => ({
  texts: new Map<Owner, Map<string, string>>(),
  files: new Map<Owner, Map<string, Uint8Array>>(),
  /** While true, every write is refused. */
  full: false,
});

interface Options extends Partial<Device> {
  disk?: ReturnType<typeof createDisk>;
  /** Carries uploads. */
  fetch?: typeof fetch;
  connected?: boolean;
}

function shelfOf<T>(shelves: Map<Owner, Map<string, T>>, owner: Owner) {
  const shelf = shelves.get(owner) ?? new Map<string, T>();
  shelves.set(owner, shelf);
  return shelf;
}

/** A device in memory, with the means to act on it and to see what the app asked of it. It needs no React Native. */
export function createTestDevice({
  disk = createDisk(),
  fetch: send = fetch,
  connected = true,
  ...parts
}: Options = {}) {
  const watchers = new Set<(connected: boolean) => void>();
  const taps = createTaps();
  const picks: PickResult[] = [];
  const seen = {
    reminders: [] as readonly Reminder[],
    opened: [] as RemoteFile[],
    shared: [] as RemoteFile[],
    copied: [] as string[],
    screens: [] as string[],
    errors: [] as unknown[],
  };
  /** `granted` is null until the user is asked, and then becomes `answer`. */
  const notifications = { granted: null as boolean | null, answer: true };

  function needRoom() {
    if (disk.full) throw new Error('The disk is full.');
  }

  const device: Device = {
    serverUrl: 'http://127.0.0.1',
    refreshTokenHome: 'storage',
    storage: {
      read: async (owner, key) => shelfOf(disk.texts, owner).get(key) ?? null,
      async write(owner, key, value) {
        needRoom();
        shelfOf(disk.texts, owner).set(key, value);
      },
      remove: async (owner, key) => void shelfOf(disk.texts, owner).delete(key),
      keys: async (owner) => [...shelfOf(disk.texts, owner).keys()],
    },
    files: {
      sources: ['camera', 'photos', 'files'],
      pick: async () => picks.shift() ?? { outcome: 'cancelled' },
      async upload(owner, keptId, { url, method, headers, onProgress }) {
        const body = shelfOf(disk.files, owner).get(keptId);
        if (!body) throw new Error('The file is no longer on this device.');
        const reply = await send(url, { method, headers, body });
        onProgress?.(1);
        return { status: reply.status, body: await reply.text() };
      },
      openPreview: async (owner, keptId) =>
        shelfOf(disk.files, owner).has(keptId) ? { uri: `memory:${keptId}`, release() {} } : null,
      discard: async (owner, keptId) => void shelfOf(disk.files, owner).delete(keptId),
      kept: async (owner) => [...shelfOf(disk.files, owner).keys()],
    },
    sharing: {
      open: async (file) => void seen.opened.push(file),
      share: async (file) => void seen.shared.push(file),
      copyText: async (text) => void seen.copied.push(text),
    },
    reminders: {
      whileClosed: true,
      async permitted(ask) {
        if (ask) notifications.granted ??= notifications.answer;
        return notifications.granted === true;
      },
      async replaceAll(reminders) {
        seen.reminders = reminders;
      },
      onOpen: taps.onOpen,
    },
    connectivity: {
      watch(listener) {
        listener(connected);
        watchers.add(listener);
        return () => void watchers.delete(listener);
      },
    },
    crashReports: { setScreen: (name) => seen.screens.push(name), record: (error) => seen.errors.push(error) },
    exclusively: oneAtATime(),
    Sheet: ({ open, children }) => (open ? children : null),
    DatePicker: () => null,
    TabNavigator: () => null,
    StackNavigator: () => null,
    ...parts,
  };

  const picked = ({ bytes, ...facts }: TestFile) => ({
    ...facts,
    sizeBytes: bytes.length,
    async keep(owner: Owner) {
      needRoom();
      const id = randomUUID();
      shelfOf(disk.files, owner).set(id, bytes);
      return id;
    },
  });

  return {
    device,
    disk,
    seen,
    notifications,
    picked,
    /** Sets what the user does when the app next opens a picker. */
    willPick(choice: TestFile[] | 'denied' | 'unavailable') {
      picks.push(typeof choice === 'string' ? { outcome: choice } : { outcome: 'picked', files: choice.map(picked) });
    },
    setConnected(now: boolean) {
      connected = now;
      for (const watcher of watchers) watcher(now);
    },
    tapReminder: taps.report,
  };
}
