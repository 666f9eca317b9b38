import { dayOf } from '@compliance/domain/time/dates';
import { formatDay } from '@compliance/domain/time/format';
import { wordOnboarding } from '@compliance/domain/workers/onboarding';
import { type Worker, workers } from '@compliance/domain/workers/worker';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useCan } from '../records';
import { useOnline, useSend, useSignedIn } from '../sync';
import { CheckboxControl, Icon, Progress, Row, RuledList, Section, SheetButton, Stack, Text, useAction } from '../ui';
import { ChecklistForm } from './ChecklistForm';

export function Checklist({ worker }: { worker: Worker }) {
  const [can, send, { organisation }] = [useCan(workers, worker), useSend(), useSignedIn()];
  const { id, updatedAt, checklist, onboardingPercentage: percentage } = worker;
  const save = (items: string[]) =>
    send('PATCH', `/workers/${id}`, { checklist: items.map((item) => ({ item })), updatedAt });
  return (
    <Section
      title="Onboarding"
      action={
        can('update') && (
          <SheetButton label="Edit checklist" kind="plain" icon={Pencil} needsConnection>
            {(close) => (
              <ChecklistForm
                draftKey={`workers/${id}/checklist`}
                items={checklist.length > 0 ? checklist.map(({ item }) => item) : organisation.onboardingChecklist}
                hint="An item keeps its tick unless you reword it."
                onSave={(items) => save(items).then(close)}
              />
            )}
          </SheetButton>
        )
      }
    >
      {percentage === null ? (
        <Text colour="quiet">{wordOnboarding(percentage)}</Text>
      ) : (
        <Progress
          label={`${checklist.filter(({ done }) => done).length} of ${checklist.length} done`}
          fraction={percentage / 100}
          colour={percentage < 100 ? 'accent' : 'success'}
        />
      )}
      <RuledList label="Onboarding checklist">
        {checklist.map((row) => (
          <Item key={row.id} path={`/workers/${id}/checklist/${row.id}`} row={row} editable={can('update')} />
        ))}
      </RuledList>
    </Section>
  );
}

function Item({ path, row, editable }: { path: string; row: Worker['checklist'][number]; editable: boolean }) {
  const [send, { online }, { organisation }] = [useSend(), useOnline(), useSignedIn()];
  const [wanted, setWanted] = useState<boolean>();
  const [tick] = useAction((done: boolean) => {
    setWanted(done);
    return send('PUT', path, { done }).finally(() => setWanted(undefined));
  });
  const when = row.doneAt ? `Done ${formatDay(dayOf(row.doneAt, organisation.timeZone))}` : undefined;
  if (editable) {
    return (
      <CheckboxControl label={row.item} hint={when} value={wanted ?? row.done} disabled={!online} onChange={tick} />
    );
  }
  return (
    <Row gap={12} style={{ paddingVertical: 8 }}>
      <Icon icon={row.done ? CircleCheck : Circle} colour={row.done ? 'success' : 'quiet'} />
      <Stack gap={0} grow>
        <Text>{row.item}</Text>
        <Text size="small" colour="quiet">
          {when ?? (row.done ? 'Done, date not recorded' : 'Not done')}
        </Text>
      </Stack>
    </Row>
  );
}
