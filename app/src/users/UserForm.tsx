import { invitationInput, userEdit } from '@compliance/domain/users/inputs';
import { type Role, roleNames } from '@compliance/domain/users/roles';
import { users } from '@compliance/domain/users/user';
import { useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useSensitiveSend } from '../accounts/sensitive';
import { RecordForm, WithRecord } from '../records';
import { DateField, EmailField, optionsOf, RadiosField, TextField } from '../ui';
import { SuccessorField } from './SuccessorField';

const roleHints: Record<Role, string> = {
  admin: 'Everything, including users, settings and approving policies.',
  compliance: 'Keeps every register, and assigns tasks.',
  staff: 'Reports incidents and complaints, does their tasks and reads policies.',
  auditor: 'Reads and exports every register. Changes nothing.',
};

const roleOptions = optionsOf(roleNames).map((option) => ({ ...option, hint: roleHints[option.value] }));

function UserFields({ userId }: { userId?: string }) {
  const { setValue } = useFormContext();
  const role: Role = useWatch({ name: 'role' });
  useEffect(() => {
    if (role !== 'auditor') setValue('accessEndsOn', null);
  }, [role, setValue]);
  return (
    <>
      <EmailField name="email" label="E-mail address" autoComplete="off" />
      <TextField name="name" label="Name" optional={!userId} autoComplete="off" />
      <RadiosField name="role" label="Role" options={roleOptions} />
      {role === 'auditor' && (
        <DateField name="accessEndsOn" label="Access ends" optional hint="Their last day of access." />
      )}
      {userId !== undefined && <SuccessorField userId={userId} newRole={role} />}
    </>
  );
}

export function InviteUser() {
  const { send, prompt } = useSensitiveSend();
  return (
    <RecordForm
      register={users}
      input={invitationInput}
      start={{ email: '', name: '', role: 'staff', accessEndsOn: null }}
      title="Invite a user"
      submitLabel="Send invitation"
      savedMessage="The invitation is on its way."
      send={send}
    >
      <UserFields />
      {prompt}
    </RecordForm>
  );
}

export function EditUser() {
  const { send, prompt } = useSensitiveSend();
  return (
    <WithRecord register={users}>
      {(user) => (
        <RecordForm register={users} input={userEdit} record={user} start={{ successorId: null }} send={send}>
          <UserFields userId={user.id} />
          {prompt}
        </RecordForm>
      )}
    </WithRecord>
  );
}
