import { forgotPasswordInput } from '@compliance/domain/accounts/inputs';
import { useState } from 'react';
import { useSend } from '../sync';
import { EmailField, Form, Notice, Screen, useInputForm } from '../ui';

export function ForgotPassword() {
  const send = useSend();
  const form = useInputForm(forgotPasswordInput, { email: '' });
  const [askedFor, setAskedFor] = useState<string>();
  async function ask({ email }: { email: string }) {
    setAskedFor(undefined);
    await send('POST', '/auth/forgot-password', { email });
    setAskedFor(email);
  }
  return (
    <Screen
      title="Forgot password"
      subtitle="We will e-mail you a link to choose a new one."
      back="/sign-in"
      width="narrow"
    >
      {askedFor !== undefined && (
        <Notice urgent tone="success" title="Check your e-mail">
          {`If ${askedFor} has access, a link is on its way. It works for 30 minutes. If nothing comes, look in your junk folder or ask your admin.`}
        </Notice>
      )}
      <Form form={form} submitLabel="Send reset link" onSubmit={ask}>
        <EmailField name="email" label="E-mail address" autoComplete="username" />
      </Form>
    </Screen>
  );
}
