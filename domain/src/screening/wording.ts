import { wordRole } from '../positions/wording';
import { isBarred, screeningStatuses } from './clearance';
import type { Standing } from './standing';

interface StandingDescription {
  label: string;
  tone: 'success' | 'neutral' | 'warning' | 'danger';
}

/** A worker's screening status, as screens and PDFs state it. */
export function describeStanding({ status, riskAssessed, cells }: Standing): StandingDescription {
  const label = screeningStatuses[status];
  if (status === 'cleared') return { label, tone: 'success' };
  if (!riskAssessed && !cells[0]?.required && !isBarred(status))
    return { label: 'Clearance not required', tone: 'neutral' };
  return { label, tone: ['supervised', 'work_experience', 'transitional'].includes(status) ? 'warning' : 'danger' };
}

export const wordStandingRole = ({ positionAssessed, riskAssessed }: Standing) =>
  positionAssessed ? wordRole(riskAssessed) : 'Not yet assessed, so it counts as risk-assessed';

export const obstaclesTitle = 'The records do not support the exception';
