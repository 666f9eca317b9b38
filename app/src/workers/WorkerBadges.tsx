import type { ShownWorker } from '@compliance/domain/screening/standing';
import { formatDay } from '@compliance/domain/time/format';
import { useMoment } from '../records';
import { StandingBadge } from '../screening/badges';
import { Badge } from '../ui';

export const WaitingBadge = () => <Badge label="Certificate to check" tone="info" />;

export function WorkerBadges({ worker: { startDate, endDate, screening, handInWaits } }: { worker: ShownWorker }) {
  const { today } = useMoment();
  const left = endDate !== null && endDate < today;
  return (
    <>
      {left ? <Badge label={`Left ${formatDay(endDate)}`} /> : screening && <StandingBadge standing={screening} />}
      {startDate !== null && startDate > today && <Badge label={`Starts ${formatDay(startDate)}`} />}
      {handInWaits && <WaitingBadge />}
    </>
  );
}
