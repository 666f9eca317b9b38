import { handoverInput } from '@compliance/domain/users/inputs';
import type { ReactNode } from 'react';
import { useSensitiveSend } from '../accounts/sensitive';
import { Form, SheetButton, useAnnouncer, useInputForm } from '../ui';
import { SuccessorField } from './SuccessorField';

interface HandoverProps {
  label: string;
  title: string;
  /** Who is losing access. */
  userId: string;
  /** The `PATCH` that takes it away. */
  path: string;
  changes: object;
  /** The toast. */
  done: string;
  /** What will happen. */
  children: ReactNode;
}

/** Takes a user's access away, after asking who takes over their work. */
export const HandoverButton = (props: HandoverProps) => (
  <SheetButton label={props.label} title={props.title} kind="danger" needsConnection>
    {(close) => <HandoverForm {...props} onClose={close} />}
  </SheetButton>
);

function HandoverForm({ label, userId, path, changes, done, children, onClose }: HandoverProps & { onClose(): void }) {
  const { send, prompt } = useSensitiveSend();
  const { toast } = useAnnouncer();
  const form = useInputForm(handoverInput, { successorId: null });
  async function submit(successor: object) {
    await send('PATCH', path, { ...changes, ...successor });
    toast(done);
    onClose();
  }
  return (
    <Form form={form} submitLabel={label} onSubmit={submit} onCancel={onClose}>
      {children}
      <SuccessorField userId={userId} />
      {prompt}
    </Form>
  );
}
