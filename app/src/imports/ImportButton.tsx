import { isImportable } from '@compliance/domain/imports/fields';
import type { Register } from '@compliance/domain/records/register';
import { isManager } from '@compliance/domain/users/roles';
import Upload from 'lucide-react-native/icons/upload';
import { hrefOf } from '../navigation';
import { useSignedIn } from '../sync';
import { Button } from '../ui';

/** Renders nothing unless the register is importable and the user is a manager. */
export function ImportButton({ register, label }: { register: Pick<Register, 'name' | 'own'>; label: string }) {
  const { user } = useSignedIn();
  if (!isImportable(register) || !isManager(user)) return null;
  return (
    <Button label={label} icon={Upload} to={hrefOf('/imports/new', { register: register.name })} needsConnection />
  );
}
