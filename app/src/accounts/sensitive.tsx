import { confirmPasswordInput } from '@compliance/domain/accounts/inputs';
import { passwordNeeded } from '@compliance/domain/accounts/sign-in';
import { type ComponentProps, useState } from 'react';
import { hasStatus, type Method, useSend } from '../sync';
import { ConfirmButton, Form, PasswordField, Sheet, Text, useAnnouncer, useInputForm } from '../ui';

function PasswordForm({ onDone }: { onDone(given: boolean): void }) {
  const send = useSend();
  const form = useInputForm(confirmPasswordInput, { password: '' });
  return (
    <Form
      form={form}
      submitLabel="Continue"
      onSubmit={(values) => send('POST', '/me/confirm-password', values).then(() => onDone(true))}
      onCancel={() => onDone(false)}
    >
      <PasswordField
        name="password"
        label="Password"
        hint="This change needs your password."
        autoComplete="current-password"
      />
    </Form>
  );
}

/** A `send` that asks for the password when the server wants it again, and then carries on. Draw `prompt` anywhere. */
export function useSensitiveSend() {
  const plainSend = useSend();
  const [waiting, setWaiting] = useState<{ resolve(given: boolean): void }>();

  async function send<T>(method: Method, path: string, body?: unknown): Promise<T> {
    try {
      return await plainSend<T>(method, path, body);
    } catch (error) {
      if (!(hasStatus(error, 403) && error.extras.code === passwordNeeded)) throw error;
      if (!(await new Promise((resolve) => setWaiting({ resolve })))) throw error;
      return plainSend<T>(method, path, body);
    }
  }
  function finish(given: boolean) {
    waiting?.resolve(given);
    setWaiting(undefined);
  }

  const prompt = (
    <Sheet title="Confirm that it is you" open={waiting !== undefined} onClose={() => finish(false)}>
      <PasswordForm onDone={finish} />
    </Sheet>
  );
  return { send, prompt };
}

interface SensitiveButtonProps<T> extends Omit<ComponentProps<typeof ConfirmButton>, 'onConfirm' | 'confirmLabel'> {
  request: [method: Method, path: string, body?: unknown];
  /** The toast. */
  done: string;
  onDone?(reply: T): void;
  /** What will happen. */
  children: string;
}

/** A button that says what it will do, and then makes one sensitive request. */
export function SensitiveButton<T>({ request, done, onDone, children, ...button }: SensitiveButtonProps<T>) {
  const { send, prompt } = useSensitiveSend();
  const { toast } = useAnnouncer();
  async function confirm() {
    const reply = await send<T>(...request);
    toast(done);
    onDone?.(reply);
  }
  return (
    <ConfirmButton {...button} confirmLabel={button.label} needsConnection onConfirm={confirm}>
      <Text>{children}</Text>
      {prompt}
    </ConfirmButton>
  );
}
