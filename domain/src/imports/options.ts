import { distance } from 'fastest-levenshtein';
import type { Scalar } from '../records/filter';
import { memoise } from '../records/memoise';
import type { ValueOption } from './import';
import { containsPhrase, normaliseText, splitList } from './text';

export interface AliasedOption extends ValueOption {
  aliases: readonly string[];
  pattern?: RegExp;
  tieBreaker?: RegExp;
}

/** Returns the values that a cell can stand for: none if it is unknown, several if it is ambiguous. */
export type OptionMatcher = (text: string) => Scalar[];

export const booleanOptions: readonly AliasedOption[] = [
  { value: true, label: 'Yes', aliases: splitList('y, t, 1, x, yep, yeah, tick, ticked, checked, on') },
  { value: false, label: 'No', aliases: splitList('n, f, 0, nope, unchecked, off') },
];

const maxTextLength = 300;
const uncertainty = /\?|\b(tb[acd]|maybe|possibly|probably|unsure|unknown|unclear|idea)\b/i;
const negation =
  /\b(not?|non|never|un|re|to be|yet|awaiting|pending|almost|nearly|part(ly|ially)?|very|highly|ready|needs?|if|until|or|mostly|mainly|largely|substantially|somewhat|semi|once|when|will)\b/;

const replaceSymbols = (text: string) => text.replace(/[✓✔☑✅√]/gu, ' yes ').replace(/[✗✘✕❌☐]/gu, ' no ');

const getDistinct = (values: Scalar[]) => [...new Set(values)];

/** A label or stored value takes precedence over another option's alias. */
function indexOptions(options: readonly AliasedOption[]): Map<string, Scalar[]> {
  const indexBy = (getNames: (option: AliasedOption) => readonly string[]) => {
    const index = new Map<string, Scalar[]>();
    for (const option of options) {
      for (const key of getNames(option).map(normaliseText)) {
        const values = index.get(key) ?? [];
        if (values.at(-1) !== option.value) values.push(option.value);
        if (key) index.set(key, values);
      }
    }
    return index;
  };
  return new Map([...indexBy(({ aliases }) => aliases), ...indexBy(({ value, label }) => [String(value), label])]);
}

function findName(index: ReadonlyMap<string, Scalar[]>, text: string): Scalar[] {
  const exact = index.get(normaliseText(text)) ?? index.get(normaliseText(text.split(/\(| - /)[0] ?? ''));
  if (exact) return exact;
  // One word is not enough here: the "Dana" of "Voss, Dana" is not the user Dana Whitlock.
  const segments = text.split(/[(),:<>–]| - /).map(normaliseText);
  const values = getDistinct(segments.flatMap((segment) => (segment.includes(' ') && index.get(segment)) || []));
  return values.length === 1 ? values : [];
}

/** Matches a whole name, with or without a title or remark. Similar names are different people, so it is never fuzzy. */
export function createNameMatcher(listOptions: () => readonly AliasedOption[]): OptionMatcher {
  // Most user fields have no column, so an organisation's thousands of names are indexed only on first use.
  let index: Map<string, Scalar[]> | undefined;
  return memoise((text) => {
    index ??= indexOptions(listOptions());
    return findName(index, text);
  });
}

const isTypoOf = (text: string, key: string) =>
  key.length >= 6 && key[0] === text[0] && Math.abs(key.length - text.length) <= 1 && distance(key, text) <= 1;

/** Matches the whole cell, then its punctuated segments (`4 - Likely`), then, if `isFuzzy`, typos and phrases, then patterns. */
export function createOptionMatcher(options: readonly AliasedOption[], { isFuzzy = true } = {}): OptionMatcher {
  const index = indexOptions(options);
  const keys = [...index.keys()];
  const findValues = (predicate: (key: string) => boolean) =>
    getDistinct(keys.filter(predicate).flatMap((key) => index.get(key) ?? []));

  function listValues(cell: string): Scalar[] {
    if (cell.length > maxTextLength || uncertainty.test(cell)) return [];
    const text = replaceSymbols(cell).replace(/^(\d+)[.,]0+$/, '$1');
    if (/^-\d|\d[.,]\d/.test(text)) return [];
    const normalised = normaliseText(text);
    const exact = index.get(normalised) ?? index.get(normalised.replaceAll(' ', ''));
    if (exact) return exact;

    const segments = text.split(/[,;:/()=\n–—]|\s-|-\s|\.\s|(?<=^\w)[-.\s]|[-\s](?=\d$)/).map(normaliseText);
    const bySegment = getDistinct(segments.flatMap((segment) => index.get(segment) ?? []));
    const byPattern = options.filter(({ pattern }) => pattern?.test(normalised)).map(({ value }) => value);
    const startsWithOption = /^\p{L}/u.test(normalised) && index.has(segments[0] ?? '') && !/^n a\b/.test(normalised);
    if (!isFuzzy) return startsWithOption ? bySegment : byPattern;
    if (bySegment.length > 0) return bySegment;

    const byTypo = findValues((key) => isTypoOf(normalised, key));
    if (byTypo.length > 0) return byTypo;

    const byPhrase = findValues((key) => key.length > 3 && containsPhrase(normalised, key));
    return byPhrase.length > 0 && !negation.test(normalised) ? byPhrase : byPattern;
  }

  return memoise((cell) => {
    const values = listValues(cell);
    if (values.length !== 2) return values;
    const preferred = options.find(({ value, tieBreaker }) => values.includes(value) && tieBreaker?.test(cell));
    return preferred ? [preferred.value] : values;
  });
}

/** The forms in which a spreadsheet names a person: `Sam Okoro`, `Okoro, Sam`, `S. Okoro`, `Sam O`, `Sam`. */
function getNameAliases(name: string): string[] {
  const words = normaliseText(name).split(' ');
  const [first = '', ...rest] = words;
  const last = rest.join(' ');
  if (!last) return [];
  return [
    `${last} ${first}`,
    `${first[0]} ${last}`,
    `${last} ${first[0]}`,
    `${first} ${last[0]}`,
    `${first} ${words.at(-1)}`,
    first,
  ];
}

export const addNameAliases = ({ value, label, aliases }: AliasedOption): AliasedOption => ({
  value,
  label,
  aliases: [...aliases, ...getNameAliases(label)],
});
