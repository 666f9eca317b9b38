import { embeddedDate } from './dates';
import type { FieldHints } from './profile';
import { splitList } from './text';

// A status cell can also hold the date on which the record reached that status: "Completed 02/02/2026".

/** The targets that give a record's status. */
export const statusKeys = ['status', 'isClosed', 'isCurrent'];

const dateSuffix = new RegExp(`(?: on )?${embeddedDate.source}`, 'i');

export const removeStatusDate = (cell: string) => cell.replace(dateSuffix, ' ');

/** Reads the date that follows one of the comma-separated `statuses`, but not that of "Closed, review 5/3/27". */
export function createStatusDateHint(statuses: string): FieldHints['sharedColumn'] {
  const statusSource = String.raw`^(?:(?:yes|no)\W{1,5})?(?:${splitList(statuses).join('|')})`;
  const pattern = new RegExp(
    String.raw`${statusSource}(?: by [a-z .]{1,30}?)?\W{0,5}(?:on )?${embeddedDate.source}`,
    'i',
  );
  return { keys: statusKeys, extractText: (cell) => pattern.exec(cell)?.[1] ?? '' };
}
