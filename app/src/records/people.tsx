import { type Role, roleNames } from '@compliance/domain/users/roles';
import type { Person } from '@compliance/domain/users/user';
import { asField, type ControlProps, SelectControl } from '../ui';
import { usePeople } from './PeopleProvider';

export type { Person };

export { usePeople };

interface Eligible {
  /** Offers only people with these roles. */
  roles?: readonly Role[];
}

function useChoosable(roles: Eligible['roles'], chosen: readonly unknown[]) {
  const { people, loading } = usePeople();
  const options = people
    .filter(({ id, role, active }) => chosen.includes(id) || (active && (roles?.includes(role) ?? true)))
    .map(({ id, name, role, active }) => ({ value: id, label: name, hint: active ? roleNames[role] : 'Disabled' }));
  return { options, loading };
}

function PersonControl({ roles, ...props }: ControlProps<string, string | null> & Eligible & { noneLabel?: string }) {
  return <SelectControl {...props} {...useChoosable(roles, [props.value])} />;
}

export const PersonField = asField(PersonControl);
