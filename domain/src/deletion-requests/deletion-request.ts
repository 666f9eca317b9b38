import * as field from '../records/fields';
import { everything, is } from '../records/filter';
import { changesInput, type InputOf, input, pick } from '../records/input';
import { invalid } from '../records/problem';
import { defineRegister, type RowOf } from '../records/register';
import type { Instant } from '../time/dates';
import { successorId } from '../users/inputs';
import { admins, everyone } from '../users/roles';

export const deletionStatuses = { pending: 'Pending', completed: 'Completed', rejected: 'Rejected' } as const;

export const deletionRequests = defineRegister(
  {
    userId: field.user('Requested by'),
    requestedAt: field.instant('Requested', { sort: true }),
    status: field.startingAs('pending', field.choice('Status', deletionStatuses, { sort: true })),
    reason: field.orEmpty(field.longText('Reason for rejecting', { max: 2000 })),
    decidedAt: field.optional(field.instant('Decided')),
    decidedBy: field.optional(field.user('Decided by')),
  },
  {
    name: 'deletion-requests',
    noun: { one: 'deletion request', many: 'deletion requests' },
    permissions: { read: everyone, create: everyone, update: admins, delete: [] },
    visibleTo: (viewer) => (viewer.role === 'admin' ? everything : is('userId', viewer.id)),
    defaultSort: '-requestedAt',
    titleOf: () => 'Deletion request',
  },
);

export type DeletionRequest = RowOf<typeof deletionRequests>;

export const deletionRequestInput = input({});

const decidedFields = pick(deletionRequests.own, ['status', 'reason']);
export const deletionDecision = changesInput({ ...decidedFields, successorId });
export type DeletionDecision = InputOf<typeof deletionDecision>;

/** The request once `userId` has decided it, or a refusal. */
export function decide(
  before: DeletionRequest,
  { status = 'pending', reason = '' }: DeletionDecision,
  userId: string,
  now: Instant,
): DeletionRequest {
  if (before.status !== 'pending') throw invalid('status', 'This request has already been decided.');
  if (status === 'pending') throw invalid('status', 'Choose whether to complete or reject the request.');
  if (status === 'rejected' && !reason) throw invalid('reason', 'Give a reason for rejecting the request.');
  if (status === 'completed' && reason) throw invalid('reason', 'Only a rejection takes a reason.');
  return { ...before, status, reason, decidedAt: now, decidedBy: userId };
}
