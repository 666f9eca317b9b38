import { codeInput } from '@compliance/domain/accounts/inputs';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useRoute } from '../navigation';
import { useSend } from '../sync';
import { Failed, Form, Link, Loading, Screen, TextField, useInputForm } from '../ui';
import { inSignInWords } from './useAdmission';

interface WithCodeProps<T> {
  title: string;
  /** The route that will take the code. */
  route: string;
  /** Where to get a new one. */
  instead?: ReactNode;
  children(code: string, answer: T): ReactNode;
}

/** Checks a link's code before anyone fills in a form for it. Opened without one, it asks for the link to be pasted. */
export function WithCode<T>({ title, route, instead, children }: WithCodeProps<T>) {
  const [send, linked] = [useSend(), useRoute().fragment.code];
  const form = useInputForm(codeInput, { code: '' });
  const [checked, setChecked] = useState<{ code: string; answer: T }>();
  const [failure, setFailure] = useState<unknown>();

  async function check(codeOrLink: string) {
    const code = codeOrLink.replace(/.*#code=/, '');
    try {
      setChecked({ code, answer: await send<T>('POST', `${route}/check`, { code }) });
    } catch (error) {
      throw inSignInWords(error);
    }
  }
  const checkLinked = () => linked && check(linked).catch(setFailure);
  const onOpen = useEffectEvent(checkLinked);
  useEffect(() => void onOpen(), []);

  if (checked) return children(checked.code, checked.answer);
  if (linked && !failure) return <Loading />;
  return (
    <Screen title={title} width="narrow">
      {linked ? (
        <Failed error={failure} onRetry={checkLinked} />
      ) : (
        <Form form={form} submitLabel="Continue" onSubmit={({ code }) => check(code)}>
          <TextField
            name="code"
            label="Code"
            hint="Paste the link that you were sent, or the code at its end."
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
          />
        </Form>
      )}
      {instead ?? <Link label="Go to sign-in" to="/sign-in" />}
    </Screen>
  );
}
