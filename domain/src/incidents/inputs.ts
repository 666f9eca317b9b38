import { changesInput, type InputOf, input, pick } from '../records/input';
import { reasonField, sendingFields } from '../records/report';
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

export const incidentInput = input({ ...reported, ...pick(incidents.own, ['reportableUnsure']), ...sendingFields });
export type IncidentInput = InputOf<typeof incidentInput>;

export const incidentChanges = changesInput({
  ...reported,
  ...pick(incidents.own, ['status', 'awareAt']),
  /** Needed to take "reportable" off or to correct `awareAt`. */
  reason: reasonField,
});
export type IncidentChanges = InputOf<typeof incidentChanges>;
