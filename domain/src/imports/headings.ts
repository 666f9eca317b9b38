import { distance } from 'fastest-levenshtein';
import type { Column } from './profile';
import type { Target } from './targets';
import { memoise, normaliseText, splitList } from './text';

const maxHeadingLength = 250;

const stopWords = new Set(
  splitList(
    'of, the, a, an, for, is, was, were, are, be, been, has, have, did, do, does, this, it, on, in, at, and, or, s, please, your, we, will, any',
  ),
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
    .replace(/([a-z]{2})([A-Z])/g, '$1 $2')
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
}

export interface HeadingMatch {
  /** Up to 100. */
  score: number;
  /** The heading is a specific synonym in full, so it counts even where the values do not fit. */
  isCertain: boolean;
}

function listSynonyms({ key, label, hints }: Target): Synonym[] {
  return [...splitList(hints.headings), `=${label}`, `=${key}`]
    .map((text) => ({ tokens: [...new Set(tokeniseHeading(text))], isGeneric: text.startsWith('=') }))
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

/** Returns a function that scores how well a column's heading names each of `targets`. */
export function createHeadingMatcher(targets: readonly Target[], subjectWords = '') {
  const subjectTokens = new Set(tokeniseHeading(subjectWords));
  const entries = targets.map((target) => {
    const isProperty = target.type === 'text' || target.definition.kind === 'user' || target.definition.kind === 'link';
    const excluded = [
      ...splitList(target.hints.excludedWords).flatMap(tokeniseHeading),
      ...(isProperty ? propertyWords : []),
    ];
    return { target, synonyms: listSynonyms(target), excluded: new Set(excluded) };
  });
  const vocabulary = new Set([
    ...subjectTokens,
    ...entries.flatMap(({ synonyms }) => synonyms.flatMap(({ tokens }) => tokens)),
  ]);

  // A different last letter is a different word ("reporter", "reported"), not a typo.
  const correctTypo = memoise((token) => {
    if (token.length < 6 || vocabulary.has(token)) return token;
    const sortLetters = (word: string) => [...word].sort().join('');
    const isTypoOf = (word: string) =>
      word.at(-1) === token.at(-1) && distance(word, token) <= (sortLetters(word) === sortLetters(token) ? 2 : 1);
    return [...vocabulary].find(isTypoOf) ?? token;
  });

  function scoreSynonym(tokens: string[], synonym: Synonym, excluded: Set<string>): HeadingMatch | undefined {
    const exact = { score: 100, isCertain: !synonym.isGeneric };
    if (tokens.length === 1 && tokens[0] === synonym.tokens.join('')) return exact;
    if (!synonym.tokens.every((token) => tokens.includes(token))) return undefined;
    const extra = tokens.filter((token) => !synonym.tokens.includes(token) && !subjectTokens.has(token));
    if (extra.length === 0) return exact;
    const coverage = synonym.tokens.length / (synonym.tokens.length + extra.length);
    if (synonym.isGeneric || coverage < 0.2 || extra.some((token) => excluded.has(token))) return undefined;
    return { score: 40 + 40 * coverage, isCertain: false };
  }

  return (column: Pick<Column, 'heading' | 'subheading'>): Map<Target, HeadingMatch> => {
    const matches = new Map<Target, HeadingMatch>();
    for (const [formIndex, form] of listHeadingForms(column).entries()) {
      const tokens = [...new Set(tokeniseHeading(form).map(correctTypo))];
      if (tokens.length === 0) continue;
      for (const { target, synonyms, excluded } of entries) {
        for (const [rank, synonym] of synonyms.entries()) {
          const match = scoreSynonym(tokens, synonym, excluded);
          if (!match) continue;
          const score = match.score - formIndex - Math.min(3, rank * 0.1);
          if (score > (matches.get(target)?.score ?? 0)) matches.set(target, { ...match, score });
        }
      }
    }
    return matches;
  };
}

export type HeadingMatcher = ReturnType<typeof createHeadingMatcher>;
