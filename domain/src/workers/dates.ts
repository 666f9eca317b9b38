import { invalid } from '../records/problem';
import type { Day } from '../time/dates';

type MaybeDay = Day | null | undefined;

export function requireNotFuture(name: string, label: string, day: MaybeDay, today: Day): void {
  requireInOrder(name, day, today, `${label} cannot be in the future.`);
}

export function requireInOrder(name: string, first: MaybeDay, last: MaybeDay, message: string): void {
  if (first && last && last < first) throw invalid(name, message);
}
