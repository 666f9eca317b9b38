import { law } from '@compliance/domain/deadlines/law';
import { type NoticeField, noticeContents, noticeNames, noticesOwed } from '@compliance/domain/deadlines/notices';
import { type Incident, incidents } from '@compliance/domain/incidents/incident';
import type { Task } from '@compliance/domain/tasks/task';
import { formatDay, formatInstant } from '@compliance/domain/time/format';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { useRoute, useRouter } from '../navigation';
import { useWording, WithRecord } from '../records';
import { useDevice, useList, useSignedIn } from '../sync';
import { Badge, Button, Notice, Row, RuledList, Screen, Stack, Tabs, Text, useAnnouncer } from '../ui';
import { RecordNotice } from './RecordNotice';

export const NoticeContents = () => (
  <WithRecord register={incidents}>{(incident) => <Contents incident={incident} />}</WithRecord>
);

function Contents({ incident }: { incident: Incident }) {
  const [router, { query }, sender, wording] = [useRouter(), useRoute(), useSignedIn(), useWording()];
  const owed = noticesOwed(incident);
  const kind = owed.find((name) => name === query.kind) ?? 'notify';
  const path = `/incidents/${incident.id}`;
  const dutyTasks = useList<Task>('/tasks', { linkedId: incident.id, view: 'regulator' }).items;
  const task = dutyTasks.find(({ duty }) => duty === kind);
  const commissionReference = dutyTasks.map((dutyTask) => dutyTask.commissionReference).find(Boolean);
  return (
    <Screen
      title="Notice contents"
      subtitle={incidents.titleOf(incident)}
      back={path}
      width="form"
      actions={
        <>
          {task && <RecordNotice task={task} kind={task.status === 'open' ? 'primary' : 'secondary'} />}
          <Button label="Review" to={`${path}/review`} needsConnection />
        </>
      }
    >
      {task?.noticeGivenAt ? (
        <Notice tone="success">{`This notice is recorded as given on ${formatInstant(task.noticeGivenAt, wording.timeZone)}.`}</Notice>
      ) : (
        <Text>Copy each answer into the NDIS Commission's portal, then mark the task done. The app sends nothing.</Text>
      )}
      {owed.length > 1 && (
        <Tabs
          label="Which notice"
          options={owed.map((value) => ({ value, label: noticeNames[value] }))}
          value={kind}
          onChange={(next) => router.setQuery({ kind: next })}
        />
      )}
      <RuledList label={noticeNames[kind]}>
        {commissionReference && <Answer label="Commission's reference" text={commissionReference} />}
        {noticeContents(kind, incident, sender, wording).map((field) => (
          <Answer key={kind + field.label} {...field} />
        ))}
      </RuledList>
      <Text size="small" colour="quiet">
        {`These fields follow the ${law.rules}, as made on ${formatDay(law.versionOf)}. The portal may name them differently, and may ask for more.`}
      </Text>
    </Screen>
  );
}

function Answer({ label, text }: NoticeField) {
  const [device, { announce }] = [useDevice(), useAnnouncer()];
  const [copied, setCopied] = useState(false);
  async function copy() {
    await device.sharing.copyText(text);
    setCopied(true);
    announce(`${label} copied.`);
  }
  return (
    <Row align="flex-start" style={{ paddingVertical: 12 }}>
      <Stack gap={0} grow>
        <Text size="small" colour="quiet">
          {label}
        </Text>
        {text ? <Text selectable>{text}</Text> : <Badge label="Blank" tone="warning" />}
      </Stack>
      {text !== '' && (
        <Button
          label={copied ? 'Copied' : 'Copy'}
          about={label}
          kind="plain"
          icon={copied ? Check : Copy}
          onPress={copy}
        />
      )}
    </Row>
  );
}
