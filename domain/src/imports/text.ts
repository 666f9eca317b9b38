import { asText } from '../exports/csv';
import { truncateText } from '../records/excerpt';
import { wordsIn } from '../records/words';

/** Control characters other than tab and line feed, lone surrogates, and zero-width spaces. */
const unstorableCharacters = /[^\P{Cc}\t\n]|\p{Cs}|[\u200b\u200e\u200f\u2060\ufeff]/gu;
const needsCleaning = /[^ -~]/;

/** Normalises whitespace, and removes the apostrophe or `="…"` that protects text from a spreadsheet program. */
export function cleanCell(raw: string): string {
  const text = needsCleaning.test(raw)
    ? raw
        .replace(/\r\n?|\v/g, '\n')
        .replace(/[\u00a0\u202f]/g, ' ')
        .replace(unstorableCharacters, '')
        .normalize()
        .trim()
    : raw.trim();
  if (text.startsWith("'") && (asText(text.slice(1)) === text || /^'\d[\d\s/.:-]*$/.test(text)))
    return text.slice(1).trim();
  return text.startsWith('=') && /^="[^"]*"$/.test(text) ? text.slice(2, -1) : text;
}

/** Lower-case words without accents or punctuation, for comparing values. */
export const splitWords = (text: string) => wordsIn(text.replace(/['’]/g, ''));

export const normaliseText = (text: string) => splitWords(text).join(' ');

/** Whether `phrase` occurs in `text` as whole words. Both must be normalised. */
export const containsPhrase = (text: string, phrase: string) =>
  text.includes(phrase) && ` ${text} `.includes(` ${phrase} `);

/** Splits a comma-separated vocabulary list. */
export const splitList = (list = '') => list.split(',').flatMap((item) => item.trim() || []);

export function truncate(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${truncateText(text, maxLength - 1).trimEnd()}…`;
}

export const quoteCell = (text: string) => `"${truncate(text, 60).replace(/\s+/g, ' ')}"`;

const notApplicablePattern =
  /^(n[/\\. ]?a\.?|n\/r|not (applicable|required|needed|req'?d?\.?)|exempt|does ?n[o']t drive|non[- ]driver|no (car|vehicle))( ?[-–(].*)?$/i;
const noValuePattern = /^([-–—_.]*|nil|none|null|\(blank\))$/i;
const blankPattern = new RegExp(`${noValuePattern.source}|${notApplicablePattern.source}`, 'i');

export const isNotApplicable = (text: string) => notApplicablePattern.test(text);

export const isBlank = (text: string) => blankPattern.test(text);

export const isPlaceholder = (text: string) =>
  /^(\?+|t\.?b\.?[acd]\.?|to be (confirmed|advised|determined)|pending|awaiting.*|applied( for)?|unknown|unsure|not sure)$/i.test(
    text,
  );

export const isSpreadsheetError = (text: string) =>
  text.startsWith('#') && /^(#{3,}|#(REF!|VALUE!|DIV\/0!|NAME\?|NUM!|NULL!|N\/A|SPILL!))$/.test(text);

/** `A` for 0, `AA` for 26. */
export const getColumnLetter = (index: number): string =>
  (index >= 26 ? getColumnLetter(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));

/** The fraction of `items` that satisfy `predicate`, or 0 if there are none. */
export const getFraction = <T>(items: readonly T[], predicate: (item: T) => boolean) =>
  items.filter(predicate).length / (items.length || 1);

/** Whether at least `minFraction` of `items` satisfy `predicate`. It stops as soon as the result is certain. */
export function hasFraction<T>(items: readonly T[], minFraction: number, predicate: (item: T) => boolean): boolean {
  let matchCount = 0;
  let maxMatchCount = items.length;
  for (const item of items) {
    if (predicate(item)) matchCount += 1;
    else maxMatchCount -= 1;
    if (matchCount / items.length >= minFraction) return true;
    if (maxMatchCount / items.length < minFraction) return false;
  }
  return false;
}
