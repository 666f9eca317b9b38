import { importedFields } from '../imports/fields';
import * as field from '../records/fields';
import { and, atMost, below, is, or } from '../records/filter';
import { type BaseRecord, defineRegister } from '../records/register';
import { barFields, screeningFields } from '../screening/particulars';
import type { Day } from '../time/dates';
import { everyone, managers, personnel } from '../users/roles';
import { countedCredentials, countedCredentialsOf, credentialFields, notLeft, ownOrAll } from './credentials';
import { checklistFields } from './onboarding';

const handInStatuses = { waiting: 'Waiting to be checked', accepted: 'Accepted', declined: 'Declined' } as const;

export const handInFields = {
  ...credentialFields,
  handedInAt: field.instant('Handed in'),
  status: field.startingAs('waiting', field.choice('Status', handInStatuses)),
  checkedBy: field.optional(field.user('Checked by')),
  checkedAt: field.optional(field.instant('Checked')),
  reason: field.orEmpty(field.text('Reason', { max: 500 })),
};

export const detailFields = {
  name: field.text('Full name', { search: true, sort: true }),
  position: field.orEmpty(field.text('Position', { search: true, sort: true })),
  staffId: field.orEmpty(field.text('Staff ID', { search: true, sort: true })),
  startDate: field.optional(field.date('Start date', { sort: true })),
  /** Their last day. */
  endDate: field.optional(field.date('End date')),
  userId: field.optional(field.user('Linked user')),
  email: field.orEmpty(field.text('E-mail address', { max: 254, search: true })),
  phone: field.orEmpty(field.text('Phone', { max: 30 })),
  dateOfBirth: field.optional(field.date('Date of birth')),
  address: field.orEmpty(field.text('Address', { max: 300 })),
  suppliedBy: field.orEmpty(field.text('Supplied by', { search: true })),
  secondaryEmployment: field.orEmpty(field.text('Secondary employment', { max: 500 })),
};

export const earlierPositionFields = { position: field.text('Position'), until: field.date('Until') };

export const enteredFields = {
  ...detailFields,
  earlierPositions: field.rows('Earlier positions', earlierPositionFields),
  checklist: field.rows('Onboarding checklist', checklistFields),
  credentials: field.rows('Credentials', credentialFields),
  /** Kinds of credential that this worker does not need, whatever their position asks for. */
  notRequired: field.list('Not required', field.text('Credential kind')),
  /** Kept apart from `credentials`, so that nothing can count one before a manager has accepted it. */
  handIns: field.rows('Certificates handed in', handInFields),
  ...screeningFields,
  bars: field.rows('Bars', barFields),
  documentIds: field.list('Documents', field.document('Document')),
  ...importedFields,
};

const internal = { internal: true };

/** Set by `summarised`. They are stored with each version, so that a store can filter any day's workers by them. */
const summaryFields = {
  onboardingPercentage: field.optional(field.integer('Onboarding (%)', { min: 0, max: 100, sort: true })),
  positionKey: field.text('Position key', internal),
  /** Null without a clearance, and while barred. */
  clearedUntil: field.optional(field.date('Cleared until', internal)),
  firstExpiry: field.optional(field.date('First expiry', internal)),
  /** The keys of the kinds that they hold or do not need. */
  coveredKinds: field.list('Covered kinds', field.text('Kind key'), internal),
  handInWaits: field.yesNo('A certificate waits', internal),
};

const workerFields = { ...enteredFields, ...summaryFields };

export type EnteredWorker = field.ValuesOf<typeof enteredFields>;
export type WorkerValues = field.ValuesOf<typeof workerFields>;
export type Worker = BaseRecord & WorkerValues;
export type HandIn = Worker['handIns'][number];

export const startedBy = (day: Day) => or(is('startDate', null), atMost('startDate', day));

const withWaitingHandIn = is('handInWaits', true);

export const workers = defineRegister(workerFields, {
  name: 'workers',
  noun: { one: 'worker', many: 'workers' },
  permissions: { read: everyone, create: managers, update: managers, delete: managers, handIn: personnel },
  visibleTo: ownOrAll,
  views: {
    current: ({ today }) => notLeft(today),
    onboarding: ({ today }) => and(notLeft(today), below('onboardingPercentage', 100)),
    waiting: () => withWaitingHandIn,
    left: ({ today }) => below('endDate', today),
  },
  inForce: ({ from, to }) => and(startedBy(to), notLeft(from)),
  defaultSort: 'name',
  titleOf: (worker) => worker.name,
  summary: ['position', 'startDate', 'endDate', 'credentials', 'bars'],
  derived: [{ table: countedCredentials, rowsOf: countedCredentialsOf }],
});
