import * as field from '../../records/fields';
import type { Draft, FieldHints } from '../profile';
import { createStatusDateHint } from '../status-dates';
import { quoteCell } from '../text';
import { stepDatePrefix } from './shared';

// The ways in which a sheet says whether a record is finished, and when.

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

export const closedAtHints: FieldHints = {
  headings: `date closed, closure date, close date, close out date, closed out, date finalised, date completed,
    completion date, sign off date, date signed off, date concluded, =closed, =closure, =finalised, =completed`,
  keywords: 'closed, signed off, sign off',
  datePrefix: stepDatePrefix,
  excludedWords: 'target, expected, due, form, report, planned, proposed, estimated, deadline',
  blankPattern: /^(open|still open|ongoing|not yet|not closed|no)$/i,
  isPast: true,
  sharedColumn: createStatusDateHint(`${closedValues}, resolved, actioned, retired, yes, y, ✓`),
};

export const statusHeadings = 'status, current status, open closed, =stage, =state, =progress, =where up to';

export const statusKeywords = 'stage, state, progress, workflow';

export const currentFlagField = field.optional(field.yesNo('Still current (yes or no)'));

/** Yes-or-no columns such as "Closed?" and "Still open?", which stand in for a status column. */
export const statusFlagFields = {
  isClosed: field.optional(field.yesNo('Finished (yes or no)')),
  isCurrent: field.optional(field.yesNo('Still open (yes or no)')),
};

const openValues = `open, still open, outstanding, ${inProgressValues}`;

export const closedFlagHints: FieldHints = {
  headings:
    '=closed, =closed out, =closed off, =complete, =completed, =done, =finalised, =finished, =resolved, =actioned, =sorted, =signed off, =ticked off, =matter closed, =file closed',
  values: { true: closedValues, false: `not yet, ${openValues}` },
};

export const openFlagHints: FieldHints = {
  headings: '=open, =outstanding, =unresolved, =matter open, =file open, =item open, =remains open',
  values: { true: openValues, false: `${closedValues}, resolved` },
};

const endedValues =
  'inactive, left, resigned, terminated, former, ceased, exited, ended, closed, resolved, archived, finished';

/** For a register whose records have an end date instead of a status. */
export const currentFlagHints: FieldHints = {
  headings: `=active, =status, =current, =ongoing, =active inactive, ${openFlagHints.headings}`,
  values: {
    true: 'active, current, open, ongoing, managed, monitoring, employed, on leave, leave, probation, onboarding, new',
    false: endedValues,
  },
};

export const endDateHint = createStatusDateHint(endedValues);

/** Whether the row's `isClosed` or `isCurrent` says that it is finished. Undefined if it has neither. */
export function readClosedFlag({ values: { isClosed, isCurrent } }: Draft): boolean | undefined {
  if (typeof isClosed === 'boolean') return isClosed;
  return typeof isCurrent === 'boolean' ? !isCurrent : undefined;
}

/**
 * Sets a missing status to the first of `evidence` whose key has a value, or else to `initial`. Each entry of
 * `evidence` is a target key and the status that it implies. `isClosed` stands for either flag, or for a closed section.
 */
export function deriveStatus(
  draft: Draft,
  labels: Readonly<Record<string, string>>,
  initial: string,
  evidence: Readonly<Record<string, string>>,
): void {
  const { values } = draft;
  const isClosed = readClosedFlag(draft);
  if (values.status || draft.isRejected('status')) {
    if (isClosed !== undefined) for (const key in statusFlagFields) draft.keepSource(key);
    return;
  }
  const section = draft.getClosedSection();
  if (section && evidence.isClosed && isClosed === undefined) {
    values.status = evidence.isClosed;
    draft.addNotice('status', `It is under ${quoteCell(section)}, so it is saved as "${labels[evidence.isClosed]}".`);
    return;
  }
  // A flag decides whether the record is closed, even against a closing date.
  const isImplied = ([key, status]: [string, string]) =>
    status === evidence.isClosed ? (isClosed ?? values[key]) : values[key];
  const status = Object.entries(evidence).find(isImplied)?.[1] ?? initial;
  values.status = status;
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

/** A record without the date `endKey` counts as current, so a row that is marked as finished must give one. */
export function requireEndDate(draft: Draft, endKey: string): void {
  const flagKey = draft.hasColumn('isClosed') ? 'isClosed' : 'isCurrent';
  draft.keepSource(flagKey);
  const isClosed = readClosedFlag(draft);
  const section = draft.getClosedSection() ?? '';
  if (!(isClosed ?? section) || draft.values[endKey] || draft.hasProblem(endKey)) return;
  const evidence = isClosed
    ? `is marked as no longer current (${quoteCell(draft.getText(flagKey))})`
    : `is under ${quoteCell(section)}`;
  draft.addProblem(endKey, `The row ${evidence}, but has no end date. Give one, or leave the row out.`);
}
