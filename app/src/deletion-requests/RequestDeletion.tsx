import type { DeletionRequest } from '@compliance/domain/deletion-requests/deletion-request';
import { formatInstant } from '@compliance/domain/time/format';
import { useGet, useSend, useSignedIn } from '../sync';
import { ConfirmButton, Loaded, Notice, Screen, useAnnouncer } from '../ui';
import { Consequences } from './parts';

const path = '/deletion-requests';

export function RequestDeletion() {
  const [{ user, organisation }, send, { toast }] = [useSignedIn(), useSend(), useAnnouncer()];
  const query = useGet<{ items: DeletionRequest[] }>(path, { userId: user.id, limit: 1 });
  return (
    <Screen
      title="Request deletion of my data"
      subtitle="An admin completes or rejects the request."
      back="/settings"
      width="form"
    >
      <Consequences />
      <Loaded query={query}>
        {({ items: [last] }) =>
          last?.status === 'pending' ? (
            <Notice title="Your request is waiting for an admin">
              {`You asked on ${formatInstant(last.requestedAt, organisation.timeZone)}. You will be signed out when it is completed.`}
            </Notice>
          ) : (
            <>
              {last?.status === 'rejected' && (
                <Notice tone="warning" title="Your last request was rejected">
                  {last.reason}
                </Notice>
              )}
              <ConfirmButton
                label="Request deletion of my data"
                kind="danger"
                title="Send the request?"
                confirmLabel="Send request"
                destructive
                needsConnection
                onConfirm={() => send('POST', path, {}).then(() => toast('Request sent.'))}
              >
                Once an admin completes it, you cannot sign in again, and it cannot be undone.
              </ConfirmButton>
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
