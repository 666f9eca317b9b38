import { memoise } from '../records/memoise';

const maxCachedKinds = 1000;

/** Names that differ only in letter case or spacing have one key. */
export const keyOf = memoise((name) => name.normalize('NFC').trim().replace(/\s+/g, ' ').toLowerCase(), maxCachedKinds);

/** The credential that is a worker's clearance. */
export const clearanceKind = 'NDIS Worker Screening Check';
export const clearanceKey = keyOf(clearanceKind);

// The states, and providers' own spreadsheets, each have their name for the one check.
const clearanceNames =
  /^(ndis (worker )?(check|clearance)|(ndis worker|ndis|worker) screening( check| clearance)?|screening (check|clearance)|ndiswc)$/;

// Memoised, because screening a past day asks for the same few kinds several times for each credential.
export const kindKeyOf = memoise((kind) => {
  const key = keyOf(kind);
  return clearanceNames.test(key) ? clearanceKey : key;
}, maxCachedKinds);

export const isClearance = (kind: string) => kindKeyOf(kind) === clearanceKey;

/** Each kind once, in its first spelling. */
export function distinctKinds(kinds: readonly string[]): string[] {
  const byKey = new Map<string, string>();
  for (const kind of kinds) {
    const key = kindKeyOf(kind);
    if (!byKey.has(key)) byKey.set(key, kind);
  }
  return [...byKey.values()];
}
