import {
  byEndOf,
  type Deadline,
  finalReportDeadline,
  firstNoticeDeadline,
  followUpDeadline,
  needsOneNoticeOnly,
  type Place,
} from '../deadlines/deadlines';
import { isImported } from '../records/report';
import type { Task } from '../tasks/task';
import { dayOf } from '../time/dates';
import type { Incident } from './incident';

/** Correcting one of these changes when a notice was due, even one that has been given. */
export const clockFields = ['reportable', 'awareAt', 'category', 'harm', 'state', 'finalReportDueOn'] as const;

/** All of an incident that its deadlines follow from. */
export const deadlineFields = [...clockFields, 'reviewedAt', 'finalReportRequired', 'deadlinesEnabled'] as const;

/** An imported incident's notices may have been given long ago, so it has no deadlines until a manager acts on it. */
export const isExemptFromDeadlines = (incident: Incident) => isImported(incident) && !incident.deadlinesEnabled;

type Notice = Pick<Task, 'duty' | 'noticeGivenAt'>;

function finalReportOf(incident: Incident, notices: readonly Notice[], place: Place): Deadline | null {
  if (!incident.finalReportRequired) return null;
  if (incident.finalReportDueOn) {
    const working = 'The date that the Commission set, as entered in the review.';
    return { duty: 'final_report', ...byEndOf(incident.finalReportDueOn, place.timeZone), working };
  }
  const fiveDayDuty = needsOneNoticeOnly(incident) ? 'notify' : 'follow_up';
  const givenAt = notices.find(({ duty }) => duty === fiveDayDuty)?.noticeGivenAt;
  return givenAt ? finalReportDeadline(dayOf(givenAt, place.timeZone), place) : null;
}

/** The deadlines that follow from an incident and the notices given so far. Each is kept as exactly one task. */
export function deadlinesOf(incident: Incident, notices: readonly Notice[], place: Place): Deadline[] {
  if (!incident.reportable || isExemptFromDeadlines(incident)) return [];
  const later = incident.reviewedAt ? [followUpDeadline(incident, place), finalReportOf(incident, notices, place)] : [];
  return [firstNoticeDeadline(incident, place), ...later.filter((deadline) => deadline !== null)];
}

/** What reporting answers beside the record: the task that it raised, though the reporter may not open it. */
export interface ReportConfirmation {
  notifyTask: Pick<Task, 'title' | 'dueAt' | 'dueDate'> | null;
}
