import { changePasswordInput } from '@compliance/domain/accounts/inputs';
import { KnownAddress, NewPasswordField } from '../accounts/fields';
import { useRouter } from '../navigation';
import { useSend, useSignedIn } from '../sync';
import { Form, PasswordField, Screen, useAnnouncer, useInputForm } from '../ui';

export function Password() {
  const [send, router, { toast }, { user }] = [useSend(), useRouter(), useAnnouncer(), useSignedIn()];
  const form = useInputForm(changePasswordInput, { currentPassword: '', password: '' });
  async function change(passwords: { currentPassword: string; password: string }) {
    await send('POST', '/me/password', passwords);
    toast('Password changed.');
    router.back('/settings');
  }
  return (
    <Screen title="Password" subtitle="Changing it signs you out on your other devices." back="/settings" width="form">
      <Form form={form} submitLabel="Change password" onSubmit={change}>
        <KnownAddress email={user.email} />
        <PasswordField name="currentPassword" label="Current password" autoComplete="current-password" />
        <NewPasswordField label="New password" />
      </Form>
    </Screen>
  );
}
