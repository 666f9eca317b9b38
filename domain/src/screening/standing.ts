import type { Position } from '../positions/position';
import type { Day } from '../time/dates';
import { type Credential, expiryState, newestOfEachKind } from '../workers/credentials';
import { clearanceKey, clearanceKind, keyOf, kindKeyOf } from '../workers/kinds';
import type { Worker } from '../workers/worker';
import { employedOn, isBarred, type Screened, type Screening, screeningOn } from './clearance';

export const cellStates = {
  current: 'Current',
  expiring: 'Expiring',
  expired: 'Expired',
  missing: 'Missing',
  not_required: 'Not required',
  barred: 'Barred',
} as const;

/** One worker against one kind of credential. */
export interface Cell {
  kind: string;
  state: keyof typeof cellStates;
  required: boolean;
  expiresAt: Day | null;
}

/** Where a worker stands on one day. */
export interface Standing extends Screening {
  employed: boolean;
  position: string;
  /** True also for a position that nobody has assessed. */
  riskAssessed: boolean;
  positionAssessed: boolean;
  /** The clearance, then each kind that they need, hold or are excused from. */
  cells: Cell[];
}

/** A worker as the API answers one. A list narrowed by `fields` has no `screening`. */
export type ShownWorker = Worker & { screening?: Standing };

export const demandFields = ['key', 'riskAssessed', 'assessedOn', 'requiredCredentials'] as const;

/** What a position asks of those who hold it. */
export type Demand = Pick<Position, 'id' | (typeof demandFields)[number]>;

/** What is known of one day, beyond a worker's own record. */
export interface Circumstances {
  day: Day;
  /** By the position's key. */
  demands: ReadonlyMap<string, Demand>;
  supervisors: ReadonlyMap<string, Screened>;
}

function stateOf(key: string, held: Credential | undefined, required: boolean, day: Day): Cell['state'] {
  if (held && (held.expiresAt || key !== clearanceKey)) return expiryState(held.expiresAt, day);
  return required ? 'missing' : 'not_required';
}

const byKey = (kinds: readonly string[]) => new Map(kinds.map((kind) => [kindKeyOf(kind), kind]));

export function standingOf(worker: Screened, { day, demands, supervisors }: Circumstances): Standing {
  const demand = demands.get(keyOf(worker.position));
  const riskAssessed = demand?.riskAssessed ?? true;
  const screening = screeningOn(worker, supervisors.get(worker.supervisorId ?? ''), day);
  const [needed, excused] = [byKey(demand?.requiredCredentials ?? []), byKey(worker.notRequired)];
  const newest = newestOfEachKind(worker.credentials);

  const cells = [...new Set([clearanceKey, ...needed.keys(), ...newest.keys(), ...excused.keys()])].map((key): Cell => {
    const [held, isClearance] = [newest.get(key), key === clearanceKey];
    // Nobody can be excused from the clearance.
    const required = isClearance ? riskAssessed || needed.has(key) : needed.has(key) && !excused.has(key);
    return {
      kind: isClearance ? clearanceKind : (needed.get(key) ?? held?.kind ?? excused.get(key) ?? key),
      state: isClearance && isBarred(screening.status) ? 'barred' : stateOf(key, held, required, day),
      required,
      expiresAt: held?.expiresAt ?? null,
    };
  });
  return {
    employed: employedOn(worker, day),
    position: worker.position,
    riskAssessed,
    positionAssessed: typeof demand?.riskAssessed === 'boolean',
    ...screening,
    cells,
  };
}
