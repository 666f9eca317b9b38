import { organisations } from '@compliance/domain/organisation/organisation';
import { counted } from '@compliance/domain/records/wording';
import type { Holding } from '@compliance/domain/users/responsibilities';
import { type Role, roleNames } from '@compliance/domain/users/roles';
import { usePeople } from '../records';
import { useGet, useSignedIn } from '../sync';
import { Loaded, SelectField } from '../ui';

const wordHolding = ({ register, label, count, noun }: Holding) =>
  register === organisations.name ? `the role of ${label.toLowerCase()}` : counted(count, noun);

/** Asks who takes over what the user could not hold in `newRole`, or at all. It draws nothing if there is nothing. */
export function SuccessorField({ userId, newRole }: { userId: string; newRole?: Role }) {
  const { people, nameOf } = usePeople();
  const { user: me } = useSignedIn();
  const query = useGet<{ items: Holding[] }>(`/users/${userId}/holdings`, {}, { save: false });
  const usual = userId === me.id ? 'Another admin' : 'Me';
  return (
    <Loaded query={query}>
      {({ items }) => {
        const lost = items.filter(({ roles }) => !newRole || !roles.includes(newRole));
        const fit = people.filter(
          ({ id, role, active }) =>
            active && id !== userId && id !== me.id && lost.every(({ roles }) => roles.includes(role)),
        );
        return (
          lost.length > 0 && (
            <SelectField
              name="successorId"
              label="Who takes over?"
              hint={`${nameOf(userId)} will hand over ${lost.map(wordHolding).join(', ')}.`}
              options={fit.map(({ id, name, role }) => ({ value: id, label: name, hint: roleNames[role] }))}
              placeholder={usual}
              noneLabel={usual}
            />
          )
        );
      }}
    </Loaded>
  );
}
