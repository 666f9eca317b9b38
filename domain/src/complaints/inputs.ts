import { changesInput, type InputOf, input, pick } from '../records/input';
import { reasonField, sendingFields } from '../records/report';
import { complaints } from './complaint';

const logged = pick(complaints.own, [
  'receivedAt',
  'channel',
  'complainantKind',
  'complainantName',
  'complainantContact',
  'summary',
  'outcomeSought',
  'documentIds',
]);

export const complaintInput = input({ ...logged, ...sendingFields });
export type ComplaintInput = InputOf<typeof complaintInput>;

export const complaintChanges = changesInput({
  ...logged,
  ...pick(complaints.own, ['status', 'resolution']),
  reason: reasonField,
});
export type ComplaintChanges = InputOf<typeof complaintChanges>;
