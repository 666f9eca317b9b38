import { wordValue } from '@compliance/domain/records/wording';
import { registerNamed } from '@compliance/domain/registers';
import { formatInstant } from '@compliance/domain/time/format';
import { useRouteId, useRouter } from '../navigation';
import { usePeople } from '../records/people';
import {
  type QueuedReport,
  type Receipt,
  stageOf,
  useDelay,
  useOnline,
  useOutbox,
  useSignedIn,
  useSync,
} from '../sync';
import { Button, ConfirmButton, Empty, Facts, Grid, Loading, Notice, Screen, Section, Text } from '../ui';
import { NobodyTold } from './NobodyTold';
import { QueuedFiles } from './QueuedFiles';
import { badgeOf, isUntold, reportWords } from './words';

/** What has become of one report. It follows the report live, from "Queued" to its reference. */
export function ReportStatus() {
  const id = useRouteId();
  const router = useRouter();
  const { ready, reports } = useOutbox();
  const { user, organisation } = useSignedIn();
  const { timeZone, onCallPhone } = organisation;
  const report = reports.find(({ clientId }) => clientId === id);
  if (!report) return <Gone ready={ready} />;
  const { register, receipt, refusal } = report;
  const concernsAuthor = [report.values.concernsUserIds].flat().includes(user.id);
  const { name, sentTitle } = reportWords[register];
  return (
    <Screen
      title={receipt ? sentTitle : badgeOf(report).label}
      subtitle={`${name} written ${formatInstant(report.reportedAt, timeZone)}`}
      back="/outbox"
      width="form"
    >
      {isUntold(report) && <NobodyTold onCallPhone={onCallPhone} />}
      {receipt && <Arrived receipt={receipt} />}
      {refusal && (
        <Notice urgent tone="danger" title={refusal.message}>
          The report is still on this device. Edit it and send it again.
        </Notice>
      )}
      {stageOf(report) === 'queued' && <Waiting clientId={id} />}
      <Grid min={160} gap={8}>
        {refusal ? (
          <Button label="Edit report" kind="primary" large to={`/outbox/${id}/edit`} />
        ) : (
          <Button
            label="Done"
            kind={isUntold(report) && onCallPhone ? 'secondary' : 'primary'}
            large
            to="/"
            onPress={() => router.back('/')}
          />
        )}
        {receipt && !concernsAuthor && (
          <Button label={`Open ${receipt.reference}`} large to={`/${register}/${receipt.id}`} />
        )}
      </Grid>
      <QueuedFiles report={report} />
      <Section title="What you wrote">
        <Written report={report} />
      </Section>
      {!receipt && <Discard report={report} />}
    </Screen>
  );
}

function Gone({ ready }: { ready: boolean }) {
  return (
    <Screen title="Your report" back="/outbox" width="form">
      {ready ? (
        <Empty
          title="This report is no longer in your outbox"
          message="A report that has been sent is under Incidents or Complaints."
          action={<Button label="Open the outbox" to="/outbox" />}
        />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}

function Arrived({ receipt: { reference, notifyTask } }: { receipt: Receipt }) {
  const { timeZone } = useSignedIn().organisation;
  return (
    <>
      <Notice urgent tone="success">
        <Text>Your organisation has it. Its reference is</Text>
        <Text size="title" bold selectable>
          {reference}
        </Text>
      </Notice>
      {notifyTask?.dueAt && (
        <Notice title={`A manager has been given the task “${notifyTask.title}”`}>
          It is due {formatInstant(notifyTask.dueAt, timeZone)}.
        </Notice>
      )}
    </>
  );
}

function Waiting({ clientId }: { clientId: string }) {
  const { outbox } = useSync();
  const { online } = useOnline();
  const delay = useDelay(clientId);
  const sending = online && !delay;
  return (
    <Notice
      tone="warning"
      title="Saved on this device, not sent yet"
      actions={delay && <Button label="Try now" onPress={outbox.sendNow} />}
    >
      {delay && <Text>The last try failed. {delay}</Text>}
      <Text>
        {sending ? 'Sending it now.' : 'It goes by itself when this app is open and has a connection.'} You do not need
        to write it again.
      </Text>
    </Notice>
  );
}

function Written({ report: { register, values } }: { report: QueuedReport }) {
  const wording = { timeZone: useSignedIn().organisation.timeZone, nameOf: usePeople().nameOf };
  const facts = Object.entries(registerNamed(register)?.fields ?? {}).flatMap(([name, field]) => {
    const value =
      name === 'reportable' && values.reportableUnsure ? 'Not sure' : wordValue(field, values[name], wording);
    return value && name !== 'reportableUnsure' ? { label: field.label, value } : [];
  });
  return <Facts items={facts} />;
}

function Discard({ report }: { report: QueuedReport }) {
  const [{ outbox }, { user }, router] = [useSync(), useSignedIn(), useRouter()];
  async function discard() {
    await outbox.discard(user.id, report.clientId);
    router.replace('/outbox');
  }
  return (
    <ConfirmButton label="Discard report" kind="danger" confirmLabel="Discard" destructive onConfirm={discard}>
      The report and its attachments will be removed from this device for good, and no more tries will be made to send
      it.
    </ConfirmButton>
  );
}
