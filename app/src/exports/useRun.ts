import { isUnfinished, type ShownRun } from '@compliance/domain/exports/run';
import { useEffect, useState } from 'react';
import { useGet } from '../sync';
import { useAnnouncer } from '../ui';

const pollMs = 700;

/** Follows long work on the server until it ends, and then says how it ended. */
export function useRun<R extends ShownRun>(path: string, wordEnd: (run: R) => string) {
  const [watching, setWatching] = useState(false);
  const query = useGet<R>(path, undefined, { save: false, pollMs: watching ? pollMs : undefined });
  const { announce } = useAnnouncer();
  const unfinished = query.data !== undefined && isUnfinished(query.data);
  const ending = watching && query.data && !unfinished ? wordEnd(query.data) : undefined;
  useEffect(() => {
    if (ending) announce(ending);
    setWatching(unfinished);
  }, [announce, ending, unfinished]);
  return query;
}
