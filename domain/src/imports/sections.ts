import { capitalised } from '../records/wording';
import { resemblesDate } from './dates';
import type { Sheet, SheetRow } from './import';
import { formatLine } from './locations';
import { normaliseText } from './text';

/** A field that has no column, and that each row takes from the heading of its section. */
export interface Sections {
  key: string;
  headingsByLine: Map<number, string>;
}

const maxSectionHeadingLength = 100;

/** A section heading is a row's only cell, and neither a sentence nor a reference. */
function getSectionHeading({ cells }: SheetRow): string | undefined {
  const [text = '', ...otherTexts] = cells.filter(Boolean);
  const isHeading = otherTexts.length === 0 && text.length <= maxSectionHeadingLength && !/^\S*\d$|\.$/.test(text);
  return isHeading ? text : undefined;
}

const isPeriodOrStatus = (heading: string) =>
  resemblesDate(heading) || /^(open|closed|current|active|archived|retired)\b/i.test(heading);

/** Rows are visited only if the first is a section heading. */
export function findSections(dataRows: readonly SheetRow[], key: string): Sections | undefined {
  if (!dataRows[0] || !getSectionHeading(dataRows[0])) return undefined;
  const headingsByLine = new Map<number, string>();
  let currentHeading = '';
  for (const row of dataRows) {
    const heading = getSectionHeading(row);
    if (heading) currentHeading = heading;
    else headingsByLine.set(row.line, currentHeading);
  }
  // A single line above all the records is more likely a note.
  const headings = [...new Set(headingsByLine.values())];
  return headings.length > 1 && !headings.some(isPeriodOrStatus) ? { key, headingsByLine } : undefined;
}

const finishedWords = 'closed|completed|finalised|archived?|retired|former|ex|inactive|terminated|resigned|exited';
const workerNouns = '(staff( members)?|(support )?workers|employees|team members|volunteers)';

const closedSectionNames = [
  `(${finishedWords})( (risks|incidents|complaints|actions|tasks|items|${workerNouns}))?`,
  // "Previous actions" can still be open.
  `(past|previous|old|departed) ${workerNouns}`,
  `(${workerNouns} )?(who (have )?)?(left|no longer (employed|with us|working( here)?))`,
  'leavers|terminations',
];

const closedSectionPattern = new RegExp(
  String.raw`^(${closedSectionNames.join('|')})( register| list)?( \d{2,4}){0,2}$`,
);

/**
 * Returns `heading` if it says that the rows below it are finished: "Closed risks", "Former staff (keep 7 years)". One
 * word is not enough in a longer heading, which can be a colour key: "Green - completed".
 */
export function matchClosedSection(heading = ''): string | undefined {
  if (heading.length > maxSectionHeadingLength) return undefined;
  const phrases = heading
    .split(/\(| [-–] /)
    .map(normaliseText)
    .filter((phrase) => phrase.includes(' '));
  return [normaliseText(heading), ...phrases].some((text) => closedSectionPattern.test(text)) ? heading : undefined;
}

/** Whether `cells` are mostly the header's headings with some in other columns, and so start a different table. */
export function isOtherHeader(cells: readonly string[], headerRows: readonly SheetRow[]): boolean {
  return headerRows.some(({ cells: headings }) => {
    const isHeading = (text: string) => headings.includes(text);
    const isMoved = (text: string, index: number) => text !== '' && text !== headings[index] && isHeading(text);
    if (!cells.some(isMoved)) return false;
    const texts = cells.filter(Boolean);
    return new Set(texts.filter(isHeading)).size >= Math.max(3, texts.length * 0.6);
  });
}

export const otherTableReason = 'It is in another table, whose columns are in a different order.';

export const formatOtherTableNotice = (sheet: Sheet, { line }: SheetRow) =>
  `${capitalised(formatLine(sheet, line))} starts another table, which is left out. Copy it to a sheet of its own to import it.`;
