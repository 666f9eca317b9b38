import { roleNames } from '@compliance/domain/users/roles';
import { SignOutButton } from '../reports/SignOutButton';
import { useSignedIn } from '../sync';
import { Heading, ListItem, RuledList, Screen, Stack } from '../ui';
import { grouped, menuFor, tabsFor } from './catalogue';

/** The rest of the menu, on a phone. */
export function More() {
  const { user, organisation } = useSignedIn();
  const rest = menuFor(user.role).filter(({ path }) => !tabsFor(user.role).includes(path));
  return (
    <Screen
      title="More"
      subtitle={`${user.name}, ${roleNames[user.role]}\n${organisation.name}`}
      mainAction={<SignOutButton />}
      width="form"
    >
      {grouped(rest).map(({ name, heading, items }) => (
        <Stack key={name} gap={8}>
          {heading && (
            <Heading size="small" colour="quiet">
              {heading}
            </Heading>
          )}
          <RuledList>
            {items.map(({ path, label, icon }) => (
              <ListItem key={path} title={label} icon={icon} to={path} />
            ))}
          </RuledList>
        </Stack>
      ))}
    </Screen>
  );
}
