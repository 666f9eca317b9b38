import * as field from '../records/fields';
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
  'concernsUserIds',
  'documentIds',
]);

export const complaintInput = input({ ...logged, ...sendingFields });
export type ComplaintInput = InputOf<typeof complaintInput>;

const resolution = field.longText(complaints.own.resolution.label);
const editable = { ...logged, resolution: field.orEmpty(resolution), reason: reasonField };

export const resolutionInput = input({ resolution });
export const complaintEdit = input(editable);

export const complaintChanges = changesInput({ ...editable, status: complaints.own.status });
export type ComplaintChanges = InputOf<typeof complaintChanges>;
