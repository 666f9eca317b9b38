import { memoise } from '../records/memoise';

/** A log entry has about a hundred keys, nearly all of them field names. */
const formatKey = memoise((key) => `${JSON.stringify(key)}:`, 2000);

/** JSON with sorted keys and no spaces (RFC 8785), so that equal values always give the same text. */
export function canonicalJson(value: unknown): string {
  if (value === null || value === undefined) return 'null';
  if (typeof value !== 'object') return JSON.stringify(value);
  if (Array.isArray(value)) return `[${value.map(canonicalJson).join(',')}]`;
  const keys = Object.keys(value);
  if (keys.length > 1) keys.sort();
  let members = '';
  for (const key of keys) {
    const member = (value as Record<string, unknown>)[key];
    if (member !== undefined) members += `${members && ','}${formatKey(key)}${canonicalJson(member)}`;
  }
  return `{${members}}`;
}

export const sameValue = (a: unknown, b: unknown) =>
  a === b || (typeof a === 'object' && typeof b === 'object' && canonicalJson(a) === canonicalJson(b));
