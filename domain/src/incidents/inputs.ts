import * as field from '../records/fields';
import { changesInput, type InputOf, input, pick } from '../records/input';
import { memoiseOnce } from '../records/memoise';
import { reasonField, sendingFields } from '../records/report';
import { listSchema } from '../records/schemas';
import { incidents } from './incident';
import { contactFields, mostContacts, reviewFields } from './review';

const reported = pick(incidents.own, [
  'occurredAt',
  'location',
  'type',
  'description',
  'peopleInvolved',
  'immediateActions',
  'reportable',
  'reportableUnsure',
  'concernsUserIds',
  'documentIds',
]);

export const incidentInput = input({ ...reported, ...sendingFields });
export type IncidentInput = InputOf<typeof incidentInput>;

/** A person who is new to the record comes without an id. */
const contactInput = input({ id: field.optional(field.id('Id')), ...contactFields });
export type ContactInput = InputOf<typeof contactInput>;

const { label } = reviewFields.contacts;
const contacts: field.Field<ContactInput[]> = {
  kind: 'json',
  label,
  getSchema: memoiseOnce(() => listSchema(label, contactInput, mostContacts)),
};

/** Asked at every review and never stored, since a phone call may have come days before the report. */
const awareAtConfirmed = field.yesNo('When the provider became aware');

/** Sending any of these is a review. */
export const reviewed = { awareAtConfirmed, category: incidents.own.category, ...reviewFields, contacts };

export const reviewInput = input({
  ...pick(incidents.own, ['reportable', 'reportableUnsure', 'awareAt']),
  ...reviewed,
  reason: reasonField,
});
export type ReviewInput = InputOf<typeof reviewInput>;

export const incidentEdit = input({ ...reported, reason: reasonField });

export const incidentChanges = changesInput({
  ...reported,
  ...reviewed,
  ...pick(incidents.own, ['status', 'awareAt']),
  /** Needed to take "reportable" off or to correct `awareAt`. */
  reason: reasonField,
});
export type IncidentChanges = InputOf<typeof incidentChanges>;
