import { grounds, positions, type ShownPosition } from '@compliance/domain/positions/position';
import { counted } from '@compliance/domain/records/wording';
import { clearanceKind, distinctKinds } from '@compliance/domain/workers/kinds';
import { workers } from '@compliance/domain/workers/worker';
import { hrefOf } from '../navigation';
import { RecordFacts, RecordLayout, useAsAt, WithRecordDetail } from '../records';
import { InlineLink, Notice, Text } from '../ui';
import { RoleBadge } from './RoleBadge';

export const PositionDetail = () => (
  <WithRecordDetail register={positions}>{(position) => <Detail position={position} />}</WithRecordDetail>
);

function Detail({ position }: { position: ShownPosition }) {
  const { riskAssessed, workerCount = 0 } = position;
  const assessed = riskAssessed !== null;
  const needed = distinctKinds([...(riskAssessed === false ? [] : [clearanceKind]), ...position.requiredCredentials]);
  const holders = hrefOf('/workers', { positionKey: position.key, view: 'current', asAt: useAsAt() });
  return (
    <RecordLayout register={positions} record={position} badges={<RoleBadge position={position} />}>
      {!assessed && <Notice tone="warning">This position counts as risk-assessed until it is assessed.</Notice>}
      <RecordFacts
        register={positions}
        record={position}
        items={[
          'description',
          riskAssessed === true && {
            label: positions.own.grounds.label,
            value: position.grounds.map((ground) => grounds[ground]).join('\n'),
          },
          { label: positions.own.requiredCredentials.label, value: needed.join('\n') || 'None' },
          assessed && 'assessedOn',
          assessed && 'assessorName',
          assessed && 'assessorTitle',
          {
            label: 'Held by',
            value: (
              <Text>
                <InlineLink label={counted(workerCount, workers.noun)} to={holders} />
              </Text>
            ),
          },
        ]}
      />
    </RecordLayout>
  );
}
