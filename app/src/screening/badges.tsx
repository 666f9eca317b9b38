import { isBarred, screeningStatuses } from '@compliance/domain/screening/clearance';
import { type Cell, cellStates, type Standing } from '@compliance/domain/screening/standing';
import { Badge, type Tone } from '../ui';

const stateTones: Record<Cell['state'], Tone> = {
  current: 'success',
  expiring: 'warning',
  expired: 'danger',
  missing: 'danger',
  barred: 'danger',
  not_required: 'neutral',
};

/** With `kind`, for where no heading says which credential is meant. */
export const StateBadge = ({ state, kind }: { state: Cell['state']; kind?: string }) => (
  <Badge label={kind ? `${kind}: ${cellStates[state]}` : cellStates[state]} tone={stateTones[state]} />
);

export function describeStanding({ status, riskAssessed, cells }: Standing): { label: string; tone: Tone } {
  const label = screeningStatuses[status];
  if (status === 'cleared') return { label, tone: 'success' };
  if (!riskAssessed && !cells[0]?.required && !isBarred(status))
    return { label: 'Clearance not required', tone: 'neutral' };
  return { label, tone: ['supervised', 'work_experience', 'transitional'].includes(status) ? 'warning' : 'danger' };
}

export const StandingBadge = ({ standing }: { standing: Standing }) => <Badge {...describeStanding(standing)} />;
