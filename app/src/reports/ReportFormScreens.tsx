import { isManager } from '@compliance/domain/users/roles';
import { useState } from 'react';
import { useRouteId, useRouter } from '../navigation';
import { usePeople } from '../records/people';
import { type QueuedReport, type ReportRegister, useOutbox, useSignedIn } from '../sync';
import { Link, Loading, Notice, Screen } from '../ui';
import { ReportForm } from './ReportForm';
import { reportWords } from './words';

function OwnReport({ register, refused }: { register: ReportRegister; refused?: QueuedReport }) {
  const { user, organisation } = useSignedIn();
  const router = useRouter();
  // A staff member who chose themself would lose access to their own report.
  const people = usePeople().people.filter(({ id }) => id !== user.id || isManager(user));
  return (
    <Screen
      title={refused ? 'Edit your report' : reportWords[register].formTitle}
      subtitle="Works with no signal, and saves as you type."
      back={`/${register}`}
      width="form"
    >
      <ReportForm
        register={register}
        authorId={user.id}
        lists={organisation}
        people={people}
        draftName={refused ? `refused/${refused.clientId}` : register}
        refused={refused}
        onQueued={({ clientId }) => router[refused ? 'back' : 'replace'](`/outbox/${clientId}`)}
      />
    </Screen>
  );
}

export const NewIncident = () => <OwnReport register="incidents" />;

export const NewComplaint = () => <OwnReport register="complaints" />;

export function EditRefused() {
  const id = useRouteId();
  const { ready, reports } = useOutbox();
  const found = reports.find(({ clientId, refusal }) => clientId === id && refusal);
  // Once sent again it is no longer refused, but its form stays until the next screen opens.
  const [refused, setRefused] = useState(found);
  if (found && !refused) setRefused(found);
  if (refused) return <OwnReport register={refused.register} refused={refused} />;
  return (
    <Screen title="Edit your report" back="/outbox" width="form">
      {ready ? (
        <Notice actions={<Link label="See the report" to={`/outbox/${id}`} />}>
          A report can be edited only when the server has not accepted it. Once it has arrived, add a follow-up instead.
        </Notice>
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
