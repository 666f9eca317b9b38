import { reopenReport } from '../records/exceptions';
import { invalid } from '../records/problem';
import { type Author, takeStep } from '../records/report';
import { type Complaint, complaintStatuses } from './complaint';
import type { ComplaintChanges } from './inputs';

/** The complaint after a manager's edit, or a refusal. */
export function changeComplaint(
  before: Complaint,
  { reason: _, ...changes }: ComplaintChanges,
  author: Author,
): Complaint {
  const after = takeStep(complaintStatuses, before, { ...before, ...changes }, author);
  const reached = after.status === before.status ? undefined : after.status;
  // An imported complaint can be closed with no resolution on record, and must still be editable.
  const keepsResolution = before.resolution && ['resolved', 'closed'].includes(after.status);
  after.resolution ||= null;
  if (!after.resolution && (reached === 'resolved' || keepsResolution)) {
    throw invalid('resolution', 'Write the resolution first.');
  }
  if (reached === 'acknowledged') after.acknowledgedAt = author.now;
  if (reached === 'resolved') after.resolvedAt = author.now;
  return after;
}

/** Clears `resolvedAt`. Keeps `resolution` as the initial text of the next one. */
export const reopenComplaint = (complaint: Complaint, author: Author): Complaint => ({
  ...reopenReport(complaintStatuses, complaint, author),
  resolvedAt: null,
});

/** The `awareAt` of a linked incident: `receivedAt`, or `reportedAt` if a mistyped `receivedAt` is later than that. */
export const getAwareAt = ({ receivedAt, reportedAt }: Complaint) =>
  receivedAt < reportedAt ? receivedAt : reportedAt;
