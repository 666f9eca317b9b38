import { type SignInInput, signInInput } from '@compliance/domain/accounts/inputs';
import { useState } from 'react';
import { WriteReportPrompt } from '../reports/WriteReportPrompt';
import { hasStatus, useSession } from '../sync';
import { EmailField, Form, Link, Notice, PasswordField, Row, Screen, useInputForm } from '../ui';
import { useAdmission } from './useAdmission';

export function SignIn() {
  const { ended } = useSession();
  const { attempt, further } = useAdmission();
  const form = useInputForm(signInInput, { email: '', password: '' });
  const [refusal, setRefusal] = useState<string>();

  async function signIn(values: SignInInput) {
    setRefusal(undefined);
    try {
      await attempt('/auth/sign-in', values);
    } catch (error) {
      if (!hasStatus(error, 401)) throw error;
      setRefusal(error.message);
    }
  }

  return (
    further ?? (
      <Screen title="Sign in" subtitle="With the account that your organisation gave you." width="narrow">
        {refusal !== undefined && (
          <Notice urgent tone="danger" title={refusal}>
            Check both your e-mail address and your password. If you cannot remember it, use the link below.
          </Notice>
        )}
        {ended && !refusal && <Notice>Your sign-in has ended. Sign in again to carry on.</Notice>}
        <Form form={form} submitLabel="Sign in" onSubmit={signIn}>
          <EmailField name="email" label="E-mail address" autoComplete="username" />
          <PasswordField name="password" label="Password" autoComplete="current-password" />
        </Form>
        <Row wrap justify="space-between">
          <Link label="Forgot password" to="/forgot-password" />
          <Link label="I have an invitation" to="/accept-invite" />
        </Row>
        <WriteReportPrompt />
      </Screen>
    )
  );
}
