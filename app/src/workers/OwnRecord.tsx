import type { Page } from '@compliance/domain/records/listing';
import { type Worker, workers } from '@compliance/domain/workers/worker';
import IdCard from 'lucide-react-native/icons/id-card';
import { RecordDocuments } from '../documents';
import { useGet } from '../sync';
import { Columns, Empty, Loaded, Screen } from '../ui';
import { HandInButton } from './HandIns';
import { WorkerBadges } from './WorkerBadges';
import { WorkerSections } from './WorkerDetail';
import { dotted } from './words';

/** A staff member can see one record, so Workforce opens on it. */
export function OwnRecord() {
  const own = useGet<Page<Worker>>('/workers');
  const worker = own.data?.items[0];
  return (
    <Screen
      title="My record"
      subtitle={worker && dotted(worker.name, worker.position)}
      badges={worker && <WorkerBadges worker={worker} />}
      actions={worker && <HandInButton worker={worker} />}
    >
      <Loaded query={own}>
        {() =>
          worker ? (
            <Columns side={<RecordDocuments register={workers} record={worker} field="documentIds" />}>
              <WorkerSections worker={worker} />
            </Columns>
          ) : (
            <Empty
              icon={IdCard}
              title="No record is linked to you"
              message="Ask a manager to link your worker record to your sign-in. Your checks and onboarding then appear here."
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
