import { invalid } from './problem';

/** Statuses in the order in which a record passes through them, each with its name for people. */
export type Steps<S extends string> = Readonly<Record<S, string>>;

function nextStep<S extends string>(steps: Steps<S>, from: S): S | undefined {
  const order = Object.keys(steps) as S[];
  return order[order.indexOf(from) + 1];
}

/** A status stays as it is, or moves one step forward. */
export function requireStep<S extends string>(steps: Steps<S>, from: S, to: S): void {
  const next = nextStep(steps, from);
  if (to === from || to === next) return;
  throw invalid(
    'status',
    next
      ? `The status can only move from "${steps[from]}" to "${steps[next]}".`
      : `The status cannot change once it is "${steps[from]}".`,
  );
}
