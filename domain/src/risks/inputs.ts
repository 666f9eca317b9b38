import { changesInput, type InputOf, input, pick } from '../records/input';
import { risks } from './risk';

const editable = pick(risks.own, [
  'title',
  'category',
  'likelihood',
  'consequence',
  'controls',
  'ownerId',
  'reviewDate',
  'status',
  'documentIds',
]);

export const riskInput = input(editable);
export type RiskInput = InputOf<typeof riskInput>;

export const riskChanges = changesInput(editable);
export type RiskChanges = InputOf<typeof riskChanges>;
