import { authenticatorCodeInput, type SignInInput } from '@compliance/domain/accounts/inputs';
import type { SignInStep } from '@compliance/domain/accounts/sign-in';
import { useState } from 'react';
import { useRouter } from '../navigation';
import { Button, Form, Screen, Stack, TextField, useDesk, useInputForm } from '../ui';
import { EnrolmentForm } from './EnrolmentForm';
import { AppCodeField } from './fields';

interface StepProps {
  step: SignInStep;
  onAnswer(answer: Pick<SignInInput, 'orgId' | 'authenticatorCode'>): Promise<void>;
  onCancel(): void;
}

export function FurtherStep({ step, onAnswer, onCancel }: StepProps) {
  const router = useRouter();
  function cancel() {
    onCancel();
    router.replace('/sign-in');
  }

  if (step.code === 'organisation_needed') {
    return (
      <Screen title="Which organisation?" subtitle="Your password works in more than one." width="narrow">
        <Stack gap={8}>
          {step.organisations.map(({ id, name }) => (
            <Button key={id} label={name} large onPress={() => onAnswer({ orgId: id })} />
          ))}
          <Button label="Cancel" kind="plain" large onPress={cancel} />
        </Stack>
      </Screen>
    );
  }
  const onSubmit = (code: { authenticatorCode: string }) => onAnswer({ orgId: step.orgId, ...code });
  if (step.code === 'authenticator_code_needed') return <CodeStep onSubmit={onSubmit} onCancel={cancel} />;
  return (
    <Screen title="Set up an authenticator app" subtitle="Your organisation requires one for your role." width="narrow">
      <EnrolmentForm enrolment={step.enrolment} submitLabel="Sign in" onSubmit={onSubmit} onCancel={cancel} />
    </Screen>
  );
}

function CodeStep(handlers: { onSubmit(code: { authenticatorCode: string }): unknown; onCancel(): void }) {
  const form = useInputForm(authenticatorCodeInput, { authenticatorCode: '' });
  const [recovering, setRecovering] = useState(false);
  const other = (
    <Button
      label={recovering ? 'Use the app' : 'Use a recovery code'}
      kind="plain"
      large={!useDesk()}
      onPress={() => {
        form.reset();
        setRecovering(!recovering);
      }}
    />
  );
  return (
    <Screen title="Enter your code" width="narrow">
      <Form form={form} submitLabel="Sign in" actions={other} {...handlers}>
        {recovering ? (
          <TextField
            name="authenticatorCode"
            label="Recovery code"
            hint="One of those you saved when you set up the app. If you have none, ask your admin to reset your authenticator."
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
          />
        ) : (
          <AppCodeField />
        )}
      </Form>
    </Screen>
  );
}
