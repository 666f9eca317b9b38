import * as field from '../records/fields';
import { oneOf } from '../records/filter';
import { defineRegister, type RowOf } from '../records/register';
import { reportFields, reportPermissions, reportsVisibleTo } from '../records/report';

export const incidentStatuses = {
  reported: 'Reported',
  under_investigation: 'Under investigation',
  closed: 'Closed',
} as const;

export type IncidentStatus = keyof typeof incidentStatuses;

const { reference, ...sharedFields } = reportFields;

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
    /** When the provider became aware. The regulator's clocks run from it. */
    awareAt: field.instant('Provider became aware'),
    ...sharedFields,
  },
  {
    name: 'incidents',
    noun: { one: 'incident', many: 'incidents' },
    referencePrefix: 'INC',
    permissions: reportPermissions,
    visibleTo: reportsVisibleTo,
    views: { open: () => oneOf('status', ['reported', 'under_investigation']) },
    defaultSort: '-occurredAt',
    titleOf: (incident) => `${incident.reference} ${incident.type}`,
  },
);

export type Incident = RowOf<typeof incidents>;
