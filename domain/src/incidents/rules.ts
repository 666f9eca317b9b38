import { invalid } from '../records/problem';
import { requireStep } from '../records/states';
import type { Instant } from '../time/dates';
import { type Incident, incidentStatuses } from './incident';
import type { IncidentChanges } from './inputs';

/** The incident after a manager's edit, or a refusal. */
export function changeIncident(before: Incident, { reason, ...changes }: IncidentChanges, now: Instant): Incident {
  const after = { ...before, ...changes };
  if (changes.reportable !== undefined) after.reportableUnsure = false;
  requireStep(incidentStatuses, before.status, after.status);
  if (before.reportable && !after.reportable && !reason) {
    throw invalid('reason', 'Give the reason why this incident is not reportable.');
  }
  if (after.awareAt !== before.awareAt) {
    if (after.awareAt > now) throw invalid('awareAt', 'The time the provider became aware cannot be in the future.');
    if (!reason) throw invalid('reason', 'Give the reason for correcting when the provider became aware.');
  }
  if (after.status !== 'closed' || before.status === 'closed') return after;
  if (after.notes.length === 0) throw invalid('status', 'Add an investigation note first.');
  return { ...after, closedAt: now };
}
