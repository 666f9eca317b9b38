import { memoise } from '../records/memoise';

const maxCachedKeyCount = 2000;
const maxKeyOrderCount = 16;

/** A log entry has about a hundred keys, nearly all of them field names. */
const getKeyPrefixes = memoise((key) => {
  const label = `${JSON.stringify(key)}:`;
  return { first: `{${label}`, next: `,${label}` };
}, maxCachedKeyCount);

/** The key lists seen so far, by their first key. Objects have few distinct ones, and comparing is faster than sorting. */
const getKeyOrders = memoise((): { keys: string[]; sortedKeys: string[] }[] => [], maxCachedKeyCount);

function sortKeys(keys: string[]): readonly string[] {
  if (keys.length < 2) return keys;
  const orders = getKeyOrders(keys[0] as string);
  for (const order of orders) {
    if (order.keys.length === keys.length && order.keys.every((key, index) => key === keys[index]))
      return order.sortedKeys;
  }
  const sortedKeys = [...keys].sort();
  if (orders.push({ keys, sortedKeys }) > maxKeyOrderCount) orders.shift();
  return sortedKeys;
}

/** Matches a control character, a quotation mark, a backslash or a surrogate. */
const mayNeedEscaping = /[^ !#-[\]-\ud7ff\ue000-\uffff]/;

/** JSON with sorted keys and no spaces (RFC 8785), so that equal values always give the same text. */
export function canonicalJson(value: unknown): string {
  if (value === null || value === undefined) return 'null';
  // Each call of JSON.stringify has a fixed cost that exceeds the work for a short value.
  if (typeof value === 'string' && !mayNeedEscaping.test(value)) return `"${value}"`;
  if (typeof value === 'boolean') return String(value);
  if (typeof value !== 'object') return JSON.stringify(value);
  if (Array.isArray(value)) return `[${value.map(canonicalJson).join(',')}]`;
  let text = '';
  for (const key of sortKeys(Object.keys(value))) {
    const member = (value as Record<string, unknown>)[key];
    if (member === undefined) continue;
    const { first, next } = getKeyPrefixes(key);
    text += (text ? next : first) + canonicalJson(member);
  }
  return text ? `${text}}` : '{}';
}

/** Whether two JSON values are equal. As in `canonicalJson`, key order and undefined members make no difference. */
export function sameValue(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (typeof a !== 'object' || typeof b !== 'object' || a === null || b === null) return false;
  if (Array.isArray(a) && Array.isArray(b)) {
    return a.length === b.length && a.every((item, index) => sameValue(item, b[index]));
  }
  if (Array.isArray(a) || Array.isArray(b)) return false;
  const [left, right] = [a as Record<string, unknown>, b as Record<string, unknown>];
  for (const key in left) if (!sameValue(left[key], Object.hasOwn(right, key) ? right[key] : undefined)) return false;
  for (const key in right) if (right[key] !== undefined && !Object.hasOwn(left, key)) return false;
  return true;
}
