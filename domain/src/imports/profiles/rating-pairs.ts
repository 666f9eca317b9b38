import type { FieldHints } from '../profile';

// A cell that holds both a likelihood and a consequence: "Likely / Major", "4 x 3" or "L3 C4".

const maxTextLength = 80;

const likelihoodNames = 'rare|likely|possible|probable|certain';
const consequenceNames = 'insignificant|negligible|minor|moderate|major|severe|catastrophic|extreme';

/** A name of a step, or a label such as "Likelihood" or "L". */
const likelihoodMarker = new RegExp(`${likelihoodNames}|likelihood|probability|(?<![a-z])[lp](?![a-z])`, 'i');
const consequenceMarker = new RegExp(`${consequenceNames}|consequence|impact|severity|(?<![a-z])[cis](?![a-z])`, 'i');

export const ratingPairPattern = new RegExp(
  [
    `^.{0,20}(${likelihoodNames}).{1,20}(${consequenceNames}).{0,20}$`,
    `^.{0,20}(${consequenceNames}).{1,20}(${likelihoodNames}).{0,20}$`,
    String.raw`^.{0,12}\b[1-5] ?[x×*] ?[1-5]\b.{0,16}$`,
    '^[1-5] ?/ ?[1-5]$',
    String.raw`^([lpcis][ :=]{0,3}[1-5][\sx×/,]{0,3}){2}`,
  ].join('|'),
  'is',
);

const numberPair = /(?<![\d./])(\d)(?:[\s×*/,;]|[lpcis][ :=]{0,3}){1,4}(\d)(?![\d./])/i;
const pairSeparator = /[×*/,;&\n]/;

/** Makes the "x" of "4x3" and "CxL" distinct from a letter. */
const normaliseTimesSign = (text: string) => text.replace(/(?<![a-z]{2})x(?![a-z]{2})/gi, '×');

/** Returns no parts unless `text` has exactly two. A product after "=" is ignored. */
function splitPair(text: string): string[] {
  const numbers = numberPair.exec(text)?.slice(1);
  if (numbers) return numbers;
  const [pair = ''] = text.split('=');
  const parts = pair.split(pairSeparator.test(pair) ? pairSeparator : /(?<=[a-z]{2}) ?[-–] ?(?=[a-z]{2})/i);
  return parts.length === 2 ? parts.map((part) => part.trim()) : [];
}

/** Undefined unless `text` shows the position of both. */
function isConsequenceFirst(text: string): boolean | undefined {
  const [likelihoodIndex, consequenceIndex] = [text.search(likelihoodMarker), text.search(consequenceMarker)];
  return likelihoodIndex < 0 || consequenceIndex < 0 ? undefined : consequenceIndex < likelihoodIndex;
}

/** The likelihood is first, unless `cell` or else `heading` shows otherwise. */
function parseRatingPair(cell: string, heading: string) {
  const text = normaliseTimesSign(cell.slice(0, maxTextLength));
  const parts = splitPair(text);
  if (isConsequenceFirst(text) ?? isConsequenceFirst(normaliseTimesSign(heading))) parts.reverse();
  const [likelihood = '', consequence = ''] = parts;
  return { likelihood, consequence };
}

export const createRatingPairHints = (key: 'likelihood' | 'consequence'): FieldHints => ({
  unlikelyPattern: ratingPairPattern,
  sharedColumn: { keys: ['ratingPair'], extractText: (cell, heading) => parseRatingPair(cell, heading)[key] },
});
