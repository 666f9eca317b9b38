import { type ValuesOf, withBlanks } from '../records/fields';
import { invalid } from '../records/problem';
import { requireStep } from '../records/states';
import { addMonths, type Day } from '../time/dates';
import { type Improvement, improvementStatuses, improvements } from './improvement';
import type { ImprovementChanges, ImprovementInput } from './inputs';

type Values = ValuesOf<typeof improvements.own>;

/** Long enough for a change to show whether it holds. */
export const usualCheckDate = (doneOn: Day) => addMonths(doneOn, 3);

function requireWholeFinding({ obligationId, rating, dueDate }: Values): void {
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

/** Drops what does not belong to its source and status, and refuses what is missing or out of order. */
function settled<V extends Values>(given: V, today: Day): V {
  const values = {
    ...given,
    ...(given.source !== 'audit' && { rating: null }),
    ...(given.status !== 'closed' && { checkedOn: null, result: null }),
    ...(given.status === 'open' && { doneOn: null }),
  };
  if (values.source === 'audit') requireWholeFinding(values);
  requireDatesInOrder(values, today);
  if (values.status === 'implemented') values.checkDate ??= usualCheckDate(values.doneOn ?? today);
  return values;
}

/** An old one can be entered at any status, and no date is made up for it. */
export function newImprovement(input: ImprovementInput, today: Day): Omit<Values, 'reference'> {
  const { reference: _, ...values } = settled(withBlanks(improvements.own, { ...input, reference: '' }), today);
  return values;
}

/** It moves a step at a time, and closes only on a check. It can be reopened, since a remedy can fail. */
export function changeImprovement(before: Improvement, changes: ImprovementChanges, today: Day): Improvement {
  const { status = before.status } = changes;
  if (status !== 'open') requireStep(improvementStatuses, before.status, status);
  const onArrival = {
    open: { checkDate: null, checkNotes: '' },
    implemented: { doneOn: today },
    closed: { checkedOn: today },
  }[status];
  const after = { ...before, ...(status !== before.status && onArrival), ...changes };
  if (status === 'closed' && !after.result && (before.status !== 'closed' || before.result)) {
    throw invalid('result', 'Say whether the improvement worked before closing it.');
  }
  return settled(after, today);
}
