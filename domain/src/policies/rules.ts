import { invalid } from '../records/problem';
import { requireStep } from '../records/states';
import { addMonths, type Day, type Instant, type Moment } from '../time/dates';
import { distinctPositions } from './audience';
import type { Confirmation, PolicyChanges, PolicyInput, VersionInput } from './inputs';
import { type Policy, type PolicyStatus, policyStatuses } from './policy';

/** No law sets an interval. A year is what forms offer first. */
export const usualReviewDate = (today: Day) => addMonths(today, 12);

/** Whether the version can still be edited or deleted. */
export const isUnapproved = ({ status }: Pick<Policy, 'status'>) => status === 'draft' || status === 'pending_approval';

export const readOnlyMessage = ({ status }: Pick<Policy, 'status'>) =>
  `An ${status} policy is read-only. Start a new version to change it.`;

/** Submitting is the one move that a compliance manager makes. Approving, sending back and archiving are a director's. */
export const takesDirector = (from: PolicyStatus, to: PolicyStatus = from) => to !== from && to !== 'pending_approval';

/** Positions are named when, and only when, they are who must read it. */
export function settleAudience<P extends Pick<PolicyInput, 'audience' | 'positions'>>(policy: P): P {
  if (policy.audience !== 'positions') return { ...policy, positions: [] };
  if (!policy.positions?.length) throw invalid('positions', 'Choose at least one position.');
  return { ...policy, positions: distinctPositions(policy.positions) };
}

export const archived = (policy: Policy, now: Instant): Policy => ({ ...policy, status: 'archived', archivedAt: now });

const approved = (policy: Policy, directorId: string, { now, today }: Moment): Policy => ({
  ...policy,
  status: 'approved',
  comment: '',
  approvedBy: directorId,
  approvedAt: now,
  inForceFrom: policy.inForceFrom ?? today,
});

/** The version after an edit or a move, or a refusal. */
export function changePolicy(before: Policy, changes: PolicyChanges, userId: string, moment: Moment): Policy {
  const { updatedAt: _, status = before.status, comment, ...content } = changes;
  if (!isUnapproved(before)) {
    const onlyArchives = before.status === 'approved' && status === 'archived' && Object.keys(content).length === 0;
    if (onlyArchives) return archived(before, moment.now);
    throw invalid('status', readOnlyMessage(before));
  }
  const after = settleAudience({ ...before, ...content, status });
  if (before.status === 'pending_approval' && status === 'draft') {
    if (!comment) throw invalid('comment', 'Say what needs to change.');
    return { ...after, comment };
  }
  if (comment) throw invalid('comment', 'A comment goes only with sending a version back.');
  requireStep(policyStatuses, before.status, status);
  return status === 'approved' ? approved(after, userId, moment) : after;
}

/** The draft that follows a policy's latest version. Only one version is ever under way. */
export function nextVersion(latest: Policy, given: VersionInput, today: Day) {
  if (isUnapproved(latest)) {
    throw invalid('id', `Version ${latest.version} is not approved yet. Finish or delete it before starting another.`);
  }
  return settleAudience({
    seriesId: latest.seriesId,
    version: latest.version + 1,
    title: given.title ?? latest.title,
    documentId: given.documentId ?? latest.documentId,
    nextReviewDate: given.nextReviewDate ?? usualReviewDate(today),
    audience: given.audience ?? latest.audience,
    positions: given.positions ?? latest.positions,
    whatChanged: given.whatChanged,
  });
}

/** Only a policy's first entry can have been in force before it was entered. Later versions go through approval. */
export const canBeConfirmed = (policy: Pick<Policy, 'id' | 'seriesId' | 'status'>) =>
  isUnapproved(policy) && policy.id === policy.seriesId;

/** A draft as the version already in force. The director's approval keeps its true time. */
export function confirmPolicy(before: Policy, given: Confirmation, directorId: string, moment: Moment): Policy {
  if (!canBeConfirmed(before)) {
    throw invalid('title', `"${before.title}" already has an approved version, so it cannot be confirmed this way.`);
  }
  if (given.inForceFrom > moment.today) {
    throw invalid('inForceFrom', `"${given.title}" cannot already be in force from a day in the future.`);
  }
  if (given.nextReviewDate < given.inForceFrom) {
    throw invalid('nextReviewDate', `The next review of "${given.title}" cannot be before it came into force.`);
  }
  return approved({ ...before, ...given }, directorId, moment);
}
