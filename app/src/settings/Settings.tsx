import { roleNames } from '@compliance/domain/users/roles';
import { ReminderPermission } from '../reminders/ReminderPermission';
import { SignOutButton } from '../reports/SignOutButton';
import { type Identity, useOnline, useSend, useSignedIn } from '../sync';
import { ListItem, RuledList, Screen, Section, SwitchControl, useAction } from '../ui';
import { organisationEntries, ownEntries, type SettingsEntry } from './entries';

export function Settings() {
  const { user, organisation } = useSignedIn();
  return (
    <Screen
      title="Settings"
      subtitle={`${user.name}, ${roleNames[user.role]}`}
      actions={<SignOutButton />}
      width="form"
    >
      <Entries title="Your account" entries={ownEntries} />
      <Notifications />
      <Entries title={organisation.name} entries={organisationEntries} />
    </Screen>
  );
}

function Entries({ title, entries }: { title: string; entries: readonly SettingsEntry[] }) {
  const { role } = useSignedIn().user;
  const items = entries
    .filter(({ roles }) => roles?.includes(role) ?? true)
    .map((entry) => (
      <ListItem key={entry.path} title={entry.title} detail={entry.hint} icon={entry.icon} to={entry.path} />
    ));
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      <RuledList>{items}</RuledList>
    </Section>
  );
}

function Notifications() {
  const [{ user }, { online }, send] = [useSignedIn(), useOnline(), useSend()];
  const [turn] = useAction(async (notifications: boolean) => {
    const { updatedAt } = (await send<Identity>('GET', '/me')).user;
    await send('PATCH', '/me', { notifications, updatedAt });
  });
  return (
    <Section title="Notifications">
      <SwitchControl
        label="Remind me of what is due"
        hint="E-mail about your account, or a new deadline for the regulator, is sent either way."
        value={user.notifications}
        disabled={!online}
        onChange={turn}
      />
      {user.notifications && <ReminderPermission />}
    </Section>
  );
}
