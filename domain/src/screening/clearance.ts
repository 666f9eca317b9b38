import type { Day } from '../time/dates';
import { newestOfEachKind } from '../workers/credentials';
import { clearanceKey, isClearance } from '../workers/kinds';
import type { EnteredWorker, Worker } from '../workers/worker';
import { type Bar, barKinds } from './particulars';

export const screeningStatuses = {
  cleared: 'Cleared',
  supervised: 'Pending, under supervision',
  work_experience: 'Student, under supervision',
  transitional: 'Transitional arrangement',
  pending: 'Pending, not cleared',
  expired: 'Clearance expired',
  no_expiry: 'Clearance has no expiry date',
  undated: 'Clearance has no issue date',
  none: 'No clearance',
  ...barKinds,
} as const;

export type ScreeningStatus = keyof typeof screeningStatuses;

/** The fields of a worker that screening reads. */
export const screenedFields = [
  'orgId',
  'name',
  'staffId',
  'position',
  'earlierPositions',
  'startDate',
  'endDate',
  'credentials',
  'notRequired',
  'handInWaits',
  'bars',
  'appliedOn',
  'applicationOutcome',
  'outcomeOn',
  'exception',
  'exceptionStart',
  'exceptionEnd',
  'supervisorId',
  'riskPlanId',
  'stateLawPermits',
  'updatedAt',
  'deletedAt',
] as const;

export type Screened = Pick<Worker, 'id' | (typeof screenedFields)[number]>;

/** With no start date a worker counts as always having worked here, so that a blank hides nobody. */
export const employedOn = ({ startDate, endDate, deletedAt }: Screened, day: Day) =>
  !deletedAt && (startDate ?? day) <= day && day <= (endDate ?? day);

const clearanceOf = ({ credentials }: Pick<Screened, 'credentials'>) =>
  newestOfEachKind(credentials.filter(({ kind }) => isClearance(kind))).get(clearanceKey);

/** The last day of a worker's clearance, as the record stands. No bar is dated in the future. */
export const clearedUntil = (worker: EnteredWorker): Day | null =>
  worker.bars.some(({ liftedOn }) => !liftedOn) ? null : (clearanceOf(worker)?.expiresAt ?? null);

const imposedBy = (day: Day) => (bar: Bar) => !bar.inError && bar.imposedOn <= day;

/** What the worker's own bars and clearance say. The gravest bar in force comes before all else. */
function ownStatus(worker: Screened, day: Day): ScreeningStatus {
  const inForce = worker.bars.filter(imposedBy(day)).filter(({ liftedOn }) => !liftedOn || day < liftedOn);
  const gravestFirst = ['excluded', 'revoked', 'suspended', 'interim_bar'] as const;
  const bar = gravestFirst.find((kind) => inForce.some((held) => held.kind === kind));
  if (bar) return bar;
  const clearance = clearanceOf(worker);
  if (!clearance) return 'none';
  if (!clearance.expiresAt) return 'no_expiry';
  return clearance.expiresAt < day ? 'expired' : 'cleared';
}

export const isBarred = (status: ScreeningStatus) => status in barKinds;

/** A clearance issued since an application has answered it, even if nobody has updated its outcome. */
function pendingOn(worker: Screened, day: Day): boolean {
  const { applicationOutcome, appliedOn, outcomeOn } = worker;
  if (appliedOn && (day < appliedOn || appliedOn <= (clearanceOf(worker)?.issuedAt ?? ''))) return false;
  return applicationOutcome === 'pending' || (appliedOn !== null && outcomeOn !== null && day < outcomeOn);
}

/** Even once lifted, an exclusion or revocation is the last outcome until a clearance is issued after it. */
function lastOutcomeWasAdverse(worker: Screened, day: Day): boolean {
  const issuedAt = clearanceOf(worker)?.issuedAt ?? '';
  return worker.bars
    .filter(imposedBy(day))
    .some(({ kind, imposedOn }) => (kind === 'excluded' || kind === 'revoked') && issuedAt <= imposedOn);
}

/** What the records lack for the worker's exception (Worker Screening Rules ss 14, 14A and 15). */
function obstaclesTo(worker: Screened, supervisor: Screened | undefined, day: Day): string[] {
  const { exception, exceptionStart, exceptionEnd } = worker;
  const onApplication = exception === 'pending_application';
  const supervised = exception !== 'transitional';
  const tests: [failed: boolean | undefined, words: string][] = [
    [day < (exceptionStart ?? day), 'The exception has not started.'],
    [day > (exceptionEnd ?? day), 'The exception has ended.'],
    [onApplication && !pendingOn(worker, day), 'No application is pending.'],
    [onApplication && lastOutcomeWasAdverse(worker, day), 'The last outcome was an exclusion or a revocation.'],
    [supervised && !supervisor, 'No supervisor is named.'],
    [supervised && supervisor && !employedOn(supervisor, day), 'The supervisor is not a current worker.'],
    [supervised && supervisor && ownStatus(supervisor, day) !== 'cleared', 'The supervisor is not cleared.'],
    [onApplication && !worker.riskPlanId, 'No risk management plan is attached.'],
    [
      exception !== 'work_experience' && !worker.stateLawPermits,
      'State or territory law is not recorded as permitting it.',
    ],
  ];
  return tests.flatMap(([failed, words]) => (failed ? words : []));
}

export interface Screening {
  status: ScreeningStatus;
  /** Why the exception on the record does not hold. */
  obstacles: string[];
}

export function screeningOn(worker: Screened, supervisor: Screened | undefined, day: Day): Screening {
  const status = ownStatus(worker, day);
  const { exception } = worker;
  if (status === 'cleared') return { status, obstacles: [] };
  if (isBarred(status)) return { status, obstacles: exception ? ['No exception applies while a bar stands.'] : [] };
  const obstacles = exception ? obstaclesTo(worker, supervisor, day) : [];
  if (exception && obstacles.length === 0) {
    return { status: exception === 'pending_application' ? 'supervised' : exception, obstacles };
  }
  return { status: pendingOn(worker, day) ? 'pending' : status, obstacles };
}
