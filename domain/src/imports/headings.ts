import { distance } from 'fastest-levenshtein';
import { memoise } from '../records/memoise';
import type { Column } from './profile';
import type { Target } from './targets';
import { normaliseText, splitList } from './text';

const maxHeadingLength = 250;

/** A weak synonym ranks below a heading of which a specific synonym makes up half. */
const weakScore = 56;
/** For a required field whose generic synonym has an unknown qualifier: "Lodgement date". */
const lastResortScore = 46;
const fillerPenalty = 3;
/** Ranks "Employee number" as that synonym, above the generic "number" with a subject word. */
const subjectPenalty = 7;

const stopWords = new Set(
  splitList(
    'of, the, a, an, for, is, was, were, are, be, been, has, have, this, it, on, in, at, and, or, s, please, your, we, will, any',
  ),
);

/** Words that a heading can add to a synonym without changing its meaning, as when it is worded as a question. */
const fillerWords = new Set(
  splitList(`did, do, doe, what, which, you, us, they, them, their, our, about, tell, enter, select, provide, give, roughly,
    approx, approximate, exact, brief, short, detailed, full, main, primary, overall, case, ticket, record, if, known, text`),
);

const abbreviations = new Map(
  Object.entries({
    no: 'number',
    num: 'number',
    nbr: 'number',
    nr: 'number',
    ref: 'reference',
    desc: 'description',
    descr: 'description',
    dt: 'date',
    dte: 'date',
    exp: 'expiry',
    expire: 'expiry',
    expiring: 'expiry',
    expiration: 'expiry',
    inc: 'incident',
    recd: 'received',
    rcvd: 'received',
    recvd: 'received',
    ack: 'acknowledged',
    ackd: 'acknowledged',
    acknowledgement: 'acknowledged',
    acknowledgment: 'acknowledged',
    cat: 'category',
    categorie: 'category',
    loc: 'location',
    resp: 'responsible',
    mgr: 'manager',
    mgmt: 'management',
    emp: 'employee',
    cert: 'certificate',
    license: 'licence',
    lic: 'licence',
    ph: 'phone',
    tel: 'phone',
    telephone: 'phone',
    mob: 'mobile',
    freq: 'frequency',
    strategie: 'strategy',
    partie: 'party',
    injurie: 'injury',
    activitie: 'activity',
    ppt: 'participant',
    doc: 'document',
    org: 'organisation',
    organization: 'organisation',
    finalized: 'finalised',
    std: 'standard',
  }),
);

/** Words that make a heading name a property of the field, not the field: "Outcome date", "Owner ID". */
const propertyWords = splitList(
  'date, time, by, id, number, count, status, required, due, rating, effectiveness, attached, link, signature',
);

export function tokeniseHeading(heading: string): string[] {
  const spaced = heading
    .slice(0, maxHeadingLength)
    .replace(/\b(y(es)? ?(\/|or) ?no?|dd\W?mm\W?yy(yy)?|hh:mm|am\/pm|24 ?hr?|1 ?(-|–|to) ?5)\b/gi, ' ')
    .replace(/\be-mail/gi, 'email')
    .replace(/([a-z]{2}|Of|On|To|By|At|Is)([A-Z])/g, '$1 $2')
    .replace(/([A-Z]{2})([A-Z][a-z]{2}|No\b)/g, '$1 $2')
    .replace(/datetime/gi, 'date time')
    .replace(/[#№]/g, ' number ');
  return normaliseText(spaced)
    .split(' ')
    .filter((word) => word && !stopWords.has(word))
    .map((word) => word.replace(/(?<=\w\w[^siu])s$/, ''))
    .map((word) => abbreviations.get(word) ?? word);
}

interface Synonym {
  tokens: string[];
  isGeneric: boolean;
  isWeak: boolean;
}

export interface HeadingMatch {
  /** Up to 100. */
  score: number;
  /** The heading is a specific synonym in full, so it counts even where the values do not fit. */
  isCertain: boolean;
  isWeak?: boolean;
}

function listSynonyms({ key, label, hints }: Target): Synonym[] {
  return [...splitList(hints.headings), `=${label}`, `=${key}`]
    .map((text) => ({
      tokens: [...new Set(tokeniseHeading(text))],
      isGeneric: /^[=~]/.test(text),
      isWeak: text.startsWith('~'),
    }))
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

const listExcludedWords = ({ hints }: Target) => splitList(hints.excludedWords).flatMap(tokeniseHeading);

export function hasExcludedWord(heading: string, target: Target): boolean {
  const tokens = tokeniseHeading(heading);
  return listExcludedWords(target).some((word) => tokens.includes(word));
}

interface TargetVocabulary {
  target: Target;
  synonyms: Synonym[];
  /** The one-word synonyms. A heading can combine them: "Site / Venue". */
  singleWords: Set<string>;
  excludedWords: Set<string>;
}

function createVocabulary(target: Target): TargetVocabulary {
  const { type, definition } = target;
  const synonyms = listSynonyms(target);
  const acceptsAnyText = type === 'text' || definition.kind === 'user' || definition.kind === 'link';
  return {
    target,
    synonyms,
    singleWords: new Set(synonyms.flatMap(({ tokens }) => (tokens.length === 1 ? tokens : []))),
    excludedWords: new Set([...listExcludedWords(target), ...(acceptsAnyText ? propertyWords : [])]),
  };
}

function scoreSynonym(
  tokens: string[],
  synonym: Synonym,
  vocabulary: TargetVocabulary,
  subjectTokens: Set<string>,
): HeadingMatch | undefined {
  const { target, singleWords, excludedWords } = vocabulary;
  const { isGeneric, isWeak } = synonym;
  const exact = { score: isWeak ? weakScore : 100, isCertain: !isGeneric, isWeak };
  if (tokens.length === 1 && tokens[0] === synonym.tokens.join('')) return exact;
  if (!synonym.tokens.every((token) => tokens.includes(token))) return undefined;

  const added = tokens.filter((token) => !synonym.tokens.includes(token) && !subjectTokens.has(token));
  const unknown = added.filter((token) => !fillerWords.has(token) && !singleWords.has(token));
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
  return coverage < 0.15 ? undefined : { score: 40 + 40 * coverage, isCertain: false };
}

const sortLetters = (word: string) => [...word].sort().join('');

/** One wrong letter, or two transposed. A different last letter is a different word: "reporter", "reported". */
const isTypoOf = (token: string, word: string) =>
  word.at(-1) === token.at(-1) && distance(word, token) <= (sortLetters(word) === sortLetters(token) ? 2 : 1);

/** Returns a function that scores how well a column's heading names each of `targets`. */
export function createHeadingMatcher(targets: readonly Target[], subjectWords = '') {
  const subjectTokens = new Set(tokeniseHeading(subjectWords));
  const vocabularies = targets.map(createVocabulary);
  const knownWords = [
    ...new Set([...subjectTokens, ...vocabularies.flatMap(({ synonyms }) => synonyms.flatMap(({ tokens }) => tokens))]),
  ];
  const correctTypo = memoise((token) =>
    token.length < 6 || knownWords.includes(token)
      ? token
      : (knownWords.find((word) => isTypoOf(token, word)) ?? token),
  );

  return (column: Pick<Column, 'heading' | 'subheading'>): Map<Target, HeadingMatch> => {
    const matches = new Map<Target, HeadingMatch>();
    for (const [formIndex, form] of listHeadingForms(column).entries()) {
      const tokens = [...new Set(tokeniseHeading(form).map(correctTypo))];
      if (tokens.length === 0) continue;
      for (const vocabulary of vocabularies) {
        for (const [rank, synonym] of vocabulary.synonyms.entries()) {
          const match = scoreSynonym(tokens, synonym, vocabulary, subjectTokens);
          if (!match) continue;
          const score = match.score - formIndex - Math.min(3, rank * 0.1);
          if (score > (matches.get(vocabulary.target)?.score ?? 0)) matches.set(vocabulary.target, { ...match, score });
        }
      }
    }
    return matches;
  };
}

export type HeadingMatcher = ReturnType<typeof createHeadingMatcher>;
