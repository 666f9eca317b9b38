import { formatNearInstant } from '@compliance/domain/time/format';
import { unsettledHandIns } from '@compliance/domain/workers/hand-ins';
import { type Worker, workers } from '@compliance/domain/workers/worker';
import Upload from 'lucide-react-native/icons/upload';
import { useCan, useMoment, usePeople } from '../records';
import { Button, Notice, Stack } from '../ui';

export const HandInButton = ({ worker }: { worker: Worker }) => (
  <Button
    label="Hand in a certificate"
    kind="primary"
    icon={Upload}
    to={`/workers/${worker.id}/hand-ins/new`}
    needsConnection
  />
);

export function HandIns({ worker }: { worker: Worker }) {
  const [can, moment, { nameOf }] = [useCan(workers, worker), useMoment(), usePeople()];
  const unsettled = unsettledHandIns(worker, moment.now);
  if (unsettled.length === 0) return null;
  return (
    <Stack gap={8}>
      {unsettled.map(({ id, kind, status, handedInAt, checkedBy, reason }) =>
        status === 'waiting' ? (
          <Notice
            key={id}
            title={`${kind} is waiting to be checked`}
            actions={
              can('update') && (
                <Button
                  label="Check"
                  about={kind}
                  kind="primary"
                  to={`/workers/${worker.id}/hand-ins/${id}`}
                  needsConnection
                />
              )
            }
          >
            {`Handed in ${formatNearInstant(handedInAt, moment)}. It counts once a manager has checked it.`}
          </Notice>
        ) : (
          <Notice key={id} tone="warning" title={`${kind} was declined by ${nameOf(checkedBy)}`}>
            {reason}
          </Notice>
        ),
      )}
    </Stack>
  );
}
