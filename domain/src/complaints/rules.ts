import { invalid } from '../records/problem';
import { requireStep } from '../records/states';
import type { Instant } from '../time/dates';
import { type Complaint, complaintStatuses } from './complaint';
import type { ComplaintChanges } from './inputs';

/** The complaint after a manager's edit, or a refusal. */
export function changeComplaint(
  before: Complaint,
  { reason: _, ...changes }: ComplaintChanges,
  now: Instant,
): Complaint {
  const after = { ...before, ...changes };
  requireStep(complaintStatuses, before.status, after.status);
  const reached = after.status === before.status ? undefined : after.status;
  const losesResolution = before.resolution && ['resolved', 'closed'].includes(after.status);
  if (!after.resolution && (reached === 'resolved' || losesResolution)) {
    throw invalid('resolution', 'Write the resolution first.');
  }
  if (reached === 'acknowledged') after.acknowledgedAt = now;
  if (reached === 'resolved') after.resolvedAt = now;
  if (reached === 'closed') after.closedAt = now;
  return after;
}
