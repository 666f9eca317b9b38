import type { Person } from '@compliance/domain/users/user';
import { createContext, type ReactNode, useCallback, useContext, useEffect, useMemo, useRef } from 'react';
import { useGet } from '../sync';

interface Directory {
  people: readonly Person[];
  nameOf(id: string | null | undefined): string;
  loading: boolean;
}

const PeopleContext = createContext<{ directory: Directory; scheduleRefresh(): void } | null>(null);

/** Long enough for a screen's own requests to finish first. */
const refreshDebounceMs = 500;

/** Holds one request and one index for all users of `usePeople`, since a provider can have thousands of people. */
export function PeopleProvider({ children }: { children: ReactNode }) {
  const { data, loading, refetch } = useGet<{ items: Person[] }>('/people');
  const refreshTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(refreshTimer.current), []);

  const scheduleRefresh = useCallback(() => {
    clearTimeout(refreshTimer.current);
    refreshTimer.current = setTimeout(refetch, refreshDebounceMs);
  }, [refetch]);

  const value = useMemo(() => {
    const people = data?.items ?? [];
    const namesById = new Map(people.map(({ id, name }) => [id, name]));
    const nameOf: Directory['nameOf'] = (id) => (id ? (namesById.get(id) ?? (loading ? '…' : 'A user')) : '');
    return { directory: { people, nameOf, loading }, scheduleRefresh };
  }, [data, loading, scheduleRefresh]);

  return <PeopleContext value={value}>{children}</PeopleContext>;
}

function usePeopleContext() {
  const context = useContext(PeopleContext);
  if (!context) throw new Error('usePeople and useNameOf must be called inside a PeopleProvider.');
  return context;
}

/** Everyone who has, or once had, an account in the organisation. Mounting a caller refreshes them from the server. */
export function usePeople(): Directory {
  const { directory, scheduleRefresh } = usePeopleContext();
  useEffect(() => scheduleRefresh(), [scheduleRefresh]);
  return directory;
}

/** Causes no refresh. For the rows and facts of a screen that calls `usePeople`, as every list and record does. */
export const useNameOf = () => usePeopleContext().directory.nameOf;
