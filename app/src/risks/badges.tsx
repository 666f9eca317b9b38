import { type Rating, riskLevels } from '@compliance/domain/risks/rating';
import { type Risk, riskStatuses } from '@compliance/domain/risks/risk';
import { Badge } from '../ui';

export const levelTones = { low: 'success', medium: 'info', high: 'warning', extreme: 'danger' } as const;

export const RatingBadge = ({ score, level }: Rating) => (
  <Badge label={`${score} ${riskLevels[level]}`} tone={levelTones[level]} />
);

export const RiskStatus = ({ status }: Pick<Risk, 'status'>) => (
  <Badge label={riskStatuses[status]} tone={status === 'open' ? 'info' : 'neutral'} />
);
