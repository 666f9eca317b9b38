import { reopenReport } from '../records/exceptions';
import { invalid } from '../records/problem';
import { type Author, isImported, takeStep } from '../records/report';
import { type Incident, incidentStatuses } from './incident';
import { type ContactInput, type IncidentChanges, reviewed } from './inputs';

export const needsNote = 'Add an investigation note first.';

type Clock = Pick<Incident, 'reportable' | 'awareAt'>;

/** A change that withdraws a deadline or restarts its clock must say why. */
export function reasonAskedFor(before: Clock, after: Clock): string | undefined {
  if (before.reportable && !after.reportable) return 'Give the reason why this incident is not reportable.';
  if (after.awareAt !== before.awareAt) return 'Give the reason for correcting when the provider became aware.';
  return undefined;
}

export const isReview = (changes: Partial<IncidentChanges>) => Object.keys(changes).some((name) => name in reviewed);

/** A person keeps their id only if the record already holds it, so that no two rows can share one. */
function withIds(given: ContactInput[], before: Incident, { newId }: Author): Incident['contacts'] {
  const unclaimed = new Set(before.contacts.map(({ id }) => id));
  return given.map(({ id, name, part, contact = '' }) => ({
    id: id && unclaimed.delete(id) ? id : newId(),
    name,
    part,
    contact,
  }));
}

const hasNewDuty = (before: Incident, after: Incident) =>
  (after.reportable && !before.reportable) || (after.finalReportRequired && !before.finalReportRequired);

/** The incident after a manager's edit or review, or a refusal. */
export function changeIncident(before: Incident, given: IncidentChanges, author: Author): Incident {
  const { reason, contacts, awareAtConfirmed: _, ...changes } = given;
  const after = takeStep(incidentStatuses, before, { ...before, ...changes }, author);
  if (contacts) after.contacts = withIds(contacts, before, author);
  if (after.contacts.some(({ part }) => part === 'witness')) after.unwitnessed = false;
  if (changes.reportableUnsure) after.reportable = true;
  else if (changes.reportable !== undefined) after.reportableUnsure = false;
  if (!before.reviewedAt && isReview(given)) Object.assign(after, { reviewedAt: author.now, reviewedBy: author.id });
  const isOpenReview = before.status !== 'closed' && isReview(given);
  if (isImported(before) && (isOpenReview || hasNewDuty(before, after))) after.deadlinesEnabled = true;

  if (after.awareAt !== before.awareAt && after.awareAt > author.now) {
    throw invalid('awareAt', 'The time the provider became aware cannot be in the future.');
  }
  const asked = reasonAskedFor(before, after);
  if (asked && !reason) throw invalid('reason', asked);
  if (after.status === 'closed' && before.status !== 'closed' && after.notes.length === 0) {
    throw invalid('status', needsNote);
  }
  return after;
}

export const reopenIncident = (incident: Incident, author: Author) => reopenReport(incidentStatuses, incident, author);
