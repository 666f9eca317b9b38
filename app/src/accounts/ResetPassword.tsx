import { resetPasswordInput } from '@compliance/domain/accounts/inputs';
import type { CodeHolder } from '@compliance/domain/accounts/sign-in';
import { useRouter } from '../navigation';
import { useSend } from '../sync';
import { Form, Link, Screen, useAnnouncer, useInputForm } from '../ui';
import { KnownAddress, NewPasswordField } from './fields';
import { useAdmission } from './useAdmission';
import { WithCode } from './WithCode';

const title = 'Choose a new password';
const route = '/auth/reset-password';

export const ResetPassword = () => (
  <WithCode<CodeHolder> title={title} route={route} instead={<Link label="Get a new link" to="/forgot-password" />}>
    {(code, holder) => <Resetting code={code} {...holder} />}
  </WithCode>
);

function Resetting({ code, email, orgId, organisationName }: CodeHolder & { code: string }) {
  const [send, router, { toast }] = [useSend(), useRouter(), useAnnouncer()];
  const { attempt, further } = useAdmission();
  const form = useInputForm(resetPasswordInput, { code, password: '' });
  async function reset({ password }: { code: string; password: string }) {
    await send('POST', route, { code, password });
    toast('Password changed.');
    // The link is spent now, so a failure to sign in must not lead back to this form.
    await attempt('/auth/sign-in', { email, password, orgId }).catch(() => router.replace('/sign-in'));
  }
  return (
    further ?? (
      <Screen title={title} subtitle={`For ${organisationName}. This signs you out everywhere else.`} width="narrow">
        <Form form={form} submitLabel="Save and sign in" onSubmit={reset}>
          <KnownAddress email={email} />
          <NewPasswordField label="New password" />
        </Form>
      </Screen>
    )
  );
}
