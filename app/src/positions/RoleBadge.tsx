import type { Position } from '@compliance/domain/positions/position';
import { Badge } from '../ui';

export function wordRole(riskAssessed: boolean | null): string {
  if (riskAssessed === null) return 'Not yet assessed';
  return riskAssessed ? 'Risk-assessed' : 'Not risk-assessed';
}

export const RoleBadge = ({ position: { riskAssessed } }: { position: Position }) => (
  <Badge label={wordRole(riskAssessed)} tone={riskAssessed === null ? 'warning' : riskAssessed ? 'info' : 'neutral'} />
);
