import { invalid } from '../records/problem';
import type { Day } from '../time/dates';
import type { ConflictInput } from './inputs';

/** Returns `conflict`, or throws a 400. Any `endedOn` removes it from the `current` view, so none may be after `today`. */
export function validateConflict<C extends ConflictInput>(conflict: C, today: Day): C {
  const { declaredOn, endedOn } = conflict;
  if (declaredOn && declaredOn > today) throw invalid('declaredOn', 'It cannot be declared in the future.');
  if (endedOn && endedOn > today) throw invalid('endedOn', 'Enter the end date once the conflict has ended.');
  if (declaredOn && endedOn && endedOn < declaredOn) throw invalid('endedOn', 'It cannot end before it was declared.');
  return conflict;
}
