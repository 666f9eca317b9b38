import { type Policy, type PolicyForViewer, policyStatuses } from '@compliance/domain/policies/policy';
import Check from 'lucide-react-native/icons/check';
import { useAsAt } from '../records';
import { Badge } from '../ui';

const tones = { draft: 'neutral', pending_approval: 'info', approved: 'success', archived: 'neutral' } as const;

export function PolicyStatus({
  policy: { status, comment },
}: {
  policy: Pick<Policy, 'status'> & { comment?: string };
}) {
  if (status === 'draft' && comment) return <Badge label="Draft, sent back" tone="warning" />;
  return <Badge label={policyStatuses[status]} tone={tones[status]} />;
}

/** Where the user themselves stands with a version. */
export function OwnReading({ policy }: { policy: Partial<PolicyForViewer> }) {
  if (useAsAt()) return null;
  if (policy.acknowledged) return <Badge label="Acknowledged" tone="success" icon={Check} />;
  return policy.toRead && <Badge label="To read" tone="warning" />;
}
