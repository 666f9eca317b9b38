import type { Day } from '../../time/dates';
import { embeddedDate, isDateText, type ParseResult, parseDay } from '../dates';

// A cell that holds several details of one credential: "4471023 exp 12/02/2028".

export interface CredentialDetails {
  number?: string;
  issuedAt?: Day;
  expiresAt?: Day;
}

const maxTextLength = 200;

const expiryLabel = /\b(exp\w*|due|to|until|till|renew\w*)\W*(on|by|date)?\W*$/i;
const issueLabel = /\b(issued?|done|completed|granted|obtained|from|dated)\W*(on|date)?\W*$/i;
const doubtWords = /\?|\b(not|tb[acd]|pending|appl|await|booked|suspen|revo[kc]|exclu|interim|barred|cancel)/i;

/** Splits `text` around its dates. `labels[index]` precedes `dates[index]`, and the last label follows every date. */
function splitAtDates(text: string): { labels: string[]; dates: string[] } {
  const segments = text.slice(0, maxTextLength).split(embeddedDate);
  return {
    labels: segments.filter((_, index) => index % 2 === 0),
    dates: segments.filter((_, index) => index % 2 === 1),
  };
}

const listNumbers = (labels: readonly string[]) =>
  labels.flatMap((label) => label.match(/\w+([/-]\w+)*/g) ?? []).filter((word) => /\d{3}/.test(word));

export const containsDate = (text: string) => splitAtDates(text).dates.some(isDateText);

export const containsNumberAndDate = (text: string) =>
  containsDate(text) && !isDateText(text) && listNumbers(splitAtDates(text).labels).length > 0;

/** An unlabelled date is an expiry date if it is in the future or ends a range, and an issue date if it starts one. */
function getDateField(label: string, isFuture: boolean, index: number, dateCount: number) {
  if (expiryLabel.test(label)) return 'expiresAt';
  if (issueLabel.test(label)) return 'issuedAt';
  if (/\b(sighted|verified|checked)\b/i.test(label)) return undefined;
  if (isFuture || index === 1) return 'expiresAt';
  return dateCount === 2 ? 'issuedAt' : undefined;
}

export function parseCredentialDetails(text: string, today: Day): ParseResult<CredentialDetails> {
  const { labels, dates } = splitAtDates(text);
  if (doubtWords.test(text)) return { error: 'does not say clearly that the credential is held' };

  const details: CredentialDetails = {};
  for (const [index, date] of dates.entries()) {
    const { value: day, error } = parseDay(date, {});
    if (error !== undefined) return { error: `has a date that ${error}` };
    const name = getDateField(labels[index] ?? '', day > today, index, dates.length);
    if (!name || details[name]) return { error: 'does not say which date is the issue date or the expiry date' };
    details[name] = day;
  }
  const { issuedAt = '', expiresAt } = details;
  if (issuedAt > today) return { error: 'has an issue date in the future' };
  if (expiresAt && expiresAt < issuedAt) return { error: 'expires before its issue date' };
  if (!expiresAt && /\b(exp|due|until)/i.test(text)) return { error: 'has no complete expiry date' };

  const [number, ...otherNumbers] = listNumbers(labels);
  if (otherNumbers.length > 0) return { error: 'holds more than one number' };
  return number || dates.length > 0 ? { value: { number, ...details } } : { error: 'has no number or date' };
}
