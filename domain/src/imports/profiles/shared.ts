import * as field from '../../records/fields';
import type { Column, Draft, FieldHints, ImportContext } from '../profile';
import { hasFraction, isBlank, quoteCell } from '../text';

/** Whether the row is from the product's own export. */
export const isExport = (draft: Draft) => draft.hasColumn('sourceId');

export const isProseColumn = ({ samples }: Column) =>
  hasFraction(samples, 0.6, (text) => text.split(' ', 4).length === 4);

/** Hints for a text field whose values identify it. */
export const createPatternHints = (pattern: RegExp): FieldHints => ({
  pattern,
  recogniseColumn: ({ samples }) => hasFraction(samples, 0.6, (text) => text.length < 40 && pattern.test(text)),
});

export const closedValues = `closed, close, closed out, complete, completed, done, finalised, finalized, finished, signed off, archived,
  concluded, no further action, nfa`;

export const inProgressValues =
  'in progress, progressing, in process, underway, under way, ongoing, on going, wip, started, commenced, working on it, in train, in hand';

/** A status such as "Awaiting manager review", which no one has acted on yet. */
export const awaitingReviewPattern =
  /^(pending|draft)$|^(awaiting|pending|waiting|needs?|for|to be|not yet)\b.*\b(review(ed)?|triaged?|assess(ment|ed)|allocat(ion|ed))$/;

/** A status such as "Waiting on family", for work that has begun and is not finished. */
export const waitingPattern =
  /^(awaiting|pending(?= )|waiting|with|referred|on hold|ready|re ?opened)\b(?!.*\b(review(ed)?|triaged?|assess(ment|ed)|allocat(ion|ed))$)/;

/** The "Yes - " of "Yes - 5/2/26", in a column for the date of a step. */
export const stepDatePrefix = /^(yes|y|sent|done|closed|completed?|resolved|acknowledged)\b[\s,:(–-]*(on )?(?=\d)/i;

export const ownerHints: FieldHints = {
  headings: `owner, responsible person, responsible officer, responsible manager, responsible, responsibility,
    assigned to, assignee, allocated to, accountable, accountability, by whom, by who, =assigned, =who, =lead,
    =manager, =officer, managed by, owned by, action by, =person, =staff, =staff member, =delegate, person in charge,
    custodian, =allocated, who doing, monitored by`,
  keywords: 'owns, in charge, who manage, who look after, sponsor',
};

export const reviewDateHints: FieldHints = {
  headings: `next review date, next review, review due, review date, review by, to be reviewed, next due, next check,
    next assessment, reassessment date, =review, =due date, =due, ~target date, ~follow up date, ~monitoring date`,
  keywords: 'review, next, reassess, revisit, recheck, check again, look again',
  excludedWords: 'last, previous, prior, completed, frequency, recent',
};

export const dueDateHints: FieldHints = {
  headings: `due date, due, deadline, next due, target date, target completion, by when, complete by, required by,
    needed by, expected completion, planned completion, proposed completion, scheduled date, =timeframe, =timeline,
    =target, =when, =end date, =finish date`,
  keywords: 'target, finish, expected',
  excludedWords: 'check, review, last, actual',
};

export const closedAtHints: FieldHints = {
  headings: `date closed, closure date, close date, close out date, closed out, date finalised, date completed,
    completion date, sign off date, date signed off, date concluded, =closed, =closure, =finalised, =completed`,
  keywords: 'closed, signed off, sign off',
  datePrefix: stepDatePrefix,
  excludedWords: 'target, expected, due, form, report, planned, proposed, estimated, deadline',
  blankPattern: /^(open|still open|ongoing|not yet|not closed|no)$/i,
  isPast: true,
};

export const statusHeadings = 'status, current status, open closed, =stage, =state, =progress, =where up to';

export const statusKeywords = 'stage, state, progress, workflow';

/** A yes-or-no column such as "Closed?", which stands in for a status column. */
export const closedFlagField = field.optional(field.yesNo('Finished (yes or no)'));

export const closedFlagHints: FieldHints = {
  headings:
    '=closed, =closed out, =complete, =completed, =done, =finalised, =finished, =resolved, =actioned, =sorted, =signed off, =matter closed, =file closed',
  values: { true: 'done, closed, complete, completed', false: 'not yet, open, ongoing, in progress' },
};

export const notesField = field.optional(field.longText('Investigation notes'));

/**
 * Sets a missing status to the first of `evidence` whose key has a value, or else to `initial`.
 * Each entry of `evidence` is a target key and the status that it implies. A closed section counts as `isClosed`.
 */
export function deriveStatus(
  draft: Draft,
  labels: Readonly<Record<string, string>>,
  initial: string,
  evidence: Readonly<Record<string, string>>,
): void {
  if (draft.values.status || draft.isRejected('status')) return;
  const section = draft.getClosedSection();
  if (section && evidence.isClosed && !draft.getText('isClosed')) {
    draft.values.status = evidence.isClosed;
    draft.addNotice('status', `It is under ${quoteCell(section)}, so it is saved as "${labels[evidence.isClosed]}".`);
    return;
  }
  const status = Object.entries(evidence).find(([key]) => draft.values[key])?.[1] ?? initial;
  draft.values.status = status;
  if (draft.hasColumn('status'))
    draft.addNotice('status', `No status is given, so it is saved as "${labels[status]}".`);
}

/** Moves the date `key` to `otherColumns` unless the record has one of `statuses`. */
export function clearUnlessStatus(draft: Draft, key: string, statuses: readonly string[]): void {
  const { status } = draft.values;
  if (!draft.values[key] || !status || statuses.includes(status as string)) return;
  draft.values[key] = null;
  draft.keepSource(key);
  draft.addNotice(key, `${quoteCell(draft.getText(key))} does not fit the status, so it is kept under Other columns.`);
}

/** Converts the text of `notes` to one note, written by the importing user. */
export function deriveNotes({ values }: Draft, { now, userId }: ImportContext): void {
  const text = (values.notes ?? '') as string;
  values.notes = isBlank(text) ? [] : [{ at: now, userId, text }];
}

/** Uses the value of `sourceKey` for a required text field that has no column. */
export function copyIfMissing(draft: Draft, key: string, sourceKey: string, transform = (text: string) => text): void {
  const source = draft.values[sourceKey];
  if (!draft.values[key] && !draft.isRejected(key) && typeof source === 'string') draft.values[key] = transform(source);
}

/** A status column in a register whose records have an end date instead of a status. */
export const currentFlagField = field.optional(field.yesNo('Still current (yes or no)'));

export const currentFlagHints: FieldHints = {
  headings: '=employment status, =active, =status, =current, =currently employed, =active inactive',
  values: {
    true: 'active, current, open, ongoing, managed, monitoring, employed, on leave, leave, probation, onboarding, new',
    false: 'inactive, left, resigned, terminated, former, ceased, exited, ended, closed, resolved, archived, finished',
  },
};

export function warnOfMissingEnd(draft: Draft, endKey: string): void {
  draft.keepSource('isCurrent');
  const { isCurrent } = draft.values;
  const section = draft.getClosedSection();
  if (draft.values[endKey] || (isCurrent ?? !section)) return;
  const evidence = section ? `is under ${quoteCell(section)}` : `says ${quoteCell(draft.getText('isCurrent'))}`;
  draft.addNotice(endKey, `The row ${evidence} but has no end date, so it counts as current until you give one.`);
}
