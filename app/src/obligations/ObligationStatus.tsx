import { type Obligation, obligationStatuses } from '@compliance/domain/obligations/obligation';
import { Badge } from '../ui';

const tones = { not_started: 'neutral', in_progress: 'info', met: 'success', not_met: 'danger' } as const;

export const ObligationStatus = ({ status, flagged }: Pick<Obligation, 'status'> & { flagged?: boolean }) =>
  flagged ? (
    <Badge label="Marked met, but has gaps" tone="warning" />
  ) : (
    <Badge label={obligationStatuses[status]} tone={tones[status]} />
  );
