import { type ValuesOf, withBlanks } from '../records/fields';
import { invalid } from '../records/problem';
import { requireStep } from '../records/states';
import { addMonths, type Day } from '../time/dates';
import { type Improvement, improvementStatuses, improvements } from './improvement';
import type { ImprovementChanges, ImprovementInput } from './inputs';

type Values = ValuesOf<typeof improvements.own>;

/** Three months is long enough to show whether a change has worked. */
export const getDefaultCheckDate = (doneOn: Day) => addMonths(doneOn, 3);

function requireFindingFields({ obligationId, rating, dueDate }: Values): void {
  if (!obligationId) throw invalid('obligationId', 'Choose the standard that the finding is against.');
  if (!rating) throw invalid('rating', "Choose the auditor's rating.");
  if (!dueDate) throw invalid('dueDate', "Enter the auditor's due date.");
}

function requireDatesInOrder({ doneOn, checkDate, checkedOn }: Values, today: Day): void {
  if (doneOn && doneOn > today) throw invalid('doneOn', 'The action cannot be done in the future.');
  if (checkedOn && checkedOn > today) throw invalid('checkedOn', 'The check cannot be made in the future.');
  for (const [name, day] of Object.entries({ checkDate, checkedOn })) {
    if (doneOn && day && day < doneOn) throw invalid(name, 'The check cannot come before the action was done.');
  }
}

/** Clears the fields that do not apply to `source` and `status`. Throws a 400 for a missing field or invalid date. */
function normaliseAndValidate<V extends Values>(input: V, today: Day): V {
  const values = {
    ...input,
    ...(input.source !== 'audit' && { rating: null }),
    ...(input.status !== 'closed' && { checkedOn: null, result: null }),
    ...(input.status === 'open' && { doneOn: null }),
  };
  if (values.source === 'audit') requireFindingFields(values);
  requireDatesInOrder(values, today);
  if (values.status === 'implemented') values.checkDate ??= getDefaultCheckDate(values.doneOn ?? today);
  return values;
}

/** Accepts any `status`, for historical records. `doneOn` and `checkedOn` get no default. */
export function buildImprovement(input: ImprovementInput, today: Day): Omit<Values, 'reference'> {
  const { reference: _, ...values } = normaliseAndValidate(
    withBlanks(improvements.own, { ...input, reference: '' }),
    today,
  );
  return values;
}

/** `status` advances one step at a time or returns to `open`. Closing requires a `result`. */
export function changeImprovement(before: Improvement, changes: ImprovementChanges, today: Day): Improvement {
  const { status = before.status } = changes;
  if (status !== 'open') requireStep(improvementStatuses, before.status, status);
  const statusDefaults = {
    open: { checkDate: null, checkNotes: '' },
    implemented: { doneOn: today },
    closed: { checkedOn: today },
  }[status];
  const after = { ...before, ...(status !== before.status && statusDefaults), ...changes };
  if (status === 'closed' && !after.result && (before.status !== 'closed' || before.result)) {
    throw invalid('result', 'Say whether the improvement worked before closing it.');
  }
  return normaliseAndValidate(after, today);
}

/** The due date of the action or, once that is done, of the check. */
export const getNextDueDate = ({ status, dueDate, checkDate }: Improvement): Day | null =>
  ({ open: dueDate, implemented: checkDate, closed: null })[status];
