import { sendBackInput } from '@compliance/domain/policies/inputs';
import { type Policy, policies } from '@compliance/domain/policies/policy';
import Archive from 'lucide-react-native/icons/archive';
import { DraftForm, useChange } from '../records';
import { useSend } from '../sync';
import { Button, ConfirmButton, LongTextField, SheetButton, useAnnouncer } from '../ui';

interface StepProps {
  policy: Policy;
}

function useMove(policy: Policy) {
  const [change, { toast }] = [useChange(policies, policy), useAnnouncer()];
  return async (changes: Pick<Policy, 'status'> & { comment?: string }, done: string) => {
    await change(changes);
    toast(done);
  };
}

export function Submit({ policy }: StepProps) {
  const move = useMove(policy);
  return (
    <Button
      label="Submit for approval"
      kind="primary"
      needsConnection
      onPress={() => move({ status: 'pending_approval' }, 'Submitted for approval.')}
    />
  );
}

export function Approve({ policy, inForce }: StepProps & { inForce?: Policy }) {
  const move = useMove(policy);
  const replaces = inForce
    ? ` Version ${inForce.version} is archived, and its acknowledgements do not carry over.`
    : '';
  return (
    <ConfirmButton
      label="Approve"
      kind="primary"
      title={`Approve version ${policy.version}?`}
      confirmLabel="Approve and publish"
      needsConnection
      onConfirm={() => move({ status: 'approved' }, 'Policy approved.')}
    >
      {`It comes into force today and becomes read-only. All staff can open it.${replaces}`}
    </ConfirmButton>
  );
}

export function SendBack({ policy }: StepProps) {
  const move = useMove(policy);
  return (
    <SheetButton label="Send back" needsConnection>
      {() => (
        <DraftForm
          draftKey={`policies/${policy.id}/comment`}
          input={sendBackInput}
          start={{ comment: '' }}
          submitLabel="Send back as a draft"
          onSubmit={({ comment }) => move({ status: 'draft', comment }, 'Sent back.')}
        >
          <LongTextField name="comment" label="Comment" hint="Say what needs to change." />
        </DraftForm>
      )}
    </SheetButton>
  );
}

export function Retire({ policy }: StepProps) {
  const move = useMove(policy);
  return (
    <ConfirmButton
      label="Archive"
      kind="plain"
      icon={Archive}
      title="Archive this policy?"
      confirmLabel="Archive policy"
      destructive
      needsConnection
      onConfirm={() => move({ status: 'archived' }, 'Policy archived.')}
    >
      No version will be in force, and staff will no longer see it. Its file and acknowledgements are kept. To bring it
      back, start a new version.
    </ConfirmButton>
  );
}

export function Acknowledge({ policy, asked }: StepProps & { asked?: boolean }) {
  const [send, { toast }] = [useSend(), useAnnouncer()];
  async function acknowledge() {
    await send('POST', `/policies/${policy.id}/acknowledgements`);
    toast('Policy acknowledged.');
  }
  return (
    <ConfirmButton
      label="Acknowledge"
      kind={asked ? 'primary' : 'secondary'}
      title="Have you read this policy?"
      confirmLabel="I have read it"
      needsConnection
      onConfirm={acknowledge}
    >
      {`This records, with your name and the time, that you have read version ${policy.version} of ${policy.title}. It cannot be undone.`}
    </ConfirmButton>
  );
}
