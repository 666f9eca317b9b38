import type { Duty, Task } from '../tasks/task';
import { addHours, type Instant } from '../time/dates';
import type { Incident } from './incident';

/** Something that the provider must give the regulator, and by when. */
export interface Deadline {
  duty: Duty;
  dueAt: Instant;
}

/** The deadlines that follow from an incident as it now stands. Each is kept as exactly one task. */
export const deadlinesOf = (incident: Pick<Incident, 'reportable' | 'awareAt'>): Deadline[] =>
  incident.reportable ? [{ duty: 'notify', dueAt: addHours(incident.awareAt, 24) }] : [];

/** What reporting answers beside the record: the task that it raised, though the reporter may not open it. */
export interface ReportConfirmation {
  notifyTask: Pick<Task, 'title' | 'dueAt' | 'dueDate'> | null;
}
