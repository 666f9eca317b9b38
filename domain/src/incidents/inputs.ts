import * as field from '../records/fields';
import { changesInput, type InputOf, input, pick } from '../records/input';
import { sendingFields } from '../records/report';
import { incidents } from './incident';

const reported = pick(incidents.own, [
  'occurredAt',
  'location',
  'type',
  'description',
  'peopleInvolved',
  'immediateActions',
  'reportable',
  'documentIds',
]);

export const incidentInput = input({ ...reported, ...sendingFields });
export type IncidentInput = InputOf<typeof incidentInput>;

export const incidentChanges = changesInput({
  ...reported,
  ...pick(incidents.own, ['status', 'awareAt']),
  /** Goes into the log entry. Needed to take "reportable" off or to correct `awareAt`. */
  reason: field.orEmpty(field.text('Reason', { max: 2000 })),
});
export type IncidentChanges = InputOf<typeof incidentChanges>;
