import { profileEdit } from '@compliance/domain/users/inputs';
import { users } from '@compliance/domain/users/user';
import { useSensitiveSend } from '../accounts/sensitive';
import { RecordForm } from '../records';
import { type Identity, useGet, useSignedIn } from '../sync';
import { EmailField, TextField } from '../ui';

export function Profile() {
  const { send, prompt } = useSensitiveSend();
  const known = useSignedIn();
  const { user } = useGet<Identity>('/me', {}, { save: false }).data ?? known;
  return (
    <RecordForm
      register={users}
      input={profileEdit}
      record={user}
      title="Profile"
      savedMessage="Profile saved."
      patchTo="/me"
      back="/settings"
      send={send}
    >
      <TextField name="name" label="Name" autoComplete="name" />
      <EmailField
        name="email"
        label="E-mail address"
        hint="You sign in with it. If you change it, both addresses are told."
      />
      {prompt}
    </RecordForm>
  );
}
