import { createContext, type ReactNode, useContext, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { Provider, useSelector } from 'react-redux';
import type { Device } from '../device';
import { createSync, type State, type Sync } from './createSync';

const SyncContext = createContext<Sync | null>(null);

export function SyncProvider({ device, children }: { device: Device; children: ReactNode }) {
  const [sync] = useState(() => createSync(device));
  useEffect(() => {
    const stop = sync.start();
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && sync.wake());
    return () => {
      foreground.remove();
      stop();
    };
  }, [sync]);
  return (
    <SyncContext value={sync}>
      <Provider store={sync.store}>{children}</Provider>
    </SyncContext>
  );
}

export function useSync(): Sync {
  const sync = useContext(SyncContext);
  if (!sync) throw new Error('This part needs a <SyncProvider> above it.');
  return sync;
}

export const useSyncState = useSelector.withTypes<State>();
