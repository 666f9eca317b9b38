import { positions, type ShownPosition } from '@compliance/domain/positions/position';
import { wordRole } from '@compliance/domain/positions/wording';
import { counted, formatCount } from '@compliance/domain/records/wording';
import { workers } from '@compliance/domain/workers/worker';
import Briefcase from 'lucide-react-native/icons/briefcase';
import { hrefOf } from '../navigation';
import { RegisterList, useCan } from '../records';
import { Button, Notice } from '../ui';
import { WorkforceTabs } from '../workers/WorkforceTabs';
import { dotted } from '../workers/words';
import { RoleBadge } from './RoleBadge';
import { useUnlistedPositions } from './titles';

const roleFilter = {
  param: 'riskAssessed',
  label: 'Role',
  options: [true, false, null].map((value) => ({ value: String(value ?? 'none'), label: wordRole(value) })),
};

const mostNamed = 6;

function Unlisted() {
  const [unlisted, can] = [useUnlistedPositions(), useCan(positions)];
  if (unlisted.length === 0) return null;
  const named = unlisted.slice(0, mostNamed);
  const held = named.map(({ title, workerCount }) => `${title} (${counted(workerCount, workers.noun)})`).join(', ');
  return (
    <Notice
      tone="warning"
      title={`Workers hold ${counted(unlisted.length, { one: 'position that is', many: 'positions that are' })} not on this list.`}
      actions={
        can('create') &&
        named.map(({ title }) => (
          <Button key={title} label={`Assess ${title}`} to={hrefOf('/positions/new', { title })} needsConnection />
        ))
      }
    >
      {`${held}${unlisted.length > mostNamed ? ' and others' : ''}. A position counts as risk-assessed until it is assessed.`}
    </Notice>
  );
}

export const PositionList = () => (
  <RegisterList<ShownPosition>
    register={positions}
    title="Positions"
    above={
      <>
        <WorkforceTabs />
        <Unlisted />
      </>
    }
    filters={[roleFilter, 'assessedOn']}
    columns={[
      { key: 'title', flex: 2 },
      { key: 'riskAssessed', title: 'Role', flex: 1.5, cell: (position) => <RoleBadge position={position} /> },
      { key: 'requiredCredentials', flex: 3 },
      { key: 'assessedOn', flex: 1.5 },
      { key: 'workerCount', title: 'Workers', alignEnd: true, cell: ({ workerCount = 0 }) => formatCount(workerCount) },
    ]}
    item={(position, word) => ({
      title: position.title,
      detail: dotted(counted(position.workerCount ?? 0, workers.noun), word('requiredCredentials')),
      badges: <RoleBadge position={position} />,
    })}
    empty={{
      icon: Briefcase,
      title: 'No positions yet',
      message: 'A position says whether its role is risk-assessed, and which credentials its workers need.',
    }}
  />
);
