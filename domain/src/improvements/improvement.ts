import { importedFields } from '../imports/fields';
import { matchHiddenReports } from '../records/concerns';
import * as field from '../records/fields';
import {
  and,
  atLeast,
  atMost,
  below,
  between,
  everything,
  type Filter,
  is,
  matchSparseRelation,
  not,
  oneOf,
  or,
} from '../records/filter';
import { defineRegister, type RowOf } from '../records/register';
import { managers, overseers, type Viewer } from '../users/roles';

export const improvementStatuses = { open: 'Open', implemented: 'Awaiting check', closed: 'Closed' } as const;

export const improvementSources = {
  incident: 'Incident',
  complaint: 'Complaint',
  risk: 'Risk',
  obligation: 'Obligation',
  audit: 'Audit finding',
  feedback: 'Feedback or suggestion',
  review: 'Internal review',
  other: 'Other',
} as const;

/** The registers from which an improvement can be raised, each with the field that then holds the link. */
export const origins = [
  { register: 'incidents', source: 'incident', field: 'incidentId' },
  { register: 'complaints', source: 'complaint', field: 'complaintId' },
  { register: 'risks', source: 'risk', field: 'riskId' },
  { register: 'obligations', source: 'obligation', field: 'obligationId' },
] as const;

export const findingRatings = {
  major: 'Major non-conformity',
  minor: 'Minor non-conformity',
  observation: 'Observation',
} as const;

export const checkResults = { worked: 'Worked', partly: 'Partly worked', failed: 'Did not work' } as const;

const [toDo, toCheck] = [is('status', 'open'), is('status', 'implemented')];

const notClosed = oneOf('status', ['open', 'implemented']);

/** A finding stays open until someone has checked what was done about it. */
export const openFindings = and(is('source', 'audit'), notClosed);

const listHiddenLinkFilters = (userId: string) =>
  ['incidentId', 'complaintId'].map((linkField) => matchHiddenReports(linkField, userId));

/** Matches improvements that are linked to a report which excludes `userId`. */
export const matchHiddenImprovements = (userId: string): Filter => or(...listHiddenLinkFilters(userId));

/** An improvement describes its linked report, so it is hidden with it. The current link applies to past versions too. */
export function omitHiddenImprovements(improvementIdField: string, viewer: Viewer): Filter {
  if (viewer.role === 'auditor') return everything;
  // One condition for each link, so that the store starts from the few exclusions and not from every improvement.
  return and(
    ...listHiddenLinkFilters(viewer.id).map((filter) =>
      not(matchSparseRelation(improvementIdField, improvements, 'id', filter)),
    ),
  );
}

export const improvements = defineRegister(
  {
    reference: field.text('Reference', { search: true, sort: true }),
    title: field.text('Title', { search: true, sort: true }),
    status: field.startingAs('open', field.choice('Status', improvementStatuses, { sort: true })),
    source: field.startingAs('other', field.choice('Source', improvementSources, { sort: true })),
    incidentId: field.optional(field.link('Incident', 'incidents')),
    complaintId: field.optional(field.link('Complaint', 'complaints')),
    riskId: field.optional(field.link('Risk', 'risks')),
    /** For an audit finding, the standard that it was made against. */
    obligationId: field.optional(field.link('Standard or obligation', 'obligations')),
    rating: field.optional(field.choice("Auditor's rating", findingRatings)),
    cause: field.orEmpty(field.longText('Cause', { search: true })),
    action: field.orEmpty(field.longText('Action', { search: true })),
    ownerId: field.optional(field.user('Owner', { roles: managers })),
    /** For an audit finding, the auditor's. */
    dueDate: field.optional(field.date('Due date', { sort: true })),
    evidenceIds: field.list('Evidence', field.document('Evidence')),
    doneOn: field.optional(field.date('Action done')),
    checkDate: field.optional(field.date('Check due', { sort: true })),
    checkedOn: field.optional(field.date('Checked')),
    result: field.optional(field.choice('Result of the check', checkResults)),
    checkNotes: field.orEmpty(field.longText('How it was checked', { search: true })),
    ...importedFields,
  },
  {
    name: 'improvements',
    noun: { one: 'improvement', many: 'improvements' },
    referencePrefix: 'IMP',
    permissions: { read: overseers, create: managers, update: managers, delete: managers },
    visibleTo: (viewer) => omitHiddenImprovements('id', viewer),
    views: {
      notClosed: () => notClosed,
      overdue: ({ today }) => and(toDo, below('dueDate', today)),
      checkOverdue: ({ today }) => and(toCheck, below('checkDate', today)),
      openFindings: () => openFindings,
    },
    inForce: ({ from, to, end }) =>
      or(
        and(atMost('createdAt', end), or(notClosed, atLeast('checkedOn', from))),
        between('doneOn', from, to),
        between('checkedOn', from, to),
      ),
    defaultSort: '-reference',
    titleOf: ({ reference, title }) => `${reference} ${title}`,
    keyDates: [
      { field: 'dueDate', what: 'Improvement due', where: toDo },
      { field: 'checkDate', what: 'Improvement check', where: toCheck },
    ],
    summary: ['source', 'status', 'ownerId', 'dueDate', 'result'],
  },
);

export type Improvement = RowOf<typeof improvements>;
