import { setUpInput } from '@compliance/domain/accounts/inputs';
import { PlaceFields } from '../organisation/PlaceFields';
import { EmailField, Form, Heading, Screen, TextField, useInputForm } from '../ui';
import { NewPasswordField } from './fields';
import { useAdmission } from './useAdmission';
import { WithCode } from './WithCode';

const title = 'Set up your organisation';
const route = '/auth/set-up';

export const SetUp = () => (
  <WithCode title={title} route={route}>
    {(code) => <SetUpForm code={code} />}
  </WithCode>
);

function SetUpForm({ code }: { code: string }) {
  const { attempt } = useAdmission();
  const form = useInputForm(setUpInput, { code });
  return (
    <Screen title={title} subtitle="You will be its first admin, and can invite the others next." width="narrow">
      <Form form={form} submitLabel="Create organisation" onSubmit={(values) => attempt(route, values)}>
        <TextField name="organisation.name" label="Organisation name" autoComplete="organization" />
        <PlaceFields prefix="organisation." />
        <Heading>Your account</Heading>
        <TextField name="name" label="Your name" autoComplete="name" />
        <EmailField name="email" label="E-mail address" autoComplete="username" />
        <NewPasswordField />
      </Form>
    </Screen>
  );
}
