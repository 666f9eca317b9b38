import type { Position } from '@compliance/domain/positions/position';
import { wordRole } from '@compliance/domain/positions/wording';
import { Badge } from '../ui';

export const RoleBadge = ({ position: { riskAssessed } }: { position: Position }) => (
  <Badge label={wordRole(riskAssessed)} tone={riskAssessed === null ? 'warning' : riskAssessed ? 'info' : 'neutral'} />
);
