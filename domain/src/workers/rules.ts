import { withBlanks } from '../records/fields';
import { memoiseOnce } from '../records/memoise';
import { invalid } from '../records/problem';
import { clearedUntil } from '../screening/clearance';
import { settleScreening, validateScreening } from '../screening/rules';
import { addDays, type Day, dayOf } from '../time/dates';
import { type Credential, credentialFields, newestOfEachKind } from './credentials';
import { requireInOrder, requireNotFuture } from './dates';
import type { CredentialInput, WorkerInput } from './inputs';
import { distinctKinds, keyOf, kindKeyOf } from './kinds';
import { checklistFields, onboardingPercentage } from './onboarding';
import { type Occasion, rowWithId, withStableIds } from './rows';
import { type EnteredWorker, earlierPositionFields, enteredFields, type Worker, type WorkerValues } from './worker';

function findFirstExpiry(credentials: Iterable<Credential>): Day | null {
  let firstExpiry: Day | null = null;
  for (const { expiresAt } of credentials) {
    if (expiresAt && (firstExpiry === null || expiresAt < firstExpiry)) firstExpiry = expiresAt;
  }
  return firstExpiry;
}

/** The last step of every change to a worker. */
export function summarised<W extends EnteredWorker>(worker: W): W & WorkerValues {
  const newest = newestOfEachKind(worker.credentials);
  return {
    ...worker,
    onboardingPercentage: onboardingPercentage(worker.checklist),
    positionKey: keyOf(worker.position),
    clearedUntil: clearedUntil(worker),
    firstExpiry: findFirstExpiry(newest.values()),
    coveredKinds: [...new Set([...newest.keys(), ...worker.notRequired.map(kindKeyOf)])].sort(),
    handInWaits: worker.handIns.some(({ status }) => status === 'waiting'),
  };
}

/** `path` leads to the credential within the request. */
export function requireCredentialDates({ issuedAt, expiresAt }: Partial<CredentialInput>, today: Day, path = ''): void {
  requireNotFuture(`${path}issuedAt`, 'Issue date', issuedAt, today);
  requireInOrder(`${path}expiresAt`, issuedAt, expiresAt, 'Expiry date cannot be before the issue date.');
}

/** Throws a `Problem` if `after`, which is a worker's values with `changes` applied, breaks a rule. */
function validateWorker(after: WorkerInput, changes: Partial<WorkerInput>, today: Day): void {
  requireInOrder('endDate', after.startDate, after.endDate, 'End date cannot be before the start date.');
  requireNotFuture('dateOfBirth', 'Date of birth', changes.dateOfBirth, today);
  if (changes.credentials) {
    after.credentials?.forEach((credential, index) => {
      requireCredentialDates(credential, today, `credentials[${index}].`);
    });
  }
  validateScreening(after, today);
}

/** Throws the `Problem` that `newWorker` would, without building the worker. */
export const validateNewWorker = (input: WorkerInput, today: Day) => validateWorker(input, input, today);

function withChanges<W extends EnteredWorker>(before: W, changes: Partial<WorkerInput>, occasion: Occasion): W {
  const {
    checklist = before.checklist,
    credentials = before.credentials,
    earlierPositions = before.earlierPositions,
  } = changes;
  // An item that was imported as done, with no date, never gains one by default.
  const getDefaultDoneAt = (itemId: string) =>
    occasion.isImport || before.checklist.some(({ id, done }) => id === itemId && done) ? null : occasion.now;
  const after = {
    ...before,
    ...changes,
    notRequired: distinctKinds(changes.notRequired ?? before.notRequired),
    checklist: withStableIds(checklistFields, before.checklist, checklist, [({ item }) => keyOf(item)], occasion).map(
      (row) => {
        const doneAt = row.done ? (row.doneAt ?? getDefaultDoneAt(row.id)) : null;
        return doneAt === row.doneAt ? row : { ...row, doneAt };
      },
    ),
    credentials: withStableIds(
      credentialFields,
      before.credentials,
      credentials,
      [
        ({ kind, number = '', expiresAt = null }) => JSON.stringify([kindKeyOf(kind), number, expiresAt]),
        ({ kind, number = '' }) => JSON.stringify([kindKeyOf(kind), number]),
      ],
      occasion,
    ),
    earlierPositions: withStableIds(
      earlierPositionFields,
      before.earlierPositions,
      earlierPositions,
      [({ until }) => until],
      occasion,
    ).sort((a, b) => a.until.localeCompare(b.until)),
  };
  validateWorker(after, changes, occasion.today);
  return settleScreening(before, after, occasion);
}

/** It has the summary fields too: in Node 20, adding a property after a spread is many times slower than replacing one. */
const getBlankWorker = memoiseOnce(() => summarised(withBlanks(enteredFields, { name: '' })));

/** A new worker's values. One who is given no checklist starts from the organisation's `template`. */
export function newWorker(input: WorkerInput, template: readonly string[], occasion: Occasion): WorkerValues {
  const checklist = input.checklist ?? template.map((item) => ({ item }));
  return summarised(withChanges(getBlankWorker(), { ...input, checklist }, occasion));
}

/** A position that was on the record before today becomes an earlier one. Any other change to it is a correction. */
function keepEarlierPosition(before: Worker, after: Worker, { today, timeZone, newId }: Occasion): Worker {
  if (before.position === '' || keyOf(after.position) === before.positionKey) return after;
  const until = addDays(today, -1);
  const wasSetToday =
    dayOf(before.createdAt, timeZone) > until || before.earlierPositions.some((row) => row.until >= until);
  if (wasSetToday) return after;
  return { ...after, earlierPositions: [...after.earlierPositions, { id: newId(), position: before.position, until }] };
}

export function changeWorker(before: Worker, changes: Partial<WorkerInput>, occasion: Occasion): Worker {
  if (changes.supervisorId === before.id) throw invalid('supervisorId', 'A worker cannot be their own supervisor.');
  const after = withChanges(before, changes, occasion);
  return summarised(changes.earlierPositions ? after : keepEarlierPosition(before, after, occasion));
}

/** Adds a credential beside those held, so that a renewal keeps the one that it renews. */
export function addCredential(worker: Worker, credential: CredentialInput, occasion: Occasion): Worker {
  requireCredentialDates(credential, occasion.today);
  return changeWorker(worker, { credentials: [...worker.credentials, credential] }, occasion);
}

export function tick(worker: Worker, itemId: string, done: boolean, occasion: Occasion): Worker {
  const item = rowWithId(worker.checklist, itemId);
  const checklist = worker.checklist.map((row) => (row === item ? { ...row, done } : row));
  return changeWorker(worker, { checklist }, occasion);
}
