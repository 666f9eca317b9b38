import { authenticatorCodeInput } from '@compliance/domain/accounts/inputs';
import type { Enrolment } from '@compliance/domain/accounts/sign-in';
import { Problem } from '@compliance/domain/records/problem';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useMemo } from 'react';
import { Linking, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';
import { Button, Form, type FormProps, makeStyles, Section, sizes, Text, useDesk, useInputForm } from '../ui';
import { AppCodeField } from './fields';

/** Black on white in dark mode too, which is what scanners expect. */
function QrCode({ text }: { text: string }) {
  const { size, data } = useMemo(() => encode(text, { border: 4 }), [text]);
  const squares = data.flatMap((row, y) => row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : ''))).join('');
  return (
    <View accessible role="img" aria-label="QR code for your authenticator app" style={useStyles().code}>
      <Svg width={size * 4} height={size * 4} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} fill="white" />
        <Path d={squares} fill="black" />
      </Svg>
    </View>
  );
}

export const ToCopy = ({ text }: { text: string }) => (
  <Text selectable style={useStyles().toCopy}>
    {text}
  </Text>
);

export const recoveryAdvice =
  'Each signs you in once if you lose your phone. Keep them somewhere else, such as a password manager. They will not be shown again.';

type EnrolmentFormProps = Omit<FormProps<{ authenticatorCode: string }>, 'form'> & { enrolment: Enrolment };

export function EnrolmentForm({ enrolment: { uri, secret, recoveryCodes }, ...props }: EnrolmentFormProps) {
  const form = useInputForm(authenticatorCodeInput, { authenticatorCode: '' });
  const desk = useDesk();
  const openApp = () =>
    Linking.openURL(uri).catch(() => {
      throw new Problem(400, 'No authenticator app was found on this device.');
    });
  return (
    <Form form={form} {...props}>
      <Section title="1. Scan this with the app" hint="Any authenticator app will do, such as Microsoft's or Google's.">
        <QrCode text={uri} />
        {!desk && <Button label="Open in an app on this device" icon={ExternalLink} onPress={openApp} />}
        <Text>Or type this key into it:</Text>
        <ToCopy text={secret.replace(/.{4}(?!$)/g, '$& ')} />
      </Section>
      <Section title="2. Save your recovery codes" hint={recoveryAdvice}>
        <ToCopy text={recoveryCodes.join('\n')} />
      </Section>
      <Section title="3. Enter a code from the app">
        <AppCodeField />
      </Section>
    </Form>
  );
}

const useStyles = makeStyles((theme) => ({
  code: { alignSelf: 'flex-start' },
  toCopy: { padding: 12, borderRadius: sizes.corner, backgroundColor: theme.panel },
}));
