import type { Enrolment } from '@compliance/domain/accounts/sign-in';
import { counted } from '@compliance/domain/records/wording';
import { useState } from 'react';
import { EnrolmentForm, recoveryAdvice, ToCopy } from '../accounts/EnrolmentForm';
import { SensitiveButton, useSensitiveSend } from '../accounts/sensitive';
import { useGet, useSignedIn } from '../sync';
import { Button, Loaded, Notice, Row, Screen, Section, useAnnouncer } from '../ui';

const path = '/me/authenticator';

export function Authenticator() {
  const query = useGet<{ enrolled: boolean; recoveryCodesLeft: number }>(path, {}, { save: false });
  return (
    <Screen
      title="Authenticator app"
      subtitle="With one, a stolen password is not enough to get in: signing in also takes a code from your phone."
      back="/settings"
      width="form"
    >
      <Loaded query={query}>
        {({ enrolled, recoveryCodesLeft }) => (enrolled ? <Enrolled left={recoveryCodesLeft} /> : <Enrolling />)}
      </Loaded>
    </Screen>
  );
}

function Enrolling() {
  const { send, prompt } = useSensitiveSend();
  const { toast } = useAnnouncer();
  const [enrolment, setEnrolment] = useState<Enrolment>();
  return (
    <>
      {enrolment ? (
        <EnrolmentForm
          enrolment={enrolment}
          submitLabel="Turn on"
          onSubmit={(code) => send('POST', `${path}/confirm`, code).then(() => toast('Authenticator app set up.'))}
          onCancel={() => setEnrolment(undefined)}
        />
      ) : (
        <Button
          label="Set up"
          kind="primary"
          needsConnection
          onPress={() => send<Enrolment>('POST', path).then(setEnrolment)}
        />
      )}
      {prompt}
    </>
  );
}

function Enrolled({ left }: { left: number }) {
  const { user, organisation } = useSignedIn();
  const [fresh, setFresh] = useState<Pick<Enrolment, 'recoveryCodes'>>();
  return (
    <>
      <Notice tone={left > 2 ? 'success' : 'warning'} title="Your authenticator app is on">
        {`You have ${counted(left, { one: 'recovery code', many: 'recovery codes' })} left.`}
      </Notice>
      {fresh && (
        <Section title="Your new recovery codes" hint={recoveryAdvice}>
          <ToCopy text={fresh.recoveryCodes.join('\n')} />
        </Section>
      )}
      <Row wrap>
        <SensitiveButton
          label="Replace recovery codes"
          request={['POST', `${path}/recovery-codes`]}
          done="Recovery codes replaced."
          onDone={setFresh}
        >
          Those that you have now stop working.
        </SensitiveButton>
        <SensitiveButton
          label="Remove app"
          kind="danger"
          destructive
          request={['DELETE', path]}
          done="Authenticator app removed."
        >
          {organisation.authenticatorRoles.includes(user.role)
            ? 'Your role requires one. Set up another straight away, or you will be signed out and asked to.'
            : 'Your password alone will sign you in. To move to a new phone, remove the app and set it up again.'}
        </SensitiveButton>
      </Row>
    </>
  );
}
