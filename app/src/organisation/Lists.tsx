import { type Organisation, organisations } from '@compliance/domain/organisation/organisation';
import { limits } from '@compliance/domain/records/fields';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useRoute, useRouter } from '../navigation';
import { useSend } from '../sync';
import { Button, Row, RuledList, Screen, Stack, Tabs, Text, TextControl, useAction, useAnnouncer } from '../ui';
import { useOrganisation } from './useOrganisation';

const lists = [
  { value: 'sites', adding: 'New site' },
  { value: 'incidentTypes', adding: 'New incident type' },
  { value: 'riskCategories', adding: 'New risk category' },
  { value: 'credentialKinds', adding: 'New credential kind' },
] as const;

const tabs = lists.map(({ value }) => ({ value, label: organisations.own[value].label }));

export function Lists() {
  const [router, { query }, organisation] = [useRouter(), useRoute(), useOrganisation()];
  const list = lists.find(({ value }) => value === query.list) ?? lists[0];
  return (
    <Screen
      title="Sites and kinds"
      subtitle="Forms offer these first, so that counts do not split by spelling. Removing one changes no record."
      back="/settings"
      width="form"
    >
      <Tabs label="Lists" options={tabs} value={list.value} onChange={(next) => router.setQuery({ list: next })} />
      <Names key={list.value} {...list} organisation={organisation} />
    </Screen>
  );
}

function Names({ value: field, adding, organisation }: (typeof lists)[number] & { organisation: Organisation }) {
  const [send, { toast }] = [useSend(), useAnnouncer()];
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const names = organisation[field];

  async function save(next: string[], done: string) {
    await send('PATCH', '/organisation', { [field]: next, updatedAt: organisation.updatedAt });
    toast(done);
  }
  const remove = (name: string) =>
    save(
      names.filter((other) => other !== name),
      `Removed ${name}.`,
    );
  const [add, busy] = useAction(async () => {
    const name = typed.trim();
    if (!name) return setError('Enter a name.');
    if (names.some((other) => other.toLowerCase() === name.toLowerCase()))
      return setError('That is already in the list.');
    setError(undefined);
    await save([...names, name], `Added ${name}.`);
    setTyped((since) => (since === typed ? '' : since));
  });

  return (
    <>
      {names.length === 0 && <Text colour="quiet">Nothing in this list yet.</Text>}
      <RuledList>
        {names.map((name) => (
          <Row key={name} justify="space-between">
            <Text>{name}</Text>
            <Button
              label="Remove"
              about={name}
              kind="plain"
              icon={X}
              iconOnly
              needsConnection
              onPress={() => remove(name)}
            />
          </Row>
        ))}
      </RuledList>
      <Stack gap={12}>
        <TextControl
          label={adding}
          value={typed}
          error={error}
          maxLength={limits.text}
          onChange={setTyped}
          onSubmitEditing={add}
        />
        <Button label="Add" kind="primary" icon={Plus} busy={busy} needsConnection onPress={add} />
      </Stack>
    </>
  );
}
