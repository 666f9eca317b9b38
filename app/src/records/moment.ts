import { type Day, endOfDay, isDay, type Moment, momentAt } from '@compliance/domain/time/dates';
import { seesRestricted } from '@compliance/domain/users/roles';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { hrefOf, useRoute } from '../navigation';
import { useSignedIn } from '../sync';

/** The past day that this screen shows, if it shows one. */
export function useAsAt(): Day | undefined {
  const { asAt } = useRoute().query;
  const { user } = useSignedIn();
  return asAt && isDay(asAt) && seesRestricted(user) ? asAt : undefined;
}

const minuteMs = 60_000;

/** The time by which to judge overdue and expiry: now, or the end of the past day in view. */
export function useMoment(): Moment {
  const asAt = useAsAt();
  const { timeZone } = useSignedIn().organisation;
  const [now, setNow] = useState(() => new Date().toISOString());
  useEffect(() => {
    const timer = setTimeout(() => setNow(new Date().toISOString()), minuteMs - (Date.parse(now) % minuteMs));
    return () => clearTimeout(timer);
  }, [now]);
  return useMemo(() => {
    const then = asAt && endOfDay(asAt, timeZone);
    return momentAt(then && then < now ? then : now, timeZone);
  }, [asAt, now, timeZone]);
}

/** Gives a record's path, which stays on the past day in view. */
export function useRecordPath() {
  const asAt = useAsAt();
  return useCallback((register: { name: string }, id: string) => hrefOf(`/${register.name}/${id}`, { asAt }), [asAt]);
}
