import { isImportable } from '@compliance/domain/imports/fields';
import type { Register } from '@compliance/domain/records/register';
import { isManager } from '@compliance/domain/users/roles';
import Upload from 'lucide-react-native/icons/upload';
import { hrefOf } from '../navigation';
import { useSignedIn } from '../sync';
import { Button, type ButtonProps } from '../ui';

interface ImportButtonProps extends Pick<ButtonProps, 'label' | 'kind' | 'compact'> {
  register: Pick<Register, 'name' | 'own'>;
}

/** Renders nothing unless the register is importable and the user is a manager. */
export function ImportButton({ register, ...buttonProps }: ImportButtonProps) {
  const { user } = useSignedIn();
  if (!isImportable(register) || !isManager(user)) return null;
  return (
    <Button {...buttonProps} icon={Upload} to={hrefOf('/imports/new', { register: register.name })} needsConnection />
  );
}
