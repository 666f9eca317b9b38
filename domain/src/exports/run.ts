import * as field from '../records/fields';
import { oneOf } from '../records/filter';
import type { Row } from '../records/register';
import type { Role } from '../users/roles';

/** Those who may make an audit export or check integrity. */
export const examiners: readonly Role[] = ['admin', 'auditor'];

export const runStatuses = {
  queued: 'Waiting',
  running: 'Under way',
  ready: 'Ready',
  failed: 'Failed',
  expired: 'Removed',
} as const;

/** What every piece of long work has, where a user starts it and watches it. */
export const runFields = {
  userId: field.user('Started by'),
  requestedAt: field.instant('Started', { sort: true }),
  status: field.startingAs('queued', field.choice('Status', runStatuses)),
  progress: field.startingAs(0, field.integer('Progress, in per cent', { min: 0, max: 100 })),
  finishedAt: field.optional(field.instant('Finished')),
  attempts: field.startingAs(0, field.integer('Attempts', { min: 0, max: 100, internal: true })),
  /** When a server last said that it had the work in hand. */
  aliveAt: field.instant('Last heard of', { internal: true }),
};

export type Run = Row & field.ValuesOf<typeof runFields>;

export const shownRunFields = ['id', 'userId', 'requestedAt', 'status', 'progress', 'finishedAt'] as const;

export type ShownRun = Pick<Run, (typeof shownRunFields)[number]>;

export const unfinished = oneOf('status', ['queued', 'running']);

export const isUnfinished = ({ status }: Pick<Run, 'status'>) => status === 'queued' || status === 'running';
