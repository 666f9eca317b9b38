import { roleNames } from '@compliance/domain/users/roles';
import { ReminderPermission } from '../reminders/ReminderPermission';
import { SignOutButton } from '../reports/SignOutButton';
import { type Identity, useOnline, useSend, useSignedIn } from '../sync';
import { Grid, ListItem, RuledList, Screen, Section, Stack, SwitchControl, useAction } from '../ui';
import { organisationEntries, ownEntries, type SettingsEntry } from './entries';

export function Settings() {
  const { user, organisation } = useSignedIn();
  const isPermitted = ({ roles }: SettingsEntry) => roles?.includes(user.role) ?? true;
  const permittedEntries = organisationEntries.filter(isPermitted);
  return (
    <Screen
      title="Settings"
      subtitle={`${user.name}, ${roleNames[user.role]}`}
      mainAction={<SignOutButton />}
      width={permittedEntries.length > 0 ? 'page' : 'form'}
    >
      <Grid min={400} gap={32}>
        <Stack gap={24}>
          <Entries title="Your account" entries={ownEntries.filter(isPermitted)} />
          <Notifications />
        </Stack>
        {permittedEntries.length > 0 && <Entries title={organisation.name} entries={permittedEntries} />}
      </Grid>
    </Screen>
  );
}

function Entries({ title, entries }: { title: string; entries: readonly SettingsEntry[] }) {
  return (
    <Section title={title}>
      <RuledList>
        {entries.map((entry) => (
          <ListItem key={entry.path} title={entry.title} detail={entry.hint} icon={entry.icon} to={entry.path} />
        ))}
      </RuledList>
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
        hint="Task reminders and the morning e-mail. Other e-mail is sent either way."
        value={user.notifications}
        disabled={!online}
        onChange={turn}
      />
      {user.notifications && <ReminderPermission />}
    </Section>
  );
}
