import { type Role, roleNames } from '@compliance/domain/users/roles';
import type { Person } from '@compliance/domain/users/user';
import { useMemo } from 'react';
import { useGet } from '../sync';
import { asField, type ControlProps, MultiSelectControl, SelectControl, Text } from '../ui';

export type { Person };

/** Everyone who has, or once had, an account in the organisation. */
export function usePeople() {
  const { data, loading } = useGet<{ items: Person[] }>('/people');
  return useMemo(() => {
    const people = data?.items ?? [];
    const names = new Map(people.map(({ id, name }) => [id, name]));
    const nameOf = (id: string | null | undefined) => (id ? (names.get(id) ?? (loading ? '…' : 'A user')) : '');
    return { people, nameOf, loading };
  }, [data, loading]);
}

export const PersonName = ({ id }: { id: string | null }) => <Text>{usePeople().nameOf(id)}</Text>;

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

export function PersonControl({
  roles,
  ...props
}: ControlProps<string, string | null> & Eligible & { noneLabel?: string }) {
  return <SelectControl {...props} {...useChoosable(roles, [props.value])} />;
}

export function PeopleControl({ roles, ...props }: ControlProps<readonly string[], string[]> & Eligible) {
  return <MultiSelectControl {...props} {...useChoosable(roles, props.value ?? [])} />;
}

export const PersonField = asField(PersonControl);
export const PeopleField = asField(PeopleControl);
