import * as field from '../../records/fields';
import { memoise } from '../../records/memoise';
import { credentialFields } from '../../workers/credentials';
import type { DynamicField, FieldHints } from '../profile';
import { findCredentialKind } from './credential-kinds';
import { stepDatePrefix } from './shared';

// Targets for a sheet with columns for each kind of credential, such as `credentials[First aid].expiresAt`.

export const noExpiryPattern =
  /^(no expiry( date)?|no exp\.?|(does not|doesn['’]?t) expire|never( expires)?|non[- ]?expiring|lifetime|life|permanent|indefinite|ongoing|perpetual|(once|one)[- ]off|once only|\d\d?\W\w{1,3}\W[29]999|[29]999-\d\d-\d\d)$/i;

export const expiryPrefix =
  /^((yes|y|current|valid)\b[\s,:(–-]*)?(exp(iry|ires|ired|iring)?|due|to|until|till)\b[\s.:(–-]*(on )?(?=\d)/i;

/** Under a heading that says "expiry", the cell need not: "Current - 5/3/28". */
const heldPrefix = /^(yes|y|current|valid)\b[\s,:–-]*(?=\d)/i;

export const completionHints: FieldHints = {
  acceptsDate: true,
  valuePatterns: { true: /^(due|expires|expiring) (in|within) \d+ (day|week|month)s?$/ },
  values: {
    true: `done, complete, completed, current, valid, cleared, clear, clearance, granted, approved, active, held, sighted,
      verified, signed, on file, received, passed, ok, compliant, expiring, expiring soon, expires soon,
      due soon, no disclosable outcomes, no disclosable court outcomes, ndco, eligible, eligible to work, linked,
      clearance granted, competent, attended, in date, up to date`,
    false:
      'not done, not yet, not completed, not started, incomplete, outstanding, missing, to do, overdue, expired, not held, in progress, booked, enrolled, lapsed, not yet competent, non compliant, not compliant, no record, not provided, not supplied',
  },
};

/** For a column whose cells name kinds of credential. */
export const kindHints: FieldHints = {
  getSpellings: ({ credentialKinds }) => credentialKinds,
  getCanonicalName: (text, context) => findCredentialKind(text, context) ?? text.replace(/\s+/g, ' '),
};

const numberHints: FieldHints = { isIdentifier: true, blankPattern: /^no?$/i };

export const credentialParts = {
  number: { definition: credentialFields.number, hints: numberHints },
  issuedAt: { definition: credentialFields.issuedAt, hints: { isPast: true, datePrefix: stepDatePrefix } },
  expiresAt: {
    definition: credentialFields.expiresAt,
    hints: {
      blankPattern: noExpiryPattern,
      datePrefix: new RegExp(`${expiryPrefix.source}|${heldPrefix.source}`, 'i'),
    },
  },
  isHeld: { definition: field.optional(field.yesNo('Held (yes or no)')), hints: completionHints },
  details: {
    definition: field.optional(field.text('Number and dates in one cell')),
    hints: numberHints,
  },
} satisfies Record<string, Omit<DynamicField, 'key'>>;

export type CredentialPart = keyof typeof credentialParts;

export const getCredentialKey = (kind: string, part: string) => `credentials[${kind}].${part}`;
export const getChecklistKey = (item: string) => `checklist[${item}].done`;

const maxCachedKeyCount = 2000;

/** The target key of each part of a credential. An empty `kind` gives the keys of a row that names its own kind. */
export const getCredentialKeys = memoise((kind) => {
  const getKey = (part: CredentialPart | 'kind') => (kind ? getCredentialKey(kind, part) : `credentials.${part}`);
  return {
    kindKey: getKey('kind'),
    numberKey: getKey('number'),
    issuedKey: getKey('issuedAt'),
    expiryKey: getKey('expiresAt'),
    heldKey: getKey('isHeld'),
    detailsKey: getKey('details'),
  };
}, maxCachedKeyCount);

/** Splits `credentials[First aid].number` into its list and the name in brackets. */
export function parseDynamicKey(key: string) {
  const start = key.indexOf('[');
  return start < 0 ? undefined : { list: key.slice(0, start), name: key.slice(start + 1, key.lastIndexOf(']')) };
}
