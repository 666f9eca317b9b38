import {
  type Complaint,
  complaints,
  matchLateToAcknowledge,
  matchLateToResolve,
} from '@compliance/domain/complaints/complaint';
import { matches } from '@compliance/domain/records/matching';
import { useMoment } from '../records';
import { Badge } from '../ui';

export function LateBadge({ complaint }: { complaint: Complaint }) {
  const { today } = useMoment();
  if (matches(complaints, complaint, matchLateToAcknowledge(today)))
    return <Badge label="Late to acknowledge" tone="danger" />;
  if (matches(complaints, complaint, matchLateToResolve(today))) return <Badge label="Late to resolve" tone="danger" />;
  return null;
}
