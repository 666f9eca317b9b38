import { importedFields } from '../imports/fields';
import { derivedExclusions } from '../records/concerns';
import { formatExcerpt } from '../records/excerpt';
import * as field from '../records/fields';
import { and, below, is, oneOf, or } from '../records/filter';
import { defineRegister, type RowOf } from '../records/register';
import {
  countsInStatistics,
  reportFields,
  reportPermissions,
  reportsInForce,
  reportsVisibleTo,
} from '../records/report';
import type { Day } from '../time/dates';

export const complaintStatuses = {
  received: 'Received',
  acknowledged: 'Acknowledged',
  investigating: 'Investigating',
  resolved: 'Resolved',
  closed: 'Closed',
} as const;

export type ComplaintStatus = keyof typeof complaintStatuses;

export const unresolvedStatuses: readonly ComplaintStatus[] = ['received', 'acknowledged', 'investigating'];

export const matchLateToAcknowledge = (today: Day) => and(is('status', 'received'), below('acknowledgeBy', today));
export const matchLateToResolve = (today: Day) => and(oneOf('status', unresolvedStatuses), below('resolveBy', today));

export const channels = {
  verbal: 'In person',
  written: 'In writing',
  email: 'E-mail',
  phone: 'Phone',
  other: 'Other',
} as const;

export const excerptOf = ({ summary }: { summary: string }) => formatExcerpt(summary);

const { reference, ...sharedFields } = reportFields;

export const complaints = defineRegister(
  {
    reference,
    status: field.startingAs('received', field.choice('Status', complaintStatuses, { sort: true })),
    receivedAt: field.instant('Received', { sort: true }),
    channel: field.choice('Channel', channels, { sort: true }),
    complainantKind: field.text('Complainant kind', { search: true, sort: true }),
    // Anyone may complain anonymously.
    complainantName: field.orEmpty(field.text("Complainant's name", { search: true })),
    complainantContact: field.orEmpty(field.text("Complainant's contact details", { max: 500 })),
    summary: field.longText('Summary', { search: true }),
    outcomeSought: field.orEmpty(field.longText('Outcome sought', { search: true })),
    acknowledgeBy: field.optional(field.date('Acknowledge by')),
    resolveBy: field.optional(field.date('Resolve by')),
    acknowledgedAt: field.optional(field.instant('Acknowledged')),
    resolution: field.optional(field.longText('Resolution', { search: true, restricted: true })),
    resolvedAt: field.optional(field.instant('Resolved')),
    ...sharedFields,
    ...importedFields,
  },
  {
    name: 'complaints',
    noun: { one: 'complaint', many: 'complaints' },
    referencePrefix: 'CMP',
    permissions: reportPermissions,
    visibleTo: reportsVisibleTo,
    derived: [derivedExclusions],
    views: {
      open: () => oneOf('status', [...unresolvedStatuses, 'resolved']),
      late: ({ today }) => or(matchLateToAcknowledge(today), matchLateToResolve(today)),
      counted: () => countsInStatistics,
    },
    inForce: reportsInForce('receivedAt'),
    reportedInFull: true,
    defaultSort: '-receivedAt',
    summary: ['receivedAt', 'status', 'channel', 'resolvedAt'],
    keyDates: [
      { field: 'acknowledgeBy', what: 'Complaint to acknowledge', where: is('status', 'received'), restricted: true },
      {
        field: 'resolveBy',
        what: 'Complaint to resolve',
        where: oneOf('status', unresolvedStatuses),
        restricted: true,
      },
    ],
    titleOf: (complaint) => `${complaint.reference} ${excerptOf(complaint)}`,
  },
);

export type Complaint = RowOf<typeof complaints>;

/** What forms offer first. Any other kind can be typed. */
export const complainantKinds = [
  'Participant',
  'Family member or carer',
  'Advocate or guardian',
  'Worker',
  'Another provider',
  'Member of the public',
  'Anonymous',
];
