import { omitImportedFields } from '../imports/fields';
import * as field from '../records/fields';
import { changesInput, type InputOf, input } from '../records/input';
import { checkResults, improvements } from './improvement';

const { reference: _, ...editable } = omitImportedFields(improvements.own);

export const improvementInput = input(editable);
export type ImprovementInput = InputOf<typeof improvementInput>;

export const improvementChanges = changesInput(editable);
export type ImprovementChanges = InputOf<typeof improvementChanges>;

/** What is asked when the action is done. */
export const implementationInput = input({
  action: field.longText(editable.action.label),
  doneOn: field.date(editable.doneOn.label),
  checkDate: field.date(editable.checkDate.label),
});

/** What is asked at the later check. */
export const checkInput = input({
  result: field.choice(editable.result.label, checkResults),
  checkedOn: field.date(editable.checkedOn.label),
  checkNotes: editable.checkNotes,
});
