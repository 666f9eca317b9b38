import { importedFields } from '../imports/fields';
import { derivedExclusions } from '../records/concerns';
import * as field from '../records/fields';
import { and, is, nothing, oneOf } from '../records/filter';
import { defineRegister, type RowOf } from '../records/register';
import {
  countsInStatistics,
  reportFields,
  reportPermissions,
  reportsInForce,
  reportsVisibleTo,
} from '../records/report';
import { seesRestricted } from '../users/roles';
import { reviewFields } from './review';

export const incidentStatuses = {
  reported: 'Reported',
  under_investigation: 'Under investigation',
  closed: 'Closed',
} as const;

/** The kinds of reportable incident in section 73Z(4) of the NDIS Act, in plain words. An allegation counts. */
export const reportableCategories = {
  death: 'A person with disability died',
  'serious-injury': 'Serious injury',
  'abuse-or-neglect': 'Abuse or neglect',
  'unlawful-contact-or-assault': 'Assault, or unlawful sexual or physical contact',
  'sexual-misconduct': 'Sexual misconduct, including grooming',
  'unauthorised-restrictive-practice': 'Restraint or seclusion without authorisation, or outside the support plan',
} as const;

export type ReportableCategory = keyof typeof reportableCategories;

const { reference, ...sharedFields } = reportFields;

const openIncidents = oneOf('status', ['reported', 'under_investigation']);

export const incidents = defineRegister(
  {
    reference,
    status: field.startingAs('reported', field.choice('Status', incidentStatuses, { sort: true })),
    occurredAt: field.instant('Date and time', { sort: true }),
    location: field.text('Location', { search: true, sort: true }),
    type: field.text('Type', { search: true, sort: true }),
    description: field.longText('What happened', { search: true }),
    peopleInvolved: field.orEmpty(field.text('People involved', { max: 1000, search: true })),
    immediateActions: field.orEmpty(field.longText('Immediate actions', { search: true })),
    reportable: field.yesNo('Reportable'),
    /** The reporter answered "Not sure". `reportable` stays true until a manager decides. */
    reportableUnsure: field.startingAs(false, field.yesNo('Not sure if reportable')),
    /** When the provider became aware. The regulator's clocks run from it. */
    awareAt: field.instant('Provider became aware'),
    complaintId: field.optional(field.link('Raised from complaint', 'complaints', { restricted: true })),
    reviewedAt: field.optional(field.instant('First reviewed', { restricted: true })),
    reviewedBy: field.optional(field.user('First reviewed by', { restricted: true })),
    category: field.optional(field.choice('Reportable category', reportableCategories, { restricted: true })),
    /** A manager has reviewed this imported incident while it was open, or recorded that it needs a new notice. */
    deadlinesEnabled: field.startingAs(false, field.yesNo('Deadlines enabled', { internal: true })),
    ...reviewFields,
    ...sharedFields,
    ...importedFields,
  },
  {
    name: 'incidents',
    noun: { one: 'incident', many: 'incidents' },
    referencePrefix: 'INC',
    permissions: reportPermissions,
    visibleTo: reportsVisibleTo,
    derived: [derivedExclusions],
    views: {
      open: () => openIncidents,
      // `reviewedAt` is restricted, so it must not affect a staff member's list.
      toReview: (_, viewer) =>
        seesRestricted(viewer) ? and(openIncidents, is('reportable', true), is('reviewedAt', null)) : nothing,
      counted: () => countsInStatistics,
    },
    inForce: reportsInForce('occurredAt'),
    reportedInFull: true,
    defaultSort: '-occurredAt',
    titleOf: (incident) => `${incident.reference} ${incident.type}`,
    summary: ['occurredAt', 'location', 'status', 'reportable'],
  },
);

export type Incident = RowOf<typeof incidents>;
