import { barKinds } from '@compliance/domain/screening/particulars';
import type { ShownWorker } from '@compliance/domain/screening/standing';
import { obstaclesTitle, wordStandingRole } from '@compliance/domain/screening/wording';
import { formatDay } from '@compliance/domain/time/format';
import { workers } from '@compliance/domain/workers/worker';
import Pencil from 'lucide-react-native/icons/pencil';
import { DocumentList } from '../documents';
import { RecordFacts, useCan } from '../records';
import { Button, Notice, Row, Section, Stack, Text } from '../ui';
import { RecordBarButton } from './Bars';
import { StandingBadge } from './badges';

const applicationFacts = ['applicationNumber', 'appliedOn', 'applicationOutcome', 'outcomeOn'] as const;
const exceptionFacts = ['exception', 'exceptionStart', 'exceptionEnd', 'supervisorId', 'stateLawPermits'] as const;

const filesFact = (label: string, ids: readonly string[] = []) =>
  ids.length > 0 && { label, value: <DocumentList ids={ids} /> };

export function ScreeningSection({ worker }: { worker: ShownWorker }) {
  const can = useCan(workers, worker);
  const { screening, exception, riskPlanId } = worker;
  if (!screening) return null;
  const lifted = worker.bars.flatMap(({ id, kind, imposedOn, liftedOn, liftedBecause, inError, documentId }) =>
    liftedOn ? (
      <Stack key={id} gap={4}>
        <Text>{`${barKinds[kind]}, ${formatDay(imposedOn)}. ${inError ? 'Recorded in error' : `Lifted ${formatDay(liftedOn)}`}: ${liftedBecause}`}</Text>
        {documentId !== null && <DocumentList ids={[documentId]} />}
      </Stack>
    ) : (
      []
    ),
  );
  return (
    <Section
      title="Screening"
      action={
        can('update') && (
          <Button
            label="Edit screening"
            kind="plain"
            icon={Pencil}
            to={`/workers/${worker.id}/screening`}
            needsConnection
          />
        )
      }
    >
      {screening.obstacles.length > 0 && (
        <Notice tone="danger" title={obstaclesTitle}>
          {screening.obstacles.join('\n')}
        </Notice>
      )}
      <RecordFacts
        register={workers}
        record={worker}
        items={[
          { label: 'Status', value: <StandingBadge standing={screening} /> },
          { label: 'Role', value: wordStandingRole(screening) },
          ...[...applicationFacts, ...(exception ? exceptionFacts : [])].filter((name) => worker[name]),
          filesFact(workers.own.riskPlanId.label, exception && riskPlanId ? [riskPlanId] : []),
          lifted.length > 0 && { label: 'Lifted bars', value: lifted },
          Boolean(worker.conductNotes) && 'conductNotes',
          filesFact(workers.own.conductDocumentIds.label, worker.conductDocumentIds),
        ]}
      />
      {can('update') && (
        <Row wrap>
          {!screening.positionAssessed && worker.position !== '' && (
            <Button label="Assess the position" to="/positions" />
          )}
          <RecordBarButton worker={worker} />
        </Row>
      )}
    </Section>
  );
}
