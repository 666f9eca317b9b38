import { distance } from 'fastest-levenshtein';
import { memoise, memoiseByIdentity } from '../records/memoise';
import {
  fillerWords,
  getCanonicalWord,
  listCanonicalTokens,
  maxHeadingLength,
  tokeniseHeading,
} from './heading-tokens';
import type { Column } from './profile';
import { isDateTarget, type Target } from './targets';
import { splitList } from './text';

export const maxHeadingScore = 100;
/** A weak synonym ranks below a heading of which a specific synonym makes up half. */
const weakScore = 56;
/** For a required field whose generic synonym has an unknown qualifier: "Lodgement date". */
const lastResortScore = 46;
const keywordScore = 44;
const fillerPenalty = 3;
/** Ranks "Employee number" as that synonym, above the generic "number" with a subject word. */
const subjectPenalty = 7;

/** Words that make a heading name a property of the field, not the field: "Outcome date", "Owner ID". */
const propertyWords = splitList(
  'date, time, by, id, number, count, status, required, due, rating, effectiveness, attached, link, signature',
);

interface Synonym {
  tokens: string[];
  joinedTokens: string;
  isGeneric: boolean;
  isWeak: boolean;
}

export interface HeadingMatch {
  /** Up to `maxHeadingScore`. */
  score: number;
  /** The heading is a specific synonym in full, so it counts even where the values do not fit. */
  isCertain: boolean;
  isWeak?: boolean;
}

function listSynonyms({ key, label, hints }: Target): Synonym[] {
  return [...splitList(hints.headings), `=${label}`, `=${key}`]
    .map((text) => {
      const tokens = listCanonicalTokens(text);
      return { tokens, joinedTokens: tokens.join(''), isGeneric: /^[=~]/.test(text), isWeak: text.startsWith('~') };
    })
    .filter(({ tokens }) => tokens.length > 0);
}

/** The heading, then without its remarks and instructions, then without its group. */
function listHeadingForms({ heading, subheading }: Pick<Column, 'heading' | 'subheading'>): string[] {
  const withoutRemarks = (text: string) =>
    text.slice(0, maxHeadingLength).replace(/\([^)]*\)|\[[^\]]*\]|\be\.?g\b.*/gs, ' ');
  const firstClause = withoutRemarks(heading).split(/[?\n]/)[0] ?? '';
  const hasInstructions = heading.length - firstClause.length > 25;
  return [
    ...new Set([
      heading,
      withoutRemarks(heading),
      hasInstructions ? firstClause : '',
      withoutRemarks(subheading ?? ''),
    ]),
  ];
}

/** The upper cell of a two-row heading, or else an empty string. */
export const getGroup = ({ heading, subheading }: Pick<Column, 'heading' | 'subheading'>) =>
  subheading ? heading.slice(0, -subheading.length).trim() : '';

const listExcludedWords = memoiseByIdentity(({ hints }: Target) =>
  splitList(hints.excludedWords).flatMap(listCanonicalTokens),
);

export function hasExcludedWord(heading: string, target: Target): boolean {
  const tokens = listCanonicalTokens(heading);
  return listExcludedWords(target).some((word) => tokens.includes(word));
}

interface TargetVocabulary {
  target: Target;
  synonyms: Synonym[];
  /** The one-word synonyms that are not weak. A heading can combine them: "Site / Venue". */
  singleWords: Set<string>;
  keywordGroups: string[][];
  /** A heading that has none of these can match no synonym or keyword. */
  leadingWords: Set<string | undefined>;
  excludedWords: Set<string>;
}

function createVocabulary(target: Target): TargetVocabulary {
  const { type, definition } = target;
  const synonyms = listSynonyms(target);
  const keywordGroups = splitList(target.hints.keywords).map(listCanonicalTokens);
  const acceptsAnyText = type === 'text' || definition.kind === 'user' || definition.kind === 'link';
  return {
    target,
    synonyms,
    singleWords: new Set(synonyms.flatMap(({ tokens, isWeak }) => (tokens.length === 1 && !isWeak ? tokens : []))),
    keywordGroups,
    leadingWords: new Set([
      ...synonyms.flatMap(({ tokens, joinedTokens }) => [tokens[0], joinedTokens]),
      ...keywordGroups.map((words) => words[0]),
    ]),
    excludedWords: new Set([...listExcludedWords(target), ...(acceptsAnyText ? propertyWords : [])]),
  };
}

function scoreSynonym(
  tokens: string[],
  synonym: Synonym,
  vocabulary: TargetVocabulary,
  subjectTokens: Set<string>,
): HeadingMatch | undefined {
  const isRunTogether = tokens.length === 1 && tokens[0] === synonym.joinedTokens;
  if (!isRunTogether && !synonym.tokens.every((token) => tokens.includes(token))) return undefined;
  const { target, singleWords, excludedWords } = vocabulary;
  const { isGeneric, isWeak } = synonym;
  const exact = { score: isWeak ? weakScore : maxHeadingScore, isCertain: !isGeneric, isWeak };
  if (isRunTogether) return exact;

  const added = tokens.filter((token) => !synonym.tokens.includes(token) && !subjectTokens.has(token));
  const isFiller = (token: string) => fillerWords.has(token) && !excludedWords.has(token);
  const unknown = added.filter((token) => !isFiller(token) && !singleWords.has(token));
  if (unknown.length === 0) {
    const isQualifiedBySubject = isGeneric && tokens.length > synonym.tokens.length + added.length;
    return {
      ...exact,
      score: exact.score - added.length * fillerPenalty - (isQualifiedBySubject ? subjectPenalty : 0),
    };
  }

  // "Taken by" names a person, but "taken by the board" does not.
  if (unknown.some((token) => excludedWords.has(token) && (token !== 'by' || tokens.at(-1) === 'by'))) return undefined;
  if (isGeneric) {
    const isLastResort = target.isRequired && !isWeak && unknown.length === 1 && unknown[0] !== tokens.at(-1);
    const isSubjectOnly = synonym.tokens.every((token) => subjectTokens.has(token));
    return isLastResort && !isSubjectOnly ? { score: lastResortScore, isCertain: false, isWeak: true } : undefined;
  }
  const coverage = synonym.tokens.length / (synonym.tokens.length + unknown.length);
  if (coverage < 0.15) return undefined;
  // Misplaced text is obvious in the preview, and a misplaced date or choice is not.
  return { score: 40 + 40 * coverage, isCertain: false, isWeak: target.type !== 'text' };
}

function scoreKeywords(tokens: string[], { keywordGroups, excludedWords }: TargetVocabulary): HeadingMatch[] {
  const rank = keywordGroups.findIndex((group) => group.every((word) => tokens.includes(word)));
  if (rank < 0 || tokens.some((token) => excludedWords.has(token))) return [];
  return [{ score: keywordScore - rank * 0.1, isCertain: false, isWeak: true }];
}

/** In a column of dates, "When resolved" and "Resolved time" both mean "Date resolved". */
const replaceDateWords = (tokens: string[]) => [
  ...new Set(tokens.map((token) => (['when', 'time', 'timestamp'].includes(token) ? 'date' : token))),
];

/** The first of two subjects in one heading: "Client initials" in "Client initials & NDIS no.". */
const getFirstSubject = (heading: string) => /^(.+?)(?: and |[&/+,])/i.exec(heading.slice(0, maxHeadingLength))?.[1];

const weakenMatch = ({ score }: HeadingMatch): HeadingMatch => ({ score, isCertain: false, isWeak: true });

const sortLetters = (word: string) => [...word].sort().join('');

/** One wrong letter, or two transposed. A different last letter is a different word: "reporter", "reported". */
function isTypoOf(token: string, word: string): boolean {
  if (Math.abs(word.length - token.length) > 1 || word.at(-1) !== token.at(-1)) return false;
  const editCount = distance(word, token);
  return editCount <= 1 || (editCount === 2 && sortLetters(word) === sortLetters(token));
}

/** Returns a function that scores how well a column's heading names each of `targets`. */
export function createHeadingMatcher(targets: readonly Target[], subjectWords = '') {
  const subjectTokens = new Set(listCanonicalTokens(subjectWords));
  const vocabularies = targets.map(createVocabulary);
  const phrases = [
    subjectWords,
    ...targets.flatMap(({ key, label, hints }) => [
      key,
      label,
      ...splitList(hints.headings),
      ...splitList(hints.keywords),
    ]),
  ];
  const knownWords = [...new Set(phrases.flatMap(tokeniseHeading))];
  const correctTypo = memoise((token) =>
    token.length < 6 || knownWords.includes(token)
      ? token
      : (knownWords.find((word) => isTypoOf(token, word)) ?? token),
  );
  const listTokens = (text: string) => [...new Set(tokeniseHeading(text).map(correctTypo).map(getCanonicalWord))];

  function scoreSynonyms(tokens: string[], vocabulary: TargetVocabulary, penalty: number): HeadingMatch[] {
    const matches: HeadingMatch[] = [];
    if (tokens.length === 0) return matches;
    vocabulary.synonyms.forEach((synonym, rank) => {
      const match = scoreSynonym(tokens, synonym, vocabulary, subjectTokens);
      if (match) matches.push({ ...match, score: match.score - penalty - Math.min(3, rank * 0.1) });
    });
    return matches;
  }

  return (column: Pick<Column, 'heading' | 'subheading'>): Map<Target, HeadingMatch> => {
    const forms = listHeadingForms(column).map(listTokens);
    const [allTokens = []] = forms;
    const subheadingTokens = column.subheading ? forms.at(-1) : undefined;
    const firstSubjectTokens = listTokens(getFirstSubject(column.heading) ?? '');

    function listMatches(vocabulary: TargetVocabulary): HeadingMatch[] {
      const { target } = vocabulary;
      const matches = forms.flatMap((tokens, formIndex) => {
        // "Details" under "Resolution" gives the complaint's details only if no other column does.
        const contradictsGroup = tokens === subheadingTokens && hasExcludedWord(getGroup(column), target);
        if (!contradictsGroup) return scoreSynonyms(tokens, vocabulary, formIndex);
        return scoreSynonyms(tokens, vocabulary, maxHeadingScore - weakScore).map(weakenMatch);
      });
      if (isDateTarget(target) && allTokens.length > 1) {
        const dateMatches = scoreSynonyms(replaceDateWords(allTokens), vocabulary, forms.length);
        matches.push(...dateMatches.map((match) => ({ ...match, isCertain: false })));
      }
      if (target.type === 'text') {
        const subjectMatches = scoreSynonyms(firstSubjectTokens, vocabulary, maxHeadingScore - weakScore).filter(
          ({ isCertain }) => isCertain || !hasExcludedWord(column.heading, target),
        );
        matches.push(...subjectMatches.map(weakenMatch));
      }
      return [...matches, ...scoreKeywords(allTokens, vocabulary)];
    }

    const headingWords = [...new Set([...forms.flat(), ...replaceDateWords(allTokens), ...firstSubjectTokens])];
    const bestMatches = new Map<Target, HeadingMatch>();
    for (const vocabulary of vocabularies) {
      if (!headingWords.some((word) => vocabulary.leadingWords.has(word))) continue;
      const [best] = listMatches(vocabulary).sort((a, b) => b.score - a.score);
      if (best) bestMatches.set(vocabulary.target, best);
    }
    return bestMatches;
  };
}

export type HeadingMatcher = ReturnType<typeof createHeadingMatcher>;
