import type { Page } from '@compliance/domain/records/listing';
import { counted } from '@compliance/domain/records/wording';
import { wordOnboarding } from '@compliance/domain/workers/onboarding';
import { type Worker, workers } from '@compliance/domain/workers/worker';
import IdCard from 'lucide-react-native/icons/id-card';
import { useRoute } from '../navigation';
import { positionFilter, usePositionTitles } from '../positions/titles';
import { type ListColumn, RegisterList, useCan } from '../records';
import { useGet, useSignedIn } from '../sync';
import { Button, Notice, optionsOf, Progress, Row, Text } from '../ui';
import { OwnRecord } from './OwnRecord';
import { WorkerBadges } from './WorkerBadges';
import { WorkforceTabs } from './WorkforceTabs';
import { dotted } from './words';

export const Workforce = () => (useSignedIn().user.role === 'staff' ? <OwnRecord /> : <WorkerList />);

const viewFilter = {
  param: 'view',
  label: 'Show',
  anyLabel: 'Everyone',
  options: optionsOf({
    current: 'Current workers',
    onboarding: 'Still onboarding',
    waiting: 'Certificates to check',
    left: 'Those who have left',
  }),
};

const Onboarding = ({ worker: { onboardingPercentage: percentage } }: { worker: Worker }) =>
  percentage === null ? (
    <Text colour="quiet">{wordOnboarding(percentage)}</Text>
  ) : (
    <Progress compact label="Onboarding" fraction={percentage / 100} colour={percentage < 100 ? 'accent' : 'success'} />
  );

function WaitingNotice() {
  const [can, { query }] = [useCan(workers), useRoute()];
  const asked = can('update') && query.view !== 'waiting';
  const { data } = useGet<Page<Worker>>(asked ? '/workers' : null, {
    view: 'waiting',
    fields: 'name',
    limit: 1,
    count: true,
  });
  if (!asked || !data?.total) return null;
  return (
    <Notice
      title={`${counted(data.total, { one: 'worker has', many: 'workers have' })} handed in a certificate.`}
      actions={<Button label="Check certificates" to="/workers?view=waiting" />}
    />
  );
}

// Declared outside the component, so that the arrival of the position titles renders no row again.
const columns: readonly ListColumn<Worker>[] = [
  { key: 'name', title: 'Name', flex: 2 },
  { key: 'position', flex: 1.6 },
  { key: 'staffId' },
  { key: 'startDate', flex: 1.2 },
  {
    key: 'onboardingPercentage',
    title: 'Onboarding',
    flex: 1.6,
    cell: (worker) => <Onboarding worker={worker} />,
  },
  {
    key: 'screening',
    title: 'Screening',
    flex: 2,
    cell: (worker) => (
      <Row wrap gap={4}>
        <WorkerBadges worker={worker} />
      </Row>
    ),
  },
];

const describeWorker = (worker: Worker) => ({
  title: worker.name,
  detail: dotted(worker.position, wordOnboarding(worker.onboardingPercentage)),
  badges: <WorkerBadges worker={worker} />,
});

function WorkerList() {
  const [{ user }, titles] = [useSignedIn(), usePositionTitles()];
  return (
    <RegisterList
      register={workers}
      title="Workforce"
      actions={user.role === 'admin' && <Button label="Onboarding template" to="/workers/template" />}
      above={
        <>
          <WorkforceTabs />
          <WaitingNotice />
        </>
      }
      filters={[viewFilter, positionFilter(titles), 'startDate']}
      columns={columns}
      item={describeWorker}
      empty={{
        icon: IdCard,
        title: 'No workers yet',
        message: 'Add each worker to keep their onboarding, checks and expiry dates in one place.',
      }}
    />
  );
}
