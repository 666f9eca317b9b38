import * as field from '../../records/fields';
import { memoise } from '../../records/memoise';
import { credentialFields } from '../../workers/credentials';
import { parseDateTime, resemblesDate } from '../dates';
import { tokeniseHeading } from '../heading-tokens';
import type { Column, DynamicField, FieldHints, ImportContext } from '../profile';
import { getFraction, isPlaceholder, splitList, truncate } from '../text';
import { findChecklistItem, findCredentialKind } from './credential-kinds';

// Targets for a sheet with columns for each kind of credential, such as `credentials[First aid].expiresAt`.

export const noExpiryPattern =
  /^(no expiry( date)?|no exp\.?|(does not|doesn['’]?t) expire|never( expires)?|non[- ]?expiring|lifetime|life|permanent|indefinite|ongoing|perpetual|(once|one)[- ]off|once only)$/i;

const expiryPrefix =
  /^((yes|y|current|valid)\b[\s,:(–-]*)?(exp(iry|ires|ired|iring)?|due|to|until|till)\b[\s.:(–-]*(on )?(?=\d)/i;

const completionHints: FieldHints = {
  acceptsDate: true,
  values: {
    true: `done, complete, completed, current, valid, cleared, clear, clearance, granted, approved, active, held, sighted,
      verified, signed, on file, received, passed, ok, compliant, expiring, expiring soon, expires soon,
      due soon, no disclosable outcomes, no disclosable court outcomes, ndco`,
    false:
      'not done, not yet, not completed, not started, incomplete, outstanding, missing, to do, overdue, expired, not held, in progress, booked',
  },
};

export const credentialParts = {
  number: { definition: credentialFields.number, hints: { isIdentifier: true } },
  issuedAt: { definition: credentialFields.issuedAt, hints: { isPast: true } },
  expiresAt: {
    definition: credentialFields.expiresAt,
    hints: { blankPattern: noExpiryPattern, datePrefix: expiryPrefix },
  },
  isHeld: { definition: field.optional(field.yesNo('Held (yes or no)')), hints: completionHints },
} satisfies Record<string, Omit<DynamicField, 'key'>>;

type CredentialPart = keyof typeof credentialParts;

const getCredentialKey = (kind: string, part: string) => `credentials[${kind}].${part}`;
export const getChecklistKey = (item: string) => `checklist[${item}].done`;

const maxCachedKeyCount = 2000;

/** The target key of each part of a credential. An empty `kind` gives the keys of a row that names its own kind. */
export const getCredentialKeys = memoise((kind) => {
  const getKey = (part: CredentialPart) => (kind ? getCredentialKey(kind, part) : `credentials.${part}`);
  return {
    numberKey: getKey('number'),
    issuedKey: getKey('issuedAt'),
    expiryKey: getKey('expiresAt'),
    heldKey: getKey('isHeld'),
  };
}, maxCachedKeyCount);

/** Splits `credentials[First aid].number` into its list and the name in brackets. */
export const parseDynamicKey = memoise((key) => {
  const start = key.indexOf('[');
  return start < 0 ? undefined : { list: key.slice(0, start), name: key.slice(start + 1, key.lastIndexOf(']')) };
}, maxCachedKeyCount);

const expiryWords = /\b(expiry|expired|due|renewal|renew|refresher|until|valid to|end|next|recheck)\b/;
const issueWords =
  /\b(issued?|completed?|completion|obtained|attained|granted|done|start|from|last|conducted|trained|cleared)\b/;
const unrelatedWords =
  /\b(application|applied|required|needed|visa status|state|class|type|provider|note|comment|day|link|file|copy|evidence|level|count|by|sighted|verified|verification|checked)\b/;

export const isAssumedExpiry = (heading: string, key: string) =>
  key.endsWith('].expiresAt') && !expiryWords.test(tokeniseHeading(heading).join(' '));

const isFutureDate = (text: string, today: string) => /\D/.test(text) && (parseDateTime(text).value?.day ?? '') > today;

function getCredentialPart({ heading, samples }: Column, today: string): CredentialPart | undefined {
  const words = tokeniseHeading(heading).join(' ');
  const values = samples.filter((text) => !isPlaceholder(text));
  const dateFraction = getFraction(
    values,
    (text) => resemblesDate(text.replace(expiryPrefix, '')) || noExpiryPattern.test(text),
  );
  const hasDates = values.length === 0 || dateFraction >= 0.3;
  if (expiryWords.test(words)) return hasDates ? 'expiresAt' : undefined;
  if (hasDates && values.some((text) => expiryPrefix.test(text)) && !issueWords.test(words)) return 'expiresAt';
  const isNumeric = getFraction(values, (text) => /\d/.test(text)) >= 0.5;
  if (unrelatedWords.test(words))
    return /\b(sighted|verified|checked)$/.test(words) && !isNumeric ? 'isHeld' : undefined;
  if (/\b(number|id|reference)\b/.test(words)) return 'number';
  if (!hasDates) return isNumeric ? 'number' : 'isHeld';
  const hasYesOrNo = values.some((text) => /^(y|n|yes|no|true|false|done|completed?|✓|✔)$/i.test(text));
  const completionPart = hasYesOrNo ? 'isHeld' : 'issuedAt';
  if (issueWords.test(words)) return completionPart;
  const hasFutureDate = values.some((text) => isFutureDate(text, today));
  // Past dates under a bare heading are read as expired: that shows on the dashboard, and a wrong "never expires" would not.
  return hasFutureDate || !/\b(date|orientation|module)\b/.test(words) ? 'expiresAt' : completionPart;
}

const partWords =
  /\b(expiry|expires?|expiration|exp|due|renewal|refresher|valid (to|until)|date( of)?|issued?|completed|completion|obtained|attained|granted|next|number|no)\b\.?|\(.*?\)|[#:?*]/gi;
const nonCredentialWords =
  /^(next|card|certificate|cert|document|check|credential|training|qualification|course|days?( \w+)?)$|\b(probation|anniversary|shift|meeting|contract|review|appraisal|supervision|leave|start|end|birth|employment|status)\b/i;

const partOnlyWords = new Set(
  splitList(`expiry, date, issue, issued, number, id, reference, valid, from, until, to, next, renewal, refresher, due,
    obtained, attained, completed, completion, granted, effective, card, certificate, clearance, check`),
);

/** Whether a heading names a part of a credential but no kind: "Date clearance expires". */
export function isPartOnly(heading: string): boolean {
  const tokens = tokeniseHeading(heading);
  return tokens.length > 0 && tokens.every((token) => partOnlyWords.has(token) || /^\d+$/.test(token));
}

/** The kind that a heading outside the vocabulary names: `Epilepsy training` in "Epilepsy training expiry". */
function extractKind(heading: string): string | undefined {
  const kind = heading
    .replaceAll('_', ' ')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(partWords, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[\s/–-]+|[\s/–-]+$/g, '');
  return kind.length > 2 && !isPartOnly(heading) && !nonCredentialWords.test(kind) ? truncate(kind, 100) : undefined;
}

export function proposeCredentialKey(column: Column, context: ImportContext): string | undefined {
  const words = tokeniseHeading(column.heading).join(' ');
  const isExpiry = expiryWords.test(words);
  const knownKind = findCredentialKind(column.heading, context);
  const item = knownKind || isExpiry ? undefined : findChecklistItem(column.heading, context);
  if (item) return /\bby\b/.test(words) ? undefined : getChecklistKey(item);

  const part = getCredentialPart(column, context.today);
  const isDatedTraining =
    /\b(training|course|certificate|competency)\b/.test(words) && (part === 'issuedAt' || part === 'expiresAt');
  const hasFutureDates = getFraction(column.samples, (text) => isFutureDate(text, context.today)) > 0.5;
  const kind = knownKind ?? (isExpiry || isDatedTraining || hasFutureDates ? extractKind(column.heading) : undefined);
  return kind && part && getCredentialKey(kind, part);
}

export function proposeCredentialKeys(columns: readonly Column[], context: ImportContext): Map<number, string> {
  const proposals = columns.flatMap((column) => {
    const key = proposeCredentialKey(column, context);
    return key ? { index: column.index, key, isAssumed: isAssumedExpiry(column.heading, key) } : [];
  });
  const statedKeys = new Set(proposals.filter(({ isAssumed }) => !isAssumed).map(({ key }) => key));
  // Beside "Police check expiry", a column headed "Police check" can only be the issue date.
  return new Map(
    proposals.map(({ index, key, isAssumed }) => [
      index,
      isAssumed && statedKeys.has(key) ? key.replace(/expiresAt$/, 'issuedAt') : key,
    ]),
  );
}

/** Targets for the organisation's own lists, and for whatever the sheet's headings name. */
export function listCredentialFields(columns: readonly Column[], context: ImportContext): DynamicField[] {
  const proposed = [...proposeCredentialKeys(columns, context).values()].flatMap((key) => parseDynamicKey(key) ?? []);
  const getProposedNames = (list: string) => proposed.filter((key) => key.list === list).map(({ name }) => name);
  const otherKinds = columns
    .filter(({ heading, samples }) => samples.some(resemblesDate) && !findCredentialKind(heading, context))
    .flatMap(({ heading }) => extractKind(heading) ?? []);
  const kinds = new Set([...context.credentialKinds, ...getProposedNames('credentials'), ...otherKinds]);
  const items = new Set([...context.onboardingChecklist, ...getProposedNames('checklist')]);
  return [
    ...[...kinds].flatMap((kind) =>
      Object.entries(credentialParts).map(([part, { definition, hints }]) => ({
        key: getCredentialKey(kind, part),
        definition: { ...definition, label: `${kind}: ${definition.label.toLowerCase()}` },
        hints: part === 'expiresAt' ? { ...hints, notBefore: getCredentialKey(kind, 'issuedAt') } : hints,
      })),
    ),
    ...[...items].map((item) => ({
      key: getChecklistKey(item),
      definition: field.optional(field.yesNo(`Checklist: ${item}`)),
      hints: completionHints,
    })),
  ];
}
