import type { Person } from '@compliance/domain/users/user';
import { useEffect, useState } from 'react';
import { useSync } from '../SyncProvider';
import { readManagers } from './managers';

/** The managers of `userId`'s organisation, as the device last read them. Works while signed out. */
export function useSavedManagers(userId: string | undefined): Person[] {
  const { shelf } = useSync();
  const [managersByUser, setManagersByUser] = useState<Record<string, Person[]>>({});
  useEffect(() => {
    if (!userId) return;
    void readManagers(shelf, userId).then((managers) =>
      setManagersByUser((loaded) => ({ ...loaded, [userId]: managers })),
    );
  }, [shelf, userId]);
  return (userId && managersByUser[userId]) || [];
}
