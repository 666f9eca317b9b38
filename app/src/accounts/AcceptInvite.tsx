import { acceptInviteInput } from '@compliance/domain/accounts/inputs';
import type { CodeHolder } from '@compliance/domain/accounts/sign-in';
import { roleNames } from '@compliance/domain/users/roles';
import { Form, Screen, TextField, useInputForm } from '../ui';
import { KnownAddress, NewPasswordField } from './fields';
import { useAdmission } from './useAdmission';
import { WithCode } from './WithCode';

const route = '/auth/accept-invite';

export const AcceptInvite = () => (
  <WithCode<CodeHolder> title="Accept your invitation" route={route}>
    {(code, holder) => <Joining code={code} {...holder} />}
  </WithCode>
);

function Joining({ code, name, email, role, organisationName }: CodeHolder & { code: string }) {
  const { attempt, further } = useAdmission();
  const form = useInputForm(acceptInviteInput, { code, name, email, password: '' });
  return (
    further ?? (
      <Screen title={`Join ${organisationName}`} subtitle={`Your role: ${roleNames[role]}`} width="narrow">
        <Form form={form} submitLabel="Accept invitation" onSubmit={(values) => attempt(route, values)}>
          <TextField name="name" label="Your name" autoComplete="name" />
          <KnownAddress email={email} />
          <NewPasswordField />
        </Form>
      </Screen>
    )
  );
}
