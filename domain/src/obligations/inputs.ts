import * as field from '../records/fields';
import { changesInput, type InputOf, input, pick } from '../records/input';
import { obligations } from './obligation';

const editable = pick(obligations.own, [
  'module',
  'title',
  'requirement',
  'status',
  'ownerId',
  'reviewDate',
  'evidenceIds',
  'policyIds',
  'riskIds',
]);

export const obligationInput = input(editable);
export type ObligationInput = InputOf<typeof obligationInput>;

export const obligationChanges = changesInput(editable);
export type ObligationChanges = InputOf<typeof obligationChanges>;

export const assignmentInput = input({
  obligationIds: field.list('Obligations', field.id('Obligation')),
  ownerId: field.user('Owner'),
  reviewDate: obligations.own.reviewDate,
});
export type AssignmentInput = InputOf<typeof assignmentInput>;
