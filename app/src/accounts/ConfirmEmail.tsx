import { codeInput } from '@compliance/domain/accounts/inputs';
import type { CodeHolder } from '@compliance/domain/accounts/sign-in';
import { useRouter } from '../navigation';
import { useSend } from '../sync';
import { Form, Link, Screen, Text, useAnnouncer, useInputForm } from '../ui';
import { WithCode } from './WithCode';

const title = 'Confirm your e-mail address';
const route = '/auth/confirm-email';

export const ConfirmEmail = () => (
  <WithCode<CodeHolder>
    title={title}
    route={route}
    instead={<Link label="Go to your profile" to="/settings/profile" />}
  >
    {(code, holder) => <ConfirmEmailForm code={code} {...holder} />}
  </WithCode>
);

/** Takes a press, because mail scanners open links. */
function ConfirmEmailForm({ code, email, organisationName }: CodeHolder & { code: string }) {
  const send = useSend();
  const router = useRouter();
  const { toast } = useAnnouncer();
  const form = useInputForm(codeInput, { code });
  async function confirmEmail() {
    await send('POST', route, { code });
    toast('E-mail address changed.');
    router.replace('/');
  }
  return (
    <Screen title={title} subtitle={`For ${organisationName}.`} width="narrow">
      <Form form={form} submitLabel="Use this address" onSubmit={confirmEmail}>
        <Text>You will sign in with {email}. Your password stays the same.</Text>
      </Form>
    </Screen>
  );
}
