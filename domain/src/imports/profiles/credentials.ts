import { limits } from '../../records/fields';
import { startOfDay } from '../../time/dates';
import type { CredentialInput, WorkerInput } from '../../workers/inputs';
import { isClearance, keyOf } from '../../workers/kinds';
import { parseDateTime } from '../dates';
import type { Draft, ImportContext } from '../profile';
import { isNotApplicable, truncate } from '../text';
import { parseCredentialDetails } from './credential-details';
import { isKnownKind, isOrientation } from './credential-kinds';
import { getChecklistKey, getCredentialKeys, noExpiryPattern, parseDynamicKey } from './credential-targets';

type CredentialKeys = ReturnType<typeof getCredentialKeys>;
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

function readCredential(
  draft: Draft,
  kind: string,
  keys: CredentialKeys,
  today: string,
): CredentialInput | 'notRequired' | undefined {
  applyCombinedDetails(draft, keys, today);
  const { kindKey, numberKey, issuedKey, expiryKey, heldKey, detailsKey } = keys;
  const isExport = draft.hasColumn('sourceId');
  if (!isExport && /^\D+$/.test(String(draft.values[numberKey] ?? ''))) draft.rejectValue(numberKey, 'is not a number');
  const getValue = (key: string) => (draft.values[key] ?? null) as string | null;
  const issuedAt = getValue(issuedKey) ?? readCompletionDay(draft, heldKey, today);
  const credential = { kind, number: getValue(numberKey) ?? '', issuedAt, expiresAt: getValue(expiryKey) };
  const isHeld = draft.values[heldKey];
  const neverExpires = noExpiryPattern.test(draft.getText(expiryKey));
  const hasDetails = Boolean(
    credential.number || credential.issuedAt || credential.expiresAt || neverExpires || isHeld,
  );

  if (!hasDetails && Object.values(keys).some((key) => isNotApplicable(draft.getText(key)))) {
    return draft.isRejected(expiryKey) ? undefined : 'notRequired';
  }
  if (!hasDetails && !draft.values[kindKey]) return undefined;
  // Reports list the checks that a worker lacks too. A qualification, unlike a check, is often listed with no dates.
  if (!hasDetails && !isExport && isHeld !== false && !draft.isRejected(expiryKey) && isKnownKind(kind))
    draft.rejectValue(expiryKey, `gives no date, and nothing else shows that ${kind} is held`);
  // Saved with a cleared expiry or status, the credential would count as valid indefinitely.
  const isCleared = [expiryKey, heldKey, detailsKey].some((key) => draft.isRejected(key) && !draft.hasProblem(key));
  const isExpired = credential.expiresAt !== null && credential.expiresAt < today;
  if (isCleared || (isHeld === false && !isExpired)) {
    for (const key of Object.values(keys)) draft.keepSource(key);
    draft.addNotice(expiryKey, `${kind} is not recorded as held. Its details are kept under Other columns.`);
    return undefined;
  }
  if (!credential.expiresAt && !neverExpires && !draft.isRejected(expiryKey) && !isOrientation(kind)) {
    const effect = isClearance(kind) ? 'it does not count as a clearance yet' : 'it is saved as not expiring';
    draft.addNotice(expiryKey, `${kind} has no expiry date, so ${effect}.`);
  }
  return credential;
}

/** The kind that the row names in a cell, or else `headingKind`, which the column's heading names. */
function readKind(draft: Draft, keys: CredentialKeys, headingKind: string): string | undefined {
  const { kindKey, expiryKey } = keys;
  const kind = (draft.values[kindKey] as string | null | undefined) ?? (draft.hasColumn(kindKey) ? '' : headingKind);
  if (kind) return kind;
  for (const key of Object.values(keys)) draft.keepSource(key);
  if (draft.values[expiryKey]) draft.rejectValue(expiryKey, 'is an expiry date, but the row names no credential');
  return undefined;
}

export function deriveCredentials(draft: Draft, { today }: ImportContext): void {
  draft.sourceLabel = (draft.values['credentials.kind'] ?? undefined) as string | undefined;
  const credentials: CredentialInput[] = [];
  const notRequired = String(draft.values.notRequired ?? '')
    .split(';')
    .flatMap((kind) => truncate(kind.trim(), limits.text) || []);
  for (const headingKind of [...listNames(draft, 'credentials'), '']) {
    const keys = getCredentialKeys(headingKind);
    const kind = readKind(draft, keys, headingKind);
    if (!kind) continue;
    const result = readCredential(draft, kind, keys, today);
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
