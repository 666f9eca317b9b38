import * as field from '../records/fields';
import { changesInput, type InputOf, input, pick } from '../records/input';
import { reasonField, sendingFields } from '../records/report';
import { complainantKinds, complaints } from './complaint';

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

export const publicComplaintInput = input({
  summary: field.longText('What happened', { max: 10_000 }),
  outcomeSought: field.orEmpty(field.longText('What you would like us to do', { max: 2000 })),
  complainantKind: field.optional(
    field.choice('Who you are', Object.fromEntries(complainantKinds.map((kind) => [kind, kind]))),
  ),
  complainantName: field.orEmpty(field.text('Your name')),
  complainantContact: field.orEmpty(field.text('How we can contact you', { max: 500 })),
});
export type PublicComplaintInput = InputOf<typeof publicComplaintInput>;
