import {
  addDays,
  addHours,
  addMilliseconds,
  atTime,
  type Day,
  dayOf,
  type Instant,
} from '@compliance/domain/time/dates';
import type { Clock } from '../../server/src/ports/clock';

export const demoTimeZone = 'Australia/Sydney';

type Action = () => Promise<unknown>;

export type Timeline = ReturnType<typeof createTimeline>;

/**
 * Runs actions in chronological order under a simulated clock, so that the log and the past versions are in order.
 * An action may schedule later ones. An action scheduled after `endsAt` never runs, which leaves its record in progress.
 */
export function createTimeline(endsAt: Instant) {
  const pendingActions: { at: Instant; action: Action }[] = [];
  let currentTime = new Date(0).toISOString();

  /** `dayOffset` is relative to the day of `endsAt`: -1 is the day before. */
  const getDay = (dayOffset: number): Day => addDays(dayOf(endsAt, demoTimeZone), dayOffset);
  const scheduleAt = (at: Instant, action: Action): void => {
    if (at <= endsAt) pendingActions.push({ at, action });
  };
  const takeEarliest = () => pendingActions.sort((a, b) => a.at.localeCompare(b.at)).shift();

  const clock: Clock = {
    now() {
      currentTime = addMilliseconds(currentTime, 1);
      return currentTime;
    },
  };

  return {
    clock,
    endsAt,
    getDay,
    scheduleAt,
    scheduleOnDay: (dayOffset: number, time: string, action: Action) =>
      scheduleAt(atTime(getDay(dayOffset), time, demoTimeZone), action),
    scheduleAfterHours: (hours: number, action: Action) => scheduleAt(addHours(currentTime, hours), action),
    /** Schedules `action` in office hours, `days` after the running action. */
    scheduleAfterDays: (days: number, action: Action) =>
      scheduleAt(atTime(addDays(dayOf(currentTime, demoTimeZone), days), '10:20', demoTimeZone), action),
    async runActions(): Promise<void> {
      for (let next = takeEarliest(); next; next = takeEarliest()) {
        if (next.at > currentTime) currentTime = next.at;
        await next.action();
      }
    },
  };
}
