import { passwordLength } from '@compliance/domain/accounts/inputs';
import { EmailControl, PasswordField, TextField } from '../ui';

export const NewPasswordField = ({ label = 'Password' }: { label?: string }) => (
  <PasswordField
    name="password"
    label={label}
    hint={`At least ${passwordLength.min} characters. Four unrelated words work well.`}
    autoComplete="new-password"
    passwordRules={`minlength: ${passwordLength.min};`}
  />
);

/** Shown as a field, so that a password manager knows which account the new password is for. */
export const KnownAddress = ({ email }: { email: string }) => (
  <EmailControl label="E-mail address" autoComplete="username" value={email} disabled onChange={() => {}} />
);

export const AppCodeField = () => (
  <TextField
    name="authenticatorCode"
    label="Code"
    hint="The six digits that your authenticator app shows now."
    inputMode="numeric"
    autoComplete="one-time-code"
  />
);
