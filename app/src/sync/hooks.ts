import { useRef } from 'react';
import { shallowEqual } from 'react-redux';
import { useSession, useSync, useSyncState } from './SyncProvider';
import type { Session } from './session';
import { type Identity, isOnline } from './state';

export const useDevice = () => useSync().device;

export { useSession };

/** For screens that are only shown to a signed-in user. One that is on its way out keeps the last user. */
export function useSignedIn(): Identity {
  const session = useSession();
  const last = useRef<Identity>(null);
  if (session.status === 'signedIn') last.current = session;
  if (!last.current) throw new Error('This screen needs a signed-in user.');
  return last.current;
}

export const useAuth = (): Pick<Session, 'authenticate' | 'signOut'> => useSync().session;

/** `lastSyncAt` is given while offline only, so that online screens are not drawn again after every read. */
export const useOnline = () =>
  useSyncState(({ connection }) => {
    const online = isOnline(connection);
    return { online, lastSyncAt: online ? null : connection.lastSyncAt, tooOld: connection.tooOld };
  }, shallowEqual);

export const useSend = () => useSync().send;
