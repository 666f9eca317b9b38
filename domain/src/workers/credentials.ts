import * as field from '../records/fields';
import { atLeast, below, between, everything, type Filter, is, or } from '../records/filter';
import type { Listable } from '../records/listing';
import { memoise } from '../records/memoise';
import { defineTable, type RowOf } from '../records/register';
import { addDays, type Day } from '../time/dates';
import type { Viewer } from '../users/roles';
import { clearanceKey, kindKeyOf } from './kinds';
import type { Worker } from './worker';

export const credentialFields = {
  kind: field.text('Kind'),
  number: field.orEmpty(field.text('Number', { search: true })),
  issuedAt: field.optional(field.date('Issue date')),
  /** Its last valid day. Null for one that does not expire. */
  expiresAt: field.optional(field.date('Expiry date')),
  documentId: field.optional(field.document('Document')),
};

export type Credential = field.ValuesOf<typeof credentialFields> & { id: string };

export const expiringWithinDays = 30;

const maxCachedDays = 100;

// Memoised, because it is needed for each credential of each worker.
export const lastExpiringDay = memoise((today: Day) => addDays(today, expiringWithinDays), maxCachedDays);

export function expiryState(expiresAt: Day | null, today: Day): 'current' | 'expiring' | 'expired' {
  if (expiresAt === null || expiresAt > lastExpiringDay(today)) return 'current';
  return expiresAt < today ? 'expired' : 'expiring';
}

/**
 * The last issued where all have an issue date, and otherwise the last to expire. One with no expiry is the
 * newest only if it was entered last, so that it cannot hide the expiry of its own renewal. A clearance
 * must have an expiry, so one without never displaces one with.
 */
function newestOf(held: readonly Credential[], isClearance: boolean): Credential {
  if (held.length === 1) return held[0] as Credential;
  const allDated = held.every(({ issuedAt }) => issuedAt);
  function rank(credential: Credential) {
    if (isClearance && !credential.expiresAt) return '';
    const never = credential === held.at(-1) ? '9999' : '';
    return `${allDated ? credential.issuedAt : ''}${credential.expiresAt ?? never}`;
  }
  return held.reduce((newest, next) => (rank(next) >= rank(newest) ? next : newest));
}

/** The credential of each kind that counts, by the kind's key. */
export function newestOfEachKind(credentials: readonly Credential[]): Map<string, Credential> {
  const kinds = new Map<string, Credential[]>();
  for (const credential of credentials) {
    const key = kindKeyOf(credential.kind);
    if (!kinds.get(key)?.push(credential)) kinds.set(key, [credential]);
  }
  const newest = new Map<string, Credential>();
  for (const [key, held] of kinds) newest.set(key, newestOf(held, key === clearanceKey));
  return newest;
}

/** Workers whose last day has not passed. It fits `workers` and `countedCredentials` alike, as does `ownOrAll`. */
export const notLeft = (today: Day): Filter => or(is('endDate', null), atLeast('endDate', today));

export const ownOrAll = (viewer: Viewer): Filter => (viewer.role === 'staff' ? is('userId', viewer.id) : everything);

/** Each worker's newest credential of each kind, with enough of the worker to be listed and counted alone. */
export const countedCredentials = defineTable('counted-credentials', {
  recordId: field.id('Worker'),
  workerName: field.text('Worker', { search: true, sort: true }),
  userId: field.optional(field.id('User', { internal: true })),
  endDate: field.optional(field.date('End date', { internal: true })),
  kind: field.text('Credential', { search: true, sort: true }),
  number: credentialFields.number,
  expiresAt: field.optional(field.date('Expiry date', { sort: true })),
});

export type CountedCredential = RowOf<typeof countedCredentials>;

export function countedCredentialsOf(worker: Worker): CountedCredential[] {
  if (worker.deletedAt) return [];
  const { id: recordId, orgId, name: workerName, userId, endDate } = worker;
  const holder = { orgId, recordId, workerName, userId, endDate };
  const newest = [...newestOfEachKind(worker.credentials).values()];
  return newest.map(({ id, kind, number, expiresAt }) => ({ id, ...holder, kind, number, expiresAt }));
}

export const credentialListing = {
  ...countedCredentials,
  views: {
    expiring: ({ today }) => between('expiresAt', today, lastExpiringDay(today)),
    expired: ({ today }) => below('expiresAt', today),
  },
  defaultSort: 'expiresAt',
} satisfies Listable;
