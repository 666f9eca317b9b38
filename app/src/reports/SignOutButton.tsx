import LogOut from 'lucide-react-native/icons/log-out';
import { useAuth, useOnline, useOutbox } from '../sync';
import { Button, type ButtonProps, ConfirmButton, Text } from '../ui';
import { reportsAre } from './words';

/** Signs out, after a warning when reports are unsent or when signing in again would be impossible. */
export function SignOutButton(look: Pick<ButtonProps, 'kind' | 'large'>) {
  const { signOut } = useAuth();
  const { online } = useOnline();
  const waiting = useOutbox().unsent.length;
  const button = { label: 'Sign out', icon: LogOut, ...look };
  if (waiting === 0 && online) return <Button {...button} onPress={signOut} />;
  return (
    <ConfirmButton
      {...button}
      title={waiting > 0 ? `${reportsAre(waiting)} still unsent` : 'You are offline'}
      confirmLabel="Sign out anyway"
      destructive
      onConfirm={signOut}
    >
      {waiting > 0 && <Text>Unsent reports stay safe on this device, but go only when you sign in on it again.</Text>}
      {!online && <Text>Signing out clears your saved lists, and signing in needs a connection.</Text>}
    </ConfirmButton>
  );
}
