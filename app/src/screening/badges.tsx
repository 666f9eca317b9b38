import { type Cell, cellStates, type Standing } from '@compliance/domain/screening/standing';
import { describeStanding } from '@compliance/domain/screening/wording';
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

export const StandingBadge = ({ standing }: { standing: Standing }) => <Badge {...describeStanding(standing)} />;
