import { dismissalInput, reopeningInput } from '@compliance/domain/records/exceptions';
import { dismissals } from '@compliance/domain/records/report';
import { capitalised } from '@compliance/domain/records/wording';
import type { Task } from '@compliance/domain/tasks/task';
import CopyX from 'lucide-react-native/icons/copy-x';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useList, useSend } from '../../sync';
import { Notice, optionsOf, RadiosField, SheetButton, Text, TextField, useAnnouncer } from '../../ui';
import { useCan } from '../changing';
import { DraftForm } from '../DraftForm';
import type { ReportProps } from './steps';

/** Buttons for the two transitions outside the status order. */
export function Exceptions(props: ReportProps) {
  const { register, report } = props;
  if (!useCan(register, report)('update')) return null;
  return (
    <>
      {report.status === 'closed' && (
        <SheetButton
          label="Reopen"
          compact
          title={`Reopen this ${register.noun.one}?`}
          kind="plain"
          icon={RotateCcw}
          needsConnection
        >
          {(close) => <ReopenForm {...props} onClose={close} />}
        </SheetButton>
      )}
      {!report.closedAs && (
        <SheetButton
          label="Duplicate or spam"
          compact
          title="Close as duplicate or spam"
          kind="plain"
          icon={CopyX}
          needsConnection
        >
          {(close) => <DismissForm {...props} onClose={close} />}
        </SheetButton>
      )}
    </>
  );
}

type SheetProps = ReportProps & { onClose(): void };

function useCommandForm(
  { register: { name, noun }, report, onClose }: SheetProps,
  command: string,
  resultText: string,
) {
  const [send, { toast }] = [useSend(), useAnnouncer()];
  const draftKey = `${name}/${report.id}/${command}`;
  async function onSubmit(values: object) {
    await send('POST', `/${draftKey}`, values);
    toast(`${capitalised(noun.one)} ${resultText}.`);
  }
  return { draftKey, onSubmit, onCancel: onClose, start: { reason: '' } };
}

function ReopenForm(props: SheetProps) {
  const form = useCommandForm(props, 'reopen', 'reopened');
  return (
    <DraftForm {...form} input={reopeningInput} submitLabel={`Reopen ${props.register.noun.one}`}>
      <Text>It counts as open again. Its tasks stay as they are.</Text>
      <TextField name="reason" label="Reason" hint="It is kept in the history." />
    </DraftForm>
  );
}

function DismissForm(props: SheetProps) {
  const form = useCommandForm(props, 'dismiss', 'closed');
  const [regulatorTask] = useList<Task>('/tasks', {
    linkedId: props.report.id,
    status: 'open',
    view: 'regulator',
  }).items;
  return (
    <DraftForm {...form} input={dismissalInput} submitLabel={`Close ${props.register.noun.one}`}>
      <Text>It is kept, and auditors still see it, but it is left out of statistics. Its open tasks stay open.</Text>
      {regulatorTask && (
        <Notice tone="warning" title={`“${regulatorTask.title}” will still be due`}>
          If no notice is owed for this record, choose Edit and answer No to “Is it reportable?”. That withdraws the
          task.
        </Notice>
      )}
      <RadiosField name="closedAs" label="Close as" options={optionsOf(dismissals)} inline />
      <TextField name="reason" label="Reason" hint="For a duplicate, give the other record's reference." />
    </DraftForm>
  );
}

export const DismissedNotice = ({ report }: ReportProps) =>
  report.closedAs && (
    <Notice tone="neutral" title={`Closed as ${report.closedAs}`}>
      It is left out of statistics. The history gives the reason.
    </Notice>
  );
