import { type Conflict, conflictKinds } from '@compliance/domain/conflicts/conflict';
import type { Day } from '@compliance/domain/time/dates';
import { OverdueBadge } from '../obligations/ReviewDate';
import { Badge } from '../ui';

export const KindBadge = ({ kind, endedOn }: Conflict) => (
  <Badge label={conflictKinds[kind]} tone={endedOn ? 'neutral' : kind === 'actual' ? 'warning' : 'info'} />
);

export const ConflictBadges = ({ conflict, today }: { conflict: Conflict; today: Day }) => (
  <>
    <KindBadge {...conflict} />
    {conflict.endedOn ? (
      <Badge label="Ended" tone="neutral" />
    ) : (
      <OverdueBadge day={conflict.reviewDate} today={today} />
    )}
  </>
);
