import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useSession } from './hooks';

/** Returns the query argument for reading `url` as the current user, or `skipToken`. */
export function useQuestion(url: string | null, save: boolean) {
  const { status, user } = useSession();
  const [userId, role] = [user?.id ?? null, user?.role ?? null];
  return useMemo(
    () => (url === null || status === 'starting' ? skipToken : { url, userId, role, save }),
    [url, status, userId, role, save],
  );
}
