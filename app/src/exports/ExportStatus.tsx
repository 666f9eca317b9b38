import type { ShownExport } from '@compliance/domain/exports/export';
import { runStatuses } from '@compliance/domain/exports/run';
import { counted } from '@compliance/domain/records/wording';
import { Badge } from '../ui';

const tones = { queued: 'info', running: 'info', ready: 'success', failed: 'danger', expired: 'neutral' } as const;

export function ExportStatus({ made: { status, fileProblemCount = 0 } }: { made: ShownExport }) {
  return (
    <>
      <Badge label={runStatuses[status]} tone={tones[status]} />
      {fileProblemCount > 0 && (
        <Badge label={counted(fileProblemCount, { one: 'file problem', many: 'file problems' })} tone="danger" />
      )}
    </>
  );
}
