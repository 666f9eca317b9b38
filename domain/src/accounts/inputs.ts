import { string } from 'yup';
import { organisations } from '../organisation/organisation';
import * as field from '../records/fields';
import { type InputOf, input } from '../records/input';
import { memoiseOnce } from '../records/memoise';
import { emailAddress as email } from '../users/email';
import { users } from '../users/user';

export const passwordLength = { min: 15, max: 256 } as const;

/** Taken exactly as typed: spaces at either end count. */
function password(label: string, min = 0): field.Field<string> {
  const { max } = passwordLength;
  const schema = string()
    .strict()
    .typeError(`${label} must be text.`)
    .required(`${label} is required.`)
    .max(max, `${label} must be ${max} characters or fewer.`)
    .test('long', `${label} must be at least ${min} characters.`, (value) => !value || [...value].length >= min);
  return { ...field.text(label, { max }), getSchema: () => schema };
}

const newPassword = (label = 'Password') => password(label, passwordLength.min);

const code = field.text('Code');

/** Asks for the refresh token in an HttpOnly cookie, in place of the body. */
const cookie = field.startingAs(false, field.yesNo('cookie'));

/** Six digits from an authenticator app, or a recovery code. */
const authenticatorCode = field.text('Code', { max: 60 });

/** With no time zone, the organisation gets the usual one for its state. */
const newOrganisation = input({
  name: organisations.own.name,
  state: organisations.own.state,
  timeZone: field.optional(organisations.own.timeZone),
});

const notFields = 'Organisation must be a set of fields.';

export const setUpInput = input({
  code,
  organisation: {
    ...field.json<InputOf<typeof newOrganisation>>('Organisation'),
    getSchema: memoiseOnce(() => newOrganisation.typeError(notFields).nonNullable(notFields) as typeof newOrganisation),
  },
  name: users.own.name,
  email,
  password: newPassword(),
  cookie,
});
export type SetUpInput = InputOf<typeof setUpInput>;

export const acceptInviteInput = input({
  email,
  code,
  name: field.orEmpty(users.own.name),
  password: newPassword(),
  cookie,
});
export type AcceptInviteInput = InputOf<typeof acceptInviteInput>;

export const signInInput = input({
  email,
  password: password('Password'),
  /** Needed only where the password fits more than one organisation. */
  orgId: field.optional(field.id('Organisation')),
  authenticatorCode: field.orEmpty(authenticatorCode),
  cookie,
});
export type SignInInput = InputOf<typeof signInInput>;

export const refreshInput = input({ refreshToken: field.orEmpty(field.text('refreshToken', { max: 1000 })), cookie });
export type RefreshInput = InputOf<typeof refreshInput>;

export const codeInput = input({ code });
export const forgotPasswordInput = input({ email });
export const resetPasswordInput = input({ code, password: newPassword('New password') });
export const confirmPasswordInput = input({ password: password('Password') });
export const authenticatorCodeInput = input({ authenticatorCode });

export const changePasswordInput = input({
  currentPassword: password('Current password'),
  password: newPassword('New password'),
});
