import type { Incident } from '@compliance/domain/incidents/incident';
import { Badge } from '../ui';

export function ReportableBadge({ incident }: { incident: Pick<Incident, 'reportable' | 'reportableUnsure'> }) {
  if (incident.reportableUnsure) return <Badge label="May be reportable" tone="warning" />;
  return incident.reportable && <Badge label="Reportable" tone="danger" />;
}
