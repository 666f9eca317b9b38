import { truncateText } from './excerpt';
import type { Field, Fields } from './fields';
import { type Filter, nothing } from './filter';
import { memoiseByIdentity } from './memoise';
import { valueAt } from './register';

const longestWord = 40;
const mostSearchWords = 12;

/** PostgreSQL refuses a `tsvector` over 1 MB, and one UTF-16 code unit takes up to three bytes. */
const maxIndexedLength = 340_000;

/** Put before each word of a restricted field, so that a staff member's search cannot meet it. */
export const restrictedMark = '_';

// Chinese and Japanese have no spaces, so each of their characters counts as a word.
const ideographs = /[\u3040-\u30ff\u3400-\u9fff]/g;
const accents = /[\u0300-\u036f]/g;
const word = /[\p{L}\p{M}]+|\p{N}+/gu;
const nonAscii = /[\u0080-\uffff]/;
/** What `word` matches in lower-case ASCII text, without leading zeros. */
const asciiWord = /[a-z]+|[1-9]\d*|0(?!\d)/g;

/** The text without case or accents. */
export const normaliseText = (text: string) =>
  text.normalize('NFKD').toLowerCase().replace(accents, '').replaceAll('đ', 'd').replaceAll('ς', 'σ');

/** Splits text into words without case, accents or leading zeros: `INC-0042` and `inc42` give the same two. */
export function wordsIn(text: string): string[] {
  if (!nonAscii.test(text))
    return (text.toLowerCase().match(asciiWord) ?? []).map((found) => found.slice(0, longestWord));
  const words = normaliseText(text).replace(ideographs, ' $& ').match(word) ?? [];
  return words.map((found) => truncateText(found.replace(/^0+(?=\d)/, ''), longestWord));
}

export const isSearched = (field: Field): boolean =>
  field.kind === 'rows' ? Object.values(field.fields).some(isSearched) : field.search === true;

const listSearchedFields = memoiseByIdentity((fields: Fields) =>
  Object.entries(fields).filter(([, field]) => isSearched(field)),
);

function gather(into: Set<string>, field: Field, value: unknown, outerMark: string): void {
  const mark = field.restricted ? restrictedMark : outerMark;
  if (value === null || value === undefined) return;
  if (field.kind === 'rows') {
    for (const row of value as object[]) gatherAll(into, field.fields, row, mark);
  } else {
    for (const found of wordsIn(Array.isArray(value) ? value.join(' ') : String(value))) into.add(mark + found);
  }
}

function gatherAll(into: Set<string>, fields: Fields, row: object, mark: string): void {
  for (const [name, field] of listSearchedFields(fields)) gather(into, field, valueAt(row, name), mark);
}

/** The words by which a row is found: its distinct ones in order, up to `maxIndexedLength` characters in all. */
export function wordsOf(fields: Fields, row: object): string[] {
  const words = new Set<string>();
  gatherAll(words, fields, row, '');
  const indexed: string[] = [];
  let length = 0;
  for (const found of words) {
    length += found.length;
    if (length > maxIndexedLength) break;
    indexed.push(found);
  }
  return indexed;
}

/** Rows in which every word typed begins some word. */
export function searchFor(typed: string, restrictedToo: boolean): Filter {
  const words = [...new Set(wordsIn(typed))].slice(0, mostSearchWords);
  return words.length === 0 ? nothing : { op: 'words', words, restrictedToo };
}
