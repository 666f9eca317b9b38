import * as field from '../../records/fields';
import type { Column, Draft, FieldHints, ImportContext } from '../profile';
import { hasFraction, isBlank } from '../text';

/** Whether the row is from the product's own export. */
export const isExport = (draft: Draft) => draft.hasColumn('sourceId');

export const isProseColumn = ({ samples }: Column) =>
  hasFraction(samples, 0.6, (text) => text.split(' ', 4).length === 4);

/** Hints for a text field whose values identify it. */
export const createPatternHints = (pattern: RegExp): FieldHints => ({
  pattern,
  recogniseColumn: ({ samples }) => hasFraction(samples, 0.6, (text) => text.length < 40 && pattern.test(text)),
});

/** The "Yes - " of "Yes - 5/2/26", in a column for the date of a step. */
export const stepDatePrefix = /^(yes|y|sent|done|closed|completed?|resolved|acknowledged)\b[\s,:(–-]*(on )?(?=\d)/i;

export const ownerHints: FieldHints = {
  headings: `owner, responsible person, responsible officer, responsible manager, responsible, responsibility,
    assigned to, assignee, allocated to, given to, delegated to, accountable, accountability, by whom, by who, =assigned, =who, =lead,
    =manager, =officer, managed by, owned by, action by, =person, =staff, =staff member, =delegate, person in charge,
    custodian, =allocated, who doing, monitored by, =executive`,
  keywords: 'owns, in charge, who manage, who look after, sponsor',
  isResponsibleUser: true,
};

export const reviewDateHints: FieldHints = {
  headings: `next review date, next review, review due, review date, review by, to be reviewed, next due, next check,
    next assessment, reassessment date, =review, =due date, =due, ~target date, ~follow up date, ~monitoring date, ~by when`,
  keywords: 'review, next, reassess, revisit, recheck, check again, look again',
  excludedWords: 'last, previous, prior, completed, frequency, recent',
};

export const dueDateHints: FieldHints = {
  headings: `due date, due, deadline, next due, target date, target completion, by when, complete by, required by,
    needed by, expected completion, planned completion, proposed completion, scheduled date, =timeframe, =timeline,
    =target, =when, =end date, =finish date`,
  keywords: 'target, finish, expected',
  excludedWords: 'check, review, last, actual',
  datePrefix: /^((by|due) )?(by|due|cob|eod) (?=\d)/i,
};

export const notesField = field.optional(field.longText('Investigation notes'));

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
