import { profileEdit } from '@compliance/domain/users/inputs';
import { users } from '@compliance/domain/users/user';
import { describePendingEmail, PendingEmailNotice } from '../accounts/PendingEmailNotice';
import { useSensitiveSend } from '../accounts/sensitive';
import { RecordForm } from '../records';
import { type Identity, useGet, useSignedIn } from '../sync';
import { EmailField, TextField } from '../ui';

export function Profile() {
  const { send, prompt } = useSensitiveSend();
  const known = useSignedIn();
  const { data } = useGet<Identity & { pendingEmail: string | null }>('/me', {}, { save: false });
  const { user } = data ?? known;
  return (
    <RecordForm
      register={users}
      input={profileEdit}
      record={user}
      title="Profile"
      savedMessage={(saved, values) => describePendingEmail(saved, values) ?? 'Profile saved.'}
      patchTo="/me"
      back="/settings"
      send={send}
    >
      <TextField name="name" label="Name" autoComplete="name" />
      <EmailField
        name="email"
        label="E-mail address"
        hint="You sign in with it. A new address applies once you open the link sent to it."
      />
      {data?.pendingEmail ? <PendingEmailNotice email={data.pendingEmail} /> : null}
      {prompt}
    </RecordForm>
  );
}
