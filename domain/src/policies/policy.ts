import * as field from '../records/fields';
import { and, atLeast, atMost, below, everything, type Filter, is, not, oneOf, or, related } from '../records/filter';
import { defineRegister, type RowOf } from '../records/register';
import type { Instant, Moment } from '../time/dates';
import { admins, everyone, managers, personnel, seesRestricted, type Viewer } from '../users/roles';
import { acknowledgements } from './acknowledgement';
import { audiences, meantFor, policyPositions, policyPositionsOf } from './audience';

export const policyStatuses = {
  draft: 'Draft',
  pending_approval: 'Pending approval',
  approved: 'Approved',
  archived: 'Archived',
} as const;

export type PolicyStatus = keyof typeof policyStatuses;

export const inForce = is('status', 'approved');

const unapproved = oneOf('status', ['draft', 'pending_approval']);

/** In force, meant for this viewer, and not acknowledged by them. */
export const toRead = ({ today, asAt }: Moment, viewer: Viewer): Filter =>
  and(
    inForce,
    meantFor(viewer, today, asAt),
    not(related('id', acknowledgements, 'policyId', is('userId', viewer.id), asAt)),
  );

/** Each version of a policy is a record of its own. */
export const policies = defineRegister(
  {
    title: field.text('Title', { search: true, sort: true }),
    version: acknowledgements.own.version,
    status: field.startingAs('draft', field.choice('Status', policyStatuses, { sort: true })),
    documentId: field.document('Policy file'),
    nextReviewDate: field.date('Next review date', { sort: true }),
    audience: field.startingAs('everyone', field.choice('Who must read it', audiences)),
    positions: field.list('Positions', field.text('Position')),
    whatChanged: field.orEmpty(field.longText('What changed', { max: 2000 })),
    /** The director's comment on sending it back. Approval clears it. */
    comment: field.orEmpty(field.longText('Comment', { max: 2000, restricted: true })),
    approvedBy: field.optional(field.user('Approved by')),
    approvedAt: field.optional(field.instant('Approved')),
    /** The day of approval, or the policy's own date where it was in force before it was entered here. */
    inForceFrom: field.optional(field.date('In force from')),
    archivedAt: field.optional(field.instant('Archived')),
    /** Shared by all versions of a policy: the id of the first one entered. */
    seriesId: field.id('Series', { internal: true }),
  },
  {
    name: 'policies',
    noun: { one: 'policy', many: 'policies' },
    permissions: {
      read: everyone,
      create: managers,
      update: managers,
      delete: managers,
      approve: admins,
      acknowledge: personnel,
    },
    visibleTo: (viewer) => (seesRestricted(viewer) ? everything : inForce),
    views: {
      // One version of each live policy: the one in force, or else the one under way.
      standing: ({ asAt }): Filter =>
        or(inForce, and(unapproved, not(related('seriesId', policies, 'seriesId', inForce, asAt)))),
      inForce: () => inForce,
      unapproved: () => unapproved,
      toApprove: () => is('status', 'pending_approval'),
      sentBack: () => and(is('status', 'draft'), not(is('comment', ''))),
      toRead,
      reviewOverdue: ({ today }) => and(inForce, below('nextReviewDate', today)),
    },
    inForce: ({ to, start }) => and(atMost('inForceFrom', to), or(inForce, atLeast('archivedAt', start))),
    derived: [{ table: policyPositions, rowsOf: policyPositionsOf }],
    defaultSort: 'title',
    titleOf: (policy) => policy.title,
    keyDates: [{ field: 'nextReviewDate', what: 'Policy review', where: inForce, restricted: true }],
    fullTitleOf: ({ title, version }) => `${title}, version ${version}`,
    summary: ['status', 'inForceFrom', 'nextReviewDate', 'documentId'],
  },
);

export type Policy = RowOf<typeof policies>;

/** A version as the API answers it: with the caller's own acknowledgement, and whether it waits for them. */
export type PolicyForViewer = Policy & { toRead: boolean; acknowledged: boolean; acknowledgedAt: Instant | null };
