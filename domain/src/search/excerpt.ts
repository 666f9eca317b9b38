import type { Fields } from '../records/fields';
import { valueAt } from '../records/register';
import { normaliseText } from '../records/words';
import { formatDay } from '../time/format';

const charactersBeforeMatch = 40;
const charactersAfterMatch = 110;

/** One pattern per query word, matching at the start of a word in normalised text. `words` need no escaping. */
export const buildPatterns = (words: readonly string[]) =>
  words.map((word) => new RegExp(/^\d/.test(word) ? `(?<!\\d)0*${word}` : `(?<![a-z])${word}`));

function* iterateSearchableTexts(fields: Fields, row: object): Generator<{ label: string; text: string }> {
  for (const [name, field] of Object.entries(fields)) {
    const value = valueAt(row, name);
    if (!value) continue;
    if (field.kind === 'rows') {
      for (const childRow of value as object[]) yield* iterateSearchableTexts(field.fields, childRow);
    } else if (field.search) {
      yield { label: field.label, text: [value].flat().join(', ') };
    }
  }
}

/** The text around `index` on one line, cut at word boundaries and never inside a surrogate pair. */
function sliceAround(text: string, index: number): string {
  const start = Math.max(0, index - charactersBeforeMatch);
  const end = index + charactersAfterMatch;
  let slice = text.slice(start, end).replace(/\s+/g, ' ');
  if (start > 0) slice = `…${slice.replace(/^\S{0,20} |^[\udc00-\udfff]/, '')}`;
  if (end < text.length) slice = `${slice.replace(/ \S{0,20}$|[\ud800-\udbff]$/, '')}…`;
  return slice;
}

/** Tells apart records with similar titles: incidents by their `description`, and repeating tasks by their `dueDate`. */
function describeRecord(fields: Fields, record: object): string {
  const description = 'description' in fields && valueAt(record, 'description');
  if (description) return sliceAround(String(description), 0);
  const dueDate = 'dueDate' in fields && valueAt(record, 'dueDate');
  return dueDate ? `Due ${formatDay(String(dueDate))}` : '';
}

/**
 * Quotes the first field of `record` that matches a pattern which `title` does not, or describes it if `title`
 * matches every pattern. Returns '' if there is nothing to quote.
 */
export function buildExcerpt(fields: Fields, record: object, patterns: readonly RegExp[], title: string): string {
  const normalisedTitle = normaliseText(title);
  const unmatchedPatterns = patterns.filter((pattern) => !pattern.test(normalisedTitle));
  if (unmatchedPatterns.length === 0) return describeRecord(fields, record);
  for (const { label, text } of iterateSearchableTexts(fields, record)) {
    const normalised = normaliseText(text);
    const matchIndexes = unmatchedPatterns.map((pattern) => normalised.search(pattern)).filter((index) => index >= 0);
    if (matchIndexes.length === 0) continue;
    // Normalisation changes the length of text in some scripts, so the index is scaled back to `text`.
    const index = Math.round((Math.min(...matchIndexes) * text.length) / normalised.length);
    return `${label}: ${sliceAround(text, index)}`;
  }
  return '';
}
