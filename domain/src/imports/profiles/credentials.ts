import { limits } from '../../records/fields';
import { memoiseByIdentity } from '../../records/memoise';
import { startOfDay } from '../../time/dates';
import type { CredentialInput, WorkerInput } from '../../workers/inputs';
import { isClearance, keyOf } from '../../workers/kinds';
import { parseDefaultDateTime } from '../dates';
import type { Draft, ImportContext } from '../profile';
import { isNotApplicable, truncate } from '../text';
import { parseCredentialDetails } from './credential-details';
import { isKnownKind, isOrientation } from './credential-kinds';
import { getChecklistKey, getCredentialKeys, noExpiryPattern, parseDynamicKey } from './credential-targets';
import { isExport } from './shared';

type CredentialKeys = ReturnType<typeof getCredentialKeys>;
type ChecklistItem = NonNullable<WorkerInput['checklist']>[number];

/** The distinct names in brackets of those `keys` that belong to `list`. */
function listNames(keys: readonly string[], list: string): string[] {
  const dynamicKeys = keys.flatMap((key) => parseDynamicKey(key) ?? []);
  return [...new Set(dynamicKeys.filter((key) => key.list === list).map(({ name }) => name))];
}

/** Ends with an empty kind, for the credential that a row names itself. */
const listHeadingKinds = memoiseByIdentity((keys: readonly string[]) => [...listNames(keys, 'credentials'), '']);
const listHeadingItems = memoiseByIdentity((keys: readonly string[]) => listNames(keys, 'checklist'));

/** The date that a yes-or-no cell holds in place of "yes". A future date is rejected, as it is only a booking. */
function readCompletionDay(draft: Draft, key: string, today: string): string | null {
  if (!draft.values[key]) return null;
  const text = draft.getText(key);
  const day = /\d\d/.test(text) ? parseDefaultDateTime(text).value?.day : undefined;
  if (day && day > today) draft.rejectValue(key, 'is in the future');
  return day && day <= today ? day : null;
}

/** Fills in the parts of a credential from a cell that holds several of them. */
function applyCombinedDetails(draft: Draft, keys: CredentialKeys, today: string): void {
  const { values } = draft;
  const { numberKey, issuedKey, expiryKey, detailsKey } = keys;
  if (!values[detailsKey]) return;
  const { value: details, error } = parseCredentialDetails(String(values[detailsKey]), today);
  if (error !== undefined) {
    draft.rejectValue(detailsKey, error);
    return;
  }
  values[numberKey] ??= details.number;
  values[issuedKey] ??= details.issuedAt;
  values[expiryKey] ??= details.expiresAt;
  draft.keepSource(detailsKey);
}

function readCredential(draft: Draft, kind: string, keys: CredentialKeys, today: string) {
  const { numberKey, issuedKey, expiryKey, heldKey } = keys;
  const getValue = (key: string) => (draft.values[key] ?? null) as string | null;
  applyCombinedDetails(draft, keys, today);
  if (/^\D+$/.test(getValue(numberKey) ?? '') && !isExport(draft)) draft.rejectValue(numberKey, 'is not a number');
  const issuedAt = getValue(issuedKey) ?? readCompletionDay(draft, heldKey, today);
  return { kind, number: getValue(numberKey) ?? '', issuedAt, expiresAt: getValue(expiryKey) };
}

/** `absent` means that the row says nothing of the credential. */
function assessCredential(
  draft: Draft,
  { kind, number, issuedAt, expiresAt }: CredentialInput,
  keys: CredentialKeys,
  today: string,
): 'held' | 'notHeld' | 'notRequired' | 'absent' {
  const { kindKey, expiryKey, heldKey, detailsKey } = keys;
  const isHeld = draft.values[heldKey];
  const hasDetails = number || issuedAt || expiresAt || isHeld || noExpiryPattern.test(draft.getText(expiryKey));
  if (!hasDetails) {
    if (Object.values(keys).some((key) => isNotApplicable(draft.getText(key))))
      return draft.isRejected(expiryKey) ? 'absent' : 'notRequired';
    if (!draft.values[kindKey]) return 'absent';
    if (isHeld === false || draft.isCorrected(expiryKey)) return 'notHeld';
    // Reports also list the checks that a worker lacks. A qualification, unlike a check, is often held with no dates.
    if (isKnownKind(kind) && !isExport(draft) && !draft.isRejected(expiryKey))
      draft.rejectValue(expiryKey, `gives no date, and nothing else shows that ${kind} is held`);
  }
  // Saved with a cleared expiry or status, the credential would count as valid indefinitely.
  const isCleared = [expiryKey, heldKey, detailsKey].some((key) => draft.isRejected(key) && !draft.hasProblem(key));
  const isExpired = expiresAt && expiresAt < today;
  return isCleared || (isHeld === false && !isExpired) ? 'notHeld' : 'held';
}

function warnOfMissingExpiry(draft: Draft, { kind, expiresAt }: CredentialInput, expiryKey: string): void {
  if (expiresAt || noExpiryPattern.test(draft.getText(expiryKey)) || draft.isRejected(expiryKey) || isOrientation(kind))
    return;
  const effect = isClearance(kind) ? 'it does not count as a clearance yet' : 'it is saved as not expiring';
  draft.addNotice(expiryKey, `${kind} has no expiry date, so ${effect}.`);
}

function keepSources(draft: Draft, keys: CredentialKeys): void {
  for (const key of Object.values(keys)) draft.keepSource(key);
}

/** The kind that the row names in a cell, or else `headingKind`, which the column's heading names. */
function readKind(draft: Draft, keys: CredentialKeys, headingKind: string): string | undefined {
  const { kindKey, expiryKey } = keys;
  const kind = (draft.values[kindKey] as string | null | undefined) ?? (draft.hasColumn(kindKey) ? '' : headingKind);
  if (kind) return kind;
  keepSources(draft, keys);
  if (draft.values[expiryKey]) draft.rejectValue(expiryKey, 'is an expiry date, but the row names no credential');
  return undefined;
}

const splitKinds = (text: string) => text.split(';').flatMap((kind) => truncate(kind.trim(), limits.text) || []);

export function deriveCredentials(draft: Draft, { today }: ImportContext): void {
  draft.sourceLabel = (draft.values['credentials.kind'] ?? undefined) as string | undefined;
  const credentials: CredentialInput[] = [];
  const notRequired = draft.values.notRequired ? splitKinds(String(draft.values.notRequired)) : [];
  for (const headingKind of listHeadingKinds(draft.parsedKeys)) {
    const keys = getCredentialKeys(headingKind);
    const kind = readKind(draft, keys, headingKind);
    if (!kind) continue;
    const credential = readCredential(draft, kind, keys, today);
    const state = assessCredential(draft, credential, keys, today);
    if (state === 'held') {
      credentials.push(credential);
      warnOfMissingExpiry(draft, credential, keys.expiryKey);
    } else if (state === 'notHeld') {
      keepSources(draft, keys);
      draft.addNotice(keys.expiryKey, `${kind} is not recorded as held. Its details are kept under Other columns.`);
    } else if (state === 'notRequired') {
      notRequired.push(kind);
    }
  }
  draft.values.credentials = credentials;
  draft.values.notRequired = notRequired;
}

/** Builds the organisation's checklist, ticked from the row's columns. Call it after `deriveCredentials`. */
export function deriveChecklist(draft: Draft, { onboardingChecklist, today, timeZone }: ImportContext): void {
  const { values } = draft;
  const items = new Map<string, ChecklistItem>();
  for (const item of onboardingChecklist) items.set(item, { item, done: false });
  const setItem = (item: string, done: boolean, day?: string | null) =>
    items.set(item, { item, done, doneAt: day ? startOfDay(day, timeZone) : null });

  for (const item of listHeadingItems(draft.parsedKeys)) {
    const key = getChecklistKey(item);
    const day = readCompletionDay(draft, key, today);
    if (isNotApplicable(draft.getText(key))) items.delete(item);
    else setItem(item, values[key] === true, day);
  }

  const orientation = (values.credentials as CredentialInput[]).find(({ kind }) => isOrientation(kind));
  const orientationItem = orientation && onboardingChecklist.find(isOrientation);
  if (orientationItem) setItem(orientationItem, true, orientation.issuedAt);

  const rowItem = values['checklist.item'] as string | null | undefined;
  if (rowItem) {
    const item = onboardingChecklist.find((name) => keyOf(name) === keyOf(rowItem)) ?? rowItem;
    items.set(item, {
      item,
      done: values['checklist.done'] === true,
      doneAt: values['checklist.doneAt'] as string | null,
    });
  } else {
    for (const key of ['checklist.done', 'checklist.doneAt']) draft.keepSource(key);
  }
  values.checklist = [...items.values()];
}
