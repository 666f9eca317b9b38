import { memoise } from '../records/memoise';
import { normaliseText, splitList } from './text';

export const maxHeadingLength = 250;

const stopWords = new Set(
  splitList(
    'of, the, a, an, for, is, was, were, are, be, been, has, have, this, it, on, in, at, and, or, s, please, your, we, will, any',
  ),
);

/** Words that a heading can add to a synonym without changing its meaning, as when it is worded as a question. */
export const fillerWords = new Set(
  splitList(`did, do, doe, what, which, you, us, they, them, their, our, about, tell, enter, select, provide, give, roughly,
    approx, approximate, exact, brief, short, detailed, full, main, primary, overall, case, ticket, record, if, known, text,
    i, my, can, could, would, there, that, these, own, word, optional, best, actual, again, already, approximately,
    briefly, list, all, tick, apply, applicable, factual, local, utc, still, yet, currently`),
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
    tm: 'time',
    exp: 'expiry',
    expire: 'expiry',
    expiring: 'expiry',
    expiration: 'expiry',
    lapse: 'expiry',
    recertification: 'renewal',
    recertify: 'renewal',
    recert: 'renewal',
    retrain: 'renewal',
    revalidation: 'renewal',
    retraining: 'renewal',
    till: 'until',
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
    exec: 'executive',
    mgmt: 'management',
    emp: 'employee',
    cert: 'certificate',
    license: 'licence',
    lic: 'licence',
    ph: 'phone',
    tel: 'phone',
    telephone: 'phone',
    mob: 'mobile',
    sev: 'severity',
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

function splitHeading(heading: string): string[] {
  const spaced = heading
    .slice(0, maxHeadingLength)
    .replace(
      /\b(y(es)? ?(\/|or) ?no?|dd\W?mm\W?yy(yy)?|hh:mm|am\/pm|24 ?hr?(?! (report|notif|form))|1 ?(-|–|to) ?5)\b/gi,
      ' ',
    )
    .replace(/^(q?\d{1,2}[a-z]?[.):]\s|(for )?(office|admin|manager|management)( use)?( only)? ?[:–-])/i, ' ')
    .replace(/\b(takes?|took|taken) place\b/gi, 'occurred')
    .replace(/\be-mail/gi, 'email')
    .replace(/\b[A-Z]([./][A-Z])+\b/g, (initials) => initials.replace(/\W/g, ''))
    .replace(/WorkSafe|SafeWork|WorkCover/g, (name) => name.toLowerCase())
    .replace(/([a-z]{2}|Of|On|To|By|At|Is)([A-Z])/g, '$1 $2')
    .replace(/([A-Z]{2})([A-Z][a-z]{2}|No\b)/g, '$1 $2')
    .replace(/%/g, ' percent ')
    .replace(/datetime/gi, 'date time')
    .replace(/[#№]/g, ' number ');
  return normaliseText(spaced)
    .split(' ')
    .filter((word) => word && !stopWords.has(word))
    .map((word) => word.replace(/(?<=\w\w[^siu])s$/, ''))
    .map((word) => abbreviations.get(word) ?? word);
}

const maxCachedHeadingCount = 5000;

/** Memoised, because each heading is compared with every target. */
export const tokeniseHeading = memoise<readonly string[]>(splitHeading, maxCachedHeadingCount);

/** Each list holds words that mean the same in a heading. The first is the canonical one. */
const equivalentWords = [
  'occurred, occur, occuring, occurring, occured, happen, happened',
  'participant, client, resident, customer, consumer',
  'complainant, requester, requestor, complainer, submitter',
  'closed, close, closure, closing, closeout, finalised, finalisation',
  'affected, impacted',
  'description, describe',
  'summary, summarise, synopsis',
  'immediate, immediately',
  'want, wanted, seeking, seek',
  'received, receive, receipt',
  'raised, raise, raising',
  'made, make, making',
  'lodged, lodge, lodging, lodgement, lodgment',
  'acknowledged, acknowledge',
  'resolved, resolve',
  'managed, manage, managing',
  'control, controlled, controlling',
  'exception, exemption',
  'mitigation, mitigate, mitigating, mitigant',
].map(splitList);

const canonicalWords = new Map(equivalentWords.flatMap((words) => words.map((word) => [word, words[0]])));

export const getCanonicalWord = (word: string) => canonicalWords.get(word) ?? word;

export const listCanonicalTokens = (heading: string) => [...new Set(tokeniseHeading(heading).map(getCanonicalWord))];
