import {
  type DeletionDecision,
  type DeletionRequest,
  deletionDecision,
  deletionRequests,
} from '@compliance/domain/deletion-requests/deletion-request';
import { useSensitiveSend } from '../accounts/sensitive';
import { RecordFacts, usePeople, WithRecord } from '../records';
import { Form, LongTextField, Row, Screen, Section, SheetButton, Text, useAnnouncer, useInputForm } from '../ui';
import { HandoverButton } from '../users/HandoverButton';
import { Consequences, RequestBadge } from './parts';

export const RequestDetail = () => (
  <WithRecord register={deletionRequests}>{(request) => <Detail request={request} />}</WithRecord>
);

function Detail({ request }: { request: DeletionRequest }) {
  const { id, userId, status, updatedAt } = request;
  const name = usePeople().nameOf(userId);
  const decided = status !== 'pending';
  return (
    <Screen title="Deletion request" badges={<RequestBadge status={status} />} back="/deletion-requests" width="form">
      <RecordFacts
        register={deletionRequests}
        record={request}
        items={[
          'userId',
          'requestedAt',
          decided && 'decidedAt',
          decided && 'decidedBy',
          status === 'rejected' && 'reason',
        ]}
      />
      {!decided && (
        <Section title="If you complete it">
          <Consequences />
          <Row wrap>
            <HandoverButton
              label="Complete request"
              title={`Delete the data of ${name}?`}
              userId={userId}
              path={`/deletion-requests/${id}`}
              changes={{ status: 'completed', updatedAt }}
              done="Request completed."
            >
              <Text>Their name and e-mail address are replaced, and they lose access. This cannot be undone.</Text>
            </HandoverButton>
            <SheetButton label="Reject" title="Reject this request?" needsConnection>
              {(close) => <Rejection request={request} onClose={close} />}
            </SheetButton>
          </Row>
        </Section>
      )}
    </Screen>
  );
}

function Rejection({ request: { id, updatedAt }, onClose }: { request: DeletionRequest; onClose(): void }) {
  const { send, prompt } = useSensitiveSend();
  const { toast } = useAnnouncer();
  const form = useInputForm(deletionDecision, { status: 'rejected', reason: '', updatedAt });
  const reject = (decision: DeletionDecision) =>
    send('PATCH', `/deletion-requests/${id}`, decision).then(() => toast('Request rejected.'));
  return (
    <Form form={form} submitLabel="Reject request" onSubmit={reject} onCancel={onClose}>
      <LongTextField
        name="reason"
        label="Reason"
        hint="They will see it, and it stays in the audit log, so leave their name out."
      />
      {prompt}
    </Form>
  );
}
