import type { ShownWorker } from '@compliance/domain/screening/standing';
import { formatDay } from '@compliance/domain/time/format';
import { workers } from '@compliance/domain/workers/worker';
import { RecordFacts, RecordLayout, WithRecordDetail } from '../records';
import { Bars } from '../screening/Bars';
import { ScreeningSection } from '../screening/ScreeningSection';
import { useSignedIn } from '../sync';
import { DeferredOnPhone, Section } from '../ui';
import { Checklist } from './Checklist';
import { Credentials } from './Credentials';
import { HandInButton, HandIns } from './HandIns';
import { WorkerBadges } from './WorkerBadges';

export function WorkerDetail() {
  const { user } = useSignedIn();
  return (
    <WithRecordDetail register={workers}>
      {(worker) => (
        <RecordLayout
          register={workers}
          record={worker}
          hasPdf
          subtitle={worker.position}
          badges={<WorkerBadges worker={worker} />}
          actions={worker.userId === user.id && <HandInButton worker={worker} />}
          documents="documentIds"
        >
          <WorkerSections worker={worker} />
        </RecordLayout>
      )}
    </WithRecordDetail>
  );
}

export function WorkerSections({ worker }: { worker: ShownWorker }) {
  const earlier = worker.earlierPositions.map(({ position, until }) => `${position}, until ${formatDay(until)}`);
  return (
    <>
      <Bars worker={worker} />
      <HandIns worker={worker} />
      <Credentials worker={worker} />
      <Checklist worker={worker} />
      <DeferredOnPhone>
        <ScreeningSection worker={worker} />
        <Section title="Details">
          <RecordFacts
            register={workers}
            record={worker}
            items={[
              worker.staffId !== '' && 'staffId',
              'startDate',
              worker.endDate !== null && 'endDate',
              earlier.length > 0 && { label: 'Earlier positions', value: earlier.join('\n') },
              'dateOfBirth',
              'address',
              'phone',
              'email',
              worker.suppliedBy !== '' && 'suppliedBy',
              'secondaryEmployment',
              'userId',
            ]}
          />
        </Section>
      </DeferredOnPhone>
    </>
  );
}
