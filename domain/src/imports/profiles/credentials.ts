import { limits } from '../../records/fields';
import { startOfDay } from '../../time/dates';
import type { CredentialInput, WorkerInput } from '../../workers/inputs';
import { isClearance, keyOf } from '../../workers/kinds';
import { parseDateTime } from '../dates';
import type { Draft, ImportContext } from '../profile';
import { isNotApplicable, truncate } from '../text';
import { getChecklistKey, getCredentialKeys, noExpiryPattern, parseDynamicKey } from './credential-columns';
import { isOrientation } from './credential-kinds';

type ChecklistItem = NonNullable<WorkerInput['checklist']>[number];

/** The names in brackets of the draft's keys for `list`. */
function listNames({ values }: Draft, list: string): string[] {
  const names = new Set<string>();
  for (const key in values) {
    const parsed = parseDynamicKey(key);
    if (parsed?.list === list) names.add(parsed.name);
  }
  return [...names];
}

/** The date that a yes-or-no cell holds in place of "yes". A future date is rejected, as it is only a booking. */
function readCompletionDay(draft: Draft, key: string, today: string): string | null {
  const text = draft.getText(key);
  const day = draft.values[key] && /\d\d/.test(text) ? parseDateTime(text).value?.day : undefined;
  if (day && day > today) draft.rejectValue(key, 'is in the future');
  return day && day <= today ? day : null;
}

/** `isRowKind` is true in a sheet with a row for each credential, and false in one with columns for each. */
function readCredential(
  draft: Draft,
  kind: string,
  isRowKind: boolean,
  today: string,
): CredentialInput | 'notRequired' | undefined {
  const { numberKey, issuedKey, expiryKey, heldKey } = getCredentialKeys(isRowKind ? '' : kind);
  const getValue = (key: string) => (draft.values[key] ?? null) as string | null;
  const issuedAt = getValue(issuedKey) ?? readCompletionDay(draft, heldKey, today);
  const credential = { kind, number: getValue(numberKey) ?? '', issuedAt, expiresAt: getValue(expiryKey) };
  const isHeld = draft.values[heldKey];
  const neverExpires = noExpiryPattern.test(draft.getText(expiryKey));
  const hasDetails = Boolean(
    credential.number || credential.issuedAt || credential.expiresAt || neverExpires || isHeld,
  );

  if (!hasDetails && [numberKey, issuedKey, expiryKey, heldKey].some((key) => isNotApplicable(draft.getText(key)))) {
    return draft.isRejected(expiryKey) ? undefined : 'notRequired';
  }
  if (!hasDetails && !isRowKind) return undefined;
  // Saved with a cleared expiry or status, the credential would count as valid indefinitely.
  const isCleared = [expiryKey, heldKey].some((key) => draft.isRejected(key) && !draft.hasProblem(key));
  const isExpired = credential.expiresAt !== null && credential.expiresAt < today;
  if (isCleared || (isHeld === false && !isExpired)) {
    if (isRowKind) draft.keepSource('credentials.kind');
    for (const key of [numberKey, issuedKey, expiryKey, heldKey]) draft.keepSource(key);
    draft.addNotice(expiryKey, `${kind} is not recorded as held. Its details are kept under Other columns.`);
    return undefined;
  }
  if (!credential.expiresAt && !neverExpires && !draft.isRejected(expiryKey) && !isOrientation(kind)) {
    const effect = isClearance(kind) ? 'it does not count as a clearance yet' : 'it is saved as not expiring';
    draft.addNotice(expiryKey, `${kind} has no expiry date, so ${effect}.`);
  }
  return credential;
}

export function deriveCredentials(draft: Draft, { today }: ImportContext): void {
  const sources = listNames(draft, 'credentials').map((kind) => ({ kind, isRowKind: false }));
  const rowKind = draft.values['credentials.kind'] as string | null | undefined;
  if (rowKind) {
    sources.push({ kind: rowKind, isRowKind: true });
    draft.sourceLabel = rowKind;
  } else {
    for (const part of ['number', 'issuedAt', 'isHeld']) draft.keepSource(`credentials.${part}`);
    if (draft.values['credentials.expiresAt'])
      draft.rejectValue('credentials.expiresAt', 'is an expiry date, but the row names no credential');
  }

  const credentials: CredentialInput[] = [];
  const notRequired = String(draft.values.notRequired ?? '')
    .split(';')
    .flatMap((kind) => truncate(kind.trim(), limits.text) || []);
  for (const { kind, isRowKind } of sources) {
    const result = readCredential(draft, kind, isRowKind, today);
    if (result === 'notRequired') notRequired.push(kind);
    else if (result) credentials.push(result);
  }
  Object.assign(draft.values, { credentials, notRequired });
}

/** Builds the organisation's checklist, ticked from the row's columns. Call it after `deriveCredentials`. */
export function deriveChecklist(draft: Draft, { onboardingChecklist, today, timeZone }: ImportContext): void {
  const { values } = draft;
  const items = new Map<string, ChecklistItem>(onboardingChecklist.map((item) => [item, { item, done: false }]));
  const setItem = (item: string, done: boolean, day?: string | null) =>
    items.set(item, { item, done, doneAt: day ? startOfDay(day, timeZone) : null });

  for (const item of listNames(draft, 'checklist')) {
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
