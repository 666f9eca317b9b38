import { createContext, type ReactNode, useContext, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { Provider, useSelector } from 'react-redux';
import type { Device } from '../device';
import { createSync, type State, type Sync } from './createSync';
import { isOnline, type SessionState } from './state';

const SyncContext = createContext<Sync | null>(null);

const SessionContext = createContext<SessionState | null>(null);

const onForeground = (work: () => unknown) =>
  AppState.addEventListener('change', (state) => state === 'active' && work());

export function SyncProvider({ device, children }: { device: Device; children: ReactNode }) {
  const [sync] = useState(() => createSync(device));
  useEffect(() => {
    const stop = sync.start();
    const foreground = onForeground(sync.wake);
    return () => {
      foreground.remove();
      stop();
    };
  }, [sync]);
  return (
    <SyncContext value={sync}>
      <Provider store={sync.store}>
        <SaveAhead />
        <SessionProvider>{children}</SessionProvider>
      </Provider>
    </SyncContext>
  );
}

/** Most components read the session, so they share one store subscription. */
function SessionProvider({ children }: { children: ReactNode }) {
  return <SessionContext value={useSyncState((state) => state.session)}>{children}</SessionContext>;
}

/** Long enough for the first screen to have had the connection to itself. */
const saveAheadDelayMs = 5000;

function SaveAhead() {
  const { saveAhead } = useSync();
  const userId = useSyncState(({ session, connection }) => isOnline(connection) && session.user?.id);
  useEffect(() => {
    if (!userId) return;
    const timer = setTimeout(saveAhead, saveAheadDelayMs);
    const foreground = onForeground(saveAhead);
    return () => {
      clearTimeout(timer);
      foreground.remove();
    };
  }, [saveAhead, userId]);
  return null;
}

export function useSync(): Sync {
  const sync = useContext(SyncContext);
  if (!sync) throw new Error('This part needs a <SyncProvider> above it.');
  return sync;
}

export function useSession(): SessionState {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession must be called inside a SyncProvider.');
  return session;
}

export const useSyncState = useSelector.withTypes<State>();
