import * as field from '../../records/fields';
import { parseDefaultDateTime, resemblesDate } from '../dates';
import { tokeniseHeading } from '../heading-tokens';
import type { Column, DynamicField, ImportContext } from '../profile';
import { getFraction, hasFraction, isPlaceholder, splitList, truncate } from '../text';
import { containsDate, containsNumberAndDate } from './credential-details';
import { countCredentialKinds, findChecklistItem, findCredentialKind, isOrientation } from './credential-kinds';
import {
  type CredentialPart,
  completionHints,
  credentialParts,
  expiryPrefix,
  getChecklistKey,
  getCredentialKey,
  kindHints,
  noExpiryPattern,
  parseDynamicKey,
} from './credential-targets';

// Proposes the credential or checklist item that each column of a workers sheet holds.

const expiryWords = /\b(expiry|expired|due|renewal|renew|refresher|until|(valid|current) to|end|next|recheck)\b/;
const issueWords =
  /\b(issued?|completed?|completion|obtained|attained|granted|done|start|from|last|conducted|trained|cleared|received|attended|assessed|dated|acquired|achieved|awarded)\b/;
const unrelatedWords =
  /\b(application|applied|required|needed|visa status|state|class|type|provider|note|comment|day|link|linked|rto|issuer|issuing|file|copy|evidence|level|count|by|sighted|verified|verification|checked)\b/;

const licenceClass = /^((class )?(c|ca|lr|mr|hr)|p[12]|open|full|provisional)$/i;

const linkOrFileName = /^https?:|\.(pdf|jpe?g|png|heic|docx?)$/i;

const joinTokens = (heading: string) => tokeniseHeading(heading).join(' ');

const isAssumedExpiry = (heading: string, key: string) =>
  key.endsWith('].expiresAt') && !expiryWords.test(joinTokens(heading));

const isFutureDate = (text: string, today: string) =>
  /\D/.test(text) && (parseDefaultDateTime(text).value?.day ?? '') > today;

const hasMostlyFutureDates = ({ samples }: Column, today: string) =>
  getFraction(samples, (text) => isFutureDate(text, today)) > 0.5;

/** True for an unknown kind, which may be no credential, for "First aid / CPR", and for past dates under "First aid". */
export function isAssumedKey(column: Column, key: string, context: ImportContext): boolean {
  const { list, name = '' } = parseDynamicKey(key) ?? {};
  if (list !== 'credentials') return false;
  if (!findCredentialKind(name, context) || countCredentialKinds(column.heading) > 1) return true;
  return isAssumedExpiry(column.heading, key) && !hasMostlyFutureDates(column, context.today);
}

function getCredentialPart(column: Column, kind: string | undefined, today: string): CredentialPart | undefined {
  const { heading, samples, sheetTitle = '' } = column;
  const words = joinTokens(heading);
  const values = samples.filter((text) => !isPlaceholder(text));
  if (hasFraction(values, 0.5, (text) => linkOrFileName.test(text))) return undefined;
  const dateFraction = getFraction(
    values,
    (text) => resemblesDate(text.replace(expiryPrefix, '')) || noExpiryPattern.test(text),
  );
  const hasDates = values.length === 0 || dateFraction >= 0.3;
  const hasEmbeddedDates = values.some(containsDate);
  if (hasFraction(values, 0.3, containsNumberAndDate) && !unrelatedWords.test(words)) return 'details';
  if (expiryWords.test(words)) return hasDates || hasEmbeddedDates ? 'expiresAt' : undefined;
  if (hasDates && values.some((text) => expiryPrefix.test(text)) && !issueWords.test(words)) return 'expiresAt';
  const isNumeric = hasFraction(values, 0.5, (text) => /\d/.test(text));
  if (isOrientation(kind ?? '') && /\b(file|copy|evidence)\b/.test(words) && !isNumeric) return 'isHeld';
  if (unrelatedWords.test(words))
    return /\b(sighted|verified|checked)$/.test(words) && !isNumeric ? 'isHeld' : undefined;
  if (!hasDates && hasEmbeddedDates && isNumeric) return issueWords.test(words) ? 'issuedAt' : 'details';
  if (/\b(number|id|reference|srn)\b/.test(words)) return 'number';
  if (hasFraction(values, 0.6, (text) => licenceClass.test(text))) return undefined;
  if (!hasDates) return isNumeric && !/\b(status|outcome|result)\b/.test(words) ? 'number' : 'isHeld';
  const hasYesOrNo = values.some((text) => /^(y|n|yes|no|true|false|done|completed?|✓|✔)$/i.test(text));
  const completionPart = hasYesOrNo ? 'isHeld' : 'issuedAt';
  if (issueWords.test(words)) return completionPart;
  const hasFutureDate = values.some((text) => isFutureDate(text, today));
  const isCompletion =
    /\b(date|module)\b/.test(words) ||
    isOrientation(kind ?? '') ||
    (/complet/i.test(sheetTitle) && !/expir/i.test(sheetTitle));
  // Past dates under a bare heading are read as expired: that shows on the dashboard, and a wrong "never expires" would not.
  return isCompletion && !hasFutureDate ? completionPart : 'expiresAt';
}

const partWords =
  /\b(expiry|expires?|expiration|exp|lapses?|due|renewal|refresher|valid (to|until)|date( of)?|issued?|completed|completion|obtained|attained|granted|next|number|no)\b\.?|\(.*?\)|[#:?*]/gi;
const nonCredentialWords =
  /^(next|item|card|certificate|cert|document|check|credential|training|qualification|course|days?( \w+)?)$|\b(probation|anniversary|shift|meeting|contract|review|appraisal|supervision|leave|start|end|birth|employment|status|reminder|alert|earliest|soonest|pay|salary|increment|lsl|pdr|follow|action)\b/i;

const partOnlyWords = new Set(
  splitList(`expiry, date, issue, issued, number, id, reference, valid, from, until, to, next, renewal, refresher, due,
    obtained, attained, completed, completion, granted, effective, card, certificate, clearance, check, outcome, compliant, current,
    renew, by`),
);

/** Whether a heading names a part of a credential but no kind: "Date clearance expires". */
export function isPartOnly(heading: string): boolean {
  const tokens = tokeniseHeading(heading);
  return tokens.length > 0 && tokens.every((token) => partOnlyWords.has(token) || /^\d+$/.test(token));
}

/** The kind that a heading outside the vocabulary names: `Epilepsy training` in "Epilepsy training expiry". */
export function extractKind(heading: string): string | undefined {
  const kind = heading
    .replaceAll('_', ' ')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(partWords, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[\s/–-]+|[\s/–-]+$/g, '');
  return kind.length > 2 && !isPartOnly(heading) && !nonCredentialWords.test(kind) ? truncate(kind, 100) : undefined;
}

const numberedHeading =
  /^(?:check|credential|qualification|licence|training|course|document)(?: name| type)? (\d)\b(.*)/;

/** For "Check 2 type" and "Check 2 expiry", where each row names its own kinds. */
function proposeNumberedKey(column: Column, today: string): string | undefined {
  const [, ordinal, suffix = ''] = numberedHeading.exec(joinTokens(column.heading)) ?? [];
  if (!ordinal) return undefined;
  const part = /^( name| type)?$/.test(suffix) ? 'kind' : getCredentialPart(column, undefined, today);
  return part && getCredentialKey(`Credential ${ordinal}`, part);
}

export function proposeCredentialKey(column: Column, context: ImportContext): string | undefined {
  const numberedKey = proposeNumberedKey(column, context.today);
  if (numberedKey) return numberedKey;
  const words = joinTokens(column.heading);
  const isExpiry = expiryWords.test(words);
  const knownKind = findCredentialKind(column.heading, context);
  const item = knownKind || isExpiry ? undefined : findChecklistItem(column.heading, context);
  if (item) return /\bby\b/.test(words) ? undefined : getChecklistKey(item);

  const part = getCredentialPart(column, knownKind, context.today);
  const isDatedTraining =
    /\b(training|course|certificate|competency)\b/.test(words) && (part === 'issuedAt' || part === 'expiresAt');
  const hasFutureDates = hasMostlyFutureDates(column, context.today);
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
  const proposedKeys = [...proposeCredentialKeys(columns, context).values()];
  const proposed = proposedKeys.flatMap((key) => parseDynamicKey(key) ?? []);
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
    ...proposedKeys
      .filter((key) => key.endsWith('].kind'))
      .map((key) => ({
        key,
        definition: field.optional(field.text(`${parseDynamicKey(key)?.name}: kind`)),
        hints: kindHints,
      })),
    ...[...items].map((item) => ({
      key: getChecklistKey(item),
      definition: field.optional(field.yesNo(`Checklist: ${item}`)),
      hints: completionHints,
    })),
  ];
}
