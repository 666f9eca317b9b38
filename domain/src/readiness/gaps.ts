import type { Document } from '../documents/document';
import { findingRatings, type Improvement } from '../improvements/improvement';
import type { Obligation } from '../obligations/obligation';
import type { Policy } from '../policies/policy';
import { type Readership, wordReadership } from '../policies/readership';
import type { Day } from '../time/dates';
import { formatDay } from '../time/format';

export const gapKinds = {
  no_owner: 'No owner',
  no_evidence: 'No evidence',
  evidence_expired: 'Evidence expired',
  review_overdue: 'Review overdue',
  policy_unapproved: 'Policy unapproved',
  policy_overdue: 'Policy review overdue',
  policy_unread: 'Policy unread',
  finding_open: 'Audit finding open',
} as const;

export type GapKind = keyof typeof gapKinds;

export interface Gap {
  kind: GapKind;
  /** What the records show, where the kind does not say it all. */
  detail: string;
  /** The record in which it is mended. */
  register: string;
  recordId: string;
}

/** The records around the obligations, as they stand on the day judged. */
export interface Surroundings {
  today: Day;
  /** Those who can own an obligation: the active managers. */
  managerIds: ReadonlySet<string>;
  documents: ReadonlyMap<string, Pick<Document, 'fileName' | 'uploadedAt' | 'expiresAt'>>;
  /** Each policy's standing version, by `seriesId`. */
  policies: ReadonlyMap<string, Pick<Policy, 'id' | 'seriesId' | 'title' | 'version' | 'status' | 'nextReviewDate'>>;
  /** By the id of each version in force. */
  readership: ReadonlyMap<string, Readership>;
  /** The audit findings that are not closed. */
  findings: readonly Pick<Improvement, 'id' | 'reference' | 'obligationId' | 'rating' | 'dueDate'>[];
}

type Finder = (obligation: Obligation, around: Surroundings) => Iterable<Gap>;

const gapIn =
  (register: string) =>
  ({ id }: { id: string }, kind: GapKind, detail = ''): Gap => ({ kind, detail, register, recordId: id });

const [obligationGap, policyGap, findingGap] = [gapIn('obligations'), gapIn('policies'), gapIn('improvements')];

function* ownerGaps(obligation: Obligation, { managerIds }: Surroundings) {
  if (!obligation.ownerId) yield obligationGap(obligation, 'no_owner');
  else if (!managerIds.has(obligation.ownerId)) {
    yield obligationGap(obligation, 'no_owner', 'Its owner is no longer an active manager');
  }
}

function* evidenceGaps(obligation: Obligation, { documents, today }: Surroundings) {
  const held = obligation.evidenceIds.flatMap((id) => documents.get(id) ?? []).filter(({ uploadedAt }) => uploadedAt);
  if (held.length === 0) yield obligationGap(obligation, 'no_evidence');
  for (const { fileName, expiresAt } of held) {
    if (expiresAt && expiresAt < today) {
      yield obligationGap(obligation, 'evidence_expired', `${fileName} expired ${formatDay(expiresAt)}`);
    }
  }
}

function* reviewGaps(obligation: Obligation, { today }: Surroundings) {
  const { reviewDate } = obligation;
  if (reviewDate && reviewDate < today)
    yield obligationGap(obligation, 'review_overdue', `Due ${formatDay(reviewDate)}`);
}

export const linkedPolicies = ({ policyIds }: Obligation, { policies }: Surroundings) =>
  policyIds.flatMap((seriesId) => policies.get(seriesId) ?? []);

function* policyGaps(obligation: Obligation, around: Surroundings) {
  for (const policy of linkedPolicies(obligation, around)) {
    const { id, title, status, nextReviewDate } = policy;
    if (status !== 'approved') {
      yield policyGap(policy, 'policy_unapproved', `${title} has no version in force`);
      continue;
    }
    if (nextReviewDate < around.today) {
      yield policyGap(policy, 'policy_overdue', `${title} was due ${formatDay(nextReviewDate)}`);
    }
    const read = around.readership.get(id);
    if (read && read.acknowledged < read.required) {
      yield policyGap(policy, 'policy_unread', `${title} is acknowledged by ${wordReadership(read)}`);
    }
  }
}

function* findingGaps({ id }: Obligation, { findings }: Surroundings) {
  for (const finding of findings.filter(({ obligationId }) => obligationId === id)) {
    const { reference, rating, dueDate } = finding;
    const detail = [reference, rating && findingRatings[rating].toLowerCase(), dueDate && `due ${formatDay(dueDate)}`];
    yield findingGap(finding, 'finding_open', detail.filter(Boolean).join(', '));
  }
}

const finders: readonly Finder[] = [findingGaps, ownerGaps, evidenceGaps, reviewGaps, policyGaps];

export const gapsOf = (obligation: Obligation, around: Surroundings): Gap[] =>
  finders.flatMap((find) => [...find(obligation, around)]);

/** `Review overdue: Due 5 Oct 2026` */
export const wordGap = ({ kind, detail }: Gap) => [gapKinds[kind], detail].filter(Boolean).join(': ');
